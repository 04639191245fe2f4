import type { SchoolDate } from '@/core/api/common';
import { comingSchoolDay, currentSchoolDay, isAfterLastBell } from '@/core/schedule/bells';
import { addDays } from '@/core/schedule/calendar';
import type { SchoolTime } from '@/core/schedule/clock';

import { comingDay } from './date-labels';
import type { Diary } from './diary';
import { homeworkSince, type Homework } from './homework';

const UNDATED_DAYS = 7;
const PAST_DAYS = 14;

/** One child's homework at a moment. Every list and count is taken from this. */
export type HomeworkList = {
  /** Still to hand in, ticked or not. */
  pending: Homework[];
  /** The last fortnight's, latest first. */
  past: Homework[];
  /** The school day to pack for and its work, with the day in words: "by tomorrow". */
  coming: { date: SchoolDate; work: Homework[]; when: string } | undefined;
};

export function dueBy(work: Homework[], date: SchoolDate): Homework[] {
  return work.filter(({ due }) => due !== null && due <= date);
}

/** The first day whose lessons are not over. */
export function firstOpenDay({ schedule }: Diary, now: SchoolTime): SchoolDate {
  return isAfterLastBell(schedule, now) ? addDays(now.date, 1) : now.date;
}

function comingWork(
  { schedule }: Diary,
  pending: Homework[],
  now: SchoolTime,
): HomeworkList['coming'] {
  const date = comingSchoolDay(schedule, now);
  if (!date) return undefined;
  // Today's work went to school this morning, so it is not part of what there is to pack.
  const isAtSchool = currentSchoolDay(schedule, now) !== date;
  const work = dueBy(pending, date).filter(({ due }) => !isAtSchool || due !== now.date);
  return { date, work, when: `${isAtSchool ? 'for' : 'by'} ${comingDay(date, now.date)}` };
}

export function homeworkList(diary: Diary, now: SchoolTime): HomeworkList {
  const openDay = firstOpenDay(diary, now);
  const oldestUndated = addDays(now.date, -UNDATED_DAYS);
  const isPending = ({ due, setOn }: Homework): boolean =>
    due ? due >= openDay : setOn >= oldestUndated;

  const listed = homeworkSince(diary, addDays(now.date, -PAST_DAYS));
  const pending = listed.filter(isPending);
  return {
    pending,
    past: listed.filter((homework) => !isPending(homework)).reverse(),
    coming: comingWork(diary, pending, now),
  };
}
