import type { Entry } from '@/core/api/diary';
import { oncePer } from '@/core/collections';
import { isInHiddenCourse, slotOf, type StudentSchedule } from '@/core/schedule/courses';
import { alphabetical, plainLetters } from '@/core/text/letters';
import { distinct, joined } from '@/core/text/text';

import { subjectOf, writtenEntries, type Diary } from './diary';
import { teacherName } from './teachers';

function teacherOf(schedule: StudentSchedule, entry: Entry): string | undefined {
  if (entry.teacherName) return entry.teacherName;
  const { timetable } = schedule;
  const change = timetable.changes.find(
    ({ slotId, date }) => slotId === entry.slotId && date === entry.date,
  );
  return teacherName(timetable, change?.teacherId ?? slotOf(schedule, entry)?.teacherId);
}

// Each entry is prepared once, however much is typed.
const textsOf = oncePer((schedule: StudentSchedule) =>
  oncePer((entry: Entry) => {
    const { topic, homework, subject } = entry;
    const slot = slotOf(schedule, entry);
    const shortName = slot?.subject === subject && slot.shortName;
    return plainLetters(
      joined([topic, homework, subject, shortName, teacherOf(schedule, entry)], '\n'),
    );
  }),
);

function wordsOf(query: string): string[] {
  return plainLetters(query).split(/\s+/).filter(Boolean);
}

/** People say "maths" and "stats" for subjects whose names go on differently. */
function isClippedName(word: string, entry: Entry): boolean {
  return (
    word.length > 4 &&
    word.endsWith('s') &&
    plainLetters(subjectOf(entry)).includes(word.slice(0, -1))
  );
}

/** Entries whose topic, homework, subject or teacher holds each word. Newest first, hidden courses last. */
export function searchDiary({ schedule, months }: Diary, query: string, subject?: string): Entry[] {
  const words = wordsOf(query);
  if (words.length === 0 && subject === undefined) return [];
  const textOf = textsOf(schedule);
  const found = writtenEntries(months)
    .filter(
      (entry) =>
        (subject === undefined || subjectOf(entry) === subject) &&
        words.every((word) => textOf(entry).includes(word) || isClippedName(word, entry)),
    )
    .reverse();
  const isHidden = (entry: Entry): boolean => isInHiddenCourse(schedule, entry);
  return [...found.filter((entry) => !isHidden(entry)), ...found.filter(isHidden)];
}

export function writtenSubjects({ schedule, months }: Diary): string[] {
  const own = writtenEntries(months).filter((entry) => !isInHiddenCourse(schedule, entry));
  return distinct(own.map(subjectOf)).sort(alphabetical);
}

const LEAD_IN = 40;

/** The text from just before its first match, so that a short preview shows what was found. */
export function excerpt(text: string, query: string): string {
  const plain = plainLetters(text);
  const match = plain.indexOf(wordsOf(query).find((word) => plain.includes(word)) ?? '');
  const start = match > LEAD_IN ? text.lastIndexOf(' ', match - LEAD_IN) : -1;
  return start > 0 ? `…${text.slice(start + 1)}` : text;
}
