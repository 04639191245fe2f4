import type { Timetable } from '@/core/api/timetable';
import type { Homework } from '@/core/rules/homework';
import { withTickToggled, type Ticks } from '@/core/rules/ticks';
import { choicesOfFoldedSubjects } from '@/core/schedule/choices';
import type { CourseChoices } from '@/core/schedule/courses';

import { migrateMarks } from './migrations/marks';
import { scopeKey, type Scope } from './scope';
import { stored } from './stored';

/** The family's own pen marks. Only ids and fingerprints, because they outlast a sign-out. */
export type Marks = {
  ticks: Ticks;
  choices: CourseChoices;
  /** From format 1. They wait here for the timetable, without which they cannot become choices. */
  foldedSubjects?: string[];
};

const NO_MARKS: Marks = { ticks: {}, choices: {} };

export const useMarks = stored<Record<string, Marks>>(
  'marks',
  {},
  { version: 2, migrate: migrateMarks },
);

export const currentMarks = useMarks.getState;

export function marksOf(all: Record<string, Marks>, scope: Scope): Marks {
  return all[scopeKey(scope)] ?? NO_MARKS;
}

function mark(scope: Scope, change: (marks: Marks) => Partial<Marks>): void {
  const marks = marksOf(currentMarks(), scope);
  useMarks.setState({ [scopeKey(scope)]: { ...marks, ...change(marks) } });
}

export function toggleTick(scope: Scope, homework: Homework): void {
  mark(scope, ({ ticks }) => ({ ticks: withTickToggled(homework, ticks) }));
}

export function chooseCourses(
  scope: Scope,
  change: (choices: CourseChoices) => CourseChoices,
): void {
  mark(scope, ({ choices }) => ({ choices: change(choices) }));
}

export function migrateFoldedSubjects(scope: Scope, { slots }: Timetable): void {
  const { foldedSubjects } = marksOf(currentMarks(), scope);
  if (!foldedSubjects?.length) return;
  mark(scope, ({ choices }) => ({
    choices: { ...choicesOfFoldedSubjects(slots, foldedSubjects), ...choices },
    foldedSubjects: undefined,
  }));
}
