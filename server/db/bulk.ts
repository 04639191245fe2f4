import { sql as raw } from 'kysely';
import type { RawBuilder } from 'kysely';

import { chunksOf, keyOf } from '@/core/collections';

import type { SchoolScope, Tables } from './tables';

/** Keeps a statement's parameters well under SQLite's 32,766. */
export const ROWS_PER_STATEMENT = 500;

type SchoolTable = {
  [T in keyof Tables]: 'schoolId' extends keyof Tables[T] ? T : never;
}[keyof Tables];
type Column<T extends SchoolTable> = keyof Tables[T] & string;

/** The primary keys, less `schoolId`, of the tables that are written in bulk. */
const KEYS = {
  accounts: ['id'],
  students: ['id'],
  memberships: ['id', 'validFrom'],
  links: ['accountId', 'studentId'],
  teachers: ['id'],
  slots: ['id', 'validFrom'],
  entries: ['id'],
  holidays: ['date', 'classKey'],
  weeks: ['date'],
  specialDays: ['date'],
  changes: ['slotId', 'date'],
  deletedLinks: ['accountId', 'studentId'],
  backdatedMembers: ['slotId', 'studentId'],
  waitingRemarks: ['id'],
  attendance: ['studentId', 'date'],
  remarks: ['id'],
  events: ['sequence', 'position'],
} as const satisfies { [T in SchoolTable]?: readonly Column<T>[] };

export type BulkTable = keyof typeof KEYS;
type Fields = Record<string, unknown>;

function keyValues(table: BulkTable, row: Fields): unknown[] {
  return KEYS[table].map((column) => row[column]);
}

export function rowKey(table: BulkTable, row: Fields): string {
  return keyOf(...keyValues(table, row));
}

type ByColumn = <T extends SchoolTable>(
  scope: SchoolScope,
  table: T,
  column: Column<T>,
  values: Iterable<string>,
) => Promise<Tables[T][]>;

/** `statement` is given a `from … where …` clause, once for each chunk of the values. */
function byColumn(statement: (matching: RawBuilder<unknown>) => RawBuilder<unknown>): ByColumn {
  return async ({ sql, schoolId }, table, column, values) => {
    const found: unknown[][] = [];
    for (const chunk of chunksOf([...new Set(values)], ROWS_PER_STATEMENT)) {
      const matching = raw`from ${raw.table(table)}
        where "schoolId" = ${schoolId} and ${raw.ref(column)} in (${raw.join(chunk)})`;
      found.push((await statement(matching).execute(sql)).rows);
    }
    return found.flat() as Tables[typeof table][];
  };
}

/** The school's rows whose column holds one of the values. */
export const findRows = byColumn((matching) => raw`select * ${matching}`);

/** Deletes the rows that `findRows` would find, and returns them. */
export const removeRows = byColumn((matching) => raw`delete ${matching} returning *`);

/** Deletes rows by primary key, and returns those that were there. */
export async function removeByKey<T extends BulkTable>(
  { sql, schoolId }: SchoolScope,
  table: T,
  keys: readonly Partial<Tables[T]>[],
): Promise<Tables[T][]> {
  const removed: Tables[T][] = [];
  const columns = raw.join(['schoolId', ...KEYS[table]].map((column) => raw.ref(column)));
  for (const chunk of chunksOf(keys, ROWS_PER_STATEMENT)) {
    const tuples = chunk.map((key) => raw`(${raw.join([schoolId, ...keyValues(table, key)])})`);
    const { rows } = await raw<Tables[T]>`delete from ${raw.table(table)}
      where (${columns}) in (select * from (values ${raw.join(tuples)}) as named)
      returning *`.execute(sql);
    removed.push(...rows);
  }
  return removed;
}

/** Inserts whole rows, replacing any with the same primary key. */
export async function saveRows<T extends BulkTable>(
  { sql }: SchoolScope,
  table: T,
  rows: readonly Tables[T][],
): Promise<void> {
  const keys = ['schoolId', ...KEYS[table]] as const;
  const columns = Object.keys(rows[0] ?? {}).filter(
    (column) => !keys.some((key) => key === column),
  );
  const incoming = Object.fromEntries(
    columns.map((column) => [column, raw.ref(`excluded.${column}`)]),
  );
  for (const chunk of chunksOf<Tables[BulkTable]>(rows, ROWS_PER_STATEMENT)) {
    await sql
      .insertInto<BulkTable>(table)
      .values(chunk)
      .onConflict((conflict) => conflict.columns(keys as never).doUpdateSet(incoming))
      .execute();
  }
}
