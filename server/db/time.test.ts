import { expect, it } from 'vitest';

import { dateAt, utcOffsetsBetween } from './time';

it.each([
  [
    'Europe/Paris',
    [
      ['2026-06-01T00:00', 120],
      ['2026-10-25T01:00', 60],
      ['2027-03-28T01:00', 120],
    ],
  ],
  [
    'Australia/Lord_Howe',
    [
      ['2026-06-01T00:00', 630],
      ['2026-10-03T15:30', 660],
      ['2027-04-03T15:00', 630],
    ],
  ],
  [
    'America/St_Johns',
    [
      ['2026-06-01T00:00', -150],
      ['2026-11-01T04:30', -210],
      ['2027-03-14T05:30', -150],
    ],
  ],
  ['Asia/Kathmandu', [['2026-06-01T00:00', 345]]],
  ['UTC', [['2026-06-01T00:00', 0]]],
])('finds each change of offset in %s', (zone, changes) => {
  const expected = changes.map(([from, minutes]) => ({ from: `${from}:00.000Z`, minutes }));
  expect(utcOffsetsBetween(zone, '2026-06-01', '2027-05-31')).toEqual(expected);
});

it("tells the date on the school's clock", () => {
  expect(dateAt('Australia/Sydney', new Date('2027-01-10T20:30:00Z'))).toBe('2027-01-11');
  expect(dateAt('America/Halifax', new Date('2027-01-08T03:59:00Z'))).toBe('2027-01-07');
  expect(dateAt(null, new Date(2027, 0, 7, 23, 59))).toBe('2027-01-07');
});
