import type { Database } from '../../db/database';
import { instant } from '../../db/time';
import { raiseEvents } from '../../events/raise';
import { remarkNotice, toFamilies } from './load-events';

/** Tells families of the remarks that were loaded ahead of their day, once their time has come. */
export async function raiseWaitingRemarks(db: Database, now: Date): Promise<void> {
  const schools = await db.reader
    .selectFrom('remarks')
    .select('schoolId')
    .distinct()
    .where('noticeAt', '<=', instant(now))
    .execute();
  for (const { schoolId } of schools) {
    await db.writeSchool(schoolId, async (write) => {
      const due = await write.sql
        .updateTable('remarks')
        .set({ noticeAt: null })
        .where('schoolId', '=', schoolId)
        .where('noticeAt', '<=', instant(now))
        .returningAll()
        .execute();
      await raiseEvents(write, now, await toFamilies(write, due.map(remarkNotice)));
    });
  }
}
