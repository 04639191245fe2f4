import type { SchoolDate } from '@/core/api/common';

import type { Load } from '../context';
import type { Omission } from './plan';

/** How one of the document's lists stands to the records that are stored. */
export type Listing<Stored> = {
  list: Omission['list'];
  /** The ids of its rows. */
  named: ReadonlySet<string>;
  /** How many of those it repeats unchanged. */
  repeated: number;
  omitted: Load['intent']['omitted'];
  /** The records that a full export would have now. */
  findCurrent: () => Promise<Stored[]>;
  nameOf: (record: Stored) => string;
  countExpected?: (leftOut: Stored[], current: Stored[]) => number | Promise<number>;
};

/** Records what the list leaves out, where that matters, and returns the records to withdraw. */
export async function planOmission<Stored extends { id: string }>(
  load: Load,
  { list, named, repeated, omitted, findCurrent, nameOf, countExpected }: Listing<Stored>,
): Promise<Stored[]> {
  const isWithdrawn = omitted === 'withdraw';
  if (omitted === 'stay' || (!isWithdrawn && repeated === 0)) return [];

  const current = await findCurrent();
  const deleted = new Set(load.records.deleted?.[list]);
  const leftOut = current.filter(({ id }) => !named.has(id) && !deleted.has(id));
  const looksComplete = repeated >= current.length / 2;
  if (leftOut.length === 0 || !(isWithdrawn || looksComplete)) return [];

  load.plan.omissions.push({
    list,
    leftOut: leftOut.map((record) => ({ id: record.id, name: nameOf(record) })),
    isWithdrawn,
    stored: current.length,
    added: named.size - current.filter(({ id }) => named.has(id)).length,
    expected: (await countExpected?.(leftOut, current)) ?? 0,
  });
  return isWithdrawn ? leftOut : [];
}

/** A list whose rows all begin later, as next year's do, says nothing of the days before. */
export function speaksFrom(
  { today }: Load,
  rows: readonly { validFrom?: SchoolDate | null }[] = [],
): SchoolDate {
  const [first = today] = rows.map(({ validFrom }) => validFrom ?? today).sort();
  return first > today ? first : today;
}
