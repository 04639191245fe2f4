import { chunksOf, idsOf } from '@/core/collections';

import { removeRows, ROWS_PER_STATEMENT } from '../db/bulk';
import type { SchoolWrite } from '../db/database';
import { instant } from '../db/time';

/** Erases the text of the matching requests, and leaves a mark for the school's system to find. */
export async function eraseRequests(
  write: SchoolWrite,
  now: Date,
  column: 'id' | 'accountId' | 'studentId',
  values: readonly string[],
): Promise<void> {
  const { sql, schoolId, sequence } = write;
  for (const chunk of chunksOf(values, ROWS_PER_STATEMENT)) {
    const erased = await sql
      .updateTable('requests')
      .set({ status: 'deleted', subject: '', updatedAt: instant(now), sequence })
      .where('schoolId', '=', schoolId)
      .where(column, 'in', chunk)
      .where('status', '!=', 'deleted')
      .returning('id')
      .execute();
    await removeRows(write, 'messages', 'requestId', idsOf(erased));
  }
}
