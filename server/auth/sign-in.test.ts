import { describe, expect, it, vi } from 'vitest';

import { signInSchema } from '@/core/api/profile';

import { DAY_MS, MINUTE_MS } from '../db/time';
import { account, OAK, PASSWORD } from '../testing/school';
import { oakServer } from '../testing/server';
import { enrolSchool, replaceSchoolKey } from './school-keys';

const MOTHER = 'mother@oak.example';

describe('signing in with a password', () => {
  it('answers a token and the profile, whatever the case and outer spaces of the email', async () => {
    const { signIn, client } = await oakServer();
    const { accessToken, profile } = signInSchema.parse(
      (await signIn('  Mother@OAK.example ')).body,
    );
    expect(profile.students.map(({ id }) => id)).toEqual(['asha', 'ben']);
    expect(await client(accessToken).get('/me')).toEqual(profile);
  });

  it('gives one answer to a wrong password, an unknown email and an account with no password', async () => {
    const { signIn } = await oakServer();
    const wrong = await signIn(MOTHER, 'not the password');
    expect(wrong.outcome).toBe('401 wrong_password');
    expect((await signIn('nobody@oak.example')).body).toEqual(wrong.body);
    expect((await signIn('pupil@oak.example')).body).toEqual(wrong.body);
  });

  it('refuses an account that the school has withdrawn, also on its next request', async () => {
    const { signIn, mother, db } = await oakServer();
    await db.writeSchool('oak', ({ sql }) =>
      sql.updateTable('accounts').set({ withdrawn: 1 }).execute(),
    );
    expect((await signIn(MOTHER)).outcome).toBe('403 account_disabled');
    expect(await mother.outcome('GET', '/me')).toBe('403 account_disabled');
  });

  it.each([
    ['403 account_disabled', { accounts: [account('mother', { disabled: true })] }],
    ['403 school_inactive', { school: { ...OAK, active: false } }],
  ])(
    'tells %s only to someone with the password, and on the next request',
    async (outcome, change) => {
      const { signIn, school, mother } = await oakServer();
      await mother.get('/students/asha/timetable');
      await school.load(change);
      expect((await signIn(MOTHER, 'not the password')).outcome).toBe('401 wrong_password');
      expect((await signIn(MOTHER)).outcome).toBe(outcome);
      expect(await mother.outcome('GET', '/students/asha/timetable')).toBe(outcome);
    },
  );

  it('lets in an account with no students', async () => {
    const { signIn, school } = await oakServer();
    await school.load({ accounts: [account('alone', { password: 'cafe\u0301 au lait' })] });
    expect((await signIn('alone@oak.example', 'caf\u00e9 au lait')).body.profile.students).toEqual(
      [],
    );
  });

  it('stores only hashes of passwords, tokens and keys', async () => {
    const { db, mother, school } = await oakServer();
    const tables = ['accounts', 'sessions', 'schools'] as const;
    const stored = JSON.stringify(
      await Promise.all(tables.map((table) => db.reader.selectFrom(table).selectAll().execute())),
    );
    expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
    for (const secret of [PASSWORD, mother.token, school.token])
      expect(stored).not.toContain(secret);
  });
});

