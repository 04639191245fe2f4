import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorRole } from '@/src/theme/colors';
import { fontFamily } from '@/src/theme/fonts';
import { useInks } from '@/src/theme/inks';

export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; color?: ColorRole };

/**
 * Decoration only: the control around it carries the name. It draws the Ionicons glyph itself,
 * because the package's component checks for its font and renders twice on every mount.
 */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const inks = useInks();
  const box = { fontSize: size, lineHeight: size + 2, width: size };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, inks[color], box]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: fontFamily('Icons'), userSelect: 'none' } });
