import type { Month, SchoolDate, Validity } from '@/core/api/common';
import type { School } from '@/core/api/profile';

const DAY_MS = 86_400_000;

export type AcademicYear = Pick<School, 'academicYearStart' | 'academicYearEnd'>;

// Dates are counted as whole days on a calendar with no zone, so neither the phone's offset nor a
// clock change can skip or repeat one. Local-time arithmetic would, in zones that drop a midnight.
function dayNumber(date: SchoolDate): number {
  return Date.parse(date) / DAY_MS;
}

function dateOfDayNumber(day: number): SchoolDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function isSchoolDate(text: string): boolean {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const day = dayNumber(text);
  return !Number.isNaN(day) && dateOfDayNumber(day) === text;
}

export function addDays(date: SchoolDate, days: number): SchoolDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

/** Positive when `to` is the later date. */
export function daysBetween(from: SchoolDate, to: SchoolDate): number {
  return dayNumber(to) - dayNumber(from);
}

/** 1 is Monday, 7 is Sunday. */
export function weekdayOf(date: SchoolDate): number {
  return new Date(date).getUTCDay() || 7;
}

/** Every date from `first` to `last`, both included. */
export function datesBetween(first: SchoolDate, last: SchoolDate): SchoolDate[] {
  const start = dayNumber(first);
  return Array.from({ length: dayNumber(last) - start + 1 }, (_, i) => dateOfDayNumber(start + i));
}

export function mondayOf(date: SchoolDate): SchoolDate {
  return addDays(date, 1 - weekdayOf(date));
}

/** Monday to Sunday of the week that holds the date. */
export function weekOf(date: SchoolDate): SchoolDate[] {
  const monday = mondayOf(date);
  return datesBetween(monday, addDays(monday, 6));
}

export function monthOf(date: SchoolDate): Month {
  return date.slice(0, 7);
}

export function monthsApart(a: Month, b: Month): number {
  const ordinal = (month: Month): number => Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
  return Math.abs(ordinal(a) - ordinal(b));
}

export function isInYear(date: SchoolDate, year: AcademicYear): boolean {
  return date >= year.academicYearStart && date <= year.academicYearEnd;
}

export function nearestInYear(date: SchoolDate, year: AcademicYear): SchoolDate {
  if (date < year.academicYearStart) return year.academicYearStart;
  return date > year.academicYearEnd ? year.academicYearEnd : date;
}

/** Whether the date lies in an inclusive span whose open ends are null. */
export function appliesOn(span: Validity, date: SchoolDate): boolean {
  return (span.validFrom ?? date) <= date && date <= (span.validTo ?? date);
}

export function monthsOfYear({ academicYearStart, academicYearEnd }: AcademicYear): Month[] {
  const months: Month[] = [];
  const last = monthOf(academicYearEnd);
  for (let month = monthOf(academicYearStart); month <= last;) {
    months.push(month);
    month = monthOf(addDays(`${month}-01`, 31));
  }
  return months;
}
