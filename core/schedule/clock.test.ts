import { afterEach, expect, test, vi } from 'vitest';

import { comingDay, distanceLabel, momentLabel, relativeDay } from '@/core/rules/date-labels';

import { schoolTime } from './clock';

afterEach(() => vi.unstubAllEnvs());

const PARIS = [
  { from: '2026-03-29T01:00:00Z', minutes: 120 },
  { from: '2026-10-25T01:00:00Z', minutes: 60 },
];

test.each([
  ['2026-10-24T21:59:00Z', '2026-10-24', '23:59'],
  ['2026-10-24T22:00:00Z', '2026-10-25', '00:00'],
  ['2026-10-25T00:59:00Z', '2026-10-25', '02:59'],
  ['2026-10-25T01:00:00Z', '2026-10-25', '02:00'],
  ['2020-07-01T10:00:00Z', '2020-07-01', '12:00'],
])("at %s the school's clock in Paris reads %s %s", (instant, date, time) => {
  vi.stubEnv('TZ', 'Pacific/Honolulu');
  expect(schoolTime(Date.parse(instant), PARIS)).toEqual({ date, time });
});

test("a school with no zone follows the phone's", () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  expect(schoolTime(Date.parse('2027-01-10T19:00:00Z'), [])).toEqual({
    date: '2027-01-11',
    time: '00:30',
  });
});

test('days are named from today', () => {
  expect(relativeDay('2027-02-01', '2027-01-31')).toBe('tomorrow');
  expect(relativeDay('2027-01-08', '2027-01-10')).toBe('Fri 8 Jan');
  expect(relativeDay('2026-01-08', '2027-01-10')).toBe('8 Jan 2026');
  expect(comingDay('2027-01-11', '2027-01-08')).toBe('Monday');
  expect(comingDay('2027-01-18', '2027-01-11')).toBe('Mon 18 Jan');
  expect(distanceLabel('2027-01-26', '2027-01-06')).toBe('In 20 days');
  expect(distanceLabel('2027-01-03', '2027-01-06')).toBe('3 days ago');
});

test('a time has its date added when that was not today', () => {
  const moment = { date: '2027-01-04', time: '07:42' };
  expect(momentLabel(moment, '2027-01-04')).toBe('07:42');
  expect(momentLabel(moment, '2027-01-05')).toBe('07:42 on Mon 4 Jan');
});
