import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Tone } from '@/src/theme/colors';
import { row, space } from '@/src/theme/spacing';
import { useTints } from '@/src/theme/tints';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = Pick<ViewProps, 'role'> & {
  tone: Tone;
  icon?: IconName;
  /** It stays over the page, so its text grows less. */
  pinned?: boolean;
  children: string;
};

/** A tinted line of news about the screen it is on. */
export function Note({
  tone,
  icon = 'information-circle-outline',
  role,
  pinned,
  children,
}: Props): ReactNode {
  const tints = useTints();
  return (
    <View role={role} style={[styles.note, tints[tone]]}>
      <Icon name={icon} size={16} color={tone} />
      <Text variant={pinned ? 'pinnedStrong' : 'smallStrong'} color={tone} shrink>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    ...row,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: space.md,
  },
});
