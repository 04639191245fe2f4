import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { WeekGrid as Grid } from '@/core/rules/week-grid';
import { bellState } from '@/core/schedule/bells';
import { useNow } from '@/hooks/use-school-time';
import { COLUMN_WIDTH, GUTTER } from '@/src/theme/spacing';
import { useTextScale } from '@/src/theme/text-scale';

import { GRID_GAP, gridLayout } from './grid-layout';
import { GridColumn } from './GridColumn';

const HEAD = 36;
const PADDING = 5;
const EDGE = 1;

type Props = { grid: Grid };

/** The days scroll beside the periods only where large text or a small phone leaves them no room. */
export function WeekGrid({ grid }: Props): ReactNode {
  const now = useNow();
  const textScale = Math.max(useTextScale(), 1);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * (GUTTER + PADDING + EDGE);
  const { margin, height, rows, bands, days } = gridLayout(
    grid,
    width,
    textScale,
    ({ page }, { lessons }) =>
      lessons.some(
        ({ lesson }) => lesson && bellState(page.schedule, page.date, lesson, now) === 'now',
      ),
  );
  const headHeight = HEAD * textScale;
  const belowHead = { marginTop: headHeight + GRID_GAP };

  return (
    <Card style={styles.card}>
      <View aria-hidden style={{ width: margin }}>
        {grid.rows.map(({ period, startTime }, index) => (
          <View key={period} style={[styles.strip, belowHead, rows[index]]}>
            <Text variant="cell" color="accent">{`P${period}`}</Text>
            {startTime && (
              <Text variant="cellNote" color="muted">
                {startTime}
              </Text>
            )}
          </View>
        ))}
      </View>
      <ScrollView horizontal bounces={false} tabIndex={0}>
        <View role="table" aria-label="Week timetable" style={styles.days}>
          {days.map((day, weekday) => (
            <GridColumn key={weekday} day={day} headHeight={headHeight} height={height} />
          ))}
        </View>
        {bands.map(({ title, ...box }) => (
          <View key={box.top} aria-hidden style={[styles.strip, belowHead, box]}>
            <Text variant="cellNote" color="muted">
              {title}
            </Text>
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: PADDING, paddingVertical: 8 },
  days: { flexDirection: 'row', gap: GRID_GAP, paddingLeft: GRID_GAP },
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
