import { parentPort, workerData } from 'node:worker_threads';

import { Database } from '../db/database';
import type { DatabaseSource } from '../db/database';
import { DiskFullError } from '../db/disk-full';
import { RecordsError } from './document';
import type { RecordsProblem } from './document';
import { parseJson } from './json';
import { loadRecords } from './load';
import type { LoadOptions } from './load';
import type { LoadResult } from './result';

export type LoadJob = {
  source: DatabaseSource;
  schoolId: string;
  bytes: Uint8Array;
  options: Omit<LoadOptions, 'now' | 'onProgress'>;
  now: Date;
};
/** An error loses its class between threads, so those that callers tell apart travel as data. */
export type LoadOutcome =
  { result: LoadResult } | { problems: RecordsProblem[] } | { diskFull: string };

async function run({ source, schoolId, bytes, options, now }: LoadJob): Promise<LoadOutcome> {
  const db = new Database(source);
  try {
    return {
      result: await loadRecords(db, schoolId, parseJson(bytes), { ...options, now: () => now }),
    };
  } catch (error) {
    if (error instanceof RecordsError) return { problems: error.problems };
    if (error instanceof DiskFullError) return { diskFull: String(error.cause) };
    throw error;
  } finally {
    await db.close();
  }
}

// Any other failure is left unhandled, which raises it on the parent's side.
void run(workerData as LoadJob).then((outcome) => parentPort?.postMessage(outcome));
