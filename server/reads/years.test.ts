import { describe, expect, it } from 'vitest';

import { entry, OAK, slot, student } from '../testing/school';
import { entryIds, oakServer } from '../testing/server';

const LAST_MOMENT = '2027-03-31T23:59:59.999+05:30';
const work = (id: string, date: string, homeworkDue: string, slotId = 'mon-1') =>
  entry({ id, date, slotId, homework: 'Read', homeworkDue });

async function atTheYearsEnd(academicYearStart: string) {
  const server = await oakServer();
  const nextYear = { className: '9', validFrom: academicYearStart };
  await server.school.load({
    school: { ...OAK, academicYearStart, academicYearEnd: '2028-03-31' },
    students: [student(nextYear)],
    slots: [
      slot({ id: 'new', ...nextYear }),
      slot({
        id: 'private',
        period: 2,
        startTime: '09:15',
        endTime: '10:00',
        studentIds: ['chloe'],
      }),
    ],
    entries: [
      work('project', '2027-02-22', '2027-06-07'),
      work('done', '2027-03-29', '2027-03-31'),
      work('soon', '2027-03-29', '2027-04-01'),
      work('hers', '2027-03-29', '2027-06-07', 'private'),
      entry({ id: 'first', slotId: 'new', date: '2027-06-07' }),
    ],
  });
  server.setTime(LAST_MOMENT);
  return server;
}

describe.each(['2027-04-01', '2027-06-01'])('a year from %s that is loaded early', (start) => {
  it('takes over in every read at the midnight when this one ends', async () => {
    const { mother, advance } = await atTheYearsEnd(start);
    async function shown() {
      const read = (path: string) => mother.get(`/students/asha/${path}`);
      const [versions, timetable, attendance] = await Promise.all(
        ['diary/months', 'timetable', 'attendance'].map(read),
      );
      expect(versions).toMatchObject({
        timetable: timetable.version,
        attendance: attendance.version,
      });
      expect(versions.months['2027-03']).toBe((await read('diary?month=2027-03')).version);
      return {
        start: (await mother.get('/me')).school.academicYearStart,
        months: Object.keys(versions.months),
        slots: timetable.slots.map(({ id }) => id),
        attendance: attendance.records.length,
      };
    }
    const months = ['2027-02', '2027-03'];
    expect(await shown()).toEqual({
      start: OAK.academicYearStart,
      months: ['2027-01', ...months],
      slots: ['mon-1'],
      attendance: 1,
    });
    advance(1);
    expect(await shown()).toEqual({
      start,
      months: [...months, '2027-06'],
      slots: ['new'],
      attendance: 0,
    });
  });

  it("keeps, of the old year, only the student's homework that is due after it", async () => {
    const { mother, advance } = await atTheYearsEnd(start);
    expect(await entryIds(mother, 'asha', 'month=2027-03')).toEqual(['done', 'soon']);
    advance(1);
    expect(await entryIds(mother, 'asha', 'month=2027-03')).toEqual(['soon']);
    expect(await entryIds(mother, 'asha', 'date=2027-02-22')).toEqual(['project']);
    expect(await entryIds(mother, 'asha', 'month=2027-01')).toEqual([]);
    expect(await entryIds(mother, 'ben', 'month=2027-03')).toEqual([]);
  });
});
