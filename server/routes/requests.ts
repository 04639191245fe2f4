import { z } from 'zod';

import { idSchema } from '@/core/api/common';
import { newRequestSchema, ownRequestSchema } from '@/core/api/requests';

import { writeAs } from '../auth/sessions';
import { isStorable, storableText, UNSTORABLE } from '../db/storable-text';
import { idempotencyHeaders, idParams, noContent } from '../http/api';
import type { Api } from '../http/api';
import type { Services } from '../http/services';
import { createRequest, deleteRequest, followUp, markReplyRead } from '../requests/family';

const draftSchema = newRequestSchema.extend({
  subject: newRequestSchema.shape.subject.refine(isStorable, UNSTORABLE),
  message: newRequestSchema.shape.message.refine(isStorable, UNSTORABLE),
});

export function requestRoutes(api: Api, services: Services): void {
  api.post(
    '/students/:id/requests',
    {
      schema: {
        summary: 'Send a request',
        params: idParams,
        headers: idempotencyHeaders,
        body: draftSchema,
        response: { 201: ownRequestSchema },
      },
    },
    async ({ caller, params, body, headers }, reply) => {
      const request = await writeAs(services, caller, (locked) =>
        createRequest(locked, params.id, body, headers['idempotency-key']),
      );
      return reply.code(201).send(request);
    },
  );

  api.post(
    '/requests/:id/messages',
    {
      schema: {
        summary: 'Follow a request up, which reopens it',
        params: idParams,
        headers: idempotencyHeaders,
        body: z.object({ body: storableText.describe('1 to 1,000 characters after trimming.') }),
        response: { 200: ownRequestSchema },
      },
    },
    ({ caller, params, body, headers }) =>
      writeAs(services, caller, (locked) =>
        followUp(locked, params.id, body.body, headers['idempotency-key']),
      ),
  );

  api.post(
    '/requests/:id/read',
    {
      schema: {
        summary: "Mark a request's replies as read",
        params: idParams,
        querystring: z.object({
          reply: idSchema.optional().describe('The reply that was read. A later one stays unread.'),
        }),
        response: noContent,
      },
    },
    async ({ caller, params, query }, reply) => {
      await writeAs(services, caller, (locked) => markReplyRead(locked, params.id, query.reply));
      return reply.code(204).send();
    },
  );

  api.delete(
    '/requests/:id',
    {
      schema: {
        summary: 'Delete a request that staff have not answered',
        params: idParams,
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await writeAs(services, caller, (locked) => deleteRequest(locked, params.id));
      return reply.code(204).send();
    },
  );
}
