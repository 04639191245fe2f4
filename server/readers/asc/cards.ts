import { keyOf } from '@/core/collections';

import { quoted, refusal } from '../places';
import type { Element } from './elements';

export const USE_2012 = 'Export it as "aSc Timetables 2012 XML"';

/** The places of the ones in a string of bits: "01000" gives 1. */
function onesIn(card: Element, attribute: 'days' | 'weeks'): number[] {
  const bits = card[attribute] ?? '';
  if (!/^[01]{0,100}$/.test(bits)) {
    const cause = `${quoted(bits)} is not a string of 0 and 1. ${USE_2012}`;
    throw refusal({ ...card.place, field: attribute }, cause);
  }
  return [...bits].flatMap((bit, index) => (bit === '1' ? index : []));
}

/** None for a card that is not placed on the timetable. */
export function daysOf(card: Element, weekdays: number[]): number[] {
  if (card.days === undefined) {
    const variant = card.day === undefined ? 'no days' : 'a day number';
    throw refusal(card.place, `Has ${variant}, as older and regional exports do. ${USE_2012}`);
  }
  const days = onesIn(card, 'days');
  if (card.days.length > weekdays.length) {
    const cause = `Has a cycle of ${card.days.length} days, which is not supported. Use weeks in aSc`;
    throw refusal({ ...card.place, field: 'days' }, cause);
  }
  return days.flatMap((index) => weekdays[index] ?? []);
}

/** Each week's place in `weekNames`, or one null for a card of every week. */
export function weeksOf(card: Element, weekNames: readonly string[]): (number | null)[] {
  const weeks = onesIn(card, 'weeks');
  const count = card.weeks?.length ?? 0;
  if (weeks.length === count) return [null];
  if (weeks.length === 0 || count === weekNames.length) return weeks;
  const cause = `The timetable has ${count} weeks, but the school has ${weekNames.length} weekNames. Give one for each, in aSc's order`;
  throw refusal({ ...card.place, field: 'weeks' }, cause);
}

/** The file does not say on which dates a term runs. */
export function refuseTerms(cards: Element[]): void {
  const other = cards.find((card) => card.terms !== cards[0]?.terms);
  if (!other) return;
  const cause =
    'Lessons that differ by term are not supported. Export one term, and import it with --from';
  throw refusal({ ...other.place, field: 'terms' }, cause);
}

/** Some programs write one card for a whole double lesson, which would lose its second period. */
export function refuseLoneCards(cardsOfLongLessons: Element[]): void {
  const keyAt = ({ lessonid, days, weeks, period }: Element, step: number): string =>
    keyOf(lessonid, days, weeks, Number(period) + step);
  const keys = new Set(cardsOfLongLessons.map((card) => keyAt(card, 0)));
  const lone = cardsOfLongLessons.find((it) => !keys.has(keyAt(it, -1)) && !keys.has(keyAt(it, 1)));
  if (lone)
    throw refusal(lone.place, `Is the only card of a lesson of several periods. ${USE_2012}`);
}
