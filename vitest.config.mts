import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

// The rules and the server run on plain Node. Jest runs what needs React Native.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  define: {
    LOAD_WORKER: JSON.stringify({ file: './load.worker.ts', execArgv: ['--require', 'tsx/cjs'] }),
  },
  test: {
    include: ['{core,scripts,server,src}/**/*.test.ts'],
    exclude: ['**/*.phone.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
