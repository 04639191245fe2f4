import { quoted, refusal } from '../places';
import { CellError } from '../table/cell-error';
import { readTime } from '../table/dates';
import type { Bell, BellBreak } from '../timetable/lesson-period';
import { nameOf, type Element } from './elements';

function bellOf(element: Element): Bell {
  const timeIn = (field: 'starttime' | 'endtime'): string => {
    const text = element[field] ?? '';
    try {
      return readTime(text);
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      throw refusal({ ...element.place, field }, `${quoted(text)} ${error.message}`);
    }
  };
  return { startTime: timeIn('starttime'), endTime: timeIn('endtime') };
}

/** The times of a card's period. A long lesson may run on past the last bell, and then ends with it. */
export function bellFinder(periods: Element[]): (card: Element, isLong: boolean) => Bell {
  const byNumber = new Map(periods.map((element) => [Number(element.period), element]));
  const last = [...byNumber.keys()].reduce((a, b) => Math.max(a, b), 0);
  return ({ period = '', place }, isLong) => {
    const isPastLast = isLong && Number(period) > last;
    const element = period && byNumber.get(isPastLast ? last : Number(period));
    if (!element)
      throw refusal({ ...place, field: 'period' }, `${quoted(period)} has no bell times`);
    const bell = bellOf(element);
    return isPastLast ? { ...bell, startTime: bell.endTime } : bell;
  };
}

export function breaksOf(breaks: Element[]): BellBreak[] {
  return breaks
    .filter(({ starttime, endtime }) => starttime && endtime && starttime !== endtime)
    .map((pause) => ({ ...bellOf(pause), name: nameOf(pause) || 'Break', place: pause.place }));
}
