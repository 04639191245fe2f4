import path from 'node:path';

import { z } from 'zod';

import {
  deletedRowSchemas,
  LIST_NAMES,
  rowSchemas,
  schoolRowSchema,
  type ListName,
  type RecordsDocument,
} from '../../records/document';
import { nameKey } from './columns';

export type CsvRow = Record<string, unknown>;

export type CsvList = {
  /** As the loader calls it in a problem: `school`, `slots`, `deleted.slots`. */
  name: string;
  rowSchema: z.ZodObject;
  addTo(document: RecordsDocument, rows: CsvRow[]): void;
};

const school: CsvList = {
  name: 'school',
  rowSchema: schoolRowSchema,
  addTo: (document, [row]) => Object.assign(document, { school: row }),
};

function recordsList(name: ListName): CsvList {
  return {
    name,
    rowSchema: rowSchemas[name],
    addTo: (document, rows) => Object.assign(document, { [name]: rows }),
  };
}

function removalsList(name: ListName): CsvList {
  const key = deletedRowSchemas[name];
  const isKeyedById = !(key instanceof z.ZodObject);
  return {
    name: `deleted.${name}`,
    rowSchema: isKeyedById ? z.object({ id: key }) : key,
    addTo: (document, rows) => {
      const keys = isKeyedById ? rows.map((row) => row.id) : rows;
      document.deleted = { ...document.deleted, [name]: keys };
    },
  };
}

/** The school comes first, since its time zone is needed to read the others. */
export const CSV_LISTS = [school, ...LIST_NAMES.map(recordsList), ...LIST_NAMES.map(removalsList)];

/** The list that a file is named after: Students.csv, deleted-students.csv. */
export function listOfFile(file: string): CsvList | undefined {
  const key = nameKey(path.parse(file).name);
  return CSV_LISTS.find(({ name }) => nameKey(name) === key);
}
