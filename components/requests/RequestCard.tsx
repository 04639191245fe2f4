import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { OwnRequest } from '@/core/api/requests';
import { relativeDay } from '@/core/rules/date-labels';
import { recipientName } from '@/core/rules/requests';
import { capitalised } from '@/core/text/text';
import { useSchoolTimeOf, useToday } from '@/hooks/use-school-time';

const TONES = { open: 'info', answered: 'good', closed: undefined } as const;

type Props = { request: OwnRequest; onPress?: () => void };

export function RequestCard({ request, onPress }: Props): ReactNode {
  const today = useToday();
  const { date } = useSchoolTimeOf(request.updatedAt);
  return (
    <Card onPress={onPress}>
      <Row spread>
        <Text variant="strong">{request.subject}</Text>
        <Tag tone={TONES[request.status]} label={capitalised(request.status)} />
      </Row>
      <Text
        variant="small"
        color="muted"
      >{`To ${recipientName(request)} • ${relativeDay(date, today)}`}</Text>
    </Card>
  );
}
