import type { Teacher } from '@/core/api/timetable';
import { currentTeachers } from '@/core/rules/teachers';
import type { Scope } from '@/src/state/scope';

import { useSchedule } from './use-diary';
import type { Loadable } from './use-resource';
import { useToday } from './use-school-time';

/** The teachers to whom a request about this student can go. */
export function useTeachers(scope: Scope): Loadable<Teacher[]> {
  const today = useToday();
  const { data: schedule, error, retry } = useSchedule(scope);
  const data = schedule && currentTeachers(schedule, today);
  return { data, error, retry };
}
