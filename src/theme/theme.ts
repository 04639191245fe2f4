import { createContext, use } from 'react';

import { palettes, type Colors, type Scheme } from './colors';

export type ThemeMode = 'system' | Scheme;
export type Theme = { scheme: Scheme; colors: Colors };

export const themes: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light },
  dark: { scheme: 'dark', colors: palettes.dark },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
