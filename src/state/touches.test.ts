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
