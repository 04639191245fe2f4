import { groupBy, keyOf } from '@/core/collections';

import { rowKey } from '../db/bulk';
import { classKey } from '../db/classes';
import { LIST_NAMES } from './document';
import type { ListName, Records, Row } from './document';
import { inDateOrder } from './history';
import type { Problems } from './problems';

const MOST_ROWS_OF_ONE_ID = 200;

const KEY_FIELD: Partial<Record<ListName, string>> = {
  links: 'studentId',
  holidays: 'date',
  weeks: 'date',
  specialDays: 'date',
  attendance: 'date',
};

function recordKey(list: ListName, row: string | Record<string, unknown>): string {
  if (typeof row === 'string') return row;
  if (list === 'holidays') return keyOf(row.date, classKey(row));
  return 'id' in row ? String(row.id) : rowKey(list, row);
}

function checkList(records: Records, list: ListName, schoolId: string, problems: Problems): void {
  const field = KEY_FIELD[list] ?? 'id';
  const deleted = new Set(records.deleted?.[list]?.map((row) => recordKey(list, row)));
  const firstRows = new Map<string, number>();

  records[list]?.forEach((row, index) => {
    if ((row.schoolId ?? schoolId) !== schoolId) {
      problems.add(list, index, 'schoolId', `Must be "${schoolId}", the school being loaded`);
    }
    // Which lesson a change names is known only once the slots are.
    if (list === 'changes') return;
    const record = recordKey(list, row);
    if (deleted.has(record)) problems.add(list, index, field, `Is also in deleted.${list}`);

    // A student or a slot may have one row for each date from which it differs.
    const key = 'validFrom' in row && row.validFrom ? keyOf(record, row.validFrom) : record;
    const first = firstRows.get(key);
    if (first === undefined) firstRows.set(key, index);
    else problems.add(list, index, field, `Repeats row ${first + 1}`);
  });
}

function checkSlotDates(slots: Row<'slots'>[], problems: Problems): void {
  const numbered = slots.map((row, index) => ({ ...row, index }));
  for (const rows of groupBy(numbered, (row) => row.id).values()) {
    inDateOrder(rows).forEach((row, i, sorted) => {
      const next = sorted[i + 1];
      if (row.validTo && next?.validFrom && row.validTo >= next.validFrom) {
        problems.add(
          'slots',
          row.index,
          'validTo',
          `Overlaps row ${next.index + 1} of the same slot`,
        );
      }
    });
  }
}

function checkHistoryLengths(
  records: Records,
  list: 'students' | 'slots',
  problems: Problems,
): void {
  const counts = new Map<string, number>();
  records[list]?.forEach(({ id }, index) => {
    const count = (counts.get(id) ?? 0) + 1;
    counts.set(id, count);
    if (count === MOST_ROWS_OF_ONE_ID + 1)
      problems.add(list, index, 'id', `"${id}" has more than ${MOST_ROWS_OF_ONE_ID} rows`);
  });
}

/** Each record is named once, and belongs to this school. */
export function checkKeys(records: Records, schoolId: string, problems: Problems): void {
  if (records.school && records.school.id !== schoolId) {
    problems.add('school', null, 'id', `Must be "${schoolId}", the school being loaded`);
  }
  for (const list of LIST_NAMES) checkList(records, list, schoolId, problems);
  checkHistoryLengths(records, 'students', problems);
  checkHistoryLengths(records, 'slots', problems);
  checkSlotDates(records.slots ?? [], problems);
}
