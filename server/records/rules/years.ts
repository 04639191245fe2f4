import { isInYear } from '@/core/schedule/calendar';

import { yearOn } from '../../db/school-details';
import { formOn, lengthOf, spanOfYear } from '../../db/spans';
import type { Span } from '../../db/tables';
import type { Load } from '../context';
import { without } from '../history';
import { listed } from '../problems';
import { isMany } from './omissions';

const MONTH_DAYS = 31;

async function hasRecordsOn({ sql, schoolId }: Load, dates: Span): Promise<boolean> {
  for (const table of ['entries', 'attendance'] as const) {
    const found = await sql
      .selectFrom(table)
      .select('date')
      .where('schoolId', '=', schoolId)
      .where((eb) => eb.between('date', dates.validFrom, dates.validTo))
      .limit(1)
      .executeTakeFirst();
    if (found) return true;
  }
  return false;
}

/** A term's dates, given as the year's, would hide the other terms. */
async function judgeShortenedYear(load: Load): Promise<void> {
  const { records, school, storedSchool = school, today } = load;
  if (records.school?.corrected) return;
  const dropped = school.years
    .map(spanOfYear)
    .reduce((spans, year) => without(spans, year), [spanOfYear(yearOn(storedSchool, today))]);
  for (const dates of dropped) {
    if (lengthOf(dates) <= MONTH_DAYS || !(await hasRecordsOn(load, dates))) continue;
    const cause = `Would hide the diary and attendance from ${dates.validFrom} to ${dates.validTo}`;
    load.problems.add(
      'school',
      null,
      null,
      `${cause}. Give the whole year's dates, or set corrected`,
    );
  }
}

/** Next year's roll with no dates would move the school up while this year runs. */
function judgeEarlyRoll({ records, plan, school, problems, today }: Load): void {
  const year = yearOn(school, today);
  if (!isInYear(today, year) || (records.school?.academicYearStart ?? '') <= year.academicYearStart)
    return;
  const moving = [...plan.memberships.values()].flatMap(({ index, before, after }) => {
    const [row, from] = [records.students?.[index ?? -1], formOn(before, today)];
    return row && !row.validFrom && from && from.classKey !== formOn(after, today)?.classKey
      ? row.name
      : [];
  });
  if (!isMany(moving.length, records.students?.length ?? 0)) return;
  const cause = `Comes with next year's dates, but would move ${listed(moving)} today`;
  const wayOn = `Give each row its first day as validFrom, or send it after ${year.academicYearEnd}`;
  problems.add('students', null, 'validFrom', `${cause}. ${wayOn}`);
}

export async function judgeYears(load: Load): Promise<void> {
  await judgeShortenedYear(load);
  judgeEarlyRoll(load);
}
