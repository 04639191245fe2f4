import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const APPLICATIONS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Chromium or Chrome, or the one that `CHROMIUM_PATH` names. */
export function installedBrowser(): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  const candidates = [
    process.env.CHROMIUM_PATH,
    ...onPath,
    ...APPLICATIONS,
    chromium.executablePath(),
  ];
  return candidates.find((file) => file && existsSync(file));
}

export function chromiumOptions(): LaunchOptions {
  return { executablePath: installedBrowser(), args: ['--disable-quic'] };
}
