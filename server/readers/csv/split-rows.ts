import { CsvError, parse } from 'csv-parse/sync';

export const DELIMITERS = [',', ';', '\t', '|'];
export const LINE_BREAK = /\r\n?|\n/;

/** A spreadsheet's width and height. One may save every empty cell that was ever formatted. */
const [MOST_CELLS, MOST_EMPTY_ROWS] = [2 ** 14, 2 ** 20];
/** The parser takes many times longer over a row whose width is not that of the first. */
const MOST_UNEVEN_EMPTY_ROWS = 1000;
const MOST_ROW_BYTES = 2 ** 18;

export type Dialect = { delimiter: string; quote?: string };

/** The text cannot be divided into rows and cells. `row` counts from 1, and `index` from 0. */
export class BrokenRow extends Error {
  readonly row: number;
  readonly index: number | null;

  constructor(row: number, index: number | null, cause: string) {
    super(cause);
    this.row = row;
    this.index = index;
  }
}

/** The parser's own message can quote the cell, which may be a password. */
function brokenRow(error: CsvError, rowsBefore: number): BrokenRow {
  const row = rowsBefore + Number(error.empty_lines) + 1;
  return error.code === 'CSV_MAX_RECORD_SIZE'
    ? new BrokenRow(row, null, 'Is too long for a row. Is a quote left open?')
    : new BrokenRow(
        row,
        Number(error.index),
        'Has a stray or unclosed quote. Quote the cell, and write " as ""',
      );
}

/** Passes on each row that is not empty, with the number that a spreadsheet would show for it. */
export function splitRows(
  text: string,
  { delimiter, quote = '"' }: Dialect,
  take: (cells: string[], row: number) => void,
): void {
  const seen = { rows: 0, filled: 0, uneven: 0, width: 0 };
  try {
    // Quotes are strict: a relaxed parser lets one stray quote swallow the rows after it.
    parse(text, {
      delimiter,
      quote,
      escape: quote,
      record_delimiter: ['\n', '\r\n', '\r'],
      trim: true,
      skip_empty_lines: true,
      relax_column_count: true,
      // The parser's limit on a row's size counts no separators, until it takes them for text.
      ignore_last_delimiters: MOST_CELLS + 1,
      max_record_size: MOST_ROW_BYTES,
      on_record: (cells, { empty_lines }) => {
        const row = ++seen.rows + empty_lines;
        if (cells.length > MOST_CELLS) throw new BrokenRow(row, null, 'Has too many cells');
        seen.width ||= cells.length;
        if (cells.some((cell) => cell.trim())) {
          seen.filled++;
          take(cells, row);
        } else if (
          seen.rows > MOST_EMPTY_ROWS + 2 * seen.filled ||
          (cells.length !== seen.width && ++seen.uneven > MOST_UNEVEN_EMPTY_ROWS + seen.filled)
        ) {
          throw new BrokenRow(row, null, 'Is one of too many rows with only separators or spaces');
        }
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? brokenRow(error, seen.rows) : error;
  }
}

/** One line's cells. A title is free to have a stray quote. */
export function splitLine(line: string, dialect: Dialect): string[] {
  let found: string[] = [];
  try {
    splitRows(line, dialect, (cells) => (found = cells));
    return found;
  } catch (error) {
    if (!(error instanceof BrokenRow)) throw error;
    return line.split(dialect.delimiter, MOST_CELLS).map((cell) => cell.replaceAll('"', ''));
  }
}

/** The first lines, each with the offset at which it starts. */
export function topLines(text: string, count: number): { line: string; start: number }[] {
  const lines = [];
  for (const match of text.slice(0, MOST_ROW_BYTES).matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    if (lines.push({ line: match[1] ?? '', start: match.index }) === count) break;
  }
  return lines;
}
