import type { SchoolDate } from '@/core/api/common';
import { schoolTime, type SchoolTime } from '@/core/schedule/clock';
import { useClock } from '@/src/state/clock';

import { useFamily } from './use-family';

export function useNow(): SchoolTime {
  const { utcOffsets } = useFamily().school;
  const instant = useClock((clock) => clock.instant);
  return schoolTime(instant, utcOffsets);
}

/** Unlike `useNow`, renders again only at midnight. */
export function useToday(): SchoolDate {
  const { utcOffsets } = useFamily().school;
  return useClock(({ instant }) => schoolTime(instant, utcOffsets).date);
}

/** An instant of the past on the school's clock. */
export function useSchoolTimeOf(instant: string): SchoolTime {
  return schoolTime(Date.parse(instant), useFamily().school.utcOffsets);
}
