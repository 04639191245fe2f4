import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { account, entry, link, OAK, remark, slot, student } from '../../testing/school';
import { followEvents, oakServer } from '../../testing/server';

it('raises `changed` for whatever a load changes in a read, and nothing for a repeated load', async () => {
  const { mother, school } = await oakServer();
  const one = fc.constantFrom;
  const [studentId, section, slotId] = [
    one('asha', 'ben', 'chloe'),
    one('A', 'B'),
    one('mon-1', 'b-mon-1'),
  ];
  const date = one('2026-12-07', '2027-01-11', '2027-01-18');
  const [validFrom, word, id] = [fc.option(date), one('Art', 'Music'), one('x', 'y')];
  const status = one('present', 'absent');
  const rows = (list: string, row: fc.Arbitrary<unknown>) =>
    row.map((value) => ({ [list]: [value] }));
  const deleted = (list: string, row: fc.Arbitrary<unknown>) =>
    rows(list, row).map((lists) => ({ deleted: lists }));
  const documents = fc.oneof(
    one('2026-06-01', '2027-01-01').map((academicYearStart) => ({
      school: { ...OAK, academicYearStart },
    })),
    rows(
      'accounts',
      word.map((name) => account('mother', { displayName: `mother ${name}` })),
    ),
    rows('teachers', fc.record({ id: one('rao', 'das'), name: word })),
    rows(
      'students',
      fc
        .record({ id: studentId, name: word, section, validFrom })
        .map((row) => student({ ...row, name: `${row.id} ${row.name}` })),
    ),
    rows(
      'links',
      fc.tuple(one('mother', 'neighbour'), studentId).map(([who, whose]) => link(who, whose)),
    ),
    rows(
      'slots',
      fc
        .record({ id: slotId, section, subject: word, validFrom, studentIds: one(null, ['asha']) })
        .map((row) => slot({ ...row, wholeClass: !row.studentIds })),
    ),
    rows('entries', fc.record({ id, slotId, date, topic: word }).map(entry)),
    rows('holidays', fc.record({ date, title: word })),
    rows('attendance', fc.record({ studentId, date, status })),
    rows('remarks', fc.record({ id, studentId, text: word }).map(remark)),
    rows('changes', fc.record({ slotId, date, subject: word })),
    rows('specialDays', fc.record({ date, follows: one(1, 2) })),
    one([1], [1, 2]).map((workingDays) => ({ school: { ...OAK, workingDays } })),
    deleted('changes', fc.record({ slotId, date })),
    deleted('specialDays', fc.record({ date })),
    deleted('teachers', one('rao', 'das')),
    deleted('slots', slotId),
    deleted('entries', id),
    deleted('remarks', id),
    deleted('holidays', fc.record({ date })),
    deleted('attendance', fc.record({ studentId, date })),
  );

  async function everythingSeen() {
    const profile = await mother.get('/me');
    const seen = new Map<string | null, string>([[null, JSON.stringify(profile)]]);
    for (const child of profile.students) {
      seen.set(child.id, JSON.stringify(await mother.get(`/students/${child.id}/diary/months`)));
    }
    return seen;
  }

  const newEvents = await followEvents(mother);
  const put = (document: object) => school.outcome('PUT', '/school/records?partial', document);
  let loaded = 0;
  let before = await everythingSeen();
  for (const document of fc.sample(documents, { seed: 11, numRuns: 200 })) {
    if ((await put(document)) === '200') loaded++;
    const told = (await newEvents())
      .filter(({ kind }: any) => kind === 'changed')
      .map((event: any) => event.studentId);
    const after = await everythingSeen();
    for (const [who, content] of after) {
      if (before.has(who) && before.get(who) !== content)
        expect(told, JSON.stringify(document)).toContain(who);
    }
    await put(document);
    expect(await newEvents(), JSON.stringify(document)).toEqual([]);
    before = after;
  }
  expect(loaded).toBeGreaterThan(150);
});
