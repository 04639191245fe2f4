import { fileURLToPath } from 'node:url';

/** Relative to the bundle in dist/server. */
export const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Says that the server is ready, and waits to be asked to stop. A second signal ends it at once. */
export function announceUntilStopped(url: string, details: string[]): Promise<void> {
  return new Promise((resolve) => {
    function stop(): void {
      for (const signal of STOP_SIGNALS) process.off(signal, stop);
      resolve();
    }
    for (const signal of STOP_SIGNALS) process.on(signal, stop);
    console.log([`School Diary is at ${url}`, ...details].join('\n'));
  });
}
