import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { AttendanceRecord } from '@/core/api/attendance';
import { isPlanned } from '@/core/rules/attendance';
import { longDate } from '@/core/rules/date-labels';
import { capitalised } from '@/core/text/text';
import { useOpen } from '@/hooks/use-open';
import { useToday } from '@/hooks/use-school-time';
import { radius, space } from '@/src/theme/spacing';

import { STATUS_TONES } from './status-tones';

type Props = { record: AttendanceRecord };

export function AttendanceRow({ record }: Props): ReactNode {
  const { date, status } = record;
  const today = useToday();
  const open = useOpen();
  return (
    <Card onPress={() => open.diary('Diary', { date })} style={styles.row}>
      <Row spread>
        <Text variant="strong">{longDate(date)}</Text>
        {isPlanned(record, today) ? (
          <Tag label={`Planned: ${status}`} />
        ) : (
          <Tag tone={STATUS_TONES[status]} label={capitalised(status)} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.md, borderRadius: radius.row } });
