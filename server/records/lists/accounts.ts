import { randomUUID } from 'node:crypto';

import { byId, chunksOf, idsOf } from '@/core/collections';

import { findRows, removeRows, ROWS_PER_STATEMENT, saveRows } from '../../db/bulk';
import type { Tables } from '../../db/tables';
import { eraseRequests } from '../../requests/erase';
import { saveChanges } from '../context';
import type { Load } from '../context';
import type { Row } from '../document';

type Account = Tables['accounts'];
type AccountRow = Row<'accounts'>;

async function holdersOf({ sql }: Load, rows: AccountRow[]): Promise<Map<string, Account>> {
  const holders = new Map<string, Account>();
  for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
    const emails = chunk.map((row) => row.email);
    const found = await sql
      .selectFrom('accounts')
      .selectAll()
      .where('email', 'in', emails)
      .execute();
    for (const account of found) holders.set(account.email, account);
  }
  return holders;
}

/** The rows whose email is theirs to take. The others are reported as skipped or as problems. */
async function withFreeEmails(load: Load, rows: AccountRow[]): Promise<AccountRow[]> {
  const holders = await holdersOf(load, rows);
  const heldElsewhere = (row: AccountRow): boolean =>
    (holders.get(row.email)?.schoolId ?? load.schoolId) !== load.schoolId;
  const rewritten = new Set(idsOf(rows.filter((row) => !heldElsewhere(row))));
  const firstRows = new Map<string, number>();

  return rows.filter((row, index) => {
    const { id, email } = row;
    const holder = holders.get(email);
    const first = firstRows.get(email);
    firstRows.set(email, first ?? index);
    if (heldElsewhere(row)) {
      const cause = 'Another school holds this email';
      load.result.skippedAccounts.push({ row: index + 1, id, email, cause });
    } else if (first !== undefined) {
      load.problems.add('accounts', index, 'email', `Repeats row ${first + 1}`);
    } else if (holder && !rewritten.has(holder.id)) {
      load.problems.add('accounts', index, 'email', `Belongs to the account "${holder.id}"`);
    } else {
      return true;
    }
    return false;
  });
}

function accountOf(
  schoolId: string,
  row: AccountRow,
  stored: Account | undefined,
  passwordHash: string | undefined,
): Account {
  const { id, role, email, displayName } = row;
  return {
    schoolId,
    id,
    role,
    email,
    displayName,
    authUid: row.authUid ?? null,
    passwordHash: passwordHash ?? stored?.passwordHash ?? null,
    googleSubject: stored?.email === email ? stored.googleSubject : null,
    disabled: (row.disabled ?? stored?.disabled) ? 1 : 0,
    withdrawn: 0,
    sentPasswords: passwordHash ? JSON.stringify([passwordHash]) : (stored?.sentPasswords ?? '[]'),
  };
}

export async function loadAccounts(load: Load): Promise<void> {
  const { schoolId, records, passwordHashes } = load;
  const deleted = records.deleted?.accounts ?? [];
  await eraseRequests(load, load.now, 'accountId', deleted);
  load.result.counts.accounts.removed = (await removeRows(load, 'accounts', 'id', deleted)).length;

  const rows = await withFreeEmails(load, records.accounts ?? []);
  // A refused row may be keeping an email that another row would take.
  if (rows.length + load.result.skippedAccounts.length < (records.accounts?.length ?? 0)) {
    load.problems.throwIfAny();
  }
  const stored = await findRows(load, 'accounts', 'id', idsOf(rows));
  const storedById = byId(stored);
  const accounts = rows.map((row) =>
    accountOf(schoolId, row, storedById.get(row.id), passwordHashes.get(row.id)),
  );

  // Old emails are given up first, so that two accounts can swap theirs.
  const emails = new Map(rows.map((row) => [row.id, row.email]));
  const readdressed = stored.filter((account) => account.email !== emails.get(account.id));
  await saveRows(
    load,
    'accounts',
    readdressed.map((account) => ({ ...account, email: randomUUID() })),
  );

  const changes = await saveChanges(load, 'accounts', stored, accounts);
  const newPasswords = changes.filter(
    ({ before, after }) => before && before.passwordHash !== after.passwordHash,
  );
  await removeRows(
    load,
    'sessions',
    'accountId',
    newPasswords.map(({ after }) => after.id),
  );
  for (const { before } of changes) if (before) load.effects.profiles.add(before.id);
}
