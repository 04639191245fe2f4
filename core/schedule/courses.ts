import type { SchoolDate } from '@/core/api/common';
import type { School } from '@/core/api/profile';
import type { Slot, Timetable } from '@/core/api/timetable';
import { groupBy, keyOf, oncePer } from '@/core/collections';
import { fingerprint } from '@/core/text/text';

import { appliesOn } from './calendar';

/** By `courseKey`, whether the student takes the course. One that is absent is undecided, and shows. */
export type CourseChoices = Record<string, boolean>;

/** The class's timetable less the courses that the family has hidden. */
export type StudentSchedule = {
  school: School;
  timetable: Timetable;
  choices: CourseChoices;
  /** The forms of the slots that were left out, by id. */
  hidden: ReadonlyMap<string, Slot[]>;
};

/**
 * A course is a subject with its teacher and group. The class is part of it, so that last year's
 * choice cannot hide a lesson this year. It is a hash because choices outlast a sign-out.
 */
export const courseKey = oncePer(({ className, section, subject, teacherId, group }: Slot) =>
  fingerprint(keyOf(className, section, subject, teacherId, group)),
);

/** Breaks, and slots for which the school named the student, are not the family's to choose. */
export function isOptional({ kind, assigned }: Slot): boolean {
  return kind === 'lesson' && !assigned;
}

const schedules = oncePer((school: School) =>
  oncePer((timetable: Timetable) =>
    oncePer((choices: CourseChoices): StudentSchedule => {
      const isHidden = (slot: Slot): boolean =>
        isOptional(slot) && choices[courseKey(slot)] === false;
      return {
        school,
        timetable: { ...timetable, slots: timetable.slots.filter((slot) => !isHidden(slot)) },
        choices,
        hidden: groupBy(timetable.slots.filter(isHidden), ({ id }) => id),
      };
    }),
  ),
);

/** The same object for the same three values, so that every screen shares what is worked out from it. */
export function studentSchedule(
  school: School,
  timetable: Timetable,
  choices: CourseChoices,
): StudentSchedule {
  return schedules(school)(timetable)(choices);
}

export function isInHiddenCourse(
  { hidden }: StudentSchedule,
  { slotId, date }: { slotId: string | null; date: SchoolDate },
): boolean {
  return hidden.get(slotId ?? '')?.some((form) => appliesOn(form, date)) ?? false;
}

const formsById = oncePer((slots: Slot[]) => groupBy(slots, ({ id }) => id));

export function slotOf(
  { timetable, hidden }: StudentSchedule,
  { slotId, date }: { slotId: string | null; date: SchoolDate },
): Slot | undefined {
  const applies = (form: Slot): boolean => appliesOn(form, date);
  const id = slotId ?? '';
  return formsById(timetable.slots).get(id)?.find(applies) ?? hidden.get(id)?.find(applies);
}
