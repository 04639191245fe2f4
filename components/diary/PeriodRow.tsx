import type { ReactNode } from 'react';

import { blankLabel } from '@/core/rules/day-labels';
import { needsChoice, type DiaryPage } from '@/core/rules/page';
import type { PageLesson } from '@/core/rules/page-lesson';
import type { Period } from '@/core/schedule/periods';
import { useBell } from '@/hooks/use-bell';

import { LessonView } from './LessonView';
import { PageLink } from './PageLink';
import { PaperRow } from './Paper';

type Props = { page: DiaryPage; period: Period<PageLesson> };

export function PeriodRow({ page, period }: Props): ReactNode {
  const { bell, on } = useBell(page, period);
  return (
    <PaperRow row={period}>
      {period.lessons.map((item) => (
        <LessonView
          key={item.key}
          item={item}
          bell={item === on ? bell : undefined}
          blank={blankLabel(page, period, item)}
        />
      ))}
      {needsChoice(page, period) && (
        <PageLink label="Choose in My subjects" onPress={(open) => open.diary('Subjects')} />
      )}
    </PaperRow>
  );
}
