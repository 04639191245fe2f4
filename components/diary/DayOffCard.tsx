import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { SchoolDate } from '@/core/api/common';
import { shortDate } from '@/core/rules/date-labels';
import { holidayOn, nextSchoolDay, type Schedule } from '@/core/schedule/timetable';
import { space } from '@/src/theme/spacing';

type Props = { schedule: Schedule; date: SchoolDate; onTurn: (date: SchoolDate) => void };

export function DayOffCard({ schedule, date, onTurn }: Props): ReactNode {
  const holiday = holidayOn(schedule, date);
  const next = nextSchoolDay(schedule, date);
  return (
    <Card look="lead" style={styles.card}>
      <Icon name={holiday ? 'sunny-outline' : 'cafe-outline'} size={36} color="leadAccent" />
      <Text variant="label" color="leadAccent">
        {holiday ? 'Holiday' : 'Day off'}
      </Text>
      <Text variant="title" color="onLead" role="heading" aria-level={2} centered>
        {holiday || 'No school'}
      </Text>
      {next && (
        <Button
          label={`Next school day: ${shortDate(next)}`}
          onPress={() => onTurn(next)}
          style={styles.next}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 18, paddingVertical: space.xxl },
  next: { alignSelf: 'stretch', marginTop: space.md },
});
