import { randomUUID } from 'node:crypto';

import { idsOf } from '@/core/collections';

import { addRows, removeByKey, removeRows, saveRows } from '../db/bulk';
import { dropDeletedMembers } from '../db/groups';
import type { HistoryTable } from '../db/histories';
import { eraseRequests } from '../requests/erase';
import type { Load } from './context';
import { stampEntries } from './entry-stamps';
import { changesSchool, ROW_TABLES } from './plan/plan';
import type { HistoryPlans, RowPlans, RowTable } from './plan/plan';

async function saveSchool(load: Load): Promise<void> {
  const { sql, schoolId, school, sequence, intent } = load;
  await sql
    .updateTable('schools')
    .set({
      details: JSON.stringify(school),
      active: school.active ? 1 : 0,
      revision: sequence,
      fingerprint: intent.fingerprint ?? null,
    })
    .where('id', '=', schoolId)
    .execute();
  if (!changesSchool(load, 'googleDomains')) return;
  await sql.deleteFrom('googleDomains').where('schoolId', '=', schoolId).execute();
  for (const domain of school.googleDomains) {
    await sql.insertInto('googleDomains').values({ schoolId, domain }).execute();
  }
}

/** What no foreign key takes along with a record. */
async function clearDependents(load: Load): Promise<void> {
  const { students, accounts, rewrittenRemarks } = load.plan;
  await eraseRequests(load, load.now, 'studentId', idsOf(students.removed));
  await eraseRequests(load, load.now, 'accountId', idsOf(accounts.removed));
  await removeRows(load, 'attendance', 'studentId', idsOf(students.removed));

  const signedOut = accounts.saved.flatMap(({ before, after }) =>
    before && (before.email !== after.email || before.passwordHash !== after.passwordHash)
      ? after.id
      : [],
  );
  await removeRows(load, 'sessions', 'accountId', signedOut);
  await removeRows(load, 'remarkReads', 'remarkId', rewrittenRemarks);
}

/** Old emails are given up first, so that two accounts can swap theirs. */
async function releaseEmails(load: Load): Promise<void> {
  const readdressed = load.plan.accounts.saved.flatMap(({ before, after }) =>
    before && before.email !== after.email ? { ...before, email: randomUUID() } : [],
  );
  await saveRows(load, 'accounts', readdressed);
}

async function writeRows<T extends RowTable>(load: Load, table: T): Promise<void> {
  const plans: RowPlans = load.plan;
  const { saved, removed } = plans[table];
  await removeByKey(load, table, removed);
  await saveRows(
    load,
    table,
    saved.filter(({ before }) => before).map(({ after }) => after),
  );
  await addRows(
    load,
    table,
    saved.filter(({ before }) => !before).map(({ after }) => after),
  );
}

async function writeHistories<T extends HistoryTable>(load: Load, table: T): Promise<void> {
  const plans: HistoryPlans = load.plan;
  await removeRows(load, table, 'id', plans[table].keys());
  await addRows(
    load,
    table,
    [...plans[table].values()].flatMap(({ after }) => after),
  );
}

/** The only step of a load that writes records. */
export async function applyPlan(load: Load): Promise<void> {
  await saveSchool(load);
  await clearDependents(load);
  await releaseEmails(load);
  await stampEntries(load);
  for (const table of ROW_TABLES) await writeRows(load, table);
  await writeHistories(load, 'memberships');
  await writeHistories(load, 'slots');
  if (load.plan.students.removed.length > 0) await dropDeletedMembers(load);
}
