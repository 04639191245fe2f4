import { onChangeInOtherTab } from './other-tabs';

// A browser has no keychain. The server's content security policy keeps other scripts out.
const KEY = 'access-token';

// Signing out in one tab leaves no other showing the children.
onChangeInOtherTab(KEY, (before) => before && location.replace('/'));

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function saveToken(token: string): Promise<void> {
  localStorage.setItem(KEY, token);
}

export async function eraseToken(): Promise<void> {
  localStorage.removeItem(KEY);
}
