import type { BellTime, SchoolDate } from '@/core/api/common';
import type { UtcOffset } from '@/core/api/profile';

export type SchoolTime = { date: SchoolDate; time: BellTime };

/**
 * What the school's wall clock reads at an instant, or the phone's if the school has no zone.
 * The server sends offsets because Hermes rejects some `Intl` zone names.
 */
export function schoolTime(instant: number, offsets: UtcOffset[]): SchoolTime {
  const offset = offsets.findLast(({ from }) => Date.parse(from) <= instant) ?? offsets[0];
  const minutes = offset?.minutes ?? -new Date(instant).getTimezoneOffset();
  const wallClock = new Date(instant + minutes * 60_000).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export function greeting(time: BellTime): string {
  if (time < '12:00') return 'Good morning';
  return time < '17:00' ? 'Good afternoon' : 'Good evening';
}

export function minutesBetween(from: BellTime, to: BellTime): number {
  const minutes = (time: BellTime): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
  return minutes(to) - minutes(from);
}
