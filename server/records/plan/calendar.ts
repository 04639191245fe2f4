import type { SchoolDate } from '@/core/api/common';
import { compareText } from '@/core/collections';
import { mondayOf } from '@/core/schedule/calendar';

import { findAll, rowKey } from '../../db/bulk';
import { inClass } from '../../db/classes';
import { ALWAYS, EARLIEST, onwardsFrom } from '../../db/spans';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import { alteredOn } from '../history';
import { asPlanned, byKey, keepingAbsent, lacksColumn, planRemoval, planSave } from './compare';
import { changesSchool } from './plan';
import { hasCycle } from './school';

type CalendarList = 'holidays' | 'weeks' | 'specialDays';

/** A week's name as the school's `weekNames` spell it. */
export function spelledWeek({ school }: Load, week: string): string {
  const names = school.weekForms.flatMap((form) => form.weekNames);
  if (names.includes(week)) return week;
  return names.findLast((name) => name.toLowerCase() === week.toLowerCase()) ?? week;
}

function isNamed({ records }: Load, list: CalendarList): boolean {
  return Boolean(records[list] ?? records.deleted?.[list]);
}

/** `given` has one record for each of the list's rows. */
function planList<List extends CalendarList>(
  load: Load,
  list: List,
  stored: Tables[List][],
  given: Tables[List][],
  deleted: Partial<Tables[List]>[] = [],
): void {
  planRemoval(load, list, stored, deleted);
  const storedByKey = byKey(list, stored);
  given.forEach((record, index) => {
    const before = storedByKey.get(rowKey(list, record));
    const row = load.records[list]?.[index] ?? {};
    planSave(load, list, index, before, keepingAbsent(load, list, row, before, record));
  });
}

export async function planHolidays(load: Load): Promise<void> {
  const { schoolId, records } = load;
  if (!isNamed(load, 'holidays')) return;
  const stored = await findAll(load, 'holidays');
  const holidays = (records.holidays ?? []).map(({ date, endDate, title, ...row }) => {
    // Without its column, one class's day off would become the whole school's.
    const same = lacksColumn(load, 'holidays', 'className')
      ? stored.find((holiday) => holiday.date === date && holiday.title === title)
      : undefined;
    return { schoolId, date, endDate: endDate ?? date, title, ...inClass(same ?? row) };
  });
  const deleted = records.deleted?.holidays?.map((key) => ({ date: key.date, ...inClass(key) }));
  planList(load, 'holidays', stored, holidays, deleted);
}

export async function planSpecialDays(load: Load): Promise<void> {
  const { schoolId, records } = load;
  if (!isNamed(load, 'specialDays')) return;
  const days = (records.specialDays ?? []).map(({ date, follows, week, title }) => ({
    schoolId,
    date,
    follows,
    week: week ? spelledWeek(load, week) : null,
    title: title || null,
  }));
  planList(
    load,
    'specialDays',
    await findAll(load, 'specialDays'),
    days,
    records.deleted?.specialDays,
  );
}

/** The named weeks that complete a school's first cycle cover the past. Later ones leave it. */
function weeksApplyFrom({ records, storedSchool, today }: Load): SchoolDate {
  const hadNone = storedSchool?.weekForms.every((form) => form.weeks.length === 0);
  const namesPast = records.weeks?.some(({ date }) => date < mondayOf(today));
  if (!hasCycle(storedSchool) || (hadNone && namesPast)) return EARLIEST;
  const dated = records.school?.validFrom ?? today;
  return dated < today ? dated : today;
}

export async function planWeeks(load: Load): Promise<void> {
  const { schoolId, records } = load;
  if (!isNamed(load, 'weeks') && !changesSchool(load, 'weekForms')) return;
  const stored = await findAll(load, 'weeks');
  const given = (records.weeks ?? []).map(({ date, week }) => ({
    schoolId,
    date,
    week: spelledWeek(load, week),
  }));
  planList(load, 'weeks', stored, given, records.deleted?.weeks);

  const weeks = asPlanned(load.plan, 'weeks', stored)
    .map(({ date, week }) => ({ date, week }))
    .sort((a, b) => compareText(a.date, b.date));
  const named = alteredOn(load.school.weekForms, onwardsFrom(weeksApplyFrom(load)), () => ({
    weeks,
  }));
  const weekForms = alteredOn(named, ALWAYS, (form) => ({
    weeks: form.weeks.filter(({ week }) => form.weekNames.includes(week)),
  }));
  load.school = { ...load.school, weekForms };
}
