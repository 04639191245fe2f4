import { fontFiles, type FontName } from './font-files';

export function fontFamily(name: FontName): string {
  return `${name}, system-ui, sans-serif`;
}

/** Does not wait: on a slow line, text shows in the system font and icons follow. */
export async function loadFonts(): Promise<void> {
  for (const [name, url] of Object.entries(fontFiles)) {
    const display = name === 'Icons' ? 'block' : 'swap';
    const face = new FontFace(name, `url("${url}")`, { display });
    document.fonts.add(face);
    // Asked for now, so that from the browser's cache it is here for the first layout.
    face.load().catch(console.warn);
  }
}
