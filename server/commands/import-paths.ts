import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import type { DateOrder } from '../readers/csv/date-order';
import { readCsv, type ReadRecords } from '../readers/csv/read-csv';
import { readText } from '../readers/read-text';
import { readDocument } from './records-files';

export type ReadOptions = { encoding: string; dateOrder?: DateOrder; ignoreColumn?: string[] };

const isCsv = (file: string): boolean => /\.(csv|tsv)$/i.test(file);
const isJson = (file: string): boolean => /\.json$/i.test(file);

function csvFilesAt(place: string): string[] {
  const stats = statSync(place, { throwIfNoEntry: false });
  if (!stats) throw new Error(`There is no file or folder ${place}.`);
  if (!stats.isDirectory()) {
    if (isCsv(place)) return [place];
    throw new Error(`${place} is not a .csv or .tsv file. Give CSV files, or one .json document.`);
  }

  const names = readdirSync(place).filter((name) => !name.startsWith('.'));
  for (const name of names) if (!isCsv(name)) console.error(`Not read, as it is not CSV: ${name}`);
  if (!names.some(isCsv)) throw new Error(`There are no CSV files in ${place}.`);
  return names.filter(isCsv).map((name) => path.join(place, name));
}

/** One JSON document, or any number of CSV files and folders of them. */
export function readPaths(
  paths: string[],
  { encoding, dateOrder, ignoreColumn }: ReadOptions,
  timeZone?: string | null,
): ReadRecords {
  const [first] = paths;
  if (first && paths.length === 1 && isJson(first)) return readDocument(first, encoding);
  return readCsv(paths.flatMap(csvFilesAt), {
    dateOrder,
    timeZone,
    ignoredColumns: ignoreColumn,
    readText: (file) => {
      console.error(`Reading ${file}`);
      return readText(file, encoding);
    },
  });
}
