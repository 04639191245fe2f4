import { byId, idsOf } from '@/core/collections';

import { findRows } from '../../db/bulk';
import type { Load } from '../context';
import { keepingAbsent, planSave } from './compare';

export async function planTeachers(load: Load): Promise<void> {
  const { schoolId, records, intent } = load;
  // A teacher who has left is only marked, so that past pages keep the name.
  for (const teacher of await findRows(load, 'teachers', 'id', records.deleted?.teachers ?? [])) {
    planSave(load, 'teachers', null, teacher, { ...teacher, removed: 1 });
  }

  const rows = records.teachers ?? [];
  const stored = byId(await findRows(load, 'teachers', 'id', idsOf(rows)));
  rows.forEach((row, index) => {
    const { id, subjects = [] } = row;
    const before = stored.get(id);
    // An export that has only the short name leaves a full one as it is.
    const name = before && intent.timetable && row.name === id ? before.name : row.name;
    const fields = keepingAbsent(load, 'teachers', row, before, {
      subjects: JSON.stringify(subjects),
    });
    planSave(load, 'teachers', index, before, { schoolId, id, name, ...fields, removed: 0 });
  });
}
