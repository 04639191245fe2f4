import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { UnreadMark } from '@/components/ui/UnreadMark';
import type { OwnRequest } from '@/core/api/requests';
import { relativeDay } from '@/core/rules/date-labels';
import { recipientName } from '@/core/rules/requests';
import { capitalised } from '@/core/text/text';
import { useStudent } from '@/hooks/use-family';
import { useSchoolTimeOf, useToday } from '@/hooks/use-school-time';
import { useUnreadTest } from '@/hooks/use-unread';

const TONES = { open: 'info', answered: 'good', closed: undefined } as const;

type Props = { request: OwnRequest; onPress?: () => void };

export function RequestCard({ request, onPress }: Props): ReactNode {
  const today = useToday();
  const { date } = useSchoolTimeOf(request.updatedAt);
  const isUnread = useUnreadTest(useStudent())(request);
  return (
    <Card look={isUnread ? 'tinted' : 'plain'} onPress={onPress}>
      <Row spread>
        <Text variant="strong">{request.subject}</Text>
        <Tag tone={TONES[request.status]} label={capitalised(request.status)} />
      </Row>
      <Text
        variant="small"
        color="muted"
      >{`To ${recipientName(request)} • ${relativeDay(date, today)}`}</Text>
      {isUnread && <UnreadMark label="Unread reply" />}
    </Card>
  );
}
