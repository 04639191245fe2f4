import * as fc from 'fast-check';

import { toDiary } from '@/core/rules/diary';
import { addDays, monthOf, monthsOfYear } from '@/core/schedule/calendar';
import { courseKey, studentSchedule } from '@/core/schedule/courses';

export const SEEDED = { seed: 2027, numRuns: 150 };

export const SCHOOL = {
  id: 'maple',
  name: 'Maple School',
  attendanceThreshold: 75,
  academicYearStart: '2026-09-01',
  academicYearEnd: '2027-06-30',
  workingDays: [1, 2, 3, 4, 5],
  active: true,
  timeZone: null,
  utcOffsets: [],
};

const two = (number) => String(number).padStart(2, '0');

/** Period 1 runs from 08:00 to 08:45, period 2 from 09:00, and so on. */
export function slot(id, weekday, period, subject, more = {}) {
  const hour = two(7 + period);
  return {
    id,
    className: '8',
    section: 'A',
    weekday,
    period,
    startTime: `${hour}:00`,
    endTime: `${hour}:45`,
    subject,
    teacherId: 'rao',
    validFrom: null,
    validTo: null,
    assigned: false,
    lastPeriod: period,
    kind: 'lesson',
    week: null,
    shortName: null,
    group: null,
    room: null,
    ...more,
  };
}

export function entry(id, slotId, date, more = {}) {
  return {
    id,
    slotId,
    date,
    subject: 'Mathematics',
    topic: `Topic ${id}`,
    homework: null,
    homeworkDue: null,
    test: false,
    teacherId: 'rao',
    teacherName: 'Mrs Rao',
    updatedAt: '2027-01-01T00:00:00Z',
    ...more,
  };
}

export const WEEK = [1, 2, 3, 4, 5].flatMap((weekday) => [
  slot(`${weekday}-1`, weekday, 1, 'Mathematics'),
  slot(`${weekday}-2`, weekday, 2, 'English'),
]);

export function weekPattern(more = {}) {
  return {
    validFrom: null,
    validTo: null,
    workingDays: [1, 2, 3, 4, 5],
    weekNames: [],
    weeksSkipHolidays: false,
    weeks: [],
    ...more,
  };
}

export function change(slotId, date, more = {}) {
  return {
    slotId,
    date,
    cancelled: false,
    subject: null,
    teacherId: null,
    room: null,
    startTime: null,
    endTime: null,
    note: null,
    ...more,
  };
}

export function holiday(date, title = 'Holiday', forClass = false) {
  return { date, title, forClass };
}

const TEACHERS = [
  { id: 'rao', name: 'Mrs Rao', subjects: [], active: true },
  { id: 'das', name: 'Mr Das', subjects: [], active: true },
];

/** `hidden` names slots whose courses the family has hidden. */
export function schedule({
  school = SCHOOL,
  slots = WEEK,
  hidden = [],
  choices = {},
  ...lists
} = {}) {
  const unticked = slots
    .filter(({ id }) => hidden.includes(id))
    .map((own) => [courseKey(own), false]);
  return studentSchedule(
    school,
    {
      slots,
      teachers: TEACHERS,
      holidays: [],
      weekPatterns: [weekPattern()],
      specialDays: [],
      changes: [],
      version: '1',
      ...lists,
    },
    { ...choices, ...Object.fromEntries(unticked) },
  );
}

/** A diary with the whole year downloaded. */
export function diary({ entries = [], ...records } = {}) {
  const own = schedule(records);
  const months = [
    ...new Set([...entries.map(({ date }) => monthOf(date)), ...monthsOfYear(own.school)]),
  ].sort();
  return toDiary(
    own,
    new Map(months.map((month) => [month, entries.filter(({ date }) => monthOf(date) === month)])),
  );
}

export function dateWithin(first, days) {
  return fc.integer({ min: 0, max: days }).map((day) => addDays(first, day));
}