describe('throttling', () => {
  it('allows ten tries from one address, also in a burst, and more after 15 minutes', async () => {
    const { signIn, advance, school } = await oakServer();
    const burst = await Promise.all(
      Array.from({ length: 14 }, () => signIn(MOTHER, 'a wrong guess')),
    );
    expect(burst.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(await signIn(MOTHER)).toMatchObject({
      outcome: '429 too_many',
      headers: { 'retry-after': '900' },
    });

    await school.load({ accounts: [account('neighbour', { password: PASSWORD })] });
    expect((await signIn('neighbour@oak.example')).status).toBe(200);
    expect((await signIn(MOTHER, PASSWORD, { remoteAddress: '192.0.2.7' })).status).toBe(200);
    advance(15 * MINUTE_MS);
    expect((await signIn(MOTHER)).status).toBe(200);
  });

  it('allows a hundred tries from all addresses together', async () => {
    const { signIn } = await oakServer();
    const guesses = Array.from({ length: 102 }, (_, i) =>
      signIn(MOTHER, 'a wrong guess', { remoteAddress: `192.0.2.${i}` }),
    );
    expect((await Promise.all(guesses)).filter(({ status }) => status === 429)).toHaveLength(2);
  });

  it('does not count sign-ins that succeed', async () => {
    const { signIn } = await oakServer();
    for (let i = 0; i < 12; i++) expect((await signIn(MOTHER)).status).toBe(200);
  });

  it.each([
    [false, 429],
    [true, 401],
  ])('with trustProxy %s, answers a new X-Forwarded-For with %i', async (trustProxy, status) => {
    const { signIn } = await oakServer({ trustProxy });
    const guessFrom = (address: string) =>
      signIn(MOTHER, 'a wrong guess', { headers: { 'x-forwarded-for': address } });
    await Promise.all(Array.from({ length: 10 }, () => guessFrom('192.0.2.1')));
    expect((await guessFrom('192.0.2.2')).status).toBe(status);
  });
});

describe('a session', () => {
  it('ends on sign-out with its device, and leaves other sessions alone', async () => {
    const { db, mother, sessionOf } = await oakServer();
    const tablet = await sessionOf('mother');
    expect(await mother.outcome('POST', '/devices', { token: 'phone', platform: 'ios' })).toBe(
      '204',
    );
    await tablet.post('/devices', { token: 'tablet', platform: 'android' });
    await tablet.post('/devices', { token: 'tablet', platform: 'android' });

    expect(await mother.outcome('POST', '/auth/sign-out')).toBe('204');
    expect(await mother.outcome('GET', '/me')).toBe('401 unauthenticated');
    expect(await tablet.outcome('GET', '/me')).toBe('200');
    expect(await db.reader.selectFrom('devices').select('token').execute()).toEqual([
      { token: 'tablet' },
    ]);
  });

  it('lasts 90 days from its last use', async () => {
    const { db, mother, sessionOf, advance } = await oakServer();
    const unused = await sessionOf('mother');
    advance(89 * DAY_MS);
    await mother.get('/me');
    await vi.waitFor(async () => {
      expect(
        await db.reader.selectFrom('sessions').select('lastUsedAt').distinct().execute(),
      ).toHaveLength(2);
    });
    advance(2 * DAY_MS);
    expect(await mother.outcome('GET', '/me')).toBe('200');
    expect(await unused.outcome('GET', '/me')).toBe('401 unauthenticated');
  });

  it('ends when the password changes, but not when it is repeated or left out', async () => {
    const { mother, school, signIn } = await oakServer();
    await school.load({
      accounts: [account('mother', { password: PASSWORD, displayName: 'mother Nair' })],
    });
    await school.load({ accounts: [account('mother')] });
    expect(await mother.outcome('GET', '/me')).toBe('200');
    expect((await signIn(MOTHER)).status).toBe(200);

    await school.load({ accounts: [account('mother', { password: 'battery staple' })] });
    expect(await mother.outcome('GET', '/me')).toBe('401 unauthenticated');
    expect((await signIn(MOTHER)).status).toBe(401);
    expect((await signIn(MOTHER, 'battery staple')).status).toBe(200);
  });
});

describe("a school's key", () => {
  it('stops working when it is replaced', async () => {
    const { db, school, client } = await oakServer();
    const key = await replaceSchoolKey(db, 'oak');
    expect(await school.outcome('GET', '/school/requests')).toBe('401 unauthenticated');
    expect(await client(key).outcome('GET', '/school/requests')).toBe('200');
  });

  it('is given once, for a usable id', async () => {
    const { db } = await oakServer();
    await expect(enrolSchool(db, 'oak')).rejects.toThrow('already enrolled');
    await expect(enrolSchool(db, '')).rejects.toThrow("cannot be a school's id");
    await expect(replaceSchoolKey(db, 'elm')).rejects.toThrow('No school is enrolled');
  });
});
