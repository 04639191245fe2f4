import { create } from 'zustand';

import type { DiaryEntries } from '@/core/api/diary';
import type { School } from '@/core/api/profile';
import type { Timetable } from '@/core/api/timetable';
import type { Diary } from '@/core/rules/diary';
import { monthOfResource } from '@/src/services/student-api';

import { queryClient } from './query-client';
import { isStudentKey, scopeKey, type Scope } from './scope';

export type CachedYear = { timetable?: Timetable; months: Diary['months'] };

const NO_YEAR: CachedYear = { months: new Map() };

/** Each student's cached timetable and months as one value, so a screen subscribes once, not twelve times. */
export const useYears = create<Record<string, CachedYear>>(() => ({}));

export function yearOf(years: Record<string, CachedYear>, scope: Scope): CachedYear {
  return years[scopeKey(scope)] ?? NO_YEAR;
}

export function diaryOf(
  school: School,
  year: CachedYear,
  foldedSubjects: string[],
): Diary | undefined {
  const { timetable, months } = year;
  return timetable && { school, timetable, months, foldedSubjects };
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
    if (name === 'timetable' && data !== held.timetable) {
      year = { ...held, timetable: data as Timetable | undefined };
    }
    if (year !== held) useYears.setState({ [scopeKey({ account, id })]: year });
  });
}
