import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Every file under the folders, in a stable order. */
export async function filesIn(folders: string[]): Promise<string[]> {
  const listings = await Promise.all(
    folders.map((folder) => readdir(folder, { recursive: true, withFileTypes: true })),
  );
  return listings
    .flat()
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** The code that may end up in the app. */
export async function appSources(): Promise<string[]> {
  const files = await filesIn(['app', 'components', 'core', 'hooks', 'navigation', 'src']);
  return files.filter((file) => !/\.test\.|\.d\.ts$|testing/.test(file));
}
