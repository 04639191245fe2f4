import { getRandomValues } from 'expo-crypto';

/** 256 random bits, in hex. */
export function randomId(): string {
  const bytes = getRandomValues(new Uint8Array(32));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
