import { expect, it } from 'vitest';

import {
  readBoolean,
  readChoice,
  readLabel,
  readNumber,
  readWeekday,
  readWeekdays,
} from './values';

it('reads weekdays by name, number and range', () => {
  expect(['Monday', 'TUE', 'Thurs.', '7'].map(readWeekday)).toEqual([1, 2, 4, 7]);
  expect(readWeekdays('Mon-Wed; Sat')).toEqual([1, 2, 3, 6]);
  expect(readWeekdays('Sunday to Thursday')).toEqual([7, 1, 2, 3, 4]);
  expect(readWeekdays('Mon-Tue-Thu-Fri')).toEqual([1, 2, 4, 5]);
});

it('reads numbers, answers and choices as people type them', () => {
  expect(['75', '75%', '72,5', '3.0'].map(readNumber)).toEqual([75, 75, 72.5, 3]);
  expect(['7.0', '７', '07', '1º'].map(readLabel)).toEqual(['7', '7', '07', '1º']);
  expect(['Yes', 'FALSE', '1'].map(readBoolean)).toEqual([true, false, true]);
  expect(readChoice('Behavioural', ['behavioral', 'academic'])).toBe('behavioral');
});

it("reads a register's letters, and only as attendance", () => {
  const statuses = ['present', 'absent', 'late', 'excused'];
  expect(['P', 'a', 'L', 'E'].map((letter) => readChoice(letter, statuses))).toEqual(statuses);
  expect(() => readChoice('P', ['self', 'parent'])).toThrow('is not one of self, parent');
});

it('refuses what could mean two things', () => {
  expect(() => readWeekday('T')).toThrow('is not a weekday');
  expect(() => readWeekday('0')).toThrow('is not a weekday');
  expect(() => readBoolean('x')).toThrow('is neither yes nor no');
  expect(() => readNumber('1st')).toThrow('is not a number');
});
