import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import glyphs from '@/assets/fonts/Ionicons.json';
import type { ColorRole } from '@/src/theme/colors';
import { fontFamily } from '@/src/theme/fonts';
import { useInks } from '@/src/theme/inks';

/** To use another of Ionicons' icons, write its name in the code and run `npm run fonts`. */
export type IconName = keyof typeof glyphs;

const SIZES = [10, 12, 16, 17, 18, 20, 21, 22, 24, 36] as const;

type Props = { name: IconName; size?: (typeof SIZES)[number]; color?: ColorRole };

/** Decoration only: the control around it carries the name. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  const inks = useInks();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles[size], inks[color]]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create(
  Object.fromEntries(
    SIZES.map((size) => [
      size,
      { width: size, fontFamily: fontFamily('Icons'), fontSize: size, lineHeight: size + 2 },
    ]),
  ),
);
