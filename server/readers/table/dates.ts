import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import { instantSchema, type BellTime, type SchoolDate } from '@/core/api/common';
import { addDays, isSchoolDate } from '@/core/schedule/calendar';

import { instant, MINUTE_MS, utcOffsetsBetween } from '../../db/time';
import { remembering } from '../remembering';
import { CellError, UnclearCell } from './cell-error';
import { DATE_ORDERS, type DateOrder } from './date-order';

export type DateSettings = { dateOrder?: DateOrder; timeZone?: string | null };

// Separators become spaces before these are tried.
const PLAIN_PATTERNS = ['yyyy M d', 'yyyyMMdd', 'd MMMM yyyy', 'MMMM d yyyy', 'd MMMM yy'];
const ORDERED_PATTERNS: Record<DateOrder, string[]> = {
  dmy: ['d M yyyy', 'd M yy'],
  mdy: ['M d yyyy', 'M d yy'],
  ymd: ['yy M d'],
};
const CENTURY_OF_SHORT_YEARS = new Date(2050, 0, 1);

// 0.35 is a spreadsheet's fraction of a day, not a time after midnight.
const TIME = /^(?!0\.)(\d{1,2})(?:[:.h](\d\d))?(?::(\d\d)(?:\.\d+)?)?\s*(?:([ap])\.?m\.?)?$/i;
const DATE_THEN_TIME = /^(.+?)(?:T|,?\s+)(\d{1,2}:\d\d.*?)\s*(Z|[+-]\d\d:\d\d)?$/;

function matchDate(words: string, patterns: string[]): SchoolDate | undefined {
  // `yyyy` would also take "27" as the year 27.
  const date = patterns
    .map((pattern) => parse(words, pattern, CENTURY_OF_SHORT_YEARS))
    .find((found) => isValid(found) && found.getFullYear() >= 1900);
  return date && format(date, 'yyyy-MM-dd');
}

/** Each date that the text could be, with the orders that read it so. */
function readingsOf(text: string, orders: readonly DateOrder[]): Map<SchoolDate, DateOrder[]> {
  const words = text
    .replace(/[T\s]0?0:00(:00)?$/, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const plain = matchDate(words, PLAIN_PATTERNS);
  const readings = new Map<SchoolDate, DateOrder[]>();
  for (const order of orders) {
    const date = plain ?? matchDate(words, ORDERED_PATTERNS[order]);
    if (date) readings.set(date, [...(readings.get(date) ?? []), order]);
  }
  return readings;
}

/** Reads the dates of one column, which must all be in one order. */
export function dateReader({ dateOrder }: DateSettings): (text: string) => SchoolDate {
  const orders = dateOrder ? [dateOrder] : DATE_ORDERS;
  let above = { text: '', orders };

  function read(text: string): SchoolDate {
    if (isSchoolDate(text)) return text;
    const [reading, other] = readingsOf(text, orders);
    if (!reading) {
      const order = dateOrder ? ` in ${dateOrder} order` : '';
      throw new CellError(`is not a date${order}. Use YYYY-MM-DD`);
    }
    const [date, fitting] = reading;
    if (other) {
      throw new UnclearCell(
        `could be ${date} or ${other[0]}. State the date order: --date-order dmy, mdy or ymd`,
      );
    }
    const shared = above.orders.filter((order) => fitting.includes(order));
    if (shared.length === 0) {
      throw new UnclearCell(
        `is in ${fitting[0]} order, but "${above.text}" above it is in ${above.orders[0]} order. Use one order in a column`,
      );
    }
    if (shared.length < above.orders.length) above = { text, orders: shared };
    return date;
  }
  return remembering(read);
}

function readClock(text: string): `${BellTime}:${string}` {
  const [, hour, minute, second = '00', half] = TIME.exec(text) ?? [];
  const hours = half ? (Number(hour) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  const isTime = (minute ?? half) && Number(hour) <= (half ? 12 : 23) && Number(minute ?? 0) < 60;
  if (!isTime) throw new CellError('is not a time. Use HH:mm, such as 08:30');
  return `${String(hours).padStart(2, '0')}:${minute ?? '00'}:${second}`;
}

export function readTime(text: string): BellTime {
  return readClock(text).slice(0, 5);
}

function instantOnClock(local: string, timeZone: string): string {
  const date = local.slice(0, 10);
  const readings = utcOffsetsBetween(timeZone, addDays(date, -1), addDays(date, 1)).map(
    ({ from, minutes }) => ({
      from,
      time: instant(`${local}Z`, -minutes * MINUTE_MS),
    }),
  );
  // Near a clock change, the latest offset that had begun by then is the one on the clock.
  return readings.reduce((best, reading) => (reading.time >= reading.from ? reading : best)).time;
}

/** With no UTC offset the time is on the school's clock, and a date alone means its noon. */
export function instantReader(settings: DateSettings): (text: string) => string {
  const readDate = dateReader(settings);
  return (text) => {
    if (instantSchema.safeParse(text).success) return text;
    const [, date = text, time = '12:00', offset] = DATE_THEN_TIME.exec(text) ?? [];
    const local = `${readDate(date)}T${readClock(time)}`;
    if (offset) return local + offset;
    if (settings.timeZone) return instantOnClock(local, settings.timeZone);
    throw new UnclearCell(
      'has no UTC offset. Add one, such as +05:30, or give the school a timeZone',
    );
  };
}
