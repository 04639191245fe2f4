import type { BellTime, SchoolDate } from '@/core/api/common';
import { groupBy, keyOf } from '@/core/collections';

import { minutesBetween } from './clock';
import { isTaught, lessonsOn, type Lesson, type Schedule } from './lessons';

/** A shorter gap is only the walk to the next room. */
const SHORTEST_BREAK_MINUTES = 15;

export type Hours = { startTime: BellTime; endTime: BellTime };

/** The lessons that take the same periods at the same time. */
export type Period<Item = Lesson> = Hours & {
  kind: 'period';
  key: string;
  first: number;
  last: number;
  lessons: Item[];
};
export type Break = Hours & { kind: 'break'; key: string; title: string };
export type DayRow<Item = Lesson> = Period<Item> | Break;

export function overlapInTime(a: Hours, b: Hours): boolean {
  return a.startTime < b.endTime && b.startTime < a.endTime;
}

export function isLongGap(from: BellTime, to: BellTime): boolean {
  return minutesBetween(from, to) >= SHORTEST_BREAK_MINUTES;
}

export function periodsOf<Item>(rows: DayRow<Item>[]): Period<Item>[] {
  return rows.filter((row) => row.kind === 'period');
}

/** Ten teachers on lunch duty are ten slots, but one lunch. */
function rowKey({ slot, startTime, endTime }: Lesson): string {
  const periods = slot.kind === 'break' ? [] : [slot.period, slot.lastPeriod];
  return keyOf(startTime, endTime, ...periods);
}

/** The day from top to bottom, with a break wherever the timetable leaves a long gap. */
export function rowsOn(schedule: Schedule, date: SchoolDate): DayRow[] {
  const shown = lessonsOn(schedule, date).filter(
    (lesson) => isTaught(lesson) || !lesson.isCancelled,
  );
  const rows: DayRow[] = [];
  let busyUntil: BellTime | undefined;
  for (const [key, lessons] of groupBy(shown, rowKey)) {
    const [{ slot, subject, startTime, endTime }] = lessons;
    if (busyUntil && isLongGap(busyUntil, startTime)) {
      rows.push({
        kind: 'break',
        key: busyUntil,
        title: 'Break',
        startTime: busyUntil,
        endTime: startTime,
      });
    }
    rows.push(
      slot.kind === 'break'
        ? { kind: 'break', key, title: subject, startTime, endTime }
        : {
            kind: 'period',
            key,
            first: slot.period,
            last: slot.lastPeriod,
            startTime,
            endTime,
            lessons,
          },
    );
    if (!busyUntil || endTime > busyUntil) busyUntil = endTime;
  }
  return rows;
}
