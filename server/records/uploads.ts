import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Database } from '../db/database';
import type { Clock } from '../db/time';
import { Turns } from '../db/turns';
import { RecordsError } from './document';
import { parseJson } from './json';
import { loadRecords } from './load';
import type { LoadJob, LoadOutcome } from './load.worker';
import type { LoadResult } from './result';

/** A document up to this size loads sooner than a worker starts. */
const INLINE_BYTES = 64 * 1024;

// The build puts the worker beside the bundle. From the sources, tsx compiles it.
const WORKER = import.meta.url.endsWith('.ts')
  ? { file: './load.worker.ts', execArgv: ['--require', 'tsx/cjs'] }
  : { file: './load.worker.mjs', execArgv: [] };

async function loadInWorker(job: LoadJob): Promise<LoadResult> {
  const url = new URL(WORKER.file, import.meta.url);
  const worker = new Worker(url, {
    workerData: job,
    transferList: [job.bytes.buffer as ArrayBuffer],
    execArgv: WORKER.execArgv,
    // Several times what the largest document needs. A lower ceiling makes V8 collect sooner.
    resourceLimits: { maxOldGenerationSizeMb: 1536, maxYoungGenerationSizeMb: 24 },
  });
  const [outcome] = (await once(worker, 'message')) as [LoadOutcome];
  if ('problems' in outcome) throw new RecordsError(outcome.problems);
  return outcome.result;
}

/** Loads the documents that schools send, without holding up the thread that answers reads. */
export class Uploads {
  private readonly db: Database;
  private readonly now: Clock;
  private readonly schoolTurns = new Turns();
  private readonly workerTurns = new Turns();

  constructor(db: Database, now: Clock) {
    this.db = db;
    this.now = now;
  }

  /** A school's documents load in the order of their arrival. */
  load(schoolId: string, bytes: Uint8Array): Promise<LoadResult> {
    const { db, now } = this;
    return this.schoolTurns.take(schoolId, () => {
      if (db.inMemory || bytes.length <= INLINE_BYTES) {
        return loadRecords(db, schoolId, parseJson(bytes), { now });
      }
      // One worker at a time bounds the memory in use.
      return this.workerTurns.take('worker', () =>
        loadInWorker({ source: db.source, schoolId, bytes, now: now() }),
      );
    });
  }

  drained(): Promise<void> {
    return this.schoolTurns.drained();
  }
}
