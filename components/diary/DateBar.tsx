import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SchoolDate } from '@/core/api/common';
import { distanceLabel, fullDate, longDate } from '@/core/rules/date-labels';
import { diaryPage, progressLabel } from '@/core/rules/diary';
import { addDays } from '@/core/schedule/calendar';
import { joined } from '@/core/text/text';
import { useDiaryAround } from '@/hooks/use-diary';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';
import { row, space } from '@/src/theme/spacing';

import { DatePicker } from './DatePicker';

type Props = { date: SchoolDate; onTurn: (date: SchoolDate) => void };

export function DateBar({ date, onTurn }: Props): ReactNode {
  const { school } = useFamily();
  const today = useToday();
  const diary = useDiaryAround(useStudent(), date);
  const [isPicking, setIsPicking] = useState(false);
  const summary = joined([
    distanceLabel(date, today),
    diary && progressLabel(diaryPage(diary, date), today),
  ]);

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        disabled={date <= school.academicYearStart}
        onPress={() => onTurn(addDays(date, -1))}
      />
      <Touchable
        aria-label="Pick a date"
        accessibilityHint={`${fullDate(date)}. ${summary}`}
        onPress={() => setIsPicking(true)}
        style={styles.date}
      >
        <View style={styles.title}>
          <Text variant="heading" centered style={styles.day}>
            {longDate(date)}
          </Text>
          <Icon name="calendar-outline" size={16} color="accent" />
        </View>
        <Text variant="smallPinned" color="muted" centered>
          {summary}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label="Next day"
        disabled={date >= school.academicYearEnd}
        onPress={() => onTurn(addDays(date, 1))}
      />
      {isPicking && (
        <DatePicker date={date} year={school} onPick={onTurn} onClose={() => setIsPicking(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...row, gap: space.xs },
  date: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  title: { ...row, gap: space.xs, maxWidth: '100%' },
  day: { flexShrink: 1 },
});
