import type { Attendance } from '@/core/api/attendance';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { versionedAnswer } from './answer';
import type { Answer } from './answer';
import { academicYearOf } from './school';

export function readAttendance(caller: Caller, student: VisibleStudent): Promise<Answer> {
  return caller.remember(['attendance', student.id], async () => {
    const year = await academicYearOf(caller);
    const records = await caller.sql
      .selectFrom('attendance')
      .select(['date', 'status'])
      .where('schoolId', '=', caller.schoolId)
      .where('studentId', '=', student.id)
      .where((eb) => eb.between('date', year.validFrom, year.validTo))
      .orderBy('date')
      .execute();
    return versionedAnswer<Attendance>({ records });
  });
}
