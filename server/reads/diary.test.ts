import { describe, expect, it } from 'vitest';

import { appliesOn } from '@/core/schedule/calendar';

import { entry, OAK, slot, student } from '../testing/school';
import { entryIds, oakServer } from '../testing/server';
import type { Client } from '../testing/server';

const FIRST_OF_FEBRUARY = '2027-01-31T19:00:00Z';

async function subjectsOn(client: Client, studentId: string, date: string) {
  const { slots } = await client.get(`/students/${studentId}/timetable`);
  return slots.filter((form: any) => appliesOn(form, date)).map((form: any) => form.subject);
}

describe('a day of the diary', () => {
  it("gives the class's entries with subject and teacher, and text exactly as written", async () => {
    const { mother, school } = await oakServer();
    const homework = ' x<5 and y>2\n"देखें" 😀 https://example.org/a. ';
    await school.load({
      entries: [entry({ homework, homeworkDue: '2027-01-12', teacherId: 'das' })],
    });
    expect((await mother.get('/students/asha/diary?date=2027-01-11')).entries).toEqual([
      {
        id: 'e1',
        slotId: 'mon-1',
        date: '2027-01-11',
        subject: 'Mathematics',
        topic: 'Fractions',
        homework,
        homeworkDue: '2027-01-12',
        test: false,
        teacherId: 'das',
        teacherName: 'Mr Das',
        updatedAt: '2027-01-11T03:30:00.000Z',
      },
    ]);
  });

  it('has both entries of one slot, oldest first, and an edit does not reorder them', async () => {
    const { mother, school, advance } = await oakServer();
    const date = '2027-01-04';
    await school.load({
      entries: [
        entry({ id: 'z', date }),
        entry({ id: 'y', date }),
        entry({ id: 'late', date, updatedAt: '2027-01-04T12:00:00Z' }),
        entry({ id: 'early', date, updatedAt: '2027-01-04T13:00:00+05:30' }),
      ],
    });
    await school.load({ entries: [entry({ id: 'a', date })] });
    advance(1000);
    await school.load({ entries: [entry({ id: 'early', date, topic: 'Edited' })] });
    expect(await entryIds(mother, 'asha', 'month=2027-01')).toEqual([
      'early',
      'late',
      'z',
      'y',
      'a',
      'e1',
    ]);
  });

  it('has entries with no slot or an unknown one, and those on a holiday', async () => {
    const { mother, school } = await oakServer();
    const other = { date: '2027-01-26', className: '8', section: 'A' };
    await school.load({
      entries: [
        entry({ ...other, id: 'parade', slotId: null }),
        entry({ ...other, id: 'odd', slotId: 'gone' }),
      ],
    });
    expect(await entryIds(mother, 'asha', 'date=2027-01-26')).toEqual(['parade', 'odd']);
    expect(await entryIds(mother, 'ben', 'date=2027-01-26')).toEqual([]);
  });

  it.each(['', 'date=2027-02-30', 'month=2027-13', 'date=2027-01-11&month=2027-01'])(
    'refuses the query "%s"',
    async (query) => {
      const { mother } = await oakServer();
      expect(await mother.outcome('GET', `/students/asha/diary?${query}`)).toBe('400 invalid');
    },
  );
});

describe('the past stays', () => {
  it.each([
    ['announced ahead', '2027-01-12T00:00:00Z', { validFrom: '2027-02-01' }],
    ['loaded on the day, by the clock of the school', FIRST_OF_FEBRUARY, {}],
  ])('when period 1 becomes Art from 1 February, %s', async (_name, time, dates) => {
    const { mother, school, setTime } = await oakServer();
    setTime(time);
    await school.load({ slots: [slot({ subject: 'Art', teacherId: 'das', ...dates })] });

    const { slots, teachers } = await mother.get('/students/asha/timetable');
    expect(slots).toMatchObject([
      { id: 'mon-1', subject: 'Mathematics', validFrom: null, validTo: '2027-01-31' },
      { id: 'mon-1', subject: 'Art', validFrom: '2027-02-01', validTo: null },
    ]);
    expect(teachers.map(({ name }: any) => name)).toEqual(['Mr Das', 'Ms Rao']);
    expect((await mother.get('/students/asha/diary?date=2027-01-11')).entries).toMatchObject([
      { subject: 'Mathematics' },
    ]);
  });

  it('unless validFrom corrects it', async () => {
    const { mother, school } = await oakServer();
    await school.load({ slots: [slot({ subject: 'Algebra', validFrom: '2026-06-01' })] });
    expect((await mother.get('/students/asha/timetable')).slots).toMatchObject([
      { subject: 'Algebra' },
    ]);
    expect((await mother.get('/students/asha/diary?date=2027-01-11')).entries).toMatchObject([
      { subject: 'Algebra' },
    ]);
  });

  it('when one slot is deleted and another takes its place', async () => {
    const { mother, school, setTime } = await oakServer();
    setTime(FIRST_OF_FEBRUARY);
    await school.load({
      slots: [slot({ id: 'new', subject: 'Art' })],
      deleted: { slots: ['mon-1'] },
    });
    expect(await subjectsOn(mother, 'asha', '2027-01-25')).toEqual(['Mathematics']);
    expect(await subjectsOn(mother, 'asha', '2027-02-01')).toEqual(['Art']);
    expect(await entryIds(mother, 'asha', 'date=2027-01-11')).toEqual(['e1']);
  });

  it('when a teacher is deleted', async () => {
    const { mother, school } = await oakServer();
    await school.load({ deleted: { teachers: ['rao'] } });
    expect((await mother.get('/students/asha/diary?date=2027-01-11')).entries).toMatchObject([
      { teacherName: 'Ms Rao' },
    ]);
  });

  it('when a student moves from 8-A to 8-B on 1 February', async () => {
    const { mother, school, setTime } = await oakServer();
    await school.load({
      students: [student({ section: 'B', validFrom: '2027-02-01' })],
      entries: [
        entry({ id: 'a-feb', date: '2027-02-01' }),
        entry({ id: 'b-feb', slotId: 'b-mon-1', date: '2027-02-01' }),
      ],
    });
    expect(await entryIds(mother, 'asha', 'month=2027-01')).toEqual(['e1']);
    expect(await entryIds(mother, 'asha', 'month=2027-02')).toEqual(['b-feb']);
    expect(await subjectsOn(mother, 'asha', '2027-01-31')).toEqual(['Mathematics']);
    expect(await subjectsOn(mother, 'asha', '2027-02-01')).toEqual(['Art']);

    expect((await mother.get('/me')).students[0].section).toBe('A');
    setTime(FIRST_OF_FEBRUARY);
    expect((await mother.get('/me')).students[0].section).toBe('B');
  });
});

