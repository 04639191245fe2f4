import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/src/theme/spacing';

import { Pressable, type PressableProps } from './base/Pressable';

export type Props = PressableProps;

/** Every control is built on this, so each is thumb-sized and shows that it was pressed. */
export function Touchable({ role = 'button', style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      style={[styles.target, style, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  disabled: { opacity: 0.4 },
});
