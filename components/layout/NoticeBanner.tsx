import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/students/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { noticeText } from '@/core/rules/notices';
import { joined } from '@/core/text/text';
import { useFamily } from '@/hooks/use-family';
import { dismissBanner, useBanner } from '@/src/state/banner';
import { pushChannel } from '@/src/state/news';
import { row, space } from '@/src/theme/spacing';

import { Floating } from './Floating';

/** News that arrives while the app is open. */
export function NoticeBanner(): ReactNode {
  const notices = useBanner((banner) => banner.notices);
  const { students } = useFamily();
  const insets = useSafeAreaInsets();
  const notice = notices.at(-1);
  const student = students.find(({ id }) => id === notice?.studentId);
  if (!notice || !student) return null;

  const { title, body } = noticeText(notice, student.shortName);
  const open = (): void => {
    dismissBanner();
    pushChannel.tap(notice);
  };
  return (
    <Floating
      key={notice.id}
      spoken={title}
      lifetimeMs={8000}
      onExpire={dismissBanner}
      place={{ top: insets.top + space.sm }}
    >
      <Touchable onPress={open} style={styles.notice}>
        <Avatar student={student} size={36} />
        <View style={styles.words}>
          <Text variant="strong" color="onLead">
            {title}
          </Text>
          <Text variant="small" color="onLead">
            {joined([body, notices.length > 1 && `${notices.length - 1} more`])}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label="Dismiss" onPress={dismissBanner} />
    </Floating>
  );
}

const styles = StyleSheet.create({
  notice: { ...row, flex: 1, gap: space.md, paddingVertical: space.sm },
  words: { flex: 1 },
});
