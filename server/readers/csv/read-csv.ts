import { findHeader, namesIn, ROWS_TO_SEARCH } from '../table/header';
import type { TableSettings, TableSource } from '../table/header';
import type { TableList } from '../table/lists';
import { Table, type TablePart } from '../table/table';
import { shapeChecker } from './row-shape';
import { BrokenRow, DELIMITERS, splitLine, splitRows, topLines } from './split-rows';

/** The one that divides some line into the most names of columns. */
function delimiterOf(lines: string[], list: TableList): string {
  let best = { delimiter: ',', score: 0 };
  for (const line of lines) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter);
      const known = namesIn(names, list);
      // "id;;" names one column whichever way it is split, but only semicolons divide it.
      const score = known + (names.length > 1 ? 0.5 : 0);
      if (known > 0 && score > best.score) best = { delimiter, score };
    }
  }
  return best.delimiter;
}

/** One CSV file's rows as typed values. Throws a `RecordsError` that names the file as its list. */
export async function readCsv(
  source: TableSource,
  text: string,
  settings: TableSettings,
): Promise<TablePart> {
  const top = topLines(text, ROWS_TO_SEARCH);
  const lines = top.map(({ line }) => line);
  const delimiter = delimiterOf(lines, source.list);
  const topRows = lines.map((line) => splitLine(line, { delimiter }));
  const header = findHeader(source, topRows, settings);

  const rowsAbove = header.rowNumber - 1;
  const table = new Table(header);
  const faultIn = shapeChecker(header, delimiter);
  try {
    await splitRows(text.slice(top[rowsAbove]?.start), { delimiter }, (cells, row) => {
      if (row === 1) return;
      const fault = faultIn(cells);
      if (fault) table.report(rowsAbove + row, fault.index, fault.cause);
      else table.add(cells, rowsAbove + row);
    });
  } catch (error) {
    if (!(error instanceof BrokenRow)) throw error;
    table.report(rowsAbove + error.row, error.index, error.message);
  }
  return table.finish();
}
