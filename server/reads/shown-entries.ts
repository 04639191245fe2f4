import type { SelectQueryBuilder } from 'kysely';

import { addDays } from '@/core/schedule/calendar';

import type { Caller } from '../auth/caller';
import { overlap } from '../db/spans';
import type { Span, Tables } from '../db/tables';
import { rememberForYear } from './school';

export type ShownEntries = SelectQueryBuilder<Tables, 'entries', object>;

/**
 * Caches a query over the entries that a class's diary shows on those dates: this year's, and the
 * homework from before it that was still due when the last year ended.
 */
export function rememberShown<Row>(
  caller: Caller,
  name: string,
  classKey: string,
  days: Span,
  query: (shown: ShownEntries) => Promise<Row[]>,
): Promise<Row[]> {
  const key = [name, classKey, days.validFrom, days.validTo];
  return rememberForYear(caller, key, async ({ details, year }) => {
    const eve = addDays(year.academicYearStart, -1);
    const lastYear = details.years.findLast(({ academicYearEnd }) => academicYearEnd <= eve);
    const lastEnd = lastYear?.academicYearEnd ?? eve;
    const dates = overlap(days, {
      validFrom: addDays(lastEnd, -365),
      validTo: year.academicYearEnd,
    });
    if (!dates) return [];
    return query(
      caller.sql
        .selectFrom('entries')
        .where('schoolId', '=', caller.schoolId)
        .where('classKey', '=', classKey)
        .where((eb) => eb.between('date', dates.validFrom, dates.validTo))
        .where((eb) =>
          eb('date', '>', eve).or(eb('homeworkDue', '>', lastEnd).and('homework', '!=', '')),
        ),
    );
  });
}
