import { transformFileAsync } from '@babel/core';
import { expect, test } from 'vitest';

import { appSources } from './files';

// The compiler leaves a function that it cannot follow as it is, and says nothing.
test('the React Compiler compiles every component and hook', async () => {
  const compiled = [];
  const skipped = [];
  const logEvent = (file, { kind, fnName, fnLoc, detail, reason }) => {
    if (kind === 'CompileSuccess') compiled.push(fnName);
    else skipped.push(`${file}:${fnLoc?.start.line} ${detail?.reason ?? reason ?? kind}`);
  };
  for (const file of await appSources()) {
    await transformFileAsync(file, {
      configFile: false,
      code: false,
      parserOpts: { plugins: file.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
      plugins: [['react-compiler', { logger: { logEvent } }]],
    });
  }
  expect(skipped).toEqual([]);
  expect(compiled).toEqual(expect.arrayContaining(['DayPager', 'usePageWindow']));
}, 180_000);
