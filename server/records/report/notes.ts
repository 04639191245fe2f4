import { groupBy, idsOf } from '@/core/collections';

import { findAll } from '../../db/bulk';
import { classLabel, takersOf } from '../../db/classes';
import { ALWAYS, formOn, nearestForm } from '../../db/spans';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import { newMembers } from '../plan/groups';
import { addNote } from '../plan/plan';
import { plannedForms, plannedStudents, studentNames } from '../plan/planned';
import { slotLabel } from '../plan/slot-forms';

/** Says how far back a move with a date in the past reaches. */
export function noteDatedMoves(load: Load): void {
  const { records, plan, today } = load;
  for (const { index, before, after } of plan.memberships.values()) {
    const row = records.students?.[index ?? -1];
    const [from, to] = [formOn(before, today), formOn(after, today)];
    if (!row?.validFrom || row.validFrom >= today || !from || !to || from.classKey === to.classKey)
      continue;
    const reach =
      to.validFrom < today ? 'on past pages too' : 'today. To move the past too, set corrected';
    addNote(
      load,
      'students',
      index,
      'validFrom',
      `${row.name} moves from ${classLabel(from)} to ${classLabel(to)} ${reach}`,
    );
  }
}

/** Names who joins and who leaves each stored group. */
export async function noteGroups(load: Load): Promise<void> {
  const groups = [...load.plan.slots.values()].map((revision) => ({
    ...revision,
    joined: newMembers(revision.before, revision.after, ALWAYS),
    left: newMembers(revision.after, revision.before, ALWAYS),
  }));
  const nameOf = await studentNames(
    load,
    groups.flatMap(({ joined, left }) => [...joined.keys(), ...left.keys()]),
  );

  for (const { index, after, joined, left } of groups) {
    const form = nearestForm(after, load.today);
    if (!form) continue;
    for (const [id, date] of joined) {
      const past = date < load.today ? ', with its past entries' : `, from ${date}`;
      addNote(load, 'slots', index, 'studentIds', `${nameOf(id)} joins ${slotLabel(form)}${past}`);
    }
    for (const id of left.keys()) {
      const past = after.some((kept) => takersOf(kept)?.includes(id))
        ? 'keeps its earlier entries. If they were never in it, set corrected'
        : 'no longer sees any of its entries';
      addNote(
        load,
        'slots',
        index,
        'studentIds',
        `${nameOf(id)} leaves ${slotLabel(form)} and ${past}`,
      );
    }
  }
}

/** After an export, every class. Otherwise those that the load gives a student or a slot. */
async function classesToCheck(load: Load): Promise<string[]> {
  const { plan, intent } = load;
  const revisions = [...plan.memberships.values(), ...plan.slots.values()];
  const stored = intent.timetable
    ? [...(await findAll(load, 'memberships')), ...(await findAll(load, 'slots'))]
    : [];
  return [...stored, ...revisions.flatMap(({ after }): Tables['memberships'][] => after)].map(
    (form) => form.classKey,
  );
}

/** Names the classes with no students, and the students with no timetable. */
export async function noteUnmatchedClasses(load: Load): Promise<void> {
  const { today } = load;
  const classes = await classesToCheck(load);
  const slots = (await plannedForms(load, 'slots', classes)).filter(
    ({ validTo }) => validTo > today,
  );
  const memberships = await plannedForms(load, 'memberships', classes);
  const students = await plannedStudents(load, idsOf(memberships));
  const members = groupBy(
    memberships.filter(({ id, validTo }) => validTo >= today && students.get(id)?.withdrawn === 0),
    (membership) => membership.classKey,
  );
  const timetabled = new Map(slots.map((slot) => [slot.classKey, classLabel(slot)]));

  const empty = [...timetabled].flatMap(([key, label]) => (members.has(key) ? [] : label));
  if (empty.length > 0)
    addNote(load, 'slots', null, null, `Classes with no students: ${empty.sort().join(', ')}`);
  for (const [key, [first, ...others]] of members) {
    if (!first || timetabled.has(key)) continue;
    const names = [...new Set(idsOf([first, ...others]))].map((id) => students.get(id)?.name);
    addNote(
      load,
      'students',
      null,
      null,
      `No timetable for ${classLabel(first)}: ${names.join(', ')}`,
    );
  }
}
