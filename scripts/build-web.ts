import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { runExpo } from './expo';
import { filesIn } from './files';

const COMPRESSIBLE = /\.(js|html|css|ttf|ico)$/;

/** Exports an Expo project for the web, with a .br and a .gz beside each file for the server to send. */
export async function buildWeb(outDir: string, projectDir?: string): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', outDir], {}, projectDir);
  const files = (await filesIn([outDir])).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}
