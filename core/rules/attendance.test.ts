import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { SEEDED } from '@/core/testing/builders';

import { attendancePercent, monthlyStanding, percentLabel, standing } from './attendance';

const days = (counts, date = '2027-01-11') =>
  Object.entries(counts).flatMap(([status, count]) => Array(count).fill({ date, status }));

test.each([
  [{ present: 18, late: 1, absent: 1, excused: 2 }, '95.0%', true],
  [{ present: 14, absent: 6 }, '70.0%', false],
  [{ present: 51, absent: 29 }, '63.8%', false],
  [{ present: 199, absent: 1 }, '99.5%', true],
  [{ present: 1499, absent: 501 }, '75.0%', true],
  [{ absent: 3 }, '0.0%', false],
])('%j is %s', (counts, label, isMet) => {
  const result = standing(days(counts), 75);
  expect([percentLabel(result.percent), result.isMet]).toEqual([label, isMet]);
});

test('excused days alone are no attendance yet, in the year and in a month', () => {
  expect(standing(days({ excused: 2 }), 75)).toBeUndefined();
  const records = [...days({ excused: 2 }, '2026-12-01'), ...days({ present: 1, absent: 1 })];
  expect(monthlyStanding(records, 75)).toEqual([{ month: '2027-01', percent: 50, isMet: false }]);
});

test('the figure is the nearest tenth, with halves going up', () => {
  const count = fc.nat(400);
  fc.assert(
    fc.property(
      count,
      count,
      fc.integer({ min: 1, max: 400 }),
      count,
      (present, late, absent, excused) => {
        const tenths = Math.round(attendancePercent({ present, late, absent, excused }) * 10);
        const total = present + late + absent;
        const twiceTheError = 2 * (tenths * total - 1000 * (present + late));
        expect(twiceTheError).toBeLessThanOrEqual(total);
        expect(twiceTheError).toBeGreaterThan(-total);
      },
    ),
    SEEDED,
  );
});
