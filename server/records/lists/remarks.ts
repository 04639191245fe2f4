import { byId, idsOf } from '@/core/collections';

import { findRows, removeRows } from '../../db/bulk';
import { DAY_MS, instant } from '../../db/time';
import { inParts, referencesTo, saveChanges } from '../context';
import type { Load } from '../context';
import { NEWS_DAYS } from '../effects';

export async function loadRemarks(load: Load): Promise<void> {
  const { schoolId, records, effects } = load;
  const removed = await removeRows(load, 'remarks', 'id', records.deleted?.remarks ?? []);
  load.result.counts.remarks.removed = removed.length;
  for (const { studentId } of removed) effects.students.add(studentId);
  if (!records.remarks) return;

  const isTeacher = await referencesTo(load, 'teachers');
  const isStudent = await referencesTo(load, 'students');
  const rows = records.remarks.filter((row, index) => {
    isTeacher('remarks', index, 'teacherId', row.teacherId);
    return isStudent('remarks', index, 'studentId', row.studentId);
  });
  const newsSince = instant(load.now, -NEWS_DAYS * DAY_MS);

  await inParts(load, 'remarks', rows, async (part) => {
    const stored = await findRows(load, 'remarks', 'id', idsOf(part));
    const storedById = byId(stored);
    const remarks = part.map((row) => ({
      ...row,
      schoolId,
      teacherId: row.teacherId ?? null,
      createdAt: instant(row.createdAt),
      readAt: row.readAt ? instant(row.readAt) : (storedById.get(row.id)?.readAt ?? null),
    }));
    for (const { before, after } of await saveChanges(load, 'remarks', stored, remarks)) {
      effects.students.add(after.studentId).add(before?.studentId ?? after.studentId);
      // A remark moved to the right child is news to that child's family.
      const isNew = before?.studentId !== after.studentId;
      if (isNew && after.createdAt >= newsSince) effects.newRemarks.push(after);
    }
  });
}
