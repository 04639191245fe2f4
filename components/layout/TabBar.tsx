import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Dot } from '@/components/ui/Dot';
import { Icon } from '@/components/ui/Icon';
import { tabRole } from '@/components/ui/tab-role';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TabParams } from '@/hooks/routes';
import { useActiveStudent } from '@/hooks/use-family';
import { useUnread } from '@/hooks/use-unread';
import { column, radius } from '@/src/theme/spacing';
import { themedStyles } from '@/src/theme/themed-styles';

const TABS = {
  Dashboard: { label: 'Dashboard', icon: 'home' },
  DiaryTab: { label: 'Diary', icon: 'book' },
  Timetable: { label: 'Timetable', icon: 'grid' },
  Attendance: { label: 'Attendance', icon: 'pie-chart' },
  MoreTab: { label: 'More', icon: 'ellipsis-horizontal-circle' },
} as const;

const NEWS_ID = 'unread-news';

type TabProps = Pick<BottomTabBarProps, 'navigation'> & {
  name: keyof TabParams;
  routeKey: string;
  index: number;
  isSelected: boolean;
  /** What is unread behind the tab, in words. */
  news?: string;
};

function Tab({ navigation, name, routeKey, index, isSelected, news }: TabProps): ReactNode {
  const styles = useStyles();
  const { label, icon } = TABS[name];
  const press = (): void => {
    // The tab's stack hears this and, if already in view, returns to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(name);
  };
  return (
    <Touchable
      {...tabRole(index, Object.keys(TABS).length, news)}
      aria-label={label}
      aria-describedby={news && NEWS_ID}
      aria-selected={isSelected}
      onPress={press}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={21}
          color={isSelected ? 'onPrimary' : 'muted'}
        />
        {news && <Dot id={NEWS_ID} aria-label={news} style={styles.dot} />}
      </View>
      <Text variant="compact" color={isSelected ? 'text' : 'muted'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

function MoreTab(props: TabProps): ReactNode {
  return <Tab {...props} news={useUnread(useActiveStudent()).label || undefined} />;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => {
          const Item = name === 'MoreTab' ? MoreTab : Tab;
          return (
            <Item
              key={key}
              navigation={navigation}
              name={name as keyof TabParams}
              routeKey={key}
              index={index}
              isSelected={index === state.index}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.cardEdge, backgroundColor: colors.surface },
  tabs: { ...column, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  pill: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.primary },
  dot: { right: 9 },
  label: { letterSpacing: -0.2 },
}));
