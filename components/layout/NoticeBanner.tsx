import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { noticeText } from '@/core/rules/notices';
import { useFamily } from '@/hooks/use-family';
import { dismissBanner, forgetNotices, openNewsList, useBanner } from '@/src/state/banner';
import { radius, space } from '@/src/theme/spacing';

import { Floating } from './Floating';
import { NoticeRow } from './NoticeRow';

/** News that arrives while the app is open: the latest in a banner, and all of it in a sheet. */
export function NoticeBanner(): ReactNode {
  const { unopened, shown, isListOpen } = useBanner();
  const { students } = useFamily();
  const insets = useSafeAreaInsets();
  const news = (isListOpen ? unopened : shown)
    .flatMap((notice) =>
      students.filter(({ id }) => id === notice.studentId).map((student) => ({ notice, student })),
    )
    .reverse();
  const [latest] = news;
  if (!latest) return null;

  if (isListOpen) {
    return (
      <Sheet
        eyebrow="Not opened yet"
        title="News"
        onClose={dismissBanner}
        footer={<Button kind="secondary" label="Clear" onPress={() => forgetNotices(() => true)} />}
      >
        {news.map((item) => (
          <Card key={item.notice.id} style={styles.card}>
            <NoticeRow {...item} />
          </Card>
        ))}
      </Sheet>
    );
  }
  return (
    <Floating
      key={latest.notice.id}
      spoken={noticeText(latest.notice, latest.student.shortName).title}
      lifetimeMs={8000}
      onExpire={dismissBanner}
      place={{ top: insets.top + space.sm }}
    >
      <View style={styles.news}>
        <NoticeRow {...latest} isInBanner />
        {news.length > 1 && (
          <Button
            small
            pinned
            label={`${news.length - 1} more`}
            onPress={openNewsList}
            style={styles.more}
          />
        )}
      </View>
      <IconButton icon="close" label="Dismiss" onPress={dismissBanner} />
    </Floating>
  );
}

const styles = StyleSheet.create({
  news: { flex: 1 },
  more: { alignSelf: 'flex-start', marginBottom: space.sm },
  card: { paddingVertical: space.xs, borderRadius: radius.row },
});
