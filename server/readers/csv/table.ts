import { CsvError, parse } from 'csv-parse/sync';

import { RecordsError, type RecordsProblem } from '../../records/document';
import { CellError } from './cell-error';
import type { Column } from './columns';
import { findHeader, matchHeadings } from './header';
import type { CsvRow } from './lists';

const MOST_PROBLEMS = 20;
const LONGEST_QUOTED_TEXT = 40;

export type Table = {
  file: string;
  rows: CsvRow[];
  /** Where each row is in a spreadsheet, which counts titles and empty rows too. */
  rowNumbers: number[];
  /** Each field's heading as the file spells it. */
  headings: Map<string, string>;
};

function readCell(column: Column, cell: string): unknown {
  // A space at either end of a quoted password is part of it.
  const text = column.field === 'password' ? cell : cell.trim();
  if (text) return column.read(text);
  if (column.isRequired) throw new CellError('Is empty');
  return column.whenEmpty;
}

function causeOf(error: CellError, cell: string): string {
  const text = cell.trim().slice(0, LONGEST_QUOTED_TEXT);
  return text ? `${JSON.stringify(text)} ${error.message}` : error.message;
}

/** One CSV file's rows as typed values. Throws a `RecordsError` that names the file as its list. */
export function readTable(
  file: string,
  rawText: string,
  columns: ReadonlyMap<string, Column>,
  ignoredColumns: readonly string[],
): Table {
  const text = rawText.replace(/\r\n?/g, '\n');
  const { linesAbove, start, delimiter } = findHeader(file, text, columns);
  const table: Table = { file, rows: [], rowNumbers: [], headings: new Map() };
  const problems: RecordsProblem[] = [];
  let headings: string[] = [];
  let matches: ReturnType<typeof matchHeadings> = [];
  let rowNumber = linesAbove;

  function report(index: number, cause: string): void {
    const field = headings[index] || `column ${index + 1}`;
    problems.push({ list: file, row: rowNumber, field, cause });
    if (problems.length >= MOST_PROBLEMS) throw new RecordsError(problems);
  }

  function takeHeader(cells: string[]): void {
    headings = cells;
    matches = matchHeadings(cells, columns, ignoredColumns, { list: file, row: rowNumber });
    for (const [index, column] of matches.entries()) {
      if (typeof column === 'object') table.headings.set(column.field, cells[index] ?? '');
    }
  }

  function takeRow(cells: string[]): void {
    const row: CsvRow = {};
    for (let index = 0; index < Math.max(cells.length, matches.length); index++) {
      const [column, cell = ''] = [matches[index], cells[index]];
      if (!column && cell.trim()) {
        report(index, 'Has a value but no heading. Is there an unquoted separator in this row?');
      }
      if (typeof column !== 'object') continue;
      try {
        const value = readCell(column, cell);
        if (value !== undefined) row[column.field] = value;
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        report(index, causeOf(error, cell));
      }
    }
    table.rows.push(row);
    table.rowNumbers.push(rowNumber);
  }

  function takeRecord(cells: string[]): null {
    rowNumber++;
    const isEmpty = cells.every((cell) => !cell.trim());
    const repeatsHeader = headings.every((heading, index) => heading === cells[index]);
    if (headings.length === 0) takeHeader(cells);
    else if (!isEmpty && !repeatsHeader) takeRow(cells);
    return null;
  }

  try {
    // Quotes are strict: a relaxed parser lets one stray quote swallow the rows after it.
    parse(text.slice(start), {
      delimiter,
      record_delimiter: '\n',
      trim: true,
      relax_column_count: true,
      on_record: takeRecord,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // The parser's own message can quote the cell, which may be a password.
    rowNumber++;
    report(Number(error.index), 'Has a stray or unclosed quote. Quote the cell, and write " as ""');
  }
  if (problems.length > 0) throw new RecordsError(problems);
  return table;
}
