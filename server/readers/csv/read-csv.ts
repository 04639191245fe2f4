import path from 'node:path';

import {
  LIST_NAMES,
  RecordsError,
  schoolRowSchema,
  type RecordsDocument,
  type RecordsProblem,
} from '../../records/document';
import type { ReadRecords } from '../read-records';
import { columnsOf } from './columns';
import type { DateSettings } from './dates';
import { CSV_LISTS, listOfFile, type CsvList } from './lists';
import { readTable, type Table } from './table';

export type CsvOptions = DateSettings & {
  ignoredColumns?: readonly string[];
  readText(file: string): string;
};

export type { ReadRecords };

type Source = Omit<Table, 'rows'>;

function fileProblem(file: string, cause: string): RecordsProblem {
  return { list: file, row: null, field: null, cause };
}

function filesByList(files: readonly string[]): Map<CsvList, string> {
  const found = new Map<CsvList, string>();
  const problems: RecordsProblem[] = [];
  for (const file of files) {
    const list = listOfFile(file);
    const twin = list && found.get(list);
    if (!list) {
      const names = `school, ${LIST_NAMES.join(', ')}`;
      const cause = `Is not named after a list. Use ${names}, or deleted-<list> for removals`;
      problems.push(fileProblem(file, cause));
    } else if (twin) problems.push(fileProblem(file, `Holds the same list as ${twin}`));
    else found.set(list, file);
  }
  if (problems.length > 0) throw new RecordsError(problems);
  return found;
}

function locateIn(sources: Map<string, Source>, problem: RecordsProblem): RecordsProblem {
  const source = sources.get(problem.list);
  if (!source) return problem;
  const position = problem.list === 'school' ? 1 : problem.row;
  // An item of a cell's list, such as `workingDays.2`, is reported under its column.
  const field = problem.field?.split('.')[0] ?? '';
  return {
    list: source.file,
    row: (position && source.rowNumbers[position - 1]) ?? null,
    field: source.headings.get(field) ?? problem.field,
    cause: problem.cause,
  };
}

/** Joins CSV files, each named after a list, into one records document for the loader. */
export function readCsv(files: readonly string[], options: CsvOptions): ReadRecords {
  const fileOf = filesByList(files);
  const document: RecordsDocument = {};
  const sources = new Map<string, Source>();
  const problems: RecordsProblem[] = [];

  for (const list of CSV_LISTS) {
    const file = fileOf.get(list);
    if (!file) continue;
    const newTimeZone = schoolRowSchema.shape.timeZone.safeParse(document.school?.timeZone).data;
    const settings = { dateOrder: options.dateOrder, timeZone: newTimeZone ?? options.timeZone };
    try {
      const { rows, ...source } = readTable(
        path.basename(file),
        options.readText(file),
        columnsOf(list.rowSchema, settings),
        options.ignoredColumns ?? [],
      );
      if (list.name === 'school' && rows.length !== 1) {
        problems.push(fileProblem(source.file, `Must have one row, and has ${rows.length}`));
      }
      list.addTo(document, rows);
      sources.set(list.name, source);
    } catch (error) {
      if (!(error instanceof RecordsError)) throw error;
      problems.push(...error.problems);
    }
  }
  if (problems.length > 0) throw new RecordsError(problems);
  return { document, absentFields: {}, locate: (problem) => locateIn(sources, problem) };
}
