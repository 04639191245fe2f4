import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const KINDS = {
  untis: /gpu00[146][^.]*\.(txt|csv|dif)$/i,
  csv: /\.(csv|tsv)$/i,
  workbook: /\.xlsx$/i,
  xml: /\.xml$/i,
};

export type FileKind = keyof typeof KINDS;
/** `isNamed` is false for a file that only lies in a folder that was named. */
export type FoundFile = { file: string; kind: FileKind | undefined; isNamed: boolean };

function found(file: string, isNamed: boolean): FoundFile {
  const kinds = Object.keys(KINDS) as FileKind[];
  return { file, kind: kinds.find((kind) => KINDS[kind].test(path.basename(file))), isNamed };
}

/** A file, or those of a folder without the hidden ones and the locks of open workbooks. */
export function filesAt(place: string): FoundFile[] {
  const stats = statSync(place, { throwIfNoEntry: false });
  if (!stats) throw new Error(`There is no file or folder ${place}.`);
  if (!stats.isDirectory()) return [found(place, true)];
  return readdirSync(place, { withFileTypes: true })
    .filter((entry) => !entry.isDirectory() && !/^(\.|~\$)/.test(entry.name))
    .map((entry) => found(path.join(place, entry.name), false));
}
