import type { SchoolEvent } from '@/core/api/events';

import { addRows } from '../db/bulk';
import type { SchoolWrite } from '../db/database';
import { instant } from '../db/time';

type WithoutId<Event> = Event extends unknown ? Omit<Event, 'id'> : never;
export type NewEvent = WithoutId<SchoolEvent>;
export type AddressedEvent = { accountId: string; event: NewEvent };

export function changed(studentId: string | null): NewEvent {
  return { kind: 'changed', studentId };
}

/** Call it once in a transaction: an event's id is its place there. */
export async function raiseEvents(
  write: SchoolWrite,
  now: Date,
  events: readonly AddressedEvent[],
): Promise<void> {
  const { schoolId, sequence } = write;
  const createdAt = instant(now);
  const rows = events.map(({ accountId, event }, position) => ({
    schoolId,
    sequence,
    position,
    accountId,
    // With the time, so that a database restored from a backup gives no id twice.
    event: JSON.stringify({ id: `${sequence}-${position}-${now.getTime()}`, ...event }),
    createdAt,
  }));
  await addRows(write, 'events', rows);
}
