import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { get } from 'node:http';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { FAULTS_PATH } from '../stand-in/faults';

import {
  call,
  DATABASES,
  GRACE,
  install,
  installOakfield,
  QUESTION,
  signIn,
} from './testing/oakfield';

describe.concurrent.each(DATABASES)('serve on $name', ({ url }) => {
  it('keeps the diary, the session and an answered request across a restart', async (test) => {
    const { diary, key } = await installOakfield(test, url);
    const first = await diary.listen('serve');
    const token = await signIn(first, GRACE);
    await call(first, 'POST /students/s1/requests', token, QUESTION);
    const [{ id }] = (await call(first, 'GET /school/requests', key)).body.requests;
    await call(first, `POST /school/requests/${id}/messages`, key, { body: 'On Friday.' });
    expect(await first.stop()).toMatchObject({ code: 0, stderr: '' });

    const second = await diary.listen('serve');
    const { entries } = (await call(second, 'GET /students/s1/diary?date=2027-01-11', token)).body;
    const { requests } = (await call(second, 'GET /students/s1/requests', token)).body;
    expect(entries.map(({ topic }) => topic)).toEqual(['Adding fractions', 'Les verbes en -er']);
    expect(requests).toMatchObject([
      { status: 'answered', messages: [{}, { body: 'On Friday.' }] },
    ]);
  });

  it('ends the old key as soon as it is replaced', async (test) => {
    const { diary, key } = await installOakfield(test, url);
    const server = await diary.listen('serve');
    expect((await call(server, 'GET /school/requests', key)).status).toBe(200);
    const newKey = await diary.succeed('replace-key', 'oakfield');
    expect((await call(server, 'GET /school/requests', key)).status).toBe(401);
    expect((await call(server, 'GET /school/requests', newKey)).status).toBe(200);
  });
});

describe.concurrent('serve', () => {
  it("has none of the demo's routes, keys or accounts", async (test) => {
    const diary = await install(test);
    await diary.succeed('enrol', 'riverside');
    const [demo, server] = await Promise.all([diary.listen('demo'), diary.listen('serve')]);
    const parent = { email: 'parent@riverside.example', password: 'diary-demo-pass' };
    const statuses = async (target) => [
      (await call(target, `DELETE ${FAULTS_PATH}`)).status,
      (await fetch(`${target.url}/stand-in/google`)).status,
      (await call(target, 'GET /school/requests', 'key-riverside')).status,
      (await call(target, 'POST /auth/password', undefined, parent)).status,
    ];
    expect(await statuses(demo)).toEqual([204, 200, 200, 200]);
    expect(await statuses(server)).toEqual([404, 404, 401, 401]);
  });

  it('keeps its files private, and answers a waiting long poll when stopped', async (test) => {
    const { diary } = await installOakfield(test);
    const server = await diary.listen('serve');
    const token = await signIn(server, GRACE);
    const modes = readdirSync(diary.folder).map(
      (name) => statSync(path.join(diary.folder, name)).mode & 0o777,
    );
    expect(modes).toEqual([0o600, 0o600, 0o600]);

    const { cursor } = (await call(server, 'GET /events', token)).body;
    // The server says "100 Continue" once it has the request.
    const poll = get(`${server.url}/events?after=${cursor}&wait=25`, {
      headers: { authorization: `Bearer ${token}`, expect: '100-continue' },
    });
    await once(poll, 'continue');
    const [[response], { code }] = await Promise.all([once(poll, 'response'), server.stop()]);
    expect([response.statusCode, code]).toEqual([200, 0]);
    expect(readdirSync(diary.folder)).toEqual(['school-diary.db']);
  });

  it('says when its port is taken', async (test) => {
    const diary = await install(test);
    const { port } = new URL((await diary.listen('serve')).url);
    const { code, stderr } = await diary.run('serve', '--port', port);
    expect(code).toBe(1);
    expect(stderr).toMatch(/^error: .*already in use.*--port\.\n$/);
  });
});
