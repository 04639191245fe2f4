// A browser has no keychain. The server's content security policy keeps other scripts out.
const KEY = 'access-token';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function saveToken(token: string): Promise<void> {
  localStorage.setItem(KEY, token);
}

export async function eraseToken(): Promise<void> {
  localStorage.removeItem(KEY);
}
