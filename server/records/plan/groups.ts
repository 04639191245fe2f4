import { addDays } from '@/core/schedule/calendar';

import { isTakenBy, storedTakers, takersOf } from '../../db/classes';
import type { Histories } from '../../db/histories';
import { EARLIEST, nearestForm, overlap } from '../../db/spans';
import type { Span } from '../../db/tables';
import type { Load } from '../context';
import type { Row } from '../document';
import { alteredOn } from '../history';
import type { Revision } from './plan';
import { plannedStudents } from './planned';
import { keepsGroup } from './slot-forms';
import type { SlotForm } from './slot-forms';

type Audience = Pick<SlotForm, 'studentIds'>;

/** Those who are in both. */
export function narrowed(a: Audience, b: Audience): Audience {
  const others = takersOf(b);
  return { studentIds: storedTakers(takersOf(a)?.filter((id) => isTakenBy(others, id)) ?? others) };
}

/** Entries from before a slot began go by its first form. */
function reachOf(form: Span, index: number): Span {
  return index > 0 ? form : { ...form, validFrom: EARLIEST };
}

/** The students whom `after` names on dates when `before` shut them out, each with the first. */
export function newMembers(
  before: SlotForm[],
  after: SlotForm[],
  within: Span,
): Map<string, string> {
  const joined = new Map<string, string>();
  for (const form of after) {
    for (const [i, old] of before.entries()) {
      const shared = overlap(form, reachOf(old, i));
      const dates = shared && overlap(shared, within);
      if (!dates) continue;
      const takers = takersOf(old);
      for (const id of takersOf(form) ?? []) {
        if (!isTakenBy(takers, id) && !joined.has(id)) joined.set(id, dates.validFrom);
      }
    }
  }
  return joined;
}

/**
 * A newcomer joins from today, since an export may date every row from the start of the year.
 * A row that makes it another group altogether is left for the rules to refuse.
 */
function closePast({ today }: Load, revision: Revision<SlotForm>): void {
  revision.before.forEach((old, i) => {
    const past = overlap(reachOf(old, i), { validFrom: EARLIEST, validTo: addDays(today, -1) });
    if (!past) return;
    revision.after = alteredOn(revision.after, past, (form) => {
      const kept = narrowed(form, old);
      const keepsOne = takersOf(kept)?.length !== 0 || takersOf(old)?.length === 0;
      return form.studentIds && form.subject === old.subject && keepsOne ? kept : {};
    });
  });
}

/** A file has only an empty cell for a group whose last student has left. The group stays closed. */
export async function keepEmptiedGroups(
  load: Load,
  rows: Row<'slots'>[],
  stored: Histories<'slots'>,
): Promise<void> {
  const emptied = rows.flatMap((row) => {
    const form =
      !row.studentIds &&
      !row.wholeClass &&
      nearestForm(stored.get(row.id) ?? [], row.validFrom ?? load.today);
    const members = form && takersOf(form);
    return members ? { row, members } : [];
  });
  const students = await plannedStudents(
    load,
    emptied.flatMap(({ members }) => members),
  );
  for (const { row, members } of emptied) {
    if (members.every((id) => students.get(id)?.withdrawn !== 0)) row.studentIds = members;
  }
}

/** Only a row that says `corrected` gives a group's past to a student, or takes all of it back. */
export function settleGroupPasts(load: Load, rowsById: Map<string, Row<'slots'>[]>): void {
  const { plan, today } = load;
  for (const [slotId, rows] of rowsById) {
    const revision = plan.slots.get(slotId);
    if (revision && rows.every((row) => keepsGroup(load, row))) {
      for (const old of revision.before) {
        revision.after = alteredOn(revision.after, old, () => ({ studentIds: old.studentIds }));
      }
    }
    if (!revision || !rows.some((row) => row.studentIds)) continue;
    const corrections = rows.filter((row) => row.corrected);
    if (corrections.length === 0) closePast(load, revision);
    for (const { studentIds, validFrom } of corrections) {
      const earlier = { validFrom: EARLIEST, validTo: validFrom ?? today };
      const group = { studentIds: storedTakers(studentIds) };
      revision.after = alteredOn(revision.after, earlier, (form) => narrowed(form, group));
      plan.correctedGroups.set(slotId, group);
    }
  }
}
