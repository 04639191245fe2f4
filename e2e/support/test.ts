import { test as base, expect } from '@playwright/test';

import { startDemoServer } from '@/scripts/demo-server';

import { App } from './app';
import { Office } from './office';
import { mapleSchool, NOW } from './school';

/** Each test has a real server of its own, and both it and the browser believe it is `now`. */
export const test = base.extend({
  /** Null serves the generated demo school. */
  records: [mapleSchool(), { option: true }],
  now: [NOW, { option: true }],

  server: async ({ records, now }, provide) => {
    const server = await startDemoServer({ records: records ? [records] : [], now });
    await provide(server);
    await server.stop();
  },

  office: async ({ server, records }, provide) => {
    await provide(new Office(server.url, records?.school.id ?? 'riverside'));
  },

  app: async ({ page, server, now }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await page.clock.install({ time: new Date(now) });
    await provide(new App(page, server.url));
    expect(errors).toEqual([]);
  },
});

export { expect };
