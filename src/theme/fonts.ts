import { loadAsync } from 'expo-font';

import { fontFiles, type FontName } from './font-files';

export function fontFamily(name: FontName): string {
  return name;
}

/** The files are in the app, so the splash can wait for them. Without them the system font shows. */
export async function loadFonts(): Promise<void> {
  await loadAsync(fontFiles).catch(console.warn);
}
