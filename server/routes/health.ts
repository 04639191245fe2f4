import { z } from 'zod';

import type { Api } from '../http/api';
import { PUBLIC } from '../http/authentication';
import type { Services } from '../http/services';

export function healthRoute(api: Api, { db }: Services): void {
  api.get(
    '/health',
    {
      config: PUBLIC,
      // Monitors often ask with HEAD.
      exposeHeadRoute: true,
      schema: {
        summary: 'Whether the database answers',
        response: { 200: z.object({ ok: z.literal(true) }) },
      },
    },
    async () => {
      await db.reader.selectFrom('schemaVersion').select('version').execute();
      return { ok: true as const };
    },
  );
}
