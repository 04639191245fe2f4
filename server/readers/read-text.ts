import { readFileSync, statSync } from 'node:fs';

const MOST_MEGABYTES = 100;

export function readText(file: string, encoding = 'utf-8'): string {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file ${file}.`);
  if (stats.size > MOST_MEGABYTES * 2 ** 20) {
    throw new Error(`${file} is over ${MOST_MEGABYTES} MB. Split it, and load each part in turn.`);
  }
  const bytes = readFileSync(file);
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Unless it streams, Node 20 reads windows-1252 as Latin-1 and loses dashes and curly quotes.
    return decoder.decode(bytes, { stream: encoding === 'windows-1252' });
  } catch {
    throw new Error(
      `${file} is not ${encoding.toUpperCase()} text. Save it as UTF-8, or import it with --encoding, such as windows-1252 or utf-16le.`,
    );
  }
}
