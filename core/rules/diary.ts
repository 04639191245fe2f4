import type { Month, SchoolDate } from '@/core/api/common';
import type { Entry } from '@/core/api/diary';
import { groupBy, oncePer } from '@/core/collections';
import { monthOf } from '@/core/schedule/calendar';
import type { StudentSchedule } from '@/core/schedule/courses';

/** A month that is missing has not been downloaded. One with no entries is an empty list. */
export type DiaryMonths = ReadonlyMap<Month, Entry[]>;

/** One student's year, as far as it is on the phone. */
export type Diary = { schedule: StudentSchedule; months: DiaryMonths };

const diaries = oncePer((schedule: StudentSchedule) =>
  oncePer((months: DiaryMonths): Diary => ({ schedule, months })),
);

/** The same object for the same two values. */
export function toDiary(schedule: StudentSchedule, months: DiaryMonths): Diary {
  return diaries(schedule)(months);
}

export function subjectOf(entry: Entry): string {
  return entry.subject ?? 'Other';
}

export function hasHomework(entry: Entry): entry is Entry & { homework: string } {
  return Boolean(entry.homework?.trim());
}

/** A school's system may make an entry for every lesson before anyone has written in it. */
export function isWritten(entry: Entry): boolean {
  return entry.test || entry.topic.trim() !== '' || hasHomework(entry);
}

const byDate = oncePer((month: Entry[]) => groupBy(month, ({ date }) => date));

export function entriesOn({ months }: Diary, date: SchoolDate): Entry[] {
  const month = months.get(monthOf(date));
  return (month && byDate(month).get(date)) ?? [];
}

/** Oldest first. */
export const writtenEntries = oncePer((months: DiaryMonths): readonly Entry[] =>
  [...months.values()].flat().filter(isWritten),
);
