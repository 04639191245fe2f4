import type { BellTime, SchoolDate } from '@/core/api/common';
import type { School } from '@/core/api/profile';
import type { Slot, Teacher, Timetable } from '@/core/api/timetable';
import { alphabetical } from '@/core/text/letters';
import { distinct, fingerprint, joined } from '@/core/text/text';

import { addDays, appliesOn, isInYear, nearestInYear, weekdayOf } from './calendar';
import type { SchoolTime } from './clock';

/** Everything that decides which lessons one student has on a date. */
export type Schedule = {
  school: School;
  timetable: Timetable;
  /** Fingerprints of the subjects marked "Not my lesson". */
  foldedSubjects: string[];
};

/** The slots that share a period on one day. */
export type Period = {
  period: number;
  startTime: BellTime;
  endTime: BellTime;
  taken: Slot[];
  folded: Slot[];
  /** Slots run side by side, so the student cannot be in them all. */
  isParallel: boolean;
};

export type BellState = 'now' | 'next';

export function holidayOn({ timetable }: Schedule, date: SchoolDate): string | undefined {
  return timetable.holidays.find((holiday) => holiday.date === date)?.title;
}

function slotsOn(schedule: Schedule, date: SchoolDate): Slot[] {
  const { school, timetable } = schedule;
  const weekday = weekdayOf(date);
  const isOpen =
    isInYear(date, school) &&
    school.workingDays.includes(weekday) &&
    holidayOn(schedule, date) === undefined;
  return isOpen
    ? timetable.slots.filter((slot) => slot.weekday === weekday && appliesOn(slot, date))
    : [];
}

export function subjectsOf(slots: Slot[]): string[] {
  return distinct(slots.map((slot) => slot.subject));
}

/** The one line that slots share, naming each subject once. */
export function subjectLine(slots: Slot[]): string {
  return subjectsOf(slots).join(', ');
}

/** Only a guess can be wrong: a slot that the school assigned to the student always stays. */
export function canFold(slot: Slot, { isParallel }: Pick<Period, 'isParallel'>): boolean {
  return isParallel && !slot.assigned;
}

function toPeriod(period: number, slots: Slot[], foldedSubjects: string[]): Period {
  const isParallel = slots.length > 1;
  const folded = slots.filter(
    (slot) => canFold(slot, { isParallel }) && foldedSubjects.includes(fingerprint(slot.subject)),
  );
  const taken = slots.filter((slot) => !folded.includes(slot));
  const timed = taken.length > 0 ? taken : folded;
  return {
    period,
    startTime: timed.map((slot) => slot.startTime).reduce((a, b) => (b < a ? b : a)),
    endTime: timed.map((slot) => slot.endTime).reduce((a, b) => (b > a ? b : a)),
    taken,
    folded,
    isParallel,
  };
}

/** The day's periods in order, those that the student has folded away included. */
export function periodsOn(schedule: Schedule, date: SchoolDate): Period[] {
  const slots = slotsOn(schedule, date);
  return distinct(slots.map((slot) => slot.period))
    .sort((a, b) => a - b)
    .map((period) =>
      toPeriod(
        period,
        slots.filter((slot) => slot.period === period),
        schedule.foldedSubjects,
      ),
    );
}

/** The periods that the student sits in. */
export function attendedPeriodsOn(schedule: Schedule, date: SchoolDate): Period[] {
  return periodsOn(schedule, date).filter((period) => period.taken.length > 0);
}

export function isFoldedAway(
  schedule: Schedule,
  { slotId, date }: { slotId: string | null; date: SchoolDate },
): boolean {
  const { foldedSubjects, timetable } = schedule;
  // Counts ask this of every piece of homework, so rule most out before building their day.
  const hasFoldedSubject = (slot: Slot): boolean =>
    slot.id === slotId && foldedSubjects.includes(fingerprint(slot.subject));
  if (foldedSubjects.length === 0 || !timetable.slots.some(hasFoldedSubject)) return false;
  return periodsOn(schedule, date).some(({ folded }) => folded.some(({ id }) => id === slotId));
}

export function isSchoolDay(schedule: Schedule, date: SchoolDate): boolean {
  return slotsOn(schedule, date).length > 0;
}

export function nextSchoolDay(schedule: Schedule, after: SchoolDate): SchoolDate | undefined {
  const { school } = schedule;
  if (after >= school.academicYearEnd) return undefined;
  let date = nearestInYear(addDays(after, 1), school);
  while (isInYear(date, school) && !isSchoolDay(schedule, date)) date = addDays(date, 1);
  return isInYear(date, school) ? date : undefined;
}

export function lastBell(schedule: Schedule, date: SchoolDate): BellTime | undefined {
  return attendedPeriodsOn(schedule, date)
    .map((period) => period.endTime)
    .sort()
    .at(-1);
}

/** Today while lessons remain, and after that the next school day. */
export function upcomingSchoolDay(schedule: Schedule, now: SchoolTime): SchoolDate | undefined {
  const bell = lastBell(schedule, now.date);
  return bell && now.time < bell ? now.date : nextSchoolDay(schedule, now.date);
}

/** "Now" and "Next" by period number. Only today has them. */
export function bellStates(
  schedule: Schedule,
  date: SchoolDate,
  now: SchoolTime,
): Record<number, BellState> {
  const states: Record<number, BellState> = {};
  if (date !== now.date) return states;
  const periods = attendedPeriodsOn(schedule, date);
  for (const { period, startTime, endTime } of periods) {
    if (startTime <= now.time && now.time < endTime) states[period] = 'now';
  }
  const next = periods.find(({ startTime }) => now.time < startTime);
  if (next) states[next.period] = 'next';
  return states;
}

export function teacherNameOf({ timetable }: Schedule, slot: Slot): string | undefined {
  return timetable.teachers.find((teacher) => teacher.id === slot.teacherId)?.name;
}

/** The teacher of a lone slot. A line shared by parallel slots names none. */
export function soleTeacherOf(schedule: Schedule, [slot, ...rest]: Slot[]): string | undefined {
  return slot && rest.length === 0 ? teacherNameOf(schedule, slot) : undefined;
}

/** The class that the student was in on a date, as far as the timetable shows it. */
export function classOn({ timetable }: Schedule, date: SchoolDate): Slot | undefined {
  return timetable.slots.find((slot) => appliesOn(slot, date));
}

/** Whom the student has from today on, by name, each with what they teach this student. */
export function currentTeachers({ school, timetable }: Schedule, today: SchoolDate): Teacher[] {
  const from = nearestInYear(today, school);
  const slots = timetable.slots.filter(({ validTo }) => (validTo ?? from) >= from);
  return timetable.teachers
    .map((teacher) => ({
      ...teacher,
      subjects: subjectsOf(slots.filter((slot) => slot.teacherId === teacher.id)),
    }))
    .filter((teacher) => teacher.subjects.length > 0)
    .sort((a, b) => alphabetical(a.name, b.name));
}

/** One period as a screen reader says it. */
export function spokenPeriod(
  period: Period,
  subject: string,
  teacher?: string,
  bell?: BellState,
): string {
  const lesson = teacher ? `${subject} with ${teacher}` : subject;
  return joined(
    [`Period ${period.period}`, `${period.startTime} to ${period.endTime}`, lesson, bell],
    ', ',
  );
}
