import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  change,
  dateWithin,
  holiday,
  schedule,
  SCHOOL,
  SEEDED,
  slot,
  weekPattern,
} from '@/core/testing/builders';

import { addDays, datesBetween } from './calendar';
import { weekNameOn } from './days';
import { lessonsOn, nextSchoolDay } from './lessons';
import { rowsOn } from './periods';

const MONDAY = '2027-01-11';
// Twelve whole weeks, of which the school year takes all but the edges.
const DAYS = datesBetween('2026-11-30', '2027-02-21');
const SHORT_YEAR = { ...SCHOOL, academicYearStart: '2026-12-02', academicYearEnd: '2027-02-18' };

/** Walks the calendar a day at a time, as a clerk with a wall planner would. */
function plainLessonsOn({ slots, holidays, weekPatterns, specialDays, changes }, date) {
  const holds = (span, day) =>
    (!span.validFrom || span.validFrom <= day) && (!span.validTo || day <= span.validTo);
  const patternOf = (day) => weekPatterns.find((pattern) => holds(pattern, day));
  const specialOf = (day) => specialDays.find((special) => special.date === day);
  const isOpen = (index) =>
    (specialOf(DAYS[index]) || patternOf(DAYS[index]).workingDays.includes((index % 7) + 1)) &&
    !holidays.some((off) => off.date === DAYS[index] && !off.forClass);

  const index = DAYS.indexOf(date);
  const inYear = SHORT_YEAR.academicYearStart <= date && date <= SHORT_YEAR.academicYearEnd;
  if (!inYear || !isOpen(index) || holidays.some((off) => off.date === date)) return [];

  const { weekNames, weeks, weeksSkipHolidays } = patternOf(date);
  const weekOf = (day) => Math.floor(DAYS.indexOf(day) / 7);
  const counts = (week) =>
    !weeksSkipHolidays || [0, 1, 2, 3, 4, 5, 6].some((day) => isOpen(week * 7 + day));
  const rows =
    weeks.length > 0 ? weeks : [{ date: SHORT_YEAR.academicYearStart, week: weekNames[0] }];
  const names = [...weekNames];
  const turnTo = (name) => {
    while (names[0] !== name) names.push(names.shift());
  };
  turnTo(rows[0].week);
  for (let week = weekOf(rows[0].date) - 1; week >= weekOf(date); week--) {
    if (counts(week)) names.unshift(names.pop());
  }
  for (let week = weekOf(rows[0].date); week <= weekOf(date); week++) {
    for (const row of rows) if (weekOf(row.date) === week) turnTo(row.week);
    if (week < weekOf(date) && counts(week)) names.push(names.shift());
  }

  const weekday = specialOf(date)?.follows ?? (index % 7) + 1;
  const week = specialOf(date)?.week ?? names[0];
  return slots
    .filter(
      (own) => own.weekday === weekday && (!own.week || own.week === week) && holds(own, date),
    )
    .map((own) => {
      const changed = changes.find((one) => one.slotId === own.id && one.date === date);
      return [
        changed?.startTime ?? own.startTime,
        own.id,
        changed?.room ?? own.room,
        Boolean(changed?.cancelled),
      ];
    });
}

const day = dateWithin(DAYS[0], DAYS.length - 1);
const weekday = fc.integer({ min: 1, max: 7 });
const byDate = { selector: ({ date }) => date };

