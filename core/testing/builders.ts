import * as fc from 'fast-check';

import { addDays, monthOf, monthsOfYear } from '@/core/schedule/calendar';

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

/** A diary with the whole year downloaded. */
export function diary({
  slots = WEEK,
  entries = [],
  holidays = [],
  foldedSubjects = [],
  school = SCHOOL,
} = {}) {
  const teachers = [{ id: 'rao', name: 'Mrs Rao', subjects: [] }];
  const months = new Map(
    monthsOfYear(school).map((month) => [
      month,
      entries.filter(({ date }) => monthOf(date) === month),
    ]),
  );
  return { school, timetable: { slots, teachers, holidays, version: '1' }, foldedSubjects, months };
}

export function dateWithin(first, days) {
  return fc.integer({ min: 0, max: days }).map((day) => addDays(first, day));
}
