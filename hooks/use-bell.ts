import type { DiaryPage } from '@/core/rules/page';
import { isCancelled, type PageLesson } from '@/core/rules/page-lesson';
import { bellState, type BellState } from '@/core/schedule/bells';
import { schoolTime } from '@/core/schedule/clock';
import type { Period } from '@/core/schedule/periods';
import { useClock } from '@/src/state/clock';

type Bell = { bell: BellState | undefined; on: PageLesson | undefined };

/** Whether a row is now or next, and which of its lessons carries the tag. */
export function useBell({ schedule, date }: DiaryPage, { lessons }: Period<PageLesson>): Bell {
  const on = lessons.find((item) => !isCancelled(item));
  const bell = useClock(
    ({ instant }) =>
      on?.lesson &&
      bellState(schedule, date, on.lesson, schoolTime(instant, schedule.school.utcOffsets)),
  );
  return { bell, on };
}
