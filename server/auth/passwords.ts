import { hash, verify } from '@node-rs/argon2';

import { newSecret } from './secrets';

// The library's algorithm is Argon2id unless told otherwise.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they encode an accented letter.
function normalised(password: string): string {
  return password.normalize('NFC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalised(password), COST);
}

/** With no hash it does the same work, so that timing does not tell which emails have an account. */
export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalised(password));
  await hashPassword(newSecret());
  return false;
}
