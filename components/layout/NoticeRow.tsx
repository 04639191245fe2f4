import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/students/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Notice } from '@/core/api/events';
import { noticeText } from '@/core/rules/notices';
import { forgetNotices } from '@/src/state/banner';
import type { LinkedStudent } from '@/src/state/family';
import { pushChannel } from '@/src/state/news';
import { row, space } from '@/src/theme/spacing';

type Props = { notice: Notice; student: LinkedStudent; isInBanner?: boolean };

export function NoticeRow({ notice, student, isInBanner }: Props): ReactNode {
  const color = isInBanner ? 'onLead' : 'text';
  const { title, body } = noticeText(notice, student.shortName);
  const open = (): void => {
    forgetNotices((held) => held === notice);
    pushChannel.tap(notice);
  };
  return (
    <Touchable onPress={open} style={styles.notice}>
      <Avatar student={student} size={36} />
      <View style={styles.words}>
        <Text variant={isInBanner ? 'pinnedStrong' : 'strong'} color={color}>
          {title}
        </Text>
        <Text variant={isInBanner ? 'smallPinned' : 'small'} color={color}>
          {body}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { ...row, gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
