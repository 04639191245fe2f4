import { byId, idsOf, sameFields } from '@/core/collections';

import { findRows } from '../../db/bulk';
import type { Histories } from '../../db/histories';
import { formOn } from '../../db/spans';
import type { Tables } from '../../db/tables';
import { instant } from '../../db/time';
import type { Load } from '../context';
import { flagOf, inParts, keepingAbsent, planSave } from './compare';
import { followSlots, placeEntry, slotIdOf } from './entry-placement';
import type { GivenEntry, Placement } from './entry-placement';
import { namesPeriod, otherSubject, plannedLessons } from './lesson-names';
import { plannedHistories } from './planned';

type Entry = Tables['entries'];

/** Of fixed width, so that it sorts as text: when it was written, which load, which row. */
function arrivalOf(writtenAt: string, sequence: number, index: number): string {
  return writtenAt + String(sequence).padStart(10, '0') + String(index).padStart(8, '0');
}

function entryOf(
  load: Load,
  { row, index, stored }: GivenEntry,
  slotId: string | null,
  placement: Placement,
  subject: string | null,
): Entry {
  const homework = load.plainText(row.homework ?? '');
  const entry = keepingAbsent<Entry>(load, 'entries', row, stored, {
    schoolId: load.schoolId,
    id: row.id,
    slotId,
    date: row.date,
    subject,
    topic: load.plainText(row.topic ?? ''),
    homework: homework.trim() ? homework : null,
    homeworkDue: row.homeworkDue ?? null,
    test: flagOf(row.test),
    teacherId: row.teacherId ?? null,
    updatedAt: stored?.updatedAt ?? '',
    arrival: stored?.arrival ?? '',
    stamp: stored?.stamp ?? 0,
    ...placement,
  });
  // Its lesson decides these, whichever columns the file has.
  Object.assign(entry, placement, { slotId });
  if (row.updatedAt || !stored || !sameFields(entry, stored))
    entry.updatedAt = instant(row.updatedAt ?? load.now);
  entry.arrival ||= arrivalOf(entry.updatedAt, load.sequence, index);
  return entry;
}

function planEntry(
  load: Load,
  given: GivenEntry,
  slotId: string | null,
  slots: Histories<'slots'>,
): void {
  const { row, index, stored } = given;
  const forms = slots.get(slotId ?? '') ?? [];
  const placement = placeEntry(load, given, slotId, forms);
  if (!placement) return;
  const subject = namesPeriod(row)
    ? otherSubject(row, formOn(forms, row.date))
    : (row.subject ?? null);
  planSave(load, 'entries', index, stored, entryOf(load, given, slotId, placement, subject));
}

export async function planEntries(load: Load): Promise<void> {
  const { entries: rows = [], deleted } = load.records;
  load.plan.entries.removed = await findRows(load, 'entries', 'id', deleted?.entries ?? []);
  await followSlots(load);

  const lessonsOf = await plannedLessons(load, rows.filter(namesPeriod));
  const slots: Histories<'slots'> = new Map();
  await inParts(load, 'entries', rows, async (part, firstIndex) => {
    const stored = byId(await findRows(load, 'entries', 'id', idsOf(part)));
    const entries = part.map((row, offset) => {
      const given = { row, index: firstIndex + offset, stored: stored.get(row.id) };
      return { given, slotId: slotIdOf(load, given, lessonsOf) };
    });
    const unread = entries.flatMap(({ slotId }) => (slotId && !slots.has(slotId) ? slotId : []));
    for (const [id, forms] of await plannedHistories(load, 'slots', unread)) slots.set(id, forms);
    for (const { given, slotId } of entries) planEntry(load, given, slotId, slots);
  });
}
