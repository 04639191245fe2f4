import type { FastifyInstance, InjectOptions } from 'fastify';
import { expect, onTestFinished } from 'vitest';

import { lessonsOn } from '@/core/schedule/lessons';

import { buildApp } from '../app';
import type { AppOptions } from '../app';
import { enrolSchool } from '../auth/school-keys';
import { startSession } from '../auth/sessions';
import { openDatabase } from '../db/open';
import type { DatabaseSource } from '../db/open';
import { loadRecords } from '../records/load';
import type { LoadOptions } from '../records/load';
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
    /** The message that a document must be refused with. */
    async refusal(document: any, query = 'partial=true'): Promise<string> {
      const { status, body } = await call('PUT', `/school/records?${query}`, document);
      expect(status, JSON.stringify(document)).toBe(400);
      return body.message;
    },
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

    /** Loads into Oak School with what only the command can say of its files. */
    loadFiles: (document: any, loadOptions: LoadOptions) =>
      loadRecords(db, 'oak', document, { now: () => time, omitted: 'stay', ...loadOptions }),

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

export async function childrenOf(client: Client): Promise<string[]> {
  return (await client.get('/me')).students.map((student: any) => student.id);
}

/** A date's lessons as the app would work them out. */
export async function lessonsSeen(client: Client, studentId: string, date: string) {
  const { school } = await client.get('/me');
  return lessonsOn(
    { school, timetable: await client.get(`/students/${studentId}/timetable`) },
    date,
  );
}

export async function subjectsSeen(client: Client, studentId: string, date: string) {
  return (await lessonsSeen(client, studentId, date)).map((lesson) => lesson.subject);
}

export function notesIn({ notes }: any): string {
  return notes.map((note: any) => note.cause).join('\n');
}

/** The lists that a load changed, such as `{ slots: '+1 ~0 -0' }`. */
export function changesIn({ counts }: any): Record<string, string> {
  const described = Object.entries<any>(counts).map(([list, { added, changed, removed }]) => [
    list,
    `+${added} ~${changed} -${removed}`,
  ]);
  return Object.fromEntries(described.filter(([, text]) => text !== '+0 ~0 -0'));
}
