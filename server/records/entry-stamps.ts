import { randomInt } from 'node:crypto';

import { sql as raw } from 'kysely';
import type { RawBuilder } from 'kysely';

import { groupBy } from '@/core/collections';

import { findRows, forValues } from '../db/bulk';
import type { Load } from './context';
import { touchedRows } from './plan/plan';

/** Two of them add up within a 32-bit column. */
const STAMPS = 2 ** 30;

async function restamp(load: Load, column: RawBuilder<unknown>, values: string[]): Promise<void> {
  await forValues(
    load,
    values,
    (isAmong) => raw`update entries set stamp = (stamp + ${randomInt(1, STAMPS)}) % ${STAMPS}
      where "schoolId" = ${load.schoolId} and ${column} ${isAmong}`,
  );
}

/**
 * Gives a new random `stamp` to each entry that will read differently once the plan is applied:
 * by its own row, its teacher's name or its lesson's subject. A month's version comes from these.
 */
export async function stampEntries(load: Load): Promise<void> {
  const { plan } = load;
  for (const { after } of plan.entries.saved) after.stamp = randomInt(STAMPS);

  const renamed = plan.teachers.saved.flatMap(({ before, after }) =>
    before && before.name !== after.name ? after.id : [],
  );
  await restamp(load, raw`"teacherId"`, renamed);

  const changes = [
    ...touchedRows(plan, 'changes'),
    ...(await findRows(load, 'changes', 'slotId', plan.slots.keys())),
  ];
  for (const [slotId, own] of groupBy(changes, (change) => change.slotId)) {
    const dates = own.flatMap(({ subject, date }) => (subject ? date : []));
    await restamp(load, raw`"slotId" = ${slotId} and date`, dates);
  }
}
