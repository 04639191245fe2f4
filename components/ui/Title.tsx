import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

type Props = { eyebrow: ReactNode; title: string; small?: boolean };

export function Title({ eyebrow, title, small }: Props): ReactNode {
  return (
    <View style={styles.block}>
      <Text variant="label" color="accent">
        {eyebrow}
      </Text>
      <Text variant={small ? 'subtitle' : 'title'} role="heading" aria-level={1}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // With `flexShrink` as well, Yoga would give it no width of its own, and the row would never wrap.
  block: { flexGrow: 1, maxWidth: '100%' },
});
