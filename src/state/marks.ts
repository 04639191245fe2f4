import { withTickToggled, type Homework, type Ticks } from '@/core/rules/homework';
import { distinct, fingerprint } from '@/core/text/text';

import { scopeKey, type Scope } from './scope';
import { stored } from './stored';

/** The family's own pen marks. Only ids and fingerprints, because they outlast a sign-out. */
export type Marks = { ticks: Ticks; foldedSubjects: string[] };

const NO_MARKS: Marks = { ticks: {}, foldedSubjects: [] };

export const useMarks = stored<Record<string, Marks>>('marks', {});

export function marksOf(all: Record<string, Marks>, scope: Scope): Marks {
  return all[scopeKey(scope)] ?? NO_MARKS;
}

function mark(scope: Scope, change: (marks: Marks) => Partial<Marks>): void {
  const marks = marksOf(useMarks.getState(), scope);
  useMarks.setState({ [scopeKey(scope)]: { ...marks, ...change(marks) } });
}

export function toggleTick(scope: Scope, homework: Homework): void {
  mark(scope, ({ ticks }) => ({ ticks: withTickToggled(homework, ticks) }));
}

export function foldSubject(scope: Scope, subject: string): void {
  mark(scope, ({ foldedSubjects }) => ({
    foldedSubjects: distinct([...foldedSubjects, fingerprint(subject)]),
  }));
}

export function unfoldSubjects(scope: Scope, subjects: string[]): void {
  const restored = subjects.map(fingerprint);
  mark(scope, ({ foldedSubjects }) => ({
    foldedSubjects: foldedSubjects.filter((subject) => !restored.includes(subject)),
  }));
}
