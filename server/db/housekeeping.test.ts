import { expect, it } from 'vitest';

import { DRAFT, MONDAY_MORNING } from '../testing/school';
import { emptyServer, oakServer } from '../testing/server';
import { DAY_MS } from './time';

it('deletes what has expired, and keeps the requests themselves', async () => {
  const { db, mother, signIn } = await oakServer();
  await mother.post('/students/asha/requests', DRAFT);
  await signIn('mother@oak.example', 'a wrong guess');

  async function leftAfter(days: number) {
    const now = () => new Date(Date.parse(MONDAY_MORNING) + days * DAY_MS);
    await (await emptyServer({ source: db.source, now })).app.close();
    const left = [];
    for (const table of ['signInAttempts', 'events', 'sends', 'sessions', 'messages'] as const) {
      if (await db.reader.selectFrom(table).selectAll().executeTakeFirst()) left.push(table);
    }
    return left;
  }

  expect(await leftAfter(29)).toEqual(['events', 'sends', 'sessions', 'messages']);
  expect(await leftAfter(31)).toEqual(['sessions', 'messages']);
  expect(await leftAfter(91)).toEqual(['messages']);
});
