import type { SchoolDate } from '@/core/api/common';
import type { LessonChange, Slot, Timetable } from '@/core/api/timetable';
import { compareText, groupBy, oncePer } from '@/core/collections';

import { addDays, appliesOn, isInYear, nearestInYear } from './calendar';
import { runningDayOn, type SchoolCalendar } from './days';

/** Everything that decides which lessons a class or a student has on a date. */
export type Schedule = SchoolCalendar & { timetable: Pick<Timetable, 'slots' | 'changes'> };

/** A slot as it runs on one date. Where a field differs from the slot's, it changed for that day. */
export type Lesson = Pick<Slot, 'subject' | 'teacherId' | 'room' | 'startTime' | 'endTime'> & {
  slot: Slot;
  isCancelled: boolean;
  note: string | null;
};

const slotsByWeekday = oncePer((slots: Slot[]) => groupBy(slots, (slot) => String(slot.weekday)));
const changesByDate = oncePer((changes: LessonChange[]) => groupBy(changes, ({ date }) => date));

function toLesson(slot: Slot, change: LessonChange | undefined): Lesson {
  return {
    slot,
    subject: change?.subject ?? slot.subject,
    teacherId: change?.teacherId ?? slot.teacherId,
    room: change?.room ?? slot.room,
    startTime: change?.startTime ?? slot.startTime,
    endTime: change?.endTime ?? slot.endTime,
    isCancelled: change?.cancelled ?? false,
    note: change?.note ?? null,
  };
}

/** By the clock, and then in an order that no reload or language can change. */
function inDayOrder(a: Lesson, b: Lesson): number {
  return (
    compareText(a.startTime, b.startTime) ||
    compareText(a.endTime, b.endTime) ||
    a.slot.period - b.slot.period ||
    compareText(a.slot.subject, b.slot.subject) ||
    compareText(a.slot.group ?? '', b.slot.group ?? '') ||
    compareText(a.slot.teacherId ?? '', b.slot.teacherId ?? '') ||
    compareText(a.slot.id, b.slot.id)
  );
}

/** The date's lessons and breaks in order, cancelled ones included. */
export function lessonsOn(schedule: Schedule, date: SchoolDate): Lesson[] {
  const day = runningDayOn(schedule, date);
  if (!day) return [];
  const changes = changesByDate(schedule.timetable.changes).get(date);
  return (slotsByWeekday(schedule.timetable.slots).get(String(day.weekday)) ?? [])
    .filter((slot) => (slot.week === null || slot.week === day.week) && appliesOn(slot, date))
    .map((slot) =>
      toLesson(
        slot,
        changes?.find(({ slotId }) => slotId === slot.id),
      ),
    )
    .sort(inDayOrder);
}

export function isTaught({ slot }: Lesson): boolean {
  return slot.kind === 'lesson';
}

export function isSchoolDay(schedule: Schedule, date: SchoolDate): boolean {
  return lessonsOn(schedule, date).some(isTaught);
}

export function nextSchoolDay(schedule: Schedule, after: SchoolDate): SchoolDate | undefined {
  const { school, timetable } = schedule;
  if (after >= school.academicYearEnd || timetable.slots.length === 0) return undefined;
  let date = nearestInYear(addDays(after, 1), school);
  while (isInYear(date, school) && !isSchoolDay(schedule, date)) date = addDays(date, 1);
  return isInYear(date, school) ? date : undefined;
}
