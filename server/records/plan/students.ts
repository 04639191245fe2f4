import { byId, groupBy } from '@/core/collections';

import { findRows } from '../../db/bulk';
import type { Load } from '../context';
import { inDateOrder } from '../history';
import { keepingAbsent, numbered, planSave } from './compare';
import { firstDated, planMemberships } from './memberships';
import type { StoredStudents, StudentRows } from './memberships';
import { planOmission } from './omissions';
import { countLeavers, findEnrolled, isRollAhead } from './roll';

async function planDetails(
  load: Load,
  rowsById: StudentRows,
  stored: StoredStudents,
): Promise<void> {
  const { sql, schoolId } = load;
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
      movedOn: load.plan.memberships.has(id)
        ? (firstDated(rowsById.get(id) ?? [])?.validFrom ?? load.today)
        : (before?.movedOn ?? null),
    });
  }
}

export async function planStudents(load: Load): Promise<void> {
  const { records, plan } = load;
  plan.students.removed = await findRows(load, 'students', 'id', records.deleted?.students ?? []);
  if (!records.students) return;

  const rowsById = groupBy(numbered(records.students), (row) => row.id);
  const stored = byId(await findRows(load, 'students', 'id', rowsById.keys()));
  await planMemberships(load, rowsById, stored);
  await planDetails(load, rowsById, stored);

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
  for (const student of withdrawn) {
    planSave(load, 'students', null, student, { ...student, withdrawn: 1 });
  }
}
