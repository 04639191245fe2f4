import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { AttendanceRecord } from '@/core/api/attendance';
import { tally } from '@/core/rules/attendance';
import { capitalised } from '@/core/text/text';
import { space } from '@/src/theme/spacing';
import { useTextScale } from '@/src/theme/text-scale';
import { useTheme } from '@/src/theme/theme';

// The warning colour for text is too close to red to be a slice beside it.
const FILLS = { present: 'good', absent: 'bad', late: 'warningFill', excused: 'info' } as const;
const COUNTED = ['present', 'absent', 'late'] as const;

type Props = { records: AttendanceRecord[] };

export function StatusDoughnut({ records }: Props): ReactNode {
  const { colors } = useTheme();
  const textScale = useTextScale();
  const counts = tally(records);
  const slices = COUNTED.filter((status) => counts[status] > 0).map((status) => ({
    value: counts[status],
    color: colors[FILLS[status]],
  }));

  return (
    <Card>
      <Row centered style={styles.row}>
        <View
          role="img"
          aria-label={`Days: ${COUNTED.map((status) => `${counts[status]} ${status}`).join(', ')}`}
          style={styles.chart}
          accessible
        >
          <PieChart
            data={slices}
            donut
            radius={50}
            innerRadius={32}
            innerCircleColor={colors.surface}
          />
        </View>
        <View style={[styles.legend, { flexBasis: 130 * textScale }]}>
          {[...COUNTED, 'excused' as const].map((status) => (
            <Row key={status}>
              <Icon
                name={status === 'excused' ? 'ellipse-outline' : 'ellipse'}
                size={12}
                color={FILLS[status]}
              />
              <Text variant="small" color="secondary" fill>
                {capitalised(status)}
              </Text>
              <Text variant="smallStrong">{counts[status]}</Text>
            </Row>
          ))}
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.xxl },
  chart: { pointerEvents: 'none' },
  legend: { flexGrow: 1, gap: 6 },
});
