import { weekdayOf } from '@/core/schedule/calendar';

import { findAll } from '../../db/bulk';
import { nearestForm } from '../../db/spans';
import type { Load } from '../context';
import { asPlanned } from '../plan/compare';
import { plannedLessons } from '../plan/lesson-names';
import type { Change } from '../plan/plan';
import { plannedHistories } from '../plan/planned';
import { slotLabel } from '../plan/slot-forms';

type OnLesson = { slotId: string | null; date: string };

function isNewlyPlaced({ before, after }: Change<OnLesson>): boolean {
  return before?.date !== after.date || before.slotId !== after.slotId;
}

/** Any form of the slot will do: a timetable's change may reach us after its first entries. */
async function judgeWeekdays(load: Load, list: 'entries' | 'changes'): Promise<void> {
  const saved: Change<OnLesson>[] = load.plan[list].saved;
  const placed = saved.filter(isNewlyPlaced);
  const slots = await plannedHistories(
    load,
    'slots',
    placed.flatMap(({ after }) => after.slotId ?? []),
  );
  const misses = ({ slotId }: OnLesson, weekday: number | undefined): boolean =>
    slots.get(slotId ?? '')?.every((form) => form.weekday !== weekday) ?? false;
  const unusual = placed.filter(({ after }) => misses(after, weekdayOf(after.date)));
  if (unusual.length === 0) return;

  const specialDays = asPlanned(load.plan, 'specialDays', await findAll(load, 'specialDays'));
  const follows = new Map(specialDays.map((day) => [day.date, day.follows]));
  for (const { index, after } of unusual) {
    const form = nearestForm(slots.get(after.slotId ?? '') ?? [], after.date);
    if (!form || !misses(after, follows.get(after.date))) continue;
    const cause = `${after.date} is not the weekday of "${form.id}", ${slotLabel(form)}`;
    load.problems.add(
      list,
      index,
      'date',
      `${cause}. Mend the date or slotId, or list the day under specialDays`,
    );
  }
}

/** A change that misses its lesson would leave families with the wrong one. */
async function judgeChanges(load: Load): Promise<void> {
  const { plan, problems, today } = load;
  const slots = await plannedHistories(
    load,
    'slots',
    plan.changes.saved.map(({ after }) => after.slotId),
  );
  const changes = plan.changes.saved.flatMap((change) => {
    const form = nearestForm(slots.get(change.after.slotId) ?? [], change.after.date);
    return form ? { ...change, form } : [];
  });
  const lessonsOf = await plannedLessons(
    load,
    changes.map(({ form }) => form),
  );

  for (const { index, before, after, form } of changes) {
    const [startTime, endTime] = [after.startTime ?? form.startTime, after.endTime ?? form.endTime];
    if (startTime >= endTime) {
      problems.add(
        'changes',
        index,
        'endTime',
        `The lesson would run from ${startTime} to ${endTime}. Give both times`,
      );
    }
    const lessons =
      before || after.date < today || form.kind === 'break' ? [] : lessonsOf(form, after.date);
    if (lessons.length > 0 && !lessons.some(({ slot }) => slot.id === form.id)) {
      problems.add(
        'changes',
        index,
        'date',
        `"${form.id}", ${slotLabel(form)}, does not run on ${after.date}. Mend the date or slotId`,
      );
    }
  }
}

export async function judgeLessons(load: Load): Promise<void> {
  for (const { index, after } of load.plan.entries.saved) {
    if (after.homeworkDue && after.homeworkDue < after.date) {
      load.problems.add(
        'entries',
        index,
        'homeworkDue',
        `${after.homeworkDue} is before the entry's date`,
      );
    }
  }
  await judgeWeekdays(load, 'entries');
  await judgeWeekdays(load, 'changes');
  await judgeChanges(load);
}
