import { groupBy, idsOf } from '@/core/collections';
import { addDays, appliesOn } from '@/core/schedule/calendar';

import { findAll, findRows } from '../../db/bulk';
import { yearOn } from '../../db/school-details';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import { speaksFrom } from './omissions';
import { plannedStudents } from './planned';

// Who belongs in a full export, and who is bound to be missing from one.

type Account = Tables['accounts'];
type Student = Tables['students'];

const YEAR_TURN_DAYS = 21;

/** Next year's roll, sent while this year runs, withdraws nobody yet. */
export function isRollAhead(load: Load): boolean {
  const date = speaksFrom(load, load.records.students);
  return date > load.today && date > yearOn(load.school, load.today).academicYearStart;
}

/** Each student's class, by default on the roll's date. A child who is admitted for later has none. */
async function findClasses(
  load: Load,
  date = speaksFrom(load, load.records.students),
): Promise<Map<string, string>> {
  const memberships = (await findAll(load, 'memberships')).filter((form) => appliesOn(form, date));
  return new Map(memberships.map(({ id, classKey }) => [id, classKey]));
}

export async function findEnrolled(load: Load): Promise<Student[]> {
  const classes = await findClasses(load);
  return (await findAll(load, 'students')).filter(
    ({ id, withdrawn }) => classes.has(id) && !withdrawn,
  );
}

export async function findAccountsInUse(load: Load): Promise<Account[]> {
  const classes = await findClasses(load);
  const links = groupBy(await findAll(load, 'links'), (link) => link.accountId);
  const isWaiting = ({ id }: Account): boolean =>
    links.get(id)?.every(({ studentId }) => !classes.has(studentId)) ?? false;
  return (await findAll(load, 'accounts')).filter(
    (account) => !account.withdrawn && !isWaiting(account),
  );
}

/** Whole classes leave as the year turns. */
export async function countLeavers(
  load: Load,
  leftOut: Student[],
  enrolled: Student[],
): Promise<number> {
  const { school, today } = load;
  const { academicYearStart, academicYearEnd } = yearOn(school, today);
  const isEnding = today >= addDays(academicYearEnd, -YEAR_TURN_DAYS);
  if (!isEnding && today > addDays(academicYearStart, YEAR_TURN_DAYS)) return 0;

  // By the old year's classes, since others may have moved up into the leavers' already.
  const ended = school.years.findLast((year) => year.academicYearEnd < today)?.academicYearEnd;
  const classes = await findClasses(load, isEnding ? academicYearEnd : ended);
  const leaving = new Set(leftOut);
  const staying = new Set(
    enrolled.filter((student) => !leaving.has(student)).map(({ id }) => classes.get(id)),
  );
  return leftOut.filter(({ id }) => classes.has(id) && !staying.has(classes.get(id))).length;
}

/** An account goes with its last child. */
export async function countChildless(load: Load, accounts: Account[]): Promise<number> {
  const links = await findRows(load, 'links', 'accountId', idsOf(accounts));
  const children = await plannedStudents(
    load,
    links.map((link) => link.studentId),
  );
  const kept = links.filter((link) => children.get(link.studentId)?.withdrawn === 0);
  return accounts.length - new Set(kept.map((link) => link.accountId)).size;
}
