import { expect, it } from 'vitest';

import { DRAFT, MONDAY_MORNING, remark } from '../testing/school';
import { emptyServer, followEvents, oakServer } from '../testing/server';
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

it('tells of a remark that was loaded ahead once its day has come', async () => {
  const { db, mother, school } = await oakServer();
  const createdAt = '2027-01-13T04:00:00Z';
  await school.load({ remarks: [remark({ id: 'ahead', createdAt })] });
  const newEvents = await followEvents(mother);
  await (await emptyServer({ source: db.source, now: () => new Date(createdAt) })).app.close();
  expect(await newEvents()).toContainEqual({ kind: 'remark', studentId: 'asha', itemId: 'ahead' });
});
