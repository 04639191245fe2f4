import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DueThisDay } from '@/components/homework/DueThisDay';
import { Body } from '@/components/layout/Body';
import { Pending } from '@/components/ui/Pending';
import type { SchoolDate } from '@/core/api/common';
import { diaryPage } from '@/core/rules/diary';
import { homeworkDueOn } from '@/core/rules/homework';
import { useDayDownload, useDiary, useDiaryAround } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import { useReveal } from '@/hooks/use-reveal';
import { useToday } from '@/hooks/use-school-time';

import { AbsenceNote } from './AbsenceNote';
import { DayOffCard } from './DayOffCard';
import { EntryTargetContext } from './entry-target';
import { PageRows } from './PageRows';
import { Paper } from './Paper';
import { ShareDayButton } from './ShareDayButton';

type Props = { date: SchoolDate; entryId?: string; onTurn: (date: SchoolDate) => void };

// A turn hands the pager new elements for pages that have not changed.
export const DayPage = memo(function DayPage({ date, entryId, onTurn }: Props): ReactNode {
  const student = useStudent();
  const today = useToday();
  const wholeYear = useDiary(student);
  const diary = useDiaryAround(student, date);
  const download = useDayDownload(student, date);
  const { scroller, reveal } = useReveal();
  const pending = <Pending what="the diary" error={download.error} retry={download.retry} />;
  if (!diary || !wholeYear) return pending;

  const page = diaryPage(diary, date);
  const due = homeworkDueOn(wholeYear, [date], today);
  return (
    <Body
      ref={scroller}
      contentStyle={styles.clearOfTodayButton}
      actions={<ShareDayButton page={page} due={due} />}
    >
      <AbsenceNote date={date} />
      {download.error && pending}
      {page.periods.length === 0 && <DayOffCard schedule={diary} date={date} onTurn={onTurn} />}
      {due.length + page.periods.length + page.other.length > 0 && (
        <Paper>
          {due.length > 0 && <DueThisDay due={due} />}
          <EntryTargetContext value={entryId ? { id: entryId, reveal } : undefined}>
            <PageRows schedule={diary} page={page} />
          </EntryTargetContext>
        </Paper>
      )}
    </Body>
  );
});

const styles = StyleSheet.create({ clearOfTodayButton: { paddingBottom: 72 } });
