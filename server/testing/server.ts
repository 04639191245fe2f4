import type { FastifyInstance, InjectOptions } from 'fastify';
import { expect, onTestFinished } from 'vitest';

import { buildApp } from '../app';
import type { AppOptions } from '../app';
import { enrolSchool } from '../auth/school-keys';
import { startSession } from '../auth/sessions';
import { openDatabase } from '../db/open';
import type { DatabaseSource } from '../db/open';
import { freshSource } from './database';
import { MONDAY_MORNING, PASSWORD, schoolRecords } from './school';

export type Client = ReturnType<typeof clientOf>;
export type TestServer = Awaited<ReturnType<typeof emptyServer>>;
type Options = Partial<AppOptions> & { source?: DatabaseSource };

function clientOf(app: FastifyInstance, token?: string) {
  async function call(
    method: string,
    url: string,
    payload?: any,
    headers = {},
    more: InjectOptions = {},
  ) {
    const response = await app.inject({
      method: method as InjectOptions['method'],
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
      ...more,
    });
    const isJson =
      response.headers['content-type']?.includes('json') && !response.headers['content-encoding'];
    const body = isJson && response.body ? response.json() : response.body;
    const { statusCode: status } = response;
    const outcome = body.code ? `${status} ${body.code}` : String(status);
    return { status, body, outcome, headers: response.headers, bytes: response.rawPayload };
  }

  /** The body of a call that must succeed. */
  async function ok(method: string, url: string, payload?: any, headers = {}) {
    const { status, body } = await call(method, url, payload, headers);
    expect(status, JSON.stringify(body)).toBeLessThan(300);
    return body;
  }

  return {
    token,
    call,
    /** The status and, if there is one, the error's code. */
    outcome: async (...args: Parameters<typeof call>) => (await call(...args)).outcome,
    get: (url: string) => ok('GET', url),
    post: (url: string, payload?: any, headers = {}) => ok('POST', url, payload, headers),
    /** Partial unless told otherwise: in so small a school, one row looks like a full list. */
    load: (document: any, query = 'partial=true') =>
      ok('PUT', `/school/records?${query}`, document),
  };
}

/** The real application, with a clock that the test moves. It closes when the test ends. */
export async function emptyServer({ source, ...options }: Options = {}) {
  let time = new Date(MONDAY_MORNING);
  const db = await openDatabase(source ?? (await freshSource()));
  const app = await buildApp({ db, now: () => time, ...options });
  onTestFinished(async () => {
    await app.close();
    await db.close();
  });

  const client = (token?: string) => clientOf(app, token);
  return {
    app,
    db,
    client,
    nobody: client(),
    setTime: (to: string | number) => void (time = new Date(to)),
    advance: (ms: number) => void (time = new Date(time.getTime() + ms)),
    signIn: (email: string, password = PASSWORD, more: InjectOptions = {}) =>
      client().call('POST', '/auth/password', { email, password }, {}, more),

    /** Skips the password, which is slow on purpose. */
    async sessionOf(accountId: string, schoolId = 'oak') {
      return client(
        await db.writeSchool(schoolId, (write) => startSession(write, accountId, time)),
      );
    },

    async enrol(id: string, records: any = schoolRecords(id)) {
      const school = client(await enrolSchool(db, id));
      if (records) await school.load(records);
      return school;
    },
  };
}

/** A server that holds Oak School, with the mother signed in. */
export async function oakServer(options: Options = {}) {
  const server = await emptyServer(options);
  const school = await server.enrol('oak');
  return { ...server, school, mother: await server.sessionOf('mother') };
}

/** Returns a function that gives the events raised since it was last called. */
export async function followEvents(client: Client) {
  let { cursor } = await client.get('/events');
  return async () => {
    const page = await client.get(`/events?after=${cursor}`);
    cursor = page.cursor;
    return page.events.map(({ id, ...event }: any) => event);
  };
}

export async function entryIds(
  client: Client,
  studentId: string,
  query: string,
): Promise<string[]> {
  const { entries } = await client.get(`/students/${studentId}/diary?${query}`);
  return entries.map((entry: any) => entry.id);
}

/** The lists that a load changed, such as `{ slots: '+1 ~0 -0' }`. */
export function changesIn({ counts }: any): Record<string, string> {
  const described = Object.entries<any>(counts).map(([list, { added, changed, removed }]) => [
    list,
    `+${added} ~${changed} -${removed}`,
  ]);
  return Object.fromEntries(described.filter(([, text]) => text !== '+0 ~0 -0'));
}
