import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { dueSoonLabel } from '@/core/rules/homework';
import { classLabel } from '@/core/rules/siblings';
import { lastBell } from '@/core/schedule/timetable';
import { counted, joined } from '@/core/text/text';
import { useDiary, useHasWholeYear } from '@/hooks/use-diary';
import { useHomeworkCount } from '@/hooks/use-homework';
import { useUnreadCount } from '@/hooks/use-remarks';
import { useToday } from '@/hooks/use-school-time';
import type { LinkedStudent } from '@/src/state/family';
import { radius, row, space } from '@/src/theme/spacing';

import { Avatar } from './Avatar';

type Props = { student: LinkedStudent; isActive: boolean; onPress: () => void };

/** One child's day at a glance. */
export function SiblingRow({ student, isActive, onPress }: Props): ReactNode {
  const today = useToday();
  const diary = useDiary(student);
  const count = useHomeworkCount(student);
  const hasWholeYear = useHasWholeYear([student]);
  const unread = useUnreadCount(student);

  const bell = diary && lastBell(diary, today);
  const day = diary && (bell ? `ends ${bell}` : 'no school today');
  // "Nothing due" is a promise that part of a year cannot make.
  const work =
    count && (hasWholeYear || count.soon?.count) ? dueSoonLabel(count) : 'Not downloaded yet';
  const news = joined([work, unread > 0 && counted(unread, 'new remark')]);

  return (
    <Card
      look={isActive ? 'tinted' : 'plain'}
      aria-current={isActive}
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={styles.row}
    >
      <Avatar student={student} size={44} />
      <View style={styles.words}>
        <Text variant="strong">{student.name}</Text>
        <Text variant="small" color="muted">
          {joined([classLabel(student), day])}
        </Text>
        {news !== '' && (
          <Text variant="captionStrong" color="accent">
            {news}
          </Text>
        )}
      </View>
      <Icon
        name={isActive ? 'checkmark-circle' : 'chevron-forward'}
        size={isActive ? 24 : 18}
        color={isActive ? 'accent' : 'muted'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: space.md, borderRadius: radius.row, paddingVertical: space.md },
  words: { flex: 1, gap: 1 },
});
