import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativeProps,
} from 'react-native';

import type { ViewProps } from './View';

export type PressableProps = Pick<ViewProps, 'style' | 'children' | 'role'> &
  Pick<NativeProps, 'disabled' | 'accessibilityHint' | 'accessibilityState'> & {
    onPress: () => void;
  };

/** Dims under the finger. */
export function Pressable({ onPress, style, ...rest }: PressableProps): ReactNode {
  return (
    <NativePressable
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
