import type { Timetable } from '@/core/api/timetable';
import { compareText, idsOf } from '@/core/collections';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { findRows } from '../db/bulk';
import type { Tables } from '../db/tables';
import { versionedAnswer } from './answer';
import type { Answer } from './answer';
import { entriesOfMonth, monthVersions } from './diary';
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

/** The cheapest to find come first. */
async function* teacherIdsOf(
  caller: Caller,
  student: VisibleStudent,
): AsyncGenerator<(string | null)[]> {
  yield idsOf((await timetableOf(caller, student)).teachers);
  const remarks = await findRows(caller, 'remarks', 'studentId', [student.id]);
  yield remarks.map((remark) => remark.teacherId);
  for (const month of Object.keys(await monthVersions(caller, student)).reverse()) {
    yield (await entriesOfMonth(caller, student, month)).map(({ entry }) => entry.teacherId);
  }
}

/** One whom the student's timetable, remarks or diary names, even if they have left since. */
export async function findStudentTeacher(
  caller: Caller,
  student: VisibleStudent,
  teacherId: string,
): Promise<Tables['teachers'] | undefined> {
  for await (const ids of teacherIdsOf(caller, student)) {
    if (ids.includes(teacherId)) return (await findRows(caller, 'teachers', 'id', [teacherId]))[0];
  }
  return undefined;
}
