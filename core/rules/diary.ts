import type { Month, SchoolDate } from '@/core/api/common';
import type { Entry } from '@/core/api/diary';
import type { Slot } from '@/core/api/timetable';
import { monthOf } from '@/core/schedule/calendar';
import {
  holidayOn,
  periodsOn,
  soleTeacherOf,
  teacherNameOf,
  type Period,
  type Schedule,
} from '@/core/schedule/timetable';
import { counted } from '@/core/text/text';

/** One student's year, as far as it is on the phone. */
export type Diary = Schedule & {
  /** A month that is missing has not been downloaded. One with no entries is an empty list. */
  months: ReadonlyMap<Month, Entry[]>;
};

/** A slot with what was written for it. Under "Other" there is no slot. */
export type Lesson = {
  slot?: Slot;
  subject: string;
  teacher?: string;
  entries: Entry[];
};

export type PagePeriod = Period & {
  written: Lesson[];
  unwritten: Slot[];
  unwrittenTeacher?: string;
  /** Written lessons of subjects that the student folded away. */
  foldedLessons: Lesson[];
};

export type DiaryPage = {
  date: SchoolDate;
  isDownloaded: boolean;
  holiday?: string;
  periods: PagePeriod[];
  other: Lesson[];
};

export function subjectOf(entry: Entry): string {
  return entry.subject ?? 'Other';
}

export type DiaryMonths = Pick<Diary, 'months'>;

/** Works something out once for each state of a year, which is replaced and never changed in place. */
export function perYear<Result>(
  work: (year: DiaryMonths) => Result,
): (year: DiaryMonths) => Result {
  const results = new WeakMap<DiaryMonths['months'], Result>();
  return (year) => {
    const result = results.get(year.months) ?? work(year);
    results.set(year.months, result);
    return result;
  };
}

export const allEntries = perYear(({ months }): readonly Entry[] => [...months.values()].flat());

/** Names the entry's teacher where that is not the timetable's. */
export function substituteOf({ slot }: Lesson, entry: Entry): string | undefined {
  const isSubstitute = slot?.teacherId && entry.teacherId && entry.teacherId !== slot.teacherId;
  return isSubstitute && entry.teacherName ? `${entry.teacherName} (substitute)` : undefined;
}

function writtenLessons(diary: Diary, slots: Slot[], entries: Entry[]): Lesson[] {
  return slots.flatMap((slot) => {
    const own = entries.filter((entry) => entry.slotId === slot.id);
    const [first] = own;
    if (!first) return [];
    const teacher = teacherNameOf(diary, slot) ?? first.teacherName ?? undefined;
    return [{ slot, subject: slot.subject, teacher, entries: own }];
  });
}

/** Who stood in front of the class: a substitute who took the whole lesson, or its own teacher. */
export function taughtBy(lesson: Lesson): string | undefined {
  const [first, ...rest] = lesson.entries.map((entry) => substituteOf(lesson, entry));
  return first && rest.every((name) => name === first) ? first : lesson.teacher;
}

function withEntries(diary: Diary, period: Period, entries: Entry[]): PagePeriod {
  const unwritten = period.taken.filter(({ id }) => !entries.some(({ slotId }) => slotId === id));
  return {
    ...period,
    written: writtenLessons(diary, period.taken, entries),
    unwritten,
    unwrittenTeacher: soleTeacherOf(diary, unwritten),
    foldedLessons: writtenLessons(diary, period.folded, entries),
  };
}

export function diaryPage(diary: Diary, date: SchoolDate): DiaryPage {
  const month = diary.months.get(monthOf(date));
  const entries = month?.filter((entry) => entry.date === date) ?? [];
  const periods = periodsOn(diary, date);
  const slotIds = new Set<string | null>(
    periods.flatMap(({ taken, folded }) => [...taken, ...folded]).map((slot) => slot.id),
  );

  return {
    date,
    isDownloaded: month !== undefined,
    holiday: holidayOn(diary, date),
    periods: periods.map((period) => withEntries(diary, period, entries)),
    other: entries
      .filter((entry) => !slotIds.has(entry.slotId))
      .map((entry) => ({
        subject: entry.subject ?? '',
        teacher: entry.teacherName ?? undefined,
        entries: [entry],
      })),
  };
}

export function unwrittenLabel({ isDownloaded }: DiaryPage): string {
  return isDownloaded ? 'No entry yet' : 'Not downloaded yet';
}

/** "4 of 6 lessons written up", for a school day that has come. */
export function progressLabel(page: DiaryPage, today: SchoolDate): string | undefined {
  const attended = page.periods.filter(({ taken }) => taken.length > 0);
  if (!page.isDownloaded || attended.length === 0 || page.date > today) return undefined;
  const written = attended.filter((period) => period.written.length > 0);
  return `${written.length} of ${counted(attended.length, 'lesson')} written up`;
}
