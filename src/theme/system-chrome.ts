import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Theme, ThemeMode } from './theme';

/** Themes what the system draws: its bars, dialogs, pickers and keyboard. */
export function themeSystemChrome(mode: ThemeMode, { scheme, colors }: Theme): void {
  Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
  setStatusBarStyle(scheme === 'dark' ? 'light' : 'dark');
  void setBackgroundColorAsync(colors.ground);
}
