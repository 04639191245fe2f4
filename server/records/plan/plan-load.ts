import type { SchoolWrite } from '../../db/database';
import { findSchoolDetails } from '../../db/school-details';
import { dateAt } from '../../db/time';
import type { Load } from '../context';
import type { ListName } from '../document';
import { Problems } from '../problems';
import { planAccounts } from './accounts';
import { planAttendance } from './attendance';
import { planHolidays, planSpecialDays, planWeeks } from './calendar';
import { planChanges } from './changes';
import { planEntries } from './entries';
import { planLinks } from './links';
import { emptyPlan } from './plan';
import { planRemarks } from './remarks';
import { mergeSchool } from './school';
import { planSlots } from './slots';
import { planStudents } from './students';
import { planTeachers } from './teachers';

export type Prepared = Pick<Load, 'records' | 'intent' | 'passwordHashes' | 'onProgress' | 'now'>;

/** A list comes after those that it refers to. */
const STEPS: [ListName, (load: Load) => Promise<void>][] = [
  ['weeks', planWeeks],
  ['holidays', planHolidays],
  ['specialDays', planSpecialDays],
  ['teachers', planTeachers],
  ['students', planStudents],
  ['slots', planSlots],
  ['changes', planChanges],
  ['entries', planEntries],
  ['attendance', planAttendance],
  ['remarks', planRemarks],
  ['accounts', planAccounts],
  ['links', planLinks],
];

/** Compares the document with what is stored. It reads only what the document touches, and writes nothing. */
export async function planLoad(write: SchoolWrite, prepared: Prepared): Promise<Load> {
  const { records, now } = prepared;
  const storedSchool = await findSchoolDetails(write);
  const today = dateAt(records.school?.timeZone ?? storedSchool?.timeZone ?? null, now);
  const school = mergeSchool(storedSchool, records.school, today);
  const plainText =
    school.textFormat === 'html' ? (await import('../html-text')).htmlToPlainText : String;
  const load: Load = {
    ...write,
    ...prepared,
    today,
    storedSchool,
    school,
    plainText,
    plan: emptyPlan(),
    problems: new Problems(),
  };

  for (const [list, step] of STEPS) {
    await step(load);
    const total = records[list]?.length;
    if (total) load.onProgress({ list, done: total, total });
  }
  return load;
}
