import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type ViewProps } from 'react-native';

import { TOUCH_TARGET } from '@/src/theme/spacing';

export type Props = ViewProps & { onPress: () => void; disabled?: boolean };

/** react-native-web answers the space bar on buttons only. */
function spaceBarProps(activate: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) activate();
    },
  };
}

/** Every control is built on this, so each is thumb-sized and shows that it was pressed. */
export function Touchable({ role = 'button', onPress, style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...(Platform.OS === 'web' && role !== 'button' && spaceBarProps(onPress))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
