import { createContext, use } from 'react';

import { palettes, type Colors, type Scheme } from './colors';
import { hues, type Hue } from './hues';

export type ThemeMode = 'system' | Scheme;
export type Theme = { scheme: Scheme; colors: Colors; hues: Hue[] };

export const themes: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: palettes.light, hues: hues.light },
  dark: { scheme: 'dark', colors: palettes.dark, hues: hues.dark },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
