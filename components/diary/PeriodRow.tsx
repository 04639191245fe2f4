import type { ReactNode } from 'react';

import { ChoiceLink } from '@/components/subjects/ChoiceLink';
import { blankLabel } from '@/core/rules/day-labels';
import { needsChoice, type DiaryPage } from '@/core/rules/page';
import type { PageLesson } from '@/core/rules/page-lesson';
import type { Period } from '@/core/schedule/periods';
import { useBell } from '@/hooks/use-bell';
import { useToday } from '@/hooks/use-school-time';

import { LessonView } from './LessonView';
import { PaperRow } from './Paper';

type Props = { page: DiaryPage; period: Period<PageLesson> };

export function PeriodRow({ page, period }: Props): ReactNode {
  const { bell, on } = useBell(page, period);
  // Nobody looks for an entry in a coming lesson that has work to show.
  const isAhead = page.date > useToday();
  return (
    <PaperRow row={period}>
      {needsChoice(page, period) && <ChoiceLink isInDiary />}
      {period.lessons.map((item, place) => (
        <LessonView
          key={place}
          item={item}
          bell={item === on ? bell : undefined}
          blank={isAhead && item.due.length > 0 ? undefined : blankLabel(page, period, item)}
        />
      ))}
    </PaperRow>
  );
}
