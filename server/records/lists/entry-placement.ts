import { chunksOf, sameFields } from '@/core/collections';

import { findRows, saveRows } from '../../db/bulk';
import { classKey, inClass } from '../../db/classes';
import type { Histories } from '../../db/histories';
import { formOn, nearestForm } from '../../db/spans';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import type { Row } from '../document';

type Entry = Tables['entries'];
type Slot = Tables['slots'];
/** Who sees an entry, and under which subject unless it names its own. */
export type Placement = Pick<
  Entry,
  'className' | 'section' | 'classKey' | 'slotSubject' | 'studentIds'
>;

const SLOTS_AT_A_TIME = 100;

function placementIn({ className, section, classKey, subject, studentIds }: Slot): Placement {
  return { className, section, classKey, slotSubject: subject, studentIds };
}

/**
 * By the slot's form on the entry's date. Where the slot has none, by what the entry had before or
 * else by the nearest form, so that an elective's entries never fall open to the whole class.
 * Reports the row and returns undefined if its class cannot be told.
 */
export function placeEntry(
  { problems }: Load,
  row: Row<'entries'>,
  index: number,
  forms: readonly Slot[],
  stored: Entry | undefined,
): Placement | undefined {
  const form = formOn(forms, row.date);
  if (form) {
    const wrong = (['className', 'section'] as const).find(
      (field) => row[field] && row[field] !== form[field],
    );
    if (!wrong) return placementIn(form);
    problems.add('entries', index, wrong, `Differs from its slot's, which is "${form[wrong]}"`);
    return undefined;
  }

  const nearest = nearestForm(forms, row.date);
  const known =
    row.slotId && stored?.slotId === row.slotId ? stored : nearest && placementIn(nearest);
  const className = row.className ?? known?.className;
  if (!className) {
    const reason = row.slotId ? `there is no slot "${row.slotId}"` : 'there is no slotId';
    problems.add('entries', index, 'className', `Is required, with section, because ${reason}`);
    return undefined;
  }
  return {
    ...inClass({ className, section: row.section ?? known?.section ?? '' }),
    slotSubject: known?.slotSubject ?? null,
    studentIds: known?.studentIds ?? null,
  };
}

/** Places the stored entries of slots that changed anew, on the dates when the slot has a form. */
export async function followSlots(load: Load, slots: Histories<'slots'>): Promise<void> {
  for (const ids of chunksOf([...slots.keys()], SLOTS_AT_A_TIME)) {
    const moved: Entry[] = [];
    for (const entry of await findRows(load, 'entries', 'slotId', ids)) {
      const form = formOn(slots.get(entry.slotId ?? '') ?? [], entry.date);
      const placed = form ? { ...entry, ...placementIn(form) } : entry;
      if (sameFields(entry, placed)) continue;
      load.effects.classes.add(classKey(entry));
      moved.push(placed);
    }
    await saveRows(load, 'entries', moved);
  }
}
