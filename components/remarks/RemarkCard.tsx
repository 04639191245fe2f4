import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Rule } from '@/components/ui/Rule';
import { Text } from '@/components/ui/Text';
import { UnreadMark } from '@/components/ui/UnreadMark';
import type { Remark } from '@/core/api/remarks';
import { useStudent } from '@/hooks/use-family';
import { useOpen } from '@/hooks/use-open';
import { useUnreadTest } from '@/hooks/use-unread';
import { space } from '@/src/theme/spacing';

import { CategoryTag, RemarkByline } from './RemarkParts';

type Props = { remark: Remark };

export function RemarkCard({ remark }: Props): ReactNode {
  const open = useOpen();
  const isUnread = useUnreadTest(useStudent())(remark);
  return (
    <Card
      look={isUnread ? 'tinted' : 'plain'}
      onPress={() => open.more('Remark', { id: remark.id })}
      style={styles.card}
    >
      <Row spread>
        <CategoryTag remark={remark} />
        {isUnread ? (
          <UnreadMark label="Unread" />
        ) : (
          <Text variant="captionStrong" color="muted">
            Read
          </Text>
        )}
      </Row>
      <Text numberOfLines={3}>{remark.text}</Text>
      <Rule />
      <RemarkByline remark={remark} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
