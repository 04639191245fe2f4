import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/src/theme/colors';
import { radius, row, space } from '@/src/theme/spacing';
import { useTints } from '@/src/theme/tints';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** With no tone it is grey. */
type Props = { label: string; tone?: Tone; icon?: IconName };

export function Tag({ label, tone, icon }: Props): ReactNode {
  const tints = useTints();
  return (
    <View style={[styles.tag, tints[tone ?? 'neutral']]}>
      {icon && <Icon name={icon} size={12} color={tone ?? 'secondary'} />}
      <Text variant="captionStrong" color={tone ?? 'secondary'} shrink>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...row,
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
});
