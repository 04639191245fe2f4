import { groupBy, keyOf } from '@/core/collections';
import { addDays, isInYear } from '@/core/schedule/calendar';

import { findRows } from '../../db/bulk';
import { takersOf } from '../../db/classes';
import { yearOn } from '../../db/school-details';
import { nearestForm, overlap } from '../../db/spans';
import type { Load } from '../context';
import { without } from '../history';
import { numbered } from '../plan/compare';
import type { Revision } from '../plan/plan';
import { studentNames } from '../plan/planned';
import { isExported, slotLabel } from '../plan/slot-forms';
import type { SlotForm } from '../plan/slot-forms';
import { listed } from '../problems';

// What is for named students reaches others only by an explicit word.

const RECENT_DAYS = 14;

export const isPrivate = (form: SlotForm | undefined): form is SlotForm =>
  Boolean(form?.studentIds);

export async function membersOf(load: Load, group: { studentIds: string | null }): Promise<string> {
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

/** For a new slot, the group that it would be under another id. */
async function findNamesakes(load: Load): Promise<(form: SlotForm) => SlotForm | undefined> {
  const { plan, school, today } = load;
  const added = [...plan.slots.values()].flatMap(({ before, after }) =>
    before.length > 0 ? [] : after,
  );
  const stored = await findRows(
    load,
    'slots',
    'classKey',
    added.map((form) => form.classKey),
  );
  const courseOf = (form: SlotForm): string => keyOf(form.classKey, form.subject.toLowerCase());
  const courses = groupBy(
    stored.filter(({ validTo }) => validTo >= addDays(today, -RECENT_DAYS)),
    courseOf,
  );
  const year = yearOn(school, today);
  return (form) => {
    // An export has no way to name students, and next year's class has other children.
    if (
      form.studentIds ||
      isExported(form.id) ||
      !isInYear(today, year) ||
      form.validFrom > year.academicYearEnd
    )
      return undefined;
    const namesakes = courses.get(courseOf(form));
    return namesakes?.every(isPrivate) ? namesakes[0] : undefined;
  };
}

export async function judgeOpenedSlots(load: Load): Promise<void> {
  const namesakeOf = await findNamesakes(load);
  const openRows = groupBy(
    numbered(load.records.slots).filter((row) => !row.studentIds),
    (row) => row.id,
  );
  for (const [id, revision] of load.plan.slots) {
    const rows = openRows.get(id) ?? [];
    const form =
      openedForm(revision) ??
      (revision.before.length === 0 && revision.after.map(namesakeOf).find(isPrivate));
    if (!form || rows.some((row) => row.wholeClass)) continue;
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
