import type { z } from 'zod';

import type { Part } from '../parts';
import { refusal } from '../places';
import type { PERIODS } from '../table/lists';
import type { Bell } from '../timetable/lesson-period';

type PeriodRow = z.infer<typeof PERIODS.rowSchema>;

/** The times of periods.csv. They are checked here, since a slot's refusal would not name that file. */
export function bellsOf({ rows, placeOf }: Part): Map<number, Bell> {
  const ordered = [...(rows as PeriodRow[]).entries()].sort(([, a], [, b]) => a.period - b.period);
  const bells = new Map<number, Bell>();
  let earlier: PeriodRow | undefined;
  for (const [index, row] of ordered) {
    const { period, startTime, endTime } = row;
    if (bells.has(period)) throw refusal(placeOf(index, 'period'), 'This period appears twice');
    if (earlier && startTime < earlier.startTime) {
      const cause = `${startTime} is before period ${earlier.period} begins. Use the 24-hour clock`;
      throw refusal(placeOf(index, 'startTime'), cause);
    }
    if (endTime <= startTime) {
      throw refusal(placeOf(index, 'endTime'), 'Must be after startTime, on the 24-hour clock');
    }
    bells.set(period, { startTime, endTime });
    earlier = row;
  }
  return bells;
}
