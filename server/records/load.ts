import type { SchoolDate } from '@/core/api/common';

import type { Database, SchoolWrite } from '../db/database';
import { findSchoolDetails } from '../db/school-details';
import { spanOfYear } from '../db/spans';
import { dateAt, realClock } from '../db/time';
import type { Clock } from '../db/time';
import type { Load } from './context';
import type { ListName } from './document';
import { Effects } from './effects';
import { loadAccounts } from './lists/accounts';
import { loadAttendance } from './lists/attendance';
import { loadEntries } from './lists/entries';
import { loadHolidays } from './lists/holidays';
import { loadLinks } from './lists/links';
import { loadRemarks } from './lists/remarks';
import { loadSchool, mergeSchool } from './lists/school';
import { loadSlots } from './lists/slots';
import { loadStudents } from './lists/students';
import { loadTeachers } from './lists/teachers';
import { raiseLoadEvents } from './load-events';
import { parseRecords } from './parse';
import { passwordHashesFor } from './password-hashes';
import { Problems } from './problems';
import { changedAnything, emptyResult } from './result';
import type { LoadProgress, LoadResult } from './result';

export type { LoadProgress, LoadResult };

export type LoadOptions = {
  now?: Clock;
  /** Checks and counts everything, and keeps nothing. */
  dryRun?: boolean;
  /** The fields that each list's file has no column for. A stored record keeps their values. */
  absentFields?: Partial<Record<ListName, string[]>>;
  /** The document holds a timetable program's export, which replaces the last from today or `from`. */
  timetable?: { source: 'untis' | 'asc'; from?: SchoolDate };
  onProgress?: (progress: LoadProgress) => void;
};

/** A list comes after those that it refers to. */
const STEPS: [ListName, (load: Load) => Promise<void>][] = [
  ['teachers', loadTeachers],
  ['students', loadStudents],
  ['slots', loadSlots],
  ['entries', loadEntries],
  ['holidays', loadHolidays],
  ['attendance', loadAttendance],
  ['remarks', loadRemarks],
  ['accounts', loadAccounts],
  ['links', loadLinks],
];

/** Thrown to roll back a load that is sound but is not to be kept. */
class Discard extends Error {}

type Prepared = Pick<Load, 'records' | 'passwordHashes' | 'result' | 'onProgress'>;

async function apply(write: SchoolWrite, prepared: Prepared, now: Date): Promise<void> {
  const stored = await findSchoolDetails(write);
  const school = mergeSchool(stored, prepared.records);
  const load: Load = {
    ...write,
    ...prepared,
    now,
    today: dateAt(school.timeZone, now),
    year: spanOfYear(school),
    problems: new Problems(),
    effects: new Effects(),
  };

  await loadSchool(load, stored, school);
  for (const [list, step] of STEPS) {
    await step(load);
    const total = load.records[list]?.length;
    if (total) load.onProgress({ list, done: total, total });
  }
  load.problems.throwIfAny();
  if (!changedAnything(load.result)) throw new Discard();

  if (stored) await raiseLoadEvents(load);
  await write.sql
    .updateTable('schools')
    .set({ revision: write.sequence })
    .where('id', '=', write.schoolId)
    .execute();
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
  records: Load['records'],
  { now = realClock, dryRun = false, onProgress = () => undefined }: LoadOptions,
): Promise<LoadResult> {
  const scope = { sql: db.reader, schoolId };
  const passwordHashes = await passwordHashesFor(scope, records.accounts ?? [], onProgress);
  const result = emptyResult();
  try {
    await db.writeSchool(schoolId, async (write) => {
      await apply(write, { records, passwordHashes, result, onProgress }, now());
      if (dryRun) throw new Discard();
    });
  } catch (error) {
    if (!(error instanceof Discard)) throw error;
  }
  return result;
}
