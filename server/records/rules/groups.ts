import { groupBy } from '@/core/collections';

import { classLabel, isTakenBy, takersOf } from '../../db/classes';
import { nearestForm, overlap } from '../../db/spans';
import type { Load } from '../context';
import { without } from '../history';
import { numbered } from '../plan/compare';
import { describeNoLesson, isSubjectOf, namesPeriod } from '../plan/lesson-names';
import { addNote } from '../plan/plan';
import type { Revision } from '../plan/plan';
import { plannedForms, studentNames } from '../plan/planned';
import { slotLabel } from '../plan/slot-forms';
import type { SlotForm } from '../plan/slot-forms';
import { listed } from '../problems';

// What is for named students reaches others only by an explicit word.

const isPrivate = (form: SlotForm | undefined): form is SlotForm => Boolean(form?.studentIds);

async function membersOf(load: Load, group: { studentIds: string | null }): Promise<string> {
  const ids = takersOf(group) ?? [];
  return listed(ids.map(await studentNames(load, ids))) || 'named students';
}

/** The form for named students that the revision would open, or carry on for the whole class. */
function openedForm({ before, after }: Revision<SlotForm>): SlotForm | undefined {
  const wasOpen = before.filter((form) => form.studentIds === null);
  const opened = wasOpen.reduce(
    (forms, form) => without(forms, form),
    after.filter((form) => form.studentIds === null),
  );
  return opened
    .flatMap((form) => [
      ...before.filter((old) => overlap(old, form)),
      nearestForm(before, form.validFrom),
      after.findLast((earlier) => earlier.validTo < form.validFrom),
    ])
    .find(isPrivate);
}

async function judgeOpenedSlots(load: Load): Promise<void> {
  const openRows = groupBy(
    numbered(load.records.slots).filter((row) => !row.studentIds),
    (row) => row.id,
  );
  for (const [id, revision] of load.plan.slots) {
    const rows = openRows.get(id) ?? [];
    const form = !rows.some((row) => row.wholeClass) && openedForm(revision);
    if (!form) continue;
    const cause = `"${id}", ${slotLabel(form)}, is only for ${await membersOf(load, form)}`;
    const wayOn =
      'Name its students, give another lesson a new id, or set wholeClass to open it to the class';
    load.problems.add(
      'slots',
      rows[0]?.index ?? revision.index,
      'studentIds',
      `${cause}. ${wayOn}`,
    );
  }
}

async function judgeStoredEntries(load: Load): Promise<void> {
  const { plan, records, problems } = load;
  const reused = new Set<string | null>();
  for (const { index, before, after } of plan.entries.saved) {
    if (!before?.studentIds || before.studentIds === after.studentIds) continue;
    const revision =
      before.slotId === after.slotId && before.date === after.date
        ? plan.slots.get(after.slotId ?? '')
        : undefined;
    if (revision) {
      const gainsReaders = takersOf(after)?.some((id) => !isTakenBy(takersOf(before), id));
      const isMeant =
        before.slotSubject === after.slotSubject ||
        after.date > load.today ||
        records.slots?.some((row) => row.id === after.slotId && row.corrected);
      if (!gainsReaders || isMeant || reused.has(after.slotId)) continue;
      reused.add(after.slotId);
      const cause = `Would show the entries of ${before.slotSubject}, for ${await membersOf(load, before)}, to ${await membersOf(load, after)}`;
      problems.add(
        'slots',
        revision.index,
        'id',
        `${cause}. Give another lesson a new id, or set corrected`,
      );
    } else if (after.studentIds === null && !records.entries?.[index ?? -1]?.wholeClass) {
      const cause = `"${after.id}" is only for ${await membersOf(load, before)}, in the slot "${before.slotId}"`;
      problems.add(
        'entries',
        index,
        'slotId',
        `${cause}. Give that slotId, or set wholeClass to show it to ${classLabel(after)}`,
      );
    }
  }
}

/** In a class with a group, an entry that has lost its way may well be the group's. */
async function judgeStrayEntries(load: Load): Promise<void> {
  const { plan, records, problems } = load;
  const strays = plan.entries.saved.filter(
    ({ index, before, after }) =>
      index !== null &&
      after.studentIds === null &&
      (after.slotSubject === null || after.subject !== null) &&
      (before?.slotId !== after.slotId || before.classKey !== after.classKey),
  );
  const slots = await plannedForms(
    load,
    'slots',
    strays.map(({ after }) => after.classKey),
  );
  const slotsByClass = groupBy(slots, (slot) => slot.classKey);

  for (const { index, after } of strays) {
    const row = records.entries?.[index ?? -1];
    if (!row || row.wholeClass) continue;
    const forms = slotsByClass.get(after.classKey) ?? [];
    const missing =
      after.slotSubject === null &&
      (after.slotId
        ? `There is no slot "${after.slotId}"`
        : namesPeriod(row) && describeNoLesson(row));
    const namesakes = row.slotId ? [] : forms.filter((form) => isSubjectOf(form, after.subject));
    const wayOn = `Name its lesson, or set wholeClass to show it to all of ${classLabel(after)}`;
    if (missing && forms.some(isPrivate)) {
      problems.add(
        'entries',
        index,
        'slotId',
        `${missing}, and the class has lessons for named students. ${wayOn}`,
      );
    } else if (namesakes.length > 0 && namesakes.every(isPrivate)) {
      problems.add(
        'entries',
        index,
        'subject',
        `${after.subject} is only for named students. ${wayOn}`,
      );
    } else if (missing && !after.slotId) {
      addNote(load, 'entries', index, 'period', `${missing}, so this shows under "Other"`);
    }
  }
}

export async function judgeGroups(load: Load): Promise<void> {
  await judgeOpenedSlots(load);
  await judgeStoredEntries(load);
  await judgeStrayEntries(load);
}
