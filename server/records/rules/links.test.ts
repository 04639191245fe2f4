import { describe, expect, it } from 'vitest';

import { account, link, schoolRecords, student } from '../../testing/school';
import { childrenOf, notesIn, oakServer } from '../../testing/server';

const self = (studentId: string) => ({ ...link('pupil', studentId), relation: 'self' });

describe('a list of links', () => {
  it("that would drop all of a student's is refused, unless they are deleted by name", async () => {
    const { school } = await oakServer();
    const links = [link('neighbour', 'ben')];
    expect(await school.refusal({ links })).toMatch(/row 1: Would take Ben from .*mother.*deleted/);
    expect(await school.refusal({ students: [student()], links: [] })).toMatch(/Would take Asha/);
    expect(await school.refusal({ links: [self('asha'), link('neighbour', 'asha')] })).toMatch(
      /Asha from every parent/,
    );
    const deleted = { links: [{ accountId: 'mother', studentId: 'ben' }] };
    expect(await school.load({ links, deleted })).toMatchObject({
      gained: [{ accountId: 'neighbour', studentName: 'Ben' }],
      lost: [{ accountId: 'mother', studentName: 'Ben' }],
    });
  });

  it('does not bring back a deleted link, or those of a deleted account, without restore', async () => {
    const { school, sessionOf } = await oakServer();
    await school.load({ deleted: { links: [{ accountId: 'mother', studentId: 'ben' }] } });
    await school.load({ deleted: { accounts: ['mother'] } });
    expect(notesIn(await school.load(schoolRecords(), ''))).toMatch(
      /deleted on 2027-01-11.*restore/,
    );
    const mother = await sessionOf('mother');
    expect(await childrenOf(mother)).toEqual([]);

    await school.load({ links: schoolRecords().links!.map((row) => ({ ...row, restore: true })) });
    expect(notesIn(await school.load(schoolRecords(), ''))).toBe('');
    expect(await childrenOf(mother)).toEqual(['asha', 'ben']);
  });
});

it("does not pass one family's email to another without corrected", async () => {
  const { school } = await oakServer();
  const swapped = (corrected?: boolean) => ({
    accounts: [
      account('mother', { email: 'neighbour@oak.example', corrected }),
      account('neighbour', { email: 'mother@oak.example', corrected }),
    ],
  });
  expect(await school.refusal(swapped())).toMatch(/email of neighbour, who would see Asha, Ben/);
  expect((await school.load(swapped(true))).gained).toHaveLength(3);
});

it("gives a student's account one link, to that student", async () => {
  const { school } = await oakServer();
  const toBen = [link('mother', 'ben'), self('ben')];
  expect(await school.refusal({ links: toBen })).toMatch(/row 2.*would see Asha, Ben/);
  expect(await school.refusal({ links: [...toBen, link('mother', 'asha')] })).toMatch(
    /would pass from Asha to Ben/,
  );
  expect(await school.refusal({ links: [link('pupil', 'asha')] })).toMatch(/a parent of Asha/);
  expect(await school.refusal({ accounts: [account('mother', { role: 'student' })] })).toMatch(
    /accounts, row 1, role/,
  );
});
