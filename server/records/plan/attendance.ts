import { sql as raw } from 'kysely';

import type { AttendanceStatus } from '@/core/api/attendance';
import type { SchoolDate } from '@/core/api/common';

import { forValues } from '../../db/bulk';
import { EARLIEST, LATEST } from '../../db/spans';
import type { Load } from '../context';
import { byKey } from './compare';

type Day = { studentId: string; date: SchoolDate };

/** Reads each student's days as one text, since an object for each would dominate a nightly load. */
async function findStatuses(
  load: Load,
  days: Day[],
): Promise<(day: Day) => AttendanceStatus | undefined> {
  const first = days.reduce((date, day) => (day.date < date ? day.date : date), LATEST);
  const last = days.reduce((date, day) => (day.date > date ? day.date : date), EARLIEST);
  const rows = await forValues<{ studentId: string; register: string }>(
    load,
    days.map((day) => day.studentId),
    (
      isAmong,
    ) => raw`select "studentId", string_agg(date || status || ';', '') as register from attendance
      where "schoolId" = ${load.schoolId} and "studentId" ${isAmong} and date between ${first} and ${last}
      group by "studentId"`,
  );
  const registers = new Map(rows.map((row) => [row.studentId, { text: row.register, place: 0 }]));
  return ({ studentId, date }) => {
    const register = registers.get(studentId);
    if (!register) return undefined;
    // Days mostly come in order, so the next is where the last ended.
    const { text, place } = register;
    const start = text.startsWith(date, place) ? place : text.indexOf(date);
    if (start < 0) return undefined;
    register.place = text.indexOf(';', start) + 1;
    return text.slice(start + date.length, register.place - 1) as AttendanceStatus;
  };
}

export async function planAttendance(load: Load): Promise<void> {
  const { schoolId, records, plan } = load;
  const { attendance: rows = [], deleted: { attendance: deleted = [] } = {} } = records;
  const storedStatus = await findStatuses(load, [...rows, ...deleted]);

  const removed = deleted.flatMap((day) => {
    const status = storedStatus(day);
    return status ? { schoolId, ...day, status } : [];
  });
  plan.attendance.removed = [...byKey('attendance', removed).values()];

  rows.forEach((row, index) => {
    const status = storedStatus(row);
    if (status === row.status) return;
    const after = { schoolId, studentId: row.studentId, date: row.date, status: row.status };
    plan.attendance.saved.push({ index, before: status && { ...after, status }, after });
  });
}
