import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/src/theme/colors';
import { radius, space } from '@/src/theme/spacing';
import { useTints } from '@/src/theme/tints';

import { Text } from './Text';

/** With no tone it is grey. */
type Props = { label: string; tone?: Tone };

export function Tag({ label, tone }: Props): ReactNode {
  const tints = useTints();
  return (
    <View style={[styles.tag, tints[tone ?? 'neutral']]}>
      <Text variant="captionStrong" color={tone ?? 'secondary'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
});
