import type { Tables } from '../../db/tables';
import { instant, MINUTE_MS } from '../../db/time';
import { ApiError } from '../../http/api-error';
import type { Services } from '../../http/services';
import { newSecret } from '../secrets';

const FLOW_MS = 10 * MINUTE_MS;

/** One trip to Google and back. It is in the database, so any server can serve the next step. */
export type Flow = Tables['googleFlows'];

export function beginFlow(
  { db, now }: Services,
  asked: Pick<Flow, 'state' | 'challenge' | 'returnTo'>,
): Promise<Flow> {
  const expiresAt = instant(now(), FLOW_MS);
  return db.write((sql) =>
    sql
      .insertInto('googleFlows')
      .values({ ...asked, nonce: newSecret(), expiresAt })
      // A browser may load the same start address twice. Nobody else can take its state over.
      .onConflict((conflict) =>
        conflict
          .column('state')
          .doUpdateSet({ expiresAt })
          .where('googleFlows.challenge', '=', asked.challenge)
          .where('googleFlows.returnTo', '=', asked.returnTo),
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => new ApiError('invalid', 'This state is already in use.')),
  );
}

export function findFlow({ db, now }: Services, state: string): Promise<Flow | undefined> {
  return db.reader
    .selectFrom('googleFlows')
    .selectAll()
    .where('state', '=', state)
    .where('expiresAt', '>', instant(now()))
    .executeTakeFirst();
}

/** True only the first time, which is what stops a token being replayed. */
export async function spendNonce({ db, now }: Services, nonce: string): Promise<boolean> {
  const spent = await db.write((sql) =>
    sql
      .deleteFrom('googleFlows')
      .where('nonce', '=', nonce)
      .where('expiresAt', '>', instant(now()))
      .returning('state')
      .execute(),
  );
  return spent.length > 0;
}
