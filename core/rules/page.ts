import type { SchoolDate } from '@/core/api/common';
import type { Slot } from '@/core/api/timetable';
import { onceForEach } from '@/core/collections';
import { monthOf } from '@/core/schedule/calendar';
import {
  courseKey,
  isInHiddenCourse,
  isOptional,
  slotOf,
  type StudentSchedule,
} from '@/core/schedule/courses';
import {
  overlapInTime,
  periodsOf,
  rowsOn,
  type DayRow,
  type Period,
} from '@/core/schedule/periods';
import { joined } from '@/core/text/text';

import { entriesOn, hasHomework, isWritten, type Diary } from './diary';
import { homeworkDueOn, homeworkOf, type Homework } from './homework';
import { isCancelled, pageLessonsOf, toPageLesson, type PageLesson } from './page-lesson';

/** One date. The diary, the timetable, the Dashboard and Everyone all draw from it, so they agree. */
export type DiaryPage = {
  schedule: StudentSchedule;
  date: SchoolDate;
  isDownloaded: boolean;
  /** Empty on a day off. */
  rows: DayRow<PageLesson>[];
  other: PageLesson[];
  /** Work due that day in none of its lessons. */
  alsoDue: Homework[];
};

export function lessonsOf({ rows }: Pick<DiaryPage, 'rows'>): PageLesson[] {
  return periodsOf(rows).flatMap(({ lessons }) => lessons);
}

/** The lesson that it is written on, or else the subject's first, best of the same course and held. */
function lessonFor(
  schedule: StudentSchedule,
  homework: Homework,
  lessons: PageLesson[],
): PageLesson | undefined {
  const writtenOn = lessons.find(({ entries }) =>
    entries.some((entry) => homework.entries.includes(entry)),
  );
  if (writtenOn) return writtenOn;
  const setIn = slotOf(schedule, homework.entries[0]);
  const ofSubject = lessons.filter(
    ({ lesson, subject }) => lesson && subject.value === homework.subject,
  );
  const ofCourse = ofSubject.filter(
    ({ lesson }) => lesson && setIn && courseKey(lesson.slot) === courseKey(setIn),
  );
  const candidates = ofCourse.length > 0 ? ofCourse : ofSubject;
  return candidates.find((item) => !isCancelled(item)) ?? candidates[0];
}

export const diaryPage = onceForEach((diary: Diary, date: SchoolDate): DiaryPage => {
  const { schedule } = diary;
  const entries = entriesOn(diary, date).filter((entry) => !isInHiddenCourse(schedule, entry));
  const rows = rowsOn(schedule, date).map((row) =>
    row.kind === 'break' ? row : { ...row, lessons: pageLessonsOf(schedule, row.lessons, entries) },
  );
  const timetabled = lessonsOf({ rows });
  const placed = new Set(timetabled.flatMap((lesson) => lesson.entries));
  const other = entries
    .filter((entry) => isWritten(entry) && !placed.has(entry))
    .map((entry) => toPageLesson(schedule, undefined, [entry]));

  // Each piece of work is on the page once, wherever it is repeated.
  const lessons = [...timetabled, ...other];
  const alsoDue: Homework[] = [];
  const shown = new Set(homeworkDueOn(diary, date));
  for (const homework of shown)
    (lessonFor(schedule, homework, lessons)?.due ?? alsoDue).push(homework);
  for (const lesson of lessons) {
    for (const homework of lesson.entries.flatMap((entry) => homeworkOf(diary, entry) ?? [])) {
      if (!shown.has(homework)) lesson.set.push(homework);
      shown.add(homework);
    }
  }

  const isDownloaded = diary.months.has(monthOf(date));
  return { schedule, date, isDownloaded, rows: timetabled.length > 0 ? rows : [], other, alsoDue };
});

/** Whether the page, or one row of it, has an undecided course that runs beside another. */
export function needsChoice(page: DiaryPage, period?: Period<PageLesson>): boolean {
  const optional = (lessons: PageLesson[]): Slot[] =>
    lessons.flatMap(({ lesson }) => lesson?.slot ?? []).filter(isOptional);
  const day = optional(lessonsOf(page));
  return (period ? optional(period.lessons) : day).some(
    (own) =>
      !(courseKey(own) in page.schedule.choices) &&
      day.some((slot) => courseKey(slot) !== courseKey(own) && overlapInTime(slot, own)),
  );
}

/** Search still finds a hidden course's entries, so the page shows the one that a link leads to. */
export function soughtInHiddenCourse(
  diary: Diary,
  date: SchoolDate,
  entryId: string,
): PageLesson[] {
  return entriesOn(diary, date)
    .filter((entry) => entry.id === entryId && isInHiddenCourse(diary.schedule, entry))
    .map((entry) => {
      const topic = joined(
        [entry.topic, hasHomework(entry) && `Homework: ${entry.homework}`],
        '\n',
      );
      return toPageLesson(diary.schedule, undefined, [{ ...entry, topic }]);
    });
}
