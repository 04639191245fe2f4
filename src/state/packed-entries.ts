import type { Entry } from '@/core/api/diary';

/**
 * A month's entries with each field name and each repeated value stored once. That is a third of
 * the plain size, and a browser reads all of its storage before the app can draw.
 */
export type PackedEntries = { fields: string[]; values: unknown[]; rows: number[][] };

export function packEntries(entries: Entry[]): PackedEntries {
  const fields = Object.keys(entries[0] ?? {}) as (keyof Entry)[];
  const positions = new Map<unknown, number>();
  const positionOf = (value: unknown): number =>
    positions.get(value) ?? positions.set(value, positions.size).size - 1;
  const rows = entries.map((entry) => fields.map((field) => positionOf(entry[field])));
  return { fields, values: [...positions.keys()], rows };
}

export function unpackEntries({ fields, values, rows }: PackedEntries): unknown[] {
  return rows.map((row) => {
    const entry: Record<string, unknown> = {};
    fields.forEach((field, column) => (entry[field] = values[row[column] ?? -1]));
    return entry;
  });
}
