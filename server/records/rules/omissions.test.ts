import { describe, expect, it } from 'vitest';

import { account, DRAFT, link, OAK, schoolRecords, slot, student } from '../../testing/school';
import { changesIn, childrenOf, emptyServer, oakServer, subjectsSeen } from '../../testing/server';

const NEXT_YEAR = { ...OAK, academicYearStart: '2027-06-01', academicYearEnd: '2028-03-31' };

/** A full export with ten children in each class. The first intake given is in class 1. */
function roll(intakes: string[], fields = {}) {
  const students = intakes.flatMap((intake, index) =>
    Array.from({ length: 10 }, (_, i) =>
      student({
        id: intake + i,
        name: `Child ${intake}${i}`,
        className: `${index + 1}`,
        ...fields,
      }),
    ),
  );
  return {
    school: OAK,
    students,
    accounts: students.map(({ id }) => account(id)),
    links: students.map(({ id }) => link(id, id)),
    slots: intakes.map((intake, index) =>
      slot({ id: `${intake}-${index}`, className: `${index + 1}`, teacherId: null, ...fields }),
    ),
  };
}

async function schoolOfThirty() {
  const server = await emptyServer();
  return { ...server, school: await server.enrol('oak', roll(['c', 'b', 'a'])) };
}

describe('a list that leaves records out', () => {
  const { students, accounts, slots } = schoolRecords();
  const shorter = {
    students: students!.toSpliced(1, 1),
    accounts: accounts!.slice(0, 2),
    slots: slots!.slice(1),
  };

  it('is refused naming them if it repeats half, unless it is partial', async () => {
    const { school } = await oakServer();
    expect(await school.refusal(shorter, '')).toMatch(
      /Ben \(ben\).*--partial.*\n.*Mathematics in 8 A on Mon P1.*\n.*neighbour/,
    );
    expect(changesIn(await school.load(shorter, 'partial'))).toEqual({});
    expect(changesIn(await school.load({ students: [student()] }, ''))).toEqual({});
    expect(await school.refusal(shorter, 'partial&complete')).toMatch(/not both/);
    await school.refusal({}, 'compleet=true');
  });

  it('withdraws them if it is complete, and a later one brings them back whole', async () => {
    const { school, mother, sessionOf } = await oakServer();
    const neighbour = await sessionOf('neighbour');
    await mother.post('/students/ben/requests', { ...DRAFT, teacherId: 'das' });
    const seen = () =>
      Promise.all(['asha', 'ben'].map((id) => mother.get(`/students/${id}/diary/months`)));
    const before = await seen();

    const { withdrawn } = await school.load(shorter, 'complete=true');
    expect(withdrawn.map(({ id }: any) => id)).toEqual(['ben', 'mon-1', 'neighbour']);
    expect(await mother.outcome('GET', '/students/ben/remarks')).toBe('403 access_denied');
    expect(await neighbour.outcome('GET', '/me')).toBe('403 account_disabled');
    expect(await subjectsSeen(mother, 'asha', '2027-01-04')).toEqual(['Mathematics']);
    expect(await subjectsSeen(mother, 'asha', '2027-01-18')).toEqual([]);
    expect(changesIn(await school.load(shorter, ''))).toEqual({});

    await school.load({ students, accounts, slots }, '');
    expect(await seen()).toEqual(before);
    expect(await childrenOf(neighbour)).toEqual(['chloe']);
  });

  it("needs confirming if it is cut off or is another school's, but not for a handful", async () => {
    const { school } = await schoolOfThirty();
    const first = (count: number) => ({ students: roll(['c', 'b', 'a']).students.slice(0, count) });
    expect(await school.refusal(first(20), 'complete')).toMatch(
      /withdraw 10 of the 30 .*Child a0.*--withdraw-many/,
    );
    expect(await school.refusal(roll(['x', 'y', 'z']), 'complete')).toMatch(/withdraw 30 of/);
    expect((await school.load(first(25), 'complete')).withdrawn).toHaveLength(5);
    expect((await school.load(first(3), 'complete&withdrawMany')).withdrawn).toHaveLength(22);
  });
});

it('needs confirming to drop many links, or to erase most of the school', async () => {
  const { school } = await schoolOfThirty();
  const { students, links } = roll(['c', 'b']);
  await school.load({ links: [...links, ...students.map(({ id }) => link('a0', id))] });
  expect(await school.refusal({ links })).toMatch(/Leaves out 20 stored links: a0 to Child/);
  const deleted = { students: students.map(({ id }) => id) };
  expect(await school.refusal({ deleted })).toMatch(/erase 20 of the 30 .*--withdraw-many/);
  await school.load({ links }, 'withdrawMany');
  await school.load({ deleted }, 'withdrawMany');
});

it("refuses next year's roll with no dates while this year runs", async () => {
  const { school, setTime } = await schoolOfThirty();
  const next = { ...roll(['d', 'c', 'b']), school: NEXT_YEAR };
  expect(await school.refusal(next, 'complete')).toMatch(/would move Child c0.* today/);
  setTime('2027-04-02T12:00:00Z');
  await school.load(next, 'complete');
});

describe('a nightly export is not refused', () => {
  it('for new children, new names, moves, planned absences or old deletions', async () => {
    const { school } = await schoolOfThirty();
    const document = roll(['c', 'b', 'a', 'new']);
    Object.assign(document.students[0]!, { name: 'Child Nair' });
    Object.assign(document.students[1]!, { className: '2' });
    const attendance = [{ studentId: 'a0', date: '2027-03-01', status: 'excused' }];
    const deleted = { students: ['gone'], links: [{ accountId: 'gone', studentId: 'gone' }] };
    const result = await school.load({ ...document, attendance, deleted }, '');
    expect(changesIn(result)).toMatchObject({ students: '+10 ~2 -0', attendance: '+1 ~0 -0' });
  });

  it('when the top class leaves as the year ends', async () => {
    const { school, setTime } = await schoolOfThirty();
    setTime('2027-04-02T12:00:00Z');
    expect((await school.load(roll(['c', 'b']), 'complete')).lost).toHaveLength(10);
  });

  it('when next year comes early, beside this one, which stays until it ends', async () => {
    const { school, setTime, sessionOf } = await schoolOfThirty();
    const next = { ...roll(['d', 'c', 'b'], { validFrom: '2027-06-01' }), school: NEXT_YEAR };
    expect((await school.load(next, 'complete')).lost).toEqual([]);
    expect(changesIn(await school.load(roll(['c', 'b', 'a']), ''))).toEqual({});
    expect(changesIn(await school.load(next, ''))).toEqual({});
    expect(await subjectsSeen(await sessionOf('a0'), 'a0', '2027-03-29')).toHaveLength(1);

    setTime('2027-06-01T12:00:00Z');
    expect((await school.load(next, 'complete')).lost).toHaveLength(10);
    expect(await subjectsSeen(await sessionOf('c0'), 'c0', '2027-06-07')).toHaveLength(1);
  });
});
