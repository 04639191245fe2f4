import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { breakLabel } from '@/core/rules/lesson-labels';
import type { DiaryPage } from '@/core/rules/page';
import type { PageLesson } from '@/core/rules/page-lesson';

import { LessonView } from './LessonView';
import { PaperRow } from './Paper';
import { PeriodRow } from './PeriodRow';

type Props = { page: DiaryPage; other: PageLesson[] };

export function PageRows({ page, other }: Props): ReactNode {
  return (
    <>
      {page.rows.map((row) =>
        row.kind === 'period' ? (
          <PeriodRow key={row.key} page={page} period={row} />
        ) : (
          <PaperRow key={row.key} row={row}>
            <Text variant="small" color="muted">
              {breakLabel(row)}
            </Text>
          </PaperRow>
        ),
      )}
      {other.length > 0 && (
        <PaperRow>
          {other.map((item) => (
            <LessonView key={item.key} item={item} />
          ))}
        </PaperRow>
      )}
    </>
  );
}
