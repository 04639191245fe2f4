import type { Diary } from '@/core/rules/diary';
import type { Homework } from '@/core/rules/homework';
import { wasSetWhileAway } from '@/core/rules/homework-labels';
import { homeworkList, type HomeworkList } from '@/core/rules/homework-list';
import { countLeft, tickState, type TickState } from '@/core/rules/ticks';
import { monthOf, nearestInYear } from '@/core/schedule/calendar';
import type { SchoolTime } from '@/core/schedule/clock';
import type { LinkedStudent } from '@/src/state/family';
import { marksOf, useMarks } from '@/src/state/marks';
import type { Scope } from '@/src/state/scope';
import { useYears, yearOf } from '@/src/state/years';

import { useDiaries, useDiary } from './use-diary';
import { useNow, useToday } from './use-school-time';

export type ChildsHomework = { student: LinkedStudent; homework: Homework };
export type ChildsList = { student: LinkedStudent; diary?: Diary; list?: HomeworkList };

export function useTickState(scope: Scope, homework: Homework): TickState {
  return useMarks((marks) => tickState(homework, marksOf(marks, scope).ticks));
}

/** Call it in the component that draws the figure, so that a tick renders no more than that. */
export function useCountLeft(scope: Scope, work: Homework[] | undefined): number | undefined {
  return useMarks((marks) => work && countLeft(work, marksOf(marks, scope).ticks));
}

export function useWasAway(scope: Scope, homework: Homework): boolean {
  const today = useToday();
  return useYears((years) => {
    const records = yearOf(years, scope).attendance?.records;
    return records !== undefined && wasSetWhileAway(homework, records, today);
  });
}

/** Undefined until this month is downloaded, which is not the same as no homework. */
function listOf(diary: Diary | undefined, now: SchoolTime): HomeworkList | undefined {
  const hasThisMonth = diary?.months.has(monthOf(nearestInYear(now.date, diary.schedule.school)));
  return diary && hasThisMonth ? homeworkList(diary, now) : undefined;
}

export function useHomeworkList(scope: Scope): HomeworkList | undefined {
  return listOf(useDiary(scope), useNow());
}

export function useHomeworkLists(students: LinkedStudent[]): ChildsList[] {
  const diaries = useDiaries(students);
  const now = useNow();
  return students.map((student, i) => ({
    student,
    diary: diaries[i],
    list: listOf(diaries[i], now),
  }));
}
