import { addDays } from '@/core/schedule/calendar';

import { classLabel } from '../../db/classes';
import { yearOn } from '../../db/school-details';
import { formOn } from '../../db/spans';
import type { Load } from '../context';
import { addNote } from '../plan/plan';

const MONTH_DAYS = 31;

/** Dates that are allowed, but reach further than an office may expect. */
export function noteDates(load: Load): void {
  const { records, plan, school, storedSchool = school, today } = load;
  const [was, is] = [yearOn(storedSchool, today), yearOn(school, today)];
  if (
    is.academicYearStart > addDays(was.academicYearStart, MONTH_DAYS) &&
    is.academicYearStart < was.academicYearEnd
  ) {
    const cause = `Hides the pages from ${was.academicYearStart} until then. Give the whole year's dates, not a term's`;
    addNote(load, 'school', null, 'academicYearStart', cause);
  }

  const isNextYear = (records.school?.academicYearStart ?? '') > is.academicYearStart;
  for (const { index, before, after } of plan.memberships.values()) {
    const moveOn = (date: string): string | undefined => {
      const [from, to] = [formOn(before, date), formOn(after, date)];
      const name = records.students?.[index ?? -1]?.name;
      return from && to && from.classKey !== to.classKey
        ? `${name} moves from ${classLabel(from)} to ${classLabel(to)}`
        : undefined;
    };
    const [longAgo, now] = [moveOn(addDays(today, -MONTH_DAYS)), moveOn(today)];
    if (longAgo) addNote(load, 'students', index, 'validFrom', `${longAgo} on past pages too`);
    else if (now && isNextYear)
      addNote(
        load,
        'students',
        index,
        'validFrom',
        `${now} today. For next year, give its first day`,
      );
  }
}
