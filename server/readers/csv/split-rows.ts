import { Readable } from 'node:stream';

import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';

export const DELIMITERS = [',', ';', '\t', '|'];
export const LINE_BREAK = /\r\n?|\n/;

/** A spreadsheet's width and height. One may save every empty cell that was ever formatted. */
const [MOST_CELLS, MOST_EMPTY_ROWS] = [2 ** 14, 2 ** 20];
/** The parser takes many times longer over a row whose width is not that of the first. */
const MOST_UNEVEN_EMPTY_ROWS = 5000;
const MOST_ROW_BYTES = 2 ** 18;
const PIECE_BYTES = 2 ** 14;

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
function brokenRow(error: CsvError): BrokenRow {
  const row = Number(error.records) + 1;
  return error.code === 'CSV_MAX_RECORD_SIZE'
    ? new BrokenRow(row, null, 'Is too long for a row. Is a quote left open?')
    : new BrokenRow(
        row,
        Number(error.index),
        'Has a stray or unclosed quote. Quote the cell, and write " as ""',
      );
}

/** Quotes are strict: a relaxed parser lets one stray quote swallow the rows after it. */
function optionsFor({ delimiter, quote = '"' }: Dialect): Options {
  return {
    delimiter,
    quote,
    escape: quote,
    record_delimiter: ['\n', '\r\n', '\r'],
    trim: true,
    relax_column_count: true,
    // The parser's limit on a row's size counts no separators, until it takes them for text.
    ignore_last_delimiters: MOST_CELLS + 1,
    max_record_size: MOST_ROW_BYTES,
  };
}

function* piecesOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) yield bytes.subarray(at, at + PIECE_BYTES);
}

/** Passes on each row that is not empty, with the number that a spreadsheet would show for it. */
export async function splitRows(
  text: string,
  dialect: Dialect,
  take: (cells: string[], row: number) => void,
): Promise<void> {
  let [row, filled, uneven, width] = [0, 0, 0, 0];
  function next(cells: string[]): void {
    row++;
    width ||= cells.length;
    if (cells.length > MOST_CELLS) throw new BrokenRow(row, null, 'Has too many cells');
    if (cells.some((cell) => cell.trim())) {
      filled++;
      take(cells, row);
    } else if (
      row > MOST_EMPTY_ROWS + 2 * filled ||
      (cells.length !== width && ++uneven > MOST_UNEVEN_EMPTY_ROWS + filled)
    ) {
      throw new BrokenRow(row, null, 'Is one of far too many empty rows');
    }
  }

  const parser = Readable.from(piecesOf(Buffer.from(text))).pipe(parse(optionsFor(dialect)));
  try {
    // One wait for each piece: a promise for each row would cost as much as parsing it.
    for await (const first of parser) {
      for (let cells = first; cells; cells = parser.read()) next(cells);
    }
  } catch (error) {
    throw error instanceof CsvError ? brokenRow(error) : error;
  }
}

/** One line's cells. A title is free to have a stray quote. */
export function splitLine(line: string, dialect: Dialect): string[] {
  try {
    return parseSync(line, optionsFor(dialect))[0]?.slice(0, MOST_CELLS) ?? [];
  } catch {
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
