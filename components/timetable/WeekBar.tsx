import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { SchoolDate } from '@/core/api/common';
import { dateRange, weekDistanceLabel } from '@/core/rules/date-labels';
import { weekLabel } from '@/core/rules/day-labels';
import { addDays, mondayOf, nearestInYear } from '@/core/schedule/calendar';
import type { StudentSchedule } from '@/core/schedule/courses';
import { weekNameOn } from '@/core/schedule/days';
import { isSchoolDay } from '@/core/schedule/lessons';
import { joined } from '@/core/text/text';
import { useToday } from '@/hooks/use-school-time';
import { row } from '@/src/theme/spacing';

type Props = { schedule: StudentSchedule; date: SchoolDate; onTurn: (date: SchoolDate) => void };

export function WeekBar({ schedule, date, onTurn }: Props): ReactNode {
  const { school } = schedule;
  const today = useToday();
  const monday = mondayOf(date);
  const sunday = addDays(monday, 6);
  const turnBy = (days: number): void => onTurn(nearestInYear(addDays(date, days), school));
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <Text variant="heading" role="heading" aria-level={2}>
          {dateRange(monday, isSchoolDay(schedule, sunday) ? sunday : addDays(sunday, -1))}
        </Text>
        <Text variant="smallPinned" color="muted">
          {joined([weekDistanceLabel(date, today), weekLabel(weekNameOn(schedule, date))])}
        </Text>
      </View>
      <IconButton
        icon="chevron-back"
        label="Previous week"
        disabled={monday <= school.academicYearStart}
        onPress={() => turnBy(-7)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next week"
        disabled={sunday >= school.academicYearEnd}
        onPress={() => turnBy(7)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { ...row, gap: 6 }, words: { flex: 1 } });
