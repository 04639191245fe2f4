import { createHash } from 'node:crypto';
import path from 'node:path';

import { version } from '@/package.json';

import { filesAt } from '../readers/find-files';
import type { FoundFile } from '../readers/find-files';
import { readBytes } from '../readers/read-file';
import { listNamed } from '../readers/table/lists';
import type { ReadOptions } from './import-paths';

// Entries and attendance are nearly all of an export, and what they mean does not depend on the
// day. So if their files are those of the school's last change, and the other files change nothing,
// they need not be read again.

function isLong({ file, kind }: FoundFile): boolean {
  const list = listNamed(path.parse(file).name)?.name;
  return kind === 'csv' && (list === 'entries' || list === 'attendance');
}

/** Tells the long files apart by their bytes, and by how they are read. Undefined if there are none. */
export function fingerprintOf(paths: string[], options: ReadOptions): string | undefined {
  const files = paths.flatMap(filesAt).filter(isLong);
  if (files.length === 0) return undefined;
  const { encoding, dateOrder, ignoreColumn } = options;
  const hash = createHash('sha256').update(
    JSON.stringify([version, encoding, dateOrder, ignoreColumn]),
  );
  for (const { file } of files) {
    const bytes = readBytes(file);
    hash.update(`${path.basename(file)}:${bytes.length}:`).update(bytes);
  }
  return hash.digest('hex');
}

/** Undefined if a file is of no known kind, since only a full reading can judge that. */
export function shortFiles(paths: string[]): string[] | undefined {
  const files = paths.flatMap(filesAt).filter((file) => !isLong(file));
  return files.every(({ kind }) => kind) ? files.map(({ file }) => file) : undefined;
}
