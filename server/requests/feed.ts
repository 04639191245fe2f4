import { z } from 'zod';

import { idSchema } from '@/core/api/common';
import { remarkRequestSchema } from '@/core/api/requests';
import { idsOf } from '@/core/collections';

import type { SchoolScope } from '../db/tables';
import { findThreads } from './threads';

// One load can delete many requests under one sequence number, so the cursor also holds an id.
export const feedCursorSchema = z
  .string()
  .regex(/^\d{1,9}(\.[0-9a-f-]{36})?$/, 'Use a cursor from an earlier answer');

export const requestFeedSchema = z.object({
  requests: z.array(remarkRequestSchema).describe('New or changed, the earliest change first.'),
  deleted: z.array(idSchema),
  cursor: z.string().describe('Pass it as `after` to get what follows.'),
  more: z.boolean().describe('Whether another page is ready now.'),
});

export async function readRequestFeed(
  scope: SchoolScope,
  { after, limit }: { after: string; limit: number },
): Promise<z.infer<typeof requestFeedSchema>> {
  const [sequence, id = ''] = after.split('.');
  const found = await scope.sql
    .selectFrom('requests')
    .select(['id', 'sequence', 'status'])
    .where('schoolId', '=', scope.schoolId)
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('sequence', 'id'), '>', tuple(Number(sequence), id)),
    )
    .orderBy('sequence')
    .orderBy('id')
    .limit(limit + 1)
    .execute();

  const page = found.slice(0, limit);
  const last = page.at(-1);
  return {
    requests: last ? (await findThreads(scope, { ids: idsOf(page) })).reverse() : [],
    deleted: idsOf(page.filter((request) => request.status === 'deleted')),
    cursor: last ? `${last.sequence}.${last.id}` : after,
    more: found.length > limit,
  };
}
