import path from 'node:path';

import { quoted } from '../places';
import { readBytes } from '../read-file';
import { isFilled, type Cell } from '../table/cells';
import { findHeader, namesIn, ROWS_TO_SEARCH } from '../table/header';
import type { TableSettings, TableSource } from '../table/header';
import { listNamed, TABLE_LISTS } from '../table/lists';
import type { FoundTable } from '../table/read-tables';
import { Table, type TablePart } from '../table/table';
import { toCell } from './cells';
import { openWorkbook, type Sheet } from './open-workbook';

function topOf({ data }: Sheet): Cell[][] {
  return data.slice(0, ROWS_TO_SEARCH).map((values) => values.map(toCell));
}

/** A sheet with some list's headings is a table whatever its name. Any other is a cover or notes. */
function hasHeadings(sheet: Sheet): boolean {
  return topOf(sheet).some((cells) => {
    const filled = cells.filter(isFilled);
    return TABLE_LISTS.some((list) => namesIn(filled, list) >= (filled.length === 1 ? 1 : 2));
  });
}

function readSheet(source: TableSource, sheet: Sheet, settings: TableSettings): TablePart {
  const header = findHeader(source, topOf(sheet), settings);
  const table = new Table(header);
  for (const [index, values] of sheet.data.entries()) {
    const cells = index < header.rowNumber ? [] : values.map(toCell);
    if (cells.some(isFilled)) table.add(cells, index + 1);
  }
  return table.finish();
}

/** The tables of a workbook that is named after a list, or whose sheets are. */
export async function tablesInWorkbook(
  file: string,
  report: (line: string) => void,
): Promise<FoundTable[]> {
  const { base, name } = path.parse(file);
  const labelOf = ({ sheet }: Sheet): string => `${base}, sheet ${quoted(sheet)}`;
  const sheets = (await openWorkbook(base, readBytes(file))).filter((sheet) => {
    if (sheet.data.length === 0) return false;
    const isTable = Boolean(listNamed(sheet.sheet)) || hasHeadings(sheet);
    if (!isTable) report(`Not read, as it holds no list: ${labelOf(sheet)}`);
    return isTable;
  });

  const fileList = listNamed(name);
  // deleted-students.xlsx may well call its one sheet "Students", while school.xlsx may hold anything.
  const isNamedByFile = sheets.length === 1 && fileList?.name !== 'school';
  return sheets.map((sheet) => ({
    label: labelOf(sheet),
    list: (isNamedByFile && fileList) || (listNamed(sheet.sheet) ?? fileList),
    read: (source, settings) => readSheet(source, sheet, settings),
  }));
}
