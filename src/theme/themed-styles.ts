import { StyleSheet } from 'react-native';

import type { Colors, Scheme } from './colors';
import { useTheme, type Theme } from './theme';

/** Makes a hook that gives a component its styles. Each theme's sheet is built once, on first use. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Scheme, Styles>();
  const sheetFor = ({ scheme, colors }: Theme): Styles => {
    const sheet = sheets.get(scheme) ?? StyleSheet.create(build(colors));
    sheets.set(scheme, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
