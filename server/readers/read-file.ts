import { readFileSync, statSync } from 'node:fs';

export function readBytes(file: string, mostMegabytes = 100): Buffer {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`There is no file ${file}.`);
  if (stats.size > mostMegabytes * 2 ** 20) {
    throw new Error(`${file} is over ${mostMegabytes} MB, the most that such a file may be.`);
  }
  return readFileSync(file);
}

export function readText(file: string, encoding = 'utf-8', mostMegabytes?: number): string {
  const bytes = readBytes(file, mostMegabytes);
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Unless it streams, Node 20 reads windows-1252 as Latin-1 and loses dashes and curly quotes.
    return decoder.decode(bytes, { stream: encoding === 'windows-1252' });
  } catch {
    throw new Error(
      `${file} is not ${encoding.toUpperCase()} text. Save it as UTF-8, or import it, apart from any UTF-8 files, with --encoding, such as windows-1252 or utf-16le.`,
    );
  }
}
