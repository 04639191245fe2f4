import { RecordsError, type RecordsProblem } from '../../records/document';
import type { Part } from '../parts';
import { excerpt, placeIn } from '../places';
import { CellError } from './cell-error';
import { isFilled, readCell, type Cell } from './cells';
import { MOST_PROBLEMS, type Header } from './header';

export type TablePart = Part & { absentFields: string[] };

/** Gathers the rows under a header as typed values, from a CSV file or a sheet alike. */
export class Table {
  private readonly header: Header;
  private readonly rows: unknown[] = [];
  /** Where each row is in a spreadsheet, which counts titles and empty rows too. */
  private readonly rowNumbers: number[] = [];
  private readonly problems: RecordsProblem[] = [];

  constructor(header: Header) {
    this.header = header;
  }

  report(rowNumber: number, index: number | null, cause: string): void {
    const { label, headings } = this.header;
    const field = index === null ? null : excerpt(headings[index] || `column ${index + 1}`);
    this.problems.push({ ...placeIn(label, rowNumber, field), cause });
    if (this.problems.length >= MOST_PROBLEMS) throw new RecordsError(this.problems);
  }

  /** Takes a row that is not empty. A header that a page break repeats is passed over. */
  add(cells: Cell[], rowNumber: number): void {
    const { headings, columns, list } = this.header;
    if (headings.every((heading, index) => heading === (cells[index] ?? ''))) return;

    const row: Record<string, unknown> = {};
    for (let index = 0; index < Math.max(cells.length, columns.length); index++) {
      const column = columns[index];
      const cell = cells[index] ?? '';
      if (!headings[index] && isFilled(cell)) {
        this.report(rowNumber, index, 'Has a value but no heading');
      }
      if (!column) continue;
      try {
        const value = readCell(cell, column);
        if (value !== undefined) row[column.field] = value;
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        this.report(rowNumber, index, error.message);
      }
    }
    this.rows.push(list.isOfIds ? row.id : row);
    this.rowNumbers.push(rowNumber);
  }

  /** Throws a `RecordsError` if any row was wrong. */
  finish(): TablePart {
    if (this.problems.length > 0) throw new RecordsError(this.problems);
    const { label, list, headings, columns } = this.header;
    const indexOf = (field: string | null): number =>
      columns.findIndex((column) => column?.field === field);
    return {
      list: list.name,
      rows: this.rows,
      absentFields: Object.keys(list.rowSchema.shape).filter((field) => indexOf(field) < 0),
      placeOf: (index, field) =>
        placeIn(label, this.rowNumbers[index ?? -1], headings[indexOf(field)] ?? field),
    };
  }
}
