import { findRows, removeByKey } from '../../db/bulk';
import { saveChanges } from '../context';
import type { Load } from '../context';

export async function loadHolidays(load: Load): Promise<void> {
  const { schoolId, records } = load;
  const removed = await removeByKey(load, 'holidays', records.deleted?.holidays ?? []);
  load.result.counts.holidays.removed = removed.length;

  const rows = (records.holidays ?? []).map((row) => ({ ...row, schoolId }));
  const stored = await findRows(
    load,
    'holidays',
    'date',
    rows.map((row) => row.date),
  );
  const changes = await saveChanges(load, 'holidays', stored, rows);
  if (removed.length + changes.length > 0) load.effects.everyStudent = true;
}
