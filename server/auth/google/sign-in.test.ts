import { generateKeyPair, SignJWT, decodeJwt, decodeProtectedHeader, UnsecuredJWT } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../db/time';
import { account, OAK } from '../../testing/school';
import { emptyServer, oakServer } from '../../testing/server';
import type { Client } from '../../testing/server';
import { digest, newSecret } from '../secrets';

const APP = 'schooldiary://signed-in';
const PUBLIC_URL = 'https://diary.example';
const PUPIL = {
  sub: 'google-1',
  email: 'Pupil@oak.example',
  email_verified: true,
  hd: 'oak.example',
};

const provider = new OAuth2Server();
let nextClaims = {};

beforeAll(async () => {
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  provider.service.on('beforeTokenSigning', (token) => Object.assign(token.payload, nextClaims));
});
afterAll(() => provider.stop());

function settings() {
  return {
    publicUrl: PUBLIC_URL,
    google: { clientId: 'diary', clientSecret: 'secret', issuer: provider.issuer.url },
  };
}

function startUrl(returnTo: string, state = 'state', verifier = newSecret()) {
  return `/auth/google/start?${new URLSearchParams({ state, challenge: digest(verifier), returnTo })}`;
}

/** Goes to Google and back, as the browser does. */
async function visitGoogle(start: Client, finish = start) {
  const [state, verifier] = [newSecret(), newSecret()];
  const google = new URL(
    (await start.call('GET', startUrl(APP, state, verifier))).headers.location!,
  );
  const callback = new URL((await fetch(google, { redirect: 'manual' })).headers.get('location')!);
  const back = new URL(
    (await finish.call('GET', callback.pathname + callback.search)).headers.location!,
  );
  return { google, back, grant: { state, verifier, code: back.searchParams.get('code') } };
}

async function idTokenFor(client: Client, claims: object = {}): Promise<string> {
  const { grant } = await visitGoogle(client);
  nextClaims = { ...PUPIL, ...claims };
  return (await client.post('/auth/google/exchange', grant)).idToken;
}

async function signInAs(client: Client, claims: object = {}) {
  return client.call('POST', '/auth/google', { idToken: await idTokenFor(client, claims) });
}

describe('the browser flow', () => {
  it('signs a school account in, with each step on another server', async () => {
    const first = await oakServer(settings());
    const second = await emptyServer({ ...settings(), source: first.db.source });
    const { google, back, grant } = await visitGoogle(first.nobody, second.nobody);
    expect(Object.fromEntries(google.searchParams)).toMatchObject({
      redirect_uri: `${PUBLIC_URL}/auth/google/callback`,
      response_type: 'code',
      scope: 'openid email',
      prompt: 'select_account',
    });
    expect(back.href).toBe(`${APP}?code=${grant.code}&state=${grant.state}`);

    nextClaims = PUPIL;
    const { accessToken } = await second.nobody.post(
      '/auth/google',
      await first.nobody.post('/auth/google/exchange', grant),
    );
    expect((await first.client(accessToken).get('/me')).account.id).toBe('pupil');
  });

  it('returns only to the app and the web build', async () => {
    const { nobody } = await emptyServer(settings());
    expect(await nobody.outcome('GET', startUrl(`${PUBLIC_URL}/signed-in`))).toBe('302');
    for (const address of [
      'https://other.example/signed-in',
      `${PUBLIC_URL}.other.example/signed-in`,
      `${PUBLIC_URL}/signed-in/../x`,
      `${APP}?x=1`,
      'http://localhost:80/signed-in',
      'exp://192.0.2.1:8081/--/signed-in',
    ]) {
      expect(await nobody.outcome('GET', startUrl(address, newSecret())), address).toBe(
        '400 invalid',
      );
    }
  });

  it('gives no code to an address that only a forged Host header allowed', async () => {
    const { nobody } = await emptyServer({ ...settings(), publicUrl: undefined });
    await nobody.call('GET', startUrl('http://other.example/signed-in'), undefined, {
      host: 'other.example',
    });
    expect(await nobody.outcome('GET', '/auth/google/callback?state=state&code=c')).toBe(
      '400 invalid',
    );
  });

  it('passes a refusal back, lets nobody take over a state, and expires', async () => {
    const { nobody, advance } = await emptyServer(settings());
    const start = startUrl(APP);
    expect(await nobody.outcome('GET', start)).toBe('302');
    expect(await nobody.outcome('GET', start)).toBe('302');
    expect(await nobody.outcome('GET', startUrl(APP))).toBe('400 invalid');

    const refused = '/auth/google/callback?state=state&error=access_denied';
    expect((await nobody.call('GET', refused)).headers.location).toBe(
      `${APP}?error=access_denied&state=state`,
    );
    advance(10 * MINUTE_MS);
    expect(await nobody.outcome('GET', refused)).toBe('400 invalid');
  });

  it('trades a code once, and only with its verifier', async () => {
    const { nobody } = await emptyServer(settings());
    const { grant } = await visitGoogle(nobody);
    const exchange = (body: object) => nobody.outcome('POST', '/auth/google/exchange', body);
    expect(await exchange({ ...grant, verifier: newSecret() })).toBe('401 unauthenticated');
    expect(await exchange(grant)).toBe('200');
    expect(await exchange(grant)).toBe('401 unauthenticated');
  });

  it('goes back to the app when Google does not answer as it should', async () => {
    const google = { ...settings().google, issuer: `${provider.issuer.url}/missing` };
    const { nobody } = await emptyServer({ google });
    const { headers } = await nobody.call('GET', startUrl(APP));
    expect(headers.location).toBe(`${APP}?error=server_error&state=state`);
  });

  it('says so when no client is configured', async () => {
    const { nobody } = await emptyServer();
    expect((await nobody.call('GET', startUrl(APP))).headers.location).toBe(
      `${APP}?error=google_not_configured&state=state`,
    );
    const grant = { code: 'c', state: 's', verifier: newSecret() };
    for (const outcome of [
      await nobody.outcome('GET', '/auth/google/callback?state=s&code=c'),
      await nobody.outcome('POST', '/auth/google/exchange', grant),
      await nobody.outcome('POST', '/auth/google', { idToken: 'x' }),
    ]) {
      expect(outcome).toBe('400 google_not_configured');
    }
  });
});

