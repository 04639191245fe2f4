import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../db/time';
import { groupSlot, link, slot, student } from '../../testing/school';
import {
  changesIn,
  entryIds,
  lessonsSeen,
  notesIn,
  oakServer,
  subjectsSeen,
} from '../../testing/server';

const [LAST_MONDAY, TODAY, NEXT_MONDAY] = ['2027-01-04', '2027-01-11', '2027-01-18'];

describe('a lesson that is written up today', () => {
  it('keeps its label when its slot changes, but is at once only for those named', async () => {
    const { school, mother, sessionOf } = await oakServer();
    const document = { slots: [slot({ subject: 'Art', studentIds: ['asha'] })] };
    await school.load(document);
    expect(await subjectsSeen(mother, 'asha', TODAY)).toEqual(['Mathematics']);
    expect((await mother.get(`/students/asha/diary?date=${TODAY}`)).entries).toMatchObject([
      { subject: 'Mathematics' },
    ]);
    expect(await subjectsSeen(mother, 'asha', NEXT_MONDAY)).toEqual(['Art']);
    expect(await entryIds(await sessionOf('neighbour'), 'chloe', `date=${TODAY}`)).toEqual([]);
    expect(changesIn(await school.load(document))).toEqual({});
  });

  it('is replaced by another slot only from tomorrow', async () => {
    const { school, mother } = await oakServer();
    const document = { slots: [slot({ id: 'new', subject: 'Art' })] };
    await school.load(document, 'complete');
    expect(changesIn(await school.load(document, 'complete'))).toEqual({});
    expect(await subjectsSeen(mother, 'asha', TODAY)).toEqual(['Mathematics']);
    expect(await subjectsSeen(mother, 'asha', NEXT_MONDAY)).toEqual(['Art']);
  });
});

it('refuses a second lesson for the whole class, beside one that goes unmentioned', async () => {
  const { school } = await oakServer();
  const science = slot({ id: 'new', subject: 'Science' });
  expect(await school.refusal({ slots: [science] }, '')).toMatch(/already has Mathematics/);
  for (const meant of [
    { slots: [{ ...science, group: 'Set 1' }] },
    { slots: [science], deleted: { slots: ['mon-1'] } },
  ]) {
    await school.load(meant, 'dryRun');
  }
});

it('keeps the stored values of the columns that a file lacks, where JSON replaces them', async () => {
  const { school, loadFiles } = await oakServer();
  const date = NEXT_MONDAY;
  const extras = {
    students: { section: 'B', rollNo: '4' },
    teachers: { subjects: ['Art'] },
    slots: { section: 'B', room: '12', lastPeriod: 2, validTo: '2027-02-01' },
    entries: { topic: 'Ratios', homework: 'Page 4', homeworkDue: '2027-01-25', test: true },
    changes: { cancelled: true, note: 'Ill' },
    holidays: { endDate: '2027-03-05', className: '8' },
  };
  const rows = {
    students: { id: 'x', name: 'Dev', className: '8' },
    teachers: { id: 'x', name: 'Mr Ray' },
    slots: slot({ id: 'x', section: undefined }),
    entries: { id: 'x', slotId: 'x', date },
    changes: { slotId: 'x', date },
    holidays: { date: '2027-03-01', title: 'Camp' },
  };
  const each = (make: (list: string) => unknown) =>
    Object.fromEntries(Object.keys(rows).map((list) => [list, make(list)]));
  await school.load(each((list) => [{ ...rows[list], ...extras[list] }]));

  const bare = each((list) => [rows[list]]);
  const absentFields = each((list) => Object.keys(extras[list]));
  expect(changesIn(await loadFiles(bare, { absentFields }))).toEqual({});
  expect(Object.keys(changesIn(await school.load(bare)))).toEqual(Object.keys(rows));
});

describe("a timetable program's export", () => {
  const lesson = (subject: string, period: number, fields = {}) =>
    slot({
      id: `untis:${subject}`,
      className: '09a',
      section: undefined,
      subject,
      period,
      ...fields,
    });
  const [latin, music, drama] = [lesson('Latin', 1), lesson('Music', 2), lesson('Drama', 2)];

  async function exported(slots = [latin, music]) {
    const server = await oakServer();
    const load = (slots: object[], from?: string) =>
      server.loadFiles({ slots }, { timetable: { source: 'untis', from }, omitted: undefined });
    const first = await load(slots);
    await server.school.load({
      students: [student({ id: 'dev', className: '9' })],
      links: [link('mother', 'dev')],
      slots: [groupSlot({ className: '9', studentIds: ['dev'] })],
    });
    return {
      ...server,
      load,
      first,
      on: (date: string) => subjectsSeen(server.mother, 'dev', date),
    };
  }

  it('reaches students who come later, and names the classes and children left over', async () => {
    const { first, on, school, load } = await exported();
    expect(notesIn(first)).toBe('Classes with no students: 09a');
    expect(await on(LAST_MONDAY)).toEqual(['Latin', 'Music', 'Support']);
    await school.load({ students: [student({ id: 'eva', name: 'Eva', className: '3' })] });
    expect(notesIn(await load([latin, music]))).toBe('No timetable for 3 A: Eva');
  });

  it("replaces the last from today, and leaves the past and the office's slots", async () => {
    const { load, on, advance } = await exported();
    expect(changesIn(await load([latin, drama]))).toEqual({ slots: '+1 ~0 -1' });
    expect(await on(LAST_MONDAY)).toEqual(['Latin', 'Music', 'Support']);
    expect(await on(TODAY)).toEqual(['Latin', 'Drama', 'Support']);
    advance(3 * DAY_MS);
    expect(changesIn(await load([latin, drama]))).toEqual({});
  });

  it('replaces the last from a date, and can itself be replaced before then', async () => {
    const { load, on } = await exported();
    await load([latin, drama], '2027-02-01');
    expect(changesIn(await load([latin, drama], '2027-02-01'))).toEqual({});
    expect(await on('2027-01-25')).toEqual(['Latin', 'Music', 'Support']);
    expect(await on('2027-02-01')).toEqual(['Latin', 'Drama', 'Support']);
    await load([latin, music]);
    expect(await on('2027-02-01')).toEqual(['Latin', 'Music', 'Support']);
  });

  it('keeps the students and full names that it cannot give', async () => {
    const { school, loadFiles, mother } = await exported();
    await school.load({
      slots: [{ ...latin, subject: 'Latin language', shortName: 'Latin', studentIds: ['dev'] }],
    });
    const document = {
      slots: [latin, music],
      teachers: [{ id: 'rao', name: 'rao', subjects: ['Mathematics'] }],
    };
    expect(changesIn(await loadFiles(document, { timetable: { source: 'untis' } }))).toEqual({});
    expect((await lessonsSeen(mother, 'dev', TODAY))[0]?.slot.assigned).toBe(true);
  });

  it('that is cut off is a mass withdrawal, and a wholly new one is not', async () => {
    const week = (name: string) => Array.from({ length: 12 }, (_, i) => lesson(name + i, i));
    const { load } = await exported(week('Old'));
    await expect(load(week('Old').slice(0, 5))).rejects.toThrow(/withdraw 7 of the 12/);
    expect(changesIn(await load(week('New')))).toEqual({ slots: '+12 ~0 -12' });
  });
});
