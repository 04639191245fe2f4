import { expect, it } from 'vitest';

import { MINUTE_MS } from '../db/time';
import { PASSWORD } from '../testing/school';
import { oakServer } from '../testing/server';
import type { Client } from '../testing/server';

const MOTHER = 'mother@oak.example';
const NEXT = 'only we know this';

function change(client: Client, current = PASSWORD, next = NEXT) {
  return client.outcome('POST', '/auth/password/change', { current, next });
}

it("replaces the password, and ends the account's other sessions and no one else's", async () => {
  const { mother, sessionOf, signIn, enrol } = await oakServer();
  await enrol('elm');
  const others = [sessionOf('mother'), sessionOf('neighbour'), sessionOf('mother', 'elm')];
  const sessions = [mother, ...(await Promise.all(others))];

  expect(await change(mother)).toBe('204');
  expect(await Promise.all(sessions.map((client) => client.outcome('GET', '/me')))).toEqual([
    '200',
    '401 unauthenticated',
    '200',
    '200',
  ]);
  expect((await signIn(MOTHER)).outcome).toBe('401 wrong_password');
  expect((await signIn(MOTHER, NEXT)).outcome).toBe('200');
  expect((await signIn('mother@elm.example')).outcome).toBe('200');
});

it('changes nothing for a wrong current password or an unfit new one', async () => {
  const { mother, sessionOf, signIn } = await oakServer();
  const tablet = await sessionOf('mother');
  expect(await change(mother, 'a guess')).toBe('403 wrong_current_password');
  expect(await change(await sessionOf('pupil'))).toBe('403 wrong_current_password');
  for (const next of ['7 chars', 'x'.repeat(257), PASSWORD])
    expect(await change(mother, PASSWORD, next)).toBe('400 invalid');

  expect(await tablet.outcome('GET', '/me')).toBe('200');
  expect((await signIn(MOTHER)).outcome).toBe('200');
});

it('allows ten wrong guesses in 15 minutes, also in a burst', async () => {
  const { mother, advance } = await oakServer();
  const outcomes = await Promise.all(Array.from({ length: 12 }, () => change(mother, 'a guess')));
  expect(outcomes.filter((outcome) => outcome === '429 too_many')).toHaveLength(2);
  expect(await change(mother)).toBe('429 too_many');
  advance(15 * MINUTE_MS);
  expect(await change(mother)).toBe('204');
});

it('lets one of two changes at once win', async () => {
  const { mother, sessionOf } = await oakServer();
  const tablet = await sessionOf('mother');
  const outcomes = await Promise.all([change(mother), change(tablet, PASSWORD, 'another one')]);
  expect(outcomes.filter((outcome) => outcome === '204')).toHaveLength(1);
});
