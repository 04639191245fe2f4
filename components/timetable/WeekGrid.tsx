import { useRef, useState, type ReactNode } from 'react';
import { Animated, View, type ScrollView } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { SchoolDate } from '@/core/api/common';
import { dayOfMonth, longDate, shortWeekday } from '@/core/rules/date-labels';
import { weekGrid, type GridDay } from '@/core/rules/week-grid';
import { weekdayOf } from '@/core/schedule/calendar';
import {
  bellStates,
  spokenPeriod,
  subjectLine,
  subjectsOf,
  type Period,
  type Schedule,
} from '@/core/schedule/timetable';
import { joined } from '@/core/text/text';
import { useNow } from '@/hooks/use-school-time';
import { useTextScale } from '@/src/theme/text-scale';
import { themedStyles } from '@/src/theme/themed-styles';

const PERIOD_WIDTH = 46;
const LETTER_WIDTH = 6.8;
const CELL_INSET = 13;

/** As wide as the day's longest word, within reason. What does not fit scrolls under the periods. */
function columnWidth({ periods, closedFor = '' }: GridDay): number {
  const text = [closedFor, ...periods.flatMap(({ taken }) => subjectsOf(taken))].join(', ');
  const letters = Math.max(...text.split(' ').map((word) => word.length));
  return Math.min(Math.max(letters, 8), 18) * LETTER_WIDTH + CELL_INSET;
}

type CellProps = { day: GridDay; row: Period; isNow: boolean; width: number };

function Cell({ day, row, isNow, width }: CellProps): ReactNode {
  const styles = useStyles();
  const period = day.periods.find((own) => own.period === row.period);
  const subjects = subjectLine(period?.taken ?? []);
  // Phones do not read a table's headers with its cells.
  const spoken =
    period && joined([longDate(day.date), spokenPeriod(period, subjects), isNow && 'now'], ', ');
  const ink = isNow ? 'onSelected' : 'text';
  return (
    <View
      role="cell"
      aria-label={spoken}
      aria-current={isNow && 'time'}
      style={[
        styles.cell,
        { width },
        day.closedFor !== undefined && styles.closed,
        isNow && styles.now,
      ]}
      accessible={period !== undefined}
    >
      {period && (
        <Text variant="captionStrong" color={ink}>
          {subjects}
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
  const columns = days.map((day) => ({ day, width: columnWidth(day) * textScale }));
  const pinned = [
    styles.period,
    { width: PERIOD_WIDTH * textScale, transform: [{ translateX: scrollX }] },
  ];

  const showOpenDay = (): void => {
    // The day before shows too, where there is room.
    const passed = columns.slice(0, Math.max(weekdayOf(date) - (textScale > 1 ? 1 : 2), 0));
    scroller.current?.scrollTo({
      x: passed.reduce((x, { width }) => x + width, 0),
      animated: false,
    });
  };

  return (
    <Card style={styles.card}>
      <Animated.ScrollView
        ref={scroller}
        horizontal
        bounces={false}
        tabIndex={0}
        contentContainerStyle={styles.grows}
        onContentSizeChange={showOpenDay}
        scrollEventThrottle={1}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
          useNativeDriver: true,
        })}
      >
        <View role="table" aria-label="Week timetable" style={styles.grows}>
          <View role="row" style={styles.row}>
            <Animated.View role="cell" style={pinned} />
            {columns.map(({ day, width }) => (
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
                  {`${shortWeekday(day.date)} ${dayOfMonth(day.date)}`}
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
              {columns.map(({ day, width }) => (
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
  grows: { flexGrow: 1 },
  cell: {
    flexGrow: 1,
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
