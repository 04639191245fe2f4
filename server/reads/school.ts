import type { SchoolDate } from '@/core/api/common';
import type { School } from '@/core/api/profile';
import { oncePer } from '@/core/collections';
import { addDays } from '@/core/schedule/calendar';
import type { AcademicYear } from '@/core/schedule/calendar';

import type { Caller } from '../auth/caller';
import { findSchoolDetails, schoolOn, yearOn } from '../db/school-details';
import type { SchoolDetails } from '../db/school-details';
import { dateAt, utcOffsetsBetween } from '../db/time';

export type SchoolToday = { details: SchoolDetails; today: SchoolDate; year: AcademicYear };

export const schoolToday = oncePer(async (caller: Caller): Promise<SchoolToday> => {
  const details = await caller.remember(['details'], async () => {
    const found = await findSchoolDetails(caller);
    if (!found) throw new Error('A school has accounts but no details');
    return found;
  });
  const today = dateAt(details.timeZone, caller.now);
  return { details, today, year: yearOn(details, today) };
});

/** For whatever depends on the year in force, which turns at a midnight with no load. */
export async function rememberForYear<T extends object>(
  caller: Caller,
  key: readonly string[],
  load: (school: Omit<SchoolToday, 'today'>) => Promise<T>,
): Promise<T> {
  const school = await schoolToday(caller);
  return caller.remember([school.year.academicYearStart, ...key], () => load(school));
}

export async function readSchool(caller: Caller): Promise<School> {
  const { details, today } = await schoolToday(caller);
  const utcOffsets = await rememberForYear(caller, ['offsets'], async ({ year }) => {
    const [first, last] = [
      addDays(year.academicYearStart, -366),
      addDays(year.academicYearEnd, 366),
    ];
    return details.timeZone ? utcOffsetsBetween(details.timeZone, first, last) : [];
  });
  return { ...schoolOn(details, today), utcOffsets };
}
