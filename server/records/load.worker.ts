import { parentPort, workerData } from 'node:worker_threads';

import { Database } from '../db/database';
import type { DatabaseSource } from '../db/database';
import { RecordsError } from './document';
import type { RecordsProblem } from './document';
import { parseJson } from './json';
import { loadRecords } from './load';
import type { LoadResult } from './result';

export type LoadJob = { source: DatabaseSource; schoolId: string; bytes: Uint8Array; now: Date };
export type LoadOutcome = { result: LoadResult } | { problems: RecordsProblem[] };

async function run({ source, schoolId, bytes, now }: LoadJob): Promise<LoadOutcome> {
  const db = new Database(source);
  try {
    return { result: await loadRecords(db, schoolId, parseJson(bytes), { now: () => now }) };
  } catch (error) {
    if (error instanceof RecordsError) return { problems: error.problems };
    throw error;
  } finally {
    await db.close();
  }
}

// Any other failure is left unhandled, which raises it on the parent's side.
void run(workerData as LoadJob).then((outcome) => parentPort?.postMessage(outcome));
