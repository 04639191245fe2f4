import { rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { dependencies } from '../package.json';

const thisFile = fileURLToPath(import.meta.url);
const root = path.resolve(thisFile, '../..');

/** Bundles the command line and its worker into dist/server. */
export async function buildServer(): Promise<void> {
  const outdir = path.join(root, 'dist/server');

  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: ['server/cli.ts', 'server/records/load.worker.ts'],
    define: { LOAD_WORKER: JSON.stringify({ file: './load.worker.mjs', execArgv: [] }) },
    outdir,
    // One flat folder: any chunk finds the worker beside itself, and the web build at ../web.
    entryNames: '[name]',
    chunkNames: '[name]-[hash]',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    // Each command is a chunk of its own, so it loads only the libraries that it uses.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}

if (process.argv[1] === thisFile) buildServer().catch(() => (process.exitCode = 1));
