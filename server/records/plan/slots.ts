import type { SchoolDate } from '@/core/api/common';
import { groupBy, idsOf } from '@/core/collections';
import { addDays } from '@/core/schedule/calendar';

import { findAll, findRows } from '../../db/bulk';
import { classKey } from '../../db/classes';
import { findHistories, historiesOf } from '../../db/histories';
import { yearOn } from '../../db/school-details';
import { formOn, LATEST, onwardsFrom } from '../../db/spans';
import type { Load } from '../context';
import type { Row } from '../document';
import { revise, sameHistory, without } from '../history';
import { lacksColumn, numbered } from './compare';
import type { Numbered } from './compare';
import { correctGroups } from './groups';
import { planOmission, speaksFrom } from './omissions';
import { contentOf, isExported, slotLabel } from './slot-forms';
import type { SlotForm } from './slot-forms';
import { keepWrittenLessons } from './written-today';

export type SlotRow = Numbered<Row<'slots'>>;

/** The classes that have a timetable, of those that get a new slot. */
async function findTimetabled(load: Load, newRows: SlotRow[]): Promise<Set<string>> {
  const slots = await findRows(load, 'slots', 'classKey', newRows.map(classKey));
  return new Set(slots.map((slot) => slot.classKey));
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
  const replaces = intent.timetable && rows.every(({ id }) => isExported(id));
  // An export is dated, so that it also replaces what an earlier one planned.
  const exportStart = replaces ? (intent.timetable?.from ?? (reachesBack ? null : today)) : null;
  const statements = rows.map((row) => ({
    content: contentOf(load, row, before),
    validFrom: row.validFrom ?? exportStart,
    validTo: row.validTo,
  }));
  const after = revise(before, statements, { today, reachesBack });

  const end = before.at(-1)?.validTo ?? LATEST;
  const keepsEnd =
    !replaces &&
    lacksColumn(load, 'slots', 'validTo') &&
    end !== LATEST &&
    end > speaksFrom(load, rows);
  return keepsEnd ? without(after, onwardsFrom(addDays(end, 1))) : after;
}

function planEnd(load: Load, id: string, before: SlotForm[], from: SchoolDate): void {
  load.plan.slots.set(id, { index: null, before, after: without(before, onwardsFrom(from)) });
}

/** An export stands for the slots of the last export, and the office's rows for its own. */
async function planWithdrawals(load: Load, allRows: SlotRow[], ofExport: boolean): Promise<void> {
  const { intent, plan, school, today } = load;
  const rows = allRows.filter(({ id }) => isExported(id) === ofExport);
  if (ofExport ? !intent.timetable : rows.length === 0 && intent.timetable) return;
  const from = ofExport ? (intent.timetable?.from ?? today) : speaksFrom(load, rows);
  const { academicYearStart } = yearOn(school, from);
  // The office's list may leave out what it has planned for later.
  const currentOf = (forms: SlotForm[]): SlotForm | undefined =>
    ofExport
      ? forms.find(({ validTo }) => validTo >= from && (validTo !== today || from < today))
      : formOn(
          forms.at(-1)?.validTo === today ? [] : forms,
          from > academicYearStart ? from : academicYearStart,
        );

  const named = new Set(idsOf(rows));
  const withdrawn = await planOmission(load, {
    list: 'slots',
    named,
    repeated: [...named].filter((id) => !plan.slots.has(id)).length,
    omitted: ofExport ? 'withdraw' : intent.omitted,
    findCurrent: async () =>
      [...historiesOf(await findAll(load, 'slots'))].flatMap(([id, forms]) => {
        const current = isExported(id) === ofExport && currentOf(forms);
        return current ? { id, forms, current } : [];
      }),
    nameOf: ({ current }) => slotLabel(current),
  });
  for (const { id, forms } of withdrawn) planEnd(load, id, forms, from);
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

  for (const id of deleted) planEnd(load, id, stored.get(id) ?? [], today);
  for (const [id, own] of rowsById) {
    const before = stored.get(id) ?? [];
    plan.slots.set(id, {
      index: own[0]?.index ?? null,
      before,
      after: revised(load, own, before, timetabled),
    });
  }
  await correctGroups(load, rowsById);
  dropUnchanged(load);
  if (!records.slots) return;

  await planWithdrawals(load, rows, true);
  await planWithdrawals(load, rows, false);
  await keepWrittenLessons(load, rowsById);
  dropUnchanged(load);
}
