import { compareText, groupBy } from '@/core/collections';

import { findRows, removeRows, saveRows } from './bulk';
import type { SchoolScope, Tables } from './tables';

type HistoryTable = 'memberships' | 'slots';
/** Each record's forms in date order, by the record's id. */
export type Histories<T extends HistoryTable> = Map<string, Tables[T][]>;

export async function findHistories<T extends HistoryTable>(
  scope: SchoolScope,
  table: T,
  ids: Iterable<string>,
): Promise<Histories<T>> {
  const forms = await findRows(scope, table, 'id', ids);
  forms.sort((a, b) => compareText(a.validFrom, b.validFrom));
  return groupBy(forms, (form) => form.id);
}

export async function replaceHistories<T extends HistoryTable>(
  scope: SchoolScope,
  table: T,
  histories: Histories<T>,
): Promise<void> {
  await removeRows(scope, table, 'id', histories.keys());
  await saveRows(
    scope,
    table,
    [...histories.values()].flatMap((forms) => forms),
  );
}
