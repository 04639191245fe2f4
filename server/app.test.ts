import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { temporaryFolder } from './testing/database';
import { DRAFT, entry, PASSWORD } from './testing/school';
import { emptyServer, oakServer } from './testing/server';

const JSON_TYPE = { 'content-type': 'application/json' };

describe('bad input', () => {
  it('past a size limit is refused, and a stranger before the size is looked at', async () => {
    const { mother, school, nobody } = await oakServer();
    const padded = (bytes: number) => JSON.stringify(DRAFT).padEnd(bytes);
    const send = (bytes: number) =>
      mother.outcome('POST', '/students/asha/requests', padded(bytes), JSON_TYPE);
    expect(await send(16 * 1024)).toBe('201');
    expect(await send(16 * 1024 + 1)).toBe('413 too_large');
    expect(await nobody.outcome('POST', '/auth/password', padded(20_000), JSON_TYPE)).toBe(
      '413 too_large',
    );

    const announced = { ...JSON_TYPE, 'content-length': String(50 * 1024 * 1024 + 1) };
    expect(await school.outcome('PUT', '/school/records', '{}', announced)).toBe('413 too_large');
    expect(await nobody.outcome('PUT', '/school/records', '{}', announced)).toBe(
      '401 unauthenticated',
    );
  });

  it('at the limit of 10,000 characters is taken whole', async () => {
    const { mother, school } = await oakServer();
    const text = '😀'.repeat(10_000);
    await school.load({ entries: [entry({ homework: text })] });
    expect((await mother.get('/students/asha/diary?date=2027-01-11')).entries[0].homework).toBe(
      text,
    );

    const { id } = await mother.post('/students/asha/requests', DRAFT);
    const reply = (body: string) =>
      school.outcome('POST', `/school/requests/${id}/messages`, { body });
    expect([await reply(text), await reply(`${text}x`), await reply(' ')]).toEqual([
      '200',
      '400 invalid',
      '400 invalid',
    ]);
  });

  it('of any other kind gets `invalid`', async () => {
    const { mother, nobody } = await oakServer();
    for (const body of [
      '',
      '{',
      'null',
      '[]',
      '{"__proto__":{}}',
      '{"email":"a\\u0000","password":"x"}',
    ]) {
      expect(await nobody.outcome('POST', '/auth/password', body, JSON_TYPE), body).toBe(
        '400 invalid',
      );
    }
    expect(
      await nobody.outcome('POST', '/auth/password', 'a,b', { 'content-type': 'text/csv' }),
    ).toBe('400 invalid');
    for (const id of ['%00', '%E0%A4%A', 'x'.repeat(129)]) {
      expect(await mother.outcome('POST', `/remarks/${id}/read`), id).toBe('400 invalid');
    }
  });
});

it("logs a failure without secrets or a child's text, and tells the caller nothing of it", async () => {
  const lines: string[] = [];
  const { db, mother, school, signIn } = await oakServer({
    logger: { level: 'trace', stream: { write: (line) => lines.push(line) } },
  });
  const { accessToken } = (await signIn('mother@oak.example')).body;
  await db.write((trx) =>
    sql`alter table messages add column broken text check (broken is not null)`.execute(trx),
  );

  const failed = await mother.call('POST', '/students/asha/requests?code=query-secret', DRAFT);
  expect(failed.body).toEqual({
    code: 'server_error',
    message: 'Something went wrong on the server.',
  });
  expect(await db.reader.selectFrom('requests').selectAll().execute()).toEqual([]);
  const log = lines.join('');
  expect(log).toContain('/students/:id/requests');
  for (const secret of [
    PASSWORD,
    accessToken,
    mother.token,
    school.token,
    DRAFT.message,
    'query-secret',
  ]) {
    expect(log).not.toContain(secret);
  }
});

it('takes a POST that names a type but has no body, where none is needed', async () => {
  const { mother } = await oakServer();
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    expect(
      await mother.outcome('POST', '/remarks/r1/read', undefined, { 'content-type': type }),
    ).toBe('204');
  }
});

it('is healthy only while the database answers', async () => {
  const { db, nobody } = await emptyServer();
  expect([await nobody.outcome('GET', '/health'), await nobody.outcome('HEAD', '/health')]).toEqual(
    ['200', '200'],
  );
  await db.write((trx) => trx.schema.dropTable('schemaVersion').execute());
  expect(await nobody.outcome('GET', '/health')).toBe('500 server_error');
});

describe('the web build', () => {
  const PAGE = '<!doctype html><title>Diary</title>';

  async function webServer() {
    const folder = temporaryFolder();
    const webRoot = path.join(folder, 'web');
    mkdirSync(path.join(webRoot, '_expo'), { recursive: true });
    writeFileSync(path.join(folder, 'private.txt'), 'outside');
    writeFileSync(path.join(webRoot, 'index.html'), PAGE);
    writeFileSync(path.join(webRoot, '_expo/app.js'), 'start()');
    writeFileSync(path.join(webRoot, '_expo/app.js.br'), brotliCompressSync('start()'));
    const { nobody } = await emptyServer({ webRoot });
    return (url: string, headers = {}) =>
      nobody.call('GET', url, undefined, { 'accept-encoding': 'gzip, br', ...headers });
  }

  it("answers the app's paths with the page, under a policy that keeps the popup's opener", async () => {
    const get = await webServer();
    for (const url of [
      '/',
      '/diary/2027-01-11?entry=e1',
      '/more/requests/a.b',
      '/signed-in?code=c',
      '/nowhere/',
    ]) {
      const { status, body, headers } = await get(url, { accept: 'text/html,*/*' });
      expect({ status, body }, url).toEqual({ status: 200, body: PAGE });
      expect(headers['cache-control']).toBe('no-cache');
      expect(headers['content-security-policy']).toContain("script-src 'self';");
      expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
      expect(headers['cross-origin-opener-policy']).toBeUndefined();
    }
  });

  it('serves hashed files precompressed and for good', async () => {
    const get = await webServer();
    const { bytes, headers } = await get('/_expo/app.js');
    expect(String(brotliDecompressSync(bytes))).toBe('start()');
    expect(headers).toMatchObject({
      'cache-control': expect.stringContaining('immutable'),
      vary: 'accept-encoding',
    });
    expect((await get('/_expo/app.js', { 'accept-encoding': 'gzip' })).body).toBe('start()');
  });

  it('does not stand in for a missing file, an API route or a file outside it', async () => {
    const get = await webServer();
    expect((await get('/_expo/gone.js', { accept: '*/*' })).outcome).toBe('404 not_found');
    const { outcome, headers } = await get('/me', { accept: 'text/html' });
    expect(outcome).toBe('401 unauthenticated');
    expect(headers['content-security-policy']).toBeUndefined();
    const outside = await get('/..%2Fprivate.txt');
    expect([400, 404]).toContain(outside.status);
  });
});
