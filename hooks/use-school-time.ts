import { schoolTime, type SchoolTime } from '@/src/domain/clock';
import { useClock } from '@/src/state/clock';
import type { SchoolDate } from '@/src/types/common';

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
