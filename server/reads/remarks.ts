import type { Remarks } from '@/core/api/remarks';
import { compareText } from '@/core/collections';
import { remarkVersion, withVersion } from '@/core/rules/remarks';

import { requireStudent } from '../auth/access';
import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { findRows } from '../db/bulk';
import { teacherName } from '../db/teacher-name';
import { instant } from '../db/time';
import { changed, raiseEvents } from '../events/raise';
import { versionedAnswer } from './answer';
import type { Answer } from './answer';

/** Not cached: read marks change without a load. */
export async function readRemarks(
  { sql, schoolId, accountId }: Caller,
  student: VisibleStudent,
): Promise<Answer> {
  const remarks = await sql
    .selectFrom('remarks')
    .leftJoin('remarkReads', (join) =>
      join
        .onRef('remarkReads.schoolId', '=', 'remarks.schoolId')
        .onRef('remarkId', '=', 'remarks.id')
        .on('accountId', '=', accountId),
    )
    .select([
      'id',
      'studentId',
      'category',
      'text',
      'teacherId',
      teacherName('remarks'),
      'createdAt',
    ])
    .select((eb) => eb.fn.coalesce('remarkReads.readAt', 'remarks.readAt').as('readAt'))
    .where('remarks.schoolId', '=', schoolId)
    .where('studentId', '=', student.id)
    .execute();
  remarks.sort((a, b) => compareText(b.createdAt, a.createdAt) || compareText(b.id, a.id));
  return versionedAnswer<Remarks>({ remarks: remarks.map(withVersion) });
}

/** Given the version that was read, it leaves a remark that has changed since then unread. */
export async function markRemarkRead(
  caller: Caller,
  remarkId: string,
  version?: string,
): Promise<void> {
  const { sql, schoolId, accountId, now } = caller;
  const [remark] = await findRows(caller, 'remarks', 'id', [remarkId]);
  const student = await requireStudent(caller, remark?.studentId, 'not_found');
  if (remark && version && version !== remarkVersion(remark)) return;
  const marked = await sql
    .insertInto('remarkReads')
    .values({ schoolId, remarkId, accountId, readAt: instant(now) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('remarkId')
    .executeTakeFirst();
  if (marked) await raiseEvents(caller, now, [{ accountId, event: changed(student.id) }]);
}
