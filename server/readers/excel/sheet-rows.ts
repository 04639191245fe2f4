import { excerpt, placeIn, refusal } from '../places';
import { isFilled, type Cell } from '../table/cells';
import type { Attributes, XmlVisitor } from '../xml/walk-xml';
import { faultyCell, momentCell, plainNumber, unescaped, type NumberFormat } from './cells';

/** Counts the empty ones too, between filled cells and in merged ones. */
const MOST_CELLS = 20_000_000;

export type SheetRow = { number: number; cells: Cell[] };
/** What the cells of all sheets refer to by number. */
type Shared = { texts: string[]; formats: NumberFormat[] };
type StoredCell = { attributes: Attributes; value?: string; isFormula?: boolean };

/** Counted from 0: "C7" is in column 2. */
function columnOf(address: string): number {
  let column = 0;
  for (let i = 0; address.charAt(i) >= 'A'; i++)
    column = column * 26 + (address.charCodeAt(i) % 32);
  return column - 1;
}

/** An error or a missing result is not an empty cell, which would erase what is stored. */
function toCell({ attributes, value, isFormula }: StoredCell, { texts, formats }: Shared): Cell {
  const { t: type = 'n', s: style = 0 } = attributes;
  if (isFormula && (type === 'str' ? value === undefined : !value)) {
    return faultyCell('Is a formula with no result. Open the workbook and save it again');
  }
  if (!value) return '';
  switch (type) {
    case 'n':
      return (formats[Number(style)] ?? plainNumber)(Number(value));
    case 's':
      return texts[Number(value)] ?? faultyCell('Is damaged');
    case 'b':
      return String(value === '1' || value === 'true');
    case 'd':
      return momentCell(value.replace(/(T00:00:00(\.0+)?)?Z?$/, ''));
    case 'e':
      return faultyCell(`Holds the error ${excerpt(value)}`);
    default:
      return unescaped(value);
  }
}

/** A cell that is merged over rows, such as a class beside its students, is that of each row. */
function fillMerged(rows: SheetRow[], ranges: string[], spend: (cells: number) => void): void {
  const byNumber = new Map(ranges.length > 0 ? rows.map((row) => [row.number, row.cells]) : []);
  for (const range of ranges) {
    const column = columnOf(range);
    const [first = 0, last = 0] = range.match(/\d+/g)?.map(Number) ?? [];
    const corner = byNumber.get(first)?.[column];
    if (!corner || last <= first) continue;
    spend((last - first) * (column + 1));
    for (let number = first + 1; number <= last; number++) {
      const cells = byNumber.get(number);
      if (cells) put(cells, column, corner);
    }
  }
}

function put(cells: Cell[], column: number, cell: Cell): void {
  while (cells.length < column) cells.push('');
  cells[column] = cell;
}

export function rowsOfSheet(
  label: string,
  walk: (visitor: XmlVisitor) => void,
  shared: Shared,
): SheetRow[] {
  const rows: SheetRow[] = [];
  const merged: string[] = [];
  let row: SheetRow = { number: 0, cells: [] };
  let stored: StoredCell = { attributes: {} };
  let [column, cellsLeft] = [-1, MOST_CELLS];

  function spend(cells: number): void {
    if ((cellsLeft -= cells) >= 0) return;
    const cause = `Spans over ${MOST_CELLS.toLocaleString('en')} cells. Delete any that lie far from the table`;
    throw refusal(placeIn(label), cause);
  }

  function endCell(): void {
    const cell = toCell(stored, shared);
    column = stored.attributes.r ? columnOf(stored.attributes.r) : column + 1;
    if (!isFilled(cell)) return;
    spend(Math.max(column + 1 - row.cells.length, 0));
    put(row.cells, column, cell);
  }

  walk({
    open: (tag, attributes) => {
      if (tag === 'c') stored = { attributes: attributes() };
      else if (tag === 'f') stored.isFormula = true;
      else if (tag === 'mergeCell') merged.push(attributes().ref ?? '');
      else if (tag === 'row') {
        row = { number: Number(attributes().r ?? row.number + 1), cells: [] };
        column = -1;
      }
    },
    close: (tag, text, parent) => {
      if (tag === 'c') endCell();
      else if (tag === 'v' || (tag === 't' && parent !== 'rPh'))
        stored.value = (stored.value ?? '') + text;
      else if (parent === 'sheetData' && row.cells.length > 0) rows.push(row);
    },
  });
  fillMerged(rows, merged, spend);
  return rows;
}
