import { memo, type ReactNode } from 'react';

import { DueThisDay } from '@/components/homework/DueThisDay';
import { Body } from '@/components/layout/Body';
import { Pending } from '@/components/ui/Pending';
import type { SchoolDate } from '@/core/api/common';
import { diaryPage, soughtInHiddenCourse } from '@/core/rules/page';
import { useDayDownload, useDiary } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import { useReveal } from '@/hooks/use-reveal';

import { AbsenceNote } from './AbsenceNote';
import { DayNotes } from './DayNotes';
import { DayOffCard } from './DayOffCard';
import { EntryTargetContext } from './entry-target';
import { PageRows } from './PageRows';
import { Paper } from './Paper';
import { ShareDayButton } from './ShareDayButton';

type Props = { date: SchoolDate; entryId?: string; onTurn: (date: SchoolDate) => void };

// A turn hands the pager new elements for pages that have not changed.
export const DayPage = memo(function DayPage({ date, entryId, onTurn }: Props): ReactNode {
  const student = useStudent();
  const diary = useDiary(student);
  const download = useDayDownload(student, date);
  const { scroller, reveal } = useReveal();
  const pending = <Pending what="the diary" error={download.error} retry={download.retry} />;
  if (!diary) return pending;

  const page = diaryPage(diary, date);
  const other = entryId
    ? [...page.other, ...soughtInHiddenCourse(diary, date, entryId)]
    : page.other;
  return (
    <Body ref={scroller} actions={<ShareDayButton page={page} />}>
      <AbsenceNote date={date} />
      <DayNotes page={page} />
      {download.error && pending}
      {page.rows.length === 0 && (
        <DayOffCard schedule={diary.schedule} date={date} onTurn={onTurn} />
      )}
      {page.alsoDue.length + page.rows.length + other.length > 0 && (
        <Paper>
          {page.alsoDue.length > 0 && <DueThisDay due={page.alsoDue} />}
          <EntryTargetContext value={entryId ? { id: entryId, reveal } : undefined}>
            <PageRows page={page} other={other} />
          </EntryTargetContext>
        </Paper>
      )}
    </Body>
  );
});
