import { isDeepStrictEqual } from 'node:util';

import type { SchoolDate } from '@/core/api/common';
import { compareText } from '@/core/collections';
import type { AcademicYear } from '@/core/schedule/calendar';

import { weekFormOn, yearOn } from '../../db/school-details';
import type { SchoolDetails, WeekForm } from '../../db/school-details';
import { ALWAYS, EARLIEST, lengthOf, onwardsFrom, overlap, spanOfYear } from '../../db/spans';
import { RecordsError } from '../document';
import type { Records } from '../document';
import { alteredOn } from '../history';
import { problemAt } from '../problems';

type SchoolRow = NonNullable<Records['school']>;

const DEFAULTS: Omit<SchoolDetails, 'id' | 'name'> = {
  attendanceThreshold: 75,
  active: true,
  timeZone: null,
  googleDomains: [],
  textFormat: 'plain',
  years: [],
  weekForms: [
    {
      workingDays: [1, 2, 3, 4, 5, 6],
      weekNames: [],
      weeksSkipHolidays: false,
      weeks: [],
      ...ALWAYS,
    },
  ],
};

/** Dates that mostly overlap a stored year's correct that year. Any others are another year. */
function withYear(years: AcademicYear[], given: AcademicYear): AcademicYear[] {
  const span = spanOfYear(given);
  const others = years.filter((year) => {
    const shorter = Math.min(lengthOf(span), lengthOf(spanOfYear(year)));
    return lengthOf(overlap(span, spanOfYear(year))) <= shorter / 2;
  });
  return [...others, given].sort((a, b) => compareText(a.academicYearStart, b.academicYearStart));
}

export function hasCycle(school: Pick<SchoolDetails, 'weekForms'> | undefined): boolean {
  return school?.weekForms.some((form) => form.weekNames.length > 0) ?? false;
}

function reviseWeekForms(
  stored: SchoolDetails | undefined,
  row: SchoolRow,
  inForce: AcademicYear,
  today: SchoolDate,
): WeekForm[] {
  let { weekForms } = stored ?? DEFAULTS;
  // The row of another year says nothing about this one's weeks.
  if (!row.validFrom && row.academicYearStart < inForce.academicYearStart) return weekForms;
  const nextYearStart =
    row.academicYearStart > inForce.academicYearStart ? row.academicYearStart : undefined;
  const dated = stored ? (row.validFrom ?? nextYearStart) : EARLIEST;

  const given = { ...row, workingDays: row.workingDays && [...new Set(row.workingDays)].sort() };
  for (const field of ['workingDays', 'weekNames', 'weeksSkipHolidays'] as const) {
    const value = given[field];
    // Saying again what holds today does not call off a change planned for later.
    const repeats = !dated && isDeepStrictEqual(weekFormOn({ weekForms }, today)[field], value);
    if (value === undefined || repeats) continue;
    const isFirstCycle = field !== 'workingDays' && !hasCycle(stored);
    const from = dated ?? (isFirstCycle ? EARLIEST : today);
    weekForms = alteredOn(weekForms, onwardsFrom(from), () => ({ [field]: value }));
  }
  return weekForms;
}

/** The school as its row leaves it. A setting that is left out or empty keeps its value. */
export function mergeSchool(
  stored: SchoolDetails | undefined,
  row: SchoolRow | undefined,
  today: SchoolDate,
): SchoolDetails {
  if (!row) {
    if (stored) return stored;
    throw new RecordsError([
      problemAt('school', null, null, "Is required in a school's first document"),
    ]);
  }
  const old = stored ?? DEFAULTS;
  const { id, name, academicYearStart, academicYearEnd } = row;
  const years = withYear(old.years, { academicYearStart, academicYearEnd });
  return {
    id,
    name,
    attendanceThreshold: row.attendanceThreshold ?? old.attendanceThreshold,
    active: row.active ?? old.active,
    timeZone: row.timeZone ?? old.timeZone,
    googleDomains: [...new Set(row.googleDomains ?? old.googleDomains)].sort(),
    textFormat: row.textFormat ?? old.textFormat,
    years,
    weekForms: reviseWeekForms(stored, row, yearOn({ years }, today), today),
  };
}
