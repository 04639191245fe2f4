import { oncePer } from '@/core/collections';
import type { StudentSchedule } from '@/core/schedule/courses';
import { distinct, fingerprint } from '@/core/text/text';

export const HUE_COUNT = 10;

/** The least used hue, searching on from the name's own, so that siblings' subjects tend to match. */
function freeHue(subject: string, taken: Iterable<number>): number {
  const uses = new Array<number>(HUE_COUNT).fill(0);
  for (const hue of taken) uses[hue] = (uses[hue] ?? 0) + 1;
  const own = parseInt(fingerprint(subject), 36) % HUE_COUNT;
  return [...uses, ...uses].indexOf(Math.min(...uses), own) % HUE_COUNT;
}

const huesOf = oncePer(({ timetable, hidden }: StudentSchedule): Map<string, number> => {
  const taught = timetable.slots.filter(({ kind }) => kind === 'lesson');
  const current = taught.filter(({ validTo }) => validTo === null);
  const hiddenSlots = [...hidden.values()].flat();
  const namesOf = (lists: { subject: string | null }[][]): string[] =>
    distinct(lists.flatMap((list) => list.flatMap(({ subject }) => subject ?? []).sort()));

  // While there are hues for all, a choice of courses moves none. Past that, the child's own go first.
  const offered = namesOf([[...taught, ...hiddenSlots], timetable.changes]);
  const subjects =
    offered.length <= HUE_COUNT
      ? offered
      : namesOf([current, taught, timetable.changes, hiddenSlots]);
  const hues = new Map<string, number>();
  for (const subject of subjects) hues.set(subject, freeHue(subject, hues.values()));
  return hues;
});

/** From 0 to 9. It follows from the timetable alone, so it is the same everywhere and after a restart. */
export function hueOf(schedule: StudentSchedule, subject: string): number {
  const hues = huesOf(schedule);
  return hues.get(subject) ?? freeHue(subject, hues.values());
}
