import { chunksOf, sameFields } from '@/core/collections';

import { rowKey } from '../../db/bulk';
import type { Flag } from '../../db/columns';
import type { Tables } from '../../db/tables';
import type { Load } from '../context';
import type { ListName } from '../document';
import type { RowPlans, RowTable } from './plan';

const ROWS_PER_PART = 5000;

export type Numbered<Row> = Row & { index: number };

export function numbered<Row extends object>(rows: readonly Row[] = []): Numbered<Row>[] {
  return rows.map((row, index) => ({ ...row, index }));
}

export function flagOf(value: unknown): Flag {
  return value ? 1 : 0;
}

export function byKey<T extends RowTable>(
  table: T,
  rows: readonly Tables[T][],
): Map<string, Tables[T]> {
  return new Map(rows.map((row) => [rowKey(table, row), row]));
}

/** Plans to save a record, unless it is stored just so. */
export function planSave<T extends RowTable>(
  { plan }: { plan: RowPlans },
  table: T,
  index: number | null,
  before: Tables[T] | undefined,
  after: Tables[T],
): void {
  if (!before || !sameFields(after, before)) plan[table].saved.push({ index, before, after });
}

/** Plans to remove those of the stored rows that the keys name. */
export function planRemoval<T extends RowTable>(
  { plan }: { plan: RowPlans },
  table: T,
  stored: Iterable<Tables[T]>,
  keys: readonly Partial<Tables[T]>[],
): void {
  const named = new Set(keys.map((key) => rowKey(table, key)));
  for (const row of stored) if (named.has(rowKey(table, row))) plan[table].removed.push(row);
}

/** The stored rows as the plan leaves them, with every row that it saves. */
export function asPlanned<T extends RowTable>(
  plan: RowPlans,
  table: T,
  stored: readonly Tables[T][],
): Tables[T][] {
  const rows = byKey(table, stored);
  for (const row of plan[table].removed) rows.delete(rowKey(table, row));
  for (const { after } of plan[table].saved) rows.set(rowKey(table, after), after);
  return [...rows.values()];
}

export function lacksColumn({ intent }: Load, list: ListName, field: string): boolean {
  return intent.absentFields?.[list]?.includes(field) ?? false;
}

/** Gives `fields`, which were made from the row, the stored value of each column that its file lacks. */
export function keepingAbsent<Fields extends object>(
  { intent }: Load,
  list: ListName,
  row: Record<string, unknown>,
  stored: NoInfer<Fields> | undefined,
  fields: Fields,
): Fields {
  if (!stored) return fields;
  for (const name of intent.absentFields?.[list] ?? []) {
    const field = name as keyof Fields;
    if (field in fields && row[name] === undefined) fields[field] = stored[field];
  }
  return fields;
}

/** Hands a long list over in parts, so that only one part's stored rows are in memory. */
export async function inParts<Row>(
  load: Load,
  list: ListName,
  rows: readonly Row[],
  work: (part: Row[], firstIndex: number) => Promise<void>,
): Promise<void> {
  let done = 0;
  for (const part of chunksOf(rows, ROWS_PER_PART)) {
    await work(part, done);
    done += part.length;
    // The end of a list is reported by the load itself.
    if (done < rows.length) load.onProgress({ list, done, total: rows.length });
  }
}
