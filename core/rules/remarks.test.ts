import { expect, test } from 'vitest';

import { remarksSoFar } from './remarks';

test("a remark counts from its day on the school's clock", () => {
  const remarks = ['2027-01-11T18:30:00Z', '2027-01-11T18:29:00Z'].map((createdAt) => ({
    createdAt,
  }));
  const kolkata = [{ from: '2026-01-01T00:00:00Z', minutes: 330 }];
  expect(remarksSoFar(remarks, '2027-01-10', kolkata)).toEqual([]);
  expect(remarksSoFar(remarks, '2027-01-11', kolkata)).toEqual([remarks[1]]);
  expect(remarksSoFar(remarks, '2027-01-12', kolkata)).toEqual(remarks);
});
