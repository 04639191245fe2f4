import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { SchoolDate } from '@/core/api/common';
import {
  attendedPeriodsOn,
  bellStates,
  soleTeacherOf,
  spokenPeriod,
  subjectLine,
  type Schedule,
} from '@/core/schedule/timetable';
import { useNow } from '@/hooks/use-school-time';
import { row, space, TOUCH_TARGET } from '@/src/theme/spacing';
import { useTextScale } from '@/src/theme/text-scale';
import { themedStyles } from '@/src/theme/themed-styles';

import { BellTag } from './BellTag';

/** `detailed` adds teachers and end times, and tints the current period. */
type Props = { schedule: Schedule; date: SchoolDate; detailed?: boolean };

export function PeriodList({ schedule, date, detailed }: Props): ReactNode {
  const styles = useStyles();
  const textScale = useTextScale();
  const bells = bellStates(schedule, date, useNow());
  return (
    <View role="list" style={styles.list}>
      {attendedPeriodsOn(schedule, date).map((period) => {
        const bell = bells[period.period];
        const subjects = subjectLine(period.taken);
        const teacher = detailed ? soleTeacherOf(schedule, period.taken) : undefined;
        return (
          <View
            key={period.period}
            role="listitem"
            aria-label={spokenPeriod(period, subjects, teacher, bell)}
            aria-current={bell === 'now' && 'time'}
            style={[styles.row, detailed && bell === 'now' && styles.current]}
            accessible
          >
            <Text
              variant="compactFigure"
              color="accent"
              style={styles.period}
            >{`P${period.period}`}</Text>
            <Row style={styles.lesson}>
              <View style={[styles.names, { flexBasis: 100 * textScale }]}>
                <Text variant="strong">{subjects}</Text>
                {teacher && (
                  <Text variant="small" color="muted">
                    {teacher}
                  </Text>
                )}
              </View>
              <BellTag bell={bell} />
              <Text variant="small" color="muted">
                {detailed ? `${period.startTime}–${period.endTime}` : period.startTime}
              </Text>
            </Row>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { marginTop: space.xs },
  row: {
    ...row,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  current: { marginHorizontal: -14, paddingHorizontal: 14, backgroundColor: colors.note },
  period: { minWidth: 36, marginRight: 2 },
  lesson: { flex: 1 },
  names: { flexGrow: 1, flexShrink: 1 },
}));
