import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../db/time';
import { DRAFT } from '../testing/school';
import { emptyServer, oakServer } from '../testing/server';

const REQUESTS = '/students/asha/requests';

describe('a request', () => {
  it('goes from open to answered, back to open, and to closed for good', async () => {
    const { mother, school } = await oakServer();
    const { status, body: sent } = await mother.call('POST', REQUESTS, {
      ...DRAFT,
      subject: '  Progress ',
    });
    expect(status).toBe(201);
    expect(sent).toMatchObject({
      status: 'open',
      subject: 'Progress',
      teacherName: 'Ms Rao',
      accountId: 'mother',
    });
    const [ours, theirs] = [`/requests/${sent.id}`, `/school/requests/${sent.id}`];

    expect((await school.post(`${theirs}/messages`, { body: 'Very well.' })).status).toBe(
      'answered',
    );
    expect(await mother.outcome('DELETE', ours)).toBe('409 request_answered');
    expect((await mother.post(`${ours}/messages`, { body: ' Thanks ' })).status).toBe('open');
    expect(await mother.outcome('DELETE', ours)).toBe('409 request_answered');

    const closed = await school.post(`${theirs}/close`);
    expect(await school.post(`${theirs}/close`)).toEqual(closed);
    expect(await mother.outcome('POST', `${ours}/messages`, { body: 'More' })).toBe(
      '409 request_closed',
    );
    expect(await school.outcome('POST', `${theirs}/messages`, { body: 'More' })).toBe(
      '409 request_closed',
    );
    expect(await mother.outcome('DELETE', ours)).toBe('409 request_closed');

    expect((await mother.get(REQUESTS)).requests).toEqual([
      { ...closed, unreadReplyId: closed.messages[1].id },
    ]);
    expect(closed).toMatchObject({
      status: 'closed',
      messages: [
        { senderType: 'user', body: DRAFT.message },
        { senderType: 'staff', body: 'Very well.' },
        { senderType: 'user', body: 'Thanks' },
      ],
    });
  });

  it('is listed only for its author and its student, the last changed first', async () => {
    const { mother, sessionOf } = await oakServer();
    const first = await mother.post(REQUESTS, DRAFT);
    const second = await mother.post(REQUESTS, { ...DRAFT, recipientType: 'admin' });
    await mother.post(`/requests/${first.id}/messages`, { body: 'Any news?' });
    expect((await mother.get(REQUESTS)).requests).toMatchObject([
      { id: first.id },
      { id: second.id, teacherId: null },
    ]);
    expect((await mother.get('/students/ben/requests')).requests).toEqual([]);
    expect((await (await sessionOf('pupil')).get(REQUESTS)).requests).toEqual([]);
  });

  it('keeps to the lengths, in characters after trimming, and to a teacher of the student', async () => {
    const { mother, school } = await oakServer();
    const send = (fields: object) => mother.outcome('POST', REQUESTS, { ...DRAFT, ...fields });
    for (const fields of [
      { message: '  123456789  ' },
      { message: 'x'.repeat(1001) },
      { message: 'a NUL \0 inside' },
      { subject: ' ' },
      { subject: 'x'.repeat(81) },
      { teacherId: null },
      { teacherId: 'das' },
      { teacherId: '\0' },
      { recipientType: 'head' },
    ]) {
      expect(await send(fields), JSON.stringify(fields)).toBe('400 invalid');
    }
    expect((await mother.get(REQUESTS)).requests).toEqual([]);

    const { id } = await mother.post(REQUESTS, {
      ...DRAFT,
      subject: '😀'.repeat(80),
      message: '😀'.repeat(1000),
    });
    for (const body of [' ', 'x'.repeat(1001)]) {
      expect(await mother.outcome('POST', `/requests/${id}/messages`, { body })).toBe(
        '400 invalid',
      );
    }
    await school.load({ deleted: { teachers: ['rao'] } });
    expect(await send({})).toBe('400 invalid');
  });

  it('is either answered or deleted when the two race on two servers', async () => {
    const { db, mother, school } = await oakServer();
    const staff = (await emptyServer({ source: db.source })).client(school.token);
    for (let round = 0; round < 20; round++) {
      const { id } = await mother.post(REQUESTS, DRAFT);
      const reply = () =>
        staff.outcome('POST', `/school/requests/${id}/messages`, { body: 'Fine.' });
      const remove = () => mother.outcome('DELETE', `/requests/${id}`);
      const outcomes = await Promise.all(
        (round % 2 ? [reply, remove] : [remove, reply]).map((act) => act()),
      );
      const kept = (await mother.get(REQUESTS)).requests.some((request: any) => request.id === id);
      expect(outcomes.sort()).toEqual(
        kept ? ['200', '409 request_answered'] : ['204', '404 not_found'],
      );
    }
  });
});

