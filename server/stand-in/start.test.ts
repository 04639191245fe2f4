import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { digest, newSecret } from '../auth/secrets';
import { temporaryFolder } from '../testing/database';
import { MONDAY_MORNING, PASSWORD, schoolRecords, slot } from '../testing/school';
import { oakServer } from '../testing/server';
import { addFaultControls } from './faults';
import { keepControlsToLoopback } from './loopback';
import { startStandIn } from './start';

async function standIn(options = {}) {
  const { url, close } = await startStandIn({
    records: [schoolRecords()],
    port: 0,
    now: () => new Date(MONDAY_MORNING),
    ...options,
  });
  onTestFinished(close);
  const call = (method: string, route: string, body?: object, token?: string) =>
    fetch(new URL(route, url), {
      method,
      redirect: 'manual',
      body: body && JSON.stringify(body),
      headers: {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      },
    });
  return { url, call };
}

describe('the stand-in', () => {
  it('serves its records, in order, and takes `key-<school id>`', async () => {
    const { call } = await standIn({
      records: [schoolRecords('elm'), schoolRecords(), { slots: [slot({ id: 'extra' })] }],
    });
    const { accessToken } = await (
      await call('POST', '/auth/password', { email: 'mother@oak.example', password: PASSWORD })
    ).json();
    expect(
      (await (await call('GET', '/students/asha/timetable', undefined, accessToken)).json()).slots,
    ).toHaveLength(2);
    expect((await call('POST', '/remarks/r1/read', undefined, accessToken)).status).toBe(204);
    expect((await call('PUT', '/school/records', {}, 'key-elm')).status).toBe(200);
  });

  it('does not start on broken records', async () => {
    const records = [{ ...schoolRecords(), slots: [slot({ weekday: 9 })] }];
    await expect(startStandIn({ records })).rejects.toThrow('slots, row 1, weekday');
    await expect(startStandIn({ records: [{}] })).rejects.toThrow('school, id');
  });

  it.each([
    ['pupil@oak.example', { profile: { account: { id: 'pupil' } } }],
    ['Personal account', { code: 'unregistered_domain' }],
  ])('imitates Google for the button "%s"', async (label, expected) => {
    const { url, call } = await standIn();
    const [state, verifier] = [newSecret(), newSecret()];
    const follow = async (route: string) => (await call('GET', route)).headers.get('location')!;
    const start = new URLSearchParams({
      state,
      challenge: digest(verifier),
      returnTo: `${url}/signed-in`,
    });
    const page = await (await call('GET', await follow(`/auth/google/start?${start}`))).text();

    const form = new URLSearchParams(
      [...page.matchAll(/hidden" name="(.*?)" value="(.*?)"/g)].map((field) => [
        field[1]!,
        field[2]!,
      ]),
    );
    form.set('account', new RegExp(`value="([^"]*)">[^<]*${label}`).exec(page)![1]!);
    const back = new URL(await follow(await follow(`${/action="(.*?)"/.exec(page)![1]}?${form}`)));
    expect(back.origin + back.pathname).toBe(`${url}/signed-in`);

    const token = await (
      await call('POST', '/auth/google/exchange', {
        state,
        verifier,
        code: back.searchParams.get('code'),
      })
    ).json();
    expect(await (await call('POST', '/auth/google', token)).json()).toMatchObject(expected);
  });

  it('returns to Expo Go, and to no other site', async () => {
    const { call } = await standIn();
    const start = async (returnTo: string) =>
      (
        await call(
          'GET',
          `/auth/google/start?${new URLSearchParams({ state: newSecret(), challenge: newSecret(), returnTo })}`,
        )
      ).status;
    expect(await start('exp://192.0.2.1:8081/--/signed-in')).toBe(302);
    expect(await start('https://other.example/signed-in')).toBe(400);
  });
});

describe('faults', () => {
  async function faultyServer() {
    const webRoot = temporaryFolder();
    writeFileSync(path.join(webRoot, 'index.html'), 'page');
    const server = await oakServer({
      webRoot,
      prepare: (app) => {
        keepControlsToLoopback(app);
        addFaultControls(app);
      },
    });
    return {
      ...server,
      setFaults: (...faults: object[]) =>
        server.nobody.outcome('PUT', '/stand-in/faults', { faults }),
    };
  }

  it('hit one route and student, as often as asked', async () => {
    const { mother, setFaults } = await faultyServer();
    await setFaults(
      { route: 'GET /students/:id/remarks', studentId: 'ben', status: 403, times: 2 },
      { route: 'GET /me', status: 401 },
    );
    const outcomes = [];
    for (const route of [
      'asha/remarks',
      'ben/timetable',
      'ben/remarks',
      'ben/remarks',
      'ben/remarks',
    ]) {
      outcomes.push(await mother.outcome('GET', `/students/${route}`));
    }
    expect(outcomes).toEqual(['200', '200', '403 access_denied', '403 access_denied', '200']);
    expect(await mother.outcome('GET', '/me')).toBe('401 unauthenticated');
  });

  it("with `*` hit all the app's routes, but not the web build or the school, until cleared", async () => {
    const { mother, nobody, school, setFaults } = await faultyServer();
    await setFaults({ route: '*', status: 500 });
    expect(await mother.outcome('GET', '/me')).toBe('500 server_error');
    expect(await nobody.outcome('GET', '/diary', undefined, { accept: 'text/html' })).toBe('200');
    expect(await school.outcome('GET', '/school/requests')).toBe('200');
    await nobody.call('DELETE', '/stand-in/faults');
    expect(await mother.outcome('GET', '/me')).toBe('200');
  });

  it('hold an answer back without keeping the server from closing', async () => {
    const { app, mother, setFaults } = await faultyServer();
    await setFaults({ route: 'GET /me', delayMs: 600_000 });
    const late = mother.outcome('GET', '/me');
    expect(
      await Promise.race([late, mother.get('/students/asha/remarks').then(() => 'overtaken')]),
    ).toBe('overtaken');
    await app.close();
    expect(await late).toBe('200');
  });

  it('must name a real route', async () => {
    const { setFaults } = await faultyServer();
    expect(await setFaults({ route: 'GET /students/asha/diary', status: 500 })).toBe('400 invalid');
  });

  it("and the school's routes answer only on loopback", async () => {
    const { mother, school, nobody } = await faultyServer();
    const afar = [
      undefined,
      { 'x-forwarded-for': '127.0.0.1' },
      { remoteAddress: '192.0.2.9' },
    ] as const;
    expect(await nobody.outcome('DELETE', '/stand-in/faults', ...afar)).toBe('404 not_found');
    expect(await school.outcome('GET', '/school/requests', ...afar)).toBe('404 not_found');
    expect(await mother.outcome('GET', '/me', ...afar)).toBe('200');
  });
});