describe('an elective', () => {
  const french = slot({ id: 'french', subject: 'French', teacherId: 'das', studentIds: ['chloe'] });
  const lesson = (id: string, date: string) => entry({ id, date, slotId: 'french' });

  it('shows only to those who take it, and never names them', async () => {
    const { mother, school, sessionOf } = await oakServer();
    const neighbour = await sessionOf('neighbour');
    await school.load({ slots: [french], entries: [lesson('f1', '2027-01-11')] });

    const timetable = await neighbour.get('/students/chloe/timetable');
    expect(timetable.slots).toMatchObject([{ id: 'french', assigned: true }, { assigned: false }]);
    expect(JSON.stringify(timetable)).not.toContain('chloe');
    expect(await entryIds(neighbour, 'chloe', 'date=2027-01-11')).toEqual(['e1', 'f1']);
    expect(await mother.get('/students/asha/timetable')).toMatchObject({
      slots: [{ id: 'mon-1' }],
      teachers: [{ id: 'rao' }],
    });
    expect(await entryIds(mother, 'asha', 'date=2027-01-11')).toEqual(['e1']);
  });

  it("is judged on the entry's date, also after the slot is deleted", async () => {
    const { mother, school } = await oakServer();
    const entries = [
      lesson('before', '2027-01-04'),
      lesson('first', '2027-01-11'),
      lesson('joined', '2027-01-18'),
    ];
    await school.load({ slots: [french], entries });
    await school.load({
      slots: [{ ...french, studentIds: ['chloe', 'asha'], validFrom: '2027-01-18' }],
    });
    expect(await entryIds(mother, 'asha', 'month=2027-01')).toEqual(['e1', 'joined']);

    await school.load({ deleted: { slots: ['french'] } });
    await school.load({ entries: entries.map((row) => ({ ...row, topic: 'Edited' })) });
    expect(await entryIds(mother, 'asha', 'month=2027-01')).toEqual(['e1', 'joined']);
  });
});

describe('a new academic year', () => {
  it("brings that year's diary, timetable and attendance to an open session", async () => {
    const { mother, school, setTime } = await oakServer();
    setTime('2027-04-05T04:00:00Z');
    await school.load({
      school: { ...OAK, academicYearStart: '2027-04-05', academicYearEnd: '2028-03-31' },
      students: [student({ className: '9' })],
      slots: [slot({ id: 'nine', className: '9', subject: 'Physics' })],
      entries: [
        entry({ id: 'new', slotId: 'nine', date: '2027-04-05' }),
        entry({ id: 'between', slotId: null, className: '8', section: 'A', date: '2027-04-02' }),
      ],
      attendance: [{ studentId: 'asha', date: '2027-04-05', status: 'present' }],
    });

    expect(Object.keys((await mother.get('/students/asha/diary/months')).months)).toEqual([
      '2027-04',
    ]);
    expect(await entryIds(mother, 'asha', 'month=2027-04')).toEqual(['new']);
    expect(await entryIds(mother, 'asha', 'month=2027-01')).toEqual([]);
    expect(await mother.get('/students/asha/timetable')).toMatchObject({
      slots: [{ subject: 'Physics' }],
      holidays: [],
    });
    expect((await mother.get('/students/asha/attendance')).records).toEqual([
      { date: '2027-04-05', status: 'present' },
    ]);
  });
});
