import type { SchoolDate } from '@/core/api/common';
import { oncePer } from '@/core/collections';

import type { SchoolTime } from './clock';
import { isTaught, lessonsOn, nextSchoolDay, type Lesson, type Schedule } from './lessons';
import type { Hours } from './periods';

export type BellState = 'now' | 'next';

function isHeld(lesson: Lesson): boolean {
  return isTaught(lesson) && !lesson.isCancelled;
}

function hoursOf(lessons: Lesson[]): Hours | undefined {
  const startTime = lessons[0]?.startTime;
  const endTime = lessons
    .map((lesson) => lesson.endTime)
    .sort()
    .at(-1);
  return startTime && endTime ? { startTime, endTime } : undefined;
}

/** From the first bell to the last. Undefined if no lesson is held. */
export function hoursOn(schedule: Schedule, date: SchoolDate): Hours | undefined {
  return hoursOf(lessonsOn(schedule, date).filter(isHeld));
}

const asUsual = oncePer((schedule: Schedule): Schedule => ({
  school: schedule.school,
  timetable: { ...schedule.timetable, changes: [], specialDays: [] },
}));

/** The hours that the date would have with no change and no special day. */
export function usualHoursOn(schedule: Schedule, date: SchoolDate): Hours | undefined {
  return hoursOn(asUsual(schedule), date);
}

/** A day whose lessons are all cancelled keeps its hours here, so that the family sees it. */
function spanOfDay(schedule: Schedule, date: SchoolDate): Hours | undefined {
  return hoursOn(schedule, date) ?? hoursOf(lessonsOn(schedule, date).filter(isTaught));
}

export function isAfterLastBell(schedule: Schedule, now: SchoolTime): boolean {
  const hours = spanOfDay(schedule, now.date);
  return hours !== undefined && now.time >= hours.endTime;
}

function todayUntil(bell: keyof Hours) {
  return (schedule: Schedule, now: SchoolTime): SchoolDate | undefined => {
    const hours = spanOfDay(schedule, now.date);
    return hours && now.time < hours[bell] ? now.date : nextSchoolDay(schedule, now.date);
  };
}

/** Today while lessons remain, and after that the next school day. */
export const currentSchoolDay = todayUntil('endTime');

/** The day to pack for: the first that has not begun. */
export const comingSchoolDay = todayUntil('startTime');

/** Only today's lessons have a state, and only those that are held. */
export function bellState(
  schedule: Schedule,
  date: SchoolDate,
  lesson: Lesson,
  now: SchoolTime,
): BellState | undefined {
  if (date !== now.date || !isHeld(lesson) || now.time >= lesson.endTime) return undefined;
  if (lesson.startTime <= now.time) return 'now';
  const next = lessonsOn(schedule, date).find(
    (other) => isHeld(other) && now.time < other.startTime,
  );
  return next?.startTime === lesson.startTime ? 'next' : undefined;
}
