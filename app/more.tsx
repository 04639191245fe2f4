import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useStudent } from '@/hooks/use-family';
import { useOpen } from '@/hooks/use-open';
import { useUnread } from '@/hooks/use-unread';
import { openNewsList, useBanner } from '@/src/state/banner';
import { radius, row, space } from '@/src/theme/spacing';

type ItemProps = { icon: IconName; label: string; news?: number; onPress: () => void };

function MenuItem({ icon, label, news = 0, onPress }: ItemProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.item}>
      <Icon name={icon} size={22} color="accent" />
      <Row spread style={styles.words}>
        <Text variant="strong">{label}</Text>
        {news > 0 && <Tag tone="info" label={`${news} new`} />}
      </Row>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}

export function MoreScreen(): ReactNode {
  const open = useOpen();
  const unread = useUnread(useStudent());
  const unopened = useBanner((banner) => banner.unopened.length);
  return (
    <Screen title="More">
      <Body>
        <MenuItem
          icon="chatbox-ellipses-outline"
          label="Remarks"
          news={unread.remarks}
          onPress={() => open.more('Remarks')}
        />
        <MenuItem
          icon="mail-outline"
          label="My requests"
          news={unread.replies}
          onPress={() => open.more('Requests')}
        />
        <MenuItem
          icon="create-outline"
          label="Request Remark"
          onPress={() => open.more('NewRequest')}
        />
        <MenuItem
          icon="checkbox-outline"
          label="My subjects"
          onPress={() => open.more('Subjects')}
        />
        <MenuItem icon="settings-outline" label="Settings" onPress={() => open.more('Settings')} />
        {/* Last, so that its coming and going moves nothing from under a finger. */}
        {unopened > 0 && (
          <MenuItem
            icon="notifications-outline"
            label="News"
            news={unopened}
            onPress={openNewsList}
          />
        )}
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { ...row, gap: space.md, paddingVertical: 18, borderRadius: radius.row },
  words: { flex: 1 },
});