describe('an Idempotency-Key', () => {
  const key = { 'idempotency-key': 'one' };

  it('sends once, however often and wherever it arrives together', async () => {
    const { db, mother, school } = await oakServer();
    const elsewhere = (await emptyServer({ source: db.source })).client(mother.token);
    const everywhere = (url: string, body: object) =>
      Promise.all(
        [mother, elsewhere, mother, elsewhere].map((client) => client.post(url, body, key)),
      );

    const sent = await everywhere(REQUESTS, DRAFT);
    expect(sent).toEqual(Array(4).fill(sent[0]));
    await everywhere(`/requests/${sent[0].id}/messages`, { body: 'Also this' });
    for (let i = 0; i < 2; i++)
      await school.post(`/school/requests/${sent[0].id}/messages`, { body: 'Yes' }, key);
    const { requests } = await mother.get(REQUESTS);
    expect(requests.map((request: any) => request.messages.length)).toEqual([3]);
  });

  it('belongs to one account and student, and brings no deleted request back', async () => {
    const { mother, sessionOf } = await oakServer();
    const draft = { ...DRAFT, recipientType: 'admin' };
    const { id } = await mother.post(REQUESTS, draft, key);
    expect((await mother.post('/students/ben/requests', draft, key)).studentId).toBe('ben');
    expect((await (await sessionOf('pupil')).post(REQUESTS, draft, key)).accountId).toBe('pupil');
    expect(await mother.outcome('DELETE', `/requests/${id}`)).toBe('204');
    expect(await mother.outcome('POST', REQUESTS, draft, key)).toBe('404 not_found');
  });
});

it('allows an account 60 messages an hour, deleted ones included', async () => {
  const { mother, sessionOf, advance } = await oakServer();
  const { id } = await mother.post(REQUESTS, DRAFT);
  advance(20 * MINUTE_MS);
  for (let i = 1; i < 60; i++) await mother.post(`/requests/${id}/messages`, { body: 'Hello?' });
  await mother.call('DELETE', `/requests/${id}`);

  expect(await mother.call('POST', REQUESTS, DRAFT)).toMatchObject({
    outcome: '429 too_many',
    headers: { 'retry-after': '2400' },
  });
  expect(await (await sessionOf('pupil')).outcome('POST', REQUESTS, DRAFT)).toBe('201');
  advance(40 * MINUTE_MS);
  expect(await mother.outcome('POST', REQUESTS, DRAFT)).toBe('201');
});

it("pages the school's feed through changes and deletions, missing none", async () => {
  const { mother, school } = await oakServer();
  const ids: string[] = [];
  for (let i = 0; i < 5; i++) ids.push((await mother.post(REQUESTS, DRAFT)).id);

  let cursor = '0';
  async function readOn() {
    const seen = { requests: [] as string[], deleted: [] as string[] };
    for (let more = true; more;) {
      const page = await school.get(`/school/requests?after=${cursor}&limit=2`);
      seen.requests.push(...page.requests.map((request: any) => request.id));
      seen.deleted.push(...page.deleted);
      ({ cursor, more } = page);
    }
    return seen;
  }

  expect(await readOn()).toEqual({ requests: ids, deleted: [] });
  expect(await readOn()).toEqual({ requests: [], deleted: [] });
  await mother.post(`/requests/${ids[1]}/messages`, { body: 'Any news?' });
  await mother.call('DELETE', `/requests/${ids[0]}`);
  expect(await readOn()).toEqual({ requests: [ids[1]], deleted: [ids[0]] });
  await school.load({ deleted: { accounts: ['mother'] } });
  expect((await readOn()).deleted.sort()).toEqual(ids.slice(1).sort());
  expect(await school.outcome('GET', '/school/requests?after=yesterday')).toBe('400 invalid');
});
