import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { identityOf, lessonsOf } from './lessons';

const lessonPeriod = fc
  .record({
    className: fc.constantFrom('7A', '7B'),
    week: fc.constantFrom(0, 1),
    period: fc.integer({ min: 1, max: 5 }),
    subject: fc.constantFrom('Art', 'French'),
    teacherIds: fc.constantFrom(['HU'], ['LE']),
    rooms: fc.constantFrom([], ['Studio']),
  })
  .map((row) => ({ ...row, weekday: 1, group: '', subjectKey: row.subject }));

const what = (it) => [it.className, it.week, it.subject, it.teacherIds].join();
const cell = (it, period = it.period) => [what(it), it.rooms, period].join();

it('joins all consecutive periods of a lesson in one room, and loses or invents none', () => {
  const selector = (row) => what(row) + row.period;
  fc.assert(
    fc.property(fc.uniqueArray(lessonPeriod, { selector, minLength: 20 }), (periods) => {
      const lessons = lessonsOf(periods);
      const cells = periods.map((row) => cell(row));
      const covered = lessons.flatMap((it) =>
        Array.from({ length: it.lastPeriod - it.period + 1 }, (_, i) => cell(it, it.period + i)),
      );
      expect(covered.sort()).toEqual(cells.sort());
      expect(lessons.filter((it) => cells.includes(cell(it, it.lastPeriod + 1)))).toEqual([]);
      expect(new Set(lessons.map((it) => identityOf(it) + it.period)).size).toBe(lessons.length);
    }),
    { seed: 1 },
  );
});
