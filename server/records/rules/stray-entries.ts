import { groupBy } from '@/core/collections';

import { classLabel } from '../../db/classes';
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
