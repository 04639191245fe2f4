import { compareText } from '@/core/collections';

import { removeByKey } from '../../db/bulk';
import { inParts, referencesTo, saveChanges } from '../context';
import type { Load } from '../context';

export async function loadAttendance(load: Load): Promise<void> {
  const { sql, schoolId, records, effects } = load;
  const removed = await removeByKey(load, 'attendance', records.deleted?.attendance ?? []);
  load.result.counts.attendance.removed = removed.length;
  for (const { studentId } of removed) effects.students.add(studentId);
  if (!records.attendance) return;

  const isStudent = await referencesTo(load, 'students');
  // By student, so that a part's stored rows are few and lie together in the index.
  const rows = records.attendance
    .filter((row, index) => isStudent('attendance', index, 'studentId', row.studentId))
    .sort((a, b) => compareText(a.studentId, b.studentId));

  await inParts(load, 'attendance', rows, async (part) => {
    const dates = part.map((row) => row.date).sort();
    const stored = await sql
      .selectFrom('attendance')
      .selectAll()
      .where('schoolId', '=', schoolId)
      .where('studentId', 'in', [...new Set(part.map((row) => row.studentId))])
      .where((eb) => eb.between('date', dates[0] ?? '', dates.at(-1) ?? ''))
      .execute();
    const given = part.map(({ studentId, date, status }) => ({
      schoolId,
      studentId,
      date,
      status,
    }));
    for (const { after } of await saveChanges(load, 'attendance', stored, given)) {
      effects.students.add(after.studentId);
    }
  });
}
