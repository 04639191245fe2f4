import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { betweenTaps, noteTouch } from './touches';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.runAllTimersAsync());

function backgroundWork(isNeeded) {
  const work = vi.fn();
  void betweenTaps(isNeeded).then(work);
  return work;
}

async function tap(times) {
  for (let i = 0; i < times; i++) {
    noteTouch();
    await vi.advanceTimersByTimeAsync(200);
  }
}

test('with no finger on the screen, work goes ahead', async () => {
  const work = backgroundWork();
  await vi.advanceTimersByTimeAsync(0);
  expect(work).toHaveBeenCalled();
});

test('work waits out a run of taps', async () => {
  noteTouch();
  const work = backgroundWork();
  await tap(10);
  expect(work).not.toHaveBeenCalled();
  await vi.runAllTimersAsync();
  expect(work).toHaveBeenCalled();
});

test('work that the user comes to need goes ahead while they keep tapping', async () => {
  let isNeeded = false;
  noteTouch();
  const work = backgroundWork(() => isNeeded);
  await tap(3);
  isNeeded = true;
  await tap(1);
  expect(work).toHaveBeenCalled();
});

test.each([
  ['without a break', 0],
  ['with short breaks', 900],
])('tapping %s holds three years of months back for five seconds in all', async (_, breakMs) => {
  const MONTH_MS = 300;
  const downloadYear = async () => {
    for (let month = 0; month < 12; month++) {
      await new Promise((resolve) => setTimeout(resolve, MONTH_MS));
      await betweenTaps();
    }
  };
  const start = Date.now();
  let tookMs;
  void Promise.all([1, 2, 3].map(downloadYear)).then(() => (tookMs = Date.now() - start));
  for (let run = 0; run < 20; run++) {
    await tap(10);
    await vi.advanceTimersByTimeAsync(breakMs);
  }
  expect(tookMs - 12 * MONTH_MS).toBeGreaterThan(4500);
  expect(tookMs - 12 * MONTH_MS).toBeLessThanOrEqual(5000);
});

test('a minute later, taps hold work back again', async () => {
  noteTouch();
  backgroundWork();
  await tap(301);
  const work = backgroundWork();
  await tap(5);
  expect(work).not.toHaveBeenCalled();
});
