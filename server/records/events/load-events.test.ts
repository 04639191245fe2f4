import { describe, expect, it } from 'vitest';

import { entry, groupSlot, remark, slot, student } from '../../testing/school';
import { changesIn, followEvents, oakServer } from '../../testing/server';
import { raiseWaitingRemarks } from './waiting-remarks';

const [TODAY, TOMORROW, NEXT_MONDAY] = ['2027-01-11', '2027-01-12', '2027-01-18'];

/** `told` loads a document, and gives the notices of the mother and then of the neighbour. */
async function listening() {
  const server = await oakServer();
  await server.school.load({ slots: [groupSlot(), slot({ id: 'tue-1', weekday: 2 })] });
  const feeds = await Promise.all(
    [server.mother, await server.sessionOf('neighbour')].map(followEvents),
  );
  async function told(document: object) {
    await server.school.load(document);
    const events = await Promise.all(feeds.map((newEvents) => newEvents()));
    return events.flat().filter(({ kind }) => kind !== 'changed');
  }
  return { ...server, told };
}

const brief = (notices: any[]) =>
  notices.map(({ kind, studentId, itemId }) => `${kind} ${studentId} ${itemId}`);

it('raises nothing in a first load, and withholds the notices of a child who is unlinked', async () => {
  const { mother, school } = await oakServer();
  expect((await mother.get('/events?after=0')).events).toEqual([]);
  const newEvents = await followEvents(mother);
  await school.load({ remarks: [remark({ id: 'new' })] });
  await school.load({ deleted: { links: [{ accountId: 'mother', studentId: 'asha' }] } });
  expect(await newEvents()).toEqual([{ kind: 'changed', studentId: null }]);
});

describe('an entry', () => {
  it('tells those who take its lesson of new homework, from last week on, once', async () => {
    const { told } = await listening();
    const homework = 'Page 4';
    const notices = await told({
      entries: [
        entry({ homework }),
        entry({ id: 'second-half', homework }),
        entry({ id: 'private', slotId: 'support', homework }),
        entry({ id: 'week-old', slotId: 'b-mon-1', date: '2027-01-04', homework }),
        entry({ id: 'older', date: '2026-12-28', homework }),
        entry({ id: 'ahead', slotId: 'b-mon-1', date: NEXT_MONDAY, homework }),
        entry({ id: 'blank', homework: ' ', homeworkDue: TOMORROW }),
      ],
    });
    expect(notices[0]).toMatchObject({ date: TODAY, slotId: 'mon-1', subject: 'Mathematics' });
    expect(brief(notices)).toEqual([
      'homework asha e1',
      'homework asha private',
      'homework ben week-old',
      'homework ben ahead',
      'homework chloe e1',
    ]);
    expect(await told({ entries: [entry({ homework: 'Page 5' })] })).toEqual([]);
  });

  it('tells of a test that is new or moved, unless it is over', async () => {
    const { told } = await listening();
    const test = (date: string, topic = 'Fractions') => ({
      entries: [entry({ id: 't', slotId: 'b-mon-1', test: true, date, topic })],
    });
    expect(await told(test('2027-01-04'))).toEqual([]);
    expect(brief(await told(test(NEXT_MONDAY)))).toEqual(['test ben t']);
    expect(await told(test(NEXT_MONDAY, 'Ratios'))).toEqual([]);
  });
});

