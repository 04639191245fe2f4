import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import type { Database } from '../db/database';
import { DiskFullError } from '../db/disk-full';
import type { Clock } from '../db/time';
import { Turns } from '../db/turns';
import { RecordsError } from './document';
import { DOCUMENT_BYTES, parseJson } from './json';
import { loadRecords } from './load';
import type { LoadJob, LoadOutcome } from './load.worker';
import type { LoadResult } from './result';
import { Room } from './uploads-room';

/** Defined by whatever compiles this file: scripts/build-server.ts or vitest.config.mts. */
declare const LOAD_WORKER: { file: string; execArgv: string[] };

/** A document up to this size loads sooner than a worker starts. */
const INLINE_BYTES = 64 * 1024;
/** An idle worker takes as much memory as loading a document of this size does. */
const WORKER_BYTES = 10 * 1024 * 1024;

async function loadInWorker(job: LoadJob): Promise<LoadResult> {
  const worker = new Worker(new URL(LOAD_WORKER.file, import.meta.url), {
    workerData: job,
    transferList: [job.bytes.buffer as ArrayBuffer],
    execArgv: LOAD_WORKER.execArgv,
    // Several times what the largest document needs. A lower ceiling makes V8 collect sooner.
    resourceLimits: { maxOldGenerationSizeMb: 1536, maxYoungGenerationSizeMb: 24 },
  });
  const [outcome] = (await once(worker, 'message')) as [LoadOutcome];
  if ('problems' in outcome) throw new RecordsError(outcome.problems);
  if ('diskFull' in outcome) throw new DiskFullError(outcome.diskFull);
  return outcome.result;
}

/** Loads the documents that schools send, without holding up the thread that answers reads. */
export class Uploads {
  private readonly db: Database;
  private readonly now: Clock;
  private readonly schoolTurns = new Turns();
  /** Bounds the memory in use. One school takes half at most, so it keeps no other waiting. */
  private readonly workers = new Room(2 * (WORKER_BYTES + DOCUMENT_BYTES));

  constructor(db: Database, now: Clock) {
    this.db = db;
    this.now = now;
  }

  /** A school's documents load in the order of their arrival. */
  load(schoolId: string, bytes: Uint8Array, options: LoadJob['options'] = {}): Promise<LoadResult> {
    const { db, now } = this;
    return this.schoolTurns.take(schoolId, () => {
      if (db.inMemory || bytes.length <= INLINE_BYTES) {
        return loadRecords(db, schoolId, parseJson(bytes), { ...options, now });
      }
      return this.workers.take(WORKER_BYTES + bytes.length, () =>
        loadInWorker({ source: db.source, schoolId, bytes, options, now: now() }),
      );
    });
  }

  drained(): Promise<void> {
    return this.schoolTurns.drained();
  }
}
