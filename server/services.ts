import type { FastifyBaseLogger } from 'fastify';

import type { Database } from './db/database';
import type { RecordsCache } from './reads/cache';
import type { Clock } from './time';

/** What one running application shares among its requests. */
export type Services = { db: Database; cache: RecordsCache; now: Clock; log: FastifyBaseLogger };
