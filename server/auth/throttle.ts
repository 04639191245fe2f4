import { keyOf } from '@/core/collections';

import { instant, MINUTE_MS } from '../db/time';
import { TooManyError } from '../http/api-error';
import type { Services } from '../http/services';
import { digest } from './secrets';

const WINDOW_MS = 15 * MINUTE_MS;
// An address alone is never throttled: a whole school may be behind it.
const TRIES_FROM_ONE_ADDRESS = 10;
const TRIES_FROM_ALL_ADDRESSES = 100;

export type Attempt = { email: string; address: string };

function limitsOn({ email, address }: Attempt): { key: string; tries: number }[] {
  return [
    { key: digest(keyOf(email, address)), tries: TRIES_FROM_ONE_ADDRESS },
    { key: digest(email), tries: TRIES_FROM_ALL_ADDRESSES },
  ];
}

/** Counts the attempt before its password is checked, so that a burst gets no extra tries. */
export async function countAttempt({ db, now: clock }: Services, attempt: Attempt): Promise<void> {
  const now = clock();
  await db.write(async (sql) => {
    for (const { key, tries } of limitsOn(attempt)) {
      await sql
        .deleteFrom('signInAttempts')
        .where('key', '=', key)
        .where('expiresAt', '<=', instant(now))
        .execute();
      const { count, expiresAt } = await sql
        .insertInto('signInAttempts')
        .values({ key, count: 1, expiresAt: instant(now, WINDOW_MS) })
        .onConflict((conflict) =>
          conflict
            .column('key')
            .doUpdateSet((eb) => ({ count: eb('signInAttempts.count', '+', 1) })),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
      if (count > tries) throw new TooManyError(now, expiresAt);
    }
  });
}

export async function forgetAttempts({ db }: Services, attempt: Attempt): Promise<void> {
  await db.write(async (sql) => {
    // One at a time and in the order of `countAttempt`, so that the two cannot deadlock.
    for (const { key } of limitsOn(attempt)) {
      await sql.deleteFrom('signInAttempts').where('key', '=', key).execute();
    }
  });
}
