import { CompiledQuery, sql as raw } from 'kysely';
import type { RawBuilder } from 'kysely';

import { chunksOf, keyOf } from '@/core/collections';

import { isPostgres } from './postgres';
import type { SchoolScope, Sql, Tables } from './tables';

/** Keeps a statement's parameters well under SQLite's 32,766. */
export const ROWS_PER_STATEMENT = 500;
/** PostgreSQL takes a whole list as one parameter, and each statement costs a round trip. */
const ROWS_PER_PARAMETER = 5000;

export type SchoolTable = {
  [T in keyof Tables]: 'schoolId' extends keyof Tables[T] ? T : never;
}[keyof Tables];
type Column<T extends SchoolTable> = keyof Tables[T] & string;

/** The primary keys, less `schoolId`, of the tables that are written in bulk. */
const KEYS = {
  accounts: ['id'],
  students: ['id'],
  memberships: ['id', 'validFrom'],
  links: ['accountId', 'studentId'],
  deletedLinks: ['accountId', 'studentId'],
  teachers: ['id'],
  slots: ['id', 'validFrom'],
  entries: ['id'],
  changes: ['slotId', 'date'],
  holidays: ['date', 'classKey'],
  weeks: ['date'],
  specialDays: ['date'],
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

/** Runs the statement for each chunk of the values, handing it the `in (…)` that matches those. */
export async function forValues<Row>(
  { sql }: Pick<SchoolScope, 'sql'>,
  values: Iterable<string>,
  statement: (isAmong: RawBuilder<unknown>) => RawBuilder<Row>,
): Promise<Row[]> {
  const distinct = [...new Set(values)];
  const tests = isPostgres(sql)
    ? [...chunksOf(distinct, ROWS_PER_PARAMETER)].map((chunk) => raw`= any(${chunk})`)
    : [...chunksOf(distinct, ROWS_PER_STATEMENT)].map((chunk) => raw`in (${raw.join(chunk)})`);
  const found: Row[][] = [];
  for (const isAmong of tests) found.push((await statement(isAmong).execute(sql)).rows);
  return found.flat();
}

type ByColumn = <T extends SchoolTable>(
  scope: SchoolScope,
  table: T,
  column: Column<T>,
  values: Iterable<string>,
) => Promise<Tables[T][]>;

/** `statement` is given a `from … where …` clause. */
function byColumn(statement: (matching: RawBuilder<unknown>) => RawBuilder<never>): ByColumn {
  return (scope, table, column, values) =>
    forValues(scope, values, (isAmong) =>
      statement(raw`from ${raw.table(table)}
        where "schoolId" = ${scope.schoolId} and ${raw.ref(column)} ${isAmong}`),
    );
}

/** The school's rows whose column holds one of the values. */
export const findRows = byColumn((matching) => raw`select * ${matching}`);

/** Deletes the rows that `findRows` would find, and returns them. */
export const removeRows = byColumn((matching) => raw`delete ${matching} returning *`);

export async function findAll<T extends SchoolTable>(
  { sql, schoolId }: SchoolScope,
  table: T,
): Promise<Tables[T][]> {
  const query = raw<Tables[T]>`select * from ${raw.table(table)} where "schoolId" = ${schoolId}`;
  return (await query.execute(sql)).rows;
}

export async function removeByKey<T extends BulkTable>(
  { sql, schoolId }: SchoolScope,
  table: T,
  rows: readonly Tables[T][],
): Promise<void> {
  const columns = raw.join(['schoolId', ...KEYS[table]].map((column) => raw.ref(column)));
  for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
    const tuples = chunk.map((row) => raw`(${raw.join([schoolId, ...keyValues(table, row)])})`);
    await raw`delete from ${raw.table(table)}
      where (${columns}) in (select * from (values ${raw.join(tuples)}) as named)`.execute(sql);
  }
}

const quoted = (columns: readonly string[]): string => columns.map((name) => `"${name}"`).join();

// Written as text: a query builder spends longer on each value than the database does.
function* inserts(
  sql: Sql,
  table: string,
  rows: readonly Fields[],
  end: string,
): Generator<CompiledQuery> {
  const columns = Object.keys(rows[0] ?? {});
  const insert = `insert into "${table}" (${quoted(columns)})`;
  if (isPostgres(sql)) {
    for (const chunk of chunksOf(rows, ROWS_PER_PARAMETER)) {
      // A list for each column, which PostgreSQL steps through side by side.
      const lists = columns.map((column) => chunk.map((row) => row[column]));
      const selected = lists.map((values, i) => {
        const type = values.some((value) => typeof value === 'number') ? 'integer' : 'text';
        return `json_array_elements_text($${i + 1})::${type}`;
      });
      const parameters = lists.map((values) => JSON.stringify(values));
      yield CompiledQuery.raw(`${insert} select ${selected.join()} ${end}`, parameters);
    }
    return;
  }
  const tuple = `(${columns.map(() => '?').join()})`;
  for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
    const values: unknown[] = [];
    for (const row of chunk) for (const column of columns) values.push(row[column]);
    yield CompiledQuery.raw(`${insert} values ${chunk.map(() => tuple).join()} ${end}`, values);
  }
}

/** Quicker than `saveRows`, for rows that are known to be new. */
export async function addRows<T extends BulkTable>(
  { sql }: SchoolScope,
  table: T,
  rows: readonly Tables[T][],
): Promise<void> {
  for (const query of inserts(sql, table, rows, '')) await sql.executeQuery(query);
}

/** Inserts whole rows, replacing any with the same primary key. */
export async function saveRows<T extends BulkTable>(
  { sql }: SchoolScope,
  table: T,
  rows: readonly Tables[T][],
): Promise<void> {
  const keys: string[] = ['schoolId', ...KEYS[table]];
  const updates = Object.keys(rows[0] ?? {})
    .filter((column) => !keys.includes(column))
    .map((column) => `"${column}" = excluded."${column}"`);
  const replacing = `on conflict (${quoted(keys)}) do update set ${updates.join()}`;
  for (const query of inserts(sql, table, rows, replacing)) await sql.executeQuery(query);
}
