import { copyFileSync } from 'node:fs';
import path from 'node:path';

import { sql as raw } from 'kysely';
import { describe, expect, it } from 'vitest';

import { idsOf } from '@/core/collections';

import { eventsV2 } from '../db/migrations/events-v2';
import { temporaryFolder } from '../testing/database';
import { DRAFT, remark } from '../testing/school';
import { emptyServer, oakServer } from '../testing/server';
import type { Client, TestServer } from '../testing/server';

type Site = TestServer & { mother: Client; school: Client };

async function sendRequests({ mother, advance }: Site, count: number) {
  const ids: string[] = [];
  while (ids.length < count) {
    advance(1);
    ids.push((await mother.post('/students/asha/requests', DRAFT)).id);
  }
  return ids;
}

/** A server on a backup, and the cursors that were handed out three requests after it was taken. */
async function restored() {
  const folder = temporaryFolder();
  const [live, backup, copy] = ['live', 'backup', 'copy'].map((name) => path.join(folder, name));
  const before = await oakServer({ source: { file: live } });
  await before.school.load({ remarks: [remark({ id: 'heard' })] });
  await sendRequests(before, 1);
  await raw`vacuum into ${backup}`.execute(before.db.reader);
  await sendRequests(before, 3);
  const events = (await before.mother.get('/events')).cursor;
  const requests = (await before.school.get('/school/requests')).cursor;

  copyFileSync(backup, copy);
  const server = await emptyServer({ source: { file: copy } });
  server.advance(1000);
  const [mother, school] = [before.mother, before.school].map(({ token }) => server.client(token));
  return { site: { ...server, mother, school }, cursors: { events, requests } };
}

/** Follows both feeds to their ends, a request at a time. */
async function follow({ mother, school }: Site, cursors: { events: string; requests: string }) {
  const { events, cursor } = await mother.get(`/events?after=${cursors.events}`);
  cursors.events = cursor;
  const requests: string[] = [];
  for (let more = true; more;) {
    const page = await school.get(`/school/requests?limit=1&after=${cursors.requests}`);
    requests.push(...idsOf(page.requests));
    ({ more, cursor: cursors.requests } = page);
  }
  return { notices: events.flatMap((event) => event.itemId ?? []), requests };
}

const NOTHING = { notices: [], requests: [] };

describe('after a restore from backup', () => {
  it.each([0, 1, 2, 5])('old cursors give a remark and %i requests, once', async (count) => {
    const { site, cursors } = await restored();
    await site.school.load({ remarks: [remark({ id: 'new' })] });
    const requests = await sendRequests(site, count);
    expect(await follow(site, cursors)).toEqual({ notices: ['new'], requests });
    expect(await follow(site, cursors)).toEqual(NOTHING);
  });

  it('cursors that were used before anything happened miss nothing later', async () => {
    const { site, cursors } = await restored();
    expect(await follow(site, cursors)).toEqual(NOTHING);
    await site.school.load({ remarks: [remark({ id: 'new' })] });
    const requests = await sendRequests(site, 1);
    expect(await follow(site, cursors)).toEqual({ notices: ['new'], requests });
  });

  it('cursors with no time, as the first version gave, miss nothing once it is upgraded', async () => {
    const { site, cursors } = await restored();
    for (const statement of eventsV2) await site.db.write((sql) => raw.raw(statement).execute(sql));
    for (const feed in cursors) cursors[feed] = cursors[feed].replace(/\.\d+$/, '');
    await site.school.load({ remarks: [remark({ id: 'new' })] });
    const requests = await sendRequests(site, 5);
    expect(await follow(site, cursors)).toEqual({ notices: ['new'], requests });
  });
});
