import { expect, test } from 'vitest';

import { schedule, slot } from '@/core/testing/builders';

import { currentTeachers } from './teachers';

const offered = (records) =>
  currentTeachers(schedule(records), '2027-01-11').map(({ name, subjects }) => [name, ...subjects]);
const art = (more) => [
  slot('maths', 1, 1, 'Mathematics'),
  slot('art', 1, 2, 'Art', { teacherId: 'das', ...more }),
];

test('teachers are offered with what they teach this student', () => {
  expect(offered({ slots: art() })).toEqual([
    ['Mrs Rao', 'Mathematics'],
    ['Mr Das', 'Art'],
  ]);
});

test.each([
  ['no longer has the class', { slots: art({ validTo: '2027-01-10' }) }],
  ['only watches a break', { slots: art({ kind: 'break' }) }],
  ['has a hidden course', { slots: art(), hidden: ['art'] }],
  [
    'was deleted',
    {
      slots: art(),
      teachers: schedule().timetable.teachers.map((own) => ({ ...own, active: own.id !== 'das' })),
    },
  ],
])('a teacher who %s is not offered', (_, records) => {
  expect(offered(records)).toEqual([['Mrs Rao', 'Mathematics']]);
});
