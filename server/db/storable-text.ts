import { z } from 'zod';

/** PostgreSQL refuses NUL, and neither database gives half a surrogate pair back unchanged. */
export function isStorable(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

export const UNSTORABLE = 'Must not hold a NUL character or broken Unicode';

export const storableText = z.string().refine(isStorable, UNSTORABLE);
