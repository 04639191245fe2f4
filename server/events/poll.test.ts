import { describe, expect, it, vi } from 'vitest';

import { account, DRAFT, entry, OAK, remark } from '../testing/school';
import { emptyServer, oakServer } from '../testing/server';
import type { Client } from '../testing/server';
import { EventWatcher } from './watcher';

/** Resolves once the polls that `start` opens are all waiting. */
async function whenWaiting<T>(count: number, start: () => T): Promise<{ polls: T }> {
  const wait = vi.spyOn(EventWatcher.prototype, 'wait');
  const polls = start();
  await vi.waitFor(() => expect(wait).toHaveBeenCalledTimes(count), { timeout: 20_000 });
  wait.mockRestore();
  return { polls };
}

async function pollUrl(client: Client) {
  return `/events?wait=25&after=${(await client.get('/events')).cursor}`;
}

describe('a long poll', () => {
  it('answers with nothing when it has no cursor, one from the future, or its time is up', async () => {
    const { mother } = await oakServer();
    const page = await mother.get('/events?wait=25');
    expect(page.events).toEqual([]);
    expect(await mother.get('/events?after=999999')).toEqual(page);
    expect(await mother.get(`/events?wait=0.3&after=${page.cursor}`)).toEqual(page);
    for (const query of ['wait=26', 'wait=-1', 'wait=soon', 'after=x']) {
      expect(await mother.outcome('GET', `/events?${query}`)).toBe('400 invalid');
    }
  });

  it('is woken, a thousand at once, by a write on another server and not by one for others', async () => {
    const { db, mother, school } = await oakServer();
    const elsewhere = (await emptyServer({ source: db.source })).client(school.token);
    const url = await pollUrl(mother);
    const { polls } = await whenWaiting(1000, () =>
      Promise.all(Array.from({ length: 1000 }, () => mother.get(url))),
    );
    await elsewhere.load({ remarks: [remark({ id: 'theirs', studentId: 'chloe' })] });
    await elsewhere.load({ remarks: [remark({ id: 'new' })] });
    for (const page of await polls)
      expect(page.events).toMatchObject([{ kind: 'changed' }, { itemId: 'new' }]);
  });

  it.each([
    ['401 unauthenticated', { accounts: [account('mother', { password: 'battery staple' })] }],
    ['401 unauthenticated', { deleted: { accounts: ['mother'] } }],
    ['401 unauthenticated', 'sign-out'],
    ['403 account_disabled', { accounts: [account('mother', { disabled: true })] }],
    ['403 school_inactive', { school: { ...OAK, active: false } }],
  ])('ends with %s after %j', async (outcome, change) => {
    const { mother, school } = await oakServer();
    const url = await pollUrl(mother);
    const { polls } = await whenWaiting(1, () => mother.outcome('GET', url));
    await (change === 'sign-out' ? mother.post('/auth/sign-out') : school.load(change));
    expect(await polls).toBe(outcome);
  });

  it('is answered when the server shuts down', async () => {
    const { app, mother } = await oakServer();
    const url = (await app.listen({ port: 0, host: '127.0.0.1' })) + (await pollUrl(mother));
    const { polls } = await whenWaiting(1, () =>
      fetch(url, { headers: { authorization: `Bearer ${mother.token}` } }),
    );
    await app.close();
    expect(await (await polls).json()).toMatchObject({ events: [] });
  });
});

it('delivers each event once while two servers write at the same time', async () => {
  const { db, mother, school } = await oakServer();
  const writers = [school, (await emptyServer({ source: db.source })).client(school.token)];
  const request = await mother.post('/students/asha/requests', DRAFT);
  let { cursor } = await mother.get('/events');

  let writing = true;
  const writes = Promise.all(
    Array.from({ length: 60 }, (_, i) =>
      i % 3
        ? writers[i % 2]!.load({ entries: [entry({ id: `n${i}`, homework: 'Read' })] })
        : writers[i % 2]!.post(`/school/requests/${request.id}/messages`, { body: 'Yes' }),
    ),
  ).finally(() => (writing = false));

  const seen: string[] = [];
  for (let again = true; again;) {
    again = writing;
    const page = await mother.get(`/events?after=${cursor}`);
    seen.push(
      ...page.events.filter(({ kind }: any) => kind !== 'changed').map(({ id }: any) => id),
    );
    cursor = page.cursor;
  }
  await writes;
  expect(seen).toHaveLength(60);
  expect(new Set(seen).size).toBe(60);
});
