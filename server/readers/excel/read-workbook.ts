import path from 'node:path';

import { readBytes } from '../read-file';
import { isFilled, type Cell } from '../table/cells';
import { findHeader, namesIn, ROWS_TO_SEARCH } from '../table/header';
import type { TableSettings, TableSource } from '../table/header';
import { listNamed, TABLE_LISTS } from '../table/lists';
import type { FoundTable } from '../table/read-tables';
import { Table, type TablePart } from '../table/table';
import { openWorkbook, type Sheet } from './open-workbook';

/** A sheet with some list's headings is a table whatever its name. Any other is a cover or notes. */
function hasHeadings({ rows }: Sheet): boolean {
  return rows.slice(0, ROWS_TO_SEARCH).some(({ cells }) => {
    const filled = cells.filter(isFilled);
    return TABLE_LISTS.some((list) => namesIn(filled, list) >= Math.min(filled.length, 2));
  });
}

function readSheet(source: TableSource, { rows }: Sheet, settings: TableSettings): TablePart {
  const top = Array.from({ length: ROWS_TO_SEARCH }, (): Cell[] => []);
  for (const { number, cells } of rows) if (number <= top.length) top[number - 1] = cells;
  const width = Math.max(...top.map((cells) => cells.length));
  const padded = top.map((cells) => Array.from({ length: width }, (_, i) => cells[i] ?? ''));
  const header = findHeader(source, padded, settings);
  const table = new Table(header);
  for (const { number, cells } of rows) if (number > header.rowNumber) table.add(cells, number);
  return table.finish();
}

/** The tables of a workbook that is named after a list, or whose sheets are. */
export function tablesInWorkbook(file: string, report: (line: string) => void): FoundTable[] {
  const { base, name } = path.parse(file);
  const fileList = listNamed(name);
  const filled = openWorkbook(base, readBytes(file)).filter(({ rows }) => rows.length > 0);
  const sheets = filled.filter((sheet) => {
    const isTable =
      (fileList && filled.length === 1) || listNamed(sheet.name) || hasHeadings(sheet);
    if (!isTable) report(`Not read, as it holds no list: ${sheet.label}`);
    return isTable;
  });

  // deleted-students.xlsx may well call its one sheet "Students", while school.xlsx may hold anything.
  const isNamedByFile = sheets.length === 1 && fileList?.name !== 'school';
  return sheets.map((sheet) => ({
    label: sheet.label,
    list: (isNamedByFile && fileList) || (listNamed(sheet.name) ?? fileList),
    read: (source, settings) => readSheet(source, sheet, settings),
  }));
}