describe('an ID token', () => {
  it.each([
    ['for another audience', { aud: 'another-app' }, '401 unauthenticated'],
    ['from another issuer', { iss: 'https://other.example' }, '401 unauthenticated'],
    ['that has expired', { exp: 1_000 }, '401 unauthenticated'],
    ['that never expires', { exp: undefined }, '401 unauthenticated'],
    ['with a nonce that is not ours', { nonce: 'made-up' }, '401 unauthenticated'],
    ['with an unverified email', { email_verified: false }, '401 unauthenticated'],
    ["with the school's address but no hd", { hd: undefined }, '403 unregistered_domain'],
    ['with an unknown hd', { hd: 'other.example' }, '403 unregistered_domain'],
    ["with another school's hd", { hd: 'elm.example' }, '403 unregistered_domain'],
    ['of a user with no account', { email: 'teacher@oak.example' }, '403 account_not_linked'],
  ])('%s is refused', async (_name, claims, outcome) => {
    const { nobody, enrol } = await oakServer(settings());
    await enrol('elm');
    expect((await signInAs(nobody, claims)).outcome).toBe(outcome);
  });

  it('is refused with a wrong signature or none, and works only once', async () => {
    const { nobody } = await oakServer(settings());
    const idToken = await idTokenFor(nobody);
    const forged = await new SignJWT(decodeJwt(idToken))
      .setProtectedHeader(decodeProtectedHeader(idToken) as any)
      .sign((await generateKeyPair('RS256')).privateKey);
    const present = (token: string) => nobody.outcome('POST', '/auth/google', { idToken: token });

    for (const bad of [forged, new UnsecuredJWT(decodeJwt(idToken)).encode(), 'nonsense']) {
      expect(await present(bad)).toBe('401 unauthenticated');
    }
    expect((await Promise.all([present(idToken), present(idToken)])).sort()).toEqual([
      '200',
      '401 unauthenticated',
    ]);
  });

  it("matches by email once and then by Google's id, until the school changes the email", async () => {
    const { nobody, school } = await oakServer(settings());
    await signInAs(nobody);
    await school.load({
      accounts: [account('pupil', { displayName: 'pupil Asha', authUid: 'google-2' })],
    });
    expect((await signInAs(nobody, { email: 'renamed@oak.example' })).body.profile.account.id).toBe(
      'pupil',
    );
    expect((await signInAs(nobody, { sub: 'google-2' })).outcome).toBe('403 account_not_linked');

    await school.load({ accounts: [account('pupil', { email: 'new@oak.example' })] });
    expect((await signInAs(nobody)).outcome).toBe('403 account_not_linked');
    expect((await signInAs(nobody, { sub: 'google-2', email: 'new@oak.example' })).status).toBe(
      200,
    );
  });

  it('does not get past a disabled account or an inactive school', async () => {
    const { nobody, school } = await oakServer(settings());
    await school.load({ school: { ...OAK, active: false } });
    expect((await signInAs(nobody)).outcome).toBe('403 school_inactive');
    await school.load({
      school: { ...OAK, active: true },
      accounts: [account('pupil', { disabled: true })],
    });
    expect((await signInAs(nobody)).outcome).toBe('403 account_disabled');
  });
});
