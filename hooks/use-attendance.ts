import type { AttendanceRecord } from '@/core/api/attendance';
import { isPlanned } from '@/core/rules/attendance';
import { isInYear } from '@/core/schedule/calendar';
import type { Scope } from '@/src/state/scope';

import { useFamily } from './use-family';
import { useResource, type Loadable } from './use-resource';
import { useToday } from './use-school-time';

/** This year's records, and those of them whose day has come. */
export function useAttendance(scope: Scope): Loadable<Record<'all' | 'soFar', AttendanceRecord[]>> {
  const { school } = useFamily();
  const today = useToday();
  const { data, error, retry } = useResource(scope, 'attendance');
  // When the year turns, the phone holds last year's until the next sync.
  const all = data?.records.filter(({ date }) => isInYear(date, school));
  return {
    data: all && { all, soFar: all.filter((record) => !isPlanned(record, today)) },
    error,
    retry,
  };
}
