import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/src/theme/spacing';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { icon: IconName; title: string; message: string; children?: ReactNode };

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={36} color="accent" />
      <Text variant="heading" role="heading" aria-level={2} centered>
        {title}
      </Text>
      <Text color="secondary" centered>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxxl,
  },
  actions: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
});
