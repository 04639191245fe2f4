import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { diary, holiday, SEEDED, slot, WEEK, weekPattern } from '@/core/testing/builders';
import { fitted } from '@/core/text/fit';

import { weekNotes } from './day-labels';
import { diaryPage, lessonsOf } from './page';
import { shortSubject } from './short-names';
import { weekGrid } from './week-grid';

const MONDAY = '2027-01-11';

test('the grid has Monday to Saturday with their holidays and special days, and a Sunday with lessons', () => {
  const specialDays = [{ date: '2027-01-16', follows: 2, week: null, title: null }];
  const { days } = weekGrid(
    diary({ holidays: [holiday('2027-01-12', 'Snow day')], specialDays }),
    MONDAY,
  );
  expect(days.map(({ cells }) => cells.length)).toEqual([2, 0, 2, 2, 2, 2]);
  expect(weekNotes(days.map(({ page }) => page))).toEqual([
    'Tue 12 Jan: Snow day',
    "Sat 16 Jan: Tuesday's timetable",
  ]);

  const sundays = diary({
    weekPatterns: [weekPattern({ workingDays: [7, 1] })],
    slots: [...WEEK, slot('s', 7, 3, 'Art')],
  });
  expect(weekGrid(sundays, MONDAY).days[6].cells).toHaveLength(1);
});

test('rows go by the clock, a long lesson is one tall cell, and a break is a band or a cell', () => {
  const { rows, days } = weekGrid(
    diary({
      slots: [
        slot('care', 1, 0, 'Day care', { startTime: '15:00', endTime: '17:00' }),
        slot('art', 1, 1, 'Art', { lastPeriod: 3, endTime: '10:45' }),
        slot('lunch', 1, 3, 'Lunch', { kind: 'break', startTime: '10:45', endTime: '15:00' }),
        slot('maths', 2, 1, 'Mathematics', { endTime: '09:00' }),
        slot('rest', 2, 2, 'Recess', { kind: 'break', endTime: '10:00' }),
        slot('music', 2, 3, 'Music'),
      ],
    }),
    MONDAY,
  );
  expect(rows.map(({ period, breakAbove }) => breakAbove ?? period)).toEqual([1, 2, 3, 'Lunch']);
  expect(days[0].cells).toMatchObject([{ firstRow: 0, lastRow: 2 }, { firstRow: 3 }]);
  expect(days[1].cells[1]).toMatchObject({ firstRow: 1, lastRow: 1, title: 'Recess' });
});

test('each lesson is in one cell, and no cells overlap', () => {
  const slots = fc
    .array(
      fc.tuple(
        fc.integer({ min: 1, max: 3 }),
        fc.integer({ min: 1, max: 8 }),
        fc.nat(3),
        fc.constantFrom('lesson', 'lesson', 'break'),
      ),
      { minLength: 1, maxLength: 16, size: 'max' },
    )
    .map((rows) =>
      rows.map(([weekday, period, more, kind], index) =>
        slot(`s${index}`, weekday, period, `s${index}`, {
          kind,
          lastPeriod: period + more,
          endTime: slot('', 1, period + more).endTime,
        }),
      ),
    );
  fc.assert(
    fc.property(slots, (drawn) => {
      const { days } = weekGrid(diary({ slots: drawn }), MONDAY);
      const shown = days.flatMap(({ cells }) =>
        cells.flatMap(({ lessons }) => lessons.map(({ lesson }) => lesson.slot.id)),
      );
      expect(shown.sort()).toEqual(
        drawn
          .filter(({ kind }) => kind === 'lesson')
          .map(({ id }) => id)
          .sort(),
      );
      for (const { cells } of days)
        expect(cells.filter((cell, i) => cell.firstRow <= cells[i - 1]?.lastRow)).toEqual([]);
    }),
    SEEDED,
  );
});

test("a subject's short name is the school's, or its name without what most begin with", () => {
  const slots = ['Year 7 Maths', 'Year 7 Art', 'Year 7 Music', 'Year 7 Sport', 'Assembly'].map(
    (subject, i) => slot(subject, 1, i + 1, subject, { shortName: i === 3 ? 'PE' : null }),
  );
  const page = diaryPage(diary({ slots }), MONDAY);
  expect(lessonsOf(page).map((item) => shortSubject(page.schedule, item))).toEqual([
    'Maths',
    'Art',
    'Music',
    'PE',
    'Assembly',
  ]);
});

test.each([
  ['Science', ['Science']],
  ['Physical Education', ['Physical', 'Educat.']],
  ['Lab 2', ['Lab 2']],
  ['Core Humanities (History 1)', ['Core', 'Humanit.', 'History']],
])('%s fits a cell as %j', (name, lines) => {
  expect(fitted(name, 4.9, 3)).toEqual(lines);
});
