import { use, type ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { breakLabel } from '@/core/rules/lesson-labels';
import type { DiaryPage } from '@/core/rules/page';
import type { PageLesson } from '@/core/rules/page-lesson';
import { useRowsInSight } from '@/hooks/use-rows-in-sight';

import { EntryTargetContext } from './entry-target';
import { LessonView } from './LessonView';
import { PaperRow } from './Paper';
import { PeriodRow } from './PeriodRow';

type Props = { page: DiaryPage; other: PageLesson[] };

/** Keyed by place, so that a sibling's page reuses the views. */
export function PageRows({ page, other }: Props): ReactNode {
  const rows = useRowsInSight(page.rows, use(EntryTargetContext) !== undefined);
  return (
    <>
      {rows.map((row, place) =>
        row.kind === 'period' ? (
          <PeriodRow key={place} page={page} period={row} />
        ) : (
          <PaperRow key={place} row={row}>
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
