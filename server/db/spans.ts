import type { SchoolDate, Validity } from '@/core/api/common';
import { appliesOn, daysBetween } from '@/core/schedule/calendar';
import type { AcademicYear } from '@/core/schedule/calendar';

import type { Span } from './tables';

export const EARLIEST = '0000-01-01';
export const LATEST = '9999-12-31';
export const ALWAYS: Span = { validFrom: EARLIEST, validTo: LATEST };

export function onwardsFrom(validFrom: SchoolDate): Span {
  return { validFrom, validTo: LATEST };
}

export function oneDay(date: SchoolDate): Span {
  return { validFrom: date, validTo: date };
}

export function lengthOf(span: Span | undefined): number {
  return span ? daysBetween(span.validFrom, span.validTo) + 1 : 0;
}

export function spanOfYear(year: AcademicYear): Span {
  return { validFrom: year.academicYearStart, validTo: year.academicYearEnd };
}

/** As the API gives it, with null for an open end. */
export function validityOf({ validFrom, validTo }: Span): Validity {
  return {
    validFrom: validFrom === EARLIEST ? null : validFrom,
    validTo: validTo === LATEST ? null : validTo,
  };
}

/** The dates that both hold, if any. */
export function overlap(a: Span, b: Span): Span | undefined {
  const validFrom = a.validFrom > b.validFrom ? a.validFrom : b.validFrom;
  const validTo = a.validTo < b.validTo ? a.validTo : b.validTo;
  return validFrom <= validTo ? { validFrom, validTo } : undefined;
}

export function formOn<T extends Span>(forms: readonly T[], date: SchoolDate): T | undefined {
  return forms.find((form) => appliesOn(form, date));
}

/** Of forms in date order, the last to have begun by the date, or else the first. */
export function nearestForm<T extends Span>(forms: readonly T[], date: SchoolDate): T | undefined {
  return forms.findLast((form) => form.validFrom <= date) ?? forms[0];
}
