import { expect, test } from 'vitest';

import { change, schedule, slot, WEEK } from '@/core/testing/builders';

import { bellState, comingSchoolDay, currentSchoolDay, hoursOn, usualHoursOn } from './bells';
import { schoolTime } from './clock';
import { lessonsOn } from './lessons';

const MONDAY = '2027-01-11';

function bells(own, now, date = MONDAY) {
  const states = lessonsOn(own, date).map((lesson) => [
    lesson.slot.period,
    bellState(own, date, lesson, now),
  ]);
  return Object.fromEntries(states.filter(([, state]) => state));
}
const at = (time) => ({ date: MONDAY, time });

test.each([
  ['07:59', { 1: 'next' }],
  ['08:00', { 1: 'now', 2: 'next' }],
  ['08:44', { 1: 'now', 2: 'next' }],
  ['08:45', { 2: 'next' }],
  ['09:44', { 2: 'now' }],
  ['09:45', {}],
])('at %s the bells are %j', (time, states) => {
  expect(bells(schedule(), at(time))).toEqual(states);
});

test('only today has a now and a next', () => {
  expect(bells(schedule(), at('08:10'), '2027-01-12')).toEqual({});
});

test('at UTC+11 on Monday 07:30, period 1 is next', () => {
  const now = schoolTime(Date.parse('2027-01-10T20:30:00Z'), [
    { from: '2026-10-03T16:00:00Z', minutes: 660 },
  ]);
  expect(bells(schedule(), now)).toEqual({ 1: 'next' });
});

test('day care as period 0 at 15:00 ends the day, and is not next before school', () => {
  const own = schedule({
    slots: [slot('care', 1, 0, 'Day care', { startTime: '15:00', endTime: '17:00' }), ...WEEK],
  });
  expect(bells(own, at('07:00'))).toEqual({ 1: 'next' });
  expect(hoursOn(own, MONDAY)).toEqual({ startTime: '08:00', endTime: '17:00' });
});

test('now, next and the last bell follow a cancellation and a new time, and pass over a break', () => {
  const own = schedule({
    slots: [...WEEK, slot('art', 1, 3, 'Art'), slot('lunch', 1, 6, 'Lunch', { kind: 'break' })],
    changes: [
      change('1-1', MONDAY, { startTime: '11:00', endTime: '11:45' }),
      change('1-2', MONDAY, { cancelled: true }),
    ],
  });
  expect(bells(own, at('09:10'))).toEqual({ 3: 'next' });
  expect(bells(own, at('11:10'))).toEqual({ 1: 'now' });
  expect(hoursOn(own, MONDAY)).toEqual({ startTime: '10:00', endTime: '11:45' });
  expect(usualHoursOn(own, MONDAY)).toEqual({ startTime: '08:00', endTime: '10:45' });
});

test.each([
  ['07:59', '2027-01-08', '2027-01-08'],
  ['08:00', '2027-01-08', MONDAY],
  ['09:44', '2027-01-08', MONDAY],
  ['09:45', MONDAY, MONDAY],
])('on Friday at %s the current school day is %s, and the one to pack for %s', (time, ...days) => {
  const now = { date: '2027-01-08', time };
  expect([currentSchoolDay(schedule(), now), comingSchoolDay(schedule(), now)]).toEqual(days);
});

test('a day whose lessons are all cancelled is still shown that morning', () => {
  const own = schedule({
    changes: ['1-1', '1-2'].map((id) => change(id, MONDAY, { cancelled: true })),
  });
  expect(hoursOn(own, MONDAY)).toBeUndefined();
  expect(currentSchoolDay(own, at('07:00'))).toBe(MONDAY);
});
