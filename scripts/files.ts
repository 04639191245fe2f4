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
