import { idsOf } from '@/core/collections';

import { findRows, rowKey } from '../../db/bulk';
import type { Load } from '../context';
import { byKey, planRemoval, planSave } from './compare';
import { addNote } from './plan';
import { plannedStudents } from './planned';

/** Remembers each link that is deleted by name or with its account, for as long as its student is stored. */
async function planDeletions(load: Load): Promise<void> {
  const { schoolId, records, today } = load;
  const ofAccounts = await findRows(load, 'links', 'accountId', idsOf(load.plan.accounts.removed));
  const keys = [...(records.deleted?.links ?? []), ...ofAccounts];
  const studentIds = keys.map((key) => key.studentId);
  const students = await plannedStudents(load, studentIds);
  const known = byKey(
    'deletedLinks',
    await findRows(load, 'deletedLinks', 'studentId', studentIds),
  );
  const marks = keys.map(({ accountId, studentId }) => ({
    schoolId,
    accountId,
    studentId,
    deletedOn: today,
  }));
  for (const [key, mark] of byKey('deletedLinks', marks)) {
    if (students.has(mark.studentId) && !known.has(key))
      planSave(load, 'deletedLinks', null, undefined, mark);
  }
}

/** Links grant access, so a document that has any gives all those of the students it names. */
export async function planLinks(load: Load): Promise<void> {
  const { schoolId, records, plan } = load;
  const { links: rows = [], students = [], deleted: { links: deleted = [] } = {} } = records;
  const named = new Set(records.links && [...rows.map((row) => row.studentId), ...idsOf(students)]);
  const stored = byKey(
    'links',
    await findRows(load, 'links', 'studentId', [...named, ...deleted.map((key) => key.studentId)]),
  );

  const given = new Set(rows.map((row) => rowKey('links', row)));
  const leftOut = [...stored].flatMap(([key, link]) =>
    named.has(link.studentId) && !given.has(key) ? link : [],
  );
  planRemoval(load, 'links', stored.values(), [...leftOut, ...deleted]);
  await planDeletions(load);

  const barred = byKey('deletedLinks', await findRows(load, 'deletedLinks', 'studentId', named));
  const skipped = new Set(idsOf(plan.skippedAccounts));
  rows.forEach(({ accountId, studentId, relation, restore }, index) => {
    if (skipped.has(accountId)) return;
    const link = { schoolId, accountId, studentId, relation };
    const bar = barred.get(rowKey('deletedLinks', link));
    if (bar && !restore) {
      const cause = `Not loaded: the link of "${accountId}" to "${studentId}" was deleted on ${bar.deletedOn}. To bring it back, set restore`;
      addNote(load, 'links', index, null, cause);
      return;
    }
    if (bar) plan.deletedLinks.removed.push(bar);
    planSave(load, 'links', index, stored.get(rowKey('links', link)), link);
  });
}
