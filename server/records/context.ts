import type { SchoolDate } from '@/core/api/common';
import { chunksOf, sameFields } from '@/core/collections';

import { ROWS_PER_STATEMENT, rowKey, saveRows } from '../db/bulk';
import type { SchoolWrite } from '../db/database';
import type { Span, Tables } from '../db/tables';
import type { ListName, Records } from './document';
import type { Effects } from './effects';
import type { Problems } from './problems';
import type { LoadProgress, LoadResult } from './result';

/** One load in progress. A step reports a bad row and goes on; the load is undone at its end. */
export type Load = SchoolWrite & {
  records: Records;
  passwordHashes: Map<string, string>;
  now: Date;
  today: SchoolDate;
  year: Span;
  problems: Problems;
  effects: Effects;
  result: LoadResult;
  onProgress: (progress: LoadProgress) => void;
};

export type Change<Row> = { before: Row | undefined; after: Row };

/** Writes and counts the rows that differ from the stored ones, and returns those changes. */
export async function saveChanges<List extends ListName>(
  load: Load,
  list: List,
  stored: readonly Tables[List][],
  rows: readonly Tables[List][],
): Promise<Change<Tables[List]>[]> {
  const storedByKey = new Map(stored.map((row) => [rowKey(list, row), row]));
  const changes = rows
    .map((after) => ({ before: storedByKey.get(rowKey(list, after)), after }))
    .filter(({ before, after }) => !before || !sameFields(before, after));
  for (const { before } of changes) load.result.counts[list][before ? 'changed' : 'added']++;
  await saveRows(
    load,
    list,
    changes.map((change) => change.after),
  );
  return changes;
}

/** Hands a long list over in parts, so that only one part's stored rows are in memory. */
export async function inParts<Row>(
  load: Load,
  list: ListName,
  rows: readonly Row[],
  work: (part: Row[], firstIndex: number) => Promise<void>,
): Promise<void> {
  let done = 0;
  for (const part of chunksOf(rows, ROWS_PER_STATEMENT)) {
    await work(part, done);
    done += part.length;
    // The end of a list is reported by the load itself.
    if (done < rows.length) load.onProgress({ list, done, total: rows.length });
  }
}

type Referenced = 'accounts' | 'students' | 'teachers';
type ReferenceCheck = (list: ListName, index: number, field: string, id?: string | null) => boolean;

/** Tells whether an id names a record as the load has left it so far, and reports one that does not. */
export async function referencesTo(load: Load, target: Referenced): Promise<ReferenceCheck> {
  const rows = await load.sql
    .selectFrom(target)
    .select('id')
    .where('schoolId', '=', load.schoolId)
    .execute();
  const known = new Set(rows.map((row) => row.id));
  return (list, index, field, id) => {
    if (!id || known.has(id)) return true;
    load.problems.add(list, index, field, `"${id}" is not among the school's ${target}`);
    return false;
  };
}
