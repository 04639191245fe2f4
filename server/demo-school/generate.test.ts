import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays, daysBetween, weekdayOf } from '@/core/schedule/calendar';

import { recordsDocumentSchema } from '../records/document';
import { DEMO_ACCOUNTS, generateDemoSchools } from './generate';

const anyDay = fc.integer({ min: 0, max: 365 * 40 }).map((days) => addDays('2020-01-01', days));
const awkwardDays = ['2027-01-01', '2027-01-26', '2028-02-29', '2027-01-10', '2027-07-31'];

function forAnyDemo(check) {
  fc.assert(
    fc.property(anyDay, fc.integer(), (today, seed) => {
      const [riverside] = generateDemoSchools({ today, seed });
      check(recordsDocumentSchema.parse(riverside), today);
    }),
    { seed: 1, numRuns: 25, examples: awkwardDays.map((day) => [day, 1]) },
  );
}

function entriesOf(records, { className }) {
  const slotIds = new Set(records.slots.filter((s) => s.className === className).map((s) => s.id));
  return records.entries.filter((e) => slotIds.has(e.slotId) || e.className === className);
}

describe('the demo school, on any day', () => {
  it('has months behind it, months ahead and a holiday soon', () => {
    forAnyDemo(({ school, holidays }, today) => {
      expect(daysBetween(school.academicYearStart, today)).toBeGreaterThan(140);
      expect(daysBetween(today, school.academicYearEnd)).toBeGreaterThan(110);
      expect(holidays.some(({ date }) => date > today && date <= addDays(today, 10))).toBe(true);
    });
  });

  it("has today partly written, work due and a recent entry outside each child's timetable", () => {
    forAnyDemo((records, today) => {
      for (const student of records.students) {
        const entries = entriesOf(records, student);
        const slots = records.slots.filter(
          (slot) =>
            slot.className === student.className &&
            slot.weekday === weekdayOf(today) &&
            slot.kind === 'lesson' &&
            slot.week !== 'A',
        );
        const written = entries.filter((entry) => entry.date === today).length;
        if (slots.length > 0) {
          expect(written).toBeGreaterThan(0);
          expect(written).toBeLessThan(slots.length);
        }
        expect(entries.some((entry) => entry.homeworkDue > today)).toBe(true);
        expect(entries.some((e) => !e.slotId && e.date >= addDays(today, -7))).toBe(true);
      }
    });
  });

  it('writes each entry once, on a past school day, under a slot of that weekday', () => {
    forAnyDemo(({ entries, slots, holidays }, today) => {
      const weekdays = new Map(slots.map((slot) => [slot.id, slot.weekday]));
      const daysOff = new Set(holidays.map(({ date }) => date));
      const misplaced = entries.filter(
        ({ date, slotId, homeworkDue, test }) =>
          (date > today && !test) ||
          daysOff.has(date) ||
          daysOff.has(homeworkDue) ||
          (slotId && weekdays.get(slotId) !== weekdayOf(date)),
      );
      expect(misplaced).toEqual([]);
      expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
    });
  });

  it('gives the eldest a test, a room change and a cancellation on one coming day', () => {
    forAnyDemo((records, today) => {
      const subjectOf = ({ slotId }) => records.slots.find(({ id }) => id === slotId).subject;
      const [earlier, coming] = entriesOf(records, { className: '8' }).filter(({ test }) => test);
      expect(earlier.date < today && today < coming.date).toBe(true);
      expect(subjectOf(earlier)).toBe(subjectOf(coming));
      expect(records.changes).toMatchObject([
        { date: coming.date, room: 'Room 7' },
        { date: coming.date, cancelled: true, note: expect.any(String) },
      ]);
      expect(new Set([coming, ...records.changes].map(({ slotId }) => slotId)).size).toBe(3);
    });
  });

  it('has work that was set during an absence and is still due', () => {
    forAnyDemo((records, today) => {
      const away = records.attendance
        .filter(({ studentId, status }) => studentId === 'kabir' && status === 'absent')
        .map(({ date }) => date);
      const missed = entriesOf(records, { className: '5' }).filter((e) => away.includes(e.date));
      expect(missed.some(({ homeworkDue }) => homeworkDue > today)).toBe(true);
    });
  });

  it('sets so little homework that a page fits a phone', () => {
    forAnyDemo((records, today) => {
      for (const student of records.students) {
        const work = entriesOf(records, student).filter(({ homework }) => homework);
        const pending = work.filter(({ homeworkDue }) => homeworkDue >= today);
        expect(pending.length).toBeLessThanOrEqual(7);
        expect(pending.filter(({ homework }) => homework.length >= 30)).toEqual([]);
        expect(work.filter(({ date }) => date === today)).toHaveLength(
          weekdayOf(today) < 7 ? 1 : 0,
        );
        expect(pending.filter(({ homeworkDue }) => homeworkDue === today).length).toBeLessThan(2);
        expect(pending.some(({ homeworkDue }) => homeworkDue === records.changes[0].date)).toBe(
          true,
        );
      }
    });
  });

  it('has attendance on both sides of the threshold', () => {
    forAnyDemo(({ attendance }) => {
      const share = (studentId) => {
        const days = attendance.filter((r) => r.studentId === studentId && r.status !== 'excused');
        return days.filter((record) => record.status !== 'absent').length / days.length;
      };
      expect(share('anaya')).toBeGreaterThan(0.9);
      expect(share('kabir')).toBeLessThan(0.74);
    });
  });
});

describe('the demo schools', () => {
  const today = '2027-01-06';
  const schools = generateDemoSchools({ today });

  it('follow from the seed', () => {
    expect(generateDemoSchools({ today })).toEqual(schools);
    expect(generateDemoSchools({ today, seed: 2 })).not.toEqual(schools);
  });

  it('hold exactly the accounts that the command describes', () => {
    const accounts = schools.flatMap((school) => recordsDocumentSchema.parse(school).accounts);
    expect(accounts.map(({ email }) => email)).toEqual(Object.keys(DEMO_ACCOUNTS));
  });

  it('keep each topic to one line of a phone', () => {
    const topics = schools[0].entries.filter(({ slotId }) => slotId).map(({ topic }) => topic);
    expect(topics.length).toBeGreaterThan(1000);
    expect(topics.filter((topic) => topic.length > 36)).toEqual([]);
  });

  it('never book a teacher into two rooms at once', () => {
    const bookings = schools[0].slots
      .filter((s) => s.teacherId)
      .flatMap((s) =>
        [...(s.week ?? 'AB')].flatMap((week) =>
          [...new Set([s.period, s.lastPeriod])].map(
            (period) => `${s.teacherId} ${week} ${s.weekday} ${period}`,
          ),
        ),
      );
    expect(bookings.length).toBeGreaterThan(150);
    expect(bookings.filter((booking, i) => bookings.indexOf(booking) !== i)).toEqual([]);
  });
});
