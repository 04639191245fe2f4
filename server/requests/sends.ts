import { randomUUID } from 'node:crypto';

import type { OwnRequest } from '@/core/api/requests';
import { keyOf } from '@/core/collections';

import { digest } from '../auth/secrets';
import type { SchoolScope } from '../db/tables';
import { HOUR_MS, instant } from '../db/time';
import { TooManyError } from '../http/api-error';
import { requireThread } from './threads';

const MESSAGES_AN_HOUR = 60;
/** No account has the empty id. */
export const STAFF = '';

type Sending = {
  /** An account's id, or `STAFF`. */
  sender: string;
  /** The student or request written to. A key counts only for that one. */
  target: string;
  idempotencyKey: string | undefined;
  now: Date;
};

async function checkQuota({ sql, schoolId }: SchoolScope, { sender, now }: Sending): Promise<void> {
  const lastHour = await sql
    .selectFrom('sends')
    .select('createdAt')
    .where('schoolId', '=', schoolId)
    .where('sender', '=', sender)
    .where('createdAt', '>', instant(now, -HOUR_MS))
    .orderBy('createdAt', 'desc')
    .execute();
  const oldest = lastHour[MESSAGES_AN_HOUR - 1];
  if (oldest) {
    throw new TooManyError(
      now,
      instant(oldest.createdAt, HOUR_MS),
      'Too many messages. Try again later.',
    );
  }
}

/**
 * Runs `send`, which returns the request's id, unless the key has been seen. The school's lock is
 * held, so a retry that races the first attempt finds it done.
 */
export async function sendOnce(
  scope: SchoolScope,
  sending: Sending,
  send: () => Promise<string>,
): Promise<OwnRequest> {
  const { sql, schoolId } = scope;
  const { sender, target, idempotencyKey = randomUUID(), now } = sending;
  const identity = { schoolId, sender, key: digest(keyOf(target, idempotencyKey)) };

  const earlier = await sql
    .selectFrom('sends')
    .select('requestId')
    .where((eb) => eb.and(identity))
    .executeTakeFirst();
  if (earlier) return requireThread(scope, earlier.requestId);

  if (sender !== STAFF) await checkQuota(scope, sending);
  const requestId = await send();
  await sql
    .insertInto('sends')
    .values({ ...identity, requestId, createdAt: instant(now) })
    .execute();
  return requireThread(scope, requestId);
}
