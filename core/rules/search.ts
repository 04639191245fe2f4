import type { Entry } from '@/core/api/diary';
import { alphabetical, plainLetters } from '@/core/text/letters';
import { distinct } from '@/core/text/text';

import { allEntries, subjectOf, type DiaryMonths } from './diary';

// Entries are never changed in place, so each is prepared once however much is typed.
const preparedText = new WeakMap<Entry, string>();

function textOf(entry: Entry): string {
  let text = preparedText.get(entry);
  if (text === undefined) {
    text = plainLetters(`${entry.topic}\n${entry.homework ?? ''}`);
    preparedText.set(entry, text);
  }
  return text;
}

function wordsOf(query: string): string[] {
  return plainLetters(query).split(/\s+/).filter(Boolean);
}

/** Entries whose topic or homework holds every word, newest first. */
export function searchDiary(year: DiaryMonths, query: string, subject?: string): Entry[] {
  const words = wordsOf(query);
  if (words.length === 0 && subject === undefined) return [];
  return allEntries(year)
    .filter(
      (entry) =>
        (subject === undefined || subjectOf(entry) === subject) &&
        words.every((word) => textOf(entry).includes(word)),
    )
    .reverse();
}

export function writtenSubjects(year: DiaryMonths): string[] {
  return distinct(allEntries(year).map(subjectOf)).sort(alphabetical);
}

const LEAD_IN = 40;

/** The text from just before its first match, so that a short preview shows what was found. */
export function excerpt(text: string, query: string): string {
  const [word = ''] = wordsOf(query);
  const match = plainLetters(text).indexOf(word);
  const start = match > LEAD_IN ? text.lastIndexOf(' ', match - LEAD_IN) : -1;
  return start > 0 ? `…${text.slice(start + 1)}` : text;
}
