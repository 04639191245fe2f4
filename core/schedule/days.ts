import type { SchoolDate } from '@/core/api/common';
import type { Holiday, SpecialDay, Timetable, WeekPattern } from '@/core/api/timetable';
import { oncePer } from '@/core/collections';

import {
  addDays,
  appliesOn,
  daysBetween,
  isInYear,
  mondayOf,
  weekdayOf,
  weekOf,
  type AcademicYear,
} from './calendar';

export type SchoolDays = Pick<Timetable, 'holidays' | 'weekPatterns' | 'specialDays'>;
export type SchoolCalendar = { school: AcademicYear; timetable: SchoolDays };

/** Which weekday's slots a date runs, and those of which week of the cycle. */
export type RunningDay = { weekday: number; week: string | undefined };

const byDate = <Day extends { date: SchoolDate }>(days: Day[]): Map<SchoolDate, Day> =>
  new Map(days.map((day) => [day.date, day]));
const holidaysByDate = oncePer(byDate<Holiday>);
const specialDaysByDate = oncePer(byDate<SpecialDay>);

export function holidayOn({ timetable }: SchoolCalendar, date: SchoolDate): string | undefined {
  return holidaysByDate(timetable.holidays).get(date)?.title;
}

export function specialDayOn(
  { timetable }: SchoolCalendar,
  date: SchoolDate,
): SpecialDay | undefined {
  return specialDaysByDate(timetable.specialDays).get(date);
}

function patternOn({ weekPatterns }: SchoolDays, date: SchoolDate): WeekPattern | undefined {
  return weekPatterns.find((pattern) => appliesOn(pattern, date));
}

function isWorkingDay(days: SchoolDays, date: SchoolDate): boolean {
  const isUsual = patternOn(days, date)?.workingDays.includes(weekdayOf(date));
  return isUsual || specialDaysByDate(days.specialDays).has(date);
}

/** The Mondays of the weeks with no school day. One class's trip does not stop the school's cycle. */
const closedWeeks = oncePer((days: SchoolDays): SchoolDate[] => {
  const off = new Set(days.holidays.filter(({ forClass }) => !forClass).map(({ date }) => date));
  return [...new Set([...off].map(mondayOf))].filter((monday) =>
    weekOf(monday).every((date) => off.has(date) || !isWorkingDay(days, date)),
  );
});

/** The name of the week that holds the date. A week that the cycle skips has none. */
export function weekNameOn(
  { school, timetable }: SchoolCalendar,
  date: SchoolDate,
): string | undefined {
  const { weekNames = [], weeks = [], weeksSkipHolidays } = patternOn(timetable, date) ?? {};
  const [firstName] = weekNames;
  if (firstName === undefined) return undefined;
  const monday = mondayOf(date);
  const skipped = weeksSkipHolidays ? closedWeeks(timetable) : [];
  if (skipped.includes(monday)) return undefined;

  const sunday = addDays(monday, 6);
  const anchor = weeks.findLast((named) => named.date <= sunday) ?? weeks[0];
  const from = mondayOf(anchor?.date ?? school.academicYearStart);
  const skippedBefore = (day: SchoolDate): number => skipped.filter((week) => week < day).length;
  const steps = daysBetween(from, monday) / 7 - skippedBefore(monday) + skippedBefore(from);
  return weekNames.at((weekNames.indexOf(anchor?.week ?? firstName) + steps) % weekNames.length);
}

/** Undefined on a day off, and outside the academic year. A holiday outranks a special day. */
export function runningDayOn(calendar: SchoolCalendar, date: SchoolDate): RunningDay | undefined {
  const isOpen =
    isInYear(date, calendar.school) &&
    isWorkingDay(calendar.timetable, date) &&
    holidayOn(calendar, date) === undefined;
  if (!isOpen) return undefined;
  const special = specialDayOn(calendar, date);
  return {
    weekday: special?.follows ?? weekdayOf(date),
    week: special?.week ?? weekNameOn(calendar, date),
  };
}
