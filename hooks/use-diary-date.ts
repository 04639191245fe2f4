import { useEffect, useEffectEvent } from 'react';

import type { SchoolDate } from '@/core/api/common';
import { fullDate } from '@/core/rules/date-labels';
import { isInYear, isSchoolDate, nearestInYear } from '@/core/schedule/calendar';
import { showToast } from '@/src/state/toasts';

import { useFamily } from './use-family';
import { useToday } from './use-school-time';

type DiaryDate = {
  date: SchoolDate;
  /** True where "Today" would lead nowhere else. */
  isHome: boolean;
  /** Why the diary did not open on today. */
  explanation: string | undefined;
};

/** The chosen date if it can be shown, and otherwise today or the school year's nearest day to it. */
export function useDiaryDate(chosen: string | undefined, forgetChoice: () => void): DiaryDate {
  const { school } = useFamily();
  const today = useToday();
  const home = nearestInYear(today, school);

  let problem: string | undefined;
  if (chosen !== undefined && !isSchoolDate(chosen)) problem = "That link's date isn't valid.";
  else if (chosen && !isInYear(chosen, school)) problem = 'That date is outside the school year.';

  const forget = useEffectEvent(forgetChoice);
  useEffect(() => {
    if (!problem) return;
    showToast(problem);
    forget();
  }, [problem]);

  const date = chosen && !problem ? chosen : home;
  const edge = today < home ? 'starts' : 'ended';
  const isHome = date === home;
  return {
    date,
    isHome,
    explanation:
      isHome && home !== today ? `The school year ${edge} on ${fullDate(home)}.` : undefined,
  };
}
