import { byId, idsOf } from '@/core/collections';

import { hashPassword, passwordMatches } from '../auth/passwords';
import { findRows } from '../db/bulk';
import type { SchoolScope, Tables } from '../db/tables';
import type { Row } from './document';
import type { LoadProgress } from './result';

/** Half of Node's thread pool. The rest stays free for families who are signing in. */
const AT_A_TIME = 2;

export function sentPasswordsOf(account: Tables['accounts'] | undefined): string[] {
  return account ? (JSON.parse(account.sentPasswords) as string[]) : [];
}

async function hashOf(password: string, sent: readonly string[]): Promise<string> {
  for (const hash of sent) if (await passwordMatches(hash, password)) return hash;
  return hashPassword(password);
}

/**
 * A hash for each account that is given a password: one of its `sentPasswords` if the school has
 * sent that password before. Slow, so it runs before the transaction.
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
      hashes.set(id, await hashOf(password, sentPasswordsOf(stored.get(id))));
      onProgress({ list: 'passwords', done: hashes.size, total: given.length });
    }
  }
  await Promise.all(Array.from({ length: AT_A_TIME }, work));
  return hashes;
}
