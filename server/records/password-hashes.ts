import { byId, idsOf } from '@/core/collections';

import { hashPassword, passwordMatches } from '../auth/passwords';
import { findRows } from '../db/bulk';
import type { SchoolScope } from '../db/tables';
import type { Row } from './document';
import type { LoadProgress } from './result';

/** Half of Node's thread pool. The rest stays free for families who are signing in. */
const AT_A_TIME = 2;

/**
 * The hash to store for each account that is given a password: the stored one if it still matches,
 * so that loading a password again ends no session. Slow, so it runs before the transaction.
 */
export async function passwordHashesFor(
  scope: SchoolScope,
  accounts: readonly Row<'accounts'>[],
  onProgress: (progress: LoadProgress) => void,
): Promise<Map<string, string>> {
  const given = accounts.flatMap(({ id, password }) => (password ? { id, password } : []));
  const stored = byId(await findRows(scope, 'accounts', 'id', idsOf(given)));
  const hashes = new Map<string, string>();

  const waiting = given.values();
  async function work(): Promise<void> {
    for (const { id, password } of waiting) {
      const old = stored.get(id)?.passwordHash;
      hashes.set(
        id,
        old && (await passwordMatches(old, password)) ? old : await hashPassword(password),
      );
      onProgress({ list: 'passwords', done: hashes.size, total: given.length });
    }
  }
  await Promise.all(Array.from({ length: AT_A_TIME }, work));
  return hashes;
}
