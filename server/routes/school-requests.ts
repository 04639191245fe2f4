import { z } from 'zod';

import { remarkRequestSchema } from '@/core/api/requests';

import { storableText } from '../db/storable-text';
import { idempotencyHeaders, idParams } from '../http/api';
import type { Api } from '../http/api';
import { SCHOOL_KEY } from '../http/authentication';
import type { Services } from '../http/services';
import { feedCursorSchema, readRequestFeed, requestFeedSchema } from '../requests/feed';
import { closeRequest, replyToRequest } from '../requests/staff';

const feedQuery = z.object({
  after: feedCursorSchema.default('0'),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});

const replySchema = z.object({ body: storableText.trim().min(1).max(10_000) });
/** The longest reply, with every character escaped. */
const REPLY_BYTES = 128 * 1024;

export function schoolRequestRoutes(api: Api, { db, now }: Services): void {
  const response = { 200: remarkRequestSchema };

  api.get(
    '/school/requests',
    {
      config: SCHOOL_KEY,
      schema: {
        summary: 'Requests changed or deleted since a cursor',
        querystring: feedQuery,
        response: { 200: requestFeedSchema },
      },
    },
    ({ schoolId, query }) => readRequestFeed({ sql: db.reader, schoolId }, query),
  );

  api.post(
    '/school/requests/:id/messages',
    {
      config: SCHOOL_KEY,
      bodyLimit: REPLY_BYTES,
      schema: {
        summary: 'Reply as staff',
        params: idParams,
        headers: idempotencyHeaders,
        body: replySchema,
        response,
      },
    },
    ({ schoolId, params, body, headers }) =>
      db.writeSchool(schoolId, (write) =>
        replyToRequest({ ...write, now: now() }, params.id, body.body, headers['idempotency-key']),
      ),
  );

  api.post(
    '/school/requests/:id/close',
    { config: SCHOOL_KEY, schema: { summary: 'Close a request', params: idParams, response } },
    ({ schoolId, params }) =>
      db.writeSchool(schoolId, (write) => closeRequest({ ...write, now: now() }, params.id)),
  );
}
