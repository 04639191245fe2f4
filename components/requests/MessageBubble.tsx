import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SchoolText } from '@/components/ui/SchoolText';
import { Text } from '@/components/ui/Text';
import type { RequestMessage } from '@/core/api/requests';
import { momentLabel } from '@/core/rules/date-labels';
import { useSchoolTimeOf, useToday } from '@/hooks/use-school-time';
import { radius, space } from '@/src/theme/spacing';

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
