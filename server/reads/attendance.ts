import type { Attendance } from '@/core/api/attendance';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { versionedAnswer } from './answer';
import type { Answer } from './answer';
import { rememberForYear } from './school';

export function readAttendance(caller: Caller, student: VisibleStudent): Promise<Answer> {
  return rememberForYear(caller, ['attendance', student.id], async ({ year }) => {
    const records = await caller.sql
      .selectFrom('attendance')
      .select(['date', 'status'])
      .where('schoolId', '=', caller.schoolId)
      .where('studentId', '=', student.id)
      .where((eb) => eb.between('date', year.academicYearStart, year.academicYearEnd))
      .orderBy('date')
      .execute();
    return versionedAnswer<Attendance>({ records });
  });
}
