import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tabRole } from '@/components/ui/tab-role';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/src/theme/themed-styles';

const TABS = [
  ['Remarks', 'Remarks'],
  ['Requests', 'My requests'],
] as const;

type Props = { open: (typeof TABS)[number][0] };

export function RemarksTabs({ open }: Props): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(([screen, label], index) => (
        <Touchable
          key={screen}
          {...tabRole(index, TABS.length)}
          aria-selected={screen === open}
          onPress={() => navigation.dispatch(StackActions.popTo(screen))}
          style={[styles.tab, screen === open && styles.selected]}
        >
          <Text variant="compactFigure" color={screen === open ? 'text' : 'muted'} centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, justifyContent: 'center', borderBottomWidth: 3, borderColor: colors.rule },
  selected: { borderColor: colors.selected },
}));
