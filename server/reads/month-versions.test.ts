import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { entry, OAK, slot, student } from '../testing/school';
import { oakServer } from '../testing/server';

const MONTHS = ['2026-12', '2027-01'];

const one = fc.constantFrom;
const [id, slotId, section] = [one('x', 'y', 'z'), one('mon-1', 'b-mon-1'), one('A', 'B')];
const [date, word] = [one('2026-12-07', '2027-01-11', '2027-01-18'), one('Art', 'Music', 'Drama')];
const rows = (list: string, row: fc.Arbitrary<unknown>) =>
  row.map((value) => ({ [list]: [value] }));
const deleted = (list: string, row: fc.Arbitrary<unknown>) =>
  rows(list, row).map((lists) => ({ deleted: lists }));

const documents = fc.oneof(
  one('2026-06-01', '2026-06-01', '2027-01-12').map((academicYearStart) => ({
    school: { ...OAK, academicYearStart },
  })),
  rows('teachers', fc.record({ id: one('rao', 'das'), name: word })),
  rows('students', fc.record({ section, validFrom: date }).map(student)),
  rows(
    'slots',
    fc
      .tuple(word, one({ wholeClass: true }, { studentIds: ['asha'] }, { studentIds: ['chloe'] }))
      .map(([subject, takers]) => slot({ subject, ...takers })),
  ),
  {
    weight: 3,
    arbitrary: rows(
      'entries',
      fc
        .record({ id, slotId, date, homework: fc.option(word), homeworkDue: one('2027-01-25') })
        .map(entry),
    ),
  },
  {
    weight: 3,
    arbitrary: rows('changes', fc.record({ slotId, date, subject: fc.option(word), room: word })),
  },
  deleted('slots', one('mon-1')),
  deleted('entries', id),
  deleted('changes', fc.record({ slotId, date })),
);

const LESSON = { slotId: 'mon-1', date: '2027-01-18' };
/** Each way in which an entry comes to read differently while its own row stays. */
const RELABELLINGS = [
  { entries: [entry({ id: 'next', ...LESSON })] },
  { teachers: [{ id: 'rao', name: 'Dr Rao' }] },
  { changes: [{ ...LESSON, subject: 'Art' }] },
  { deleted: { changes: [LESSON] } },
  { changes: [{ ...LESSON, subject: 'Music' }] },
  { deleted: { slots: ['mon-1'] } },
  { slots: [slot()] },
];

it('never gives one version of a month to two contents, whatever is loaded', async () => {
  const { mother, school } = await oakServer();
  const contents = new Map<string, unknown>();
  for (const document of [...RELABELLINGS, ...fc.sample(documents, { seed: 3, numRuns: 120 })]) {
    await school.call('PUT', '/school/records?partial', document);
    const { months } = await mother.get('/students/asha/diary/months');
    for (const month of MONTHS) {
      const { entries, version } = await mother.get(`/students/asha/diary?month=${month}`);
      expect(months[month]).toBe(entries.length > 0 ? version : undefined);
      expect(entries, JSON.stringify(document)).toEqual(contents.get(version) ?? entries);
      contents.set(version, entries);
    }
  }
  expect(contents.size).toBeGreaterThan(20);
});

it("keeps a month's version when only a classmate's private entry changes", async () => {
  const { mother, school } = await oakServer();
  await school.load({ slots: [slot({ id: 'support', studentIds: ['chloe'] })] });
  const before = await mother.get('/students/asha/diary/months');
  await school.load({ entries: [entry({ id: 'hers', slotId: 'support' })] });
  expect(await mother.get('/students/asha/diary/months')).toEqual(before);
});
