import { copyFile, readFile, writeFile } from 'node:fs/promises';

import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

const PACKAGE = 'node_modules/@expo-google-fonts/plus-jakarta-sans';
const WEIGHTS = { Medium: 500, Bold: 700, ExtraBold: 800 };

// Only what places letters and accents. Others draw "3x+7" as "3×+7", and React Native cannot
// switch them off.
const FEATURES = ['ccmp', 'kern', 'mark', 'mkmk'];
const LICENCE_NAME_IDS = [13, 14];
const SPACES = ' \u00a0';
const SPACE_EM = 0.26;

/** The original's 0.17 em runs words together. */
function widenSpaces(file: Buffer, font: Font): void {
  // The table directory opens the file, with a tag, a checksum and an offset for each table.
  const advances = file.readUInt32BE(file.indexOf('hmtx') + 8);
  for (const { id } of font.glyphsForString(SPACES)) {
    file.writeUInt16BE(Math.round(SPACE_EM * font.unitsPerEm), advances + 4 * id);
  }
}

/** Plus Jakarta Sans with all its characters. Its licence reserves no name, so the copy keeps it. */
export async function rewriteLetters(outDir: string): Promise<void> {
  for (const [name, weight] of Object.entries(WEIGHTS)) {
    const file = await readFile(`${PACKAGE}/${weight}${name}/PlusJakartaSans_${weight}${name}.ttf`);
    const font = create(file) as Font;
    widenSpaces(file, font);
    const rewritten = await subsetFont(file, String.fromCodePoint(...font.characterSet), {
      keepFeatures: FEATURES,
      preserveNameIds: LICENCE_NAME_IDS,
      notdefOutline: true,
    });
    await writeFile(`${outDir}/PlusJakartaSans-${name}.ttf`, rewritten);
  }
  await copyFile(`${PACKAGE}/LICENSE_FONT`, `${outDir}/PlusJakartaSans-OFL.txt`);
}
