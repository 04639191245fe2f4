import { StyleSheet } from 'react-native';

import { palettes, type Colors } from './colors';

// `system-chrome.web.ts` gives them their values.
const VARIABLES = Object.fromEntries(
  Object.keys(palettes.light).map((role) => [role, `var(--${role})`]),
) as Colors;

/** One sheet of CSS variables serves both themes, so a change of theme renders almost nothing. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  let sheet: Styles | undefined;
  return () => (sheet ??= StyleSheet.create(build(VARIABLES)));
}
