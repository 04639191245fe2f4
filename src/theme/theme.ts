import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { palettes, type Colors, type Scheme } from './colors';

export type ThemeMode = 'system' | Scheme;
export type Theme = { scheme: Scheme; colors: Colors };

export const themes: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

export const ThemeContext = createContext(themes.light);
/** A screen's own copy. With one shared context, a change would visit hidden screens at once too. */
export const ScreenThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  return use(ScreenThemeContext) ?? use(ThemeContext);
}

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
