import type { Versions } from '@/core/api/diary';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { plainAnswer } from './answer';
import type { Answer } from './answer';
import { readAttendance } from './attendance';
import { monthVersions } from './diary';
import { readRemarks } from './remarks';
import { readRequests } from './requests';
import { rememberForYear } from './school';
import { readTimetable } from './timetable';

function recordVersions(
  caller: Caller,
  student: VisibleStudent,
): Promise<Omit<Versions, 'remarks' | 'requests'>> {
  return rememberForYear(caller, ['versions', student.id], async () => ({
    months: await monthVersions(caller, student),
    timetable: (await readTimetable(caller, student)).version,
    attendance: (await readAttendance(caller, student)).version,
  }));
}

/** Worked out as the reads themselves do, so that the two cannot disagree. */
export async function readVersions(caller: Caller, student: VisibleStudent): Promise<Answer> {
  return plainAnswer({
    ...(await recordVersions(caller, student)),
    remarks: (await readRemarks(caller, student)).version,
    requests: (await readRequests(caller, student)).version,
  } satisfies Versions);
}
