import type { ReactNode } from 'react';

import { unwrittenLabel, type DiaryPage } from '@/core/rules/diary';
import { bellStates, type Schedule } from '@/core/schedule/timetable';
import { useNow } from '@/hooks/use-school-time';

import { LessonView } from './LessonView';
import { PaperRow } from './Paper';
import { PeriodRow } from './PeriodRow';

type Props = { schedule: Schedule; page: DiaryPage };

export function PageRows({ schedule, page }: Props): ReactNode {
  const bells = bellStates(schedule, page.date, useNow());
  return (
    <>
      {page.periods.map((period) => (
        <PeriodRow
          key={period.period}
          period={period}
          bell={bells[period.period]}
          unwrittenLabel={unwrittenLabel(page)}
        />
      ))}
      {page.other.length > 0 && (
        <PaperRow>
          {page.other.map((lesson) => (
            <LessonView key={lesson.entries[0]?.id} lesson={lesson} />
          ))}
        </PaperRow>
      )}
    </>
  );
}
