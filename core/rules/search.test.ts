import { expect, test } from 'vitest';

import { diary, entry } from '@/core/testing/builders';

import { excerpt, searchDiary, writtenSubjects } from './search';

const year = diary({
  entries: [
    entry('cafe', null, '2026-10-07', {
      subject: 'French',
      topic: 'Au Café',
      homework: 'Die Straße',
    }),
    entry('hindi', null, '2026-11-02', { subject: 'Hindi', topic: 'कविता पाठ' }),
    entry('prices', null, '2027-01-11', { topic: 'Cafe prices (a+b)*2' }),
    entry('halves', '2-1', '2027-01-12', { topic: 'Fractions', teacherName: null }),
    entry('blank', '3-1', '2027-01-13', { topic: '' }),
  ],
});

test.each([
  ['CAFE', undefined, ['prices', 'cafe']],
  ['café', 'French', ['cafe']],
  ['strasse  au', undefined, ['cafe']],
  ['कविता', undefined, ['hindi']],
  ['(a+b)*', undefined, ['prices']],
  ['fractions maths', undefined, ['halves']],
  ['rao mathematics', undefined, ['halves', 'prices']],
  ['fractions french', undefined, []],
  ['.*', undefined, []],
  [' ', undefined, []],
  ['', 'Hindi', ['hindi']],
])('%j in %s finds %j', (query, subject, ids) => {
  expect(searchDiary(year, query, subject).map(({ id }) => id)).toEqual(ids);
});

test('the subjects are those that have entries', () => {
  expect(writtenSubjects(year)).toEqual(['French', 'Hindi', 'Mathematics']);
});

test('a preview starts near a match deep in the text', () => {
  expect(excerpt(`${'word '.repeat(200)}Needle`, 'needle')).toMatch(/^…(word ){1,9}Needle$/);
  expect(excerpt('A needle', 'needle')).toBe('A needle');
});
