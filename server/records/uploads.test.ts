import { expect, it, vi } from 'vitest';

import { openDatabase } from '../db/open';
import { POSTGRES_URL } from '../testing/database';
import { account, DRAFT, entry, PASSWORD } from '../testing/school';
import { changesIn, entryIds, followEvents, oakServer } from '../testing/server';
import { Room } from './uploads-room';

const entries = Array.from({ length: 3000 }, (_, i) => entry({ id: `n${i}`, date: '2026-12-07' }));

it('loads a large document in a worker, and then a small one sent after it', async () => {
  const { school, mother } = await oakServer();
  const newEvents = await followEvents(mother);
  const large = school.load({ entries });
  await mother.post('/students/ben/requests', { ...DRAFT, teacherId: 'das' });
  const small = school.load({ deleted: { entries: ['n0'] } });

  expect(changesIn(await large)).toEqual({ entries: '+3000 ~0 -0' });
  expect(changesIn(await small)).toEqual({ entries: '+0 ~0 -1' });
  expect(await entryIds(mother, 'asha', 'month=2026-12')).toHaveLength(2999);
  expect(await newEvents()).toContainEqual({ kind: 'changed', studentId: 'asha' });
});

it("brings a worker's problems back, and keeps none of the document", async () => {
  const { school, mother } = await oakServer();
  const { body } = await school.call('PUT', '/school/records', {
    entries: [...entries, entry({ teacherId: 'ghost' })],
  });
  expect(body.problems).toMatchObject([{ list: 'entries', row: 3001, field: 'teacherId' }]);
  expect(await entryIds(mother, 'asha', 'month=2026-12')).toEqual([]);
});

it('answers reads while another process holds the lock, and checks a waiting write anew', async () => {
  const { db, mother, sessionOf, advance } = await oakServer();
  const pupil = await sessionOf('pupil');
  const importer = await openDatabase(db.source);
  // Long enough that each read also wants to note the session's use.
  advance(2 * 86_400_000);

  const waiting = await importer.writeSchool('oak', async ({ sql }) => {
    await sql.deleteFrom('links').where('accountId', '=', 'pupil').execute();
    const writes = [mother, pupil].map((client) =>
      client.outcome('POST', '/students/asha/requests', DRAFT),
    );
    for (const client of [mother, pupil])
      expect(await entryIds(client, 'asha', 'date=2027-01-11')).toEqual(['e1']);
    return writes;
  });
  expect(await Promise.all(waiting)).toEqual(['201', '403 access_denied']);
  await importer.close();
});

it("loads another school's documents and signs families in while passwords are hashed", async () => {
  const { school, enrol, signIn } = await oakServer();
  const ash = await enrol('ash');
  // Each is long enough for a worker.
  const padded = (document: object) => JSON.stringify(document) + ' '.repeat(70_000);
  const put = (client: typeof school, document: object) =>
    client.outcome('PUT', '/school/records', padded(document), {
      'content-type': 'application/json',
    });
  const accounts = Array.from({ length: 300 }, (_, i) =>
    account(`new${i}`, { password: `${PASSWORD} ${i}` }),
  );

  const hashing = put(school, { accounts });
  const others = Promise.all([
    put(ash, { entries: [entry({ id: 'new' })] }),
    signIn('mother@oak.example').then(({ outcome }) => outcome),
  ]);
  expect(await Promise.race([hashing, others])).toEqual(['200', '200']);
  expect(await hashing).toBe('200');
});

it.runIf(POSTGRES_URL)("loads a school's large document while another's is held up", async () => {
  const { db, school, enrol } = await oakServer();
  const ash = await enrol('ash');
  const [heldUp] = await db.writeSchool('oak', async () => {
    const loads = [school.load({ entries }), ash.load({ entries })];
    expect(changesIn(await loads[1])).toEqual({ entries: '+3000 ~0 -0' });
    return loads;
  });
  expect(changesIn(await heldUp)).toEqual({ entries: '+3000 ~0 -0' });
});

it('starts only the workers that fit in memory, and frees the room of one that fails', async () => {
  const room = new Room(10);
  const running = new Map<number, (error: Error) => void>();
  for (const size of [6, 5, 4]) {
    room
      .take(size, () => new Promise((_, fail) => running.set(size, fail)))
      .catch(() => running.delete(size));
  }
  expect([...running.keys()]).toEqual([6, 4]);
  running.get(6)!(new Error('Out of memory'));
  await vi.waitFor(() => expect([...running.keys()]).toEqual([4, 5]));
});
