import type { Slot } from '@/core/api/timetable';
import { groupBy, oncePer } from '@/core/collections';
import type { StudentSchedule } from '@/core/schedule/courses';
import { distinct } from '@/core/text/text';

import type { PageLesson } from './page-lesson';

/** The words that most of a class's subjects start with, such as "Year 7 ". They tell none apart. */
const sharedStart = oncePer((slots: Slot[]): string => {
  const subjects = distinct(slots.map(({ subject }) => subject));
  const starts = subjects.flatMap((subject) =>
    [...subject.matchAll(/ /g)].map(({ index }) => subject.slice(0, index + 1)),
  );
  return [...groupBy(starts, (start) => start)]
    .filter(([, uses]) => uses.length > Math.max(subjects.length / 2, 3))
    .reduce((longest, [start]) => (start.length > longest.length ? start : longest), '');
});

/** The school's short form of the subject, or else its name less what most of them start with. */
export function shortSubject(
  { timetable: { slots } }: StudentSchedule,
  { subject, lesson }: PageLesson,
): string {
  const { value } = subject;
  const given = [lesson?.slot, ...slots].find(
    (slot) => slot?.subject === value && slot.shortName,
  )?.shortName;
  const start = sharedStart(slots);
  return given ?? (value.startsWith(start) ? value.slice(start.length) : value);
}
