import { expect, test } from 'vitest';

import { weekGrid } from '@/core/rules/week-grid';
import { diary, SCHOOL, slot, WEEK } from '@/core/testing/builders';
import { fingerprint } from '@/core/text/text';

import { schoolTime } from './clock';
import {
  bellStates,
  currentTeachers,
  lastBell,
  nextSchoolDay,
  periodsOn,
  subjectsOf,
  upcomingSchoolDay,
} from './timetable';

const MONDAY = '2027-01-11';

test.each([
  ['07:59', { 1: 'next' }],
  ['08:00', { 1: 'now', 2: 'next' }],
  ['08:44', { 1: 'now', 2: 'next' }],
  ['08:45', { 2: 'next' }],
  ['09:44', { 2: 'now' }],
  ['09:45', {}],
])('at %s the bells are %j', (time, states) => {
  expect(bellStates(diary(), MONDAY, { date: MONDAY, time })).toEqual(states);
});

test('only today has a now and a next', () => {
  expect(bellStates(diary(), '2027-01-12', { date: MONDAY, time: '08:10' })).toEqual({});
});

test('at UTC+11 on Monday 07:30, period 1 is next', () => {
  const now = schoolTime(Date.parse('2027-01-10T20:30:00Z'), [
    { from: '2026-10-03T16:00:00Z', minutes: 660 },
  ]);
  expect(now.date).toBe(MONDAY);
  expect(bellStates(diary(), MONDAY, now)).toEqual({ 1: 'next' });
});

test('periods are in number order, with gaps, and parallel slots form one', () => {
  const slots = [
    slot('c', 1, 10, 'Club'),
    slot('l', 1, 2, 'Latin'),
    slot('f', 1, 2, 'French'),
    slot('g', 1, 2, 'French'),
  ];
  const periods = periodsOn(diary({ slots }), MONDAY);
  expect(periods.map(({ period, taken }) => [period, subjectsOf(taken)])).toEqual([
    [2, ['Latin', 'French']],
    [10, ['Club']],
  ]);
});

test('the next school day skips weekends and holidays, and there is none after the year', () => {
  const schedule = diary({ holidays: [{ date: MONDAY, title: 'Snow day' }] });
  expect(nextSchoolDay(schedule, '2027-01-08')).toBe('2027-01-12');
  expect(nextSchoolDay(schedule, '2026-07-01')).toBe('2026-09-01');
  expect(nextSchoolDay(schedule, '2027-06-30')).toBeUndefined();
  expect(nextSchoolDay(diary({ slots: [] }), MONDAY)).toBeUndefined();
});

test('the day ahead becomes the next school day at the last bell', () => {
  expect(upcomingSchoolDay(diary(), { date: '2027-01-08', time: '09:44' })).toBe('2027-01-08');
  expect(upcomingSchoolDay(diary(), { date: '2027-01-08', time: '09:45' })).toBe(MONDAY);
});

test('a folded subject goes only where it is a guess among parallel slots', () => {
  const slots = [
    slot('alone', 1, 1, 'Latin'),
    slot('assigned', 1, 2, 'Latin', { assigned: true }),
    slot('study', 1, 2, 'Study'),
    slot('guess', 1, 3, 'Latin'),
    slot('choir', 1, 3, 'Choir'),
    slot('upper', 1, 4, 'Choir'),
    slot('lower', 1, 4, 'Choir'),
  ];
  const schedule = diary({ slots, foldedSubjects: ['Latin', 'Choir'].map(fingerprint) });
  expect(periodsOn(schedule, MONDAY).map(({ folded }) => folded.map(({ id }) => id))).toEqual([
    [],
    [],
    ['guess', 'choir'],
    ['upper', 'lower'],
  ]);
  expect(lastBell(schedule, MONDAY)).toBe('09:45');
});

test('a teacher who no longer has the class cannot be written to', () => {
  const schedule = diary({ slots: [slot('old', 1, 1, 'Art', { validTo: '2027-01-10' })] });
  expect(currentTeachers(schedule, '2027-01-10')).toEqual([
    { id: 'rao', name: 'Mrs Rao', subjects: ['Art'] },
  ]);
  expect(currentTeachers(schedule, MONDAY)).toEqual([]);
});

test('the week grid has Monday to Saturday, and Sunday if the school works then', () => {
  const holidays = [{ date: '2027-01-12', title: 'Snow day' }];
  const { days, rows } = weekGrid(diary({ holidays }), MONDAY);
  expect(days.map(({ closedFor }) => closedFor)).toEqual([
    undefined,
    'Snow day',
    undefined,
    undefined,
    undefined,
    'No school',
  ]);
  expect(rows.map(({ period }) => period)).toEqual([1, 2]);

  const school = { ...SCHOOL, workingDays: [7, 1] };
  expect(
    weekGrid(diary({ school, slots: [...WEEK, slot('s', 7, 3, 'Art')] }), MONDAY).days[6].periods,
  ).toHaveLength(1);
});
