import { expect, it, vi } from 'vitest';

import { RecordsCache } from './cache';

it('loads once for everyone who asks together, and does not keep a failure', async () => {
  const cache = new RecordsCache();
  const load = vi
    .fn()
    .mockRejectedValueOnce(new Error('Connection lost'))
    .mockResolvedValue(['row']);
  const ask = () => Promise.allSettled([cache.remember('key', load), cache.remember('key', load)]);

  expect(await ask()).toMatchObject(Array(2).fill({ reason: { message: 'Connection lost' } }));
  expect(await ask()).toMatchObject(Array(2).fill({ value: ['row'] }));
  await ask();
  expect(load).toHaveBeenCalledTimes(2);
});

it('answers a load that was pushed out while it ran, and one too large to keep', async () => {
  const cache = new RecordsCache();
  const answerOf = (megabytes: number) => async () => ({ body: Buffer.alloc(megabytes * 2 ** 20) });
  let finish = (_rows: string[]) => {};
  const slow = cache.remember('slow', () => new Promise<string[]>((resolve) => (finish = resolve)));
  for (const key of ['a', 'b', 'c']) await cache.remember(key, answerOf(40));
  finish(['row']);

  expect(await slow).toEqual(['row']);
  expect((await cache.remember('huge', answerOf(100))).body.length).toBe(100 * 2 ** 20);
});
