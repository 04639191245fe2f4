import { remembering } from '../remembering';
import { CellError } from '../table/cell-error';
import type { Cell, TypedCell } from '../table/cells';

/** Excel keeps 15 digits of a number. */
const DIGITS = 15;
const DAY_SECONDS = 86_400;
/** The formats that a workbook uses by number alone: Western, East Asian and Thai. */
const MOMENT_FORMATS = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;
const PERCENT_FORMATS = [9, 10];

/** Makes a cell of a stored number, as its format shows it. */
export type NumberFormat = (number: number) => Cell;

export function faultyCell(cause: string): TypedCell {
  return {
    textIn: () => {
      throw new CellError(cause);
    },
  };
}

/** A character that XML cannot hold is stored as `_x000D_`. */
export function unescaped(text: string): string {
  return text.replace(/_x([\dA-F]{4})_/gi, (_, code: string) =>
    String.fromCharCode(parseInt(code, 16)),
  );
}

export function plainNumber(number: number): string {
  if (Math.abs(number) >= 10 ** DIGITS) return number.toExponential();
  return String(Number.isInteger(number) ? number : Number(number.toPrecision(DIGITS)));
}

/** `text` is a date, a time or both, on the school's clock. */
export function momentCell(text: string): TypedCell {
  return {
    textIn: ({ holds }) => {
      if (holds === 'moment') return text;
      // Class "7-1" and the topic "3/4" turn into dates as they are typed.
      throw new CellError('Excel made a date or time of this. Format it as text and type it again');
    },
  };
}

/** A moment is stored as the days since the workbook's day 0. A time alone is part of that day. */
export function momentFormat(is1904: boolean): NumberFormat {
  const dayZero = is1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  return remembering((days: number) => {
    const moment = new Date(dayZero + Math.round(days * DAY_SECONDS) * 1000);
    if (Number.isNaN(moment.getTime())) return faultyCell('Is too large a number for a date');
    const [date = '', time = ''] = moment.toISOString().split(/[T.]/);
    return momentCell(days < 1 ? time : `${date} ${time}`.replace(' 00:00:00', ''));
  });
}

/** `code` is the format's own definition, such as `dd/mm/yyyy`, if it has one. */
export function numberFormat(id: number, code: string, moment: NumberFormat): NumberFormat {
  // Without its literal text, padding, colours and languages.
  const signs = code.slice(0, 255).replace(/"[^"]*"|[\\_*].|\[(?![hms]+\])[^\]]*\]/gi, '');
  const isBuiltIn = !code && MOMENT_FORMATS.some(([first, last]) => id >= first && id <= last);
  if (isBuiltIn || /[dmyhs]/i.test(signs)) return moment;
  if (PERCENT_FORMATS.includes(id) || signs.includes('%')) {
    return (number) => `${plainNumber(number * 100)}%`;
  }
  // The format 000 shows the id 7 as 007.
  const width = /^0+$/.test(signs) ? signs.length : 0;
  return (number) => plainNumber(number).padStart(width, '0');
}
