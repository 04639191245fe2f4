import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PeriodList } from '@/components/timetable/PeriodList';
import { Card } from '@/components/ui/Card';
import { Label } from '@/components/ui/Label';
import { Pending } from '@/components/ui/Pending';
import { Text } from '@/components/ui/Text';
import { shortDate } from '@/core/rules/date-labels';
import { upcomingSchoolDay } from '@/core/schedule/timetable';
import { useSchedule } from '@/hooks/use-diary';
import { useStudent } from '@/hooks/use-family';
import { useOpen } from '@/hooks/use-open';
import { useNow } from '@/hooks/use-school-time';
import { space } from '@/src/theme/spacing';

export function LessonsCard(): ReactNode {
  const open = useOpen();
  const now = useNow();
  const { data: schedule, error, retry } = useSchedule(useStudent());
  if (!schedule) return <Pending what="the timetable" error={error} retry={retry} />;

  const date = upcomingSchoolDay(schedule, now);
  return (
    <Card
      onPress={() => open.tab('Timetable', { date: date === now.date ? undefined : date })}
      style={date && styles.card}
    >
      <Label>
        {date
          ? `${date === now.date ? 'Today' : 'Next school day'} • ${shortDate(date)}`
          : 'Timetable'}
      </Label>
      {date ? (
        <PeriodList schedule={schedule} date={date} />
      ) : (
        <Text color="muted">No more lessons this school year.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: space.xs } });
