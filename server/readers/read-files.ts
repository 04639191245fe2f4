import path from 'node:path';

import { idsOf } from '@/core/collections';

import { readCsv } from './csv/read-csv';
import { filesAt, type FileKind, type FoundFile } from './find-files';
import { documentOf, locateIn, type Part } from './parts';
import { placeIn, refusal } from './places';
import { readText } from './read-file';
import type { ReadRecords } from './read-records';
import type { DateOrder } from './table/date-order';
import { IgnoredColumns } from './table/ignored-columns';
import { listNamed, PERIODS } from './table/lists';
import { readTables, type FoundTable } from './table/read-tables';
import type { ExportedTimetable } from './timetable/lesson-period';
import { timetableParts } from './timetable/timetable-parts';
import { readUntis } from './untis/read-untis';

export type ReadOptions = { encoding?: string; dateOrder?: DateOrder; ignoreColumn?: string[] };
/** The stored settings that files are read by, unless they bring their own. */
export type StoredSchool = { timeZone?: string | null; weekNames?: readonly string[] };

type Reading = ReadOptions & {
  files: FoundFile[];
  /** The files that turned out to hold no records. */
  unread: FoundFile[];
  report(line: string): void;
};

const ofKind = ({ files }: Reading, kind: FileKind): FoundFile[] =>
  files.filter((file) => file.kind === kind);

async function findTables(reading: Reading): Promise<FoundTable[]> {
  const tables = ofKind(reading, 'csv').map(({ file }): FoundTable => ({
    label: path.basename(file),
    list: listNamed(path.parse(file).name),
    read: (source, settings) => readCsv(source, readText(file, reading.encoding), settings),
  }));
  for (const workbook of ofKind(reading, 'workbook')) {
    const { tablesInWorkbook } = await import('./excel/read-workbook');
    const sheets = tablesInWorkbook(workbook.file, reading.report);
    if (sheets.length === 0) reading.unread.push(workbook);
    tables.push(...sheets);
  }
  return tables;
}

async function findTimetable(
  reading: Reading,
  periods: Part | undefined,
  weekNames: readonly string[],
): Promise<ExportedTimetable | undefined> {
  const untis = ofKind(reading, 'untis').map(({ file }) => file);
  const found =
    untis.length > 0 || periods ? [await readUntis(untis, periods, reading.encoding)] : [];
  for (const xml of ofKind(reading, 'xml')) {
    const { readAsc } = await import('./asc/read-asc');
    const timetable = readAsc(xml.file, weekNames, reading.encoding);
    if (timetable) found.push(timetable);
    else reading.unread.push(xml);
  }
  const [first, second] = found;
  if (!second) return first;
  throw refusal(placeIn(second.label), `Is a second timetable, beside ${first?.label}. Import one`);
}

/** A folder may hold other things, but no list may be passed over for the way it was saved. */
function accountForUnread({ unread, report }: Reading, tables: FoundTable[]): void {
  for (const { file, isNamed } of unread) {
    const { base, name } = path.parse(file);
    const list = listNamed(name) ?? listNamed(path.parse(name).name);
    if (isNamed || (list && !tables.some((table) => table.list === list))) {
      const cause =
        'Is not a .csv, .tsv or .xlsx table, an Untis export or an aSc export. Save it as one of them, or give a .json document by itself';
      throw refusal(placeIn(base), cause);
    }
    report(`Not read, as it is no table or timetable: ${base}`);
  }
}

/** Joins files, and folders of them, into one records document for the loader. */
export async function readFiles(
  paths: string[],
  options: ReadOptions,
  school: StoredSchool,
  report: (line: string) => void,
): Promise<ReadRecords> {
  const files = paths.flatMap(filesAt);
  const reading = { ...options, files, unread: files.filter(({ kind }) => !kind), report };
  for (const { file, kind } of files) if (kind) report(`Reading ${file}`);

  const found = await findTables(reading);
  const ignored = new IgnoredColumns(options.ignoreColumn);
  const read = await readTables(found, {
    dateOrder: options.dateOrder,
    timeZone: school.timeZone,
    ignored,
  });
  const periods = read.find(({ list }) => list === PERIODS.name);
  const tables = read.filter((table) => table !== periods);

  const listed = documentOf(tables);
  const weekNames = listed.school?.weekNames ?? school.weekNames ?? [];
  const timetable = await findTimetable(reading, periods, weekNames);
  accountForUnread(reading, found);

  const teacherIds = new Set(idsOf(listed.teachers ?? []));
  const parts = [...tables, ...(timetable ? timetableParts(timetable, weekNames, teacherIds) : [])];
  if (parts.length === 0) throw new Error(`There is nothing to import in ${paths.join(', ')}.`);
  return {
    document: documentOf(parts),
    locate: (problem) => locateIn(parts, problem),
    absentFields: Object.fromEntries(tables.map((table) => [table.list, table.absentFields])),
    timetableSource: timetable?.source,
  };
}
