import { byId, groupBy } from '@/core/collections';

import { findRows } from '../../db/bulk';
import { findHistories } from '../../db/histories';
import type { Histories, HistoryTable } from '../../db/histories';
import { findCalendarRows, findLessonRows } from '../../db/schedules';
import type { CalendarRows, LessonRows } from '../../db/schedules';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import { asPlanned } from './compare';
import type { HistoryPlans } from './plan';

// What is stored, seen through the plan.

/** The rows that `scheduleOf` needs for some of the classes that were read. */
export type RowsOfClasses = (classKeys: Iterable<string>) => CalendarRows & LessonRows;

export async function plannedStudents(
  load: Load,
  ids: Iterable<string>,
): Promise<Map<string, Tables['students']>> {
  return byId(asPlanned(load.plan, 'students', await findRows(load, 'students', 'id', ids)));
}

export async function studentNames(
  load: Load,
  ids: Iterable<string>,
): Promise<(id: string) => string> {
  const students = await plannedStudents(load, ids);
  return (id) => students.get(id)?.name ?? `"${id}"`;
}

export async function plannedHistories<T extends HistoryTable>(
  load: Load,
  table: T,
  ids: Iterable<string>,
): Promise<Histories<T>> {
  const plans: HistoryPlans = load.plan;
  const histories = await findHistories(load, table, ids);
  for (const [id, { after }] of plans[table]) histories.set(id, after);
  return histories;
}

/** The memberships or slots of those classes. */
export async function plannedForms<T extends HistoryTable>(
  load: Load,
  table: T,
  classKeys: Iterable<string>,
): Promise<Tables[T][]> {
  const plans: HistoryPlans = load.plan;
  const classes = new Set(classKeys);
  const stored = await findRows(load, table, 'classKey', classes);
  const revised = [...plans[table].values()].flatMap(({ after }) => after);
  return [
    ...stored.filter(({ id }) => !plans[table].has(id)),
    ...revised.filter(({ classKey }) => classes.has(classKey)),
  ];
}

function byClass(calendar: CalendarRows, lessons: LessonRows): RowsOfClasses {
  const slotsByClass = groupBy(lessons.slots, (slot) => slot.classKey);
  const changesBySlot = groupBy(lessons.changes, (change) => change.slotId);
  return (classKeys) => {
    const slots = [...new Set(classKeys)].flatMap((key) => slotsByClass.get(key) ?? []);
    const ids = new Set(slots.map((slot) => slot.id));
    return { ...calendar, slots, changes: [...ids].flatMap((id) => changesBySlot.get(id) ?? []) };
  };
}

export async function storedTimetables(load: Load, classKeys: string[]): Promise<RowsOfClasses> {
  const calendar = await findCalendarRows(load, load.storedSchool ?? load.school);
  return byClass(calendar, await findLessonRows(load, classKeys));
}

export async function plannedTimetables(load: Load, classKeys: string[]): Promise<RowsOfClasses> {
  const { plan } = load;
  const { weekForms, holidays, specialDays } = await findCalendarRows(load, load.school);
  const slots = await plannedForms(load, 'slots', classKeys);
  const changes = await findRows(
    load,
    'changes',
    'slotId',
    slots.map((slot) => slot.id),
  );
  return byClass(
    {
      weekForms,
      holidays: asPlanned(plan, 'holidays', holidays),
      specialDays: asPlanned(plan, 'specialDays', specialDays),
    },
    { slots, changes: asPlanned(plan, 'changes', changes) },
  );
}
