import { CellError } from '../table/cell-error';
import type { Cell, TypedCell } from '../table/cells';

/** Begins the cause that stands in for a cell that cannot be read. It is no character of any text. */
export const FAULT_MARK = '\ufdd0';

/** Excel keeps 15 digits of a number. */
const LARGEST_EXACT_NUMBER = 1e15;
/** A time with no date falls on day 0 of the workbook's calendar, which is in 1899 or 1904. */
const FIRST_REAL_YEAR = 1905;

function faultyCell(cause: string): TypedCell {
  return {
    textIn: () => {
      throw new CellError(cause);
    },
  };
}

/** The library gives the time on the school's clock as if it were UTC. */
function momentText(moment: Date): string {
  const rounded = new Date(Math.round(moment.getTime() / 1000) * 1000);
  if (Number.isNaN(rounded.getTime())) throw new CellError('Is too large a number for a date');
  const [date, time = ''] = rounded.toISOString().split(/[T.]/);
  if (rounded.getUTCFullYear() < FIRST_REAL_YEAR) return time;
  return time === '00:00:00' ? `${date}` : `${date} ${time}`;
}

function momentCell(moment: Date): TypedCell {
  return {
    textIn: ({ holds }) => {
      if (holds === 'moment') return momentText(moment);
      // Class "7-1" and the topic "3/4" turn into dates as they are typed.
      throw new CellError('Excel made a date or time of this. Format it as text and type it again');
    },
  };
}

/** Excel stores 90% as 0.9. */
function fractionCell(fraction: number): TypedCell {
  return {
    textIn: ({ field }) => numberText(field === 'attendanceThreshold' ? fraction * 100 : fraction),
  };
}

function numberText(number: number): string {
  if (Math.abs(number) >= LARGEST_EXACT_NUMBER) return number.toExponential();
  return String(Number.isInteger(number) ? number : Number(number.toPrecision(15)));
}

export function toCell(value: unknown): Cell {
  if (value instanceof Date) return momentCell(value);
  if (typeof value === 'number') {
    return value > 0 && value <= 1 ? fractionCell(value) : numberText(value);
  }
  const text = String(value ?? '');
  return text.startsWith(FAULT_MARK) ? faultyCell(text.slice(1)) : text;
}
