import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DayNotes } from '@/components/diary/DayNotes';
import { DayOffCard } from '@/components/diary/DayOffCard';
import { Card } from '@/components/ui/Card';
import { Label } from '@/components/ui/Label';
import type { SchoolDate } from '@/core/api/common';
import { longDate } from '@/core/rules/date-labels';
import type { Diary } from '@/core/rules/diary';
import { diaryPage } from '@/core/rules/page';
import { space } from '@/src/theme/spacing';

import { PeriodList } from './PeriodList';

type Props = { diary: Diary; date: SchoolDate; onTurn: (date: SchoolDate) => void };

export function DayView({ diary, date, onTurn }: Props): ReactNode {
  const page = diaryPage(diary, date);
  if (page.rows.length === 0)
    return <DayOffCard schedule={diary.schedule} date={date} onTurn={onTurn} />;
  return (
    <Card style={styles.card}>
      <Label>{longDate(date)}</Label>
      <DayNotes page={page} />
      <PeriodList page={page} detailed />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
