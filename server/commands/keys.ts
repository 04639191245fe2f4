import { enrolSchool, replaceSchoolKey } from '../auth/school-keys';

import {
  describeSource,
  existingSourceOf,
  sourceOf,
  withDatabase,
  type DatabaseOptions,
} from './database';

/** The key alone goes to standard output, so that a script can capture it. */
function showKey(news: string, key: string): void {
  console.error(`${news} Store this key now; it cannot be shown again:`);
  console.log(key);
}

export function enrol(schoolId: string, options: DatabaseOptions): Promise<void> {
  return withDatabase(sourceOf(options), async (db) => {
    const key = await enrolSchool(db, schoolId);
    showKey(`Enrolled "${schoolId}" in ${describeSource(db.source)}.`, key);
  });
}

export function replaceKey(schoolId: string, options: DatabaseOptions): Promise<void> {
  return withDatabase(existingSourceOf(options), async (db) => {
    const key = await replaceSchoolKey(db, schoolId);
    showKey(`The old key of "${schoolId}" no longer works.`, key);
  });
}
