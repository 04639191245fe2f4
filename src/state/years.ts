import { create } from 'zustand';

import type { Attendance } from '@/core/api/attendance';
import type { DiaryEntries } from '@/core/api/diary';
import type { School } from '@/core/api/profile';
import type { Timetable } from '@/core/api/timetable';
import { toDiary, type Diary, type DiaryMonths } from '@/core/rules/diary';
import { studentSchedule, type CourseChoices } from '@/core/schedule/courses';
import { monthOfResource } from '@/src/services/student-api';

import { migrateFoldedSubjects } from './marks';
import { queryClient } from './query-client';
import { isStudentKey, scopeKey, type Scope } from './scope';

export type CachedYear = { timetable?: Timetable; attendance?: Attendance; months: DiaryMonths };

const NO_YEAR: CachedYear = { months: new Map() };

/** Each student's cached year as one value, so a screen subscribes once, not twelve times. */
export const useYears = create<Record<string, CachedYear>>(() => ({}));

export function yearOf(years: Record<string, CachedYear>, scope: Scope): CachedYear {
  return years[scopeKey(scope)] ?? NO_YEAR;
}

export function diaryOf(
  school: School,
  { timetable, months }: CachedYear,
  choices: CourseChoices,
): Diary | undefined {
  return timetable && toDiary(studentSchedule(school, timetable, choices), months);
}

function withMonth(year: CachedYear, month: string, data?: DiaryEntries): CachedYear {
  if (year.months.get(month) === data?.entries) return year;
  const others = [...year.months].filter(([held]) => held !== month);
  const months = data ? [...others, [month, data.entries] as const] : others;
  return { ...year, months: new Map(months.sort(([a], [b]) => (a < b ? -1 : 1))) };
}

export function followCache(): void {
  queryClient.getQueryCache().subscribe(({ type, query: { queryKey, state } }) => {
    if ((type !== 'updated' && type !== 'removed') || !isStudentKey(queryKey)) return;
    const [account, id, name] = queryKey;
    const held = yearOf(useYears.getState(), { account, id });
    const data: unknown = type === 'updated' ? state.data : undefined;
    const month = monthOfResource(name);

    let year = held;
    if (month) year = withMonth(held, month, data as DiaryEntries | undefined);
    if ((name === 'timetable' || name === 'attendance') && data !== held[name]) {
      year = { ...held, [name]: data };
    }
    if (year.timetable) migrateFoldedSubjects({ account, id }, year.timetable);
    if (year !== held) useYears.setState({ [scopeKey({ account, id })]: year });
  });
}
