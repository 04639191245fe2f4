import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Count } from '@/components/ui/Count';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { SchoolDate } from '@/core/api/common';
import { dayOfMonth, longDate, shortWeekday } from '@/core/rules/date-labels';
import { homeworkDueOn, type Homework } from '@/core/rules/homework';
import { firstOpenDay } from '@/core/rules/homework-list';
import { isInYear, weekOf } from '@/core/schedule/calendar';
import { isSchoolDay } from '@/core/schedule/lessons';
import { joined } from '@/core/text/text';
import { useDiary } from '@/hooks/use-diary';
import { useFamily, useStudent } from '@/hooks/use-family';
import { useCountLeft } from '@/hooks/use-homework';
import { useNow, useToday } from '@/hooks/use-school-time';
import { themedStyles } from '@/src/theme/themed-styles';

type DayProps = {
  date: SchoolDate;
  isOpen: boolean;
  isOff: boolean;
  due: Homework[] | undefined;
  onPick: (date: SchoolDate) => void;
};

function DayChip({ date, isOpen, isOff, due, onPick }: DayProps): ReactNode {
  const styles = useStyles();
  const { school } = useFamily();
  const isToday = date === useToday();
  const left = useCountLeft(useStudent(), due);
  return (
    <Touchable
      aria-label={joined(
        [longDate(date), isOff && 'day off', Boolean(left) && `${left} to do`],
        ', ',
      )}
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
      </View>
      <Count count={left} style={styles.count} />
    </Touchable>
  );
}

type Props = { date: SchoolDate; onPick: (date: SchoolDate) => void; marksWork?: boolean };

export function WeekStrip({ date, onPick, marksWork }: Props): ReactNode {
  const styles = useStyles();
  const diary = useDiary(useStudent());
  const now = useNow();
  const week = weekOf(date);
  const firstCounted = diary && marksWork ? firstOpenDay(diary, now) : undefined;
  return (
    <View role="group" aria-label="Week" style={styles.strip}>
      {week.map((day, weekday) => (
        <DayChip
          key={weekday}
          date={day}
          isOpen={day === date}
          isOff={diary !== undefined && !isSchoolDay(diary.schedule, day)}
          due={diary && firstCounted && day >= firstCounted ? homeworkDueOn(diary, day) : undefined}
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
    paddingVertical: 5,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.ground,
  },
  schoolDay: { borderColor: colors.cardEdge, backgroundColor: colors.surface },
  today: { borderColor: colors.controlEdge, backgroundColor: colors.note },
  open: { borderColor: colors.selected, backgroundColor: colors.selected },
  count: { position: 'absolute', top: -7, right: -3 },
}));
