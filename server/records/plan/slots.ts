import type { SchoolDate } from '@/core/api/common';
import { groupBy } from '@/core/collections';
import { addDays } from '@/core/schedule/calendar';

import { findRows } from '../../db/bulk';
import { classKey } from '../../db/classes';
import { findHistories } from '../../db/histories';
import { EARLIEST, LATEST, onwardsFrom } from '../../db/spans';
import type { Load } from '../context';
import type { Row } from '../document';
import { historyOf, revise, sameHistory, without } from '../history';
import { lacksColumn, numbered } from './compare';
import type { Numbered } from './compare';
import { keepEmptiedGroups, settleGroupPasts } from './groups';
import { speaksFrom } from './omissions';
import { contentOf, isFromExport } from './slot-forms';
import type { SlotForm } from './slot-forms';
import { planEnd, planWithdrawals } from './slot-withdrawals';
import { keepWrittenLessons } from './written-today';

type SlotRow = Numbered<Row<'slots'>>;

/** The classes that have a timetable, of those that get a new slot. */
async function findTimetabled(load: Load, newRows: SlotRow[]): Promise<Set<string>> {
  const slots = await findRows(load, 'slots', 'classKey', newRows.map(classKey));
  return new Set(slots.map((slot) => slot.classKey));
}

/** This year's rows go on arriving after next year's timetable has, and must not undo it. */
function keepingNextYear(
  { school }: Load,
  before: SlotForm[],
  after: SlotForm[],
  from: SchoolDate,
): SlotForm[] {
  const next = school.years.find((year) => year.academicYearStart > from)?.academicYearStart;
  const yearEnd = school.years.findLast((year) => year.academicYearStart <= from)?.academicYearEnd;
  const turns =
    next &&
    yearEnd &&
    before.some(({ validTo }) => yearEnd <= validTo && from <= validTo && validTo < next);
  if (!turns) return after;
  const planned = without(before, { validFrom: EARLIEST, validTo: addDays(next, -1) });
  return historyOf([...without(after, onwardsFrom(next)), ...planned]);
}

function revised(
  load: Load,
  rows: SlotRow[],
  before: SlotForm[],
  timetabled: Set<string>,
): SlotForm[] {
  const { today, intent } = load;
  // A slot added to a timetable in use must not turn up on its past pages.
  const reachesBack = before.length === 0 && !rows.some((row) => timetabled.has(classKey(row)));
  const replaces = rows.every((row) => isFromExport(load, row));
  // An export is dated, so that it also replaces what an earlier one planned.
  const exportStart = replaces ? (intent.timetable?.from ?? (reachesBack ? null : today)) : null;
  const statements = rows.map((row) => ({
    content: contentOf(load, row, before),
    validFrom: row.validFrom ?? exportStart,
    validTo: row.validTo,
  }));
  const lastDate = statements
    .flatMap(({ validFrom, validTo }) => [validFrom, validTo])
    .reduce<SchoolDate>((last, date) => (date && date > last ? date : last), today);
  const after = keepingNextYear(
    load,
    before,
    revise(before, statements, { today, reachesBack }),
    lastDate,
  );

  const end = before.at(-1)?.validTo ?? LATEST;
  const keepsEnd =
    !replaces &&
    lacksColumn(load, 'slots', 'validTo') &&
    end !== LATEST &&
    end > speaksFrom(load, rows);
  return keepsEnd ? without(after, onwardsFrom(addDays(end, 1))) : after;
}

function dropUnchanged({ plan }: Load): void {
  for (const [id, { before, after }] of plan.slots)
    if (sameHistory(before, after)) plan.slots.delete(id);
}

export async function planSlots(load: Load): Promise<void> {
  const { records, plan, today } = load;
  const rows = numbered(records.slots);
  const rowsById = groupBy(rows, (row) => row.id);
  const deleted = records.deleted?.slots ?? [];
  const stored = await findHistories(load, 'slots', [...rowsById.keys(), ...deleted]);
  const timetabled = await findTimetabled(
    load,
    rows.filter(({ id }) => !stored.has(id)),
  );

  await keepEmptiedGroups(load, rows, stored);
  for (const id of deleted) planEnd(load, id, stored.get(id) ?? [], today);
  for (const [id, own] of rowsById) {
    const before = stored.get(id) ?? [];
    plan.slots.set(id, {
      index: own[0]?.index ?? null,
      before,
      after: revised(load, own, before, timetabled),
    });
  }
  settleGroupPasts(load, rowsById);
  dropUnchanged(load);
  if (!records.slots) return;

  await planWithdrawals(load, rows, 'export');
  await planWithdrawals(load, rows, 'office');
  await keepWrittenLessons(load, rowsById);
  dropUnchanged(load);
}
