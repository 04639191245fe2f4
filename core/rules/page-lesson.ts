import type { Entry } from '@/core/api/diary';
import { groupBy, keyOf } from '@/core/collections';
import type { StudentSchedule } from '@/core/schedule/courses';
import type { Lesson } from '@/core/schedule/lessons';

import { isWritten, subjectOf } from './diary';
import type { Homework } from './homework';
import { hueOf } from './hues';
import { teacherName } from './teachers';

/** What holds on the day, and what the timetable has instead if that differs. */
export type Detail = { value: string; usual?: string; isChanged: boolean };

/** A lesson as every screen shows it. Under "Other" it has no `lesson`. */
export type PageLesson = {
  key: string;
  lesson: Lesson | undefined;
  subject: Detail;
  hue: number;
  teacherId: string | null;
  teacher: Detail | undefined;
  group: Detail | undefined;
  room: Detail | undefined;
  /** Only those with something written in them. */
  entries: Entry[];
  isTest: boolean;
  /** Work that it sets for later, and work to hand in during it. */
  set: Homework[];
  due: Homework[];
};

function detail(value: string, usual: string | null | undefined): Detail {
  return value === usual
    ? { value, isChanged: false }
    : { value, usual: usual ?? undefined, isChanged: true };
}

function teacherOf(
  { timetable }: StudentSchedule,
  lesson?: Lesson,
  entry?: Entry,
): Detail | undefined {
  const planned = teacherName(timetable, lesson?.teacherId);
  if (entry?.teacherName && entry.teacherId !== lesson?.teacherId) {
    return {
      value: planned ? `${entry.teacherName} (substitute)` : entry.teacherName,
      isChanged: false,
    };
  }
  return planned ? detail(planned, teacherName(timetable, lesson?.slot.teacherId)) : undefined;
}

/** The entries agree on subject and teacher, and their word outranks the timetable's. */
export function toPageLesson(
  schedule: StudentSchedule,
  lesson: Lesson | undefined,
  entries: Entry[],
): PageLesson {
  const [entry] = entries;
  const subject = entry?.subject ?? lesson?.subject ?? (entry ? subjectOf(entry) : '');
  return {
    key: keyOf(lesson?.slot.id, entry?.id),
    lesson,
    subject: detail(subject, lesson?.slot.subject ?? subject),
    hue: hueOf(schedule, subject),
    teacherId: entry?.teacherId ?? lesson?.teacherId ?? null,
    teacher: teacherOf(schedule, lesson, entry),
    group: lesson?.slot.group ? { value: lesson.slot.group, isChanged: false } : undefined,
    room: lesson?.room ? detail(lesson.room, lesson.slot.room) : undefined,
    entries: entries.filter(isWritten),
    isTest: entries.some(({ test }) => test),
    set: [],
    due: [],
  };
}

/** One for the slot, or one for each subject and teacher where its entries differ in those. */
function partsOf(schedule: StudentSchedule, lesson: Lesson, daysEntries: Entry[]): PageLesson[] {
  const own = daysEntries.filter(({ slotId }) => slotId === lesson.slot.id);
  const parts = groupBy(own.filter(isWritten), ({ subject, teacherId }) =>
    keyOf(subject ?? lesson.subject, teacherId ?? lesson.teacherId),
  );
  return (parts.size > 0 ? [...parts.values()] : [own]).map((part) =>
    toPageLesson(schedule, lesson, part),
  );
}

export function isCancelled({ lesson }: PageLesson): boolean {
  return lesson?.isCancelled ?? false;
}

export function isRetimed({ lesson }: PageLesson): boolean {
  return lesson?.startTime !== lesson?.slot.startTime || lesson?.endTime !== lesson?.slot.endTime;
}

/** Whether anything about it differs from the timetable. */
export function isChanged(item: PageLesson): boolean {
  const { subject, teacher, room } = item;
  return (
    isCancelled(item) || isRetimed(item) || [subject, teacher, room].some((own) => own?.isChanged)
  );
}

/** Past this, groups of one subject with nothing to say, like ten teachers on lunch duty, share a line. */
const MOST_GROUPS_LISTED = 4;

/** A row's lessons, those that are written up first. */
export function pageLessonsOf(
  schedule: StudentSchedule,
  lessons: Lesson[],
  daysEntries: Entry[],
): PageLesson[] {
  const items = lessons.flatMap((lesson) => partsOf(schedule, lesson, daysEntries));
  const unwritten = groupBy(
    items.filter(({ entries }) => entries.length === 0),
    (item) => (isChanged(item) || item.lesson?.note ? item.key : item.subject.value),
  );
  return [
    ...items.filter(({ entries }) => entries.length > 0),
    ...[...unwritten.values()].flatMap((groups) =>
      groups.length > MOST_GROUPS_LISTED
        ? {
            ...groups[0],
            teacher: undefined,
            room: undefined,
            group: { value: `${groups.length} groups`, isChanged: false },
          }
        : groups,
    ),
  ];
}
