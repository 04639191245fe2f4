import { groupBy } from '@/core/collections';
import { addDays } from '@/core/schedule/calendar';

import { findRows } from '../../db/bulk';
import { isTakenBy, storedTakers, takersOf } from '../../db/classes';
import type { Histories } from '../../db/histories';
import { EARLIEST, nearestForm, onwardsFrom, overlap } from '../../db/spans';
import type { Span, Tables } from '../../db/tables';
import type { Load } from '../context';
import type { Row } from '../document';
import { alteredOn } from '../history';
import { planSave } from './compare';
import type { Revision } from './plan';
import { plannedStudents } from './planned';
import type { SlotForm } from './slot-forms';

type Audience = Pick<SlotForm, 'studentIds'>;

/** Within this time a weekly slot has not come round again. */
const UNDO_DAYS = 7;

/** Those who are in both. */
export function narrowed(a: Audience, b: Audience): Audience {
  const others = takersOf(b);
  return { studentIds: storedTakers(takersOf(a)?.filter((id) => isTakenBy(others, id)) ?? others) };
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
      // Entries from before a slot began go by its first form.
      const shared = overlap(form, i > 0 ? old : { ...old, validFrom: EARLIEST });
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

/** A student who is put into a group's past and taken out again within days was never in it. */
function undoBackdating(
  load: Load,
  revision: Revision<SlotForm>,
  members: Tables['backdatedMembers'][],
): void {
  const { today, plan } = load;
  const takes = (forms: SlotForm[], id: string): boolean =>
    isTakenBy(takersOf(nearestForm(forms, today) ?? { studentIds: null }), id);
  for (const member of members) {
    const { studentId, validFrom, loadedOn } = member;
    const isTakenOut = takes(revision.before, studentId) && !takes(revision.after, studentId);
    if (!isTakenOut || loadedOn <= addDays(today, -UNDO_DAYS)) continue;
    revision.after = alteredOn(revision.after, onwardsFrom(validFrom), (form) => ({
      studentIds: storedTakers(takersOf(form)?.filter((id) => id !== studentId)),
    }));
    plan.backdatedMembers.removed.push(member);
  }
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

/** Takes a group's past back from those who were in it by mistake. */
export async function correctGroups(
  load: Load,
  rowsById: Map<string, Row<'slots'>[]>,
): Promise<void> {
  const { schoolId, plan, today } = load;
  const groups = [...rowsById].filter(([, rows]) => rows.some((row) => row.studentIds));
  const backdated = groupBy(
    await findRows(
      load,
      'backdatedMembers',
      'slotId',
      groups.map(([id]) => id),
    ),
    (member) => member.slotId,
  );
  for (const [slotId, rows] of groups) {
    const revision = plan.slots.get(slotId);
    if (!revision) continue;
    const members = backdated.get(slotId) ?? [];
    if (!rows.some((row) => row.validFrom)) undoBackdating(load, revision, members);
    for (const { corrected, studentIds, validFrom } of rows) {
      if (!corrected) continue;
      const earlier = { validFrom: EARLIEST, validTo: validFrom ?? today };
      const group = { studentIds: storedTakers(studentIds) };
      revision.after = alteredOn(revision.after, earlier, (form) => narrowed(form, group));
      plan.correctedGroups.set(slotId, group);
    }

    const past = { validFrom: EARLIEST, validTo: addDays(today, -1) };
    for (const [studentId, validFrom] of newMembers(revision.before, revision.after, past)) {
      const before = members.find((member) => member.studentId === studentId);
      planSave(load, 'backdatedMembers', revision.index, before, {
        schoolId,
        slotId,
        studentId,
        validFrom,
        loadedOn: today,
      });
    }
  }
}
