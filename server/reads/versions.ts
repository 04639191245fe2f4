import type { Versions } from '@/core/api/diary';
import { groupBy } from '@/core/collections';
import { monthOf } from '@/core/schedule/calendar';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { plainAnswer } from './answer';
import type { Answer } from './answer';
import { readAttendance } from './attendance';
import { allEntries, answerWith } from './diary';
import { readRemarks } from './remarks';
import { readRequests } from './requests';
import { rememberForYear } from './school';
import { readTimetable } from './timetable';

function recordVersions(
  caller: Caller,
  student: VisibleStudent,
): Promise<Omit<Versions, 'remarks' | 'requests'>> {
  return rememberForYear(caller, ['versions', student.id], async () => {
    const months: Versions['months'] = {};
    const byMonth = groupBy(await allEntries(caller, student), ({ date }) => monthOf(date));
    for (const [month, entries] of byMonth) {
      months[month] = (await answerWith(caller, entries)).version;
    }
    return {
      months,
      timetable: (await readTimetable(caller, student)).version,
      attendance: (await readAttendance(caller, student)).version,
    };
  });
}

/** Taken from the reads themselves, so that the two cannot disagree. */
export async function readVersions(caller: Caller, student: VisibleStudent): Promise<Answer> {
  return plainAnswer({
    ...(await recordVersions(caller, student)),
    remarks: (await readRemarks(caller, student)).version,
    requests: (await readRequests(caller, student)).version,
  } satisfies Versions);
}
