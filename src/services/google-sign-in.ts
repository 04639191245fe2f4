import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { SignIn } from '@/core/api/profile';

import { call } from './client';
import { Failure, failureCode } from './failure';
import { randomId } from './random';
import { serverAddress } from './server-address';

export const GOOGLE_RETURN_PATH = 'signed-in';

export type GoogleAttempt = { state: string; verifier: string; challenge: string };

/** Made ahead of the tap, because a browser opens a popup only straight from one. */
export async function prepareGoogleAttempt(): Promise<GoogleAttempt> {
  const verifier = randomId();
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  const challenge = base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
  return { state: randomId(), verifier, challenge };
}

const unfinished = (): Failure =>
  new Failure('invalid', "Google sign-in didn't finish. Try again.");

/** Resolves to null when the user closes the browser or declines. */
export async function signInWithGoogle(attempt: GoogleAttempt): Promise<SignIn | null> {
  const { state, verifier, challenge } = attempt;
  const returnTo = createURL(GOOGLE_RETURN_PATH);
  const query = new URLSearchParams({ state, challenge, returnTo });
  const result = await openAuthSessionAsync(
    `${serverAddress}/auth/google/start?${query}`,
    returnTo,
    {
      // A shared phone must not keep the last person's Google sign-in.
      preferEphemeralSession: true,
    },
  );
  if (result.type !== 'success') return null;

  const answer = new URL(result.url).searchParams;
  const code = answer.get('code');
  if (answer.get('error') === 'access_denied') return null;
  if (answer.get('error') === 'google_not_configured') throw new Failure('google_not_configured');
  if (answer.get('state') !== state || !code) throw unfinished();

  try {
    const { idToken } = await call<{ idToken: string }>({
      method: 'POST',
      url: '/auth/google/exchange',
      data: { code, state, verifier },
    });
    return await call({ method: 'POST', url: '/auth/google', data: { idToken } });
  } catch (error) {
    // Here it means a stale code or token, and not a session that ended.
    throw failureCode(error) === 'unauthenticated' ? unfinished() : error;
  }
}
