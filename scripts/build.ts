import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';

import { buildServer } from './build-server';
import { buildWeb } from './build-web';
import { appSources, filesIn } from './files';

const WEB_FOLDERS = ['assets', 'public'];
const WEB_FILES = [
  'app.json',
  'babel.config.js',
  'index.web.ts',
  'metro.config.js',
  'package-lock.json',
  'scripts/build-web.ts',
];
const STAMP = 'dist/web.sha256';

async function hashOfWebSources(): Promise<string> {
  const hash = createHash('sha256');
  for (const file of [...WEB_FILES, ...(await filesIn(WEB_FOLDERS)), ...(await appSources())]) {
    hash.update(file).update(await readFile(file));
  }
  return hash.digest('hex');
}

/** The server builds in a blink. The web build takes a while, so it is skipped if nothing changed. */
async function build(): Promise<void> {
  await buildServer();
  const sources = await hashOfWebSources();
  const isBuilt = existsSync('dist/web/index.html') && existsSync(STAMP);
  if (isBuilt && (await readFile(STAMP, 'utf8')) === sources) return;
  await rm(STAMP, { force: true });
  await buildWeb('dist/web');
  await writeFile(STAMP, sources);
}

build().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
