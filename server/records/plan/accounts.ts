import { randomUUID } from 'node:crypto';

import { sql as raw } from 'kysely';

import { byId, idsOf } from '@/core/collections';

import { findRows, forValues } from '../../db/bulk';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import type { Row } from '../document';
import { sentPasswordsOf } from '../password-hashes';
import { flagOf, keepingAbsent, planSave } from './compare';
import { planOmission } from './omissions';
import { addNote } from './plan';
import { countChildless, findAccountsInUse, isRollAhead } from './roll';

type Account = Tables['accounts'];
type AccountRow = Row<'accounts'>;

/** The accounts, of any school, that have the rows' emails. */
async function findHolders(load: Load, rows: AccountRow[]): Promise<Map<string, Account>> {
  const holders = await forValues<Account>(
    load,
    rows.map((row) => row.email),
    (isAmong) => raw`select * from accounts where email ${isAmong}`,
  );
  return new Map(holders.map((account) => [account.email, account]));
}

function accountOf(load: Load, row: AccountRow, stored: Account | undefined): Account {
  const { id, role, email, displayName, authUid = null } = row;
  const sent = sentPasswordsOf(stored);
  const hash = load.passwordHashes.get(id);
  const isNewPassword = hash !== undefined && !sent.includes(hash);
  const sameEmail = stored?.email === email ? stored : undefined;
  return {
    ...keepingAbsent(load, 'accounts', row, stored, { id, role, email, displayName, authUid }),
    schoolId: load.schoolId,
    passwordHash: isNewPassword ? hash : (sameEmail?.passwordHash ?? null),
    sentPasswords: JSON.stringify(isNewPassword ? [hash, ...sent] : sent),
    googleSubject: sameEmail?.googleSubject ?? null,
    disabled: flagOf(row.disabled ?? stored?.disabled),
    withdrawn: 0,
  };
}

function planRow(load: Load, row: AccountRow, index: number, before: Account | undefined): void {
  const after = accountOf(load, row, before);
  planSave(load, 'accounts', index, before, after);
  if (before?.passwordHash && !after.passwordHash) {
    const cause = `${row.displayName}'s new email ends the old password. Send one that was never sent before`;
    addNote(load, 'accounts', index, 'email', cause);
  }
}

/** The stored email is no longer theirs either, so a stored account is shut out. */
function skipRow(load: Load, row: AccountRow, index: number, before: Account | undefined): void {
  const { id, email } = row;
  load.plan.skippedAccounts.push({
    row: index + 1,
    id,
    email,
    cause: 'Another school holds this email',
  });
  if (!before) return;
  const disabled = flagOf(row.disabled || before.disabled);
  planSave(load, 'accounts', index, before, { ...before, disabled, withdrawn: 1 });
}

/** Reports each row whose email is taken. Returns the withdrawn accounts that give theirs up. */
function claimEmails(
  load: Load,
  rows: AccountRow[],
  holders: Map<string, Account>,
  leaving: Account[],
): Account[] {
  const { plan, problems, schoolId } = load;
  const skipped = new Set(idsOf(plan.skippedAccounts));
  const rewritten = new Set(
    idsOf([...rows, ...plan.accounts.removed]).filter((id) => !skipped.has(id)),
  );
  const withdrawn = new Set(idsOf(leaving));
  const firstRows = new Map<string, number>();

  return rows.flatMap(({ email }, index) => {
    const holder = holders.get(email);
    if (holder && holder.schoolId !== schoolId) return [];
    const first = firstRows.get(email);
    firstRows.set(email, first ?? index);
    if (first !== undefined) problems.add('accounts', index, 'email', `Repeats row ${first + 1}`);
    else if (holder && !rewritten.has(holder.id)) {
      if (withdrawn.has(holder.id) || (holder.withdrawn && !skipped.has(holder.id))) return holder;
      const cause = `Belongs to the account "${holder.id}", ${holder.displayName}. Use that id, or delete that account`;
      problems.add('accounts', index, 'email', cause);
    }
    return [];
  });
}

export async function planAccounts(load: Load): Promise<void> {
  const { records, plan } = load;
  plan.accounts.removed = await findRows(load, 'accounts', 'id', records.deleted?.accounts ?? []);
  const rows = records.accounts;
  if (!rows) return;

  const stored = byId(await findRows(load, 'accounts', 'id', idsOf(rows)));
  const holders = await findHolders(load, rows);
  rows.forEach((row, index) => {
    const isElsewhere = (holders.get(row.email) ?? load).schoolId !== load.schoolId;
    (isElsewhere ? skipRow : planRow)(load, row, index, stored.get(row.id));
  });

  const leaving = await planOmission(load, {
    list: 'accounts',
    named: new Set(idsOf(rows)),
    repeated:
      [...stored.values()].filter(({ withdrawn }) => !withdrawn).length -
      plan.accounts.saved.filter(({ before }) => before && !before.withdrawn).length,
    omitted: isRollAhead(load) ? 'stay' : load.intent.omitted,
    findCurrent: () => findAccountsInUse(load),
    nameOf: (account) => account.displayName,
    countExpected: (leftOut) => countChildless(load, leftOut),
  });
  const yielding = byId(claimEmails(load, rows, holders, leaving));
  for (const before of byId([...leaving, ...yielding.values()]).values()) {
    const released = yielding.has(before.id) && { email: randomUUID(), googleSubject: null };
    planSave(load, 'accounts', null, before, { ...before, ...released, withdrawn: 1 });
  }
}
