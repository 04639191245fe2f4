import { describe, expect, it } from 'vitest';

import { entry, OAK, slot } from '../../testing/school';
import { changesIn, lessonsSeen, notesIn, oakServer } from '../../testing/server';

const date = '2027-01-18';
const inPeriod = (period: number, fields = {}) => ({ className: '08a', date, period, ...fields });

async function withLanguages() {
  const server = await oakServer();
  const double = { period: 2, lastPeriod: 3, startTime: '09:15', endTime: '10:45' };
  await server.school.load({
    slots: [
      slot({ ...double, id: 'fr-rao', subject: 'French' }),
      slot({ ...double, id: 'fr-das', subject: 'French', teacherId: 'das' }),
      slot({ ...double, id: 'latin', subject: 'Latin', shortName: 'La', teacherId: null }),
    ],
  });
  return server;
}

describe('a lesson named by class and period', () => {
  it('takes an entry, told from parallel ones by subject or teacher', async () => {
    const { school, mother } = await withLanguages();
    const entries = [
      inPeriod(1, { id: 'a' }),
      inPeriod(3, { id: 'b', subject: 'LA' }),
      inPeriod(2, { id: 'c', subject: 'French', teacherId: 'das' }),
      inPeriod(9, { id: 'd' }),
    ];
    expect(notesIn(await school.load({ entries }))).toMatch(/no lesson in period 9/);
    expect((await mother.get(`/students/asha/diary?date=${date}`)).entries).toMatchObject([
      { slotId: 'mon-1' },
      { slotId: 'latin', subject: 'Latin' },
      { slotId: 'fr-das' },
      { slotId: null },
    ]);
    await school.load({ slots: [slot({ id: 'parallel' })] });
    expect(changesIn(await school.load({ entries }))).toEqual({});
  });

  it('is refused with the candidates if it is ambiguous', async () => {
    const { school } = await withLanguages();
    const candidates =
      /row 1, period: .*French \(teacher das, slot fr-das\), French \(teacher rao, slot fr-rao\)\./;
    const french = inPeriod(2, { subject: 'French' });
    expect(await school.refusal({ entries: [{ ...french, id: 'a' }] })).toMatch(candidates);
    expect(await school.refusal({ changes: [french] })).toMatch(candidates);
  });

  it('takes one change for all its periods, and loses it by the same name', async () => {
    const { school, mother } = await withLanguages();
    const moved = (period: number, room = 'Hall') => inPeriod(period, { subject: 'La', room });
    expect(await school.refusal({ changes: [moved(2), moved(3, 'Lab')] })).toMatch(
      /differently from row 1/,
    );
    expect(await school.refusal({ changes: [moved(9)] })).toMatch(/no lesson in period 9/);
    await school.load({ changes: [moved(2), moved(3)] });
    expect((await lessonsSeen(mother, 'asha', date)).at(-1)).toMatchObject({
      subject: 'Latin',
      room: 'Hall',
    });
    const deleted = { changes: [inPeriod(2, { subject: 'Latin' })] };
    expect(changesIn(await school.load({ deleted }))).toEqual({ changes: '+0 ~0 -1' });
  });
});

describe('a lesson named by its slot', () => {
  it("must be on the slot's weekday, or on a day that follows it", async () => {
    const { school } = await oakServer();
    const entries = [entry({ id: 'e2', date: '2027-01-16' })];
    expect(await school.refusal({ entries })).toMatch(/not the weekday of "mon-1"/);
    await school.load({ entries, specialDays: [{ date: '2027-01-16', follows: 1 }] });
  });

  it('takes no change in a week when it does not run', async () => {
    const { school } = await oakServer();
    await school.load({
      school: { ...OAK, weekNames: ['A', 'B'] },
      weeks: [{ date, week: 'A' }],
      slots: [slot({ id: 'art', week: 'b' })],
    });
    expect(await school.refusal({ changes: [{ slotId: 'art', date }] })).toMatch(/does not run on/);
    await school.load({ changes: [{ slotId: 'art', date: '2027-01-25' }] });
  });
});
