import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { SchoolDate } from '@/core/api/common';
import { dayOfMonth, longDate, shortWeekday } from '@/core/rules/date-labels';
import { dayOff } from '@/core/rules/day-labels';
import { spokenLesson } from '@/core/rules/lesson-labels';
import { isCancelled } from '@/core/rules/page-lesson';
import { joined } from '@/core/text/text';
import { useToday } from '@/hooks/use-school-time';
import { useTheme } from '@/src/theme/theme';
import { themedStyles } from '@/src/theme/themed-styles';

import { GRID_GAP, type PlacedCell, type PlacedDay } from './grid-layout';

/** A taller grid scrolls its heading away, so it names the days at its foot too. */
const SCREENFUL = 560;

function Cell({ date, cell }: { date: SchoolDate; cell: PlacedCell }): ReactNode {
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const { lessons, title, lines, isNow, top, height } = cell;
  const [first] = lessons;
  const isOff = first && lessons.every(isCancelled);
  const hasOneHue = first && lessons.every(({ subject }) => subject.value === first.subject.value);

  let hue = (hasOneHue && hues[first.hue]) || { ink: colors.secondary, tint: colors.neutralTint };
  if (isNow) hue = { ink: colors.onSelected, tint: colors.selected };
  if (isOff || !first) hue = { ink: isOff ? colors.bad : colors.muted, tint: colors.surface };
  // Phones do not read a table's headers with its cells.
  const spoken = joined(
    [longDate(date), title, ...lessons.map((item) => spokenLesson(item)), isNow && 'now'],
    ', ',
  );
  return (
    <View
      role="cell"
      aria-label={spoken}
      aria-current={isNow && 'time'}
      style={[styles.cell, isOff && styles.off, { top, height, backgroundColor: hue.tint }]}
      accessible
    >
      {lines.map(({ text, isName, isStruck }, index) => (
        <Text
          key={index}
          variant={isName ? 'cell' : 'cellNote'}
          struck={isStruck}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={{ color: hue.ink }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

type Props = { day: PlacedDay; headHeight: number; height: number };

/** One day. To a screen reader it is a row of the table, so that the day is read in order. */
export function GridColumn({ day: { page, width, cells }, headHeight, height }: Props): ReactNode {
  const styles = useStyles();
  const { date, schedule } = page;
  const isToday = date === useToday();
  const closedFor = cells.length === 0 && dayOff(schedule, date).title;
  return (
    <View role="row" style={{ width }}>
      <View
        role="rowheader"
        aria-label={joined([longDate(date), closedFor], ', ')}
        style={[styles.head, isToday && styles.today, { height: headHeight }]}
        accessible
      >
        <Text variant="cell" color={closedFor ? 'muted' : 'text'}>
          {shortWeekday(date)}
        </Text>
        <Text variant="caption" color={closedFor ? 'muted' : 'text'}>
          {dayOfMonth(date)}
        </Text>
      </View>
      <View style={[styles.cells, closedFor !== false && styles.closed, { height }]}>
        {cells.map((cell) => (
          <Cell key={cell.firstRow} date={date} cell={cell} />
        ))}
      </View>
      {height > SCREENFUL && (
        <Text variant="cell" color="muted" centered aria-hidden style={styles.cells}>
          {shortWeekday(date)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  head: { alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  today: { backgroundColor: colors.note },
  cells: { marginTop: GRID_GAP },
  closed: { borderRadius: 9, backgroundColor: colors.ground },
  cell: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
  off: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.bad },
}));
