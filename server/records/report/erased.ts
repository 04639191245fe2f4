import { idsOf, keyOf } from '@/core/collections';

import { findAll, findRows, rowKey } from '../../db/bulk';
import { takersOf } from '../../db/classes';
import type { Load } from '../context';
import type { LoadResult } from '../result';

/** What the deleted students and accounts take with them. */
export async function countErased(load: Load): Promise<LoadResult['erased']> {
  const students = new Set(idsOf(load.plan.students.removed));
  const accounts = idsOf(load.plan.accounts.removed);
  const links = [
    ...(await findRows(load, 'links', 'studentId', students)),
    ...(await findRows(load, 'links', 'accountId', accounts)),
  ];
  const requests = [
    ...(await findRows(load, 'requests', 'studentId', students)),
    ...(await findRows(load, 'requests', 'accountId', accounts)),
  ];
  const places = (students.size > 0 ? await findAll(load, 'slots') : []).flatMap((slot) =>
    (takersOf(slot) ?? []).filter((id) => students.has(id)).map((id) => keyOf(slot.id, id)),
  );
  return {
    links: new Set(links.map((link) => rowKey('links', link))).size,
    attendance: (await findRows(load, 'attendance', 'studentId', students)).length,
    remarks: (await findRows(load, 'remarks', 'studentId', students)).length,
    requests: new Set(idsOf(requests.filter(({ status }) => status !== 'deleted'))).size,
    groupPlaces: new Set(places).size,
  };
}
