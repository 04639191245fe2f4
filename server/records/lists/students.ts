import { byId, groupBy, idsOf } from '@/core/collections';

import { findRows, removeRows } from '../../db/bulk';
import { inClass } from '../../db/classes';
import { findHistories, replaceHistories } from '../../db/histories';
import type { Histories } from '../../db/histories';
import { eraseRequests } from '../../requests/erase';
import { saveChanges } from '../context';
import type { Load } from '../context';
import type { Row } from '../document';
import { inDateOrder, revise, sameHistory } from '../history';

type RowsById = Map<string, Row<'students'>[]>;

async function removeStudents(load: Load): Promise<void> {
  const ids = load.records.deleted?.students ?? [];
  for (const link of await findRows(load, 'links', 'studentId', ids)) {
    load.effects.profiles.add(link.accountId);
  }
  await eraseRequests(load, load.now, 'studentId', ids);
  await removeRows(load, 'attendance', 'studentId', ids);
  load.result.counts.students.removed = (await removeRows(load, 'students', 'id', ids)).length;
}

/** Returns the students who are new or have another name or roll number. */
async function saveDetails(load: Load, rowsById: RowsById): Promise<Set<string>> {
  const { sql, schoolId } = load;
  const stored = await findRows(load, 'students', 'id', rowsById.keys());
  const storedById = byId(stored);
  const { last } = await sql
    .selectFrom('students')
    .select((eb) => eb.fn.max<number | null>('position').as('last'))
    .where('schoolId', '=', schoolId)
    .executeTakeFirstOrThrow();

  let next = (last ?? 0) + 1;
  const students = [...rowsById.values()]
    .flatMap((rows) => inDateOrder(rows).slice(-1))
    .map(({ id, name, rollNo }) => ({
      schoolId,
      id,
      name,
      rollNo,
      position: storedById.get(id)?.position ?? next++,
      withdrawn: 0 as const,
    }));
  const changes = await saveChanges(load, 'students', stored, students);
  return new Set(idsOf(changes.map((change) => change.after)));
}

/** Returns the students whose class changed on any date. */
async function saveClasses(load: Load, rowsById: RowsById): Promise<string[]> {
  const { schoolId, today } = load;
  const stored = await findHistories(load, 'memberships', rowsById.keys());
  const revised: Histories<'memberships'> = new Map();
  for (const [id, rows] of rowsById) {
    const before = stored.get(id) ?? [];
    const statements = rows.map(({ className, section, validFrom }) => ({
      content: { schoolId, id, ...inClass({ className, section }) },
      validFrom,
    }));
    const after = revise(before, statements, { today, reachesBack: true });
    if (!sameHistory(before, after)) revised.set(id, after);
  }
  await replaceHistories(load, 'memberships', revised);
  return [...revised.keys()];
}

export async function loadStudents(load: Load): Promise<void> {
  await removeStudents(load);
  const rowsById = groupBy(load.records.students ?? [], (row) => row.id);
  const counted = await saveDetails(load, rowsById);
  const moved = await saveClasses(load, rowsById);

  load.result.counts.students.changed += moved.filter((id) => !counted.has(id)).length;
  for (const id of moved) load.effects.students.add(id);
  for (const id of [...counted, ...moved]) load.effects.profilesOfStudents.add(id);
}