const timetables = fc.constantFrom(['A', 'B'], ['A', 'B', 'C']).chain((weekNames) => {
  const name = fc.constantFrom(...weekNames);
  const pattern = fc.record({
    workingDays: fc.uniqueArray(weekday, { minLength: 3 }),
    weeksSkipHolidays: fc.boolean(),
    weeks: fc
      .uniqueArray(fc.record({ date: day, week: name }), { ...byDate, maxLength: 3 })
      .map((rows) => rows.sort((a, b) => a.date.localeCompare(b.date))),
  });
  const more = fc.record({
    week: fc.option(name),
    validFrom: fc.option(day, { freq: 2 }),
    validTo: fc.option(day, { freq: 2 }),
  });
  const changed = fc.record({
    cancelled: fc.boolean(),
    room: fc.option(fc.constant('Hall')),
    startTime: fc.option(fc.constant('07:00')),
  });
  return fc.record({
    slots: fc
      .array(fc.tuple(weekday, fc.nat(6), fc.constant('Art'), more), {
        minLength: 20,
        maxLength: 30,
      })
      .map((rows) => rows.map((row, index) => slot(`s${index}`, ...row))),
    holidays: fc.array(fc.tuple(day, fc.nat(16), fc.boolean()), { maxLength: 4 }).map((ranges) =>
      DAYS.flatMap((date) => {
        const range = ranges.find(
          ([first, length]) => first <= date && date <= addDays(first, length),
        );
        return range ? holiday(date, 'Off', range[2]) : [];
      }),
    ),
    weekPatterns: fc
      .tuple(pattern, pattern, day)
      .map(([before, after, from]) => [
        weekPattern({ ...before, weekNames, validTo: addDays(from, -1) }),
        weekPattern({ ...after, weekNames, validFrom: from }),
      ]),
    specialDays: fc.uniqueArray(fc.record({ date: day, follows: weekday, week: fc.option(name) }), {
      ...byDate,
      maxLength: 6,
    }),
    changes: fc
      .array(fc.tuple(fc.nat(20), day, changed), { minLength: 60, maxLength: 80 })
      .map((rows) => rows.map(([index, ...rest]) => change(`s${index}`, ...rest))),
  });
});

test('every date has the lessons that a day-by-day walk gives, by the clock and in a fixed order', () => {
  let seen = 0;
  fc.assert(
    fc.property(timetables, (records) => {
      const own = schedule({ ...records, school: SHORT_YEAR });
      const shuffled = schedule({
        ...records,
        school: SHORT_YEAR,
        slots: records.slots.toReversed(),
      });
      for (const date of DAYS) {
        const lessons = lessonsOn(own, date).map((one) => [
          one.startTime,
          one.slot.id,
          one.room,
          one.isCancelled,
        ]);
        expect(lessons.toSorted()).toEqual(plainLessonsOn(records, date).sort());
        expect(lessons.map(([time]) => time)).toEqual(lessons.map(([time]) => time).sort());
        expect(lessonsOn(shuffled, date).map((one) => one.slot.id)).toEqual(
          lessons.map(([, id]) => id),
        );
        seen += lessons.length;
      }
    }),
    SEEDED,
  );
  expect(seen).toBeGreaterThan(5000);
});

test.each([
  [false, false, ['B', 'A', 'B', 'A']],
  [true, false, ['B', 'A', undefined, 'B']],
  [true, true, ['B', 'A', 'B', 'A']],
])(
  'with skipping %s and a week off for one class %s, the weeks are %j',
  (weeksSkipHolidays, forClass, names) => {
    const own = schedule({
      weekPatterns: [
        weekPattern({
          weekNames: ['A', 'B'],
          weeksSkipHolidays,
          weeks: [{ date: '2027-01-13', week: 'A' }],
        }),
      ],
      holidays: datesBetween('2027-01-18', '2027-01-22').map((date) =>
        holiday(date, 'Off', forClass),
      ),
    });
    expect([-7, 0, 7, 14].map((days) => weekNameOn(own, addDays(MONDAY, days)))).toEqual(names);
  },
);

test('the next school day skips weekends and holidays, and there is none after the year', () => {
  const own = schedule({ holidays: [holiday(MONDAY)] });
  expect(nextSchoolDay(own, '2027-01-08')).toBe('2027-01-12');
  expect(nextSchoolDay(own, '2026-07-01')).toBe('2026-09-01');
  expect(nextSchoolDay(own, '2027-06-30')).toBeUndefined();
  expect(nextSchoolDay(schedule({ slots: [] }), MONDAY)).toBeUndefined();
});

test('parallel slots share a row, a lunch with two teachers is one, and only a long gap is a break', () => {
  const slots = [
    slot('club', 1, 6, 'Club'),
    slot('latin', 1, 1, 'Latin', { lastPeriod: 2, endTime: '09:55' }),
    slot('french', 1, 1, 'French', { lastPeriod: 2, endTime: '09:55' }),
    slot('lunch-1', 1, 3, 'Lunch', { kind: 'break' }),
    slot('lunch-2', 1, 3, 'Lunch', { kind: 'break', teacherId: 'das' }),
  ];
  expect(rowsOn(schedule({ slots }), MONDAY)).toMatchObject([
    { first: 1, last: 2, lessons: [{ subject: 'French' }, { subject: 'Latin' }] },
    { kind: 'break', title: 'Lunch' },
    { kind: 'break', title: 'Break', startTime: '10:45', endTime: '13:00' },
    { first: 6, last: 6 },
  ]);
});
