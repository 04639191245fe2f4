import { groupBy } from '@/core/collections';

import type { RecordsDocument, RecordsProblem } from '../records/document';
import type { Place } from './places';

/** Rows that one file or sheet gives to one list. A list may have several parts. */
export type Part = {
  /** As the loader calls it in a problem: `school`, `slots`, `deleted.slots`. */
  list: string;
  rows: unknown[];
  /** `index` counts from 0 in `rows`, and is null for the part as a whole. */
  placeOf(index: number | null, field: string | null): Place;
};

export function documentOf(parts: Part[]): RecordsDocument {
  const document: Record<string, unknown> = {};
  const deleted: Record<string, unknown> = {};
  for (const [list, group] of groupBy(parts, (part) => part.list)) {
    const rows = group.map((part) => part.rows).reduce((all, more) => all.concat(more));
    const [, deletedList] = list.split('.');
    if (deletedList) document.deleted = Object.assign(deleted, { [deletedList]: rows });
    else document[list] = list === 'school' ? rows[0] : rows;
  }
  return document;
}

function findPlace(parts: Part[], row: number | null, field: string | null): Place | undefined {
  if (row === null) return parts.at(-1)?.placeOf(null, field);
  let index = row - 1;
  for (const part of parts) {
    if (index < part.rows.length) return part.placeOf(index, field);
    index -= part.rows.length;
  }
  return undefined;
}

/** Turns a problem in the document of these parts into one in the office's files. */
export function locateIn(allParts: Part[], problem: RecordsProblem): RecordsProblem {
  const parts = allParts.filter(({ list }) => list === problem.list);
  const place = findPlace(parts, problem.list === 'school' ? 1 : problem.row, problem.field);
  if (!place) return problem;

  // A cause may cite another row. The school's own words, in quotes, stay as they are.
  const cause = problem.cause.replace(/"[^"]*"|\brow (\d+)/g, (text, row?: string) => {
    const other = row && findPlace(parts, Number(row), null);
    if (!other) return text;
    const file = other.list !== place.list || other.row === null ? [other.list] : [];
    return [...file, ...(other.row === null ? [] : [`row ${other.row}`])].join(', ');
  });
  return { ...place, cause };
}
