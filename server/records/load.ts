import type { Database, SchoolWrite } from '../db/database';
import { realClock } from '../db/time';
import type { Clock } from '../db/time';
import { applyPlan } from './apply';
import type { Intent } from './context';
import { raiseLoadEvents } from './events/load-events';
import { timetableNotices } from './events/timetable-notices';
import { parseRecords } from './parse';
import { passwordHashesFor } from './password-hashes';
import { changesAnything } from './plan/plan';
import { planLoad } from './plan/plan-load';
import type { Prepared } from './plan/plan-load';
import { findAccessChanges } from './report/access';
import { resultOf } from './report/result-of';
import type { LoadProgress, LoadResult } from './result';
import { judgePlan } from './rules/judge';

export type { LoadProgress, LoadResult };

export type LoadOptions = Intent & {
  now?: Clock;
  /** Plans, judges and reports, and writes nothing. */
  dryRun?: boolean;
  onProgress?: (progress: LoadProgress) => void;
};

/** Thrown to give up a transaction that has nothing to keep. */
class Unwritten extends Error {
  readonly result: LoadResult;

  constructor(result: LoadResult) {
    super();
    this.result = result;
  }
}

async function run(write: SchoolWrite, prepared: Prepared, dryRun: boolean): Promise<LoadResult> {
  const load = await planLoad(write, prepared);
  const access = await findAccessChanges(load);
  await judgePlan(load, access);
  const result = await resultOf(load, access);
  if (dryRun || !changesAnything(load)) throw new Unwritten(result);

  // A school's first load is news to nobody.
  const notices = load.storedSchool && (await timetableNotices(load));
  await applyPlan(load);
  if (notices) await raiseLoadEvents(load, access, notices);
  return result;
}

/**
 * Loads a records document into an enrolled school, in one transaction.
 * Throws `RecordsError`, having changed nothing, if the document is not sound.
 */
export async function loadRecords(
  db: Database,
  schoolId: string,
  document: unknown,
  options: LoadOptions = {},
): Promise<LoadResult> {
  return loadParsed(db, schoolId, parseRecords(document, schoolId), options);
}

// Apart from `loadRecords`, so that the raw document need not stay in memory while it runs.
async function loadParsed(
  db: Database,
  schoolId: string,
  records: Prepared['records'],
  { now = realClock, dryRun = false, onProgress = () => undefined, ...intent }: LoadOptions,
): Promise<LoadResult> {
  const scope = { sql: db.reader, schoolId };
  const passwordHashes = await passwordHashesFor(scope, records.accounts ?? [], onProgress);
  try {
    return await db.writeSchool(schoolId, (write) =>
      run(write, { records, intent, passwordHashes, onProgress, now: now() }, dryRun),
    );
  } catch (error) {
    if (error instanceof Unwritten) return error.result;
    throw error;
  }
}