describe('a remark', () => {
  it('notifies if it is from the last week', async () => {
    const { told } = await listening();
    const remarks = [
      remark({ teacherId: 'das' }),
      remark({ id: 'new', studentId: 'ben' }),
      remark({ id: 'old', createdAt: '2027-01-03T00:00:00Z' }),
    ];
    expect(brief(await told({ remarks }))).toEqual(['remark ben new']);
  });

  it.each([
    ['asha', { text: 'Careless work.' }],
    ['ben', { studentId: 'ben' }],
  ])('is unread news about %s after %j, whoever had marked it', async (child, change) => {
    const { told, mother, school } = await listening();
    const readAt = '2027-01-09T00:00:00Z';
    await school.load({ remarks: [remark({ readAt })] });
    await mother.post('/remarks/r1/read');

    const document = { remarks: [remark({ readAt, ...change })] };
    expect(brief(await told(document))).toEqual([`remark ${child} r1`]);
    expect(changesIn(await school.load(document))).toEqual({});
    expect((await mother.get(`/students/${child}/remarks`)).remarks).toMatchObject([
      { readAt: null },
    ]);
  });

  it('that is dated ahead notifies when its time comes, once', async () => {
    const { told, db } = await listening();
    const document = { remarks: [remark({ id: 'ahead', createdAt: '2027-01-13T04:00:00Z' })] };
    const toldAt = async (time: string) => {
      await raiseWaitingRemarks(db, new Date(time));
      return brief(await told({}));
    };
    expect(await told(document)).toEqual([]);
    expect(await toldAt('2027-01-12T04:00:00Z')).toEqual([]);
    expect(await toldAt('2027-01-13T04:30:00Z')).toEqual(['remark asha ahead']);
    expect(await toldAt('2027-01-13T05:30:00Z')).toEqual([]);
  });
});

describe('the timetable', () => {
  const about = (studentId: string, ...lessons: string[][]) => ({
    kind: 'timetable',
    studentId,
    lessons: lessons.map(([date, slotId]) => ({ date, slotId })),
  });

  it('gives each child one notice for the changes to today and the next school day', async () => {
    const { told } = await listening();
    const changes = [
      { slotId: 'tue-1', date: TOMORROW, room: 'Hall' },
      { slotId: 'support', date: TODAY, cancelled: true },
      { slotId: 'mon-1', date: NEXT_MONDAY, cancelled: true },
    ];
    expect(await told({ changes })).toEqual([
      about('asha', [TODAY, 'support'], [TOMORROW, 'tue-1']),
      about('chloe', [TOMORROW, 'tue-1']),
    ]);
    expect(await told({ changes })).toEqual([]);
    expect(await told({ deleted: { changes: [{ slotId: 'support', date: TODAY }] } })).toEqual([
      about('asha', [TODAY, 'support']),
    ]);
  });

  it("lets nobody else see or sense a change to a group's lesson", async () => {
    const { school, sessionOf } = await listening();
    const neighbour = await sessionOf('neighbour');
    const newEvents = await followEvents(neighbour);
    await school.load({ changes: [{ slotId: 'support', date: TODAY, note: 'With the nurse' }] });
    expect(await newEvents()).toEqual([]);
    expect((await neighbour.get('/students/chloe/timetable')).changes).toEqual([]);
  });

  it('tells of a sudden holiday, a special day, a new room and a move, but not of a new id', async () => {
    const { told } = await listening();
    const asha = async (document: object) =>
      (await told(document)).find(({ studentId }) => studentId === 'asha');
    expect(
      await told({ slots: [slot({ id: 'tue', weekday: 2 })], deleted: { slots: ['tue-1'] } }),
    ).toEqual([]);
    expect(await told({ holidays: [{ date: '2027-02-01', title: 'Fair' }] })).toEqual([]);
    expect(await asha({ slots: [slot({ id: 'tue', weekday: 2, room: 'Lab' })] })).toEqual(
      about('asha', [TOMORROW, 'tue']),
    );
    expect(await asha({ holidays: [{ date: TOMORROW, title: 'Snow' }] })).toEqual(
      about('asha', [TOMORROW, 'tue']),
    );
    expect(await asha({ specialDays: [{ date: '2027-01-17', follows: 2 }] })).toEqual(
      about('asha', ['2027-01-17', 'tue']),
    );
    expect((await asha({ students: [student({ section: 'B' })] })).lessons).toContainEqual({
      date: TODAY,
      slotId: 'b-mon-1',
    });
  });
});
