import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { findCalendarRows, findLessonRows, scheduleOf } from '../db/schedules';
import type { StoredSchedule } from '../db/schedules';
import { overlap, spanOfYear } from '../db/spans';
import { schoolToday } from './school';

export async function studentSchedule(
  caller: Caller,
  student: VisibleStudent,
): Promise<StoredSchedule> {
  const { details, year } = await schoolToday(caller);
  const classes = student.memberships.filter((membership) => overlap(membership, spanOfYear(year)));
  const calendar = await caller.remember(['calendar'], () => findCalendarRows(caller, details));
  const keys = classes.map(({ classKey }) => classKey);
  const lessons = await caller.remember(['lessons', ...keys], () => findLessonRows(caller, keys));
  return scheduleOf({ ...calendar, ...lessons }, student, year);
}
