import type { SchoolDate } from '@/core/api/common';
import type { School } from '@/core/api/profile';
import type { WeekPattern } from '@/core/api/timetable';
import { nearestInYear } from '@/core/schedule/calendar';
import type { AcademicYear } from '@/core/schedule/calendar';

import { nearestForm } from './spans';
import type { SchoolScope, Span } from './tables';

export type WeekForm = Omit<WeekPattern, keyof Span> & Span;

export type SchoolDetails = Omit<School, 'utcOffsets' | 'workingDays' | keyof AcademicYear> & {
  googleDomains: string[];
  textFormat: 'plain' | 'html';
  /** Every year that the school has sent, oldest first. Never empty. */
  years: AcademicYear[];
  /** Oldest first. They cover every date. */
  weekForms: WeekForm[];
};

/** Undefined until the school's first load. */
export async function findSchoolDetails({
  sql,
  schoolId,
}: SchoolScope): Promise<SchoolDetails | undefined> {
  const school = await sql
    .selectFrom('schools')
    .select('details')
    .where('id', '=', schoolId)
    .executeTakeFirst();
  return school?.details ? (JSON.parse(school.details) as SchoolDetails) : undefined;
}

/** A year is in force until it ends, and after that until the school sends the next. */
export function yearOn({ years }: Pick<SchoolDetails, 'years'>, date: SchoolDate): AcademicYear {
  return years.reduce((year, next) => (year.academicYearEnd < date ? next : year));
}

export function weekFormOn(
  { weekForms }: Pick<SchoolDetails, 'weekForms'>,
  date: SchoolDate,
): WeekForm {
  return nearestForm(weekForms, date) as WeekForm;
}

/** The school as the API gives it on that date. */
export function schoolOn(details: SchoolDetails, date: SchoolDate): Omit<School, 'utcOffsets'> {
  const { id, name, attendanceThreshold, active, timeZone } = details;
  const year = yearOn(details, date);
  const { workingDays } = weekFormOn(details, nearestInYear(date, year));
  return { id, name, attendanceThreshold, ...year, workingDays, active, timeZone };
}
