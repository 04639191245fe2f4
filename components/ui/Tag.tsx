import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/src/theme/colors';
import { radius, space } from '@/src/theme/spacing';
import { useTheme } from '@/src/theme/theme';

import { Text } from './Text';

/** With no tone it is grey. */
type Props = { label: string; tone?: Tone };

export function Tag({ label, tone }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: colors[tone ? (`${tone}Tint` as const) : 'neutralTint'] },
      ]}
    >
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
