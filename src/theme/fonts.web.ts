import { FontDisplay, loadAsync } from 'expo-font';

import { fontFiles, type FontName } from './font-files';

export function fontFamily(name: FontName): string {
  return `${name}, system-ui, sans-serif`;
}

/** Does not wait: on a slow line, text shows in the system font until the files arrive. */
export async function loadFonts(): Promise<void> {
  for (const [name, uri] of Object.entries(fontFiles)) {
    loadAsync(name, { uri, display: FontDisplay.SWAP }).catch(console.warn);
  }
}
