import { isDeepStrictEqual } from 'node:util';

import type { HistoryTable } from '../../db/histories';
import type { SchoolDetails } from '../../db/school-details';
import type { Tables } from '../../db/tables';
import { MOST_PROBLEMS, problemAt } from '../problems';
import type { LoadResult, WITHDRAWABLE } from '../result';

/** A table comes after those that it refers to. */
export const ROW_TABLES = [
  'teachers',
  'students',
  'accounts',
  'links',
  'deletedLinks',
  'entries',
  'changes',
  'holidays',
  'weeks',
  'specialDays',
  'attendance',
  'remarks',
] as const;
export type RowTable = (typeof ROW_TABLES)[number];

/** The place, from 0, of the document's row that asks for this. Null if no row of the list does. */
type Asked = { index: number | null };
export type Change<Row> = Asked & { before: Row | undefined; after: Row };
export type Revision<Form> = Asked & { before: Form[]; after: Form[] };

export type RowPlans = { [T in RowTable]: { saved: Change<Tables[T]>[]; removed: Tables[T][] } };
export type HistoryPlans = { [T in HistoryTable]: Map<string, Revision<Tables[T]>> };

/** The stored records that one of the document's lists leaves out. */
export type Omission = {
  list: (typeof WITHDRAWABLE)[number];
  leftOut: { id: string; name: string }[];
  isWithdrawn: boolean;
  /** How many records the list is measured against, and how many new ones it brings. */
  stored: number;
  added: number;
  /** How many of those left out were bound to go, as a leaving class is. */
  expected: number;
};

/** Everything that a load would change, and nothing that stays as it is. */
export type Plan = RowPlans &
  HistoryPlans &
  Pick<LoadResult, 'skippedAccounts' | 'notes'> & {
    omissions: Omission[];
    /** By slot, the only students who were ever in its group. */
    correctedGroups: Map<string, Pick<Tables['slots'], 'studentIds'>>;
    /** The remarks that are unread again. */
    rewrittenRemarks: Set<string>;
  };

type Planned = { plan: Plan; school: SchoolDetails; storedSchool: SchoolDetails | undefined };

export function emptyPlan(): Plan {
  const rowPlans = ROW_TABLES.map((table) => [table, { saved: [], removed: [] }]);
  return {
    ...(Object.fromEntries(rowPlans) as RowPlans),
    memberships: new Map(),
    slots: new Map(),
    omissions: [],
    correctedGroups: new Map(),
    rewrittenRemarks: new Set(),
    skippedAccounts: [],
    notes: [],
  };
}

export function addNote({ plan }: Planned, ...note: Parameters<typeof problemAt>): void {
  const problem = problemAt(...note);
  if (problem.row === null || plan.notes.length < MOST_PROBLEMS) plan.notes.push(problem);
}

/** Each row that the plan touches, as it was and as it will be. */
export function touchedRows<T extends RowTable>(plan: RowPlans, table: T): Tables[T][] {
  const { saved, removed } = plan[table];
  return [
    ...removed,
    ...saved.flatMap(({ before, after }) => (before ? [before, after] : [after])),
  ];
}

export function touches(plan: RowPlans, table: RowTable): boolean {
  return plan[table].saved.length + plan[table].removed.length > 0;
}

/** In that field, or with none in any. */
export function changesSchool(
  { school, storedSchool }: Planned,
  field?: keyof SchoolDetails,
): boolean {
  return field
    ? !isDeepStrictEqual(storedSchool?.[field], school[field])
    : !isDeepStrictEqual(storedSchool, school);
}

/** Whether it changes which days run, and with whose timetable, for the school at large. */
export function changesCalendar(load: Planned): boolean {
  return (
    changesSchool(load, 'years') ||
    changesSchool(load, 'weekForms') ||
    touches(load.plan, 'holidays') ||
    touches(load.plan, 'specialDays')
  );
}

export function changesAnything(load: Planned): boolean {
  const { plan } = load;
  const revised = plan.memberships.size + plan.slots.size;
  return revised > 0 || changesSchool(load) || ROW_TABLES.some((table) => touches(plan, table));
}
