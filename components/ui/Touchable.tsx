import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/src/theme/spacing';

import { keyboardProps } from './platform-props';

export type Props = Omit<PressableProps, 'style' | 'onPress' | 'children'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** Every control is built on this, so each is thumb-sized and shows that it was pressed. */
export function Touchable({
  role = 'button',
  onPress,
  disabled,
  style,
  ...rest
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...keyboardProps(role, onPress)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
