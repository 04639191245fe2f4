import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { findCalendarRows, findLessonRows, scheduleOf } from '../db/schedules';
import type { LessonRows, StoredSchedule } from '../db/schedules';
import { overlap, spanOfYear } from '../db/spans';
import { schoolToday } from './school';

export function lessonRowsOf(caller: Caller, classKeys: string[]): Promise<LessonRows> {
  return caller.remember(['lessons', ...classKeys], () => findLessonRows(caller, classKeys));
}

export async function studentSchedule(
  caller: Caller,
  student: VisibleStudent,
): Promise<StoredSchedule> {
  const { details, year } = await schoolToday(caller);
  const classes = student.memberships.filter((membership) => overlap(membership, spanOfYear(year)));
  const calendar = await caller.remember(['calendar'], () => findCalendarRows(caller, details));
  const lessons = await lessonRowsOf(
    caller,
    classes.map(({ classKey }) => classKey),
  );
  return scheduleOf({ ...calendar, ...lessons }, student, year);
}
