import { z } from 'zod';

import { eventPageSchema } from '@/core/api/events';

import { eventCursorSchema } from '../events/cursor';
import { pollEvents } from '../events/poll';
import { EventWatcher } from '../events/watcher';
import type { Api } from '../http/api';
import type { Services } from '../http/services';

const eventsQuery = z.object({
  after: eventCursorSchema
    .optional()
    .describe('Without it, the answer comes at once with the current cursor.'),
  wait: z.coerce.number().min(0).max(25).default(0).describe('Seconds to wait for an event.'),
});

export function eventRoutes(api: Api, services: Services): void {
  const watcher = new EventWatcher(services);
  api.addHook('preClose', () => watcher.close());

  api.get(
    '/events',
    {
      schema: {
        summary: "The account's events after a cursor, as a long poll",
        querystring: eventsQuery,
        response: { 200: eventPageSchema },
      },
    },
    ({ caller, query: { after, wait } }, reply) => {
      const waiting = new AbortController();
      const timer = setTimeout(() => waiting.abort(), wait * 1000);
      reply.raw.once('close', () => {
        clearTimeout(timer);
        waiting.abort();
      });
      return pollEvents(services, watcher, { caller, after, over: waiting.signal });
    },
  );
}
