import type { ReactNode } from 'react';

import { Note } from '@/components/ui/Note';
import { specialDayLabel, unusualHoursLabel } from '@/core/rules/day-labels';
import type { DiaryPage } from '@/core/rules/page';

type Props = { page: DiaryPage };

/** How the day as a whole differs from the usual. */
export function DayNotes({ page }: Props): ReactNode {
  const special = specialDayLabel(page);
  const hours = unusualHoursLabel(page);
  return (
    <>
      {special && <Note tone="info">{special}</Note>}
      {hours && (
        <Note tone="warning" icon="alarm-outline">
          {hours}
        </Note>
      )}
    </>
  );
}
