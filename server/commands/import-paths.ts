import { readJson } from '../readers/json/read-json';
import { readFiles, type ReadOptions, type StoredSchool } from '../readers/read-files';
import type { ReadRecords } from '../readers/read-records';

export type { ReadOptions };

/** One JSON document, or any number of other files and folders of them. */
export async function readPaths(
  paths: string[],
  options: ReadOptions,
  school?: StoredSchool | string | null,
): Promise<ReadRecords> {
  const [first = ''] = paths;
  if (paths.length === 1 && /\.json$/i.test(first)) return readJson(first, options.encoding);
  const stored = typeof school === 'string' ? { timeZone: school } : school;
  return readFiles(paths, options, stored ?? {}, console.error);
}
