import { describe, expect, it } from 'vitest';

import { idsOf } from '@/core/collections';
import { lessonsOn } from '@/core/schedule/lessons';

import { DRAFT, entry, OAK, remark, slot, student } from '../testing/school';
import { oakServer } from '../testing/server';

const teachers = (...ids: string[]) => ids.map((id) => ({ id, name: id }));
const SUPPORT = slot({
  id: 'support',
  period: 2,
  startTime: '09:15',
  endTime: '10:00',
  subject: 'Support',
  studentIds: ['asha'],
});

describe('the timetable', () => {
  it('holds all that is needed to work out the lessons of a date', async () => {
    const { mother, school } = await oakServer();
    const double = { id: 'lab', period: 3, lastPeriod: 4, startTime: '10:20', endTime: '11:50' };
    await school.load({
      school: { ...OAK, weekNames: ['A', 'B'] },
      weeks: [{ date: '2027-01-11', week: 'A' }],
      specialDays: [{ date: '2027-01-24', follows: 1 }],
      slots: [slot({ ...double, week: 'B', room: 'Lab 2' })],
      changes: [{ slotId: 'lab', date: '2027-01-18', room: 'Hall' }],
    });
    const schedule = {
      ...(await mother.get('/me')),
      timetable: await mother.get('/students/asha/timetable'),
    };
    const roomsOn = (date: string) => lessonsOn(schedule, date).map(({ room }) => room);
    expect(['2027-01-18', '2027-01-24', '2027-01-25'].map(roomsOn)).toEqual([
      [null, 'Hall'],
      [null, 'Lab 2'],
      [null],
    ]);
  });

  it("gives a class's holiday by the day, to those in it that day, under the school's own", async () => {
    const { mother, school } = await oakServer();
    await school.load({
      holidays: [
        { date: '2027-01-25', endDate: '2027-01-28', title: 'Trip', className: '8', section: 'A' },
      ],
      students: [student({ section: 'B', validFrom: '2027-01-28' })],
    });
    const republicDay = { date: '2027-01-26', title: 'Republic Day', forClass: false };
    expect((await mother.get('/students/asha/timetable')).holidays).toEqual([
      { date: '2027-01-25', title: 'Trip', forClass: true },
      republicDay,
      { date: '2027-01-27', title: 'Trip', forClass: true },
    ]);
    expect((await mother.get('/students/ben/timetable')).holidays).toEqual([republicDay]);
  });

  it("shows a change and its teacher only to those who take the slot on the change's date", async () => {
    const { mother, school, sessionOf } = await oakServer();
    await school.load({
      teachers: teachers('early', 'late'),
      slots: [SUPPORT, { ...SUPPORT, studentIds: ['chloe'], validFrom: '2027-01-20' }],
      changes: [
        { slotId: 'support', date: '2027-01-18', teacherId: 'early' },
        { slotId: 'support', date: '2027-01-25', teacherId: 'late' },
      ],
    });
    const seen = async (client, id) => {
      const { changes, teachers } = await client.get(`/students/${id}/timetable`);
      return [...changes.map(({ date }) => date), ...idsOf(teachers)];
    };
    expect(await seen(mother, 'asha')).toEqual(['2027-01-18', 'rao', 'early']);
    expect(await seen(await sessionOf('neighbour'), 'chloe')).toEqual([
      '2027-01-25',
      'rao',
      'late',
    ]);
    expect(await seen(mother, 'ben')).toEqual(['das']);
  });
});

it("gives an entry its own subject, else that day's changed one, else its slot's", async () => {
  const { mother, school } = await oakServer();
  const date = '2027-01-18';
  await school.load({
    entries: [
      entry({ id: 'plain', date, test: true }),
      entry({ id: 'own', date, subject: 'Chess' }),
    ],
    changes: [{ slotId: 'mon-1', date, subject: 'Drama' }],
  });
  expect((await mother.get('/students/asha/diary?month=2027-01')).entries).toMatchObject([
    { subject: 'Mathematics', test: false },
    { subject: 'Drama', test: true },
    { subject: 'Chess', test: false },
  ]);
});

it("takes a request for exactly the serving teachers whom the student's pages name", async () => {
  const { mother, school } = await oakServer();
  const added = ['covers', 'wrote', 'remarked', 'left', 'private', 'unknown'];
  await school.load({
    teachers: teachers(...added),
    slots: [{ ...SUPPORT, studentIds: ['chloe'], teacherId: 'private' }],
    changes: [{ slotId: 'mon-1', date: '2027-01-18', teacherId: 'covers' }],
    entries: [
      entry({ id: 'n1', teacherId: 'wrote' }),
      entry({ id: 'n2', teacherId: 'left' }),
      entry({ id: 'n3', slotId: 'support', teacherId: 'private' }),
    ],
    remarks: [remark({ id: 'r2', teacherId: 'remarked' })],
  });
  await school.load({ deleted: { teachers: ['left'] } });
  const accepted = [];
  for (const teacherId of ['rao', 'das', ...added]) {
    const outcome = await mother.outcome('POST', '/students/asha/requests', {
      ...DRAFT,
      teacherId,
    });
    if (outcome === '201') accepted.push(teacherId);
  }
  expect(accepted).toEqual(['rao', 'covers', 'wrote', 'remarked']);
});

it('shows no withdrawn student, and of a withdrawn slot only its past', async () => {
  const { mother, school } = await oakServer();
  await school.load({
    slots: [{ ...SUPPORT, validFrom: '2026-12-01' }],
    changes: ['2027-01-04', '2027-01-18'].map((date) => ({
      slotId: 'support',
      date,
      room: 'Hall',
    })),
  });
  const kept = { students: [student(), student({ id: 'chloe', name: 'Chloe' })], slots: [slot()] };
  expect(await school.outcome('PUT', '/school/records?complete', kept)).toBe('200');

  expect(idsOf((await mother.get('/me')).students)).toEqual(['asha']);
  expect(await mother.outcome('GET', '/students/ben/diary/months')).toBe('403 access_denied');
  expect(await mother.get('/students/asha/timetable')).toMatchObject({
    slots: [{ id: 'mon-1' }, { id: 'support', validTo: '2027-01-10' }],
    changes: [{ date: '2027-01-04' }],
  });
});
