import { byId, groupBy, idsOf } from '@/core/collections';
import { addDays } from '@/core/schedule/calendar';

import { findAll, findRows } from '../../db/bulk';
import { findHistories } from '../../db/histories';
import { yearOn } from '../../db/school-details';
import { formOn } from '../../db/spans';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import { inDateOrder } from '../history';
import { keepingAbsent, numbered, planSave } from './compare';
import { planMemberships } from './memberships';
import type { StudentRows } from './memberships';
import { planOmission, speaksFrom } from './omissions';

type Enrolled = Tables['students'] & { classKey: string };

const YEAR_TURN_DAYS = 21;

async function planDetails(load: Load, rowsById: StudentRows): Promise<void> {
  const { sql, schoolId } = load;
  const stored = byId(await findRows(load, 'students', 'id', rowsById.keys()));
  const { last } = await sql
    .selectFrom('students')
    .select((eb) => eb.fn.max<number | null>('position').as('last'))
    .where('schoolId', '=', schoolId)
    .executeTakeFirstOrThrow();

  let next = (last ?? 0) + 1;
  for (const row of [...rowsById.values()].flatMap((rows) => inDateOrder(rows).slice(-1))) {
    const { id, name, rollNo = '' } = row;
    const before = stored.get(id);
    planSave(load, 'students', row.index, before, {
      ...keepingAbsent(load, 'students', row, before, { schoolId, id, name, rollNo }),
      position: before?.position ?? next++,
      withdrawn: 0,
    });
  }
}

/** Between two years, the coming one's first day stands for today. */
function rollDay({ school, today }: Load): string {
  const { academicYearStart } = yearOn(school, today);
  return academicYearStart > today ? academicYearStart : today;
}

/** Next year's roll, sent while this year runs, withdraws nobody yet. */
export function isRollAhead(load: Load): boolean {
  return speaksFrom(load, load.records.students) > rollDay(load);
}

/** A child who is admitted for a later date need not be in today's export. */
async function findEnrolled(load: Load): Promise<Enrolled[]> {
  const students = (await findAll(load, 'students')).filter(({ withdrawn }) => !withdrawn);
  const histories = await findHistories(load, 'memberships', idsOf(students));
  return students.flatMap((student) => {
    const membership = formOn(histories.get(student.id) ?? [], rollDay(load));
    return membership ? { ...student, classKey: membership.classKey } : [];
  });
}

/** Whole classes leave as the year turns. */
function countLeavers({ school, today }: Load, leftOut: Enrolled[], enrolled: Enrolled[]): number {
  const { academicYearStart, academicYearEnd } = yearOn(school, today);
  const isMidYear =
    today > addDays(academicYearStart, YEAR_TURN_DAYS) &&
    today < addDays(academicYearEnd, -YEAR_TURN_DAYS);
  if (isMidYear) return 0;
  const leaving = new Set(leftOut);
  const staying = new Set(
    enrolled.flatMap((student) => (leaving.has(student) ? [] : student.classKey)),
  );
  return leftOut.filter(({ classKey }) => !staying.has(classKey)).length;
}

export async function planStudents(load: Load): Promise<void> {
  const { records, plan } = load;
  plan.students.removed = await findRows(load, 'students', 'id', records.deleted?.students ?? []);
  if (!records.students) return;

  const rowsById = groupBy(numbered(records.students), (row) => row.id);
  await planDetails(load, rowsById);
  await planMemberships(load, rowsById);

  const changed = new Set([
    ...plan.students.saved.map(({ after }) => after.id),
    ...plan.memberships.keys(),
  ]);
  const withdrawn = await planOmission(load, {
    list: 'students',
    named: new Set(rowsById.keys()),
    repeated: rowsById.size - changed.size,
    omitted: isRollAhead(load) ? 'stay' : load.intent.omitted,
    findCurrent: () => findEnrolled(load),
    nameOf: (student) => student.name,
    countExpected: (leftOut, enrolled) => countLeavers(load, leftOut, enrolled),
  });
  for (const { classKey, ...student } of withdrawn) {
    planSave(load, 'students', null, student, { ...student, withdrawn: 1 });
  }
}
