import type { z } from 'zod';

import { sameFields } from '@/core/collections';

import { deletedRowSchemas, LIST_NAMES, rowSchemas, schoolRowSchema } from './document';
import type { ListName, Records } from './document';
import { checkKeys } from './keys';
import { documentError, Problems } from './problems';
import { MOST_ITEMS_IN_FIELD } from './rows';

type Fields = Record<string, unknown>;
type RowParser = (row: unknown, index: number) => unknown;

const explain: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'Is required';
  if (issue.code !== 'invalid_format') return undefined;
  if (issue.format === 'date') return 'Use a real date as YYYY-MM-DD';
  return issue.format === 'datetime' ? 'Use a time such as 2027-01-11T08:30:00Z' : undefined;
};

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** zod would report on every item of a list before it looked at the length. */
function overlongField(row: Fields): string | undefined {
  for (const field in row) {
    const value = row[field];
    if (Array.isArray(value) && value.length > MOST_ITEMS_IN_FIELD) return field;
  }
  return undefined;
}

function parseRow(
  schema: z.ZodType,
  row: unknown,
  list: string,
  index: number | null,
  problems: Problems,
): unknown {
  const overlong = isObject(row) && overlongField(row);
  if (overlong) {
    problems.add(list, index, overlong, 'Has more than 1,000 items');
    return undefined;
  }

  const { data, success } = schema.safeParse(row);
  // Passing the error map costs a sound row a quarter of its time.
  const error = success ? undefined : schema.safeParse(row, { error: explain }).error;
  for (const issue of error?.issues ?? []) {
    if (issue.code === 'unrecognized_keys') {
      for (const field of issue.keys)
        problems.add(list, index, field, 'Is not a field of this list');
    } else {
      problems.add(
        list,
        index,
        issue.path.length > 0 ? String(issue.path[0]) : null,
        issue.message,
      );
    }
  }
  // Most rows need no tidying. Keeping those as they came halves a large document's memory.
  return isObject(data) && isObject(row) && sameFields(data, row) ? row : data;
}

/**
 * For a list whose fields do not depend on one another. A year's attendance repeats a few values
 * without end, and a row with the fields of the last sound one, and values seen before, is sound.
 */
function skippingKnown(parse: RowParser): RowParser {
  let sound = new Map<string, Set<unknown>>();
  return (row, index) => {
    if (!isObject(row)) return parse(row, index);
    const fields = Object.keys(row);
    const isKnown =
      sound.size > 0 &&
      fields.length === sound.size &&
      fields.every((field) => sound.get(field)?.has(row[field]));
    if (isKnown) return row;
    const parsed = parse(row, index);
    if (parsed === row)
      sound = new Map(
        fields.map((field) => [field, (sound.get(field) ?? new Set()).add(row[field])]),
      );
    return parsed;
  };
}

// Row by row, so that a large document can be given up after its first problems.
function parseLists(
  lists: Fields,
  schemas: Record<ListName, z.ZodType>,
  prefix: string,
  problems: Problems,
): Fields {
  const parsed: Fields = {};
  for (const [name, rows] of Object.entries(lists)) {
    const list = LIST_NAMES.find((known) => known === name);
    if (!list) {
      problems.add(prefix + name, null, null, `Is not one of ${LIST_NAMES.join(', ')}`);
    } else if (Array.isArray(rows)) {
      const parse: RowParser = (row, i) => parseRow(schemas[list], row, prefix + list, i, problems);
      parsed[list] = rows.map(list === 'attendance' ? skippingKnown(parse) : parse);
    } else if (rows !== undefined) {
      problems.add(prefix + list, null, null, 'Must be a list');
    }
  }
  return parsed;
}

/** Checks all that can be checked without the database. */
export function parseRecords(document: unknown, schoolId: string): Records {
  if (!isObject(document)) throw documentError('Must be a JSON object');
  const { school, deleted = {}, ...lists } = document;
  if (!isObject(deleted)) throw documentError('"deleted" must be an object of lists');

  const problems = new Problems();
  const records = {
    school: parseRow(schoolRowSchema.optional(), school, 'school', null, problems),
    ...parseLists(lists, rowSchemas, '', problems),
    deleted: parseLists(deleted, deletedRowSchemas, 'deleted.', problems),
  } as Records;
  problems.throwIfAny();
  checkKeys(records, schoolId, problems);
  problems.throwIfAny();
  return records;
}
