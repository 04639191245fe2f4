import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Card } from '@/components/ui/Card';
import { Label } from '@/components/ui/Label';
import { Text } from '@/components/ui/Text';
import type { AttendanceRecord } from '@/core/api/attendance';
import { monthlyStanding, percentLabel } from '@/core/rules/attendance';
import { monthLabel } from '@/core/rules/date-labels';
import { COLUMN_WIDTH, GUTTER, space } from '@/src/theme/spacing';
import { useTheme } from '@/src/theme/theme';
import { typography } from '@/src/theme/typography';

import { standingTone } from './StandingTag';

const AXIS_WIDTH = 38;
const END_GAP = 6;
const CARD_INSET = 2 * (GUTTER + 15);
const ROOM_FOR_A_NAME = 28;
const ROOM_FOR_A_PERCENT_SIGN = 21;
const LABEL_HEIGHT = 16;
const SHORTEST_BAR = 4;
/** A bar under this percentage is too short to read, so its figure stands on it. */
const LABELLED_BELOW = 5;

type Props = { records: AttendanceRecord[]; threshold: number };

export function MonthlyBars({ records, threshold }: Props): ReactNode {
  const { colors } = useTheme();
  const width =
    Math.min(useWindowDimensions().width, COLUMN_WIDTH) - CARD_INSET - AXIS_WIDTH - END_GAP;
  const months = monthlyStanding(records, threshold);
  const step = width / months.length;
  const barWidth = Math.min(step * 0.6, 32);
  const axisText = [typography.compact, { color: colors.muted }];
  const inWords = months.map(
    ({ month, percent }) => `${monthLabel(month, 'MMMM yyyy')} ${percentLabel(percent)}`,
  );

  return (
    <Card>
      <Label>By month</Label>
      <View
        role="img"
        aria-label={`Attendance by month: ${inWords.join(', ')}`}
        style={styles.chart}
        accessible
      >
        <View aria-hidden inert>
          <BarChart
            data={months.map((month) => ({
              value: month.percent,
              // The chart's own labels would grow with the phone's text size, and collide.
              labelComponent: () => (
                <Text variant="compact" color="muted" centered>
                  {monthLabel(month.month, step < ROOM_FOR_A_NAME ? 'MMMMM' : 'MMM')}
                </Text>
              ),
              topLabelComponent: () =>
                month.percent < LABELLED_BELOW && (
                  <Text
                    variant="compact"
                    color={standingTone(month)}
                  >{`${Math.round(month.percent)}${step < ROOM_FOR_A_PERCENT_SIGN ? '' : '%'}`}</Text>
                ),
              frontColor: colors[standingTone(month)],
            }))}
            width={width}
            height={110}
            maxValue={100}
            minHeight={SHORTEST_BAR}
            topLabelContainerStyle={{
              width: ROOM_FOR_A_NAME,
              left: (barWidth - ROOM_FOR_A_NAME) / 2,
              height: LABEL_HEIGHT,
              top: -LABEL_HEIGHT,
            }}
            noOfSections={2}
            barWidth={barWidth}
            spacing={step - barWidth}
            initialSpacing={space.xs}
            endSpacing={0}
            barBorderTopLeftRadius={5}
            barBorderTopRightRadius={5}
            animationDuration={0}
            disableScroll
            disablePress
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisLabelSuffix="%"
            yAxisThickness={0}
            yAxisTextStyle={axisText}
            allowFontScaling={false}
            xAxisColor={colors.cardEdge}
            rulesType="solid"
            rulesColor={colors.rule}
            showReferenceLine1
            referenceLine1Position={threshold}
            referenceLine1Config={{
              color: colors.text,
              thickness: 2,
              width,
            }}
          />
        </View>
      </View>
      <Text variant="small" color="muted">{`The line is the ${threshold}% threshold.`}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: space.xs, overflow: 'hidden', pointerEvents: 'none' },
});
