import { isDeepStrictEqual } from 'node:util';

import type { SchoolWrite } from '../../db/database';
import type { SchoolDetails } from '../../db/school-details';
import { ALWAYS } from '../../db/spans';
import type { Load } from '../context';
import { RecordsError } from '../document';
import type { Records } from '../document';

const DEFAULTS = {
  attendanceThreshold: 75,
  workingDays: [1, 2, 3, 4, 5, 6],
  active: true,
  timeZone: null,
  googleDomains: [],
};

/** The school as the document leaves it. A field left out keeps its value. */
export function mergeSchool(
  stored: SchoolDetails | undefined,
  { school: row, weeks = [] }: Records,
): SchoolDetails {
  if (!row) {
    if (stored) return stored;
    const cause = "Is required in a school's first document";
    throw new RecordsError([{ list: 'school', row: null, field: null, cause }]);
  }
  const old = stored ?? DEFAULTS;
  const workingDays = [...new Set(row.workingDays ?? old.workingDays)].sort();
  const {
    id,
    name,
    academicYearStart,
    academicYearEnd,
    weekNames = [],
    weeksSkipHolidays = false,
  } = row;
  return {
    id,
    name,
    academicYearStart,
    academicYearEnd,
    textFormat: row.textFormat ?? 'plain',
    years: [{ academicYearStart, academicYearEnd }],
    weekForms: [{ workingDays, weekNames, weeksSkipHolidays, weeks, ...ALWAYS }],
    attendanceThreshold: row.attendanceThreshold ?? old.attendanceThreshold,
    workingDays,
    active: row.active ?? old.active,
    timeZone: row.timeZone === undefined ? old.timeZone : row.timeZone,
    googleDomains: [...new Set(row.googleDomains ?? old.googleDomains)].sort(),
  };
}

/** False if another school holds it. */
async function claimDomain({ sql, schoolId }: SchoolWrite, domain: string): Promise<boolean> {
  const claimed = await sql
    .insertInto('googleDomains')
    .values({ schoolId, domain })
    .onConflict((conflict) => conflict.doNothing())
    .returning('domain')
    .execute();
  return claimed.length > 0;
}

export async function loadSchool(
  load: Load,
  stored: SchoolDetails | undefined,
  school: SchoolDetails,
): Promise<void> {
  if (isDeepStrictEqual(stored, school)) return;
  const { sql, schoolId, effects } = load;

  await sql
    .updateTable('schools')
    .set({ details: JSON.stringify(school), active: school.active ? 1 : 0 })
    .where('id', '=', schoolId)
    .execute();
  await sql.deleteFrom('googleDomains').where('schoolId', '=', schoolId).execute();
  for (const domain of school.googleDomains) {
    if (await claimDomain(load, domain)) continue;
    load.problems.add('school', null, 'googleDomains', `"${domain}" belongs to another school`);
  }

  load.result.counts.school[stored ? 'changed' : 'added']++;
  effects.everyProfile = true;
  effects.everyStudent ||=
    stored?.academicYearStart !== school.academicYearStart ||
    stored.academicYearEnd !== school.academicYearEnd;
}
