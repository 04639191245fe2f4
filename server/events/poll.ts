import type { EventPage, SchoolEvent } from '@/core/api/events';
import { idsOf } from '@/core/collections';

import { visibleStudents } from '../auth/access';
import type { Caller } from '../auth/caller';
import { authenticate } from '../auth/sessions';
import { instant } from '../db/time';
import type { Services } from '../http/services';
import { cursorAt } from './cursor';
import type { EventCursor } from './cursor';
import type { EventWatcher } from './watcher';

/** One `changed` for a student says as much as ten. */
function withoutRepeats(events: SchoolEvent[]): SchoolEvent[] {
  const lastChanges = new Map(
    events.filter(({ kind }) => kind === 'changed').map((event) => [event.studentId, event]),
  );
  return events.filter(
    (event) => event.kind !== 'changed' || lastChanges.get(event.studentId) === event,
  );
}

/** Up to the caller's `sequence`, which is therefore the cursor that follows them. */
async function eventsAfter(
  caller: Caller,
  { sequence, time }: EventCursor,
): Promise<SchoolEvent[]> {
  const isRestored = time !== undefined && (await cursorAt(caller, sequence)).time > time;
  if (sequence >= caller.sequence && !isRestored) return [];
  const rows = await caller.sql
    .selectFrom('events')
    .select('event')
    .where('schoolId', '=', caller.schoolId)
    .where('accountId', '=', caller.accountId)
    .where('sequence', '<=', caller.sequence)
    .where((eb) =>
      isRestored ? eb('createdAt', '>', instant(time)) : eb('sequence', '>', sequence),
    )
    .orderBy('sequence')
    .orderBy('position')
    .execute();
  const visible = new Set([null, ...idsOf(await visibleStudents(caller))]);
  const events = rows.map((row) => JSON.parse(row.event) as SchoolEvent);
  return withoutRepeats(events.filter((event) => visible.has(event.studentId)));
}

/** Answers as soon as there are events after the cursor, or when `over` aborts. */
export async function pollEvents(
  services: Services,
  watcher: EventWatcher,
  { caller, after, over }: { caller: Caller; after: EventCursor | undefined; over: AbortSignal },
): Promise<EventPage> {
  const current = await cursorAt(caller, caller.sequence);
  const cursor = `${current.sequence}.${current.time}`;
  if (!after) return { events: [], cursor };

  const events = await eventsAfter(caller, after);
  if (events.length > 0 || !(await watcher.wait(caller, over))) return { events, cursor };
  const woken = await authenticate(services, caller.tokenHash);
  return pollEvents(services, watcher, { caller: woken, after: current, over });
}
