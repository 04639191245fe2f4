import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { SchoolDate } from '@/core/api/common';
import { shortDate } from '@/core/rules/date-labels';
import { dayOff } from '@/core/rules/day-labels';
import type { StudentSchedule } from '@/core/schedule/courses';
import { nextSchoolDay } from '@/core/schedule/lessons';
import { space } from '@/src/theme/spacing';

const KINDS = {
  holiday: { icon: 'sunny-outline', label: 'Holiday' },
  closed: { icon: 'cafe-outline', label: 'Day off' },
  unknown: { icon: 'calendar-outline', label: 'Waiting for the school' },
} as const;

type Props = { schedule: StudentSchedule; date: SchoolDate; onTurn: (date: SchoolDate) => void };

export function DayOffCard({ schedule, date, onTurn }: Props): ReactNode {
  const { kind, title } = dayOff(schedule, date);
  const next = nextSchoolDay(schedule, date);
  return (
    <Card look="lead" style={styles.card}>
      <Icon name={KINDS[kind].icon} size={36} color="leadAccent" />
      <Text variant="label" color="leadAccent">
        {KINDS[kind].label}
      </Text>
      <Text variant="title" color="onLead" role="heading" aria-level={2} centered>
        {title}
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
