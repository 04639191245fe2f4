import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { themeSystemChrome } from './system-chrome';
import { ThemeContext, themes, type ThemeMode } from './theme';

type Props = { mode: ThemeMode; children: ReactNode };

export function ThemeProvider({ mode, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[mode === 'light' || mode === 'dark' ? mode : systemScheme];
  useLayoutEffect(() => themeSystemChrome(mode, theme), [mode, theme]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
