import { byId, idsOf, sameFields } from '@/core/collections';
import { addDays, appliesOn } from '@/core/schedule/calendar';

import { findRows, removeRows } from '../../db/bulk';
import { classKey } from '../../db/classes';
import { findHistories } from '../../db/histories';
import type { Tables } from '../../db/tables';
import { instant } from '../../db/time';
import { inParts, referencesTo, saveChanges } from '../context';
import type { Change, Load } from '../context';
import type { Row } from '../document';
import { NEWS_DAYS } from '../effects';
import { placeEntry } from './entry-placement';
import type { Placement } from './entry-placement';

type Entry = Tables['entries'];

/** Of fixed width, so that it sorts as text: when it was written, which load, which row. */
function arrivalOf(writtenAt: string, sequence: number, index: number): string {
  return writtenAt + String(sequence).padStart(10, '0') + String(index).padStart(8, '0');
}

function entryOf(
  load: Load,
  row: Row<'entries'>,
  index: number,
  placement: Placement,
  stored: Entry | undefined,
): Entry {
  const content = {
    schoolId: load.schoolId,
    id: row.id,
    ...placement,
    slotId: row.slotId ?? null,
    date: row.date,
    subject: row.subject ?? null,
    topic: row.topic,
    homework: row.homework?.trim() ? row.homework : null,
    homeworkDue: row.homeworkDue ?? null,
    test: row.test ? (1 as const) : (0 as const),
    teacherId: row.teacherId ?? null,
  };
  const unchangedSince = stored && sameFields(content, stored) ? stored.updatedAt : undefined;
  const updatedAt = instant(row.updatedAt ?? unchangedSince ?? load.now);
  return {
    ...content,
    updatedAt,
    arrival: stored?.arrival ?? arrivalOf(updatedAt, load.sequence, index),
  };
}

function noteEffects({ effects, today, year }: Load, changes: Change<Entry>[]): void {
  const recent = { validFrom: addDays(today, -NEWS_DAYS), validTo: today };
  for (const { before, after } of changes) {
    if (before) effects.classes.add(classKey(before));
    effects.classes.add(classKey(after));
    const isNews = appliesOn(recent, after.date) && appliesOn(year, after.date);
    if (isNews && after.homework && !before?.homework) effects.newHomework.push(after);
  }
}

export async function loadEntries(load: Load): Promise<void> {
  const { entries: rows = [], deleted } = load.records;
  const removed = await removeRows(load, 'entries', 'id', deleted?.entries ?? []);
  load.result.counts.entries.removed = removed.length;
  for (const entry of removed) load.effects.classes.add(classKey(entry));
  if (rows.length === 0) return;

  const isTeacher = await referencesTo(load, 'teachers');
  const slots = await findHistories(
    load,
    'slots',
    rows.flatMap((row) => row.slotId ?? []),
  );

  await inParts(load, 'entries', rows, async (part, firstIndex) => {
    const stored = await findRows(load, 'entries', 'id', idsOf(part));
    const storedById = byId(stored);
    const entries = part.flatMap((row, offset) => {
      const index = firstIndex + offset;
      const before = storedById.get(row.id);
      isTeacher('entries', index, 'teacherId', row.teacherId);
      const placement = placeEntry(load, row, index, slots.get(row.slotId ?? '') ?? [], before);
      return placement ? entryOf(load, row, index, placement, before) : [];
    });
    noteEffects(load, await saveChanges(load, 'entries', stored, entries));
  });
}
