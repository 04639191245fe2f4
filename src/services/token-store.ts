import * as SecureStore from 'expo-secure-store';

const KEY = 'access-token';
// The background poll reads it while the phone is locked. It never moves to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readToken(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function saveToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(KEY, token, OPTIONS);
}

export function eraseToken(): Promise<void> {
  return SecureStore.deleteItemAsync(KEY, OPTIONS);
}
