import { NavigationBar } from 'expo-navigation-bar';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

import type { Theme, ThemeMode } from './theme';

/** Themes what the system draws: its bars, dialogs, pickers and keyboard. */
export function themeSystemChrome(mode: ThemeMode, { scheme, colors }: Theme): void {
  Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
  const ink = scheme === 'dark' ? 'light' : 'dark';
  setStatusBarStyle(ink);
  if (Platform.OS === 'android') NavigationBar.setStyle(ink);
  void setBackgroundColorAsync(colors.ground);
}
