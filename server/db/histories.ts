import { compareText, groupBy } from '@/core/collections';

import { findRows } from './bulk';
import type { SchoolScope, Tables } from './tables';

export type HistoryTable = 'memberships' | 'slots';
/** Each record's forms in date order, by the record's id. */
export type Histories<T extends HistoryTable> = Map<string, Tables[T][]>;

export function historiesOf<Form extends Tables[HistoryTable]>(forms: Form[]): Map<string, Form[]> {
  const inOrder = forms.toSorted((a, b) => compareText(a.validFrom, b.validFrom));
  return groupBy(inOrder, (form) => form.id);
}

export async function findHistories<T extends HistoryTable>(
  scope: SchoolScope,
  table: T,
  ids: Iterable<string>,
): Promise<Histories<T>> {
  return historiesOf(await findRows(scope, table, 'id', ids));
}
