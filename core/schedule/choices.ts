import type { SchoolDate } from '@/core/api/common';
import type { Slot } from '@/core/api/timetable';
import { compareText, groupBy, type NonEmpty } from '@/core/collections';
import { fingerprint } from '@/core/text/text';

import { courseKey, isOptional, type CourseChoices } from './courses';
import { overlapInTime } from './periods';

export type Course = {
  key: string;
  /** In the week's order. Those still to run, or for a course that has ended, all it had. */
  slots: NonEmpty<Slot>;
  hasEnded: boolean;
};

export function slotsClash(a: Slot, b: Slot): boolean {
  return (
    a.weekday === b.weekday &&
    (a.week === null || b.week === null || a.week === b.week) &&
    overlapInTime(a, b) &&
    (!a.validFrom || !b.validTo || a.validFrom <= b.validTo) &&
    (!b.validFrom || !a.validTo || b.validFrom <= a.validTo)
  );
}

export function inWeekOrder(a: Slot, b: Slot): number {
  return (
    a.weekday - b.weekday ||
    compareText(a.startTime, b.startTime) ||
    compareText(a.week ?? '', b.week ?? '')
  );
}

/** What a class can choose from on a date. */
export type Offer = {
  /** Courses that run side by side, so that a student takes one of each block. */
  blocks: Course[][];
  others: Course[];
  rivalsOf: (course: Course) => Course[];
};

/**
 * The most crowded moment of the week makes a block, then the most crowded of the rest, and so on.
 * Following every clash instead would chain half of a large timetable into one.
 */
function toBlocks(courses: Course[]): Course[][] {
  const crowds = courses
    .flatMap(({ slots }) => slots)
    .map((moment) =>
      courses.filter(({ slots }) =>
        slots.some((slot) => slot.startTime <= moment.startTime && slotsClash(slot, moment)),
      ),
    )
    .filter((crowd) => crowd.length > 1);
  const blocks: Course[][] = [];
  for (let open = crowds; open.length > 0;) {
    const block = open.reduce((a, b) => (b.length > a.length ? b : a));
    blocks.push(block);
    open = open
      .map((crowd) => crowd.filter((course) => !block.includes(course)))
      .filter((crowd) => crowd.length > 1);
  }
  return blocks.sort(([a], [b]) => courses.indexOf(a as Course) - courses.indexOf(b as Course));
}

export function offerOn(slots: Slot[], today: SchoolDate): Offer {
  const forms = groupBy(slots.filter(isOptional).sort(inWeekOrder), courseKey);
  const courses = [...forms].map(([key, all]): Course => {
    const running = all.filter(({ validTo }) => (validTo ?? today) >= today);
    const hasEnded = running.length === 0;
    return { key, slots: (hasEnded ? all : running) as Course['slots'], hasEnded };
  });
  const running = courses.filter(({ hasEnded }) => !hasEnded);
  const blocks = toBlocks(running);
  const inBlocks = new Set(blocks.flat());

  // An ended course is not listed, so it follows the choice among those that it once ran beside.
  const clash = (a: Course, b: Course): boolean => {
    const slotsOf = ({ key, slots }: Course): Slot[] =>
      a.hasEnded || b.hasEnded ? (forms.get(key) ?? []) : slots;
    return slotsOf(a).some((own) => slotsOf(b).some((other) => slotsClash(own, other)));
  };
  return {
    blocks,
    others: running.filter((course) => !inBlocks.has(course)),
    rivalsOf: (course) => courses.filter((other) => other !== course && clash(course, other)),
  };
}

/** A course in a block waits for its tick. Any other is taken until the family says otherwise. */
export function isTicked(offer: Offer, choices: CourseChoices, course: Course): boolean {
  return choices[course.key] ?? offer.others.includes(course);
}

export function isDecided(block: Course[], choices: CourseChoices): boolean {
  return block.every(({ key }) => key in choices);
}

/** Hides those of the courses that are undecided. A tick is never taken away. */
export function withRestHidden(courses: Course[], choices: CourseChoices): CourseChoices {
  return { ...Object.fromEntries(courses.map(({ key }) => [key, false])), ...choices };
}

/** A tick hides the course's rivals. Taking it back shows again whatever only that tick hid. */
export function withCourseToggled(
  offer: Offer,
  choices: CourseChoices,
  course: Course,
): CourseChoices {
  const rivals = offer.rivalsOf(course);
  if (!isTicked(offer, choices, course))
    return withRestHidden(rivals, { ...choices, [course.key]: true });

  const next = { ...choices, [course.key]: false };
  const undone = [
    ...(choices[course.key] ? rivals : []),
    ...(offer.others.includes(course) ? [] : [course]),
  ];
  for (const freed of undone) {
    if (!next[freed.key] && !offer.rivalsOf(freed).some(({ key }) => next[key]))
      delete next[freed.key];
  }
  return next;
}

/**
 * The choices that stand for subjects folded away under marks format 1. Those were hidden only where
 * they ran in parallel, so a course that also runs alone stays, undecided.
 */
export function choicesOfFoldedSubjects(slots: Slot[], foldedSubjects: string[]): CourseChoices {
  const folded = slots.filter(
    (slot) => isOptional(slot) && foldedSubjects.includes(fingerprint(slot.subject)),
  );
  const isParallel = (slot: Slot): boolean =>
    slots.some((other) => other !== slot && slotsClash(slot, other));
  return Object.fromEntries(
    [...groupBy(folded, courseKey)]
      .filter(([, own]) => own.every(isParallel))
      .map(([key]) => [key, false]),
  );
}
