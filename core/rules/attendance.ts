import type { AttendanceRecord, AttendanceStatus } from '@/core/api/attendance';
import type { Month, SchoolDate } from '@/core/api/common';
import { monthOf } from '@/core/schedule/calendar';
import { distinct } from '@/core/text/text';

export type Tally = Record<AttendanceStatus, number>;

export function tally(records: AttendanceRecord[]): Tally {
  const counts: Tally = { present: 0, absent: 0, late: 0, excused: 0 };
  for (const { status } of records) counts[status] += 1;
  return counts;
}

/** To one decimal, rounded half up in integers. Undefined while no day counts. */
export function attendancePercent({ present, late, absent }: Tally): number | undefined {
  const days = present + late + absent;
  if (days === 0) return undefined;
  return Math.floor((2000 * (present + late) + days) / (2 * days)) / 10;
}

export function percentLabel(percent: number): string {
  return `${percent.toFixed(1)}%`;
}

export type Standing = { percent: number; isMet: boolean };

/** The rounded figure is compared, so the verdict never contradicts the number beside it. */
export function standing(records: AttendanceRecord[], threshold: number): Standing | undefined {
  const percent = attendancePercent(tally(records));
  return percent === undefined ? undefined : { percent, isMet: percent >= threshold };
}

export type MonthStanding = Standing & { month: Month };

export function monthlyStanding(records: AttendanceRecord[], threshold: number): MonthStanding[] {
  return distinct(records.map(({ date }) => monthOf(date))).flatMap((month) => {
    const days = records.filter(({ date }) => monthOf(date) === month);
    const result = standing(days, threshold);
    return result ? [{ month, ...result }] : [];
  });
}

/** A record dated after today is a plan, and counts from its day. */
export function isPlanned({ date }: AttendanceRecord, today: SchoolDate): boolean {
  return date > today;
}
