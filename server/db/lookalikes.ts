import { sql as raw } from 'kysely';

import { groupBy } from '@/core/collections';

import { forValues } from './bulk';
import type { SchoolScope } from './tables';

export type IdTable = 'accounts' | 'students' | 'teachers' | 'slots' | 'entries' | 'remarks';

/** The same for ids that differ only in case or leading zeros. */
export function looseId(id: string): string {
  return id.toLowerCase().replace(/^0+/, '');
}

/** The stored ids that are, or look like, any of these, by `looseId`. */
export async function findLookalikes(
  scope: SchoolScope,
  table: IdTable,
  ids: readonly string[],
): Promise<Map<string, string[]>> {
  // SQLite lowers only A to Z, so other letters are asked for in both cases.
  const spellings = ids
    .map(looseId)
    .flatMap((id) => [id, id.replace(/[^ -~]/gu, (letter) => letter.toUpperCase())]);
  const rows = await forValues<{ id: string }>(
    scope,
    spellings,
    (isAmong) => raw`select distinct id from ${raw.table(table)}
      where "schoolId" = ${scope.schoolId} and ltrim(lower(id), '0') ${isAmong}`,
  );
  return groupBy(
    rows.map((row) => row.id),
    looseId,
  );
}
