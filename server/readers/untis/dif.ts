import path from 'node:path';

import { counted } from '@/core/text/text';

import { BrokenRow, DELIMITERS, splitLine, splitRows, topLines } from '../csv/split-rows';
import type { Dialect } from '../csv/split-rows';
import { placeIn, refusal, type Place } from '../places';
import { readText } from '../read-file';
import { ROWS_TO_SEARCH } from '../table/header';
import { MOST_EXPORT_MEGABYTES } from '../timetable/lesson-period';

/** A row of one of Untis's DIF files, which have no header. */
export type DifRow = { cells: string[]; place: Place };

/** Whoever exports picks the separator and the quote. */
function dialectOf(top: string): Dialect {
  const quote = !top.includes('"') && /(^|[,;\t|])'/.test(top) ? "'" : '"';
  const bare = top.replace(new RegExp(`${quote}.*?${quote}`, 'g'), '');
  const count = (delimiter: string): number => bare.split(delimiter).length;
  return { quote, delimiter: DELIMITERS.reduce((a, b) => (count(b) > count(a) ? b : a)) };
}

/** The file's rows, from the first that `isData` accepts. Any above it are a title. */
export async function readDif(
  file: string,
  encoding: string | undefined,
  isData: (cells: string[]) => boolean,
): Promise<DifRow[]> {
  const name = path.basename(file);
  const text = readText(file, encoding, MOST_EXPORT_MEGABYTES).normalize();
  const top = topLines(text, ROWS_TO_SEARCH);
  const dialect = dialectOf(top.map(({ line }) => line).join('\n'));
  const firstData = top.findIndex(({ line }) => isData(splitLine(line, dialect)));
  const rowsAbove = Math.max(firstData, 0);

  const rows: DifRow[] = [];
  try {
    await splitRows(text.slice(top[rowsAbove]?.start), dialect, (cells, row) => {
      const width = rows[0]?.cells.length ?? cells.length;
      if (cells.length !== width) {
        const cause = `Has ${counted(cells.length, 'field')}, but the first row has ${width}. Is the file cut off?`;
        throw new BrokenRow(row, null, cause);
      }
      rows.push({ cells: cells.map((cell) => cell.trim()), place: placeIn(name, rowsAbove + row) });
    });
  } catch (error) {
    if (!(error instanceof BrokenRow)) throw error;
    throw refusal(placeIn(name, rowsAbove + error.row), error.message);
  }
  return rows;
}
