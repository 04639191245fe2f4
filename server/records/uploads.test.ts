import { expect, it } from 'vitest';

import { openDatabase } from '../db/open';
import { DRAFT, entry } from '../testing/school';
import { changesIn, entryIds, followEvents, oakServer } from '../testing/server';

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
