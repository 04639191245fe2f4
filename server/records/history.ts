import { isDeepStrictEqual } from 'node:util';

import type { SchoolDate } from '@/core/api/common';
import { compareText, sameFields } from '@/core/collections';
import { addDays } from '@/core/schedule/calendar';

import { EARLIEST, formOn, LATEST, overlap } from '../db/spans';
import type { Span } from '../db/tables';

// A history is the forms that one slot, or one student's class, has had: in date order, never
// overlapping, and with equal neighbours joined, so that equal histories have equal rows.

type GivenDates = { validFrom?: SchoolDate | null; validTo?: SchoolDate | null };
/** What one row of a document says. */
export type Statement<Content> = GivenDates & { content: Content };

export function inDateOrder<T extends GivenDates>(items: readonly T[]): T[] {
  return items.toSorted((a, b) => compareText(a.validFrom ?? '', b.validFrom ?? ''));
}

export function sameHistory<T extends Span>(a: readonly T[], b: readonly T[]): boolean {
  return a.length === b.length && a.every((form, i) => sameFields(form, b[i] as T));
}

/** The history with those dates left blank. */
export function without<T extends Span>(history: readonly T[], gap: Span): T[] {
  return history.flatMap((form) => {
    if (!overlap(form, gap)) return [form];
    const kept: T[] = [];
    if (form.validFrom < gap.validFrom) kept.push({ ...form, validTo: addDays(gap.validFrom, -1) });
    if (form.validTo > gap.validTo) kept.push({ ...form, validFrom: addDays(gap.validTo, 1) });
    return kept;
  });
}

/** Makes a history of forms that do not overlap. */
export function historyOf<T extends Span>(forms: readonly T[]): T[] {
  const joined: T[] = [];
  for (const form of inDateOrder(forms)) {
    const last = joined.at(-1);
    const longer = last && { ...last, validTo: form.validTo };
    const continues =
      longer &&
      addDays(last.validTo, 1) === form.validFrom &&
      isDeepStrictEqual(longer, { ...form, validFrom: last.validFrom });
    if (continues) joined[joined.length - 1] = longer;
    else joined.push(form);
  }
  return joined;
}

export function withForm<T extends Span>(history: readonly T[], added: T): T[] {
  return historyOf([...without(history, added), added]);
}

/** The history with its forms altered on those dates only. */
export function alteredOn<T extends Span>(
  history: readonly T[],
  dates: Span,
  alter: (form: T) => Partial<T>,
): T[] {
  const altered = history.flatMap((form) => {
    const shared = overlap(form, dates);
    return shared ? [{ ...form, ...alter(form), ...shared }] : [];
  });
  return historyOf([...without(history, dates), ...altered]);
}

/** Ends the form that applies on the date there. Forms that begin later stay. */
function endedOn<T extends Span>(history: readonly T[], date: SchoolDate): T[] {
  const ending = formOn(history, date);
  return history.map((form) => (form === ending ? { ...form, validTo: date } : form));
}

/** Saying again what already holds today does not call off a change planned for later. */
function untilPlanned<T extends Span>(history: readonly T[], form: T): T {
  const current = formOn(history, form.validFrom);
  const planned = history.find((later) => later.validFrom > form.validFrom);
  if (!current || !planned || planned.validFrom > form.validTo) return form;
  const repeats = sameFields(current, {
    ...form,
    validFrom: current.validFrom,
    validTo: current.validTo,
  });
  return repeats ? { ...form, validTo: addDays(planned.validFrom, -1) } : form;
}

/**
 * Applies a document's rows to a history. A row with no `validFrom` applies from today, unless it
 * is the first word on a record and `reachesBack` says that it covers the past too.
 */
export function revise<Content extends object>(
  stored: readonly (Content & Span)[],
  statements: readonly Statement<Content>[],
  { today, reachesBack }: { today: SchoolDate; reachesBack: boolean },
): (Content & Span)[] {
  let history = [...stored];
  inDateOrder(statements).forEach(({ content, validFrom, validTo }, i, sorted) => {
    const nextStart = sorted[i + 1]?.validFrom;
    const end = validTo ?? (nextStart ? addDays(nextStart, -1) : LATEST);
    const coversPast = stored.length === 0 && (reachesBack || end < today);
    const start = validFrom ?? (coversPast ? EARLIEST : today);
    const form = { ...content, validFrom: start, validTo: end };

    if (validTo) history = endedOn(history, validTo);
    if (start <= end) {
      history = withForm(history, validFrom || validTo ? form : untilPlanned(history, form));
    }
    // Again, as the new form may have been joined to an equal one that follows it.
    if (validTo) history = endedOn(history, validTo);
  });
  return history;
}
