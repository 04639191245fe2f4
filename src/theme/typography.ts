import { StyleSheet, type TextStyle } from 'react-native';

import type { FontName } from './font-files';
import { fontFamily } from './fonts';
import { scalable } from './text-scale';

type Face = { font: FontName; size: number; line: number; maxScale?: number; extra?: TextStyle };

// Text that is already large, that stays pinned over the page, or that shares a row of five or
// seven grows less than the rest.
const faces = {
  figure: { font: 'JakartaHeavy', size: 28, line: 34, maxScale: 1.4 },
  title: {
    font: 'JakartaHeavy',
    size: 24,
    line: 30,
    maxScale: 1.3,
    extra: { letterSpacing: -0.5 },
  },
  subtitle: {
    font: 'JakartaHeavy',
    size: 20,
    line: 30,
    maxScale: 1.3,
    extra: { letterSpacing: -0.4 },
  },
  heading: { font: 'JakartaHeavy', size: 17, line: 22, maxScale: 1.4 },
  dateline: {
    font: 'JakartaHeavy',
    size: 16,
    line: 21,
    maxScale: 1.25,
    extra: { letterSpacing: -0.2 },
  },
  body: { font: 'JakartaMedium', size: 15, line: 21 },
  strong: { font: 'JakartaBold', size: 15, line: 21 },
  small: { font: 'JakartaMedium', size: 13, line: 18 },
  smallPinned: { font: 'JakartaMedium', size: 12, line: 17, maxScale: 1.3 },
  smallStrong: { font: 'JakartaBold', size: 13, line: 18 },
  caption: { font: 'JakartaMedium', size: 11, line: 15 },
  captionStrong: { font: 'JakartaBold', size: 12, line: 16 },
  label: {
    font: 'JakartaHeavy',
    size: 11,
    line: 15,
    maxScale: 1.5,
    extra: { letterSpacing: 1.2, textTransform: 'uppercase' },
  },
  pinnedStrong: { font: 'JakartaBold', size: 13, line: 18, maxScale: 1.3 },
  cell: { font: 'JakartaBold', size: 11, line: 14 },
  cellNote: { font: 'JakartaMedium', size: 10, line: 14 },
  compact: { font: 'JakartaBold', size: 11, line: 15, maxScale: 1 },
  compactFigure: { font: 'JakartaHeavy', size: 15, line: 19, maxScale: 1.2 },
} satisfies Record<string, Face>;

export type TextVariant = keyof typeof faces;

export function maxScaleOf(variant: TextVariant): number | undefined {
  const face: Face = faces[variant];
  return face.maxScale;
}

export function fontSizeOf(variant: TextVariant, textScale: number): number {
  return faces[variant].size * Math.min(textScale, maxScaleOf(variant) ?? textScale);
}

export const typography = StyleSheet.create(
  Object.fromEntries(
    Object.entries<Face>(faces).map(([variant, { font, size, line, maxScale, extra }]) => [
      variant,
      {
        fontFamily: fontFamily(font),
        fontSize: scalable(size, maxScale),
        lineHeight: scalable(line, maxScale),
        ...extra,
      },
    ]),
  ) as Record<TextVariant, TextStyle>,
);
