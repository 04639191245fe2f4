import { useRef, useState, type ReactNode } from 'react';
import { Animated, View, type ScrollView } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/use-school-time';
import { weekdayOf } from '@/src/domain/calendar';
import { shortDate } from '@/src/domain/date-labels';
import { bellStates, subjectsOf, type Period, type Schedule } from '@/src/domain/timetable';
import { weekGrid, type GridDay } from '@/src/domain/week-grid';
import { useTextScale } from '@/src/theme/text-scale';
import { themedStyles } from '@/src/theme/theme';
import type { SchoolDate } from '@/src/types/common';

// Wide enough for a long subject in full. What does not fit scrolls sideways under the periods.
const DAY_WIDTH = 98;
const PERIOD_WIDTH = 46;

type CellProps = { day: GridDay; row: Period; isNow: boolean; width: number };

function Cell({ day, row, isNow, width }: CellProps): ReactNode {
  const styles = useStyles();
  const period = day.periods.find((own) => own.period === row.period);
  const ink = isNow ? 'onSelected' : 'text';
  return (
    <View
      role="cell"
      aria-current={isNow && 'time'}
      style={[
        styles.cell,
        { width },
        day.closedFor !== undefined && styles.closed,
        isNow && styles.now,
      ]}
    >
      {period && (
        <Text variant="captionStrong" color={ink}>
          {subjectsOf(period.taken).join(', ')}
        </Text>
      )}
      {period && period.startTime !== row.startTime && (
        <Text variant="caption" color={ink}>
          {period.startTime}
        </Text>
      )}
      {isNow && (
        <Text variant="caption" color={ink}>
          Now
        </Text>
      )}
    </View>
  );
}

type Props = { schedule: Schedule; date: SchoolDate };

export function WeekGrid({ schedule, date }: Props): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const textScale = useTextScale();
  const scroller = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const { days, rows } = weekGrid(schedule, date);
  const bells = bellStates(schedule, now.date, now);
  const width = DAY_WIDTH * textScale;
  const pinned = [
    styles.period,
    { width: PERIOD_WIDTH * textScale, transform: [{ translateX: scrollX }] },
  ];

  const showOpenDay = (): void => {
    const daysBefore = weekdayOf(date) - (textScale > 1 ? 1 : 2);
    scroller.current?.scrollTo({ x: daysBefore * width, animated: false });
  };

  return (
    <Card style={styles.card}>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        bounces={false}
        tabIndex={0}
        onContentSizeChange={showOpenDay}
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: true,
        })}
      >
        <View role="table" aria-label="Week timetable">
          <View role="row" style={styles.row}>
            <Animated.View role="cell" style={pinned} />
            {days.map((day) => (
              <View
                key={day.date}
                role="columnheader"
                style={[
                  styles.cell,
                  { width },
                  day.date === now.date && styles.today,
                  day.closedFor !== undefined && styles.closed,
                ]}
              >
                <Text variant="captionStrong" color={day.closedFor ? 'secondary' : 'accent'}>
                  {shortDate(day.date)}
                </Text>
                {day.closedFor && (
                  <Text variant="caption" color="secondary">
                    {day.closedFor}
                  </Text>
                )}
              </View>
            ))}
          </View>
          {rows.map((row) => (
            <View key={row.period} role="row" style={styles.row}>
              <Animated.View role="rowheader" style={pinned}>
                <Text variant="compactFigure" color="accent">{`P${row.period}`}</Text>
                <Text variant="caption" color="muted">
                  {row.startTime}
                </Text>
              </Animated.View>
              {days.map((day) => (
                <Cell
                  key={day.date}
                  day={day}
                  row={row}
                  width={width}
                  isNow={day.date === now.date && bells[row.period] === 'now'}
                />
              ))}
            </View>
          ))}
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.rule },
  period: {
    zIndex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 10,
    borderRightWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.surface,
  },
  cell: {
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: 10,
    borderRightWidth: 1,
    borderColor: colors.rule,
  },
  today: { backgroundColor: colors.note },
  closed: { backgroundColor: colors.neutralTint },
  now: { backgroundColor: colors.selected },
}));
