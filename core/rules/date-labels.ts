import { format } from 'date-fns/format';

import type { Month, SchoolDate } from '@/core/api/common';
import { addDays, daysBetween, mondayOf, monthOf } from '@/core/schedule/calendar';
import type { SchoolTime } from '@/core/schedule/clock';
import { capitalised, joined } from '@/core/text/text';

/** The date as pickers and formatters want it. Noon keeps it clear of clock changes. */
export function localNoon(date: SchoolDate): Date {
  const [year = 0, month = 1, day = 1] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function dateOfLocal(local: Date): SchoolDate {
  return format(local, 'yyyy-MM-dd');
}

const labeller =
  (pattern: string) =>
  (date: SchoolDate): string =>
    format(localNoon(date), pattern);

export const longDate = labeller('EEEE d MMMM');
export const fullDate = labeller('EEEE d MMMM yyyy');
export const mediumDate = labeller('EEEE d MMM');
export const shortDate = labeller('EEE d MMM');
export const shortWeekday = labeller('EEE');
const weekday = labeller('EEEE');

const A_SUNDAY = '2023-12-31';

/** Of a weekday's number, where 1 is Monday. */
export function weekdayName(number: number, pattern: 'EEE' | 'EEEE'): string {
  return labeller(pattern)(addDays(A_SUNDAY, number));
}

/** "11–16 January" or "28 Dec – 2 Jan". */
export function dateRange(first: SchoolDate, last: SchoolDate): string {
  if (monthOf(first) === monthOf(last)) return `${dayOfMonth(first)}–${labeller('d MMMM')(last)}`;
  return [first, last].map(labeller('d MMM')).join(' – ');
}

export function dayOfMonth(date: SchoolDate): number {
  return Number(date.slice(8));
}

export function monthLabel(month: Month, pattern: 'MMMMM' | 'MMM' | 'MMMM yyyy'): string {
  return labeller(pattern)(`${month}-01`);
}

function nearDay(date: SchoolDate, today: SchoolDate): string | undefined {
  return ['yesterday', 'today', 'tomorrow'][daysBetween(today, date) + 1];
}

// Remarks outlast the school year, and beyond this the same day and month could be either year's.
const SAME_YEAR_DAYS = 300;

/** "today", "tomorrow", "yesterday", "Fri 8 Jan" or, far off, "8 Jan 2026". */
export function relativeDay(date: SchoolDate, today: SchoolDate): string {
  if (Math.abs(daysBetween(today, date)) > SAME_YEAR_DAYS) return labeller('d MMM yyyy')(date);
  return nearDay(date, today) ?? shortDate(date);
}

/** "tomorrow", "Monday" within the week ahead, then "Mon 18 Jan". */
export function comingDay(date: SchoolDate, today: SchoolDate): string {
  return nearDay(date, today) ?? (daysBetween(today, date) < 7 ? weekday : shortDate)(date);
}

/** "Today", "In 20 days" or "3 days ago". */
export function distanceLabel(date: SchoolDate, today: SchoolDate): string {
  const days = daysBetween(today, date);
  return capitalised(nearDay(date, today) ?? (days > 0 ? `In ${days} days` : `${-days} days ago`));
}

/** "This week", "In 3 weeks" or "2 weeks ago". */
export function weekDistanceLabel(date: SchoolDate, today: SchoolDate): string {
  const weeks = daysBetween(mondayOf(today), mondayOf(date)) / 7;
  const near = ['Last week', 'This week', 'Next week'][weeks + 1];
  return near ?? (weeks > 0 ? `In ${weeks} weeks` : `${-weeks} weeks ago`);
}

/** "07:42", or "07:42 on Mon 4 Jan" for another day. */
export function momentLabel({ date, time }: SchoolTime, today: SchoolDate): string {
  return date === today ? time : `${time} on ${shortDate(date)}`;
}

/** "Tomorrow • Thursday 14 January", or further off the date alone. */
export function dayHeading(date: SchoolDate, today: SchoolDate, label = longDate): string {
  return capitalised(joined([nearDay(date, today), label(date)]));
}
