import { groupBy, idsOf } from '@/core/collections';

import { findAll, findRows, rowKey } from '../../db/bulk';
import { isTakenBy, takersOf } from '../../db/classes';
import { oneDay, overlap } from '../../db/spans';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import { changesCalendar, touchedRows } from '../plan/plan';

/** Every form of the slots that the plan revises, or changes for a day. */
export async function findChangedSlots(load: Load): Promise<Tables['slots'][]> {
  const { plan } = load;
  const changed = touchedRows(plan, 'changes').map((change) => change.slotId);
  return [
    ...[...plan.slots.values()].flatMap(({ before, after }) => [...before, ...after]),
    ...(await findRows(load, 'slots', 'id', changed)),
  ];
}

/** An entry shows its lesson's changed subject, and may outlast the slot. */
async function findEntriesOfChanges(load: Load): Promise<Tables['entries'][]> {
  const changes = touchedRows(load.plan, 'changes').filter((change) => change.subject);
  const lessons = new Set(changes.map((change) => rowKey('changes', change)));
  const entries = await findRows(
    load,
    'entries',
    'slotId',
    changes.map((change) => change.slotId),
  );
  return entries.filter((entry) => lessons.has(rowKey('changes', entry)));
}

/** The students for whom any read may answer differently after the load. */
export async function findChangedStudents(load: Load): Promise<Set<string>> {
  const { plan } = load;
  if (changesCalendar(load) || plan.teachers.saved.some(({ before }) => before)) {
    return new Set(idsOf(await findAll(load, 'students')));
  }
  const entries = [...touchedRows(plan, 'entries'), ...(await findEntriesOfChanges(load))].map(
    ({ classKey, studentIds, date }) => ({
      classKey,
      studentIds,
      ...oneDay(date),
    }),
  );
  const touched = groupBy([...entries, ...(await findChangedSlots(load))], (row) => row.classKey);
  const members = await findRows(load, 'memberships', 'classKey', touched.keys());
  return new Set([
    ...plan.memberships.keys(),
    ...[...touchedRows(plan, 'attendance'), ...touchedRows(plan, 'remarks')].map(
      (row) => row.studentId,
    ),
    ...idsOf(
      members.filter((member) =>
        touched
          .get(member.classKey)
          ?.some((row) => overlap(member, row) && isTakenBy(takersOf(row), member.id)),
      ),
    ),
  ]);
}
