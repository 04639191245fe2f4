import type { Month, SchoolDate } from '@/core/api/common';
import type { DiaryEntries, Entry } from '@/core/api/diary';
import { idsOf } from '@/core/collections';
import { appliesOn, monthOf, monthsOfYear } from '@/core/schedule/calendar';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { isTakenBy } from '../db/classes';
import { ALWAYS, overlap, spanOfYear } from '../db/spans';
import type { Span } from '../db/tables';
import { versionedAnswer } from './answer';
import type { Answer } from './answer';
import { carriedHomework, classMonth, spanOfMonth } from './class-entries';
import type { ClassEntry } from './class-entries';
import { schoolToday } from './school';

/** Of each class's entries, those for the student on the dates when they were in it. */
async function seenBy(
  student: VisibleStudent,
  span: Span | undefined,
  entriesOf: (classKey: string) => Promise<ClassEntry[]>,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const membership of student.memberships) {
    const days = span && overlap(span, membership);
    if (!days) continue;
    for (const { entry, takers } of await entriesOf(membership.classKey)) {
      if (appliesOn(days, entry.date) && isTakenBy(takers, student.id)) entries.push(entry);
    }
  }
  return entries;
}

/** The span lies within one month. */
async function entriesIn(caller: Caller, student: VisibleStudent, span: Span): Promise<Entry[]> {
  const year = spanOfYear((await schoolToday(caller)).year);
  const entries = await seenBy(student, overlap(span, year), (classKey) =>
    classMonth(caller, classKey, monthOf(span.validFrom)),
  );
  if (span.validFrom >= year.validFrom) return entries;
  return [
    ...(await seenBy(student, span, (classKey) => carriedHomework(caller, classKey))),
    ...entries,
  ];
}

/** Keyed by the entries themselves, so that classmates who see the same ones share one answer. */
export function answerWith(caller: Caller, entries: Entry[]): Promise<Answer> {
  return caller.remember(['entries', idsOf(entries).join('\0')], async () =>
    versionedAnswer<DiaryEntries>({ entries }),
  );
}

export function entriesOfDay(
  caller: Caller,
  student: VisibleStudent,
  date: SchoolDate,
): Promise<Entry[]> {
  return entriesIn(caller, student, { validFrom: date, validTo: date });
}

export function entriesOfMonth(
  caller: Caller,
  student: VisibleStudent,
  month: Month,
): Promise<Entry[]> {
  return entriesIn(caller, student, spanOfMonth(month));
}

export async function allEntries(caller: Caller, student: VisibleStudent): Promise<Entry[]> {
  const { year } = await schoolToday(caller);
  const entries = await seenBy(student, ALWAYS, (classKey) => carriedHomework(caller, classKey));
  for (const month of monthsOfYear(year)) {
    const days = overlap(spanOfMonth(month), spanOfYear(year));
    entries.push(
      ...(await seenBy(student, days, (classKey) => classMonth(caller, classKey, month))),
    );
  }
  return entries;
}
