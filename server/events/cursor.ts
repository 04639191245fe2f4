import { z } from 'zod';

import type { Caller } from '../auth/caller';

/**
 * A transaction's number, and the time of the account's last event up to it. A database restored
 * from a backup uses the numbers again, and the time shows that it has.
 */
export type EventCursor = { sequence: number; time?: number };

export const eventCursorSchema = z
  .string()
  .regex(/^1?\d{1,9}(\.\d{1,14})?$/, 'Use a cursor from an earlier answer')
  .transform((text): EventCursor => {
    const [sequence = 0, time] = text.split('.').map(Number);
    return { sequence, time };
  });

/** The cursor that follows the account's events up to that transaction. */
export async function cursorAt(
  { sql, schoolId, accountId }: Caller,
  sequence: number,
): Promise<Required<EventCursor>> {
  const last = await sql
    .selectFrom('events')
    .select('createdAt')
    .where('schoolId', '=', schoolId)
    .where('accountId', '=', accountId)
    .where('sequence', '<=', sequence)
    .orderBy('sequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { sequence, time: last ? Date.parse(last.createdAt) : 0 };
}
