import type { InferResult, SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { idSchema } from '@/core/api/common';
import { remarkRequestSchema } from '@/core/api/requests';
import { idsOf } from '@/core/collections';

import type { SchoolScope, Tables } from '../db/tables';
import { instant } from '../db/time';
import { findThreads } from './threads';

// The last change given: its transaction, its request (one load can delete many) and its time.
export const feedCursorSchema = z
  .string()
  .regex(/^1?\d{1,9}(\.[0-9a-f-]{36}(\.\d{1,14})?)?$/, 'Use a cursor from an earlier answer');

export const requestFeedSchema = z.object({
  requests: z.array(remarkRequestSchema).describe('New or changed, the earliest change first.'),
  deleted: z.array(idSchema),
  cursor: z.string().describe('Pass it as `after` to get what follows.'),
  more: z.boolean().describe('Whether another page is ready now.'),
});

type Place = { sequence: number; id: string };
type Requests = SelectQueryBuilder<
  Tables,
  'requests',
  Pick<Tables['requests'], keyof Place | 'status' | 'updatedAt'>
>;

/** The requests on one side of a place in the feed, the nearest first. */
function requestsFrom({ sql, schoolId }: SchoolScope, side: '>' | '<=', place: Place): Requests {
  const order = side === '>' ? 'asc' : 'desc';
  return sql
    .selectFrom('requests')
    .select(['id', 'sequence', 'status', 'updatedAt'])
    .where('schoolId', '=', schoolId)
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('sequence', 'id'), side, tuple(place.sequence, place.id)),
    )
    .orderBy('sequence', order)
    .orderBy('id', order);
}

/**
 * A database restored from a backup uses its numbers again. That shows as a change which comes
 * before the cursor by number and after it by time, and then the time decides.
 */
async function requestsAfter(
  scope: SchoolScope,
  cursor: string,
  limit: number,
): Promise<InferResult<Requests>> {
  const [sequence, id = '', time] = cursor.split('.');
  const place = { sequence: Number(sequence), id };
  const seen = await requestsFrom(scope, '<=', place).limit(1).executeTakeFirst();
  const isRestored = seen && time && Date.parse(seen.updatedAt) > Number(time);
  const unseen = isRestored
    ? requestsFrom(scope, '>', { sequence: 0, id: '' }).where(
        'updatedAt',
        '>',
        instant(Number(time)),
      )
    : requestsFrom(scope, '>', place);
  return unseen.limit(limit).execute();
}

export async function readRequestFeed(
  scope: SchoolScope,
  { after, limit }: { after: string; limit: number },
): Promise<z.infer<typeof requestFeedSchema>> {
  const found = await requestsAfter(scope, after, limit + 1);
  const page = found.slice(0, limit);
  const last = page.at(-1);
  return {
    requests: last ? (await findThreads(scope, { ids: idsOf(page) })).reverse() : [],
    deleted: idsOf(page.filter((request) => request.status === 'deleted')),
    cursor: last ? `${last.sequence}.${last.id}.${Date.parse(last.updatedAt)}` : after,
    more: found.length > limit,
  };
}
