import { groupBy } from '@/core/collections';
import { addDays } from '@/core/schedule/calendar';

import { classLabel } from '../../db/classes';
import { formOn } from '../../db/spans';
import type { Load } from '../context';
import { describeNoLesson, isSubjectOf, namesPeriod } from '../plan/lesson-names';
import { addNote } from '../plan/plan';
import { plannedForms } from '../plan/planned';
import type { SlotForm } from '../plan/slot-forms';
import { isPrivate } from './groups';

/** In a class with a group, an entry that has lost its way may well be the group's. */
export async function judgeStrayEntries(load: Load): Promise<void> {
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
    const onlyPrivate = (fits: (form: SlotForm) => boolean): boolean =>
      !row.slotId && forms.some(fits) && forms.filter(fits).every(isPrivate);
    const wayOn = `Name its lesson, or set wholeClass to show it to all of ${classLabel(after)}`;
    if (missing && forms.some(isPrivate)) {
      problems.add(
        'entries',
        index,
        'slotId',
        `${missing}, and the class has lessons for named students. ${wayOn}`,
      );
    } else if (onlyPrivate((form) => isSubjectOf(form, after.subject))) {
      problems.add(
        'entries',
        index,
        'subject',
        `${after.subject} is only for named students. ${wayOn}`,
      );
    } else if (
      !after.slotId &&
      after.teacherId &&
      onlyPrivate((form) => form.teacherId === after.teacherId)
    ) {
      problems.add(
        'entries',
        index,
        'slotId',
        `"${after.teacherId}" teaches only named students of the class. ${wayOn}`,
      );
    } else if (missing && !after.slotId) {
      addNote(load, 'entries', index, 'period', `${missing}, so this shows under "Other"`);
    }
  }
}

/** A late entry of a slot that is just becoming private may be the group's already. */
export function judgeLateEntries({ plan, records, problems, today }: Load): void {
  for (const { index, before, after } of plan.entries.saved) {
    const revision =
      !before && !after.studentIds && after.date <= today && plan.slots.get(after.slotId ?? '');
    if (!revision || revision.before.length === 0 || revision.before.some(isPrivate)) continue;
    const form = formOn(revision.after, addDays(today, 1));
    if (!isPrivate(form) || records.entries?.[index ?? -1]?.wholeClass) continue;
    const cause = `"${form.id}" is only for named students from ${form.validFrom}, so the class would read this`;
    problems.add(
      'entries',
      index,
      'date',
      `${cause}. Give the slot an earlier validFrom, or set wholeClass`,
    );
  }
}
