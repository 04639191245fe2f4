import { readFile, writeFile } from 'node:fs/promises';

import { OFFLINE, runExpo } from './expo';

/**
 * Generates android/ and ios/. `expo prebuild` also lists React Native under `dependencies`, which
 * would install it with every server, so package.json is put back.
 */
async function generateNativeProjects(): Promise<void> {
  const manifest = await readFile('package.json');
  try {
    await runExpo(['prebuild', '--no-install', ...process.argv.slice(2)], OFFLINE);
  } finally {
    await writeFile('package.json', manifest);
  }
}

generateNativeProjects().catch(() => (process.exitCode = 1));
