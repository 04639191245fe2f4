import type { Entry } from '@/core/api/diary';
import { groupBy, keyOf, oncePer } from '@/core/collections';
import type { SchoolTime } from '@/core/schedule/clock';
import { isInHiddenCourse } from '@/core/schedule/courses';
import { lessonsOn } from '@/core/schedule/lessons';

import { subjectOf, writtenEntries, type Diary } from './diary';
import { firstOpenDay } from './homework-list';
import { hueOf } from './hues';

const testsIn = oncePer((month: Entry[]) => month.filter(({ test }) => test));

/** The school may mean to hold it another day, so a cancelled lesson's test stays listed. */
export type ComingTest = { entry: Entry; hue: number; isCancelled: boolean };

/** Soonest first. A test over both halves of a double is one test. */
export function comingTests(diary: Diary, now: SchoolTime): ComingTest[] {
  const from = firstOpenDay(diary, now);
  const tests = [...diary.months.values()]
    .flatMap(testsIn)
    .filter((entry) => entry.date >= from && !isInHiddenCourse(diary.schedule, entry));
  const sittings = groupBy(tests, (entry) => keyOf(entry.date, subjectOf(entry), entry.topic));
  return [...sittings.values()].map(([entry]) => ({
    entry,
    hue: hueOf(diary.schedule, subjectOf(entry)),
    isCancelled: lessonsOn(diary.schedule, entry.date).some(
      ({ slot, isCancelled }) => isCancelled && slot.id === entry.slotId,
    ),
  }));
}

export type Revision = { previousTest: Entry | undefined; topics: Entry[] };

/** What the subject has covered between its previous test and this one, oldest first. */
export function revisionFor({ schedule, months }: Diary, test: Entry): Revision {
  const lessons = writtenEntries(months).filter(
    (entry) =>
      entry.date < test.date &&
      subjectOf(entry) === subjectOf(test) &&
      !isInHiddenCourse(schedule, entry),
  );
  const previous = lessons.findLastIndex((entry) => entry.test);
  const since = lessons.slice(previous + 1).filter(({ topic }) => topic.trim());
  const topics = groupBy(since, ({ date, topic }) => keyOf(date, topic));
  return { previousTest: lessons[previous], topics: [...topics.values()].map(([first]) => first) };
}
