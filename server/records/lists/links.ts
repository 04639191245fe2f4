import { idsOf } from '@/core/collections';

import { findRows, removeByKey, rowKey } from '../../db/bulk';
import { referencesTo, saveChanges } from '../context';
import type { Load } from '../context';

/** Links grant access, so a document that has any gives all those of the students it names. */
export async function loadLinks(load: Load): Promise<void> {
  const { schoolId, records } = load;
  const { links: rows = [], students = [] } = records;
  const named = records.links ? [...rows.map((row) => row.studentId), ...idsOf(students)] : [];
  const stored = await findRows(load, 'links', 'studentId', named);

  const kept = new Set(rows.map((row) => rowKey('links', row)));
  const leftOut = stored.filter((link) => !kept.has(rowKey('links', link)));
  const removed = await removeByKey(load, 'links', [...leftOut, ...(records.deleted?.links ?? [])]);
  load.result.counts.links.removed = removed.length;
  for (const { accountId } of removed) load.effects.profiles.add(accountId);
  if (rows.length === 0) return;

  const isAccount = await referencesTo(load, 'accounts');
  const isStudent = await referencesTo(load, 'students');
  const skipped = new Set(idsOf(load.result.skippedAccounts));
  const links = rows
    .filter((row, index) => {
      const hasStudent = isStudent('links', index, 'studentId', row.studentId);
      return (
        !skipped.has(row.accountId) &&
        isAccount('links', index, 'accountId', row.accountId) &&
        hasStudent
      );
    })
    .map(({ restore, ...row }) => ({ ...row, schoolId }));
  for (const { after } of await saveChanges(load, 'links', stored, links)) {
    load.effects.profiles.add(after.accountId);
  }
}
