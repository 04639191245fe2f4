import type { Attendance } from '@/core/api/attendance';
import type { Month } from '@/core/api/common';
import type { DiaryEntries, Versions } from '@/core/api/diary';
import type { Remarks } from '@/core/api/remarks';
import type { Requests } from '@/core/api/requests';
import type { Timetable } from '@/core/api/timetable';

import { call, path } from './client';

const MONTH_PREFIX = 'diary/';
export type MonthResource = `${typeof MONTH_PREFIX}${Month}`;

/** What can be read about a student, by the name under which it is cached. */
export type Resources = {
  timetable: Timetable;
  attendance: Attendance;
  remarks: Remarks;
  requests: Requests;
  [month: MonthResource]: DiaryEntries;
};
export type Resource = keyof Resources;

export function monthResource(month: Month): MonthResource {
  return `${MONTH_PREFIX}${month}`;
}

export function monthOfResource(name: string): Month | undefined {
  return name.startsWith(MONTH_PREFIX) ? name.slice(MONTH_PREFIX.length) : undefined;
}

export function fetchResource<Name extends Resource>(
  studentId: string,
  name: Name,
): Promise<Resources[Name]> {
  const month = monthOfResource(name);
  const url = path`/students/${studentId}/${month ? 'diary' : name}`;
  return call({ url, params: { month } }, studentId);
}

export function fetchVersions(studentId: string): Promise<Versions> {
  return call({ url: path`/students/${studentId}/diary/months` }, studentId);
}

export function sendRemarkRead(studentId: string, id: string, version?: string): Promise<void> {
  return call({ method: 'POST', url: path`/remarks/${id}/read`, params: { version } }, studentId);
}
