import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

import { appSources } from '../files';

const PACKAGE = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

/** Each icon whose name is in quotes in the app's source, with its outline form, and its code. */
async function iconsInUse(): Promise<Record<string, number>> {
  const sources = await Promise.all((await appSources()).map((file) => readFile(file, 'utf8')));
  const quoted = new Set(sources.join().match(/(?<=['"])[a-z-]+(?=['"])/g));
  const all: Record<string, number> = JSON.parse(
    await readFile(`${PACKAGE}/glyphmaps/Ionicons.json`, 'utf8'),
  );
  return Object.fromEntries(
    Object.entries(all).filter(
      ([name]) => quoted.has(name) || quoted.has(name.replace(/-outline$/, '')),
    ),
  );
}

/** The names in the JSON file are the type of an icon's name, so a missing icon fails `tsc`. */
export async function rewriteIcons(outDir: string): Promise<void> {
  const icons = await iconsInUse();
  const font = await readFile(`${PACKAGE}/Fonts/Ionicons.ttf`);
  const signs = String.fromCodePoint(...Object.values(icons));
  await writeFile(`${outDir}/Ionicons.ttf`, await subsetFont(font, signs));
  await writeFile(`${outDir}/Ionicons.json`, `${JSON.stringify(icons, null, 2)}\n`);
}
