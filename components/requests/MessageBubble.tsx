import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SchoolText } from '@/components/ui/SchoolText';
import { Text } from '@/components/ui/Text';
import { useSchoolTimeOf, useToday } from '@/hooks/use-school-time';
import { momentLabel } from '@/src/domain/date-labels';
import { radius, space } from '@/src/theme/spacing';
import type { RequestMessage } from '@/src/types/requests';

type Props = { message: RequestMessage };

export function MessageBubble({ message }: Props): ReactNode {
  const sentAt = momentLabel(useSchoolTimeOf(message.createdAt), useToday());
  const isOwn = message.senderType === 'user';
  return (
    <Card
      look={isOwn ? 'plain' : 'tinted'}
      style={[styles.bubble, isOwn ? styles.own : styles.reply]}
    >
      <Text
        variant="captionStrong"
        color="accent"
      >{`${isOwn ? 'You' : 'School'} • ${sentAt}`}</Text>
      <SchoolText text={message.body} foldable={false} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: radius.row },
  own: { marginLeft: space.xxxl },
  reply: { marginRight: space.xxxl },
});
