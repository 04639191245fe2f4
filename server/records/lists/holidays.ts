import { findRows, removeByKey } from '../../db/bulk';
import { inClass } from '../../db/classes';
import { saveChanges } from '../context';
import type { Load } from '../context';

export async function loadHolidays(load: Load): Promise<void> {
  const { schoolId, records } = load;
  const gone = (records.deleted?.holidays ?? []).map(({ date }) => ({ date, classKey: '' }));
  const removed = await removeByKey(load, 'holidays', gone);
  load.result.counts.holidays.removed = removed.length;

  const holidays = (records.holidays ?? []).map(({ date, endDate, title, className, section }) => ({
    schoolId,
    date,
    endDate: endDate ?? date,
    title,
    ...inClass({ className: className ?? '', section: section ?? '' }),
  }));
  const specialDays = (records.specialDays ?? []).map(
    ({ date, follows, week = null, title = null }) => ({ schoolId, date, follows, week, title }),
  );
  const changes = (records.changes ?? []).map(
    ({
      slotId,
      date,
      cancelled,
      subject = null,
      teacherId = null,
      room = null,
      startTime = null,
      endTime = null,
      note = null,
    }) => ({
      schoolId,
      slotId: slotId ?? '',
      date,
      cancelled: cancelled ? (1 as const) : (0 as const),
      subject,
      teacherId,
      room,
      startTime,
      endTime,
      note,
    }),
  );
  const saved = [
    ...(await saveChanges(
      load,
      'holidays',
      await findRows(load, 'holidays', 'schoolId', [schoolId]),
      holidays,
    )),
    ...(await saveChanges(
      load,
      'specialDays',
      await findRows(load, 'specialDays', 'schoolId', [schoolId]),
      specialDays,
    )),
    ...(await saveChanges(
      load,
      'changes',
      await findRows(load, 'changes', 'schoolId', [schoolId]),
      changes,
    )),
  ];
  if (removed.length + saved.length > 0) load.effects.everyStudent = true;
}
