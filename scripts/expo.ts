import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

export const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** A build needs no Expo account and no network. */
export const OFFLINE = { EXPO_OFFLINE: '1' };

export async function runExpo(
  args: string[],
  env: Record<string, string> = {},
  cwd?: string,
): Promise<void> {
  const child = spawn(process.execPath, [expoCli, ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...env },
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed.`);
}
