import { noLessonsLabel } from '@/core/rules/day-labels';
import type { Homework } from '@/core/rules/homework';
import { hoursLabel } from '@/core/rules/lesson-labels';
import { diaryPage, type DiaryPage } from '@/core/rules/page';
import { hoursOn } from '@/core/schedule/bells';
import type { Scope } from '@/src/state/scope';

import { useDiary } from './use-diary';
import { useHomeworkList } from './use-homework';
import { useToday } from './use-school-time';

/** `hours` says instead why there is no such day, where there is none. */
type ComingDay = { hours: string; page?: DiaryPage; work?: Homework[] };

/** The school day that a child has to pack for. */
export function useComingDay(scope: Scope): ComingDay {
  const diary = useDiary(scope);
  const list = useHomeworkList(scope);
  const today = useToday();
  if (!diary || !list) return { hours: 'Not downloaded yet' };
  if (!list.coming) return { hours: noLessonsLabel(diary.schedule, today) };
  const { date, work } = list.coming;
  const hours = hoursOn(diary.schedule, date);
  return { hours: hours ? hoursLabel(hours) : 'No lessons', page: diaryPage(diary, date), work };
}
