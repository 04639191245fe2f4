import { fileURLToPath } from 'node:url';

import { OFFLINE, runExpo } from './expo';

const OUT_DIR = 'dist/phones';

/** Bundles the app for phones, which needs no platform SDK and catches imports that only the web accepts. */
export async function exportPhoneBundles(platforms: ('android' | 'ios')[]): Promise<string> {
  const chosen = platforms.flatMap((platform) => ['--platform', platform]);
  // Hermes ships no compiler for Linux on Arm.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  await runExpo(
    ['export', ...chosen, '--output-dir', OUT_DIR, ...(hasCompiler ? [] : ['--no-bytecode'])],
    { ...OFFLINE, EXPO_PUBLIC_API_URL: 'https://diary.example' },
  );
  return OUT_DIR;
}

if (process.argv[1] === fileURLToPath(import.meta.url)) void exportPhoneBundles(['android', 'ios']);
