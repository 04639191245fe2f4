import type { Theme, ThemeMode } from './theme';

/** Sets the page's colour variables, and themes the browser's toolbar, scrollbars and autofill. */
export function themeSystemChrome(_mode: ThemeMode, { scheme, colors }: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.backgroundColor = colors.ground;
  for (const [role, color] of Object.entries(colors)) style.setProperty(`--${role}`, color);
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.ground);
}
