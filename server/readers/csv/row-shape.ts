import { counted } from '@/core/text/text';

import type { Header } from '../table/header';
import { isRowNotText } from '../table/likeness';
import { LINE_BREAK } from './split-rows';

/** A run of swallowed rows shows in its first few. */
const LINES_TO_TRY = 20;

export type RowFault = { index: number | null; cause: string };

/**
 * Two stray quotes, such as ditto marks, make one cell of all that lies between them. The lines of
 * such a row would pass for rows themselves, which those of a real text would not.
 */
function swallowsRows(cells: string[], delimiter: string, { probes }: Header): boolean {
  const isRow = (line = ''): boolean => isRowNotText(line.split(delimiter), probes);
  const lines = cells.join(delimiter).split(LINE_BREAK);
  const inner = lines.slice(1, -1).slice(0, LINES_TO_TRY);
  return inner.some(isRow) || (isRow(lines.at(-1)) && isRow(lines[0]));
}

/** Finds what puts a row's text under the wrong heading, or into another row. */
export function shapeChecker(
  header: Header,
  delimiter: string,
): (cells: string[]) => RowFault | undefined {
  const width = header.headings.length;
  const last = header.headings.findLastIndex(Boolean);
  // An unquoted separator pushes the last cell out. If that is never empty, empty ones are harmless.
  const mayBePadded = header.columns[last]?.isRequired;

  return (cells) => {
    const index = cells.findIndex((cell) => LINE_BREAK.test(cell));
    if (index >= 0 && swallowsRows(cells, delimiter, header)) {
      const cause =
        'Opens a quote that takes in the rows below. Write out a ditto mark, and " as ""';
      return { index, cause };
    }
    if (cells.length === width) return undefined;
    if (mayBePadded && cells.findLastIndex(Boolean) === last) return undefined;
    const hint =
      cells.length < width
        ? 'Is the file cut off, or a line break left unquoted?'
        : `Put quotes around any text with ${JSON.stringify(delimiter)} in it`;
    const cause = `Has ${counted(cells.length, 'cell')}, but the header has ${width}. ${hint}`;
    return { index: null, cause };
  };
}
