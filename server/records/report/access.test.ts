import * as fc from 'fast-check';
import { expect, it } from 'vitest';

import { account, link, OAK, student } from '../../testing/school';
import { oakServer } from '../../testing/server';

const ACCOUNTS = ['mother', 'neighbour', 'aunt'];
const STUDENTS = ['asha', 'ben', 'chloe'];

const [accountId, studentId] = [fc.constantFrom(...ACCOUNTS), fc.constantFrom(...STUDENTS)];
const seldom = fc.constantFrom(false, false, false, true);
const some = <Fields extends Record<string, fc.Arbitrary<unknown>>>(fields: Fields) =>
  fc.record(
    Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [
        name,
        fc.option(value, { freq: 2, nil: undefined }),
      ]),
    ),
  );

const documents = some({
  school: seldom.map((closed) => ({ ...OAK, active: !closed })),
  students: fc.subarray(STUDENTS).map((ids) => ids.map((id) => student({ id, name: id }))),
  accounts: fc.uniqueArray(
    fc
      .tuple(accountId, seldom, fc.constantFrom('oak', 'oak', 'home', 'elm'))
      .map(([id, disabled, domain]) => account(id, { disabled }, domain)),
    { selector: (row) => row.id },
  ),
  links: fc.uniqueArray(
    fc
      .tuple(accountId, studentId, fc.boolean())
      .map(([who, whose, restore]) => ({ ...link(who, whose), restore })),
    { selector: (row) => row.accountId + row.studentId },
  ),
  deleted: fc.oneof(
    { weight: 6, arbitrary: fc.record({ links: fc.tuple(fc.record({ accountId, studentId })) }) },
    fc.record({ students: fc.tuple(studentId) }),
    fc.record({ accounts: fc.tuple(accountId) }),
  ),
});

it('names exactly who gains and loses which child, whatever the import', async () => {
  const { db, school, enrol, sessionOf } = await oakServer();
  await enrol('elm');

  /** What signing in shows, not what the tables hold. */
  async function whoSeesWhom() {
    const seen: string[] = [];
    for (const { id, email } of await db.reader
      .selectFrom('accounts')
      .selectAll()
      .where('schoolId', '=', 'oak')
      .execute()) {
      const { body } = await (await sessionOf(id)).call('GET', '/me');
      for (const child of body.students ?? []) seen.push(`${id} ${email} ${child.id}`);
    }
    return seen.sort();
  }
  const named = (access: any[] = []) =>
    access.map((one) => `${one.accountId} ${one.email} ${one.studentId}`).sort();

  const loads = fc.tuple(documents, fc.constantFrom('', 'partial', 'partial', 'complete'));
  let before = await whoSeesWhom();
  let gains = 0;
  for (const [document, query] of fc.sample(loads, { seed: 15, numRuns: 300 })) {
    const { status, body } = await school.call('PUT', `/school/records?${query}`, document);
    const after = await whoSeesWhom();
    const about = JSON.stringify([document, query]);
    expect([200, 400], about).toContain(status);
    expect(named(body.gained), about).toEqual(after.filter((pair) => !before.includes(pair)));
    expect(named(body.lost), about).toEqual(before.filter((pair) => !after.includes(pair)));
    gains += named(body.gained).length;
    before = after;
  }
  expect(gains).toBeGreaterThan(30);
});
