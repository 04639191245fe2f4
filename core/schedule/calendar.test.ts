import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { dateOfLocal, localNoon, longDate } from '@/core/rules/date-labels';
import { dateWithin, SCHOOL, SEEDED } from '@/core/testing/builders';

import {
  addDays,
  datesBetween,
  daysBetween,
  isSchoolDate,
  monthsOfYear,
  nearestInYear,
  weekdayOf,
  weekOf,
} from './calendar';

afterEach(() => vi.unstubAllEnvs());

test('a phone at UTC−4 reads 2027-01-07 as a Thursday', () => {
  vi.stubEnv('TZ', 'America/Halifax');
  expect(new Date(2027, 0, 7).getTimezoneOffset()).toBe(240);
  expect(weekdayOf('2027-01-07')).toBe(4);
  expect(longDate('2027-01-07')).toBe('Thursday 7 January');
});

test('in Paris, stepping over the clock change of October 2026 visits each date once', () => {
  vi.stubEnv('TZ', 'Europe/Paris');
  expect([0, 1, 2].map((days) => addDays('2026-10-24', days))).toEqual([
    '2026-10-24',
    '2026-10-25',
    '2026-10-26',
  ]);
});

test('stepping through any year in any time zone visits each date once', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(zones, fc.integer({ min: 2012, max: 2099 }), (zone, year) => {
      vi.stubEnv('TZ', zone);
      const lengths = [31, year % 4 === 0 ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
      const two = (number) => String(number).padStart(2, '0');
      const expected = lengths.flatMap((days, month) =>
        Array.from({ length: days }, (_, day) => `${year}-${two(month + 1)}-${two(day + 1)}`),
      );

      const visited = [];
      for (let date = `${year}-01-01`; date <= `${year}-12-31`; date = addDays(date, 1)) {
        // Through the form that pickers and labels use, and back.
        visited.push(dateOfLocal(localNoon(date)));
      }
      expect(visited).toEqual(expected);
    }),
    SEEDED,
  );
});

test('the week of 2027-01-01 starts on 28 December', () => {
  expect(weekOf('2027-01-01')).toEqual(datesBetween('2026-12-28', '2027-01-03'));
});

test('a week runs Monday to Sunday and holds its date', () => {
  fc.assert(
    fc.property(dateWithin('2020-01-01', 5000), (date) => {
      expect(weekOf(date).map(weekdayOf)).toEqual([1, 2, 3, 4, 5, 6, 7]);
      expect(daysBetween(weekOf(date)[0], date)).toBe(weekdayOf(date) - 1);
    }),
    SEEDED,
  );
});

test.each(['2027-02-29', '2027-13-01', '2027-1-5', '11.01.2027', '2027-01-11T00:00', ''])(
  '%j is no date',
  (text) => {
    expect(isSchoolDate(text)).toBe(false);
  },
);

test('a date outside the year moves to its nearer end', () => {
  expect(
    ['2026-08-15', '2027-01-11', '2027-08-01'].map((date) => nearestInYear(date, SCHOOL)),
  ).toEqual(['2026-09-01', '2027-01-11', '2027-06-30']);
});

test('a year has each month that it touches', () => {
  const year = { academicYearStart: '2026-12-31', academicYearEnd: '2027-03-01' };
  expect(monthsOfYear(year)).toEqual(['2026-12', '2027-01', '2027-02', '2027-03']);
});
