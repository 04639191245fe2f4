import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import type { ColorRole } from '@/src/theme/colors';
import { useInks } from '@/src/theme/inks';
import { maxScaleOf, typography, type TextVariant } from '@/src/theme/typography';

export type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  /** In a row: take the room that is left, and wrap within it. */
  fill?: boolean;
  /** In a row: take only the room that it needs, and wrap if there is less. */
  shrink?: boolean;
  centered?: boolean;
  struck?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  fill,
  shrink,
  centered,
  struck,
  style,
  ...rest
}: Props): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScaleOf(variant)}
      style={[
        typography[variant],
        inks[color],
        styles.text,
        fill && styles.fill,
        shrink && styles.shrink,
        centered && styles.centered,
        struck && styles.struck,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
