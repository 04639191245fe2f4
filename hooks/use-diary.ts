import { useShallow } from 'zustand/react/shallow';

import type { SchoolDate } from '@/core/api/common';
import type { Diary } from '@/core/rules/diary';
import { monthOf, monthsOfYear, nearestInYear } from '@/core/schedule/calendar';
import type { StudentSchedule } from '@/core/schedule/courses';
import { monthResource } from '@/src/services/student-api';
import { marksOf, useMarks } from '@/src/state/marks';
import type { Scope } from '@/src/state/scope';
import { diaryOf, useYears, yearOf } from '@/src/state/years';

import { useFamily } from './use-family';
import { useResource, type Loadable } from './use-resource';

/** As much of the student's diary as is on the phone. Undefined until the timetable is. */
export function useDiary(scope: Scope): Diary | undefined {
  const { school } = useFamily();
  const choices = useMarks((marks) => marksOf(marks, scope).choices);
  return useYears((years) => diaryOf(school, yearOf(years, scope), choices));
}

export function useDiaries(scopes: Scope[]): (Diary | undefined)[] {
  const { school } = useFamily();
  const years = useYears();
  return useMarks(
    useShallow((marks) =>
      scopes.map((scope) => diaryOf(school, yearOf(years, scope), marksOf(marks, scope).choices)),
    ),
  );
}

export function useSchedule(scope: Scope): Loadable<StudentSchedule> {
  const { error, retry } = useResource(scope, 'timetable');
  return { data: useDiary(scope)?.schedule, error, retry };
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
