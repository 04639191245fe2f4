import { CellError, UnclearCell } from './cell-error';
import { isFilled, textOf, type Cell } from './cells';
import type { Column } from './columns';

/** A title seldom fills more than a label and its value. */
const MOST_TITLE_CELLS = 2;
const ONE_WORD = /^[\p{L}\p{N}][^\s:=]*$/u;

type Columns = (Column | undefined)[];
type Filled = { cell: Cell; column: Column };

function filledOf(cells: Cell[], columns: Columns): Filled[] {
  return cells.flatMap((cell, index) => {
    const column = columns[index];
    return column && isFilled(cell) ? { cell, column } : [];
  });
}

const isTelling = ({ column }: Filled): boolean => ['moment', 'value'].includes(column.holds);

function fits({ cell, column }: Filled): boolean {
  try {
    column.read(textOf(cell, column));
    return true;
  } catch (error) {
    if (!(error instanceof CellError)) throw error;
    return error instanceof UnclearCell;
  }
}

/** Whether a line that lies within a cell would pass for a row of the table. */
export function isRowNotText(cells: Cell[], columns: Columns): boolean {
  return cells.length >= columns.length && filledOf(cells, columns).filter(isTelling).every(fits);
}

/** Whether a row above the header is one of the table's own, as sorting the whole sheet leaves. */
export function isDataNotTitle(cells: Cell[], columns: Columns): boolean {
  // "Exported:" and a date.
  if (String(cells[0]).trim().endsWith(':')) return false;
  if (columns.some((column, index) => column?.isRequired && !isFilled(cells[index]))) return false;

  const filled = filledOf(cells, columns);
  const telling = filled.filter(isTelling);
  if (telling.length > 0) return telling.some(fits);
  // With only text to go by, a title with a comma in it shows by lacking the other separators.
  if (cells.length <= columns.findLastIndex(Boolean)) return false;
  return filled
    .filter(({ column }) => column.holds === 'id')
    .map(({ cell }) => String(cell).trim())
    .every((id) => ONE_WORD.test(id) || (filled.length > MOST_TITLE_CELLS && /\d/.test(id)));
}
