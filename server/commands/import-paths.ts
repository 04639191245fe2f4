import { readJson } from '../readers/json/read-json';
import { readFiles, type ReadOptions, type StoredSchool } from '../readers/read-files';
import type { ReadRecords } from '../readers/read-records';

export type { ReadOptions };

/** One JSON document, or any number of other files and folders of them. */
export async function readPaths(
  paths: string[],
  options: ReadOptions,
  school?: StoredSchool,
): Promise<ReadRecords> {
  const [first = ''] = paths;
  if (paths.length === 1 && /\.json$/i.test(first)) return readJson(first, options.encoding);
  return readFiles(paths, options, school ?? {}, console.error);
}
