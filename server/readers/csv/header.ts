import { RecordsError, type RecordsProblem } from '../../records/document';
import { nameKey, type Column } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_TO_SEARCH = 30;

type Columns = ReadonlyMap<string, Column>;
export type HeaderPlace = { linesAbove: number; start: number; delimiter: string };

function fieldsOf(columns: Columns): string {
  return [...columns.values()].map(({ field }) => field).join(', ');
}

/** The header is the line that names the most columns. Whatever is above it is a title. */
export function findHeader(file: string, text: string, columns: Columns): HeaderPlace {
  let best: (HeaderPlace & { score: number }) | undefined;
  let start = 0;
  for (const [linesAbove, line] of text.split('\n', LINES_TO_SEARCH).entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter);
      const known = names.filter((name) => columns.has(nameKey(name))).length;
      // "id;;" names one column whichever way it is split, but only semicolons divide it.
      const score = known + (names.length > 1 ? 0.5 : 0);
      if (known > 0 && score > (best?.score ?? 0)) best = { linesAbove, start, delimiter, score };
    }
    start += line.length + 1;
  }
  if (best) return best;
  const cause = `Has no header row. The columns are ${fieldsOf(columns)}`;
  throw new RecordsError([{ list: file, row: null, field: null, cause }]);
}

/** Each heading's column. It is 'ignored' on request, and undefined under an empty heading. */
export function matchHeadings(
  headings: string[],
  columns: Columns,
  ignoredColumns: readonly string[],
  place: Pick<RecordsProblem, 'list' | 'row'>,
): (Column | 'ignored' | undefined)[] {
  const ignored = ignoredColumns.map(nameKey);
  const keys = headings.map(nameKey);
  const problems: RecordsProblem[] = [];

  const matches = headings.map((field, index) => {
    const key = nameKey(field);
    if (!key) return undefined;
    if (ignored.includes(key)) return 'ignored';
    if (!columns.has(key)) {
      const cause = `Is not a known column. Rename it to one of ${fieldsOf(columns)}, or pass --ignore-column "${field}"`;
      problems.push({ ...place, field, cause });
    } else if (keys.indexOf(key) < index) {
      problems.push({ ...place, field, cause: 'This column appears twice' });
    }
    return columns.get(key);
  });

  for (const column of columns.values()) {
    if (column.isRequired && !matches.includes(column)) {
      problems.push({ ...place, field: column.field, cause: 'This column is missing' });
    }
  }
  if (problems.length > 0) throw new RecordsError(problems);
  return matches;
}
