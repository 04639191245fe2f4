import type { SchoolDate } from '@/core/api/common';
import type { UtcOffset } from '@/core/api/profile';

export type Clock = () => Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const realClock: Clock = () => new Date();

/** The form in which instants are stored and compared. */
export function instant(time: Date | string | number, laterByMs = 0): string {
  return new Date(new Date(time).getTime() + laterByMs).toISOString();
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** Minutes east of UTC. */
function offsetAt(timeZone: string, time: number): number {
  const format =
    formats.get(timeZone) ??
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  formats.set(timeZone, format);
  const [, sign, hours, minutes] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(time)) ?? [];
  return sign ? Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) : 0;
}

/** The date at the school. A school with no time zone is taken to share the server's. */
export function dateAt(timeZone: string | null, time: Date): SchoolDate {
  const minutes = timeZone ? offsetAt(timeZone, time.getTime()) : -time.getTimezoneOffset();
  return instant(time, minutes * MINUTE_MS).slice(0, 10);
}

/** The zone's offset on the first date, then each change of it up to the last. */
export function utcOffsetsBetween(
  timeZone: string,
  first: SchoolDate,
  last: SchoolDate,
): UtcOffset[] {
  let minutes = offsetAt(timeZone, Date.parse(first));
  const offsets = [{ from: instant(first), minutes }];
  for (let day = Date.parse(first); day <= Date.parse(last); day += DAY_MS) {
    if (offsetAt(timeZone, day + DAY_MS) === minutes) continue;
    // Clocks change on a quarter of an hour.
    let change = day;
    while (offsetAt(timeZone, change) === minutes && change < day + DAY_MS)
      change += 15 * MINUTE_MS;
    minutes = offsetAt(timeZone, change);
    offsets.push({ from: instant(change), minutes });
  }
  return offsets;
}
