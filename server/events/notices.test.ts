import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { account, DRAFT, entry, link, OAK, remark, slot, student } from '../testing/school';
import { followEvents, oakServer } from '../testing/server';

const changed = (studentId: string | null) => ({ kind: 'changed', studentId });
const notices = (events: any[]) => events.filter(({ kind }) => kind !== 'changed');

describe('notices', () => {
  it('are not raised by a first load', async () => {
    const { mother } = await oakServer();
    expect((await mother.get('/events?after=0')).events).toEqual([]);
  });

  it('tell of new homework from the last week, once, to those who take the lesson', async () => {
    const { mother, school, sessionOf } = await oakServer();
    const [mothers, neighbours] = await Promise.all(
      [mother, await sessionOf('neighbour')].map(followEvents),
    );
    const homework = 'Page 4';
    await school.load({
      slots: [slot({ id: 'french', subject: 'French', studentIds: ['chloe'] })],
      entries: [
        entry({ homework }),
        entry({ id: 'elective', slotId: 'french', homework }),
        entry({ id: 'week-old', date: '2027-01-04', homework }),
        entry({ id: 'older', date: '2027-01-03', homework }),
        entry({ id: 'tomorrow', date: '2027-01-12', homework }),
        entry({ id: 'blank', homework: ' ', homeworkDue: '2027-01-12' }),
      ],
    });
    const about = { kind: 'homework', studentId: 'asha', slotId: 'mon-1', subject: 'Mathematics' };
    expect(await mothers!()).toEqual([
      changed('asha'),
      { ...about, itemId: 'e1', date: '2027-01-11' },
      { ...about, itemId: 'week-old', date: '2027-01-04' },
    ]);
    expect(notices(await neighbours!()).map(({ itemId }) => itemId)).toEqual([
      'e1',
      'elective',
      'week-old',
    ]);

    await school.load({ entries: [entry({ homework: 'Page 5' })] });
    expect(await mothers!()).toEqual([changed('asha')]);
  });

  it('tell of a new remark from the last week, and not of an edit', async () => {
    const { mother, school } = await oakServer();
    const newEvents = await followEvents(mother);
    await school.load({
      remarks: [
        remark({ text: 'Edited' }),
        remark({ id: 'new', studentId: 'ben' }),
        remark({ id: 'old', createdAt: '2027-01-03T00:00:00Z' }),
        remark({ id: 'theirs', studentId: 'chloe' }),
      ],
    });
    expect(await newEvents()).toEqual([
      changed('asha'),
      changed('ben'),
      { kind: 'remark', studentId: 'ben', itemId: 'new' },
    ]);
  });

  it('tell only the author of a reply, and silently of a close', async () => {
    const { mother, school, sessionOf } = await oakServer();
    const { id } = await mother.post('/students/asha/requests', DRAFT);
    const [mothers, pupils] = await Promise.all(
      [mother, await sessionOf('pupil')].map(followEvents),
    );
    await school.post(`/school/requests/${id}/messages`, { body: 'Very well.' });
    expect(await mothers!()).toEqual([
      changed('asha'),
      { kind: 'reply', studentId: 'asha', itemId: id },
    ]);
    await school.post(`/school/requests/${id}/close`);
    expect(await mothers!()).toEqual([changed('asha')]);
    expect(await pupils!()).toEqual([]);
  });

  it('are held back once the student is unlinked', async () => {
    const { mother, school } = await oakServer();
    const newEvents = await followEvents(mother);
    await school.load({ remarks: [remark({ id: 'new' })] });
    await school.load({ links: [link('pupil', 'asha')] });
    expect(await newEvents()).toEqual([changed(null)]);
  });
});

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
      word.map((displayName) => account('mother', { displayName })),
    ),
    rows('teachers', fc.record({ id: one('rao', 'das'), name: word })),
    rows('students', fc.record({ id: studentId, name: word, section, validFrom }).map(student)),
    rows(
      'links',
      fc.tuple(one('mother', 'mother', 'pupil'), studentId).map(([who, whose]) => link(who, whose)),
    ),
    rows(
      'slots',
      fc
        .record({ id: slotId, section, subject: word, validFrom, studentIds: one(null, ['asha']) })
        .map(slot),
    ),
    rows('entries', fc.record({ id, slotId, date, topic: word }).map(entry)),
    rows('holidays', fc.record({ date, title: word })),
    rows('attendance', fc.record({ studentId, date, status })),
    rows('remarks', fc.record({ id, studentId, text: word }).map(remark)),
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
  let before = await everythingSeen();
  for (const document of fc.sample(documents, { seed: 11, numRuns: 200 })) {
    await school.load(document);
    const told = (await newEvents())
      .filter(({ kind }: any) => kind === 'changed')
      .map((event: any) => event.studentId);
    const after = await everythingSeen();
    for (const [who, content] of after) {
      if (before.has(who) && before.get(who) !== content)
        expect(told, JSON.stringify(document)).toContain(who);
    }
    await school.load(document);
    expect(await newEvents(), JSON.stringify(document)).toEqual([]);
    before = after;
  }
});
