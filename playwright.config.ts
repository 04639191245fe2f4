import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'line',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // A sheet's slide can stall on the fake clock, pass for finished, and then move from under a click.
    reducedMotion: 'reduce',
    // Five hours behind the test school, so that a date taken from the phone's zone shows up.
    timezoneId: 'America/Halifax',
    locale: 'en-GB',
    actionTimeout: 15_000,
    launchOptions: chromiumOptions(),
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
