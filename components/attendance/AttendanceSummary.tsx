import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Label } from '@/components/ui/Label';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { AttendanceRecord } from '@/core/api/attendance';
import { percentLabel, standing } from '@/core/rules/attendance';
import { useFamily } from '@/hooks/use-family';
import { space } from '@/src/theme/spacing';
import { useTheme } from '@/src/theme/theme';
import { themedStyles } from '@/src/theme/themed-styles';

import { AttendanceCharts } from './charts';
import { StandingTag, standingTone } from './StandingTag';

type Props = { records: AttendanceRecord[] };

export function AttendanceSummary({ records }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const threshold = useFamily().school.attendanceThreshold;
  // The charts are slow to draw, and the figure above them is what was asked for.
  const hasPainted = useDeferredValue(true, false);
  const result = standing(records, threshold);
  return (
    <>
      <Card>
        <Label>This school year</Label>
        <Row spread>
          {result && (
            <Text variant="figure" color={standingTone(result)}>
              {percentLabel(result.percent)}
            </Text>
          )}
          <StandingTag standing={result} />
        </Row>
        <View style={styles.track}>
          {result && (
            <View
              style={[
                styles.fill,
                { width: `${result.percent}%`, backgroundColor: colors[standingTone(result)] },
              ]}
            />
          )}
          <View style={[styles.threshold, { left: `${threshold}%` }]} />
        </View>
        <Text
          variant="small"
          color="muted"
        >{`The school requires ${threshold}%. Excused days are not counted.`}</Text>
      </Card>
      {result && hasPainted && <AttendanceCharts records={records} threshold={threshold} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 10,
    marginVertical: space.sm,
    borderRadius: 5,
    backgroundColor: colors.neutralTint,
  },
  fill: { height: 10, borderRadius: 5 },
  threshold: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: 3,
    marginLeft: -1.5,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));
