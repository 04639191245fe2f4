import { RecordsError, type RecordsProblem } from '../../records/document';
import { excerpt, placeIn, refusal } from '../places';
import type { Cell } from './cells';
import { columnsOf, type Column } from './columns';
import type { DateSettings } from './dates';
import { ignoringOption, type IgnoredColumns } from './ignored-columns';
import { isDataNotTitle } from './likeness';
import { nameKey, type TableList } from './lists';

export const ROWS_TO_SEARCH = 30;
export const MOST_PROBLEMS = 20;

export type TableSettings = DateSettings & { ignored: IgnoredColumns };
/** `label` names the file, and the sheet if it is one. */
export type TableSource = { label: string; list: TableList };

export type Header = TableSource & {
  rowNumber: number;
  headings: string[];
  /** Each heading's column. There is none under an empty or an ignored heading. */
  columns: (Column | undefined)[];
  /** The same columns again, to try text on: a column remembers the dates that it has read. */
  probes: (Column | undefined)[];
};

const headingOf = (cell: Cell): string => (typeof cell === 'string' ? cell.trim() : '');

/** How many of the list's columns these cells name. */
export function namesIn(cells: Cell[], list: TableList): number {
  const keys = new Set(cells.map((cell) => nameKey(headingOf(cell))));
  return Object.keys(list.rowSchema.shape).filter((field) => keys.has(nameKey(field))).length;
}

function fieldsOf({ rowSchema }: TableList): string {
  return Object.keys(rowSchema.shape).join(', ');
}

function matchHeadings(
  { label, list, rowNumber, headings }: Omit<Header, 'columns' | 'probes'>,
  settings: TableSettings,
): Header['columns'] {
  const known = columnsOf(list, settings);
  const found = new Set<Column>();
  const problems: RecordsProblem[] = [];

  const columns = headings.map((heading) => {
    const column = known.get(nameKey(heading));
    const place = placeIn(label, rowNumber, excerpt(heading));
    if (!heading || settings.ignored.leavesOut(list, heading, Boolean(column), place)) return;
    if (!column) {
      const cause = `Is not a known column. Rename it to one of ${fieldsOf(list)}, or pass ${ignoringOption(list, excerpt(heading))}`;
      problems.push({ ...place, cause });
    } else if (found.has(column)) problems.push({ ...place, cause: 'This column appears twice' });
    else found.add(column);
    return column;
  });

  for (const column of known.values()) {
    if (column.isRequired && !found.has(column)) {
      problems.push({
        ...placeIn(label, rowNumber, column.field),
        cause: 'This column is missing',
      });
    }
  }
  if (problems.length > 0) throw new RecordsError(problems.slice(0, MOST_PROBLEMS));
  return columns;
}

/** The header is the row that names the most columns. Only a title may stand above it. */
export function findHeader(source: TableSource, top: Cell[][], settings: TableSettings): Header {
  const { label, list } = source;
  const counts = top.map((cells) => namesIn(cells, list));
  const index = counts.indexOf(Math.max(1, ...counts));
  const headings = top[index]?.map(headingOf);
  if (!headings) {
    const cause = `Has no header row in its first ${ROWS_TO_SEARCH} rows. The columns are ${fieldsOf(list)}`;
    throw refusal(placeIn(label), cause);
  }

  const header = { label, list, rowNumber: index + 1, headings };
  const columns = matchHeadings(header, settings);
  const spare = columnsOf(list, settings);
  const probes = columns.map((column) => column && spare.get(nameKey(column.field)));
  const stray = top.slice(0, index).findIndex((cells) => isDataNotTitle(cells, probes));
  if (stray >= 0) {
    const cause = `Looks like data, but is above the header in row ${header.rowNumber}. Move the header to the top, or remove this row if it is a title`;
    throw refusal(placeIn(label, stray + 1), cause);
  }
  return { ...header, columns, probes };
}
