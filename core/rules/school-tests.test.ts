import { expect, test } from 'vitest';

import { diary, entry, slot, WEEK } from '@/core/testing/builders';

import { comingTests, revisionFor } from './school-tests';

const sitting = { test: true, topic: 'Algebra' };
const entries = [
  entry('before', '1-1', '2026-11-30'),
  entry('previous', '2-1', '2026-12-01', sitting),
  entry('sums', '3-1', '2026-12-02'),
  entry('poems', '3-2', '2026-12-02', { subject: 'English' }),
  entry('other-set', 'set', '2027-01-04'),
  entry('angles', '1-1', '2027-01-11'),
  entry('coming', '4-1', '2027-01-14', sitting),
  entry('second-half', null, '2027-01-14', sitting),
  entry('after', '5-1', '2027-01-15'),
  entry('hidden', 'set', '2027-01-18', sitting),
];
const year = diary({
  slots: [...WEEK, slot('set', 1, 1, 'Mathematics', { group: 'Set 2' })],
  hidden: ['set'],
  entries,
});

test("a test is listed once, until its day's last bell", () => {
  const listedAt = (time) =>
    comingTests(year, { date: '2027-01-14', time }).map((own) => own.entry.id);
  expect([listedAt('09:44'), listedAt('09:45')]).toEqual([['coming'], []]);
});

test("a test's topics are its subject's since the previous test", () => {
  const { previousTest, topics } = revisionFor(year, entries[6]);
  expect([previousTest, ...topics].map(({ id }) => id)).toEqual(['previous', 'sums', 'angles']);
  expect(revisionFor(year, entries[1]).topics).toEqual([entries[0]]);
});
