import { fileURLToPath } from 'node:url';

import type { TestContext } from 'vitest';

import { Installation } from './installation';

export const EXAMPLES = fileURLToPath(new URL('../../../examples', import.meta.url));
export const GRACE = { email: 'grace@family.example', password: 'example-password-1' };
export const DANIEL = { email: 'daniel@family.example', password: 'example-password-2' };
export const QUESTION = { recipientType: 'admin', subject: 'Trip', message: 'When is the trip?' };

const postgresUrl = process.env.TEST_DATABASE_URL;
export const DATABASES = [
  { name: 'SQLite', url: undefined },
  ...(postgresUrl ? [{ name: 'PostgreSQL', url: postgresUrl }] : []),
];

export async function install(test: TestContext, url?: string) {
  const installation = await Installation.create(url);
  test.onTestFinished(() => installation.remove());
  return installation;
}

/** An installation that holds the example school. */
export async function installOakfield(test: TestContext, url?: string) {
  const diary = await install(test, url);
  const key = await diary.succeed('enrol', 'oakfield');
  await diary.succeed('import', 'oakfield', `${EXAMPLES}/csv`);
  return { diary, key };
}

/** `route` is a method and a path, such as `GET /me`. */
export async function call(server: { url: string }, route: string, token?: string, body?: object) {
  const [method, path] = route.split(' ');
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : undefined };
}

export async function signIn(server: { url: string }, credentials: object): Promise<string> {
  const { status, body } = await call(server, 'POST /auth/password', undefined, credentials);
  if (status !== 200) throw new Error(`Sign-in answered ${status}`);
  return body.accessToken;
}
