import { quoted } from '../places';
import { CellError } from './cell-error';
import type { Column } from './columns';

/** A workbook's cell whose text depends on its column. It throws a `CellError` with a whole cause. */
export type TypedCell = { textIn(column: Column): string };
export type Cell = string | TypedCell;

export function isFilled(cell: Cell | undefined): cell is Cell {
  return typeof cell === 'object' || Boolean(cell?.trim());
}

export function textOf(cell: Cell, column: Column): string {
  const text = typeof cell === 'string' ? cell : cell.textIn(column);
  // A space at either end of a quoted password is part of it.
  return column.field === 'password' ? text : text.trim();
}

/** The field's value, or a `CellError` with a whole cause. */
export function readCell(cell: Cell, column: Column): unknown {
  const text = textOf(cell, column);
  if (!text && column.isRequired) throw new CellError('Is empty');
  if (!text) return column.whenEmpty;
  try {
    return column.read(text.includes('\r') ? text.replace(/\r\n?/g, '\n') : text);
  } catch (error) {
    throw error instanceof CellError ? new CellError(`${quoted(text)} ${error.message}`) : error;
  }
}
