import { idsOf } from '@/core/collections';

import { findRows, saveRows } from '../../db/bulk';
import { saveChanges } from '../context';
import type { Load } from '../context';

export async function loadTeachers(load: Load): Promise<void> {
  const { schoolId, records } = load;

  // A teacher who has left is only marked, so that past pages keep the name.
  const named = await findRows(load, 'teachers', 'id', records.deleted?.teachers ?? []);
  const leaving = named.filter((teacher) => !teacher.removed);
  await saveRows(
    load,
    'teachers',
    leaving.map((teacher) => ({ ...teacher, removed: 1 as const })),
  );
  load.result.counts.teachers.removed = leaving.length;

  const rows = (records.teachers ?? []).map(({ id, name, subjects }) => ({
    schoolId,
    id,
    name,
    subjects: JSON.stringify(subjects),
    removed: 0 as const,
  }));
  const stored = await findRows(load, 'teachers', 'id', idsOf(rows));
  const changes = await saveChanges(load, 'teachers', stored, rows);
  if (changes.some((change) => change.before)) load.effects.everyStudent = true;
}
