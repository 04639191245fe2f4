import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

type Props = { eyebrow: string; title: string; small?: boolean };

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

const styles = StyleSheet.create({ block: { flexGrow: 1, flexShrink: 1 } });
