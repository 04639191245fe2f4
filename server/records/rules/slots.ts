import { groupBy, idsOf } from '@/core/collections';

import { findAll } from '../../db/bulk';
import { classLabel, takersOf } from '../../db/classes';
import { oneDay, onwardsFrom, overlap } from '../../db/spans';
import type { Span } from '../../db/tables';
import type { Load } from '../context';
import { addNote, changesSchool } from '../plan/plan';
import { plannedForms, plannedHistories, studentNames } from '../plan/planned';
import { coincide, slotLabel } from '../plan/slot-forms';
import type { SlotForm } from '../plan/slot-forms';
import { listed } from '../problems';

/** A week that the cycle lacks never comes, so its lessons would vanish. */
async function judgeWeekNames(load: Load): Promise<void> {
  const { school, plan, problems, today } = load;
  const isKnown = (week: string | null, dates: Span | undefined): boolean =>
    !week ||
    !dates ||
    school.weekForms.some((form) => overlap(form, dates) && form.weekNames.includes(week));
  const describe = (week: string | null): string =>
    `"${week}" is not one of the school's weekNames on its dates`;

  for (const { index, after } of plan.specialDays.saved) {
    if (!isKnown(after.week, oneDay(after.date)))
      problems.add('specialDays', index, 'week', describe(after.week));
  }
  for (const { index, after } of plan.weeks.saved) {
    if (!isKnown(after.week, onwardsFrom(after.date)))
      problems.add('weeks', index, 'week', describe(after.week));
  }
  // A lesson that is written up today keeps its form until tomorrow.
  const isLost = (form: SlotForm): boolean =>
    form.validTo > today && !isKnown(form.week, overlap(form, onwardsFrom(today)));
  for (const { index, after } of plan.slots.values()) {
    const lost = after.find(isLost);
    if (lost) problems.add('slots', index, 'week', describe(lost.week));
  }
  if (!changesSchool(load, 'weekForms')) return;
  const stranded = (await findAll(load, 'slots')).filter(
    (form) => !plan.slots.has(form.id) && isLost(form),
  );
  if (stranded.length === 0) return;
  const slots = listed(stranded.map((form) => `${form.id} (${form.week})`));
  problems.add(
    'school',
    null,
    'weekNames',
    `Lacks the weeks of the slots ${slots}. Change or delete those in the same import`,
  );
}

/** A second lesson for a whole class, beside one that the document does not mention, replaces it. */
async function judgeDoubleBookings(load: Load): Promise<void> {
  const { plan, records, intent, problems, today } = load;
  if (intent.omitted === 'stay') return;
  const isForAll = (form: SlotForm): boolean =>
    form.kind === 'lesson' && !form.studentIds && !form.group && form.validTo > today;
  const added = [...plan.slots.values()].flatMap(({ index, before, after }) =>
    before.length > 0
      ? []
      : after
          .filter(isForAll)
          .slice(0, 1)
          .map((form) => ({ index, form })),
  );
  const named = new Set(idsOf(records.slots ?? []));
  const slots = await plannedForms(
    load,
    'slots',
    added.map(({ form }) => form.classKey),
  );
  const unmentioned = groupBy(
    slots.filter((form) => !named.has(form.id) && isForAll(form)),
    (form) => form.classKey,
  );

  for (const { index, form } of added) {
    const others = unmentioned.get(form.classKey)?.filter((other) => coincide(form, other)) ?? [];
    const [other] = others;
    // Where courses already run side by side, one more is no surprise.
    if (!other || new Set(idsOf(others)).size > 1) continue;
    const wayOn =
      'Delete the slot that this replaces, or send all slots with --complete. If both run, give each a group, list both, or add --partial';
    problems.add(
      'slots',
      index,
      'period',
      `The class already has ${slotLabel(other)} (${other.id}). ${wayOn}`,
    );
  }
}

/** Only the students of a slot's class get it. */
async function judgeMembers(load: Load): Promise<void> {
  const groups = [...load.plan.slots.values()].flatMap(({ index, before, after }) =>
    after
      .filter(
        (form) =>
          !before.some(
            (old) => old.classKey === form.classKey && old.studentIds === form.studentIds,
          ),
      )
      .map((form) => ({ index, form, members: takersOf(form) ?? [], isNew: before.length === 0 })),
  );
  const ids = groups.flatMap(({ members }) => members);
  const memberships = await plannedHistories(load, 'memberships', ids);
  const nameOf = await studentNames(load, ids);
  for (const { index, form, members, isNew } of groups) {
    const outsiders = members.filter((id) =>
      memberships.get(id)?.every((held) => held.classKey !== form.classKey || !overlap(held, form)),
    );
    if (outsiders.length === 0) continue;
    const cause = `Would not reach ${listed(outsiders.map(nameOf))}, outside ${classLabel(form)}. Give a slot for their own class`;
    // A group that is planned for later may come before its students' new class does.
    const reachesNobody =
      isNew && outsiders.length === members.length && form.validFrom <= load.today;
    if (reachesNobody) load.problems.add('slots', index, 'studentIds', cause);
    else addNote(load, 'slots', index, 'studentIds', cause);
  }
}

export async function judgeSlots(load: Load): Promise<void> {
  await judgeWeekNames(load);
  await judgeDoubleBookings(load);
  await judgeMembers(load);
}
