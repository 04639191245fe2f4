import { useShallow } from 'zustand/react/shallow';

import type { SchoolDate } from '@/core/api/common';
import type { Diary } from '@/core/rules/diary';
import { monthOf, monthsOfYear, nearestInYear } from '@/core/schedule/calendar';
import type { Schedule } from '@/core/schedule/timetable';
import { monthResource } from '@/src/services/student-api';
import { marksOf, useMarks } from '@/src/state/marks';
import type { Scope } from '@/src/state/scope';
import { diaryOf, useYears, yearOf, type CachedYear } from '@/src/state/years';

import { useFamily } from './use-family';
import { useResource, type Loadable } from './use-resource';

function useFoldedSubjects(scope: Scope): string[] {
  return useMarks((marks) => marksOf(marks, scope).foldedSubjects);
}

export function useSchedule(scope: Scope): Loadable<Schedule> {
  const { school } = useFamily();
  const { data: timetable, error, retry } = useResource(scope, 'timetable');
  const foldedSubjects = useFoldedSubjects(scope);
  return { data: timetable && { school, timetable, foldedSubjects }, error, retry };
}

export function useYear(scope: Scope): CachedYear {
  return useYears((years) => yearOf(years, scope));
}

/** As much of the student's diary as is on the phone. Undefined until the timetable is. */
export function useDiary(scope: Scope): Diary | undefined {
  const { school } = useFamily();
  const year = useYear(scope);
  const foldedSubjects = useFoldedSubjects(scope);
  return diaryOf(school, year, foldedSubjects);
}

/** The diary with one date's month alone, so that other months arrive without redrawing that day. */
export function useDiaryAround(scope: Scope, date: SchoolDate): Diary | undefined {
  const { school } = useFamily();
  const month = monthOf(date);
  const timetable = useYears((years) => yearOf(years, scope).timetable);
  const entries = useYears((years) => yearOf(years, scope).months.get(month));
  const foldedSubjects = useFoldedSubjects(scope);
  const months = new Map(entries && [[month, entries]]);
  return diaryOf(school, { timetable, months }, foldedSubjects);
}

export function useDiaries(scopes: Scope[]): (Diary | undefined)[] {
  const { school } = useFamily();
  const years = useYears(useShallow((all) => scopes.map((scope) => yearOf(all, scope))));
  const folded = useMarks(
    useShallow((all) => scopes.map((scope) => marksOf(all, scope).foldedSubjects)),
  );
  return years.map((year, i) => diaryOf(school, year, folded[i] ?? []));
}

export function useHasWholeYear(scopes: Scope[]): boolean {
  const months = monthsOfYear(useFamily().school);
  return useYears((years) =>
    scopes.every((scope) => {
      const year = yearOf(years, scope);
      return year.timetable && months.every((month) => year.months.has(month));
    }),
  );
}

/** Fetches what one day needs ahead of the rest of the year. `data` is true once that is here. */
export function useDayDownload(scope: Scope, date: SchoolDate): Loadable<true> {
  const month = monthOf(nearestInYear(date, useFamily().school));
  const timetable = useResource(scope, 'timetable');
  const entries = useResource(scope, monthResource(month));
  const missing = [timetable, entries].filter(({ data }) => !data);
  return {
    data: missing.length === 0 || undefined,
    error: missing.find(({ error }) => error)?.error ?? null,
    retry: () => missing.forEach(({ retry }) => retry()),
  };
}
