import type { Month } from '@/core/api/common';
import type { Versions } from '@/core/api/diary';
import { datesBetween, monthOf } from '@/core/schedule/calendar';

import type { VisibleStudent } from '../auth/access';
import type { Caller } from '../auth/caller';
import { plainAnswer } from './answer';
import type { Answer } from './answer';
import { readAttendance } from './attendance';
import { answerWith, entriesOfMonth } from './diary';
import { readRemarks } from './remarks';
import { readRequests } from './requests';
import { academicYearOf } from './school';
import { readTimetable } from './timetable';

function monthsOfYear(caller: Caller): Promise<Month[]> {
  return caller.remember(['months'], async () => {
    const { validFrom, validTo } = await academicYearOf(caller);
    return [...new Set(datesBetween(validFrom, validTo).map(monthOf))];
  });
}

function recordVersions(
  caller: Caller,
  student: VisibleStudent,
): Promise<Omit<Versions, 'remarks' | 'requests'>> {
  return caller.remember(['versions', student.id], async () => {
    const months: Versions['months'] = {};
    for (const month of await monthsOfYear(caller)) {
      const entries = await entriesOfMonth(caller, student, month);
      if (entries.length > 0) months[month] = (await answerWith(caller, entries)).version;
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
