import { expect, it } from 'vitest';

import { accessOf } from '../http/authentication';
import { DRAFT, PASSWORD, remark, schoolRecords } from '../testing/school';
import { oakServer } from '../testing/server';
import type { Client } from '../testing/server';

// Every check here walks the application's own route table, so a new route is tried unasked.
async function setUp() {
  const routes: { method: string; url: string; access: string; name: string }[] = [];
  const server = await oakServer({
    prepare: (app) =>
      app.addHook('onRoute', ({ method, url, config }) => {
        routes.push({
          method: String(method),
          url,
          access: accessOf(config),
          name: `${method} ${url}`,
        });
      }),
  });
  const newRequest = async () =>
    (await (await server.sessionOf('mother')).post('/students/asha/requests', DRAFT)).id;
  let requestId = await newRequest();

  /** Calls a route, with a sound body, about something of the mother's. */
  function attempt(client: Client, { method, url }: (typeof routes)[number]) {
    const ids: Record<string, string> = { students: 'asha', remarks: 'r1', requests: requestId };
    const path = url.replace(/(\w+)\/:id/, (_match, kind) => `${kind}/${ids[kind]}`);
    expect(path).not.toMatch(/:|undefined/);
    const body =
      method === 'POST'
        ? {
            ...DRAFT,
            body: 'Hello',
            token: 'phone',
            platform: 'ios',
            current: PASSWORD,
            next: 'a new password',
          }
        : undefined;
    const query = method === 'GET' ? '?date=2027-01-11' : '';
    return client.call(method, path + query, method === 'PUT' ? {} : body);
  }

  const withId = routes.filter(({ url }) => url.includes(':'));
  return {
    ...server,
    routes,
    withId,
    attempt,
    renew: async () => (requestId = await newRequest()),
  };
}

it('has only these public routes, and none of the stand-in', async () => {
  const { routes, nobody } = await setUp();
  expect(
    routes
      .filter(({ access }) => access === 'public')
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'GET /auth/google/callback',
    'GET /auth/google/start',
    'GET /health',
    'GET /openapi.json',
    'HEAD /health',
    'POST /auth/google',
    'POST /auth/google/exchange',
    'POST /auth/password',
    'POST /auth/revoke',
  ]);
  expect(
    routes.filter(({ url, access }) => url.startsWith('/school/') !== (access === 'schoolKey')),
  ).toEqual([]);
  expect(routes.filter(({ url }) => url.includes('stand-in'))).toEqual([]);
  expect(await nobody.outcome('PUT', '/stand-in/faults', { faults: [] })).toBe('404 not_found');
});

it('lets the right caller through, so that the refusals below are about the caller', async () => {
  const { routes, attempt, renew, school, sessionOf } = await setUp();
  for (const route of routes.filter(({ access }) => access !== 'public')) {
    await renew();
    const client = route.access === 'session' ? await sessionOf('mother') : school;
    expect((await attempt(client, route)).status, route.name).toBeLessThan(300);
  }
});

it('refuses nobody, a made-up secret, a key for a token and a token for a key', async () => {
  const { routes, attempt, nobody, client, school, mother } = await setUp();
  for (const route of routes.filter(({ access }) => access !== 'public')) {
    for (const caller of [
      nobody,
      client('key-oak'),
      route.access === 'session' ? school : mother,
    ]) {
      expect((await attempt(caller, route)).outcome, route.name).toBe('401 unauthenticated');
    }
  }
});

it('refuses another family, and the author once she is unlinked', async () => {
  const { withId, attempt, sessionOf, school, mother } = await setUp();
  const neighbour = await sessionOf('neighbour');
  await school.load({ deleted: { links: [{ accountId: 'mother', studentId: 'asha' }] } });
  for (const route of withId.filter(({ access }) => access === 'session')) {
    const refusal = route.url.startsWith('/students/') ? '403 access_denied' : '404 not_found';
    for (const caller of [neighbour, mother])
      expect((await attempt(caller, route)).outcome, route.name).toBe(refusal);
  }
  expect((await neighbour.call('GET', '/students/asha/remarks')).body).toEqual(
    (await neighbour.call('GET', '/students/nobody/remarks')).body,
  );
});

it("keeps a parent's request from the child", async () => {
  const { routes, attempt, sessionOf } = await setUp();
  for (const route of routes
    .filter(({ access }) => access === 'session')
    .sort((a, b) => a.name.localeCompare(b.name))) {
    const { outcome, body } = await attempt(await sessionOf('pupil'), route);
    if (route.url.startsWith('/requests/')) expect(outcome, route.name).toBe('404 not_found');
    expect(JSON.stringify(body), route.name).not.toContain('mother');
  }
});

it('shows and changes nothing for another school that has the same ids', async () => {
  const { routes, attempt, enrol, sessionOf, mother } = await setUp();
  const elm = await enrol('elm', {
    ...schoolRecords('elm'),
    slots: [],
    entries: [],
    holidays: [],
    attendance: [],
    remarks: [remark({ text: 'Elm', teacherId: null })],
  });
  const state = () =>
    Promise.all(['/me', '/events', '/students/asha/diary/months'].map(mother.get));
  const before = await state();
  const ofOak = /oak|Fractions|Mathematics|Republic|"late"|Careful|Progress/;

  for (const route of routes.filter(({ access }) => access !== 'public')) {
    // The mother's reads first, so that a cache shared between schools would show.
    if (route.method === 'GET' && route.access === 'session') await attempt(mother, route);
    const { outcome, body } = await attempt(
      route.access === 'session' ? await sessionOf('mother', 'elm') : elm,
      route,
    );
    if (route.url.includes('/requests/:id')) expect(outcome, route.name).toBe('404 not_found');
    expect(JSON.stringify(body), route.name).not.toMatch(ofOak);
  }
  await elm.load({
    deleted: {
      students: ['asha'],
      accounts: ['mother'],
      teachers: ['rao'],
      slots: ['mon-1'],
      entries: ['e1'],
    },
  });
  expect(await state()).toEqual(before);
});

it('describes every route in OpenAPI, with who may call it', async () => {
  const { routes, nobody } = await setUp();
  const { paths } = await nobody.get('/openapi.json');
  for (const { method, url, access, name } of routes.filter(({ method }) => method !== 'HEAD')) {
    expect(paths[url.replace(':id', '{id}')][method.toLowerCase()], name).toMatchObject({
      summary: expect.any(String),
      security: access === 'public' ? [] : [{ [access]: [] }],
    });
  }
});
