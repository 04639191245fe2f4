import { readFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import pg from 'pg';
import { describe, expect, it } from 'vitest';

import { freshSource } from '../testing/database';
import { link, PASSWORD, student } from '../testing/school';
import { changesIn, emptyServer, entryIds, subjectsSeen } from '../testing/server';

/** A dump of what the first release stored, with the secrets and the answers that it gave. */
async function upgraded() {
  const source = await freshSource();
  const engine = 'url' in source ? 'postgres' : 'sqlite';
  const read = (type: string) =>
    readFileSync(new URL(`../testing/version-1/${engine}.${type}`, import.meta.url), 'utf8');
  if ('url' in source) {
    const client = new pg.Client(source.url);
    await client.connect();
    await client.query(read('sql')).finally(() => client.end());
  } else {
    new Sqlite(source.file).exec(`pragma foreign_keys = off; ${read('sql')}`).close();
  }
  const released = JSON.parse(read('json'));
  const server = await emptyServer({ source });
  return {
    ...server,
    released,
    school: server.client(released.key),
    mother: server.client(released.token),
  };
}

describe('a database of version 1', () => {
  it('gives an open session every answer that it gave before', async () => {
    const { mother, released } = await upgraded();
    expect(Object.keys(released.answers)).toHaveLength(9);
    for (const [route, answer] of Object.entries<object>(released.answers)) {
      expect(await mother.get(route), route).toMatchObject(answer);
    }
    expect(await subjectsSeen(mother, 'ben', '2026-11-30')).toEqual(['Mathematics']);
    expect(await subjectsSeen(mother, 'ben', '2026-12-07')).toEqual(['Art']);
  });

  it('goes on from the cursors that it gave', async () => {
    const { mother, school, released } = await upgraded();
    const { events } = await mother.get(`/events?after=${released.eventCursor}`);
    expect(events.map(({ kind }: any) => kind)).toEqual(
      expect.arrayContaining(['reply', 'remark']),
    );
    const { requests } = await school.get(`/school/requests?after=${released.requestCursor}`);
    expect(requests).toMatchObject([{ subject: 'Progress', status: 'answered' }]);
  });

  it("takes the same export again, which leaves a family's own password", async () => {
    const { mother, school, released, signIn } = await upgraded();
    await mother.post('/auth/password/change', { current: PASSWORD, next: 'our own password' });
    // Chloe's "08 a" takes her classmates' spelling.
    expect(changesIn(await school.load(released.document, ''))).toEqual({ students: '+0 ~1 -0' });
    expect((await signIn('mother@oak.example', 'our own password')).status).toBe(200);
  });

  it('joins classes that differ only in case and zeros', async () => {
    const neighbour = await (await upgraded()).sessionOf('neighbour');
    expect(await subjectsSeen(neighbour, 'chloe', '2027-01-04')).toEqual(['Mathematics']);
    expect(await entryIds(neighbour, 'chloe', 'date=2027-01-04')).toEqual(['e1']);
  });

  it("keeps no deleted student's place in a group for the next child", async () => {
    const { mother, school } = await upgraded();
    await school.load({ students: [student({ id: 'gone' })], links: [link('mother', 'gone')] });
    expect(await entryIds(mother, 'gone', 'date=2027-01-04')).toEqual(['e1']);
  });
});
