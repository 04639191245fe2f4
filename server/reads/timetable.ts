import type { Timetable } from '@/core/api/timetable';
import { compareText } from '@/core/collections';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { findRows } from '../db/bulk';
import type { Tables } from '../db/tables';
import { versionedAnswer } from './answer';
import type { Answer } from './answer';
import { allEntries } from './diary';
import { studentSchedule } from './schedule';
import { rememberForYear } from './school';

async function timetableOf(
  caller: Caller,
  student: VisibleStudent,
): Promise<Omit<Timetable, 'version'>> {
  const { timetable } = await studentSchedule(caller, student);
  const teacherIds = [...timetable.slots, ...timetable.changes].flatMap(
    (row) => row.teacherId ?? [],
  );
  const teachers = (await findRows(caller, 'teachers', 'id', teacherIds))
    .map(({ id, name, subjects, removed }) => ({
      id,
      name,
      subjects: JSON.parse(subjects) as string[],
      active: !removed,
    }))
    .sort((a, b) => compareText(a.name, b.name) || compareText(a.id, b.id));
  return { ...timetable, teachers };
}

export function readTimetable(caller: Caller, student: VisibleStudent): Promise<Answer> {
  return rememberForYear(caller, ['timetable', student.id], async () =>
    versionedAnswer<Timetable>(await timetableOf(caller, student)),
  );
}

/** One whom the student's timetable, remarks or diary names, even if they have left since. */
export async function findStudentTeacher(
  caller: Caller,
  student: VisibleStudent,
  teacherId: string,
): Promise<Tables['teachers'] | undefined> {
  const [teacher] = await findRows(caller, 'teachers', 'id', [teacherId]);
  if (!teacher) return undefined;
  const isTheirs = (record: { teacherId: string | null }): boolean =>
    record.teacherId === teacherId;
  const isNamed =
    (await timetableOf(caller, student)).teachers.some(({ id }) => id === teacherId) ||
    (await findRows(caller, 'remarks', 'studentId', [student.id])).some(isTheirs) ||
    (await allEntries(caller, student)).some(isTheirs);
  return isNamed ? teacher : undefined;
}
