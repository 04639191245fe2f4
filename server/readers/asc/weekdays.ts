import { plainLetters } from '@/core/text/letters';

import { quoted, refusal } from '../places';
import { nameKey } from '../table/lists';
import { nameOf, type Element } from './elements';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** A school may add to a name: "Monday (12 Jan)". */
const dayKey = (name: string): string => nameKey(plainLetters(name.split('(')[0] ?? ''));

function* languages(): Generator<string> {
  yield 'en';
  const codes = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
  yield* Intl.DateTimeFormat.supportedLocalesOf([...codes, 'sr-Latn', 'fil']);
}

/** The weekday of each name, which may be cut short, or 0 where the language has no such day. */
function weekdaysIn(language: string, keys: string[]): number[] {
  const format = new Intl.DateTimeFormat(language, { weekday: 'long', timeZone: 'UTC' });
  // 1 January 2024 was a Monday.
  const days = WEEKDAYS.map((day) => dayKey(format.format(Date.UTC(2024, 0, day))));
  return keys.map(
    (key) =>
      days.indexOf(key) + 1 || days.findIndex((day) => key.length > 1 && day.startsWith(key)) + 1,
  );
}

/**
 * The weekday of each place in a card's `days`. Only the days' names tell a week that begins on
 * Sunday, or a cycle of numbered days, from one that begins on Monday.
 */
export function weekdaysOf(daysdefs: Element[]): number[] {
  const days: Element[] = [];
  for (const def of daysdefs) {
    if (def.days && /^0*10*$/.test(def.days)) days[def.days.indexOf('1')] ??= def;
  }
  const [first] = days;
  if (!first || Object.keys(days).length !== first.days?.length) return WEEKDAYS;

  const names = days.map(nameOf);
  for (const language of languages()) {
    const weekdays = weekdaysIn(language, names.map(dayKey));
    if (new Set([0, ...weekdays]).size > names.length) return weekdays;
  }
  const cause = `The days ${quoted(names.join(', '))} are not those of one week. A cycle of days is not supported; if they are weekdays, name them so in aSc`;
  throw refusal(first.place, cause);
}
