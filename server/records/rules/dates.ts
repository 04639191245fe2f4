import type { SchoolDate } from '@/core/api/common';
import { addDays, appliesOn, isInYear } from '@/core/schedule/calendar';

import { yearOn } from '../../db/school-details';
import { EARLIEST, LATEST } from '../../db/spans';
import type { Load } from '../context';
import type { ListName } from '../document';
import { addNote } from '../plan/plan';
import type { Change } from '../plan/plan';
import { HANDFUL } from './omissions';

type Dated = { date: SchoolDate };

const YEAR_DAYS = 366;
const SLIP_DAYS = 31;
/** Longer than any summer holidays. */
const BETWEEN_YEARS_DAYS = 120;

/** Dates that can lie years away: an admission, an old remark, a published calendar. */
const DISTANT_FIELDS: [ListName, string[]][] = [
  ['students', ['validFrom']],
  ['slots', ['validFrom', 'validTo']],
  ['entries', ['updatedAt']],
  ['holidays', ['date']],
  ['weeks', ['date']],
  ['specialDays', ['date']],
  ['remarks', ['createdAt', 'readAt']],
];

function yearsOf({ school }: Load): { start: SchoolDate; end: SchoolDate } {
  return {
    start: yearOn(school, EARLIEST).academicYearStart,
    end: yearOn(school, LATEST).academicYearEnd,
  };
}

function describeFarOff(load: Load, date: string): string {
  const { start, end } = yearsOf(load);
  return `${date.slice(0, 10)} is far outside the school's years, ${start} to ${end}`;
}

function judgeSchoolYear({ records: { school }, intent, problems, today }: Load): void {
  const plausible = {
    validFrom: addDays(today, -20 * YEAR_DAYS),
    validTo: addDays(today, 2 * YEAR_DAYS),
  };
  const dates = [
    ['school', 'academicYearStart', school?.academicYearStart],
    ['school', 'validFrom', school?.validFrom],
    ['--from', null, intent.timetable?.from],
  ] as const;
  for (const [list, field, date] of dates) {
    if (date && !appliesOn(plausible, date))
      problems.add(list, null, field, `${date} is years from today. Mend the date`);
  }
}

/** Catches stand-ins for "none", such as 1900-01-01, and slips such as 2072. */
function judgeDistantDates(load: Load): void {
  const { records, problems, today } = load;
  const { start, end } = yearsOf(load);
  const last = end > today ? end : today;
  const earliest = addDays(start, -20 * YEAR_DAYS);
  for (const [list, fields] of DISTANT_FIELDS) {
    for (const field of fields) {
      const ahead = field.endsWith('At') ? BETWEEN_YEARS_DAYS : 5 * YEAR_DAYS;
      // An end that never comes means what it says.
      const latest = field === 'validTo' ? LATEST : addDays(last, ahead);
      records[list]?.forEach((row: Record<string, unknown>, index: number) => {
        const date = row[field];
        if (typeof date !== 'string' || (earliest <= date && date <= latest)) return;
        problems.add(
          list,
          index,
          field,
          `${describeFarOff(load, date)}. Mend it${field === 'date' || field === 'createdAt' ? '' : ', or leave it empty for none'}`,
        );
      });
    }
  }

  for (const { index, before } of load.plan.slots.values()) {
    const validTo = records.slots?.[index ?? -1]?.validTo ?? start;
    if (
      earliest <= validTo &&
      validTo < addDays(start, -BETWEEN_YEARS_DAYS) &&
      before.some((form) => form.validTo >= start)
    ) {
      problems.add(
        'slots',
        index,
        'validTo',
        `${describeFarOff(load, validTo)}. Mend it, or delete the slot`,
      );
    }
  }
}

/** Dates just outside the school's years are its holidays. Older ones may be its history. */
function plausibilityOf(load: Load, outside: Change<Dated>[]): (change: Change<Dated>) => boolean {
  const { start, end } = yearsOf(load);
  const near = {
    validFrom: addDays(start, -BETWEEN_YEARS_DAYS),
    validTo: addDays(end, BETWEEN_YEARS_DAYS),
  };
  const isHistory = new Set(outside.map(({ after }) => after.date)).size > HANDFUL;
  const past = { validFrom: addDays(start, (isHistory ? -20 : -1) * YEAR_DAYS), validTo: start };
  // These weeks, typed with last year's number.
  const slips = {
    validFrom: addDays(load.today, -YEAR_DAYS - SLIP_DAYS),
    validTo: addDays(load.today, SLIP_DAYS - YEAR_DAYS),
  };
  return ({ before, after: { date } }) =>
    appliesOn(near, date) ||
    (!before && appliesOn(past, date) && (isHistory || !appliesOn(slips, date)));
}

/** Families see a day's records only inside an academic year. */
function judgeDays(load: Load): void {
  const wayOn = "Mend the date, or load that academic year's dates first";
  for (const list of ['entries', 'changes', 'attendance'] as const) {
    const saved: Change<Dated>[] = load.plan[list].saved;
    const outside = saved.filter(
      ({ before, after: { date } }) =>
        before?.date !== date && !load.school.years.some((year) => isInYear(date, year)),
    );
    const [first] = outside;
    if (!first) continue;
    const isPlausible = plausibilityOf(load, outside);
    for (const { index, after } of outside.filter((change) => !isPlausible(change))) {
      load.problems.add(list, index, 'date', `${describeFarOff(load, after.date)}. ${wayOn}`);
    }
    const more = outside.length > 1 ? `, as are ${outside.length - 1} more` : '';
    addNote(
      load,
      list,
      first.index,
      'date',
      `Is in none of the school's academic years${more}. No page shows it`,
    );
  }
}

export function judgeDates(load: Load): void {
  judgeSchoolYear(load);
  judgeDistantDates(load);
  judgeDays(load);
}
