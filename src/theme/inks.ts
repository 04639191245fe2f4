import type { TextStyle } from 'react-native';

import type { ColorRole } from './colors';
import { themedStyles } from './themed-styles';

/** A text style for each colour. */
export const useInks = themedStyles(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([role, color]) => [role, { color }])) as Record<
      ColorRole,
      TextStyle
    >,
);
