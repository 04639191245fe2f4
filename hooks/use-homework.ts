import type { Diary } from '@/core/rules/diary';
import {
  homeworkCount,
  listedHomework,
  tickState,
  type Homework,
  type HomeworkCount,
  type TickState,
  type Ticks,
} from '@/core/rules/homework';
import { monthOf, nearestInYear } from '@/core/schedule/calendar';
import type { SchoolTime } from '@/core/schedule/clock';
import type { LinkedStudent } from '@/src/state/family';
import { marksOf, useMarks } from '@/src/state/marks';
import type { Scope } from '@/src/state/scope';

import { useDiaries, useDiary } from './use-diary';
import { useNow, useToday } from './use-school-time';

export type ChildsHomework = { student: LinkedStudent; homework: Homework };

export function useTicks(scope: Scope): Ticks {
  return useMarks((marks) => marksOf(marks, scope).ticks);
}

export function useTickState(scope: Scope, homework: Homework): TickState {
  return useMarks((marks) => tickState(homework, marksOf(marks, scope).ticks));
}

/** Undefined until this month is downloaded, which is not the same as none. */
function countOf(
  diary: Diary | undefined,
  ticks: Ticks,
  now: SchoolTime,
): HomeworkCount | undefined {
  const hasThisMonth = diary?.months.has(monthOf(nearestInYear(now.date, diary.school)));
  return diary && hasThisMonth ? homeworkCount(diary, ticks, now) : undefined;
}

export function useHomeworkCount(scope: Scope): HomeworkCount | undefined {
  return countOf(useDiary(scope), useTicks(scope), useNow());
}

export function useHomeworkToDo(students: LinkedStudent[]): number | undefined {
  const diaries = useDiaries(students);
  const marks = useMarks();
  const now = useNow();
  let toDo = 0;
  for (const [i, student] of students.entries()) {
    const count = countOf(diaries[i], marksOf(marks, student).ticks, now);
    if (!count) return undefined;
    toDo += count.toDo;
  }
  return toDo;
}

export function useListedHomework(students: LinkedStudent[]): ChildsHomework[] {
  const diaries = useDiaries(students);
  const today = useToday();
  return students.flatMap((student, i) => {
    const diary = diaries[i];
    return diary ? listedHomework(diary, today).map((homework) => ({ student, homework })) : [];
  });
}
