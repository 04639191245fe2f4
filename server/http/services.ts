import type { FastifyBaseLogger } from 'fastify';

import type { Database } from '../db/database';
import type { Clock } from '../db/time';
import type { RecordsCache } from '../reads/cache';

/** What one running application shares among its requests. */
export type Services = { db: Database; cache: RecordsCache; now: Clock; log: FastifyBaseLogger };
