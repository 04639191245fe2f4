import type { Theme, ThemeMode } from './theme';

/** Themes what the browser draws: its toolbar, scrollbars, autofill and the focus ring. */
export function themeSystemChrome(_mode: ThemeMode, { scheme, colors }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = colors.ground;
  style.setProperty('--focus-ring', colors.controlEdge);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.ground);
}
