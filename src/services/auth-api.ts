import type { Profile, SignIn } from '@/core/api/profile';

import { call } from './client';

export function signInWithPassword(email: string, password: string): Promise<SignIn> {
  return call({ method: 'POST', url: '/auth/password', data: { email: email.trim(), password } });
}

export function fetchProfile(): Promise<Profile> {
  return call({ url: '/me' });
}

export function revokeSession(): Promise<void> {
  return call({ method: 'POST', url: '/auth/sign-out' });
}

export function revokeByHash(tokenHash: string): Promise<void> {
  return call({ method: 'POST', url: '/auth/revoke', data: { tokenHash } });
}

export function changePassword(data: { current: string; next: string }): Promise<void> {
  return call({ method: 'POST', url: '/auth/password/change', data });
}
