import { chunksOf } from '@/core/collections';

import { findRows } from '../../db/bulk';
import { classKey, classLabel, inClass } from '../../db/classes';
import type { NamedClass } from '../../db/classes';
import { formOn, nearestForm } from '../../db/spans';
import type { InClass, Tables } from '../../db/tables';
import type { Load } from '../context';
import type { Row } from '../document';
import { keepingAbsent, lacksColumn, planSave } from './compare';
import { narrowed } from './groups';
import { candidatesFor, describeAmbiguity, namesPeriod } from './lesson-names';
import type { LessonsOfClass } from './lesson-names';
import type { SlotForm } from './slot-forms';

type Entry = Tables['entries'];
/** Who sees an entry, and under which subject unless it names its own. */
export type Placement = InClass & Pick<Entry, 'slotSubject' | 'studentIds'>;
export type GivenEntry = { row: Row<'entries'>; index: number; stored: Entry | undefined };

const SLOTS_AT_A_TIME = 100;

function placementIn({ className, section, classKey, subject, studentIds }: SlotForm): Placement {
  return { className, section, classKey, slotSubject: subject, studentIds };
}

/** The group of an entry on a date when its slot has no form. */
function asCorrected(
  { plan }: Load,
  slotId: string | null,
  studentIds: string | null,
): Pick<Entry, 'studentIds'> {
  return narrowed({ studentIds }, plan.correctedGroups.get(slotId ?? '') ?? { studentIds });
}

/** The slot that the row names, by its id or by its class and period. */
export function slotIdOf(
  load: Load,
  { row, index, stored }: GivenEntry,
  lessonsOf: LessonsOfClass,
): string | null {
  if (row.slotId) return row.slotId;
  if (!namesPeriod(row))
    return stored && lacksColumn(load, 'entries', 'slotId') ? stored.slotId : null;

  const candidates = candidatesFor(row, lessonsOf);
  const ids = candidates.map(({ slot }) => slot.id);
  // A later holiday or parallel course does not unsettle an entry that has its lesson.
  const settled =
    stored?.date === row.date && stored.classKey === classKey(row) ? stored.slotId : null;
  if (ids.length === 0 || (settled && ids.includes(settled))) return settled;
  if (ids.length > 1) load.problems.add('entries', index, 'period', describeAmbiguity(candidates));
  return ids[0] ?? null;
}

/** A row may give only a part of its slot's class. */
function fitsClass({ className, section }: NamedClass, form: InClass): boolean {
  if (!className && !section) return true;
  const key = classKey({ className, section });
  if (key === form.classKey) return true;
  return className
    ? !section && form.classKey.startsWith(`${key} `)
    : form.classKey.endsWith(` ${key}`);
}

/**
 * By the slot's form on the entry's date. Where the slot has none, by what the entry had before or
 * else by the nearest form, so that a group's entries never fall open to the whole class.
 * Reports the row and returns undefined if its class cannot be told.
 */
export function placeEntry(
  load: Load,
  { row, index, stored }: GivenEntry,
  slotId: string | null,
  forms: readonly SlotForm[],
): Placement | undefined {
  const form = formOn(forms, row.date);
  if (form) {
    // An export gives its old entries the name that their class has now.
    const isRepeat = stored?.slotId === slotId && stored.date === row.date;
    if ((isRepeat ? forms : [form]).some((one) => fitsClass(row, one))) return placementIn(form);
    const wrong = fitsClass({ className: row.className }, form) ? 'section' : 'className';
    load.problems.add(
      'entries',
      index,
      wrong,
      `Differs from its slot's class, which is ${classLabel(form)}`,
    );
    return undefined;
  }

  const nearest = nearestForm(forms, row.date);
  const known = slotId && stored?.slotId === slotId ? stored : nearest && placementIn(nearest);
  const given = keepingAbsent<NamedClass>(load, 'entries', row, known ?? stored, {
    className: row.className,
    section: row.section,
  });
  const className = given.className ?? known?.className;
  if (!className) {
    const reason = slotId ? `there is no slot "${slotId}"` : 'there is no slotId';
    load.problems.add(
      'entries',
      index,
      'className',
      `Is required, with section, because ${reason}`,
    );
    return undefined;
  }
  return {
    ...inClass(
      known && fitsClass(row, known)
        ? known
        : { className, section: given.section ?? known?.section },
    ),
    slotSubject: known?.slotSubject ?? null,
    ...asCorrected(load, slotId, known?.studentIds ?? null),
  };
}

/** Places anew the stored entries of slots that change. */
export async function followSlots(load: Load): Promise<void> {
  const { plan, records } = load;
  let named: Set<string> | undefined;
  const slotIds = new Set([...plan.slots.keys(), ...plan.correctedGroups.keys()]);
  for (const ids of chunksOf([...slotIds], SLOTS_AT_A_TIME)) {
    for (const entry of await findRows(load, 'entries', 'slotId', ids)) {
      named ??= new Set([...(records.entries ?? []), ...plan.entries.removed].map(({ id }) => id));
      const form = formOn(plan.slots.get(entry.slotId ?? '')?.after ?? [], entry.date);
      const placed = form ? placementIn(form) : asCorrected(load, entry.slotId, entry.studentIds);
      if (!named.has(entry.id)) planSave(load, 'entries', null, entry, { ...entry, ...placed });
    }
  }
}
