import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readFiles } from '../read-files';

/** Reads a folder of these files, by name. `lines` is what the command would print meanwhile. */
export async function read(files, { school = {}, ...options } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'diary-files-'));
  const lines: string[] = [];
  try {
    for (const name of Object.keys(files)) writeFileSync(path.join(folder, name), files[name]);
    return { ...(await readFiles([folder], options, school, (line) => lines.push(line))), lines };
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export function refusal(files, options = {}) {
  return read(files, options).then(
    () => Promise.reject(new Error('The files were accepted')),
    (error) => error.message,
  );
}
