import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SchoolDate } from '@/core/api/common';
import { dayOfMonth, longDate, shortWeekday } from '@/core/rules/date-labels';
import { homeworkDueOn } from '@/core/rules/homework';
import { isInYear, weekOf } from '@/core/schedule/calendar';
import { isSchoolDay } from '@/core/schedule/timetable';
import { joined } from '@/core/text/text';
import { useDiary } from '@/hooks/use-diary';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useToday } from '@/hooks/use-school-time';
import { radius } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

type DayProps = {
  date: SchoolDate;
  isOpen: boolean;
  isOff: boolean;
  hasWorkDue: boolean;
  onPick: (date: SchoolDate) => void;
};

function DayChip({ date, isOpen, isOff, hasWorkDue, onPick }: DayProps): ReactNode {
  const styles = useStyles();
  const { school } = useFamily();
  const isToday = date === useToday();
  return (
    <Touchable
      aria-label={joined([longDate(date), isOff && 'day off', hasWorkDue && 'homework due'], ', ')}
      aria-current={isOpen && 'date'}
      accessibilityState={{ selected: isOpen }}
      disabled={!isInYear(date, school)}
      onPress={() => onPick(date)}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          !isOff && styles.schoolDay,
          isToday && styles.today,
          isOpen && styles.open,
        ]}
      >
        <Text variant="compact" color={isOpen ? 'onSelected' : 'muted'}>
          {shortWeekday(date)}
        </Text>
        <Text variant="compactFigure" color={isOpen ? 'onSelected' : isOff ? 'muted' : 'text'}>
          {dayOfMonth(date)}
        </Text>
        <View style={[styles.dot, hasWorkDue && (isOpen ? styles.dueWhenOpen : styles.due)]} />
      </View>
    </Touchable>
  );
}

type Props = { date: SchoolDate; onPick: (date: SchoolDate) => void; marksWork?: boolean };

export function WeekStrip({ date, onPick, marksWork }: Props): ReactNode {
  const styles = useStyles();
  const diary = useDiary(useStudent());
  const today = useToday();
  const week = weekOf(date);
  const due = diary && marksWork ? homeworkDueOn(diary, week, today) : [];
  return (
    <View role="group" aria-label="Week" style={styles.strip}>
      {week.map((day, weekday) => (
        <DayChip
          key={weekday}
          date={day}
          isOpen={day === date}
          isOff={diary !== undefined && !isSchoolDay(diary, day)}
          hasWorkDue={due.some(({ homeworkDue }) => homeworkDue === day)}
          onPick={onPick}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Centred, so that seven full-size targets reach evenly into the gutters of a small phone.
  strip: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -2 },
  target: { flex: 1, paddingHorizontal: 2 },
  chip: {
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 5,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.ground,
  },
  schoolDay: { borderColor: colors.cardEdge, backgroundColor: colors.surface },
  today: { borderColor: colors.controlEdge, backgroundColor: colors.note },
  open: { borderColor: colors.selected, backgroundColor: colors.selected },
  dot: { width: 6, height: 6, marginTop: 1, borderRadius: 3 },
  due: { backgroundColor: colors.accent },
  dueWhenOpen: { backgroundColor: colors.onSelected },
}));
