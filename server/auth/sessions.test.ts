import { hash } from 'node:crypto';

import { expect, it } from 'vitest';

import { oakServer } from '../testing/server';

it("a token's hash ends that one session, and opens nothing", async () => {
  const { mother, nobody, client, sessionOf } = await oakServer();
  const tablet = await sessionOf('mother');
  const tokenHash = hash('sha256', mother.token!);
  const revoke = () => nobody.outcome('POST', '/auth/revoke', { tokenHash });

  expect(await client(tokenHash).outcome('GET', '/me')).toBe('401 unauthenticated');
  expect(await mother.outcome('GET', '/me')).toBe('200');
  expect([await revoke(), await revoke()]).toEqual(['204', '204']);
  expect(await mother.outcome('GET', '/me')).toBe('401 unauthenticated');
  expect(await tablet.outcome('GET', '/me')).toBe('200');
});
